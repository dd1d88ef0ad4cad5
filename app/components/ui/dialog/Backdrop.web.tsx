import { useEffect } from 'react'

import type { BackdropProps } from './Backdrop'

/** After a long press the finger is still down, and lifting it would click on what has just opened. */
function ignoreCurrentTouch() {
	const listening = new AbortController()
	const options = { signal: listening.signal, capture: true, passive: false }
	const stop = () => listening.abort()
	window.addEventListener('touchstart', stop, options)
	window.addEventListener(
		'touchend',
		event => event.cancelable && event.preventDefault(),
		options
	)
	return stop
}

/** No stop for the keyboard, which has Esc. The browser's Back dismisses too, as the screen beneath goes. */
export function Backdrop({ className, onDismiss }: BackdropProps) {
	useEffect(() => ignoreCurrentTouch(), [])
	useEffect(() => {
		window.addEventListener('popstate', onDismiss)
		return () => window.removeEventListener('popstate', onDismiss)
	}, [onDismiss])

	// A double click's second half must not close what its first half opened.
	return (
		<div
			className={className}
			onClick={({ detail }) => detail < 2 && onDismiss()}
		/>
	)
}
