import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { PropsWithChildren } from 'react'
import { type Role, View } from 'react-native'

import { cn } from '@/utils/cn'

import { Icon } from '../icon/Icon'
import { Text } from '../text/Text'

const LOOKS = {
	soft: { icon: Info, ground: 'bg-raised' },
	ok: { icon: CircleCheck, ground: 'bg-ok/10' },
	seal: { icon: TriangleAlert, ground: 'bg-seal/10' },
	danger: { icon: CircleAlert, ground: 'bg-danger/10' }
}

interface BannerProps {
	message: string
	tone?: keyof typeof LOOKS
	icon?: LucideIcon
	/** Runs from edge to edge, under a header. */
	bar?: boolean
	role?: Role
	className?: string
}

/** A notice that stays. Its children are its buttons. */
export function Banner({
	message,
	tone = 'soft',
	icon = LOOKS[tone].icon,
	role = tone === 'danger' || tone === 'seal' ? 'alert' : 'status',
	bar,
	className,
	children
}: PropsWithChildren<BannerProps>) {
	return (
		<View
			role={role}
			aria-live={role === 'timer' ? 'off' : 'polite'}
			className={cn(
				'flex-row flex-wrap items-center justify-end gap-x-2',
				bar ? 'border-b border-line px-4' : 'rounded-xl px-3.5',
				LOOKS[tone].ground,
				className
			)}
		>
			<View className='shrink grow basis-56 flex-row gap-2.5 py-2.5'>
				<Icon icon={icon} tone={tone} size={18} />
				<Text variant='caption' className='flex-1'>
					{message}
				</Text>
			</View>
			{children && (
				<View className='-mr-2 flex-row items-center gap-1'>
					{children}
				</View>
			)}
		</View>
	)
}
