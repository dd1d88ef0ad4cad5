import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text/Text'

/** The large title of a tab's list. Its children are its buttons. */
export function ListHeader({
	title,
	children
}: PropsWithChildren<{ title: string }>) {
	return (
		<View className='min-h-16 flex-row items-center pl-4 pr-2 pt-1'>
			<Text
				role='heading'
				aria-level={1}
				variant='title'
				numberOfLines={1}
				maxFontSizeMultiplier={1.3}
				adjustsFontSizeToFit
				className='flex-1 web:max-[359px]:text-[24px]'
			>
				{title}
			</Text>
			{children}
		</View>
	)
}
