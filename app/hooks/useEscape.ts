import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

import { useIsShown } from './useIsShown'

function onEscapeKey(leave: () => void) {
	// Dialogs close on the key's release, so an open one is still there to be seen.
	function listener(event: KeyboardEvent) {
		if (
			event.key !== 'Escape' ||
			event.isComposing ||
			document.querySelector('[aria-modal]')
		)
			return
		// Or the key would close the whole screen too.
		event.preventDefault()
		leave()
	}
	document.addEventListener('keydown', listener, true)
	return () => document.removeEventListener('keydown', listener, true)
}

function onBackButton(leave: () => void) {
	const subscription = BackHandler.addEventListener(
		'hardwareBackPress',
		() => {
			leave()
			return true
		}
	)
	return () => subscription.remove()
}

const listen = Platform.OS === 'web' ? onEscapeKey : onBackButton

/** Leaves a mode, such as selecting or replying, on Esc or Android's Back. */
export function useEscape(leave: () => void, enabled = true) {
	const isActive = useIsShown() && enabled
	const onEscape = useEffectEvent(leave)
	useEffect(
		() => (isActive ? listen(() => onEscape()) : undefined),
		[isActive]
	)
}
