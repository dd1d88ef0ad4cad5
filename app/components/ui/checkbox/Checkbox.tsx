import { View } from 'react-native'

import { Text } from '../text/Text'
import { Touchable } from '../touchable/Touchable'
import { CheckMark } from './CheckMark'

interface CheckboxProps {
	label: string
	checked: boolean
	onChange: (checked: boolean) => void
	error?: string
}

export function Checkbox({ label, checked, onChange, error }: CheckboxProps) {
	return (
		<View className='gap-1'>
			<Touchable
				role='checkbox'
				aria-label={label}
				aria-checked={checked}
				className='min-h-11 flex-row items-center gap-3 rounded-lg web:[--focus-offset:2px]'
				onPress={() => onChange(!checked)}
			>
				<CheckMark checked={checked} />
				<Text className='flex-1'>{label}</Text>
			</Touchable>
			{error && (
				<Text role='alert' variant='caption' tone='danger'>
					{error}
				</Text>
			)}
		</View>
	)
}
