import { type FieldValues, type Path, useController } from 'react-hook-form'

import type { AppForm } from '@/hooks/useAppForm'

import { TextField, type TextFieldProps } from './TextField'

interface FieldProps<Input extends FieldValues, Output> extends TextFieldProps {
	form: AppForm<Input, Output>
	name: Path<Input>
	/** The field that Enter moves on to. Without one, Enter submits the form. */
	next?: Path<Input>
}

export function Field<Input extends FieldValues, Output>({
	form,
	name,
	next,
	...props
}: FieldProps<Input, Output>) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState
	} = useController({ control: form.control, name })

	return (
		<TextField
			ref={ref}
			value={value}
			error={fieldState.error?.message}
			onChangeText={onChange}
			onBlur={onBlur}
			{...(!props.multiline && {
				enterKeyHint: next ? 'next' : 'done',
				blurOnSubmit: false,
				onSubmitEditing: next ? () => form.setFocus(next) : form.submit
			})}
			{...props}
		/>
	)
}
