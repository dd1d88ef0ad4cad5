import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { selectRelations } from '../contacts/contacts.selectors'
import type { RootState } from '../store'
import { changeJob, markJob, removalJob, uploadJob } from './document-jobs'
import { type DocumentView, type Queued, viewOf } from './document-view'
import { type DocumentEntry, goneEntry } from './documents.slice'

type Clock = RootState['shareClock']

const nothingQueued = (): Queued => ({
	uploads: [],
	changes: [],
	removals: [],
	marks: []
})
const NOTHING_QUEUED = nothingQueued()

/** One view for each entry, so a change redraws one row. */
const storedView = weakMapMemoize(viewOf)
const unstoredView = weakMapMemoize(
	(queued: Queued, clock: Clock, id: string) =>
		viewOf(goneEntry(id), queued, clock)
)

const cachedView = (
	id: string,
	entry: DocumentEntry | undefined,
	queued: Queued | undefined,
	clock: Clock
) =>
	entry
		? storedView(entry, queued ?? NOTHING_QUEUED, clock)
		: queued && unstoredView(queued, clock, id)

const selectEntries = (state: RootState) => state.documents.entities
const selectClock = (state: RootState) => state.shareClock

const selectQueued = createSelector(
	[uploadJob.select, changeJob.select, removalJob.select, markJob.select],
	(uploads, changes, removals, marks) => {
		const queued: Record<string, Queued> = {}
		const of = (id: string) => (queued[id] ??= nothingQueued())
		for (const item of uploads)
			of(item.payload.document_id).uploads.push(item)
		for (const item of removals)
			of(item.payload.document_id).removals.push(item)
		for (const item of marks) of(item.payload.document_id).marks.push(item)
		for (const item of changes)
			for (const id of item.payload.document_ids)
				of(id).changes.push(item)
		return queued
	}
)

export const selectDocument = (state: RootState, id: string) =>
	cachedView(
		id,
		selectEntries(state)[id],
		selectQueued(state)[id],
		selectClock(state)
	)

/** False while a card has come, and its document has not yet. */
export const selectIsKnown = (state: RootState, id: string) =>
	id in selectEntries(state)

const order = (a: string, b: string) => Number(a > b) - Number(a < b)
const lastChangedFirst = (a: DocumentView, b: DocumentView) =>
	order(b.updated_at, a.updated_at) ||
	order(a.title, b.title) ||
	order(a.id, b.id)

const selectStored = createSelector(
	[selectEntries, selectClock],
	(entries, clock) =>
		Object.values(entries)
			.map(entry => storedView(entry, NOTHING_QUEUED, clock))
			.filter(view => view !== undefined)
			.sort(lastChangedFirst)
)

/** Own and shared documents. Queued work moves only a few, so this second sort is quick. */
const selectDocuments = createSelector(
	[selectStored, selectEntries, selectQueued, selectClock],
	(stored, entries, queued, clock) =>
		Object.keys(queued)
			.flatMap(id => cachedView(id, entries[id], queued[id], clock) ?? [])
			.concat(stored.filter(({ id }) => !(id in queued)))
			.sort(lastChangedFirst)
)

export const selectOwnDocuments = createSelector([selectDocuments], documents =>
	documents.filter(document => document.own)
)

export const selectSharedWithMe = createSelector(
	[selectDocuments, selectRelations],
	(documents, relations) =>
		documents.filter(
			({ owner }) => owner && relations[owner.id]?.kind !== 'blocked'
		)
)

const sharesOf = (document: DocumentView) => [
	...document.shares,
	...document.holders.flatMap(holder => holder.shares)
]

/** The live shares of a document through one thread, in either direction. */
export const sharesThrough = (document: DocumentView, threadId: string) =>
	sharesOf(document).filter(share => share.thread_id === threadId)

/** Of a document that cannot be opened, only the server's rows can say. */
export const isSharedThrough = (document: DocumentView, threadId: string) =>
	document.problem
		? !document.own ||
			document.holders.some(({ thread_ids }) =>
				thread_ids.includes(threadId)
			)
		: sharesThrough(document, threadId).length > 0

export const selectThreadDocuments = createSelector(
	[selectDocuments, (_state: RootState, threadId: string) => threadId],
	(documents, threadId) =>
		documents.filter(
			document => sharesThrough(document, threadId).length > 0
		)
)

/** When the next share ends, in milliseconds since 1970. */
export const selectNextExpiry = createSelector([selectDocuments], documents =>
	documents
		.flatMap(sharesOf)
		.reduce(
			(next, { expires_at }) =>
				expires_at ? Math.min(next, Date.parse(expires_at)) : next,
			Infinity
		)
)
