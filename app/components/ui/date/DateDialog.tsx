import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { Platform } from 'react-native'

import { useColours } from '@/hooks/useColours'

import { Dialog } from '../dialog/Dialog'
import { DialogButtons } from '../dialog/DialogButtons'
import type { DateDialogProps } from './date.interface'

export function DateDialog({
	title,
	initial,
	earliest,
	onClose
}: DateDialogProps) {
	const [date, setDate] = useState(initial)
	const { link } = useColours()

	// Android's picker is a dialog of its own.
	if (Platform.OS === 'android')
		return (
			<DateTimePicker
				value={initial}
				minimumDate={earliest}
				onValueChange={(_event, chosen) => onClose(chosen)}
				onDismiss={() => onClose()}
			/>
		)
	return (
		<Dialog title={title} onClose={onClose}>
			<DateTimePicker
				display='inline'
				accentColor={link}
				value={date}
				minimumDate={earliest}
				onValueChange={(_event, chosen) => setDate(chosen)}
			/>
			<DialogButtons
				action='Done'
				onAction={() => onClose(date)}
				onCancel={onClose}
			/>
		</Dialog>
	)
}
