import type { Share } from '@waxfold/protocol'
import { isNotNull } from 'drizzle-orm'
import {
	bigint,
	boolean,
	index,
	integer,
	jsonb,
	pgTable,
	primaryKey,
	text,
	unique,
	uuid
} from 'drizzle-orm/pg-core'

import { blobs } from '../../blobs/blobs.tables'
import { time, timeOfInsert } from '../../db/columns'
import { userReference } from '../accounts/accounts.tables'

export const documents = pgTable(
	'documents',
	{
		id: uuid().primaryKey(),
		owner_id: userReference(),
		revision: integer().notNull(),
		/** Sealed. It holds the title and each version's type. */
		manifest: text().notNull(),
		holder_list: text().notNull(),
		/** The keys that signed this revision, which holders still need after the owner's key reset. */
		public_key: text().notNull(),
		signing_key: text().notNull(),
		current_version: integer().notNull(),
		/** A deleted document keeps only its id, so that the id is never used again. */
		deleted: boolean().notNull().default(false),
		deletion_proof: text(),
		created_at: timeOfInsert(),
		updated_at: timeOfInsert()
	},
	table => [index().on(table.owner_id)]
)

const documentReference = () =>
	uuid()
		.notNull()
		.references(() => documents.id, { onDelete: 'cascade' })

const blobColumns = () => ({
	blob_key: text()
		.notNull()
		.unique()
		.references(() => blobs.key, { onDelete: 'cascade' }),
	size_bytes: integer().notNull(),
	/** Of the ciphertext. */
	sha256: text().notNull(),
	author_id: userReference()
})

/** Blobs that wait for the write that makes them versions. */
export const stagedVersions = pgTable(
	'staged_versions',
	{ id: uuid().notNull(), document_id: uuid().notNull(), ...blobColumns() },
	table => [index().on(table.author_id, table.id)]
)

export const documentVersions = pgTable(
	'document_versions',
	{
		id: uuid().primaryKey(),
		document_id: documentReference(),
		number: integer().notNull(),
		...blobColumns(),
		iv: text().notNull(),
		thumbnail: text(),
		created_at: timeOfInsert()
	},
	table => [
		unique().on(table.document_id, table.number),
		index().on(table.author_id)
	]
)

export const documentKeys = pgTable(
	'document_keys',
	{
		document_id: documentReference(),
		user_id: userReference(),
		wrapped_for: text(),
		wrapped_key: text(),
		signed_grant: text(),
		/** One for each thread through which it is held. The next three columns follow from it. */
		shares: jsonb().$type<Share[]>().notNull(),
		permission: text({ enum: ['owner', 'view', 'download'] }).notNull(),
		/** When the last share ends. */
		expires_at: time(),
		/** When the first share ends. */
		sweep_at: time(),
		opened_version: integer().notNull().default(0),
		opened_at: time(),
		downloaded_at: time(),
		created_at: timeOfInsert()
	},
	table => [
		primaryKey({ columns: [table.document_id, table.user_id] }),
		index().on(table.user_id),
		index().on(table.sweep_at).where(isNotNull(table.sweep_at))
	]
)

export const documentWrites = pgTable(
	'document_writes',
	{
		author_id: userReference(),
		client_id: text().notNull(),
		document_ids: uuid().array().notNull()
	},
	table => [primaryKey({ columns: [table.author_id, table.client_id] })]
)

/** Writers lock a user's row, so that user's positions are committed in order. */
export const documentFeeds = pgTable('document_feeds', {
	user_id: userReference().primaryKey(),
	/** The newest position, then those that were newest before it. */
	heads: bigint({ mode: 'number' }).array().notNull()
})

/** The position of the last change to each document that a user holds or once held. */
export const documentChanges = pgTable(
	'document_changes',
	{
		user_id: userReference(),
		document_id: uuid().notNull(),
		position: bigint({ mode: 'number' }).notNull()
	},
	table => [
		primaryKey({ columns: [table.user_id, table.document_id] }),
		index().on(table.user_id, table.position)
	]
)
