import type { LucideIcon } from 'lucide-react-native'

import { cn } from '@/utils/cn'

import { Icon } from '../icon/Icon'
import type { Tone } from '../text/Text'
import { Touchable, type TouchableProps } from '../touchable/Touchable'
import { tooltip } from '../touchable/browser-events'
import { BUTTON_LOOKS, type ButtonVariant } from './button.config'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
	label: string
	icon: LucideIcon
	variant?: ButtonVariant
	tone?: Tone
	size?: number
}

export function IconButton({
	label,
	icon,
	variant = 'plain',
	tone = BUTTON_LOOKS[variant].tone,
	size = 22,
	className,
	...props
}: IconButtonProps) {
	return (
		<Touchable
			aria-label={label}
			className={cn(
				'h-11 w-11 items-center justify-center rounded-full',
				BUTTON_LOOKS[variant].frame,
				props.disabled && 'opacity-40',
				className
			)}
			{...tooltip(label)}
			{...props}
		>
			<Icon icon={icon} tone={tone} size={size} />
		</Touchable>
	)
}
