import type { PropsWithChildren } from 'react'
import { ScrollView, View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsWide } from '@/hooks/useIsWide'

import { cn } from '@/utils/cn'

import { Overlay, PANEL } from '../dialog/Overlay'
import { Text } from '../text/Text'
import { type Anchor, placeBeside } from './anchor'

interface SheetProps {
	title: string
	anchor?: Anchor
	onClose: () => void
}

/** Rises from the bottom of a narrow screen. On a wide one it floats, beside its anchor if it has one. */
export function Sheet({
	title,
	anchor,
	onClose,
	children
}: PropsWithChildren<SheetProps>) {
	const isWide = useIsWide()
	const window = useWindowDimensions()
	const { bottom } = useSafeAreaInsets()
	const place = isWide && anchor ? placeBeside(anchor, window) : undefined

	return (
		<Overlay
			label={title}
			dimmed={!place}
			onClose={onClose}
			className={cn(
				'items-center',
				isWide ? 'justify-center pb-4' : 'justify-end'
			)}
		>
			<View
				className={cn(
					PANEL,
					'w-full shrink',
					isWide
						? 'max-w-[400px] rounded-2xl'
						: 'max-w-xl rounded-t-3xl border-b-0',
					place && 'absolute'
				)}
				style={isWide ? place : { paddingBottom: bottom + 8 }}
			>
				{!place && (
					<Text
						role='heading'
						aria-level={2}
						variant='heading'
						numberOfLines={2}
						className='px-5 pb-1 pt-5'
					>
						{title}
					</Text>
				)}
				<ScrollView
					keyboardShouldPersistTaps='handled'
					contentContainerClassName='p-1.5'
				>
					{children}
				</ScrollView>
			</View>
		</Overlay>
	)
}
