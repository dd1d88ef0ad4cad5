import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { IconButton } from '../button/IconButton'
import { Icon } from '../icon/Icon'
import { INPUT_FRAME, Input, type InputProps } from './Input'

interface SearchFieldProps extends InputProps {
	label: string
	value: string
	onChangeText: (text: string) => void
}

export function SearchField({ label, className, ...props }: SearchFieldProps) {
	const clear = () => props.onChangeText('')
	return (
		<View
			className={cn(INPUT_FRAME, 'min-h-11 bg-raised pl-3.5', className)}
		>
			<Icon icon={Search} size={18} />
			<Input
				aria-label={label}
				placeholder={label}
				enterKeyHint='search'
				autoCapitalize='none'
				autoCorrect={false}
				className='px-2.5'
				onKeyPress={event =>
					event.nativeEvent.key === 'Escape' && clear()
				}
				{...props}
			/>
			{props.value !== '' && (
				<IconButton label='Clear' icon={X} size={18} onPress={clear} />
			)}
		</View>
	)
}
