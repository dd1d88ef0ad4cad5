import type { KeyboardEvent } from 'react'
import { type GestureResponderEvent, Platform } from 'react-native'

type KeyHandler = (event: KeyboardEvent<HTMLElement>) => void

/** Props for a view that answers these keys in a browser, by `KeyboardEvent.key`. */
export const onKeys = (handlers: Record<string, KeyHandler>) =>
	Platform.select<object>({
		web: {
			onKeyDown(event: KeyboardEvent<HTMLElement>) {
				const handler = handlers[event.key]
				if (!handler || event.defaultPrevented) return
				event.preventDefault()
				handler(event)
			}
		}
	})

/** Props for a view that Esc closes. It waits for the key's release, which would dismiss a question. */
export const closedByEscape = (close: () => void) =>
	onKeys({
		Escape: () =>
			document.addEventListener('keyup', () => close(), { once: true })
	})

/** Props for a view with its own menu on a right click, or on the keyboard's menu key. */
export const onRightClick = (open: (event: GestureResponderEvent) => void) => ({
	onContextMenu(event: GestureResponderEvent) {
		// Pressable has prevented it where a finger's long press is the cause.
		if (event.isDefaultPrevented()) return
		event.preventDefault()
		open(event)
	}
})

/** Props for a view that shows these words while the pointer rests on it. */
export const tooltip = (words: string) =>
	Platform.select<object>({
		web: {
			ref: (element: HTMLElement | null) =>
				element?.setAttribute('title', words)
		}
	})

/** Props for a group whose children of one role the arrow keys move between. */
export function arrowKeysAmong(role: string) {
	const step =
		(by: number): KeyHandler =>
		({ currentTarget, target }) => {
			const items = Array.from(
				currentTarget.querySelectorAll<HTMLElement>(
					`[role^="${role}"]:not([aria-disabled="true"])`
				)
			)
			const index = items.findIndex(item => item === target)
			items.at((index + by) % items.length)?.focus()
		}
	return onKeys({
		ArrowDown: step(1),
		ArrowRight: step(1),
		ArrowUp: step(-1),
		ArrowLeft: step(-1)
	})
}
