import type { NewIdentity, SealedPins } from '@waxfold/protocol'
import { and, eq, lte } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'

import { now } from '../../db/columns'
import type { Queries, Transaction } from '../../db/database'
import { signInEnded } from '../sign-ins/sign-ins.service'
import {
	type Account,
	pinLists,
	retiredIdentities,
	users
} from './accounts.tables'

function existing([account]: Account[]) {
	if (!account) throw signInEnded()
	return account
}

const byId = (db: Queries, id: string) =>
	db.select().from(users).where(eq(users.id, id))

export const getAccount = async (db: Queries, id: string) =>
	existing(await byId(db, id))

/** Makes changes to one account's passwords, keys and sign-ins take turns. */
export const lockAccount = async (tx: Transaction, id: string) =>
	existing(await byId(tx, id).for('no key update'))

/** Also holds back anyone who would add a row that refers to the account. */
export const lockForDeletion = async (tx: Transaction, id: string) =>
	existing(await byId(tx, id).for('update'))

export const findAccount = async (db: Queries, email: string) =>
	(await db.select().from(users).where(eq(users.email, email))).at(0)

export const updateAccount = async (
	db: Queries,
	id: string,
	change: PgUpdateSetSource<typeof users>
) =>
	existing(
		await db.update(users).set(change).where(eq(users.id, id)).returning()
	)

export const deleteAccountRow = (tx: Transaction, id: string) =>
	tx.delete(users).where(eq(users.id, id))

export const lockDueResets = (tx: Transaction, email?: string) =>
	tx
		.select()
		.from(users)
		.where(
			and(
				lte(users.password_reset_at, now),
				email ? eq(users.email, email) : undefined
			)
		)
		.orderBy(users.id)
		.for('no key update')

export const findPins = async (db: Queries, userId: string) =>
	(await db.select().from(pinLists).where(eq(pinLists.user_id, userId))).at(0)

/** False unless `pins` is the next revision. */
export async function advancePins(
	db: Queries,
	userId: string,
	pins: SealedPins
) {
	const { rowCount } = await db
		.update(pinLists)
		.set(pins)
		.where(
			and(
				eq(pinLists.user_id, userId),
				eq(pinLists.revision, pins.revision - 1)
			)
		)
	return rowCount === 1
}

const startPins = (tx: Transaction, user_id: string, sealed: string) =>
	tx
		.insert(pinLists)
		.values({ user_id, revision: 1, sealed })
		.onConflictDoUpdate({
			target: pinLists.user_id,
			set: { revision: 1, sealed }
		})

/** Resolves to nothing if the address already has an account. */
export async function insertAccount(
	tx: Transaction,
	user: Pick<Account, 'id' | 'email' | 'display_name' | 'password_hash'>,
	{ pins, ...keys }: NewIdentity
) {
	const [account] = await tx
		.insert(users)
		.values({ ...user, ...keys })
		.onConflictDoNothing()
		.returning()
	if (account) await startPins(tx, user.id, pins)
	return account
}

export async function replaceIdentity(
	tx: Transaction,
	{ id, ...old }: Account,
	{ pins, ...keys }: NewIdentity
) {
	const oldPins = await findPins(tx, id)
	await tx.insert(retiredIdentities).values({
		...old,
		user_id: id,
		pins_revision: oldPins?.revision,
		pins: oldPins?.sealed
	})
	await updateAccount(tx, id, { ...keys, keys_revision: 1 })
	await startPins(tx, id, pins)
}
