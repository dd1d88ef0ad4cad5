import { Dialog } from './Dialog'
import { type Answers, DialogButtons } from './DialogButtons'

export interface Question extends Answers {
	title: string
	message?: string
}

export function ConfirmDialog({
	title,
	message,
	onClose,
	...answers
}: Question & { onClose: (confirmed?: true) => void }) {
	return (
		<Dialog title={title} message={message} onClose={onClose}>
			<DialogButtons
				{...answers}
				onAction={() => onClose(true)}
				onCancel={onClose}
			/>
		</Dialog>
	)
}
