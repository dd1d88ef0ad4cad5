import { VIEW, noise, queueDocument, sameBytes } from '../support/documents'

export async function queueRandomDocument(client, title, size = 1000) {
	const bytes = noise(size)
	return { id: await queueDocument(client, title, bytes), title, bytes }
}

export const queueShare = (client, { id }, threadId) =>
	client.session.shares.send({
		documentIds: [id],
		to: [threadId],
		terms: VIEW
	})

export const opensWhole = async (client, { id, bytes }) =>
	sameBytes(bytes, await client.session.files.read(id))
