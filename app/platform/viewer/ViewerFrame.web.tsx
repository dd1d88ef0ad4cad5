import { Asset } from 'expo-asset'
import { useEffect, useEffectEvent, useRef } from 'react'

import { useViewerLink } from './useViewerLink'
import page from './viewer.generated.html'
import type { ViewerFrameProps } from './viewer.interface'

/** The page speaks before it finishes loading, so silence after that means an error page. */
const SILENCE_MS = 10_000

// A frame is see-through only while its colour scheme is its page's.
const STYLE = { flex: 1, minHeight: 0, border: 0, colorScheme: 'light' }

/**
 * The sandbox comes from the page's own `Content-Security-Policy: sandbox`
 * header, because with the attribute no service worker could serve it offline.
 * A page that did not get an opaque origin that way is never handed a file.
 */
export function ViewerFrame(props: ViewerFrameProps) {
	const frame = useRef<HTMLIFrameElement>(null)
	const heard = useRef(false)
	const receive = useViewerLink(props, command =>
		frame.current?.contentWindow?.postMessage(command, '*')
	)

	const onMessage = useEffectEvent(
		({ source, origin, data }: MessageEvent) => {
			if (source !== frame.current?.contentWindow) return
			heard.current = true
			receive(origin === 'null' ? data : { type: 'stopped' })
		}
	)
	useEffect(() => {
		window.addEventListener('message', onMessage)
		return () => window.removeEventListener('message', onMessage)
	}, [])

	const awaitFirstWord = () =>
		setTimeout(() => {
			if (frame.current && !heard.current) receive({ type: 'stopped' })
		}, SILENCE_MS)

	return (
		<iframe
			ref={frame}
			title={props.title}
			src={Asset.fromModule(page).uri}
			onLoad={awaitFirstWord}
			style={STYLE}
		/>
	)
}
