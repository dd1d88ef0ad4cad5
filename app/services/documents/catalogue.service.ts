import {
	type DocumentPage,
	type StoredDocument,
	routes
} from '@waxfold/protocol'
import pLimit from 'p-limit'

import { isDeletion } from '@/libs/e2ee/document'
import { mapPaced } from '@/libs/pacer'
import { selectNextExpiry } from '@/store/documents/documents.selectors'
import {
	type DocumentEntry,
	documentsSlice,
	goneEntry,
	shareClockSlice
} from '@/store/documents/documents.slice'
import { coalesce } from '@/utils/coalesce'

import { hasCode } from '../api/error.api'
import type { Pins } from '../contacts/pins.service'
import type { Core } from '../session/core.service'
import { isBehind, readEntry } from './document-entry'
import type { FileCache } from './file-cache'
import { recoverFromRollback } from './rollback'

/** A short first page puts rows on the screen early. */
const FIRST_PAGE = 50
const PAGE = 250
const CLOCK_MS = 1000

const { received, ended, caughtUp, replaced } = documentsSlice.actions

type Entries = Record<string, DocumentEntry>
type News = Pick<DocumentPage, 'documents' | 'gone'>

/** Keeps the device's verified copy of every document that the user holds. */
export function createCatalogue(core: Core, pins: Pins, cache: FileCache) {
	const { api, crypto, identity, realtime, store, sync } = core
	// Replies are taken in the order of their requests, or an old one would look like a rollback.
	const inTurn = pLimit(1)
	const entries = () => store.getState().documents.entities
	const isHeld = (entry?: DocumentEntry) =>
		entry !== undefined && entry.state !== 'gone'
	// Opening a document, or writing one, fetches it again as it is.
	const isChanged = (entry: DocumentEntry) =>
		JSON.stringify(entry) !== JSON.stringify(entries()[entry.id])

	async function readAll(documents: StoredDocument[], known: Entries) {
		await pins.meet(documents.flatMap(({ owner }) => owner ?? []))
		return mapPaced(documents, async stored => {
			const entry = await readEntry(core, pins, stored, known[stored.id])
			if (isBehind(stored, entry, known[stored.id])) throw sync.diverged()
			return entry
		})
	}

	const takeIn = <N extends News>(load: () => Promise<N>) =>
		inTurn(async () => {
			const known = entries()
			const news = await load()
			const fresh = await readAll(news.documents, known)
			for (const { id, proof } of news.gone)
				if (
					known[id]?.list &&
					!(await isDeletion(crypto, identity, id, proof))
				)
					throw sync.diverged()
			const changed = fresh.filter(isChanged)
			if (changed.length) store.dispatch(received(changed))
			if (news.gone.length) await end(news.gone.map(({ id }) => id))
			return news
		})

	async function end(ids: string[]) {
		const hadFiles = ids.some(id => isHeld(entries()[id]))
		store.dispatch(ended(ids))
		if (hadFiles) await cache.trim()
	}

	/** Pages from the newest change back to `after`. What changes meanwhile is left for the next walk. */
	async function walk(
		after: number,
		take: (load: () => Promise<DocumentPage>) => Promise<DocumentPage>
	) {
		const first = await take(() =>
			api.call(routes.listDocuments, {
				query: { after, limit: FIRST_PAGE }
			})
		)
		for (let { next } = first; next !== null;) {
			const query = { after: first.after, before: next, limit: PAGE }
			next = (await take(() => api.call(routes.listDocuments, { query })))
				.next
		}
		return first
	}

	async function lookUp(id: string, news: News) {
		try {
			news.documents.push(
				await api.call(routes.getDocument, { params: { id } })
			)
		} catch (error) {
			if (!hasCode(error, 'revoked', 'not_found')) throw error
			const known = entries()[id]
			if (error.code === 'not_found' && isHeld(known))
				throw sync.diverged()
			// Only the list carries the proof that an own document was deleted.
			if (known?.own) refresh()
			else news.gone.push({ id, proof: null })
		}
	}

	const reload = (ids: string[]) =>
		takeIn(async () => {
			const news: News = { documents: [], gone: [] }
			await mapPaced(ids, id => lookUp(id, news))
			return news
		})

	const catchUp = coalesce(async () => {
		const { cursor, entities: known } = store.getState().documents
		const listed = new Set<string>()
		const { after, head } = await walk(cursor, async load => {
			const page = await takeIn(load)
			for (const { id } of [...page.documents, ...page.gone])
				listed.add(id)
			return page
		})
		if (after === 0)
			for (const entry of Object.values(known))
				if (isHeld(entry) && !listed.has(entry.id))
					await reload([entry.id])
		if (head !== cursor) store.dispatch(caughtUp(head))
	})
	const refresh = (): void => sync.inBackground(catchUp())

	async function startAfresh() {
		const entities: Entries = {}
		const { head } = await walk(0, async load => {
			const page = await load()
			for (const { id, proof } of page.gone)
				entities[id] = {
					...goneEntry(id),
					own: await isDeletion(crypto, identity, id, proof)
				}
			for (const entry of await readAll(page.documents, {}))
				entities[entry.id] = entry
			return page
		})
		const undone = await recoverFromRollback(
			core,
			cache,
			entries(),
			entities
		)
		store.dispatch(replaced({ cursor: head, entities }))
		return undone
	}

	function reloadUntrusted() {
		const waiting = Object.values(entries()).filter(
			entry => entry.state === 'untrusted'
		)
		if (waiting.length)
			sync.inBackground(reload(waiting.map(({ id }) => id)))
	}

	function endExpired() {
		if (Date.now() >= selectNextExpiry(store.getState()))
			store.dispatch(shareClockSlice.actions.moved(Date.now()))
	}

	const clock = setInterval(endExpired, CLOCK_MS)
	core.onClose(() => clearInterval(clock))
	sync.add({ catchUp, startAfresh: () => inTurn(startAfresh) })
	realtime.on('share.new', refresh)
	realtime.on('documents.changed', refresh)
	pins.onChange(reloadUntrusted)

	return { catchUp, reload, end }
}

export type Catalogue = ReturnType<typeof createCatalogue>
