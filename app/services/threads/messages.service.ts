import type { Message } from '@/libs/messages/message.interface'
import { type Body, type Reference, bodySchema } from '@/schemas/message.schema'
import { type Draft, draftsSlice } from '@/store/threads/drafts.slice'
import { inThread, messageJob } from '@/store/threads/thread-jobs'

import type { Core } from '../session/core.service'

/** What a user does with messages. Each resolves once it is safely queued. */
export function createMessages({ outbox, store }: Core) {
	async function queue(threadIds: string[], bodies: Body[]) {
		const checked = bodies.map(body => bodySchema.parse(body))
		await outbox.add(
			messageJob,
			...threadIds.flatMap(thread_id =>
				checked.map(body => inThread({ thread_id, body }))
			)
		)
	}

	const send = (threadId: string, body: Body) => queue([threadId], [body])

	return {
		send,
		say: (threadId: string, text: string, replyTo?: Reference) =>
			send(threadId, { type: 'text', text, reply_to: replyTo }),
		edit: (threadId: string, target: Reference, text: string) =>
			send(threadId, { type: 'edit', target, text }),
		react: (threadId: string, target: Reference, emoji: string | null) =>
			send(threadId, { type: 'react', target, emoji }),
		pin: (threadId: string, target: Reference, pinned: boolean) =>
			send(threadId, { type: 'pin', target, pinned }),
		deleteForEveryone: (threadId: string, targets: Reference[]) =>
			queue(
				[threadId],
				targets.map(target => ({ type: 'delete', target }))
			),
		/** Only text is forwarded: a document is shared by its owner. */
		forward: (threadIds: string[], messages: Message[]) =>
			queue(
				threadIds,
				messages.flatMap(({ body }) =>
					body.type === 'text'
						? { type: 'text', text: body.text, forwarded: true }
						: []
				)
			),
		saveDraft: (threadId: string, change: Partial<Draft>) =>
			void store.dispatch(
				draftsSlice.actions.changed({ threadId, change })
			)
	}
}
