import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { type ReactNode, useId, useState } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { IconButton } from '../button/IconButton'
import { Text } from '../text/Text'
import { INPUT_FRAME, Input, type InputProps } from './Input'
import { FIELD_KINDS } from './field.config'

export interface TextFieldProps extends InputProps {
	label: string
	/** Chooses the keypad, autofill and masking. */
	kind?: keyof typeof FIELD_KINDS
	hint?: string
	error?: string
	trailing?: ReactNode
}

export function TextField({
	label,
	kind = 'text',
	hint,
	error,
	trailing,
	className,
	...props
}: TextFieldProps) {
	const [revealed, setRevealed] = useState(false)
	const noteId = useId()
	const preset: InputProps = FIELD_KINDS[kind]
	const note = error || hint

	return (
		<View className={cn('gap-1.5', className)}>
			<Text
				aria-hidden
				variant='caption'
				tone='soft'
				className='font-medium'
			>
				{label}
			</Text>
			<View
				className={cn(
					INPUT_FRAME,
					'min-h-12 border bg-surface',
					error ? 'border-danger web:outline-danger' : 'border-edge'
				)}
			>
				<Input
					aria-label={label}
					aria-invalid={!!error}
					aria-describedby={note ? noteId : undefined}
					accessibilityHint={note}
					className={cn(
						'px-3.5',
						props.multiline && 'min-h-20 py-3 align-top'
					)}
					{...preset}
					{...props}
					secureTextEntry={preset.secureTextEntry && !revealed}
				/>
				{preset.secureTextEntry && (
					<IconButton
						label={revealed ? 'Hide' : 'Show'}
						icon={revealed ? EyeOff : Eye}
						size={18}
						onPress={() => setRevealed(!revealed)}
					/>
				)}
				{trailing && (
					<View className='w-11 items-center'>{trailing}</View>
				)}
			</View>
			{!!note && (
				<Text
					id={noteId}
					role={error ? 'alert' : undefined}
					variant='caption'
					tone={error ? 'danger' : 'soft'}
				>
					{note}
				</Text>
			)}
		</View>
	)
}
