import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { View } from 'react-native'

import type { ZoomStep } from '@/platform/viewer/viewer.interface'

import { IconButton } from '../button/IconButton'
import { Text } from '../text/Text'
import { Touchable } from '../touchable/Touchable'

interface ZoomBarProps {
	page: number
	pages: number
	zoom: number
	onZoom: (step: ZoomStep) => void
}

export function ZoomBar({ page, pages, zoom, onZoom }: ZoomBarProps) {
	const percent = `${Math.round(100 * zoom)}%`
	return (
		<View className='absolute bottom-3 flex-row items-center self-center rounded-full border border-line bg-surface'>
			{pages > 1 && (
				<Text variant='caption' tone='soft' className='pl-4 pr-2'>
					Page {page} of {pages}
				</Text>
			)}
			<IconButton
				label='Zoom out'
				icon={Minus}
				size={18}
				onPress={() => onZoom('out')}
			/>
			<Touchable
				aria-label={`${percent}, fit to the screen`}
				className='h-11 min-w-11 items-center justify-center rounded-xl'
				onPress={() => onZoom('fit')}
			>
				<Text variant='caption' className='font-medium'>
					{percent}
				</Text>
			</Touchable>
			<IconButton
				label='Zoom in'
				icon={Plus}
				size={18}
				onPress={() => onZoom('in')}
			/>
		</View>
	)
}
