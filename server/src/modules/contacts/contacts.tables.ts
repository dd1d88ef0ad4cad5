import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'

import { time, timeOfInsert } from '../../db/columns'
import { userReference } from '../accounts/accounts.tables'

export const contacts = pgTable(
	'contacts',
	{
		owner_id: userReference(),
		contact_user_id: userReference(),
		fingerprint_verified: boolean().notNull().default(false),
		added_at: timeOfInsert()
	},
	table => [
		primaryKey({ columns: [table.owner_id, table.contact_user_id] }),
		index().on(table.contact_user_id)
	]
)

export const blocks = pgTable(
	'blocks',
	{ owner_id: userReference(), blocked_user_id: userReference() },
	table => [
		primaryKey({ columns: [table.owner_id, table.blocked_user_id] }),
		index().on(table.blocked_user_id)
	]
)

/** Who is waiting for an address to join. */
export const invitations = pgTable(
	'invitations',
	{
		email: text().notNull(),
		inviter_id: userReference(),
		expires_at: time().notNull()
	},
	table => [primaryKey({ columns: [table.email, table.inviter_id] })]
)

/** Addresses that the administrator has invited, which may sign up whatever `SIGNUP` says. */
export const admissions = pgTable('admissions', {
	email: text().primaryKey(),
	expires_at: time().notNull()
})
