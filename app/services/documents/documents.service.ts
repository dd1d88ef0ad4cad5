import { type Terms, routes, termsSchema, titleSchema } from '@waxfold/protocol'

import { signDeletion } from '@/libs/e2ee/document'
import { type RevokeTarget, hits, withTerms } from '@/libs/e2ee/holders'
import {
	type Change,
	type Removal,
	changeJob,
	markJob,
	removalJob,
	uploadJob
} from '@/store/documents/document-jobs'

import { hasCode } from '../api/error.api'
import type { Core } from '../session/core.service'
import type { Catalogue } from './catalogue.service'
import type { Edit, Writer } from './writer.service'

/** The writer applies queued revocations by itself. */
const editOf =
	(change: Change, updated_at: string): Edit =>
	document => {
		const { manifest, list } = document
		if (change.type === 'rename')
			return {
				...document,
				manifest: { ...manifest, title: change.title, updated_at }
			}
		if (change.type === 'terms')
			return {
				...document,
				list: {
					...list,
					holders: withTerms(
						list.holders,
						change.user_id,
						change.terms
					)
				}
			}
		return document
	}

function ignoreIfGone(error: unknown) {
	if (!hasCode(error, 'revoked', 'not_found')) throw error
}

export function createDocuments(
	{ api, crypto, identity, me, outbox, store }: Core,
	catalogue: Catalogue,
	writer: Writer
) {
	const entryOf = (id: string) => store.getState().documents.entities[id]

	outbox.define(changeJob, {
		send: ({ client_id, created_at, payload }) =>
			writer.exactlyOnce(client_id, payload.document_ids, async due => {
				const ids = due.filter(id => entryOf(id)?.state !== 'gone')
				if (ids.length)
					await writer.post(
						client_id,
						ids,
						editOf(payload.change, created_at)
					)
			})
	})

	outbox.define(removalJob, {
		async send({ payload: { document_id: id, user_id } }) {
			if (user_id) {
				await api
					.call(routes.removeHolder, { params: { id, user_id } })
					.catch(ignoreIfGone)
				await catalogue.reload([id])
			} else {
				const proof = await signDeletion(crypto, identity, id)
				await api
					.call(routes.deleteDocument, {
						params: { id },
						query: { proof }
					})
					.catch(ignoreIfGone)
				await catalogue.end([id])
			}
		}
	})

	outbox.define(markJob, {
		unlisted: true,
		async send({ payload: { document_id: id, ...body } }) {
			await api
				.call(routes.markDocument, { params: { id }, body })
				.catch(ignoreIfGone)
			await catalogue.catchUp()
		}
	})

	/** A change of access has a lane of its own, so that it never waits for an upload. */
	async function queueChange(ids: string[], change: Change) {
		const lane = change.type === 'rename' ? 'document' : 'access'
		if (ids.length)
			await outbox.add(changeJob, {
				payload: { document_ids: ids, change },
				lanes: ids.map(id => `${lane}:${id}`)
			})
	}

	const queueRemovals = (removals: Removal[]) =>
		outbox.add(
			removalJob,
			...removals.map(payload => ({ payload, lanes: [] }))
		)

	return {
		rename: async (id: string, title: string) =>
			queueChange([id], {
				type: 'rename',
				title: titleSchema.parse(title)
			}),

		setTerms: async (id: string, userId: string, terms: Terms) =>
			queueChange([id], {
				type: 'terms',
				user_id: userId,
				terms: termsSchema.parse(terms)
			}),

		/** A document that its owner cannot open is revoked by deleting the holders' rows. */
		async revoke(ids: string[], target: RevokeTarget) {
			const entries = ids.flatMap(id => entryOf(id) ?? [])
			await queueChange(
				entries
					.filter(({ state }) => state === 'ok')
					.map(({ id }) => id),
				{ type: 'revoke', target }
			)
			await queueRemovals(
				entries
					.filter(({ state }) => state !== 'ok')
					.flatMap(({ id, rows }) =>
						rows
							.filter(row =>
								row.thread_ids.some(threadId =>
									hits(target, row.user_id, threadId)
								)
							)
							.map(({ user_id }) => ({
								document_id: id,
								user_id
							}))
					)
			)
		},

		/** Deletes own documents, with their unsent versions. */
		async remove(ids: string[]) {
			const unsent = uploadJob
				.select(store.getState())
				.filter(({ payload }) => ids.includes(payload.document_id))
			await Promise.all(
				unsent.map(item => outbox.discard(item.client_id))
			)
			await queueRemovals(ids.map(id => ({ document_id: id })))
		},

		/** Gives up other people's documents. */
		leave: (ids: string[]) =>
			queueRemovals(ids.map(id => ({ document_id: id, user_id: me.id })))
	}
}
