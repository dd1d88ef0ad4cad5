import {
	type SQL,
	type SQLWrapper,
	and,
	eq,
	gt,
	inArray,
	isNotNull,
	isNull,
	lte,
	or,
	sql
} from 'drizzle-orm'

import { now, secondsFromNow } from '../db/columns'
import type { Queries } from '../db/database'
import { blobs } from './blobs.tables'

/** How long an upload may wait for the write that uses it. */
const GRACE_SECONDS = 86_400
/** Earlier than the start of any transaction, so that none can still keep the blob. */
const DOOMED = new Date(0).toISOString()

const isLive = or(isNull(blobs.expires_at), gt(blobs.expires_at, now))

export const isStored = and(isNotNull(blobs.sha256), isLive)

export const usageOf = (db: Queries, ownerId: string | SQLWrapper) =>
	db
		.select({
			bytes: sql`coalesce(sum(${blobs.size_bytes}), 0)`.mapWith(Number)
		})
		.from(blobs)
		.where(and(eq(blobs.owner_id, ownerId), isStored))

export const beginBlob = (
	db: Queries,
	blob: { key: string; owner_id: string; size_bytes: number }
) =>
	db
		.insert(blobs)
		.values({ ...blob, expires_at: secondsFromNow(GRACE_SECONDS) })

export const finishBlob = (db: Queries, key: string, sha256: string) =>
	db.update(blobs).set({ sha256 }).where(eq(blobs.key, key))

async function setExpiry(db: Queries, expires_at: string | null, which?: SQL) {
	const rows = await db
		.update(blobs)
		.set({ expires_at })
		.where(which)
		.returning({ key: blobs.key })
	return rows.map(row => row.key)
}

export const keepBlobs = (db: Queries, keys: string[]) =>
	setExpiry(db, null, and(inArray(blobs.key, keys), isLive))

export const doomBlobs = (db: Queries, keys: string[]) =>
	setExpiry(db, DOOMED, inArray(blobs.key, keys))

export const doomBlobsOf = (db: Queries, ownerId: string) =>
	setExpiry(db, DOOMED, eq(blobs.owner_id, ownerId))

export const doomExpiredBlobs = (db: Queries) =>
	setExpiry(db, DOOMED, lte(blobs.expires_at, now))

export const forgetBlobs = (db: Queries, keys: string[]) =>
	db.delete(blobs).where(inArray(blobs.key, keys))
