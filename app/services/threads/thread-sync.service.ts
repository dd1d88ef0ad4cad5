import { type StoredMessage, absentFrom, routes } from '@waxfold/protocol'
import pLimit from 'p-limit'

import {
	type ThreadView,
	selectThread,
	selectThreads
} from '@/store/threads/threads.selectors'
import { type Thread, threadsSlice } from '@/store/threads/threads.slice'
import { UserError } from '@/utils/user-error'

import { hasCode } from '../api/error.api'
import type { Core } from '../session/core.service'
import { DivergedError } from '../sync/sync.service'
import type { MessagePages } from './message-pages'
import type { ThreadIntake } from './thread-intake'
import { positionOf, undoneIn } from './thread-updates'

/** Keeps the device's threads level with the server's. */
export function createThreadSync(
	{ api, outbox, realtime, store, sync }: Core,
	intake: ThreadIntake,
	pages: MessagePages
) {
	// An update is an answer to a position, so nothing moves a thread while one is on its way.
	const inTurn = pLimit(1)
	const find = (id: string) => selectThread(store.getState(), id)
	const stored = () =>
		selectThreads(store.getState()).filter(({ chain }) => chain.length > 0)
	const change = (id: string, fields: Partial<Thread>) =>
		void store.dispatch(threadsSlice.actions.changed([{ id, fields }]))

	/** The user is out of the group, so whatever waits for it can now fail visibly. */
	function end(id: string) {
		change(id, { ended: true, unread: 0 })
		outbox.wake()
	}

	async function fetchAll(known: ThreadView[]) {
		const positions = known.map(thread => positionOf(thread.id, thread))
		const reply = await api.call(routes.syncThreads, {
			body: { positions }
		})
		const listed = new Set(reply.threads.map(({ id }) => id))
		return { ...reply, isListed: ({ id }: ThreadView) => listed.has(id) }
	}

	async function catchUp() {
		const known = stored()
		const { threads, ended, isListed } = await fetchAll(known)
		await intake.takeUpdates(threads)
		for (const thread of known) {
			if (thread.ended || isListed(thread)) continue
			if (ended.includes(thread.id)) end(thread.id)
			else throw sync.diverged()
		}
	}

	async function reload(id: string) {
		const { epoch, number } = positionOf(id, find(id))
		try {
			await intake.takeUpdates([
				await api.call(routes.getThread, {
					params: { id },
					query: { epoch, number }
				})
			])
		} catch (error) {
			if (!hasCode(error, 'not_member', 'not_found')) throw error
			if (epoch > 0 && error.code === 'not_member') end(id)
			else if (epoch > 0 && !find(id)?.ended) sync.diverged()
		}
		if (store.getState().sync.diverged) throw new DivergedError()
	}

	async function startAfresh() {
		const before = stored()
		const { threads, isListed } = await fetchAll([])
		// A group that the server lost stays readable. A direct thread starts again under its one id.
		await pages.forget(
			before
				.filter(thread => thread.peer ?? isListed(thread))
				.map(({ id }) => id)
		)
		for (const { id, kind, chain } of before.filter(
			thread => !isListed(thread)
		))
			if (kind === 'group') end(id)
			else change(id, { kind, planned: chain.at(-1) })
		await intake.takeUpdates(threads)
		const unconfirmed = store
			.getState()
			.outbox.items.map(item => item.client_id)
		for (const { id, members } of before)
			if (absentFrom(members, find(id)?.members ?? []).length > 0)
				change(id, { unconfirmed })
		return before.flatMap(thread => undoneIn(thread, find(thread.id)))
	}

	const take = (message: StoredMessage) =>
		inTurn(async () => {
			const last = find(message.thread_id)?.last
			const isKnown =
				last && (message.number < last.number || message.id === last.id)
			if (!isKnown && !(await intake.takeNext(message)))
				await reload(message.thread_id)
		})

	sync.add({
		catchUp: () => inTurn(catchUp),
		startAfresh: () => inTurn(startAfresh)
	})
	realtime.on('message.new', ({ message }) =>
		sync.inBackground(take(message))
	)
	realtime.on('member.changed', ({ thread_id }) =>
		sync.inBackground(inTurn(reload, thread_id))
	)

	return {
		inTurn,
		find,
		change,
		end,
		take,
		reload: (id: string) => inTurn(reload, id),

		get(id: string) {
			const thread = find(id)
			if (!thread)
				throw new UserError('This conversation is not on this device.')
			return thread
		}
	}
}

export type ThreadSync = ReturnType<typeof createThreadSync>
