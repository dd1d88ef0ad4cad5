import { Platform } from 'react-native'
import { z } from 'zod'

import { useAppForm } from '@/hooks/useAppForm'

import { Banner } from '../banner/Banner'
import { Field } from '../field/Field'
import type { TextFieldProps } from '../field/TextField'
import type { Question } from './ConfirmDialog'
import { Dialog } from './Dialog'
import { DialogButtons } from './DialogButtons'

export interface Prompt
	extends Question, Pick<TextFieldProps, 'label' | 'kind'> {
	initial?: string
	schema: z.ZodType<string, string>
	/** Runs before the dialog closes. If it throws, the dialog stays and says why. */
	onSubmit?: (text: string) => unknown
}

export function PromptDialog({
	title,
	message,
	label,
	kind,
	initial = '',
	schema,
	onSubmit,
	onClose,
	...answers
}: Prompt & { onClose: (text?: string) => void }) {
	const form = useAppForm(
		z.object({ text: schema }),
		{ text: initial },
		async ({ text }) => {
			await onSubmit?.(text)
			onClose(text)
		}
	)

	// What has been submitted cannot be called back.
	const cancel = () => form.busy || onClose()

	return (
		<Dialog title={title} message={message} onClose={cancel}>
			<Field
				form={form}
				name='text'
				label={label}
				kind={kind}
				// A browser's modal moves the focus in itself, and gives it back on closing.
				autoFocus={Platform.OS !== 'web'}
				selectTextOnFocus={initial !== ''}
			/>
			{form.failure && <Banner tone='danger' message={form.failure} />}
			<DialogButtons
				{...answers}
				busy={form.busy}
				onAction={form.submit}
				onCancel={cancel}
			/>
		</Dialog>
	)
}
