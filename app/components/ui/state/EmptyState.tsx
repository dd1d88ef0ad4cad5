import type { LucideIcon } from 'lucide-react-native'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Icon } from '../icon/Icon'
import { Text, type Tone } from '../text/Text'

interface EmptyStateProps {
	icon: LucideIcon
	tone?: Tone
	title: string
	message?: string
}

/** Says why there is nothing to show. Its children are the buttons that change that. */
export function EmptyState({
	icon,
	tone = 'link',
	title,
	message,
	children
}: PropsWithChildren<EmptyStateProps>) {
	return (
		<View className='w-full max-w-sm grow items-center justify-center gap-2 self-center p-6'>
			<View className='mb-2 h-16 w-16 items-center justify-center rounded-2xl bg-raised'>
				<Icon icon={icon} tone={tone} size={28} />
			</View>
			<Text variant='heading' className='max-w-full text-center'>
				{title}
			</Text>
			{!!message && (
				<Text tone='soft' className='max-w-full text-center'>
					{message}
				</Text>
			)}
			{children && (
				<View className='mt-3 w-full max-w-64 gap-3'>{children}</View>
			)}
		</View>
	)
}
