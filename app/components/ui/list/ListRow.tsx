import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactNode } from 'react'
import { Platform, View } from 'react-native'

import { cn } from '@/utils/cn'

import { IconButton } from '../button/IconButton'
import { CheckMark } from '../checkbox/CheckMark'
import { Icon } from '../icon/Icon'
import { Text, type Tone } from '../text/Text'
import { Touchable, type TouchableProps } from '../touchable/Touchable'

export interface ListRowProps extends Omit<
	TouchableProps,
	'children' | 'style'
> {
	title: string
	tone?: Tone
	/** Follows the title, as the verified mark does. */
	mark?: ReactNode
	subtitle?: ReactNode
	subtitleTone?: Tone
	/** Lets long text take more lines, where it would be cut short. */
	wrap?: boolean
	icon?: LucideIcon
	leading?: ReactNode
	value?: string
	trailing?: ReactNode
	chevron?: boolean
	/** Buttons of their own, beside the part that takes the row's press. */
	actions?: ReactNode
	/** Makes the row a checkbox that is named after its title. */
	checked?: boolean
	/** Whether the detail pane shows this row. */
	current?: boolean
	/** Goes under the subtitle, as a progress bar does. */
	children?: ReactNode
}

export function ListRow({
	title,
	tone,
	mark,
	subtitle,
	subtitleTone = 'soft',
	wrap,
	icon,
	leading,
	value,
	trailing,
	chevron,
	actions,
	checked,
	current,
	className,
	children,
	...press
}: ListRowProps) {
	const isPressable = !!(press.onPress ?? press.onMenu)
	const Body = isPressable ? Touchable : View
	const hasMoreButton =
		Platform.OS === 'web' &&
		!!press.onMenu &&
		!actions &&
		checked === undefined
	const lines = wrap ? undefined : 1

	return (
		<View
			className={cn(
				'flex-row items-center web:rounded-[inherit]',
				hasMoreButton && 'hover-host',
				current ? 'bg-raised' : 'bg-raised/0',
				isPressable && !current && 'web:hover:bg-raised/50'
			)}
		>
			<Body
				aria-current={current || undefined}
				className={cn(
					'min-h-11 flex-1 flex-row items-center gap-3 self-stretch px-3.5 py-[11px] web:rounded-[inherit] web:text-left',
					!!actions && 'pr-0',
					press.disabled && 'opacity-50',
					className
				)}
				{...(checked !== undefined && {
					role: 'checkbox',
					'aria-label': title,
					'aria-checked': checked
				})}
				{...(isPressable ? (press as object) : {})}
			>
				{icon ? <Icon icon={icon} tone={tone} /> : leading}
				<View className='shrink grow basis-16'>
					<View className='flex-row items-center gap-1'>
						<Text
							variant='label'
							tone={tone}
							numberOfLines={lines}
							className='shrink'
						>
							{title}
						</Text>
						{mark}
					</View>
					{!!subtitle && (
						<Text
							variant='caption'
							tone={subtitleTone}
							numberOfLines={lines}
							className='text-left'
						>
							{subtitle}
						</Text>
					)}
					{children}
				</View>
				{!!value && (
					<Text tone='soft' numberOfLines={1} className='max-w-[62%]'>
						{value}
					</Text>
				)}
				{hasMoreButton && trailing ? (
					<View className='off-hover'>{trailing}</View>
				) : (
					trailing
				)}
				{checked !== undefined && <CheckMark checked={checked} />}
				{chevron && <Icon icon={ChevronRight} size={18} />}
			</Body>
			{actions ? (
				<View className='flex-row items-center px-1'>{actions}</View>
			) : (
				hasMoreButton && (
					<IconButton
						label='More'
						icon={Ellipsis}
						variant='quiet'
						size={18}
						className='on-hover absolute right-2'
						onPress={press.onMenu}
					/>
				)
			)}
		</View>
	)
}
