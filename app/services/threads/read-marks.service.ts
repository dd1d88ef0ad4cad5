import { routes } from '@waxfold/protocol'

import { selectThreads } from '@/store/threads/threads.selectors'
import { coalesce } from '@/utils/coalesce'

import { hasCode } from '../api/error.api'
import type { Core } from '../session/core.service'
import type { ThreadSync } from './thread-sync.service'

/** A mark only moves forward and the newest replaces all others, so it needs no place in the outbox. */
export function createReadMarks(
	{ api, me, realtime, store, sync }: Core,
	threads: ThreadSync
) {
	const report = coalesce(async () => {
		if (store.getState().sync.diverged) return
		for (const { id, read, read_unsent } of selectThreads(
			store.getState()
		)) {
			if (!read_unsent) continue
			const number = read[me.id] ?? 0
			await api
				.call(routes.markRead, { params: { id }, body: { number } })
				.catch((error: unknown) => {
					if (!hasCode(error, 'not_member', 'not_found')) throw error
				})
			if (threads.find(id)?.read[me.id] === number)
				threads.change(id, { read_unsent: false })
		}
	})

	/** Resolves to whether the server has to count what is still unread. */
	const move = (id: string, userId: string, number: number) =>
		threads.inTurn(() => {
			const thread = threads.find(id)
			if (!thread || number <= (thread.read[userId] ?? 0)) return false
			const readsAll = userId === me.id && number >= thread.last.number
			threads.change(id, {
				read: { ...thread.read, [userId]: number },
				unread: readsAll ? 0 : thread.unread
			})
			return userId === me.id && !readsAll
		})

	sync.add({ catchUp: report })
	realtime.on('read', ({ thread_id: id, user_id, number }) =>
		sync.inBackground(
			move(id, user_id, number).then(
				async recount => recount && threads.reload(id)
			)
		)
	)

	return {
		/** The user has seen up to this number or, without one, all that the device has. */
		async markRead(id: string, upTo = Infinity) {
			const { last, read } = threads.get(id)
			const number = Math.min(upTo, last.number)
			if (number <= (read[me.id] ?? 0)) return
			const recount = await move(id, me.id, number)
			threads.change(id, { read_unsent: true })
			sync.inBackground(
				report().then(async () => recount && threads.reload(id))
			)
		}
	}
}
