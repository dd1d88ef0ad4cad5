import type { AppStore } from '@/store/store'
import { syncSlice } from '@/store/sync/sync.slice'
import { backoffMs } from '@/utils/backoff'
import { coalesce } from '@/utils/coalesce'
import { createEmitter } from '@/utils/emitter'
import { UserError } from '@/utils/user-error'

import { OfflineError, describeError, isPassing } from '../api/error.api'

/** One kind of server data that the device keeps a copy of. */
export interface SyncedArea {
	/** Fetches what changed. Throws `sync.diverged()` if the server has gone back in time. */
	catchUp?(): Promise<unknown>
	/** Starts again from the server's state, and says in sentences what that undid. */
	startAfresh?(): Promise<string[]>
}

export class DivergedError extends UserError {
	override name = 'DivergedError'

	constructor() {
		super(
			'The server has older data than this device has seen. Nothing is sent until you choose to go on.'
		)
	}
}

export function createSync(store: AppStore) {
	const areas: SyncedArea[] = []
	const resumed = createEmitter()
	const show = (change: Parameters<typeof syncSlice.actions.changed>[0]) =>
		void store.dispatch(syncSlice.actions.changed(change))
	const isDiverged = () => store.getState().sync.diverged
	/** Null when the server may have changed unseen: at the start, and after it was out of reach. */
	let newest: Promise<void> | null = null
	let retry: ReturnType<typeof setTimeout> | undefined
	let failures = 0
	let stopped = false

	function report(error: unknown) {
		if (!isPassing(error) && !(error instanceof DivergedError))
			show({ problem: describeError(error) })
	}

	function reportAndRetry(error: unknown) {
		report(error)
		if (isPassing(error) && !stopped)
			retry ??= setTimeout(refresh, backoffMs(++failures))
	}

	const catchUpAreas = coalesce(async () => {
		clearTimeout(retry)
		retry = undefined
		try {
			for (const area of areas)
				await area.catchUp?.().catch((error: unknown) => {
					reportAndRetry(error)
					if (error instanceof OfflineError) throw error
				})
			if (!retry) failures = 0
		} catch (error) {
			newest = null
			throw error
		} finally {
			show({ settled: true })
		}
	})

	const catchUp = () => (newest = catchUpAreas())
	const refresh = () => void catchUp().catch(report)

	return {
		/** Areas catch up in the order in which they are added. */
		add: (area: SyncedArea) => void areas.push(area),
		catchUp,
		/** Shows a failure of work that the user did not start. */
		report,
		dismissProblem: () => show({ problem: null }),
		/** Fires when sending is worth trying again. */
		onResume: resumed.subscribe,

		/** For a fetch that an event set off. If it fails, a later catch-up makes up for it. */
		inBackground: (work: Promise<unknown>) =>
			void work.catch(reportAndRetry),

		resume() {
			refresh()
			resumed.emit()
		},

		setOnline(online: boolean) {
			if (!online) newest = null
			if (online !== store.getState().sync.online) show({ online })
		},

		/** Resolves when the device has seen the server's state since it last lost touch. */
		async current() {
			await (newest ?? catchUp())
			if (isDiverged()) throw new DivergedError()
		},

		/** Stops all sending until the user chooses to go on. Returns the error to throw. */
		diverged() {
			show({ diverged: true })
			return new DivergedError()
		},

		/** The user's choice to go on from the server's older state. */
		async goOn() {
			const undone: string[] = []
			for (const area of areas)
				undone.push(...((await area.startAfresh?.()) ?? []))
			show({ diverged: false })
			await catchUp().catch(report)
			resumed.emit()
			return undone
		},

		stop() {
			stopped = true
			clearTimeout(retry)
		}
	}
}

export type Sync = ReturnType<typeof createSync>
