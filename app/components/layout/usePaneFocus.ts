import { type FocusEvent, useEffect, useRef } from 'react'
import { Platform } from 'react-native'

const isLost = (focused: Element | null) =>
	!focused ||
	focused === document.body ||
	getComputedStyle(focused).visibility === 'hidden'

/**
 * Props for a pane in a browser. When it is shown and the keyboard's focus was
 * lost, or is `claimed`, the focus returns to where it last was in the pane.
 */
export function usePaneFocus(shown: boolean, claimed: boolean) {
	const pane = useRef<HTMLElement>(null)
	const last = useRef<HTMLElement>(null)

	useEffect(() => {
		if (
			!shown ||
			!pane.current ||
			!(claimed || isLost(document.activeElement))
		)
			return
		for (const candidate of [last.current, pane.current]) {
			const focused = document.activeElement
			if (isLost(focused) || !pane.current.contains(focused))
				candidate?.focus({ preventScroll: true })
		}
	}, [claimed, shown])

	const props: object = {
		ref: pane,
		tabIndex: -1,
		onFocus({ target, currentTarget }: FocusEvent<HTMLElement>) {
			if (currentTarget.contains(target)) last.current = target
		}
	}
	return Platform.OS === 'web' ? props : undefined
}
