import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Text } from '../text/Text'

interface SectionProps {
	title: string
	note?: string
	className?: string
}

export function Section({
	title,
	note,
	className,
	children
}: PropsWithChildren<SectionProps>) {
	return (
		<View className={cn('gap-2', className)}>
			<Text
				role='heading'
				aria-level={2}
				variant='caption'
				tone='soft'
				className='font-medium'
			>
				{title}
			</Text>
			{children}
			{note && (
				<Text variant='caption' tone='soft'>
					{note}
				</Text>
			)}
		</View>
	)
}
