import { useSyncExternalStore } from 'react'

import { useServices } from './useServices'

export function useGate() {
	const { gate } = useServices()
	return useSyncExternalStore(gate.subscribe, gate.getState)
}
