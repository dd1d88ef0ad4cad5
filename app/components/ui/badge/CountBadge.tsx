import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Text } from '../text/Text'

interface CountBadgeProps {
	count: number
	/** What is counted, for a screen reader. */
	of?: string
	muted?: boolean
	className?: string
}

export function CountBadge({
	count,
	of = 'unread',
	muted,
	className
}: CountBadgeProps) {
	if (count === 0) return null
	return (
		<View
			accessible
			role='img'
			aria-label={`${count} ${of}`}
			className={cn(
				'min-w-5 items-center rounded-full px-1.5 py-px',
				muted ? 'bg-line' : 'bg-brand',
				className
			)}
		>
			<Text
				variant='tiny'
				tone={muted ? 'ink' : 'white'}
				className='font-semibold'
			>
				{count > 99 ? '99+' : count}
			</Text>
		</View>
	)
}
