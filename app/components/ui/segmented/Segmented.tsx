import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Text } from '../text/Text'
import { Touchable } from '../touchable/Touchable'
import { arrowKeysAmong } from '../touchable/browser-events'

interface SegmentedProps<Value> {
	label: string
	options: readonly { value: Value; label: string }[]
	value: Value
	onChange: (value: Value) => void
	className?: string
}

export function Segmented<Value>({
	label,
	options,
	value,
	onChange,
	className
}: SegmentedProps<Value>) {
	return (
		<View
			role='radiogroup'
			aria-label={label}
			className={cn('flex-row rounded-xl bg-raised', className)}
			{...arrowKeysAmong('radio')}
		>
			{options.map(option => {
				const chosen = option.value === value
				return (
					<Touchable
						key={option.label}
						role='radio'
						aria-label={option.label}
						aria-checked={chosen}
						className='min-h-11 shrink grow rounded-xl p-[3px]'
						onPress={() => onChange(option.value)}
					>
						<View
							className={cn(
								'grow items-center justify-center rounded-[9px] px-2',
								chosen
									? 'bg-brand'
									: 'bg-raised web:hover:bg-line'
							)}
						>
							<Text
								variant={chosen ? 'label' : 'body'}
								tone={chosen ? 'white' : 'soft'}
								className='min-w-14 text-center text-[14px]'
							>
								{option.label}
							</Text>
						</View>
					</Touchable>
				)
			})}
		</View>
	)
}
