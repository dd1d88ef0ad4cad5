import type { RefObject } from 'react'
import type { TextInput } from 'react-native'

import type { InputProps } from '@/components/ui/field/Input'

export interface MessageInputProps extends InputProps {
	ref: RefObject<TextInput | null>
	/** The Enter key of a desktop. */
	onSend: () => void
	/** The up arrow in an empty field. */
	onEditLast: () => void
}
