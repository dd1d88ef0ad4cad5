import { MESSAGE_PAGE } from '@waxfold/protocol'
import { createHash, randomUUID } from 'node:crypto'

import { follows, found, once } from './refusal'

/** A signed record starts with a fingerprint and a signature. */
const PAYLOAD_AT = 32 + 64

export function threadRecords({ users }, publish) {
	const threads = new Map()
	const tellMembers = (thread, event) =>
		publish([...thread.members.keys()], event)

	function updateOf(thread, me, { epoch = 0, number = 0 } = {}) {
		const { id, epochs, messages, members, starter } = thread
		const { read, muted } = members.get(me)
		const isKnown = starter === me || users.get(me).contacts.has(starter)
		return {
			id,
			key_epoch: epochs.length,
			last_number: messages.length,
			members: [...members.values()],
			unread: messages
				.slice(read)
				.filter(({ sender_id, silent }) => sender_id !== me && !silent)
				.length,
			muted,
			invited_by: isKnown ? null : starter,
			anchor: {
				epoch_hash: epochs[epoch - 1]
					? createHash('sha256')
							.update(epochs[epoch - 1], 'base64')
							.digest('hex')
					: null,
				message_id: messages[number - 1]?.id ?? null
			},
			epochs: epochs.slice(epoch),
			messages_after: number,
			messages: messages.slice(number)
		}
	}

	const handlers = {
		syncThreads: ({ me, body: { positions } }) => ({
			threads: [...threads.values()]
				.filter(thread => thread.members.has(me))
				.map(thread =>
					updateOf(
						thread,
						me,
						positions.find(({ id }) => id === thread.id)
					)
				),
			ended: []
		}),
		getThread: ({ me, params, query }) =>
			updateOf(found(threads.get(params.id)), me, query),

		postEpoch({ me, params: { id }, body: { record } }) {
			const { number, members } = JSON.parse(
				Buffer.from(record, 'base64').subarray(PAYLOAD_AT)
			)
			const thread = threads.get(id) ?? {
				id,
				starter: me,
				epochs: [],
				messages: [],
				members: new Map(
					members.map(({ id }) => [id, { id, read: 0, muted: false }])
				)
			}
			follows(thread.epochs.length, number)
			thread.epochs.push(record)
			threads.set(id, thread)
			tellMembers(thread, { type: 'member.changed', thread_id: id })
		},

		listMessages: ({ params, query: { after } }) => ({
			messages: threads
				.get(params.id)
				.messages.slice(after, after + MESSAGE_PAGE)
		}),
		sendMessage({ me, params, body }) {
			const thread = found(threads.get(params.id))
			once(
				thread.messages.find(
					({ client_id }) => client_id === body.client_id
				)
			)
			const message = {
				...body,
				id: randomUUID(),
				thread_id: thread.id,
				number: thread.messages.length + 1,
				sender_id: me,
				created_at: new Date().toISOString()
			}
			thread.messages.push(message)
			tellMembers(thread, { type: 'message.new', message })
			return message
		},
		markRead({ me, params, body: { number } }) {
			const thread = threads.get(params.id)
			thread.members.get(me).read = number
			tellMembers(thread, {
				type: 'read',
				thread_id: thread.id,
				user_id: me,
				number
			})
		}
	}

	return { handlers }
}
