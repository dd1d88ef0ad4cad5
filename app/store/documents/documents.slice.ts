import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { HolderRow, Share, User } from '@waxfold/protocol'

import type { Manifest } from '@/libs/e2ee/document'
import type { HolderList } from '@/libs/e2ee/holders'

export type Problem =
	| 'damaged'
	| 'before_reset'
	/** Signed with a key that this user has not accepted for its owner. */
	| 'untrusted'

/** What this device has verified of one document. A problem leaves the last good content in place. */
export interface DocumentEntry {
	id: string
	state: 'ok' | 'gone' | Problem
	own: boolean
	owner: User | null
	/** The newest that was verified, or 0. It is kept after the document has gone. */
	revision: number
	/** A hash of the stored records, which are opened again only when it changes. */
	stamp: string
	manifest: Manifest | null
	/** Of an own document. */
	list: HolderList | null
	/** Of someone else's document: what its owner signed for this user. */
	shares: Share[]
	rows: HolderRow[]
	updated_at: string
}

type Entries = Record<string, DocumentEntry>

export const goneEntry = (id: string, was?: DocumentEntry): DocumentEntry => ({
	id,
	state: 'gone',
	own: was?.own ?? false,
	owner: was?.owner ?? null,
	revision: was?.revision ?? 0,
	stamp: '',
	manifest: null,
	list: null,
	shares: [],
	rows: [],
	updated_at: ''
})

/** This device's own write or deletion can overtake a reply that is on its way. */
const isOvertaken = (entry: DocumentEntry, held?: DocumentEntry) =>
	held !== undefined &&
	(held.revision > entry.revision || (held.own && held.state === 'gone'))

export const documentsSlice = createSlice({
	name: 'documents',
	initialState: { cursor: 0, entities: {} as Entries },
	reducers: {
		received({ entities }, { payload }: PayloadAction<DocumentEntry[]>) {
			for (const entry of payload)
				if (!isOvertaken(entry, entities[entry.id]))
					entities[entry.id] = entry
		},
		ended({ entities }, { payload }: PayloadAction<string[]>) {
			for (const id of payload) entities[id] = goneEntry(id, entities[id])
		},
		caughtUp(state, { payload }: PayloadAction<number>) {
			state.cursor = payload
		},
		replaced: (
			_state,
			{ payload }: PayloadAction<{ cursor: number; entities: Entries }>
		) => payload
	}
})

/** When each cached file was last used, by name. */
export const fileUseSlice = createSlice({
	name: 'fileUse',
	initialState: { entities: {} as Record<string, number> },
	reducers: {
		used(state, { payload }: PayloadAction<{ name: string; at: number }>) {
			state.entities[payload.name] = payload.at
		},
		removed(state, { payload }: PayloadAction<string>) {
			delete state.entities[payload]
		}
	}
})

/** The time by which shares count as ended. It moves only when one does end. */
export const shareClockSlice = createSlice({
	name: 'shareClock',
	initialState: () => ({ now: Date.now() }),
	reducers: {
		moved: (_state, { payload }: PayloadAction<number>) => ({
			now: payload
		})
	}
})
