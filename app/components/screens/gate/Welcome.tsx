import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Logo } from '@/components/ui/icon/Logo'
import { Text } from '@/components/ui/text/Text'

import { GateScreen } from './GateScreen'

/** A screen that greets the user with the mark. */
export function Welcome({
	title,
	message,
	children
}: PropsWithChildren<{ title: string; message: string }>) {
	return (
		<GateScreen>
			<View className='mb-3 items-center gap-2.5'>
				<Logo size={68} />
				<Text
					role='heading'
					aria-level={1}
					variant='title'
					className='text-center'
				>
					{title}
				</Text>
				<Text tone='soft' className='max-w-full text-center'>
					{message}
				</Text>
			</View>
			{children}
		</GateScreen>
	)
}
