import { z } from 'zod'

import {
	documentPageSchema,
	documentWritesSchema,
	sealedSize,
	storedDocumentSchema
} from './documents.schema'
import {
	clientIdSchema,
	countSchema,
	idParamsSchema,
	idSchema
} from './fields.schema'
import { LIMITS } from './limits'
import type { Route } from './route'
import { newMessageSchema, storedMessageSchema } from './threads.schema'

const WRITES_BYTES = 48_000_000

const positionSchema = z.coerce.number().int().nonnegative()

export const documentRoutes = {
	listDocuments: {
		method: 'GET',
		path: '/documents',
		access: 'user',
		summary:
			'List own and shared documents that changed between two positions',
		query: z.object({
			after: positionSchema.default(0),
			before: positionSchema.optional(),
			limit: z.coerce.number().int().min(1).max(500).default(100)
		}),
		reply: documentPageSchema
	},
	getDocument: {
		method: 'GET',
		path: '/documents/:id',
		access: 'user',
		summary: 'Fetch one document, or learn that it is no longer shared',
		params: idParamsSchema,
		reply: storedDocumentSchema
	},
	uploadVersion: {
		method: 'POST',
		path: '/documents/:id/versions',
		access: 'user',
		summary: 'Upload a sealed file, which a write then makes a version',
		params: idParamsSchema,
		query: z.object({ version_id: idSchema }),
		binary: 'request',
		bodyLimit: sealedSize(LIMITS.fileBytes)
	},
	writeDocuments: {
		method: 'POST',
		path: '/documents',
		access: 'user',
		summary:
			'Store the next revision of own documents: a version, a title, new terms or a revocation',
		body: z.object({
			client_id: clientIdSchema,
			writes: documentWritesSchema
		}),
		bodyLimit: WRITES_BYTES
	},
	shareDocuments: {
		method: 'POST',
		path: '/threads/:id/shares',
		access: 'user',
		summary: 'Store a share’s keys and its card, both or neither',
		params: idParamsSchema,
		body: z.object({
			message: newMessageSchema,
			writes: documentWritesSchema
		}),
		reply: storedMessageSchema,
		bodyLimit: WRITES_BYTES
	},
	deleteDocument: {
		method: 'DELETE',
		path: '/documents/:id',
		access: 'user',
		summary: 'Delete a document with all its versions and keys',
		params: idParamsSchema,
		query: z.object({ proof: z.base64().length(128) })
	},
	removeHolder: {
		method: 'DELETE',
		path: '/documents/:id/holders/:user_id',
		access: 'user',
		summary:
			'Delete a holder’s key: one’s own, or as an owner who can no longer open the document',
		params: idParamsSchema.extend({ user_id: idSchema })
	},
	markDocument: {
		method: 'POST',
		path: '/documents/:id/marks',
		access: 'user',
		summary: 'Tell the owner that a version was opened or downloaded',
		params: idParamsSchema,
		body: z.object({ version: countSchema, downloaded: z.boolean() })
	},
	downloadVersion: {
		method: 'GET',
		path: '/versions/:id/blob',
		access: 'user',
		summary: 'Download a version’s sealed file',
		params: idParamsSchema,
		binary: 'reply'
	},
	downloadThumbnail: {
		method: 'GET',
		path: '/versions/:id/thumbnail',
		access: 'user',
		summary: 'Download a version’s sealed thumbnail',
		params: idParamsSchema,
		binary: 'reply'
	}
} as const satisfies Record<string, Route>
