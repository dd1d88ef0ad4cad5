export interface DateDialogProps {
	title: string
	initial: Date
	earliest: Date
	onClose: (date?: Date) => void
}
