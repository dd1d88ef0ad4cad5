import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { ThreadKind } from '@waxfold/protocol'

import type { Epoch } from '@/libs/e2ee/epoch'
import type { KeyedPerson } from '@/libs/e2ee/trust'
import { isCard } from '@/libs/messages/entries'
import type { Entry } from '@/libs/messages/message.interface'

export interface Thread {
	id: string
	kind: ThreadKind
	/** Who and what it starts with, until the server has its first epoch. */
	planned: { members: KeyedPerson[]; name: string; created_at: string } | null
	key_epoch: number
	/** Members of the last epoch whom the server reports as gone. */
	left: string[]
	/** New keys that the server reports for members. */
	offered: KeyedPerson[]
	/** The user has left, or was removed. */
	ended: boolean
	/** The server's newest records break the rules. */
	broken: boolean
	/** The client_ids of what was queued before a restored backup brought members back. */
	unconfirmed: string[]
	last: { number: number; id: string | null }
	/** The cache holds every message numbered above this. */
	cached_after: number
	/** How far each member has read. */
	read: Record<string, number>
	/** The server has yet to be told of the user's own mark. */
	read_unsent: boolean
	unread: number
	muted: boolean
	invited_by: string | null
	/** The newest message, for the list. */
	latest: Entry
	/** The numbers of the messages that someone has pinned. */
	pinned: number[]
}

export interface ThreadChange {
	id: string
	fields?: Partial<Thread>
	chain?: Epoch[]
	/** Entries that were just written to the cache. */
	entries?: Entry[]
}

const BLANK: Omit<Thread, 'id'> = {
	kind: 'group',
	planned: null,
	key_epoch: 0,
	left: [],
	offered: [],
	ended: false,
	broken: false,
	unconfirmed: [],
	last: { number: 0, id: null },
	cached_after: 0,
	read: {},
	read_unsent: false,
	unread: 0,
	muted: false,
	invited_by: null,
	latest: {},
	pinned: []
}

function note(thread: Thread, entry: Entry) {
	if (!entry.message) return
	const { number } = entry.message
	if (number >= (thread.latest.message?.number ?? 0)) thread.latest = entry
	if (
		entry.effects?.some(effect => effect.body.type === 'pin') &&
		!thread.pinned.includes(number)
	)
		thread.pinned.push(number)
}

export const threadsSlice = createSlice({
	name: 'threads',
	initialState: { entities: {} as Record<string, Thread> },
	reducers: {
		changed(state, { payload }: PayloadAction<ThreadChange[]>) {
			for (const { id, fields, entries = [] } of payload) {
				const thread = (state.entities[id] ??= {
					...BLANK,
					id,
					pinned: []
				})
				Object.assign(thread, fields)
				for (const entry of entries) note(thread, entry)
			}
		},
		forgotten(state, { payload }: PayloadAction<string[]>) {
			for (const id of payload) delete state.entities[id]
		}
	}
})

const { changed, forgotten } = threadsSlice.actions

/** Apart from the threads, so that a new message does not rewrite every member's keys. */
export const chainsSlice = createSlice({
	name: 'chains',
	initialState: { entities: {} as Record<string, Epoch[]> },
	reducers: {},
	extraReducers: builder =>
		builder
			.addCase(changed, (state, { payload }) => {
				for (const { id, chain } of payload)
					if (chain) state.entities[id] = chain
			})
			.addCase(forgotten, (state, { payload }) => {
				for (const id of payload) delete state.entities[id]
			})
})

/** The shares and requests of each thread, by number, for the screens that span threads. */
export const cardsSlice = createSlice({
	name: 'cards',
	initialState: { entities: {} as Record<string, Record<number, Entry>> },
	reducers: {},
	extraReducers: builder =>
		builder
			.addCase(changed, ({ entities }, { payload }) => {
				for (const { id, entries = [] } of payload)
					for (const entry of entries) {
						const { message } = entry
						if (
							message &&
							(isCard(message.body) ||
								entities[id]?.[message.number])
						)
							(entities[id] ??= {})[message.number] = entry
					}
			})
			.addCase(forgotten, (state, { payload }) => {
				for (const id of payload) delete state.entities[id]
			})
})
