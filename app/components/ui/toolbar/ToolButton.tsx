import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Icon } from '../icon/Icon'
import { Text, type Tone } from '../text/Text'
import { Touchable, type TouchableProps } from '../touchable/Touchable'

interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
	label: string
	icon: LucideIcon
	tone?: Tone
	/** Sits on the icon's corner. */
	badge?: ReactNode
}

/** An icon above its label, sharing a row equally with others. */
export function ToolButton({
	label,
	icon,
	tone = 'soft',
	badge,
	className,
	...props
}: ToolButtonProps) {
	return (
		<Touchable
			className={cn(
				'min-h-14 flex-1 items-center justify-center gap-1 rounded-xl py-1 web:hover:bg-edge/10',
				props.disabled && 'opacity-40',
				className
			)}
			{...props}
		>
			<View>
				<Icon icon={icon} tone={tone} size={22} />
				{badge && (
					<View className='absolute -top-1 left-4 w-12 items-start'>
						{badge}
					</View>
				)}
			</View>
			<Text
				variant='tiny'
				tone={tone}
				maxFontSizeMultiplier={1.4}
				className='text-center'
			>
				{label}
			</Text>
		</Touchable>
	)
}
