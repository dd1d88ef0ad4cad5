import type { DocumentKey, Share } from '@waxfold/protocol'
import { type SQL, and, eq, inArray, lte, sql } from 'drizzle-orm'

import { now } from '../../db/columns'
import type { Queries } from '../../db/database'
import { lockDocuments } from './documents.repository'
import { documents, documentKeys as keys } from './documents.tables'
import { type Holding, isUnexpired, recordChanges } from './feed.repository'

const SWEEP_BATCH = 5000

export interface KeyRow extends Holding {
	key: DocumentKey | null
	/** Empty for the owner. */
	shares: Share[]
}

const isHolding = ({ document_id, user_id }: Holding) =>
	and(eq(keys.document_id, document_id), eq(keys.user_id, user_id))

const asRows = (rows: object[]) =>
	sql`json_populate_recordset(null::${keys}, ${JSON.stringify(rows)})`

function termsOf(shares: Share[]) {
	const ends = shares.map(({ expires_at }) =>
		expires_at ? Date.parse(expires_at) : Infinity
	)
	const timeOf = (end: number) =>
		Number.isFinite(end) ? new Date(end).toISOString() : null
	const strongest =
		shares.find(share => share.permission === 'download') ?? shares[0]
	return {
		shares,
		permission: strongest?.permission ?? 'owner',
		expires_at: timeOf(Math.max(...ends)),
		sweep_at: timeOf(Math.min(...ends))
	}
}

const findHoldings = (db: Queries, which: SQL | undefined) =>
	db
		.select({
			document_id: keys.document_id,
			user_id: keys.user_id,
			owner_id: documents.owner_id,
			shares: keys.shares
		})
		.from(keys)
		.innerJoin(documents, eq(documents.id, keys.document_id))
		.where(which)

export const holdingsOf = (db: Queries, documentIds: string[]) =>
	findHoldings(db, inArray(keys.document_id, documentIds))

export const findLiveHolding = async (db: Queries, holding: Holding) =>
	(await findHoldings(db, and(isHolding(holding), isUnexpired)))[0]

/** What these users hold, and what others hold of theirs. */
export const holdingsAround = async (
	db: Queries,
	userIds: string[],
	which?: SQL
) => [
	...(await findHoldings(db, and(inArray(keys.user_id, userIds), which))),
	...(await findHoldings(
		db,
		and(inArray(documents.owner_id, userIds), which)
	))
]

/** A change to a holding concerns the holder and the owner. */
export const recordHoldings = (
	tx: Queries,
	holdings: (Holding & { owner_id: string })[]
) =>
	recordChanges(
		tx,
		holdings.flatMap(holding => [
			holding,
			{ ...holding, user_id: holding.owner_id }
		])
	)

/** The marks of a holder who is already there stay. */
export const putKeys = (tx: Queries, rows: KeyRow[]) =>
	tx.execute(sql`
		insert into ${keys} (document_id, user_id, wrapped_for, wrapped_key, signed_grant,
			shares, permission, expires_at, sweep_at)
		select document_id, user_id, wrapped_for, wrapped_key, signed_grant,
			shares, permission, expires_at, sweep_at
		from ${asRows(
			rows.map(({ document_id, user_id, key, shares }) => ({
				document_id,
				user_id,
				wrapped_for: key?.wrapped_for,
				wrapped_key: key?.wrapped_key,
				signed_grant: key?.grant,
				...termsOf(shares)
			}))
		)}
		on conflict (document_id, user_id) do update set
			wrapped_for = excluded.wrapped_for, wrapped_key = excluded.wrapped_key,
			signed_grant = excluded.signed_grant, shares = excluded.shares,
			permission = excluded.permission, expires_at = excluded.expires_at,
			sweep_at = excluded.sweep_at`)

export const deleteKeys = (tx: Queries, holdings: Holding[]) =>
	tx.execute(sql`
		delete from ${keys} where (document_id, user_id) in
			(select document_id, user_id from ${asRows(holdings)})`)

/** Ends the matching shares of these documents, and returns the users to tell. A key goes with its last share. */
export async function endShares(
	tx: Queries,
	found: Pick<Holding, 'document_id'>[],
	ends: (share: Share, holding: Holding & { owner_id: string }) => boolean
) {
	const ids = [...new Set(found.map(({ document_id }) => document_id))]
	if (!ids.length) return []
	await lockDocuments(tx, ids)
	const changed = (await holdingsOf(tx, ids)).flatMap(holding => {
		const shares = holding.shares.filter(share => !ends(share, holding))
		return shares.length < holding.shares.length
			? { ...holding, ...termsOf(shares) }
			: []
	})
	await deleteKeys(
		tx,
		changed.filter(({ shares }) => !shares.length)
	)
	await tx.execute(sql`
		update ${keys} as held set shares = rest.shares, permission = rest.permission,
			expires_at = rest.expires_at, sweep_at = rest.sweep_at
		from ${asRows(changed)} as rest
		where (held.document_id, held.user_id) = (rest.document_id, rest.user_id)`)
	return recordHoldings(tx, changed)
}

/** Ends what these users shared, or were given, through a thread that they have left. */
export async function endThreadShares(
	tx: Queries,
	threadId: string,
	userIds: string[]
) {
	const isThrough = sql`${keys.shares} @> ${JSON.stringify([{ thread_id: threadId }])}`
	return endShares(
		tx,
		await holdingsAround(tx, userIds, isThrough),
		(share, { user_id, owner_id }) =>
			share.thread_id === threadId &&
			(userIds.includes(user_id) || userIds.includes(owner_id))
	)
}

export async function endExpiredShares(tx: Queries) {
	const moment = new Date()
	return endShares(
		tx,
		await findHoldings(tx, lte(keys.sweep_at, moment.toISOString())).limit(
			SWEEP_BATCH
		),
		({ expires_at }) =>
			expires_at !== null && new Date(expires_at) <= moment
	)
}

export const markHolding = (
	tx: Queries,
	holding: Holding,
	{ version, downloaded }: { version: number; downloaded: boolean }
) =>
	tx
		.update(keys)
		.set({
			opened_version: sql`greatest(${keys.opened_version}, ${version})`,
			opened_at: now,
			downloaded_at: downloaded ? now : undefined
		})
		.where(isHolding(holding))
