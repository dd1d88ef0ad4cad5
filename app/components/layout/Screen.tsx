import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { cn } from '@/utils/cn'

import { AboveKeyboard } from './keyboard/Keyboard'

/** A stacked screen that lays itself out, clear of the home bar and the keyboard. */
export function Screen({
	className,
	children
}: PropsWithChildren<{ className?: string }>) {
	const { bottom } = useSafeAreaInsets()
	return (
		<View
			className={cn('flex-1', className)}
			style={{ paddingBottom: bottom }}
		>
			<AboveKeyboard>{children}</AboveKeyboard>
		</View>
	)
}
