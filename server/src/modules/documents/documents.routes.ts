import { routes } from '@waxfold/protocol'
import type { FastifyInstance } from 'fastify'
import { Readable } from 'node:stream'

import { transact } from '../../db/database'
import { serve } from '../../plugins/serve'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import { notFound, requireOwner, requireVersion, revoked } from './access'
import { changeDocuments } from './change-documents'
import * as documents from './documents.repository'
import { readDocument, readPage, recordChanges } from './feed.repository'
import { deleteKeys, holdingsOf } from './shares.repository'
import { writeDocuments } from './write-documents'

const blobKeysOf = (rows: { blob_key: string }[]) =>
	rows.map(row => row.blob_key)

export function documentRoutes(app: FastifyInstance, services: Services) {
	const { db, storage } = services

	serve(app, routes.listDocuments, ({ caller, query }) =>
		readPage(db, caller.userId, query)
	)

	serve(app, routes.getDocument, async ({ caller, params }) => {
		const found = await readDocument(db, caller.userId, params.id)
		if (!found.documents[0])
			throw found.gone.length ? revoked() : notFound()
		return found.documents[0]
	})

	serve(
		app,
		routes.uploadVersion,
		async ({ caller, params, query, upload }) => {
			const version = {
				id: query.version_id,
				document_id: params.id,
				author_id: caller.userId
			}
			requireOwner(
				await documents.findDocuments(db, [params.id]),
				caller.userId
			)
			// An earlier try whose reply was lost must not count against the quota.
			await transact(db, async tx =>
				storage.release(
					tx,
					blobKeysOf(await documents.takeStaged(tx, version))
				)
			)
			await documents.stageVersion(db, {
				...version,
				...(await storage.receive(caller.userId, upload))
			})
		}
	)

	serve(
		app,
		routes.writeDocuments,
		({ caller, body: { client_id, writes } }) =>
			changeDocuments(services, async tx => {
				const stored = await documents.claimWrite(tx, {
					author_id: caller.userId,
					client_id,
					document_ids: writes.map(({ id }) => id)
				})
				if (stored)
					throw new Refusal(
						'duplicate',
						'This change is already stored.',
						{ stored }
					)
				return writeDocuments(services, tx, {
					ownerId: caller.userId,
					writes
				})
			})
	)

	serve(app, routes.deleteDocument, ({ caller, params: { id }, query }) =>
		changeDocuments(services, async tx => {
			const found = await documents.lockDocuments(tx, [id])
			requireOwner(found, caller.userId)
			const holdings = await holdingsOf(tx, [id])
			await deleteKeys(tx, holdings)
			await storage.release(
				tx,
				blobKeysOf([
					...(await documents.takeStaged(tx, {
						author_id: caller.userId,
						document_id: id
					})),
					...(found.length
						? await documents.emptyDocument(tx, id, query.proof)
						: [])
				])
			)
			return recordChanges(tx, holdings)
		})
	)

	serve(app, routes.downloadVersion, async ({ caller, params }) =>
		storage.read(
			(await requireVersion(db, caller.userId, params.id)).blob_key
		)
	)

	serve(app, routes.downloadThumbnail, async ({ caller, params }) => {
		const { thumbnail } = await requireVersion(db, caller.userId, params.id)
		if (!thumbnail)
			throw new Refusal('not_found', 'This version has no thumbnail.')
		const bytes = Buffer.from(thumbnail, 'base64')
		return { size: bytes.length, stream: Readable.from(bytes) }
	})
}
