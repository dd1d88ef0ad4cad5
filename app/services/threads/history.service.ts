import { MESSAGE_PAGE, routes } from '@waxfold/protocol'
import pLimit from 'p-limit'

import { pageOf, pagesBetween } from '@/libs/messages/entries'
import { liveThreadsSlice } from '@/store/threads/live-threads.slice'
import {
	type ThreadView,
	selectThreads
} from '@/store/threads/threads.selectors'

import type { Core } from '../session/core.service'
import type { MessagePages } from './message-pages'
import type { ThreadIntake } from './thread-intake'
import type { ThreadSync } from './thread-sync.service'

/** How many more numbers a thread lists at each step back. */
const STEP = 60
/** Between the pages that an open thread fetches unasked, to find its old pins. */
const UNHURRIED_MS = 1000
const THREADS_AT_ONCE = 4

const { opened, closed } = liveThreadsSlice.actions

interface Visit {
	id: string
	timer?: ReturnType<typeof setTimeout>
}

export interface Progress {
	signal?: AbortSignal
	onProgress?(fraction: number): void
}

/** How many older numbers are still only on the server. */
const uncachedIn = ({ ended, cached_after, chain }: ThreadView) =>
	ended ? 0 : Math.max(0, cached_after - (chain[0]?.after ?? 0))

/** History is fetched from the newest back, so whatever changes a cached message is cached too. */
export function createHistory(
	{ api, onClose, store, sync }: Core,
	threads: ThreadSync,
	intake: ThreadIntake,
	pages: MessagePages
) {
	const fetching = new Map<string, Promise<void>>()
	const visits = new Set<Visit>()
	const windowOf = (id: string) => store.getState().liveThreads.windows[id]

	async function fetchOlder(id: string) {
		const end = threads.get(id).cached_after
		const after = pageOf(end) * MESSAGE_PAGE
		const isWanted = (number: number) => number > after && number <= end
		// After a long absence, the pages below the gap are still here.
		const cached = Object.entries(await pages.read(id, pageOf(end))).filter(
			([number, { message }]) =>
				message !== undefined && isWanted(Number(number))
		)
		const { messages } =
			cached.length === end - after
				? { messages: [] }
				: await api.call(routes.listMessages, {
						params: { id },
						query: { after }
					})
		const readings = await intake.read(
			threads.get(id).chain,
			messages.filter(({ number }) => isWanted(number))
		)
		const entries = cached.map(([, entry]) => entry)
		await threads.inTurn(async () => {
			if (threads.find(id)?.cached_after === end)
				await pages.file([
					{ id, fields: { cached_after: after }, entries, readings }
				])
		})
	}

	function cacheOlder(id: string) {
		const work =
			fetching.get(id) ??
			fetchOlder(id).finally(() => fetching.delete(id))
		fetching.set(id, work)
		return work
	}

	async function cacheFrom(id: string, number: number) {
		const isMissing = (thread: ThreadView) =>
			uncachedIn(thread) > 0 && thread.cached_after >= number
		while (windowOf(id) && isMissing(threads.get(id))) await cacheOlder(id)
	}

	/** Lists an open thread from this number on: first what the cache has, then the rest. */
	async function listFrom(id: string, number: number) {
		function list() {
			const { cached_after, last } = threads.get(id)
			const wanted = Math.min(number - 1, windowOf(id)?.after ?? Infinity)
			const after = Math.max(wanted, cached_after)
			return pages.show(id, pagesBetween(after, last.number), after)
		}
		await list()
		if (threads.get(id).cached_after < Math.max(1, number)) return
		await cacheFrom(id, number)
		await list()
	}

	onClose(() => {
		visits.forEach(visit => clearTimeout(visit.timer))
		visits.clear()
	})

	return {
		listFrom,

		/** Keeps a thread's messages in memory until the returned function is called. */
		open(id: string) {
			const visit: Visit = { id }
			function fetchUnhurried() {
				const thread = threads.find(id)
				if (visits.has(visit) && thread && uncachedIn(thread) > 0)
					visit.timer = setTimeout(
						() =>
							void cacheOlder(id).then(
								fetchUnhurried,
								sync.report
							),
						UNHURRIED_MS
					)
			}
			visits.add(visit)
			store.dispatch(opened(id))
			fetchUnhurried()
			return () => {
				clearTimeout(visit.timer)
				visits.delete(visit)
				if (![...visits].some(other => other.id === id))
					store.dispatch(closed(id))
			}
		},

		/** Lists the newest messages of an open thread or, once it has those, some older ones. */
		listMore(id: string) {
			const { cached_after, last } = threads.get(id)
			const after = Math.max(
				cached_after,
				windowOf(id)?.after ?? last.number
			)
			return listFrom(id, after + 1 - STEP)
		},

		/** Brings one message of an open thread into memory, for a quote or the pinned bar. */
		async peek(id: string, number: number) {
			await cacheFrom(id, number)
			await pages.show(id, [pageOf(number)])
		},

		/** Fetches all that the cache lacks, of one thread or of all. */
		async loadAll({
			signal,
			onProgress,
			threadId
		}: Progress & { threadId?: string } = {}) {
			const ids = selectThreads(store.getState())
				.filter(
					thread =>
						(threadId ?? thread.id) === thread.id &&
						uncachedIn(thread) > 0
				)
				.map(({ id }) => id)
			const left = () =>
				ids.reduce((sum, id) => sum + uncachedIn(threads.get(id)), 0)
			const total = left()
			if (total > 0) onProgress?.(0)
			await pLimit(THREADS_AT_ONCE).map(ids, async id => {
				while (!signal?.aborted && uncachedIn(threads.get(id)) > 0) {
					await cacheOlder(id)
					onProgress?.(1 - left() / total)
				}
			})
		}
	}
}

export type History = ReturnType<typeof createHistory>
