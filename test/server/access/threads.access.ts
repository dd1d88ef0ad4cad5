import { routes } from '@waxfold/protocol'

import { SIGNED_IN, answers } from './answers'
import { intercepted } from './scene'

const MEMBERS = answers('not_found', 'ok')

const inThread =
	(input = {}) =>
	({ threadId }) => ({ params: { id: threadId }, ...input })

const asOwnerSends =
	(route, action) =>
	async ({ owner, viewer, threadId }) => ({
		params: { id: threadId },
		...(await intercepted(owner, route, ({ threads }) =>
			action(threads, threadId, viewer.me.id)
		))
	})

export const threadRows = {
	syncThreads: [
		SIGNED_IN,
		({ threadId }) => ({
			body: { positions: [{ id: threadId, epoch: 0, number: 0 }] }
		})
	],
	getThread: [MEMBERS, inThread({ query: { epoch: 0, number: 0 } })],
	setThreadOptions: [MEMBERS, inThread({ body: { muted: true } })],
	postEpoch: [
		answers('forbidden', 'forbidden'),
		asOwnerSends(routes.postEpoch, (threads, id, viewerId) =>
			threads.removeMember(id, viewerId)
		)
	],
	leaveThread: [MEMBERS, inThread()],
	listMessages: [MEMBERS, inThread({ query: { after: 0 } })],
	sendMessage: [
		MEMBERS,
		asOwnerSends(routes.sendMessage, (threads, id) =>
			threads.say(id, 'Paid')
		)
	],
	markRead: [MEMBERS, inThread({ body: { number: 1 } })]
}
