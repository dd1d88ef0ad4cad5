import type { InstanceGuard } from './device.interface'

const NAME = 'waxfold-active-tab'
/** After a reload, the page before may hold the lock for a moment longer. */
const RELOAD_MS = 700
/** A frozen tab never answers, so after this long its lock is taken from it. */
const HAND_OVER_MS = 15_000

export function createInstanceGuard(): InstanceGuard {
	const requests = new BroadcastChannel(NAME)
	let holding = false

	const hold = (options: LockOptions, stepAside: () => Promise<void>) =>
		new Promise<boolean>(answer => {
			let granted = false
			async function leave() {
				requests.onmessage = null
				await Promise.allSettled([stepAside()])
				holding = false
			}
			navigator.locks
				.request(NAME, options, async lock => {
					granted = holding = lock !== null
					answer(granted)
					if (!granted) return
					await new Promise(asked => (requests.onmessage = asked))
					await leave()
				})
				.catch(() => (granted ? leave() : answer(false)))
		})

	return {
		async claim({ takeOver, stepAside }) {
			if (holding || (await hold({ ifAvailable: true }, stepAside)))
				return true
			if (takeOver) requests.postMessage('step aside')
			const signal = AbortSignal.timeout(
				takeOver ? HAND_OVER_MS : RELOAD_MS
			)
			return (
				(await hold({ signal }, stepAside)) ||
				(takeOver && hold({ steal: true }, stepAside))
			)
		}
	}
}
