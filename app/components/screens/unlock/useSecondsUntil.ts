import { useSyncExternalStore } from 'react'

function everyQuarterSecond(tick: () => void) {
	const timer = setInterval(tick, 250)
	return () => clearInterval(timer)
}

export const useSecondsUntil = (moment: number) =>
	useSyncExternalStore(everyQuarterSecond, () =>
		Math.max(0, Math.ceil((moment - Date.now()) / 1000))
	)
