import { pagesBetween, viewOf } from '@/libs/messages/entries'
import type { MessageView } from '@/libs/messages/message.interface'
import { matches, searchableText, termsOf } from '@/libs/messages/search-text'
import {
	type ThreadView,
	selectThreads
} from '@/store/threads/threads.selectors'
import { coalesce } from '@/utils/coalesce'

import type { Core } from '../session/core.service'
import type { History, Progress } from './history.service'
import type { MessagePages } from './message-pages'

export interface Hit {
	thread_id: string
	message: MessageView
}

interface SearchOptions extends Progress {
	/** Searches one thread in place of all. */
	threadId?: string
	/** All hits so far, newest first. */
	onHits?(hits: Hit[]): void
}

/** Searches on the device. The server sees only that history is fetched, all of it, whatever the query. */
export const createSearch =
	({ store }: Core, history: History, pages: MessagePages) =>
	async (
		query: string,
		{ threadId, signal, onHits, onProgress }: SearchOptions = {}
	) => {
		const terms = termsOf(query)
		const scannedAfter = new Map<string, number>()
		let hits: Hit[] = []

		async function scanThread({ id, cached_after, last }: ThreadView) {
			const end = scannedAfter.get(id) ?? last.number
			const found: Hit[] = []
			for (const index of pagesBetween(cached_after, end)) {
				if (signal?.aborted) return
				for (const entry of Object.values(
					await pages.read(id, index)
				)) {
					const message = viewOf(store.getState().pins.list, entry)
					if (
						message &&
						message.number > cached_after &&
						message.number <= end &&
						matches(searchableText(message.body), terms)
					)
						found.push({ thread_id: id, message })
				}
			}
			hits = hits.concat(found)
			scannedAfter.set(id, Math.min(end, cached_after))
		}

		const scan = coalesce(async () => {
			for (const thread of selectThreads(store.getState()))
				if ((threadId ?? thread.id) === thread.id)
					await scanThread(thread)
			hits.sort((a, b) =>
				a.message.created_at < b.message.created_at ? 1 : -1
			)
			if (!signal?.aborted) onHits?.([...hits])
		})

		if (terms.length === 0) return hits
		await scan()
		await history.loadAll({
			threadId,
			signal,
			onProgress(fraction) {
				onProgress?.(fraction)
				// The last scan, which is awaited, meets any failure again.
				scan().catch(() => {})
			}
		})
		await scan()
		return hits
	}
