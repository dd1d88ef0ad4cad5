import { and, eq, gt, lt } from 'drizzle-orm'

import { now, secondsFromNow } from '../../db/columns'
import type { Queries } from '../../db/database'
import { admissions, invitations } from './contacts.tables'

const lifetime = { expires_at: secondsFromNow(90 * 86_400) }

export const putInvitation = (db: Queries, email: string, inviter_id: string) =>
	db
		.insert(invitations)
		.values({ email, inviter_id, ...lifetime })
		.onConflictDoUpdate({
			target: [invitations.email, invitations.inviter_id],
			set: lifetime
		})

export const putAdmission = (db: Queries, email: string) =>
	db
		.insert(admissions)
		.values({ email, ...lifetime })
		.onConflictDoUpdate({ target: admissions.email, set: lifetime })

export const hasAdmission = async (db: Queries, email: string) =>
	(await db.$count(
		admissions,
		and(eq(admissions.email, email), gt(admissions.expires_at, now))
	)) > 0

/** Resolves to the inviters' ids. */
export async function spendInvitations(db: Queries, email: string) {
	await db.delete(admissions).where(eq(admissions.email, email))
	const spent = await db
		.delete(invitations)
		.where(eq(invitations.email, email))
		.returning()
	return spent.map(invitation => invitation.inviter_id)
}

export async function deleteExpiredInvitations(db: Queries) {
	for (const table of [invitations, admissions])
		await db.delete(table).where(lt(table.expires_at, now))
}
