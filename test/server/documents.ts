import { randomBytes, randomUUID } from 'node:crypto'

import { sourceOf } from '@/libs/bytes'

export const VIEW = { permission: 'view', expires_at: null }

/** Resolves once a document of random bytes is queued. */
export async function queueDocument(client, title, size = 1000) {
	const document = { id: randomUUID(), title, bytes: randomBytes(size) }
	await client.session.uploads.save({
		documentId: document.id,
		versionId: randomUUID(),
		title,
		fileName: 'file.bin',
		file: sourceOf(document.bytes)
	})
	return document
}

export const queueShare = (client, { id }, threadId) =>
	client.session.shares.send({
		documentIds: [id],
		to: [threadId],
		terms: VIEW
	})

export const opensWhole = async (client, { id, bytes }) =>
	bytes.equals(await client.session.files.read(id))
