import { liveThreadsSlice } from '@/store/threads/live-threads.slice'

import type { Core } from '../session/core.service'

const TELL_EVERY_MS = 3000
const SHOW_FOR_MS = 2 * TELL_EVERY_MS

export function createTyping({ onClose, realtime, store }: Core) {
	const expiries = new Map<string, ReturnType<typeof setTimeout>>()
	let told = { about: '', at: 0 }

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
	realtime.on('message.new', ({ message }) =>
		show(message.thread_id, message.sender_id, false)
	)
	onClose(() => expiries.forEach(timer => clearTimeout(timer)))

	return {
		/** Call it on each keystroke. */
		typing(threadId: string) {
			// A new message ends what the others were shown, so they are told again at once.
			const about = `${threadId}/${store.getState().threads.entities[threadId]?.last.number}`
			if (about === told.about && Date.now() - told.at < TELL_EVERY_MS)
				return
			told = { about, at: Date.now() }
			realtime.send({ type: 'typing', thread_id: threadId })
		}
	}
}
