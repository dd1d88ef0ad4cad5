import type { LucideIcon } from 'lucide-react-native'

import { cn } from '@/utils/cn'

import { Icon } from '../icon/Icon'
import { Spinner } from '../progress/Spinner'
import { Text } from '../text/Text'
import { Touchable, type TouchableProps } from '../touchable/Touchable'
import { BUTTON_LOOKS, type ButtonVariant } from './button.config'

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
	label: string
	variant?: ButtonVariant
	icon?: LucideIcon
	/** For headers, rows and cards. */
	compact?: boolean
	/** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
	busy?: boolean
}

export function Button({
	label,
	variant = 'primary',
	icon,
	compact,
	busy,
	onPress,
	className,
	...props
}: ButtonProps) {
	const { frame, tone } = BUTTON_LOOKS[variant]
	return (
		<Touchable
			aria-busy={busy}
			onPress={busy ? undefined : onPress}
			className={cn(
				'min-h-12 min-w-11 flex-row items-center justify-center gap-2 rounded-xl px-4 py-1',
				frame,
				compact && 'min-h-11',
				(variant === 'link' || variant === 'plain') && 'min-h-11 px-2',
				props.disabled && 'opacity-45',
				className
			)}
			{...props}
		>
			{busy ? (
				<Spinner tone={tone} />
			) : (
				icon && (
					<Icon icon={icon} tone={tone} size={compact ? 18 : 20} />
				)
			)}
			<Text variant='label' tone={tone} className='shrink text-center'>
				{label}
			</Text>
		</Touchable>
	)
}
