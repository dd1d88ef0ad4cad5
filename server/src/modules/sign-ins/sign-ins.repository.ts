import { and, eq, getTableColumns, lt, ne } from 'drizzle-orm'

import { now, secondsFromNow } from '../../db/columns'
import type { Queries } from '../../db/database'
import { users } from '../accounts/accounts.tables'
import { type SignIn, signIns } from './sign-ins.tables'

/** Narrows a user's sign-ins. Empty means all. */
export interface Selection {
	id?: string
	except?: string
	scope?: SignIn['scope']
}

const selected = (userId: string, { id, except, scope }: Selection) =>
	and(
		eq(signIns.user_id, userId),
		id ? eq(signIns.id, id) : undefined,
		except ? ne(signIns.id, except) : undefined,
		scope && eq(signIns.scope, scope)
	)

export const insertSignIn = (
	db: Queries,
	signIn: typeof signIns.$inferInsert
) => db.insert(signIns).values(signIn)

export const selectSignIn = (db: Queries, id: string) =>
	db
		.select({ ...getTableColumns(signIns), suspended: users.suspended })
		.from(signIns)
		.innerJoin(users, eq(users.id, signIns.user_id))
		.where(eq(signIns.id, id))

export const lockSignIn = (db: Queries, id: string) =>
	selectSignIn(db, id).for('update', { of: signIns })

export const recordRefresh = (
	db: Queries,
	id: string,
	spent: Pick<SignIn, 'generation' | 'refresh_hash'>
) =>
	db
		.update(signIns)
		.set({ ...spent, refreshed_at: now })
		.where(eq(signIns.id, id))

export const widenSignIns = (db: Queries, userId: string) =>
	db
		.update(signIns)
		.set({ scope: 'full' })
		.where(selected(userId, { scope: 'keys' }))

export const deleteSignIns = (db: Queries, userId: string, which: Selection) =>
	db.delete(signIns).where(selected(userId, which))

export const deleteIdleSignIns = (db: Queries, seconds: number) =>
	db.delete(signIns).where(lt(signIns.refreshed_at, secondsFromNow(-seconds)))
