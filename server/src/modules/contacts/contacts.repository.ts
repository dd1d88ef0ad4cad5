import { and, eq } from 'drizzle-orm'
import { union } from 'drizzle-orm/pg-core'

import type { Queries } from '../../db/database'
import { personColumns, users } from '../accounts/accounts.tables'
import { blocks, contacts } from './contacts.tables'

export const listContacts = (db: Queries, ownerId: string) =>
	db
		.select({
			person: personColumns,
			fingerprint_verified: contacts.fingerprint_verified,
			added_at: contacts.added_at
		})
		.from(contacts)
		.innerJoin(users, eq(users.id, contacts.contact_user_id))
		.where(eq(contacts.owner_id, ownerId))

export const listBlocked = (db: Queries, ownerId: string) =>
	db
		.select(personColumns)
		.from(blocks)
		.innerJoin(users, eq(users.id, blocks.blocked_user_id))
		.where(eq(blocks.owner_id, ownerId))

/** The users whose contacts or blocks name this person. */
export async function listedBy(db: Queries, personId: string) {
	const owners = await union(
		db
			.select({ id: contacts.owner_id })
			.from(contacts)
			.where(eq(contacts.contact_user_id, personId)),
		db
			.select({ id: blocks.owner_id })
			.from(blocks)
			.where(eq(blocks.blocked_user_id, personId))
	)
	return owners.map(owner => owner.id)
}

export const putContact = (
	db: Queries,
	owner_id: string,
	contact_user_id: string,
	fingerprint_verified = false
) =>
	db
		.insert(contacts)
		.values({ owner_id, contact_user_id, fingerprint_verified })
		.onConflictDoUpdate({
			target: [contacts.owner_id, contacts.contact_user_id],
			set: { fingerprint_verified }
		})

export const deleteContact = (db: Queries, ownerId: string, personId: string) =>
	db
		.delete(contacts)
		.where(
			and(
				eq(contacts.owner_id, ownerId),
				eq(contacts.contact_user_id, personId)
			)
		)

export const clearVerifiedMarks = (db: Queries, personId: string) =>
	db
		.update(contacts)
		.set({ fingerprint_verified: false })
		.where(eq(contacts.contact_user_id, personId))

export const putBlock = (
	db: Queries,
	owner_id: string,
	blocked_user_id: string
) =>
	db
		.insert(blocks)
		.values({ owner_id, blocked_user_id })
		.onConflictDoNothing()

export const deleteBlock = (db: Queries, ownerId: string, personId: string) =>
	db
		.delete(blocks)
		.where(
			and(
				eq(blocks.owner_id, ownerId),
				eq(blocks.blocked_user_id, personId)
			)
		)
