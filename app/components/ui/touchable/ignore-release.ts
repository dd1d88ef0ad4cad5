import { type GestureResponderEvent, Platform } from 'react-native'

/** A browser may take the end of a long press as a tap, on whatever has opened under the finger. */
export function ignoreRelease({ nativeEvent }: GestureResponderEvent) {
	if (
		Platform.OS === 'web' &&
		'type' in nativeEvent &&
		nativeEvent.type === 'touchstart'
	)
		document.addEventListener(
			'touchend',
			event => event.cancelable && event.preventDefault(),
			{ once: true, passive: false }
		)
}
