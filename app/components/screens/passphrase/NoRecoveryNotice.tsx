import {
	type FieldValues,
	type Path,
	type UseControllerProps,
	useController
} from 'react-hook-form'

import { Banner } from '@/components/ui/banner/Banner'
import { Checkbox } from '@/components/ui/checkbox/Checkbox'

export function NoRecoveryNotice<Input extends FieldValues, Output>(
	props: UseControllerProps<Input, Path<Input>, Output>
) {
	const { field, fieldState } = useController(props)
	return (
		<>
			<Banner
				role='note'
				tone='seal'
				message='If you lose it, nobody can recover your data, not even the server’s administrator. Write it down and keep it safe.'
			/>
			<Checkbox
				label='I understand that a lost passphrase cannot be recovered'
				checked={field.value}
				error={fieldState.error?.message}
				onChange={field.onChange}
			/>
		</>
	)
}
