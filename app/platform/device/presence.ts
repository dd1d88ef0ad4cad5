import { AppState } from 'react-native'

import type { AppPresence } from './device.interface'

/** iOS is `inactive` under a Face ID prompt or the notification centre, which is not leaving. */
const isActive = () => AppState.currentState !== 'background'

export const presence: AppPresence = {
	isActive,
	onChange(listener) {
		let active = isActive()
		const subscription = AppState.addEventListener('change', state => {
			if (active === (state !== 'background')) return
			active = !active
			listener(active)
		})
		return () => subscription.remove()
	}
}
