import { useLayoutEffect } from 'react'

import { Input } from '@/components/ui/field/Input'

import { hasMouse } from '../pointer'
import type { MessageInputProps } from './message-input.interface'

/** Safari ends a composition before the key that confirms it, which then has only this code. */
const COMPOSING = 229

export function MessageInput({
	ref,
	onSend,
	onEditLast,
	...props
}: MessageInputProps) {
	function grow() {
		const field: unknown = ref.current
		if (!(field instanceof HTMLElement)) return
		field.style.setProperty('height', '0')
		field.style.setProperty('height', `${field.scrollHeight}px`)
	}
	useLayoutEffect(grow)

	return (
		<Input
			ref={ref}
			multiline
			onLayout={grow}
			onKeyPress={event => {
				const { key, keyCode, shiftKey, isComposing } =
					event.nativeEvent as Partial<KeyboardEvent>
				if (isComposing || keyCode === COMPOSING || shiftKey) return
				if (key === 'Enter' && hasMouse) onSend()
				else if (key === 'ArrowUp' && !props.value) onEditLast()
				else return
				event.preventDefault()
			}}
			{...props}
		/>
	)
}
