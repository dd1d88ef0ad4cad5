import {
	type ThreadKind,
	absentFrom,
	directThreadId,
	routes
} from '@waxfold/protocol'

import type { KeyedPerson } from '@/libs/e2ee/trust'
import { groupNameSchema, groupSizeSchema } from '@/schemas/message.schema'
import { NO_DRAFT, draftsSlice } from '@/store/threads/drafts.slice'
import {
	type GroupChange,
	groupJob,
	inThread,
	leaveJob,
	rejoinJob
} from '@/store/threads/thread-jobs'
import { selectThreads } from '@/store/threads/threads.selectors'

import { hasCode } from '../api/error.api'
import type { Core } from '../session/core.service'
import { type Epochs, whileStale } from './epochs.service'
import type { MessagePages } from './message-pages'
import type { ThreadSync } from './thread-sync.service'

/** Starts threads, and changes who is in them. All of it works offline. */
export function createMembership(
	{ api, crypto, flush, me, outbox, store, sync }: Core,
	threads: ThreadSync,
	epochs: Epochs,
	pages: MessagePages
) {
	const write = (id: string, step: () => Promise<unknown>) =>
		whileStale(() => epochs.attempt(id, step))

	async function carryOut(
		clientId: string,
		{ thread_id: id, add, name }: GroupChange
	) {
		const { chain, left } = threads.get(id)
		if (chain.some(epoch => epoch.client_id === clientId)) return
		// Someone who comes back joins at the end, so a record must first say that they left.
		const returns = add?.some(person => left.includes(person.id))
		if (returns || !(add ?? name)) await epochs.current(id)
		if (add ?? name) await epochs.advance(id, { add, name, clientId })
	}

	outbox.define(groupJob, {
		send: ({ client_id, payload }) =>
			write(payload.thread_id, () => carryOut(client_id, payload))
	})

	outbox.define(rejoinJob, {
		unlisted: true,
		async send({ payload: { thread_id: id } }) {
			if (threads.find(id)?.canSend)
				await write(id, () => epochs.current(id))
		}
	})

	outbox.define(leaveJob, {
		unlisted: true,
		async send({ payload: { thread_id: id } }) {
			await api
				.call(routes.leaveThread, { params: { id } })
				.catch((error: unknown) => {
					if (!hasCode(error, 'not_member', 'not_found')) throw error
				})
			await threads.inTurn(threads.end, id)
		}
	})

	// After a key reset, the user signs back into each thread, so that others write to the new key.
	sync.add({
		async catchUp() {
			const state = store.getState()
			const queued = new Set(
				rejoinJob.select(state).map(item => item.payload.thread_id)
			)
			const lockedOut = selectThreads(state).filter(
				({ id, canSend, chain }) =>
					canSend && chain.at(-1)?.key === null && !queued.has(id)
			)
			if (lockedOut.length > 0)
				await outbox.add(
					rejoinJob,
					...lockedOut.map(({ id }) => inThread({ thread_id: id }))
				)
		}
	})

	async function plan(
		id: string,
		kind: ThreadKind,
		name: string,
		others: KeyedPerson[]
	) {
		const created_at = new Date().toISOString()
		threads.change(id, {
			kind,
			planned: { members: [me, ...others], name, created_at }
		})
		await flush()
	}

	async function queue(change: GroupChange) {
		await outbox.add(groupJob, inThread(change))
	}

	return {
		/** The id of the one thread with this person. The server learns of it with its first message. */
		async directWith(person: KeyedPerson) {
			const id = directThreadId(me.id, person.id)
			if (!threads.find(id)) await plan(id, 'direct', '', [person])
			return id
		},

		async createGroup(name: string, others: KeyedPerson[]) {
			const id = crypto.randomId()
			groupSizeSchema.parse(others.length + 1)
			await plan(id, 'group', groupNameSchema.parse(name), others)
			await queue({ thread_id: id })
			return id
		},

		async addMembers(id: string, people: KeyedPerson[]) {
			const { members } = threads.get(id)
			const add = absentFrom(members, people)
			groupSizeSchema.parse(members.length + add.length)
			if (add.length > 0) await queue({ thread_id: id, add })
		},

		async removeMember(id: string, userId: string) {
			await queue({ thread_id: id, remove: userId })
			// It may be this member's changed key that holds up the messages ahead.
			outbox.wake()
		},

		rename: async (id: string, name: string) =>
			queue({ thread_id: id, name: groupNameSchema.parse(name) }),

		async leave(id: string) {
			const item = inThread({ thread_id: id })
			const isHeld = threads.get(id).changedKeys.length > 0
			await outbox.add(leaveJob, isHeld ? { ...item, lanes: [] } : item)
		},

		/** Takes a group that the user is no longer in off this device. */
		async forget(id: string) {
			const [lane = ''] = inThread({ thread_id: id }).lanes
			for (const item of store.getState().outbox.items)
				if (item.lanes.includes(lane))
					await outbox.discard(item.client_id)
			await pages.forget([id])
			store.dispatch(
				draftsSlice.actions.changed({ threadId: id, change: NO_DRAFT })
			)
		}
	}
}

export type Membership = ReturnType<typeof createMembership>
