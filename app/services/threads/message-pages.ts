import { MESSAGE_PAGE } from '@waxfold/protocol'
import pLimit from 'p-limit'

import {
	pageOf,
	pagesBetween,
	scrubbed,
	withEffect
} from '@/libs/messages/entries'
import type { Entry, Message, Page } from '@/libs/messages/message.interface'
import type { Reading } from '@/libs/messages/read-message'
import { isEffect } from '@/schemas/message.schema'
import { liveThreadsSlice } from '@/store/threads/live-threads.slice'
import { type ThreadChange, threadsSlice } from '@/store/threads/threads.slice'

import type { Core } from '../session/core.service'

const { paged } = liveThreadsSlice.actions
const { changed, forgotten } = threadsSlice.actions
const prefixOf = (threadId: string) => `messages/${threadId}/`

export interface Filing extends ThreadChange {
	readings: Reading[]
}

/**
 * History in the cache, a hundred numbers to a record, so that no cost grows
 * with a thread's length. An effect is kept with the message that it changes.
 */
export function createMessagePages({ cache, store }: Core) {
	const inTurn = pLimit(1)
	const windowOf = (id: string) => store.getState().liveThreads.windows[id]

	const read = async (threadId: string, index: number): Promise<Page> =>
		windowOf(threadId)?.pages[index] ??
		(await cache.read<Page>(prefixOf(threadId) + index)) ??
		{}

	/** Of the verified messages in the cache that any of these could be a replay of. */
	async function numbersById(threadId: string, readings: Reading[]) {
		const prefix = prefixOf(threadId)
		const seen = Math.min(...readings.map(reading => reading.seen))
		const last = Math.max(...readings.map(reading => reading.number))
		const indexes =
			last - seen > 2 * MESSAGE_PAGE
				? (await cache.names(prefix))
						.map(name => Number(name.slice(prefix.length)))
						.filter(
							index =>
								index >= pageOf(seen) && index <= pageOf(last)
						)
				: pagesBetween(seen, last - 1)
		const pages = await Promise.all(
			indexes.map(index => read(threadId, index))
		)
		return new Map(
			pages
				.flatMap(page => Object.values(page))
				.flatMap(({ message }) =>
					message?.fingerprint ? [[message.id, message.number]] : []
				)
		)
	}

	async function arrange({ readings, ...change }: Filing) {
		const pins = store.getState().pins.list
		const pages: Record<number, Page> = {}
		const entries = new Map<number, Entry>()
		const numbers = await numbersById(change.id, readings)

		async function update(number: number, alter: (entry: Entry) => Entry) {
			const index = pageOf(number)
			const page = (pages[index] ??= {
				...(await read(change.id, index))
			})
			page[number] = scrubbed(pins, alter(page[number] ?? {}))
			entries.set(number, page[number])
		}

		function isReplay({ id, number, fingerprint }: Message<unknown>) {
			if ((numbers.get(id) ?? number) < number) return true
			if (fingerprint) numbers.set(id, number)
			return false
		}

		async function shownOf(reading: Reading) {
			if (!reading.message) return null
			const { body, ...header } = reading.message
			if (!isEffect(body))
				return isReplay(reading.message) ? null : { ...header, body }
			if (body.target.number < reading.number)
				await update(body.target.number, entry =>
					withEffect(entry, { ...header, body })
				)
			return null
		}

		for (const reading of readings) {
			const message = await shownOf(reading)
			// What the device has once verified, the server cannot take back.
			await update(reading.number, entry =>
				entry.message?.fingerprint ? entry : { ...entry, message }
			)
		}
		return {
			...change,
			pages,
			entries: [...(change.entries ?? []), ...entries.values()]
		}
	}

	/** Older pages that nothing shows stay out of memory. */
	function refreshWindow(id: string, written: Record<number, Page>) {
		const window = windowOf(id)
		const firstListed = pageOf((window?.after ?? Infinity) + 1)
		const shown = Object.entries(written).filter(
			([index]) =>
				Number(index) >= firstListed || window?.pages[Number(index)]
		)
		if (shown.length > 0)
			store.dispatch(paged({ id, pages: Object.fromEntries(shown) }))
	}

	return {
		read,

		/** Writes the messages to the cache, and only then tells the store. */
		file: (filings: Filing[]) =>
			inTurn(async () => {
				const changes = await Promise.all(filings.map(arrange))
				const records = changes.flatMap(({ id, pages }) =>
					Object.entries(pages).map(
						([index, page]) => [prefixOf(id) + index, page] as const
					)
				)
				if (records.length > 0)
					await cache.write(Object.fromEntries(records))
				for (const { id, pages } of changes) refreshWindow(id, pages)
				store.dispatch(changed(changes))
			}),

		/** Brings pages of an open thread into memory. With `after`, the screen then lists from there. */
		show: (id: string, indexes: number[], after?: number) =>
			inTurn(async () => {
				const pages = await Promise.all(
					indexes.map(
						async index => [index, await read(id, index)] as const
					)
				)
				store.dispatch(
					paged({ id, pages: Object.fromEntries(pages), after })
				)
			}),

		/** Takes whole threads off the device. */
		forget: (threadIds: string[]) =>
			inTurn(async () => {
				const names = await Promise.all(
					threadIds.map(id => cache.names(prefixOf(id)))
				)
				await cache.write(
					Object.fromEntries(names.flat().map(name => [name, null]))
				)
				store.dispatch(forgotten(threadIds))
			})
	}
}

export type MessagePages = ReturnType<typeof createMessagePages>
