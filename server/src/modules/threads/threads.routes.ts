import { routes } from '@waxfold/protocol'
import type { FastifyInstance } from 'fastify'

import { transact } from '../../db/database'
import type { Rate } from '../../limits/limits'
import { serve } from '../../plugins/serve'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import {
	audienceOf,
	moveReadMark,
	requireMember,
	setOptions
} from './members.repository'
import type { Membership } from './membership.service'
import { listMessages } from './messages.repository'
import { createSendBatches } from './send-batches'
import { invalidRecord, readSignedEpoch } from './signed-epoch'
import { listEverJoined, listUpdates } from './updates.repository'

/** Each can put a request in front of 49 strangers. */
const NEW_THREADS: Rate = {
	name: 'threads',
	count: 1000,
	seconds: 3600,
	what: 'new conversations'
}

export function serveThreads(
	app: FastifyInstance,
	{ db, events, limits }: Services,
	membership: Membership
) {
	const append = createSendBatches(db)

	serve(app, routes.syncThreads, async ({ body, caller: { userId } }) => {
		const threads = await listUpdates(db, userId, body.positions)
		const listed = new Set(threads.map(({ id }) => id))
		const joined = await listEverJoined(db, userId)
		return { threads, ended: joined.filter(id => !listed.has(id)) }
	})

	serve(
		app,
		routes.getThread,
		async ({ params: { id }, query, caller: { userId } }) => {
			// It goes round again only for someone who is added between the two queries.
			for (;;) {
				const [update] = await listUpdates(
					db,
					userId,
					[{ id, ...query }],
					id
				)
				if (update) return update
				await requireMember(db, id, userId)
			}
		}
	)

	serve(
		app,
		routes.setThreadOptions,
		async ({ params: { id }, body, caller: { userId } }) => {
			await requireMember(db, id, userId)
			await setOptions(db, id, userId, body)
			events.publish([userId], { type: 'member.changed', thread_id: id })
		}
	)

	serve(app, routes.postEpoch, async ({ params, body, caller }) => {
		const epoch = readSignedEpoch(body.record)
		if (epoch.signer_id !== caller.userId)
			throw new Refusal(
				'forbidden',
				'Only its signer can post a member list.'
			)
		if (epoch.thread_id !== params.id)
			throw invalidRecord('it belongs to another thread')
		if (epoch.number === 1) await limits.take(NEW_THREADS, caller.userId)
		try {
			await transact(db, tx => membership.addEpoch(tx, epoch))
		} catch (error) {
			if (
				epoch.removed.length > 0 &&
				error instanceof Refusal &&
				error.code === 'stale'
			)
				await transact(db, tx => membership.removeAhead(tx, epoch))
			throw error
		}
	})

	serve(app, routes.leaveThread, ({ params, caller }) =>
		transact(db, tx => membership.leave(tx, params.id, caller.userId))
	)

	serve(
		app,
		routes.listMessages,
		async ({ params: { id }, query, caller: { userId } }) => {
			await requireMember(db, id, userId)
			return { messages: await listMessages(db, id, userId, query.after) }
		}
	)

	serve(app, routes.sendMessage, async ({ params, body, caller }) => {
		const { message, memberIds } = await append({
			threadId: params.id,
			senderId: caller.userId,
			message: body
		})
		events.publish(
			memberIds,
			{ type: 'message.new', message },
			caller.signInId
		)
		return message
	})

	serve(
		app,
		routes.markRead,
		async ({ params: { id }, body, caller: { userId } }) => {
			await requireMember(db, id, userId)
			const mark = await moveReadMark(db, id, userId, body.number)
			if (!mark) return
			const others =
				mark.receipt === mark.number
					? await audienceOf(db, id, userId)
					: []
			events.publish([userId, ...others], {
				type: 'read',
				thread_id: id,
				user_id: userId,
				number: mark.number
			})
		}
	)
}
