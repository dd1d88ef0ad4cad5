import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { ListRow, type ListRowProps } from '../list/ListRow'

interface SwitchRowProps extends ListRowProps {
	on: boolean
	onChange: (on: boolean) => void
}

export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
	return (
		<ListRow
			role='switch'
			aria-label={row.title}
			aria-checked={on}
			wrap
			onPress={() => onChange(!on)}
			trailing={
				<View
					className={cn(
						'h-7 w-12 justify-center rounded-full px-[3px]',
						on ? 'bg-brand' : 'bg-edge'
					)}
				>
					<View
						className={cn(
							'h-[22px] w-[22px] rounded-full bg-white web:motion-safe:transition-all',
							on ? 'ml-5' : 'ml-0'
						)}
					/>
				</View>
			}
			{...row}
		/>
	)
}
