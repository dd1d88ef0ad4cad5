import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { View } from 'react-native'

import { Icon } from '../icon/Icon'
import { Text, type Tone } from '../text/Text'

interface BadgeProps {
	label: string
	icon?: LucideIcon
	tone?: Tone
}

export const Badge = memo(function Badge({
	label,
	icon,
	tone = 'link'
}: BadgeProps) {
	return (
		<View className='flex-row items-center gap-1 rounded-full bg-raised px-2 py-[3px]'>
			{icon && <Icon icon={icon} tone={tone} size={13} />}
			<Text variant='tiny' tone={tone} className='font-medium'>
				{label}
			</Text>
		</View>
	)
})
