import pLimit from 'p-limit'

import {
	pageOf,
	pagesBetween,
	scrubbed,
	withEffect
} from '@/libs/messages/entries'
import type { Entry, Page } from '@/libs/messages/message.interface'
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

	async function arrange({ readings, ...change }: Filing) {
		const pins = store.getState().pins.list
		const pages: Record<number, Page> = {}
		const entries = new Map<number, Entry>()

		async function update(number: number, alter: (entry: Entry) => Entry) {
			const index = pageOf(number)
			const page = (pages[index] ??= {
				...(await read(change.id, index))
			})
			page[number] = scrubbed(pins, alter(page[number] ?? {}))
			entries.set(number, page[number])
		}

		async function isReplay({ seen, number, message }: Reading) {
			for (const index of pagesBetween(seen, number - 1)) {
				const page = pages[index] ?? (await read(change.id, index))
				for (const { message: other } of Object.values(page))
					if (
						other?.fingerprint &&
						other.id === message?.id &&
						other.number < number
					)
						return true
			}
			return false
		}

		async function shownOf(reading: Reading) {
			if (!reading.message) return null
			const { body, ...header } = reading.message
			if (!isEffect(body))
				return (await isReplay(reading)) ? null : { ...header, body }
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
				for (const { id, pages } of changes)
					if (windowOf(id)) store.dispatch(paged({ id, pages }))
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
