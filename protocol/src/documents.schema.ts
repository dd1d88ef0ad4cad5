import { z } from 'zod'

import {
	base64Schema,
	countSchema,
	idSchema,
	lineSchema,
	personSchema,
	publicKeysSchema,
	timeSchema
} from './fields.schema'
import { LIMITS } from './limits'

/** A blob is sealed in chunks of this many plain bytes, and each gains one tag. */
export const CHUNK_BYTES = 262_144
const CHUNK_TAG_BYTES = 16

export const MAX_THUMBNAIL_BYTES = 100_000
const MAX_HOLDERS = 1000
const MAX_RECORD_BYTES = 2_000_000

/** An empty file is one empty chunk. */
export const chunkCount = (plainBytes: number) =>
	Math.max(1, Math.ceil(plainBytes / CHUNK_BYTES))

export const sealedSize = (plainBytes: number) =>
	plainBytes + CHUNK_TAG_BYTES * chunkCount(plainBytes)

export const titleSchema = lineSchema('title', LIMITS.titleLength)

export const termsSchema = z.object({
	permission: z.enum(['view', 'download']),
	expires_at: timeSchema
		.refine(time => time >= '1970', 'That date is too early')
		.nullable()
})

/** One way in which a person holds a document. */
export const shareSchema = termsSchema.extend({ thread_id: idSchema })

const distinct = <T>(items: z.ZodArray<z.ZodType<T>>, field: keyof T) =>
	items.refine(
		list => new Set(list.map(item => item[field])).size === list.length,
		`Each ${String(field)} may appear only once`
	)

const wrappedKeySchema = z.base64().length(344)

const documentKeySchema = z.object({
	/** The signing key of the identity that can unwrap it. */
	wrapped_for: publicKeysSchema.shape.signing_key,
	wrapped_key: wrappedKeySchema,
	/** This holder's shares, signed by the owner. Null for the owner. */
	grant: base64Schema(32_768).nullable()
})

/** The next revision of a document, whole. Whoever is not in `holders` loses it. */
const documentWriteSchema = z.object({
	id: idSchema,
	revision: countSchema.min(1),
	manifest: base64Schema(MAX_RECORD_BYTES),
	holder_list: base64Schema(MAX_RECORD_BYTES),
	key: documentKeySchema,
	holders: distinct(
		z
			.array(
				z.object({
					user_id: idSchema,
					/** Null for a holder who is skipped because their fingerprint changed. */
					key: documentKeySchema.nullable(),
					shares: distinct(
						z.array(shareSchema).min(1).max(200),
						'thread_id'
					)
				})
			)
			.max(MAX_HOLDERS),
		'user_id'
	),
	/** Makes an uploaded blob the next version. */
	version: z
		.object({
			id: idSchema,
			iv: z.base64().length(16),
			thumbnail: base64Schema(sealedSize(MAX_THUMBNAIL_BYTES)).nullable()
		})
		.optional()
})

export const documentWritesSchema = distinct(
	z.array(documentWriteSchema).min(1).max(LIMITS.documentsPerShare),
	'id'
)

const holderRowSchema = z.object({
	user_id: idSchema,
	/** That of the holder's present identity. */
	signing_key: publicKeysSchema.shape.signing_key,
	thread_ids: z.array(idSchema),
	/** The newest version that they have opened, or 0. */
	opened_version: countSchema,
	opened_at: timeSchema.nullable(),
	downloaded_at: timeSchema.nullable()
})

export const storedDocumentSchema = z.object({
	id: idSchema,
	/** With the keys that signed this revision. Null for the caller's own document. */
	owner: personSchema.nullable(),
	revision: countSchema,
	manifest: z.base64(),
	/** Only the owner gets it. */
	holder_list: z.base64().nullable(),
	key: documentKeySchema.nullable(),
	/** The owner sees every holder. A holder sees only themselves. */
	rows: z.array(holderRowSchema),
	/** For a holder: when they were given it. */
	updated_at: timeSchema
})

export const documentPageSchema = z.object({
	/** Newest change first. */
	documents: z.array(storedDocumentSchema),
	/** Deleted, or no longer shared. An owner also gets their signed deletion. */
	gone: z.array(z.object({ id: idSchema, proof: z.base64().nullable() })),
	/** The first page's is the `after` of the next catch-up. */
	head: z.int(),
	/** The `before` of the next page, or null on the last. */
	next: z.int().nullable(),
	/** The `after` that was used: 0 if the server does not know the one that it was given. */
	after: z.int()
})

export const documentEventSchemas = [
	/** Documents were shared through one of this user's threads. */
	z.object({ type: z.literal('share.new') }),
	/** Any other change to a document that this user holds or held. */
	z.object({ type: z.literal('documents.changed') })
] as const

export type Terms = z.infer<typeof termsSchema>
export type Share = z.infer<typeof shareSchema>
export type DocumentKey = z.infer<typeof documentKeySchema>
export type DocumentWrite = z.infer<typeof documentWriteSchema>
export type HolderRow = z.infer<typeof holderRowSchema>
export type StoredDocument = z.infer<typeof storedDocumentSchema>
export type DocumentPage = z.infer<typeof documentPageSchema>
