import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/button/IconButton'
import { ProgressBar } from '@/components/ui/progress/ProgressBar'
import { Text } from '@/components/ui/text/Text'

import { GateScreen } from './GateScreen'

interface StepProps {
	number: number
	of: number
	title: string
	message: string
	onBack: () => void
}

export function Step({
	number,
	of,
	title,
	message,
	onBack,
	children
}: PropsWithChildren<StepProps>) {
	return (
		<GateScreen className='justify-start px-6 pt-2 sm:pt-20'>
			<View className='flex-row items-center gap-3'>
				<IconButton
					label='Back'
					icon={ArrowLeft}
					tone='ink'
					className='-ml-3'
					onPress={() => onBack()}
				/>
				<ProgressBar
					label='Steps'
					value={number / of}
					className='flex-1'
				/>
				<Text variant='caption' tone='soft'>
					Step {number} of {of}
				</Text>
			</View>
			<View className='mb-1.5 gap-2'>
				<Text role='heading' aria-level={1} variant='title'>
					{title}
				</Text>
				<Text tone='soft'>{message}</Text>
			</View>
			{children}
		</GateScreen>
	)
}
