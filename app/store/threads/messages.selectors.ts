import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { epochAt } from '@/libs/e2ee/epoch'
import {
	messageIdOf,
	pageOf,
	viewOf,
	withEffect
} from '@/libs/messages/entries'
import type {
	Effect,
	Entry,
	MessageView
} from '@/libs/messages/message.interface'
import { type Reference, isEffect } from '@/schemas/message.schema'

import type { OutboxItem } from '../outbox/outbox.slice'
import type { RootState } from '../store'
import {
	type ThreadView,
	selectCircle,
	selectQueuedMessages
} from './threads.selectors'

export interface ShownMessage extends MessageView {
	/** Set until the server has it. */
	queued?: Pick<OutboxItem, 'state' | 'error'>
}

const keptViewOf = weakMapMemoize(viewOf)
const threadId = (_state: RootState, id: string) => id
const selectWindow = (state: RootState, id: string) =>
	state.liveThreads.windows[id]

/** Shows what is still queued as if it had been sent. */
export const selectMessageViewer = createSelector(
	[selectCircle, selectQueuedMessages],
	({ me, pins }, items) => {
		const effects: Effect[] = []
		const queued: Record<string, ShownMessage[]> = {}
		for (const { client_id, created_at, payload, state, error } of items) {
			const { body, thread_id } = payload
			const header = {
				id: messageIdOf({ sender_id: me.id, client_id }),
				number: Number.MAX_SAFE_INTEGER,
				sender_id: me.id,
				client_id,
				created_at,
				fingerprint: null
			}
			if (!isEffect(body))
				(queued[thread_id] ??= []).push({
					...header,
					body,
					edited: false,
					pinned: false,
					reactions: [],
					queued: { state, error }
				})
			else if (state === 'pending') effects.push({ ...header, body })
		}
		const view = (entry?: Entry): ShownMessage | null =>
			entry
				? keptViewOf(
						pins,
						effects
							.filter(
								({ body }) =>
									body.target.id === entry.message?.id
							)
							.reduce(withEffect, entry)
					)
				: null
		return { view, queued }
	}
)

/** An open thread lists the messages above this number. Null until it has been read from the cache. */
export function selectListedAfter(state: RootState, id: string) {
	const after = selectWindow(state, id)?.after ?? null
	return after === null
		? null
		: Math.max(after, state.threads.entities[id]?.cached_after ?? 0)
}

/** What an open thread lists, oldest first and each message once. */
export const selectMessages = createSelector(
	[selectWindow, selectListedAfter, selectMessageViewer, threadId],
	(window, after, { view, queued }, id) => {
		const stored = Object.values(window?.pages ?? {})
			.flatMap(page => Object.values(page))
			.filter(
				({ message }) => message && message.number > (after ?? Infinity)
			)
			.flatMap(entry => view(entry) ?? [])
		const seen = new Set<string>()
		return [...stored, ...(queued[id] ?? [])].filter(
			message => !seen.has(message.id) && seen.add(message.id)
		)
	}
)

/** The message that a reply quotes, once its page is in memory. */
export function selectQuoted(state: RootState, id: string, target: Reference) {
	const entry = selectWindow(state, id)?.pages[pageOf(target.number)]?.[
		target.number
	]
	return entry?.message?.id === target.id
		? keptViewOf(selectCircle(state).pins, entry)
		: null
}

/** Of an open thread, newest first. */
export const selectPinned = createSelector(
	[
		selectWindow,
		(state: RootState, id: string) => state.threads.entities[id]?.pinned,
		selectMessageViewer
	],
	(window, numbers = [], { view }) =>
		numbers
			.flatMap(
				number => view(window?.pages[pageOf(number)]?.[number]) ?? []
			)
			.filter(message => message.pinned)
			.sort((a, b) => b.number - a.number)
)

/** Of those whom a message was written to, the ids of who has read it. */
export const readersOf = (
	{ chain, read }: ThreadView,
	{ number, sender_id }: ShownMessage
) =>
	(epochAt(chain, number)?.members ?? [])
		.map(({ id }) => id)
		.filter(id => id !== sender_id && (read[id] ?? 0) >= number)
