import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Icon } from '../icon/Icon'
import { Text } from '../text/Text'

interface FloatingNoteProps {
	message: string
	icon: LucideIcon
	className: string
}

/** Lies over a picture, which neither moves for it nor loses a touch. */
export function FloatingNote({ message, icon, className }: FloatingNoteProps) {
	return (
		<View
			className={cn(
				'absolute max-w-[80%] flex-row items-center gap-2 self-center rounded-2xl border border-line bg-surface px-3.5 py-2',
				className
			)}
			style={{ pointerEvents: 'none' }}
		>
			<Icon icon={icon} tone='link' size={16} />
			<Text variant='caption' className='shrink'>
				{message}
			</Text>
		</View>
	)
}
