import { Input } from '@/components/ui/field/Input'

import type { MessageInputProps } from './message-input.interface'

/** A phone's field grows by itself, and its return key makes a new line. */
export function MessageInput({
	onSend,
	onEditLast,
	...props
}: MessageInputProps) {
	return <Input multiline textAlignVertical='center' {...props} />
}
