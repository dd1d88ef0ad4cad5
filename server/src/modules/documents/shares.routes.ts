import { routes } from '@waxfold/protocol'
import type { FastifyInstance } from 'fastify'

import { transact } from '../../db/database'
import { serve } from '../../plugins/serve'
import type { Services } from '../../services'
import { appendMessage } from '../threads/messages.repository'
import { requireHolding, requireOwner } from './access'
import { changeDocuments, tellOfChanges } from './change-documents'
import { endShares, markHolding, recordHoldings } from './shares.repository'
import { writeDocuments } from './write-documents'

export function shareRoutes(app: FastifyInstance, services: Services) {
	const { db, events } = services

	serve(app, routes.shareDocuments, ({ caller: { userId }, params, body }) =>
		transact(db, async tx => {
			const { writes } = body
			const { message, memberIds } = await appendMessage(tx, {
				threadId: params.id,
				senderId: userId,
				message: body.message,
				documentIds: writes.map(({ id }) => id)
			})
			const holderIds = await writeDocuments(services, tx, {
				ownerId: userId,
				writes,
				through: { threadId: params.id, memberIds }
			})
			tx.afterCommit(() => {
				events.publish(memberIds, { type: 'share.new' })
				events.publish(memberIds, { type: 'message.new', message })
			})
			tellOfChanges(
				services,
				tx,
				holderIds.filter(id => !memberIds.includes(id))
			)
			return message
		})
	)

	serve(app, routes.removeHolder, ({ caller: { userId }, params }) =>
		changeDocuments(services, async tx => {
			const holding = await requireHolding(tx, {
				user_id: userId,
				document_id: params.id
			})
			if (params.user_id !== userId) requireOwner([holding], userId)
			return endShares(
				tx,
				[holding],
				(_share, { user_id }) => user_id === params.user_id
			)
		})
	)

	serve(app, routes.markDocument, ({ caller, params, body }) =>
		changeDocuments(services, async tx => {
			const holding = await requireHolding(tx, {
				user_id: caller.userId,
				document_id: params.id
			})
			await markHolding(tx, holding, body)
			return recordHoldings(tx, [holding])
		})
	)
}
