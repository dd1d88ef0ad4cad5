import type { PropsWithChildren } from 'react'
import { ScrollView, View } from 'react-native'

import { cn } from '@/utils/cn'

import { Text } from '../text/Text'
import { Overlay, PANEL } from './Overlay'

interface DialogProps {
	title: string
	message?: string
	onClose: () => void
}

export function Dialog({
	title,
	message,
	onClose,
	children
}: PropsWithChildren<DialogProps>) {
	return (
		<Overlay
			label={title}
			onClose={onClose}
			className='items-center justify-center p-4'
		>
			<View
				className={cn(PANEL, 'w-full max-w-[400px] shrink rounded-2xl')}
			>
				<ScrollView
					keyboardShouldPersistTaps='handled'
					contentContainerClassName='gap-4 p-5'
				>
					<View className='gap-2'>
						<Text role='heading' aria-level={2} variant='heading'>
							{title}
						</Text>
						{!!message && <Text tone='soft'>{message}</Text>}
					</View>
					{children}
				</ScrollView>
			</View>
		</Overlay>
	)
}
