import { and, eq, gt, sql } from 'drizzle-orm'

import { isStored, usageOf } from '../blobs/blobs.repository'
import { blobs } from '../blobs/blobs.tables'
import type { Queries } from '../db/database'
import { users } from '../modules/accounts/accounts.tables'
import { signIns } from '../modules/sign-ins/sign-ins.tables'

const PAGE = 1000

export const listUsers = (db: Queries) =>
	db
		.select({
			id: users.id,
			email: users.email,
			display_name: users.display_name,
			suspended: users.suspended,
			created_at: users.created_at,
			used_bytes: sql`${usageOf(db, users.id)}`.mapWith(Number),
			sign_ins: db.$count(signIns, eq(signIns.user_id, users.id))
		})
		.from(users)
		.orderBy(users.email)

export async function* storedBlobs(db: Queries, atOnce: number) {
	let after: string | undefined = ''
	while (after !== undefined) {
		const page = await pageOfBlobs(db, after)
		for (let at = 0; at < page.length; at += atOnce)
			yield page.slice(at, at + atOnce)
		after = page[PAGE - 1]?.key
	}
}

const pageOfBlobs = (db: Queries, after: string) =>
	db
		.select({
			key: blobs.key,
			size_bytes: blobs.size_bytes,
			sha256: blobs.sha256,
			email: users.email
		})
		.from(blobs)
		.leftJoin(users, eq(users.id, blobs.owner_id))
		.where(and(isStored, gt(blobs.key, after)))
		.orderBy(blobs.key)
		.limit(PAGE)

export const isStillStored = async (db: Queries, key: string) =>
	(await db.$count(blobs, and(isStored, eq(blobs.key, key)))) > 0

export type ListedBlob = Awaited<ReturnType<typeof pageOfBlobs>>[number]
