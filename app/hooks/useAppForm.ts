import { zodResolver } from '@hookform/resolvers/zod'
import {
	type DefaultValues,
	type FieldValues,
	type UseFormReturn,
	useForm
} from 'react-hook-form'
import type { z } from 'zod'

import { describeError } from '@/services/api/error.api'

import { useAction } from './useAction'

export type AppForm<Input extends FieldValues, Output> = UseFormReturn<
	Input,
	unknown,
	Output
> & {
	submit: () => void
	busy: boolean
	/** Why the last valid submission failed. */
	failure: string | undefined
}

export function useAppForm<Input extends FieldValues, Output>(
	schema: z.ZodType<Output, Input>,
	defaultValues: DefaultValues<NoInfer<Input>>,
	onValid: (values: Output) => unknown
): AppForm<Input, Output> {
	const form = useForm<Input, unknown, Output>({
		resolver: zodResolver(schema),
		defaultValues
	})
	const [submit, busy] = useAction(
		() => form.handleSubmit(values => onValid(values))(),
		error => form.setError('root', { message: describeError(error) })
	)
	return {
		...form,
		submit,
		busy,
		failure: form.formState.errors.root?.message
	}
}
