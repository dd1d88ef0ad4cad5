import dayjs from 'dayjs'
import { useRef } from 'react'

import { Dialog } from '../dialog/Dialog'
import { DialogButtons } from '../dialog/DialogButtons'
import type { DateDialogProps } from './date.interface'

const FORMAT = 'YYYY-MM-DD'

export function DateDialog({
	title,
	initial,
	earliest,
	onClose
}: DateDialogProps) {
	const input = useRef<HTMLInputElement>(null)

	function submit() {
		if (input.current?.reportValidity())
			onClose(dayjs(input.current.value).toDate())
	}

	return (
		<Dialog title={title} onClose={onClose}>
			<form action={submit}>
				<input
					ref={input}
					type='date'
					aria-label='Date'
					required
					min={dayjs(earliest).format(FORMAT)}
					max='2999-12-31'
					defaultValue={dayjs(initial).format(FORMAT)}
					className='min-h-12 w-full rounded-xl border border-solid border-edge bg-surface px-3.5 font-normal text-base text-ink'
				/>
			</form>
			<DialogButtons action='Done' onAction={submit} onCancel={onClose} />
		</Dialog>
	)
}
