import { liveThreadsSlice } from '@/store/threads/live-threads.slice'

import type { Core } from '../session/core.service'

const TELL_EVERY_MS = 3000
const SHOW_FOR_MS = 2 * TELL_EVERY_MS

export function createTyping({ me, onClose, realtime, store }: Core) {
	const expiries = new Map<string, ReturnType<typeof setTimeout>>()
	const toldAt = new Map<string, number>()

	function show(id: string, userId: string, active: boolean) {
		const key = `${id}/${userId}`
		clearTimeout(expiries.get(key))
		const wasActive = expiries.delete(key)
		if (active)
			expiries.set(
				key,
				setTimeout(() => show(id, userId, false), SHOW_FOR_MS)
			)
		if (active !== wasActive)
			store.dispatch(
				liveThreadsSlice.actions.typed({ id, userId, active })
			)
	}

	realtime.on('typing', event => show(event.thread_id, event.user_id, true))
	realtime.on('message.new', ({ message: { thread_id, sender_id } }) => {
		if (sender_id === me.id) toldAt.delete(thread_id)
		else show(thread_id, sender_id, false)
	})
	onClose(() => expiries.forEach(timer => clearTimeout(timer)))

	return {
		/** Call it on each keystroke. */
		typing(threadId: string) {
			if (Date.now() - (toldAt.get(threadId) ?? 0) < TELL_EVERY_MS) return
			toldAt.set(threadId, Date.now())
			realtime.send({ type: 'typing', thread_id: threadId })
		}
	}
}
