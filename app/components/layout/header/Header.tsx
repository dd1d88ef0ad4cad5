import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import { type PropsWithChildren, type ReactNode, use } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/button/IconButton'
import { Text } from '@/components/ui/text/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useIsWide } from '@/hooks/useIsWide'
import { OutermostContext } from '@/navigation/navigation.context'

import { cn } from '@/utils/cn'

interface HeaderProps {
	/** Missing while the screen loads. */
	title: string | undefined
	/** Follows the title, as the verified mark does. */
	mark?: ReactNode
	subtitle?: ReactNode
	leading?: ReactNode
	/** For a task that is finished or abandoned: a cross in place of the arrow, at every width. */
	closes?: boolean
	onBack?: () => void
	/** Draws the line under it on narrow screens too. */
	ruled?: boolean
}

/** A stacked screen's header. Its children are its buttons. */
export function Header({
	title,
	mark,
	subtitle,
	leading,
	closes,
	onBack,
	ruled,
	children
}: PropsWithChildren<HeaderProps>) {
	const { back } = useAppNavigation()
	const isWide = useIsWide()
	const isOutermost = use(OutermostContext)
	const canLeave = closes || !!onBack || !(isWide && isOutermost)

	return (
		<View
			className={cn(
				'flex-row items-center border-line py-1',
				isWide ? 'min-h-16 pr-3' : 'min-h-14 pr-2',
				canLeave ? 'pl-1' : 'pl-4',
				(isWide || ruled) && 'border-b'
			)}
		>
			{canLeave && (
				<IconButton
					label={closes ? 'Close' : 'Back'}
					icon={closes ? X : ArrowLeft}
					tone='ink'
					onPress={() => (onBack ?? back)()}
				/>
			)}
			{leading && <View className='mr-3'>{leading}</View>}
			<View className='flex-1 pr-2'>
				<View className='flex-row items-center gap-1'>
					<Text
						{...(title && { role: 'heading', 'aria-level': 1 })}
						variant='heading'
						numberOfLines={1}
						className='shrink'
					>
						{title}
					</Text>
					{mark}
				</View>
				{typeof subtitle === 'string' ? (
					<Text variant='caption' tone='soft' numberOfLines={1}>
						{subtitle}
					</Text>
				) : (
					subtitle
				)}
			</View>
			<View className={cn('flex-row items-center', isWide && 'gap-2')}>
				{children}
			</View>
		</View>
	)
}
