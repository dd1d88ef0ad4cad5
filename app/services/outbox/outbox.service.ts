import {
	type OutboxItem,
	type OutboxKind,
	outboxSlice
} from '@/store/outbox/outbox.slice'
import type { AppStore } from '@/store/store'
import { backoffMs } from '@/utils/backoff'

import { ApiError, describeError, hasCode, isPassing } from '../api/error.api'
import { DivergedError, type Sync } from '../sync/sync.service'
import type { Ledger, NewItem } from './outbox-ledger'
import { OnHold, type Sender } from './outbox.interface'

const DEFAULT_CONCURRENCY = 4

/** Sends every queued write: in order within a lane, until the server has it. */
export function createOutbox(ledger: Ledger, store: AppStore, sync: Sync) {
	const senders = new Map<string, Sender<unknown>>()
	const running = new Map<
		string,
		{ kind: string; abort: AbortController; ended: Promise<void> }
	>()
	/** Items that wait for their timer or, with none, for `wake`. */
	const resting = new Map<string, ReturnType<typeof setTimeout> | undefined>()
	const discarding = new Set<string>()
	const failures = new Map<string, number>()
	let started = false
	let wakes = 0

	function pump() {
		if (!started || store.getState().sync.diverged) return
		const taken = new Set<string>()
		for (const item of ledger.items()) {
			if (item.state === 'failed') continue
			const isNext = item.lanes.every(lane => !taken.has(lane))
			item.lanes.forEach(lane => taken.add(lane))
			const sender = senders.get(item.kind)
			if (isNext && sender && canStart(item, sender)) start(item, sender)
		}
	}

	function canStart(
		{ client_id, kind }: OutboxItem,
		{ concurrency = DEFAULT_CONCURRENCY }: Sender<unknown>
	) {
		const busy = [running, resting, discarding].some(set =>
			set.has(client_id)
		)
		return (
			!busy &&
			[...running.values()].filter(run => run.kind === kind).length <
				concurrency
		)
	}

	function start(item: OutboxItem, sender: Sender<unknown>) {
		const clientId = item.client_id
		const abort = new AbortController()
		const wakesAtStart = wakes
		const onProgress = (fraction: number | null) =>
			store.dispatch(
				outboxSlice.actions.progressed({ clientId, fraction })
			)
		const ended = sync
			.current()
			.then(() =>
				sender.send(item, {
					signal: abort.signal,
					onProgress,
					amend: payload => ledger.change(clientId, { payload })
				})
			)
			.then(
				() => forget(clientId),
				(error: unknown) =>
					started && !abort.signal.aborted
						? settle(clientId, sender, error)
						: undefined
			)
			.catch((storageError: unknown) => {
				sync.report(storageError)
				backOff(clientId, 0)
			})
			.finally(() => {
				running.delete(clientId)
				// What it was held for may have been decided while it ran.
				if (wakes > wakesAtStart && !resting.get(clientId))
					resting.delete(clientId)
				onProgress(null)
				pump()
			})
		running.set(clientId, { kind: item.kind, abort, ended })
	}

	async function settle(
		clientId: string,
		sender: Sender<unknown>,
		error: unknown
	) {
		if (error instanceof OnHold || error instanceof DivergedError)
			resting.set(clientId, undefined)
		else if (isPassing(error) || hasCode(error, 'stale'))
			backOff(
				clientId,
				error instanceof ApiError ? error.retryAfterMs : 0
			)
		// Nobody could retry it, and a proxy's 404 says nothing of what the server would answer.
		else if (sender.unlisted && error instanceof ApiError && !error.code)
			backOff(clientId, 0)
		else if (sender.unlisted) {
			sync.report(error)
			await forget(clientId)
		} else
			await ledger.change(clientId, {
				state: 'failed',
				error: describeError(error)
			})
	}

	function backOff(clientId: string, leastMs: number) {
		if (!started) return
		const count = (failures.get(clientId) ?? 0) + 1
		failures.set(clientId, count)
		const resume = () => {
			resting.delete(clientId)
			pump()
		}
		resting.set(
			clientId,
			setTimeout(resume, Math.max(leastMs, backoffMs(count)))
		)
	}

	function forget(clientId: string) {
		failures.delete(clientId)
		return ledger.remove(clientId)
	}

	function wake() {
		wakes++
		resting.forEach(timer => clearTimeout(timer))
		resting.clear()
		pump()
	}

	sync.onResume(wake)

	return {
		/** Tries every waiting item now. */
		wake,

		define<Payload>(kind: OutboxKind<Payload>, sender: Sender<Payload>) {
			senders.set(kind.name, sender)
		},

		/** Queues all of the entries or none, and resolves once they are on disk. */
		async add<Payload>(
			kind: OutboxKind<Payload>,
			...entries: NewItem<Payload>[]
		) {
			const items = await ledger.add(kind, entries)
			pump()
			return items
		},

		/** Makes an item wait for the user's Retry. */
		fail: (clientId: string, error: string) =>
			ledger.change(clientId, { state: 'failed', error }),

		async retry(clientId: string) {
			failures.delete(clientId)
			await ledger.change(clientId, {
				state: 'pending',
				error: undefined
			})
			wake()
		},

		async discard(clientId: string) {
			discarding.add(clientId)
			try {
				running.get(clientId)?.abort.abort()
				await running.get(clientId)?.ended
				const item = ledger.find(clientId)
				if (!item) return
				await forget(clientId)
				await senders.get(item.kind)?.discard?.(item)
			} finally {
				discarding.delete(clientId)
				pump()
			}
		},

		start() {
			started = true
			pump()
		},

		stop() {
			started = false
			running.forEach(run => run.abort.abort())
			wake()
		}
	}
}
