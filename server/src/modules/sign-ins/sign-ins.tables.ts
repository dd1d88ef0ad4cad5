import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { timeOfInsert } from '../../db/columns'
import { userReference } from '../accounts/accounts.tables'

export const signIns = pgTable(
	'sign_ins',
	{
		id: uuid().primaryKey(),
		user_id: userReference(),
		scope: text({ enum: ['full', 'keys'] }).notNull(),
		/** The generation and hash of the refresh token that was spent last. */
		generation: integer().notNull(),
		refresh_hash: text(),
		created_at: timeOfInsert(),
		refreshed_at: timeOfInsert()
	},
	table => [index().on(table.user_id)]
)

export type SignIn = typeof signIns.$inferSelect
