import type { Connectivity } from './network.interface'

export const connectivity: Connectivity = {
	onChange(listener) {
		const listening = new AbortController()
		for (const event of ['online', 'offline'])
			window.addEventListener(event, () => listener(navigator.onLine), {
				signal: listening.signal
			})
		return () => listening.abort()
	}
}
