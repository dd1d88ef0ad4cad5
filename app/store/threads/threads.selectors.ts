import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'

import type { Epoch } from '@/libs/e2ee/epoch'
import type { KeyedPerson } from '@/libs/e2ee/trust'
import { isCard, viewOf } from '@/libs/messages/entries'
import type { Message } from '@/libs/messages/message.interface'
import type { CardBody } from '@/schemas/share-body.schema'

import { selectPins, selectRelations } from '../contacts/contacts.selectors'
import type { OutboxItem } from '../outbox/outbox.slice'
import type { RootState } from '../store'
import { type Circle, type Roster, rosterOf } from './roster'
import {
	type QueuedMessage,
	groupJob,
	leaveJob,
	optionsJob
} from './thread-jobs'
import type { Thread } from './threads.slice'

export interface ThreadView extends Thread, Roster {
	chain: readonly Epoch[]
	title: string
	/** The other person of a direct thread. */
	peer: KeyedPerson | undefined
	verified: boolean
	/** Whether the user is still a member. */
	active: boolean
	isOwner: boolean
	/** The stranger whose message or invitation this is, until the user accepts. */
	requester: KeyedPerson | undefined
	/** The user has blocked the peer or the requester. */
	blocked: boolean
	canSend: boolean
}

export interface DocumentMessage extends Message<CardBody> {
	thread_id: string
}

const NONE: never[] = []

/** The user, their pins and their contacts. */
export const selectCircle = createSelector(
	[(state: RootState) => state.liveThreads.me, selectPins, selectRelations],
	(me, pins, relations): Circle => {
		if (!me) throw new Error('The thread services have not started')
		return { me, pins, relations }
	}
)

/** Made anew only when something changes that all threads depend on, so each view is kept until its thread changes. */
const selectViewer = createSelector(
	[selectCircle, groupJob.select, leaveJob.select, optionsJob.select],
	(circle, changes, leaves, options) => {
		const { me, pins, relations } = circle
		const roster = weakMapMemoize(
			(
				chain: readonly Epoch[],
				planned: Thread['planned'],
				left: string[],
				offered: KeyedPerson[],
				id: string
			) =>
				rosterOf(
					circle,
					{ planned, left, offered },
					chain,
					changes.flatMap(({ payload }) =>
						payload.thread_id === id ? (payload.remove ?? []) : []
					)
				)
		)

		return weakMapMemoize(
			(thread: Thread, chain: readonly Epoch[]): ThreadView => {
				const { id, planned, left, offered } = thread
				const people = roster(chain, planned, left, offered, id)
				const queued: { muted?: boolean; accepted?: true } =
					Object.assign(
						{},
						...options.map(
							({ payload }) =>
								payload.thread_id === id && payload.options
						)
					)
				const other =
					thread.kind === 'direct'
						? (chain.at(-1) ?? planned)?.members.find(
								member => member.id !== me.id
							)
						: undefined
				const peer = other && (pins[other.id] ?? other)
				const inviter = queued.accepted
					? undefined
					: pins[thread.invited_by ?? '']
				const relation = relations[(peer ?? inviter)?.id ?? '']?.kind
				const active =
					!thread.ended &&
					!leaves.some(({ payload }) => payload.thread_id === id)
				return {
					...thread,
					...people,
					chain,
					peer,
					active,
					title: peer?.display_name ?? (people.name || 'Group'),
					muted: queued.muted ?? thread.muted,
					verified:
						people.changedKeys.length === 0 &&
						pins[peer?.id ?? '']?.verified === true,
					isOwner: active && !peer && people.members[0]?.id === me.id,
					requester:
						active && relation !== 'contact' ? inviter : undefined,
					blocked: relation === 'blocked',
					canSend:
						active &&
						!thread.broken &&
						relation !== 'blocked' &&
						(!peer || people.members.length === 2)
				}
			}
		)
	}
)

export function selectThread(state: RootState, id: string) {
	const thread = state.threads.entities[id]
	return (
		thread && selectViewer(state)(thread, state.chains.entities[id] ?? NONE)
	)
}

export const selectThreads = createSelector(
	[
		selectViewer,
		(state: RootState) => state.threads.entities,
		(state: RootState) => state.chains.entities
	],
	(view, threads, chains) =>
		Object.values(threads).map(thread =>
			view(thread, chains[thread.id] ?? NONE)
		)
)

/** For the badge on the tab. */
export const selectUnreadCount = createSelector([selectThreads], threads =>
	threads.reduce(
		(sum, { muted, blocked, unread }) =>
			muted || blocked ? sum : sum + unread,
		0
	)
)

export const selectQueuedMessages = createSelector(
	[(state: RootState) => state.outbox.items],
	items =>
		items.filter(
			(item): item is OutboxItem<QueuedMessage> =>
				item.payload instanceof Object &&
				'thread_id' in item.payload &&
				'body' in item.payload
		),
	{ memoizeOptions: { resultEqualityCheck: shallowEqual } }
)

/** The shares, requests and answers that this device has, of all threads. */
export const selectDocumentMessages = createSelector(
	[(state: RootState) => state.cards.entities, selectPins],
	(cards, pins) =>
		Object.entries(cards).flatMap(([thread_id, entries]) =>
			Object.values(entries).flatMap((entry): DocumentMessage[] => {
				const view = viewOf(pins, entry)
				return view && isCard(view.body)
					? [{ ...view, thread_id, body: view.body }]
					: []
			})
		)
)

/** What the user calls a person. */
export function selectName(state: RootState, userId: string | undefined) {
	const { me, pins } = selectCircle(state)
	return userId === me.id
		? 'You'
		: (pins[userId ?? '']?.display_name ?? 'Someone')
}
