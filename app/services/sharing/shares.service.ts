import { LIMITS, type Terms, routes, termsSchema } from '@waxfold/protocol'

import { hits, isLive, withShare } from '@/libs/e2ee/holders'
import type { KeyedPerson } from '@/libs/e2ee/trust'
import {
	type Answer,
	type ShareBody,
	noteSchema
} from '@/schemas/share-body.schema'
import {
	type QueuedShare,
	changeJob,
	shareJob
} from '@/store/documents/document-jobs'
import { selectDocument } from '@/store/documents/documents.selectors'
import { UserError } from '@/utils/user-error'

import { errorOf } from '../documents/document-errors'
import type { Exports } from '../documents/exports.service'
import type { Edit, Writer } from '../documents/writer.service'
import type { Core } from '../session/core.service'
import type { ThreadServices } from '../threads/threads.module'

interface Sharing {
	documentIds: string[]
	/** People, and the ids of threads. Each gets a card of its own. */
	to: (KeyedPerson | string)[]
	terms: Terms
	note?: string
	answer?: Answer
	/** Shares a copy of the current version in place of each document that has several. */
	currentOnly?: boolean
}

const sharingWith =
	(
		people: KeyedPerson[],
		{ thread_id, body, overrides }: QueuedShare
	): Edit =>
	({ list, ...document }) => {
		const unforeseen = list.revoked.filter(
			({ client_id }) => !overrides.includes(client_id)
		)
		const revoked = people.find(({ id }) =>
			unforeseen.some(({ target }) => hits(target, id, thread_id))
		)
		if (revoked)
			throw new UserError(
				`You revoked “${document.manifest.title}” from ${revoked.display_name} after this was queued, so it was not sent. Share it again if you mean to.`
			)
		const share = { thread_id, ...termsSchema.parse(body) }
		return {
			...document,
			list: { ...list, holders: withShare(list.holders, people, share) }
		}
	}

export function createShares(
	{ api, me, outbox, store }: Core,
	{ threads }: ThreadServices,
	writer: Writer,
	exporting: Exports
) {
	const find = (id: string) => selectDocument(store.getState(), id)

	function requireSendable(body: ShareBody) {
		if (!isLive(body, Date.now()))
			throw new UserError(
				'The end date has passed. Share it again with a later one.'
			)
		for (const { id, title } of body.documents) {
			if (!find(id))
				throw new UserError(
					`“${title}” has been deleted, so nothing was shared.`
				)
			if (!find(id)?.stored)
				throw new UserError(
					`“${title}” has not been uploaded. Retry it under Documents, then retry this.`
				)
		}
	}

	outbox.define(shareJob, {
		send({ client_id: clientId, payload }) {
			const { thread_id: threadId, body } = payload
			const ids = body.documents.map(({ id }) => id)
			return writer.exactlyOnce(clientId, ids, async () => {
				requireSendable(body)
				await threads.deliver(
					{ threadId, clientId, body },
					(message, members) => {
						const others = members.filter(({ id }) => id !== me.id)
						return writer.attempt(
							clientId,
							ids,
							sharingWith(others, payload),
							writes =>
								api.call(routes.shareDocuments, {
									params: { id: threadId },
									body: { message, writes }
								})
						)
					}
				)
			})
		}
	})

	function knownRevocations(ids: string[]) {
		const state = store.getState()
		const revocations = [
			...ids.flatMap(
				id => state.documents.entities[id]?.list?.revoked ?? []
			),
			...changeJob.select(state)
		]
		return [...new Set(revocations.map(({ client_id }) => client_id))]
	}

	function ownDocuments(ids: string[]) {
		const documents = [...new Set(ids)].map(id => {
			const document = find(id)
			if (!document?.own)
				throw new UserError('You can share only documents of your own.')
			if (document.problem) throw errorOf(document.problem)
			return document
		})
		if (!documents.length || documents.length > LIMITS.documentsPerShare)
			throw new UserError(
				`Choose 1 to ${LIMITS.documentsPerShare} documents.`
			)
		return documents
	}

	/** Null if the copying was cancelled. */
	async function withoutOlderVersions(ids: string[]) {
		const revised = ownDocuments(ids).flatMap(({ id, versions }) =>
			versions.length > 1 ? id : []
		)
		const copies = await exporting.copy(revised)
		return copies && ids.map(id => copies[revised.indexOf(id)] ?? id)
	}

	return {
		/** Resolves once it is queued, to the threads that get a card: none if it was cancelled. */
		async send({
			documentIds,
			to,
			terms,
			note = '',
			answer,
			currentOnly
		}: Sharing) {
			if (!to.length) throw new UserError('Choose who gets it.')
			const ids = currentOnly
				? await withoutOlderVersions(documentIds)
				: documentIds
			if (!ids) return []
			const documents = ownDocuments(ids)
			const body: ShareBody = {
				type: 'share',
				documents: documents.map(({ id, title }) => ({ id, title })),
				...termsSchema.parse(terms),
				note: noteSchema.parse(note),
				answer
			}
			const overrides = knownRevocations(ids)
			const behindUploads = documents
				.filter(({ uploads }) => uploads.length > 0)
				.map(({ id }) => `document:${id}`)
			const threadIds = await Promise.all(
				to.map(async recipient =>
					typeof recipient === 'string'
						? recipient
						: threads.directWith(recipient)
				)
			)
			await outbox.add(
				shareJob,
				...threadIds.map(thread_id => ({
					payload: { thread_id, body, overrides },
					lanes: [`thread:${thread_id}`, ...behindUploads]
				}))
			)
			return threadIds
		}
	}
}

export type Shares = ReturnType<typeof createShares>
