import {
	boolean,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	unique,
	uuid
} from 'drizzle-orm/pg-core'

import { time, timeOfInsert } from '../../db/columns'
import { userReference } from '../accounts/accounts.tables'

/** Every write to a thread first locks its row. */
export const threads = pgTable('threads', {
	id: uuid().primaryKey(),
	kind: text({ enum: ['direct', 'group'] }).notNull(),
	/** Sealed. */
	name: text(),
	owner_id: uuid(),
	/** The number of its last record. */
	last_epoch: integer().notNull().default(0),
	/** What messages must be sealed under. One past `last_epoch` while a new key is due. */
	key_epoch: integer().notNull().default(0),
	last_number: integer().notNull().default(0),
	created_at: timeOfInsert()
})

const threadReference = () =>
	uuid()
		.notNull()
		.references(() => threads.id, { onDelete: 'cascade' })

export const threadEpochs = pgTable(
	'thread_epochs',
	{
		thread_id: threadReference(),
		number: integer().notNull(),
		hash: text().notNull(),
		after: integer().notNull(),
		member_ids: uuid().array().notNull(),
		record: text().notNull()
	},
	table => [primaryKey({ columns: [table.thread_id, table.number] })]
)

export const threadMembers = pgTable(
	'thread_members',
	{
		thread_id: threadReference(),
		user_id: userReference(),
		/** A row outlives a leave, so that a device can tell one from a lost thread. */
		active: boolean().notNull().default(true),
		wrapped_thread_key: text().notNull(),
		key_epoch: integer().notNull(),
		first_epoch: integer().notNull(),
		/** Set while it is a request. */
		invited_by: uuid(),
		muted: boolean().notNull().default(false),
		last_read: integer().notNull(),
		last_read_at: time(),
		/** As much of `last_read` as the others have been told. */
		last_receipt: integer().notNull().default(0),
		/** An e-mail has told of unread messages since the user last read. */
		mailed: boolean().notNull().default(false)
	},
	table => [
		primaryKey({ columns: [table.thread_id, table.user_id] }),
		index().on(table.user_id)
	]
)

/** Messages outlive their sender's account, so `sender_id` is no reference. */
export const messages = pgTable(
	'messages',
	{
		id: uuid().notNull().defaultRandom(),
		thread_id: threadReference(),
		number: integer().notNull(),
		sender_id: uuid().notNull(),
		client_id: text().notNull(),
		key_epoch: integer().notNull(),
		silent: boolean().notNull(),
		kind: text({ enum: ['text', 'share'] })
			.notNull()
			.default('text'),
		document_ids: uuid().array().notNull().default([]),
		iv: text().notNull(),
		ciphertext: text(),
		created_at: timeOfInsert()
	},
	table => [
		primaryKey({ columns: [table.thread_id, table.number] }),
		unique().on(table.sender_id, table.client_id)
	]
)
