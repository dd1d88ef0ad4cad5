import { isNotNull } from 'drizzle-orm'
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { time } from '../db/columns'
import { users } from '../modules/accounts/accounts.tables'

/** A row is written before its blob and deleted after it, so no blob is ever unaccounted for. */
export const blobs = pgTable(
	'blobs',
	{
		key: text().primaryKey(),
		owner_id: uuid().references(() => users.id, { onDelete: 'set null' }),
		size_bytes: integer().notNull(),
		/** Null until the upload is whole. */
		sha256: text(),
		/** Null while the blob is in use. */
		expires_at: time()
	},
	table => [
		index().on(table.owner_id),
		index().on(table.expires_at).where(isNotNull(table.expires_at))
	]
)
