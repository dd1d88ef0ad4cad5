import { useEffect } from 'react'

import type { BackdropProps } from './Backdrop'

/** No stop for the keyboard, which has Esc. The browser's Back dismisses too, as the screen beneath goes. */
export function Backdrop({ className, onDismiss }: BackdropProps) {
	useEffect(() => {
		window.addEventListener('popstate', onDismiss)
		return () => window.removeEventListener('popstate', onDismiss)
	}, [onDismiss])

	return <div className={className} onClick={onDismiss} />
}
