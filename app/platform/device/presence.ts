import { AppState } from 'react-native'

import type { AppPresence } from './device.interface'

/** iOS is `inactive` under a Face ID prompt or the notification centre, which is not leaving. */
export const presence: AppPresence = {
	isActive: () => AppState.currentState !== 'background',
	onChange(listener) {
		const subscription = AppState.addEventListener('change', state => {
			if (state !== 'inactive') listener(state === 'active')
		})
		return () => subscription.remove()
	}
}
