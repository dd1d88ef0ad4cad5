import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsWide } from '@/hooks/useIsWide'

import { cn } from '@/utils/cn'

import { FormScroll, OnKeyboard } from './keyboard/Keyboard'

interface FormScreenProps {
	header?: ReactNode
	/** Stays in sight, above the keyboard too. */
	footer?: ReactNode
	className?: string
}

/** Classes that keep content to a readable width, with the gutter. */
export const COLUMN = 'w-full max-w-2xl self-center px-4'

/** A stacked screen that is one scrolling column. */
export function FormScreen({
	header,
	footer,
	className,
	children
}: PropsWithChildren<FormScreenProps>) {
	const { bottom } = useSafeAreaInsets()
	const isWide = useIsWide()

	return (
		<View className='flex-1' style={{ paddingBottom: bottom }}>
			{header}
			<FormScroll contentContainerStyle={{ flexGrow: 1 }}>
				<View
					className={cn(
						COLUMN,
						'grow gap-4 pb-4',
						isWide ? 'pt-6' : 'pt-1',
						className
					)}
				>
					{children}
				</View>
			</FormScroll>
			{footer && (
				<OnKeyboard>
					<View className={cn(COLUMN, 'gap-2 bg-canvas pb-4 pt-2')}>
						{footer}
					</View>
				</OnKeyboard>
			)}
		</View>
	)
}
