import { routes } from '@waxfold/protocol'
import { randomBytes, randomUUID } from 'node:crypto'

import { VIEW } from '../../support/documents'
import { SIGNED_IN, answers } from './answers'
import { intercepted } from './scene'

const HOLDERS = answers('not_found', 'ok')
const OWNER = answers('forbidden', 'forbidden')

const ofVersion = ({ versionId }) => ({ params: { id: versionId } })

export const documentRows = {
	listDocuments: [
		SIGNED_IN,
		() => ({
			query: { after: 0, before: Number.MAX_SAFE_INTEGER, limit: 10 }
		})
	],
	getDocument: [HOLDERS, ({ documentId: id }) => ({ params: { id } })],
	uploadVersion: [
		OWNER,
		({ documentId: id }) => ({
			params: { id },
			query: { version_id: randomUUID() },
			body: randomBytes(100)
		})
	],
	writeDocuments: [
		OWNER,
		({ owner, documentId }) =>
			intercepted(owner, routes.writeDocuments, ({ documents }) =>
				documents.rename(documentId, 'Deed')
			)
	],
	shareDocuments: [
		answers('not_found', 'forbidden'),
		async ({ owner, documentId, threadId }) => ({
			params: { id: threadId },
			...(await intercepted(owner, routes.shareDocuments, ({ shares }) =>
				shares.send({
					documentIds: [documentId],
					to: [threadId],
					terms: VIEW
				})
			))
		})
	],
	deleteDocument: [
		OWNER,
		async ({ owner, documentId: id }) => ({
			params: { id },
			...(await intercepted(
				owner,
				routes.deleteDocument,
				({ documents }) => documents.remove([id])
			))
		})
	],
	removeHolder: [
		HOLDERS,
		({ documentId: id, viewer }) => ({
			params: { id, user_id: viewer.me.id }
		})
	],
	markDocument: [
		HOLDERS,
		({ documentId: id }) => ({
			params: { id },
			body: { version: 1, downloaded: false }
		})
	],
	downloadVersion: [HOLDERS, ofVersion],
	downloadThumbnail: [HOLDERS, ofVersion]
}
