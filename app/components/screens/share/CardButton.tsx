import type { LucideIcon } from 'lucide-react-native'

import { Icon } from '@/components/ui/icon/Icon'
import { Text } from '@/components/ui/text/Text'
import {
	Touchable,
	type TouchableProps
} from '@/components/ui/touchable/Touchable'

import { cn } from '@/utils/cn'

import { cardLook } from './card-look'

interface CardButtonProps extends TouchableProps {
	label: string
	icon: LucideIcon
	own: boolean
}

export function CardButton({ label, icon, own, ...press }: CardButtonProps) {
	const look = cardLook(own)
	return (
		<Touchable
			className={cn(
				look.tile,
				'min-h-11 flex-row items-center justify-center gap-2 px-3'
			)}
			{...press}
		>
			<Icon icon={icon} tone={look.action} size={18} />
			<Text variant='label' tone={look.action}>
				{label}
			</Text>
		</Touchable>
	)
}
