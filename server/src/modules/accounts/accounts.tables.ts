import {
	boolean,
	index,
	integer,
	pgTable,
	primaryKey,
	text,
	uuid
} from 'drizzle-orm/pg-core'

import { time, timeOfInsert } from '../../db/columns'

const identityColumns = () => ({
	public_key: text().notNull(),
	signing_key: text().notNull(),
	wrapped_private_key: text().notNull(),
	kdf_salt: text().notNull(),
	kdf_iterations: integer().notNull()
})

export const users = pgTable('users', {
	id: uuid().primaryKey(),
	email: text().notNull().unique(),
	display_name: text().notNull(),
	password_hash: text().notNull(),
	/** Set by a mailed code. It replaces the password once confirmed, or at `password_reset_at`. */
	pending_password_hash: text(),
	password_reset_at: time(),
	...identityColumns(),
	keys_revision: integer().notNull().default(1),
	read_receipts: boolean().notNull().default(true),
	unread_mail: boolean().notNull().default(true),
	suspended: boolean().notNull().default(false),
	created_at: timeOfInsert()
})

export type Account = typeof users.$inferSelect

/** For rows that go when their user does. */
export const userReference = () =>
	uuid()
		.notNull()
		.references(() => users.id, { onDelete: 'cascade' })

/** Selects a `Person`. */
export const personColumns = {
	id: users.id,
	email: users.email,
	display_name: users.display_name,
	public_key: users.public_key,
	signing_key: users.signing_key
}

export const pinLists = pgTable('pin_lists', {
	user_id: userReference().primaryKey(),
	revision: integer().notNull(),
	sealed: text().notNull()
})

/** What a key reset replaced, kept in case the old passphrase turns up. */
export const retiredIdentities = pgTable(
	'retired_identities',
	{
		id: uuid().primaryKey().defaultRandom(),
		user_id: userReference(),
		...identityColumns(),
		pins_revision: integer(),
		pins: text(),
		retired_at: timeOfInsert()
	},
	table => [index().on(table.user_id)]
)

/** Mailed codes, sign-up tickets and challenges. */
export const oneTimeSecrets = pgTable(
	'one_time_secrets',
	{
		purpose: text({
			enum: ['sign_up', 'password', 'key_reset', 'ticket', 'challenge']
		}).notNull(),
		subject: text().notNull(),
		hash: text().notNull(),
		tries: integer().notNull(),
		expires_at: time().notNull()
	},
	table => [primaryKey({ columns: [table.purpose, table.subject] })]
)
