import NetInfo from '@react-native-community/netinfo'

import type { Connectivity } from './network.interface'

// Left alone, NetInfo polls a Google address to learn whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const connectivity: Connectivity = {
	onChange(listener) {
		let last: string | undefined
		// NetInfo also reports the state at once, and each change of signal strength.
		return NetInfo.addEventListener(({ type, isConnected }) => {
			const connected = isConnected !== false
			const network = connected ? type : 'none'
			if (last && network !== last) listener(connected)
			last = network
		})
	}
}
