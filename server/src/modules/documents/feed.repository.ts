import type { DocumentPage, HolderRow, Share } from '@waxfold/protocol'
import {
	type SQL,
	and,
	desc,
	eq,
	gt,
	inArray,
	isNull,
	lt,
	ne,
	or,
	sql
} from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import { now } from '../../db/columns'
import type { Queries } from '../../db/database'
import { personColumns, users } from '../accounts/accounts.tables'
import {
	documentChanges as changes,
	documents,
	documentFeeds as feeds,
	documentKeys as keys
} from './documents.tables'

/** A device that is further behind than this lists everything again. */
const HEADS_KEPT = 100

export interface Holding {
	user_id: string
	document_id: string
}

export const isUnexpired = or(isNull(keys.expires_at), gt(keys.expires_at, now))

/**
 * Moves these documents to the top of these users' feeds, and returns the users.
 * Positions follow the clock, so a restored backup never hands one out twice.
 * Call it last in a transaction: the order of locks is thread, documents, feeds.
 */
export async function recordChanges(tx: Queries, holdings: Holding[]) {
	const clock = sql`${Date.now() * 1000}::bigint`
	const userIds = holdings.map(({ user_id }) => user_id)
	const documentIds = holdings.map(({ document_id }) => document_id)
	await tx.execute(sql`
		with changed as (
			select distinct * from unnest(${sql.param(userIds)}::uuid[], ${sql.param(documentIds)}::uuid[])
				as holding (user_id, document_id)
		), moved as (
			insert into ${feeds} as feed (user_id, heads)
			select user_id, array[${clock} + count(*)] from changed
			group by user_id order by user_id
			on conflict (user_id) do update set heads =
				(greatest(feed.heads[1] - ${clock}, 0) + excluded.heads[1]) || feed.heads[:${HEADS_KEPT}]
			returning user_id, heads[1] as head
		)
		insert into ${changes} (user_id, document_id, position)
		select user_id, document_id, head + 1 - row_number() over (partition by user_id)
		from changed join moved using (user_id)
		on conflict (user_id, document_id) do update set position = excluded.position`)
	return [...new Set(userIds)]
}

const holders = alias(users, 'holders')

const rowColumns = {
	shares: keys.shares,
	opened_version: keys.opened_version,
	opened_at: keys.opened_at,
	downloaded_at: keys.downloaded_at
}

const toRow = ({
	shares,
	...row
}: Omit<HolderRow, 'thread_ids'> & { shares: Share[] }): HolderRow => ({
	...row,
	thread_ids: shares.map(share => share.thread_id)
})

async function holderRows(db: Queries, documentIds: string[]) {
	const rows = new Map(documentIds.map(id => [id, [] as HolderRow[]]))
	if (!documentIds.length) return rows
	const found = await db
		.select({
			...rowColumns,
			document_id: keys.document_id,
			user_id: keys.user_id,
			signing_key: users.signing_key
		})
		.from(keys)
		.innerJoin(users, eq(users.id, keys.user_id))
		.where(
			and(
				inArray(keys.document_id, documentIds),
				ne(keys.permission, 'owner')
			)
		)
	for (const row of found) rows.get(row.document_id)?.push(toRow(row))
	return rows
}

async function readChanges(
	db: Queries,
	userId: string,
	which: SQL | undefined,
	limit: number
) {
	const found = await db
		.select({
			id: changes.document_id,
			position: changes.position,
			signing_key: holders.signing_key,
			document: documents,
			key: keys,
			owner: personColumns
		})
		.from(changes)
		.innerJoin(holders, eq(holders.id, changes.user_id))
		.leftJoin(documents, eq(documents.id, changes.document_id))
		.leftJoin(users, eq(users.id, documents.owner_id))
		.leftJoin(
			keys,
			and(
				eq(keys.document_id, changes.document_id),
				eq(keys.user_id, userId),
				isUnexpired
			)
		)
		.where(and(eq(changes.user_id, userId), which))
		.orderBy(desc(changes.position))
		.limit(limit)
	const rows = await holderRows(
		db,
		found
			.filter(({ key }) => key?.permission === 'owner')
			.map(({ id }) => id)
	)

	const news: Pick<DocumentPage, 'documents' | 'gone'> = {
		documents: [],
		gone: []
	}
	for (const { id, document, key, owner, signing_key } of found) {
		const own = document?.owner_id === userId
		if (!document || !key || !owner) {
			news.gone.push({ id, proof: own ? document.deletion_proof : null })
			continue
		}
		const { wrapped_for, wrapped_key, signed_grant: grant } = key
		news.documents.push({
			...document,
			owner: own
				? null
				: {
						...owner,
						public_key: document.public_key,
						signing_key: document.signing_key
					},
			updated_at: own ? document.updated_at : key.created_at,
			holder_list: own ? document.holder_list : null,
			key:
				wrapped_for && wrapped_key
					? { wrapped_for, wrapped_key, grant }
					: null,
			rows: rows.get(id) ?? [toRow({ ...key, signing_key })]
		})
	}
	return { ...news, next: found[limit - 1]?.position ?? null }
}

export const readDocument = (db: Queries, userId: string, id: string) =>
	readChanges(db, userId, eq(changes.document_id, id), 1)

export async function readPage(
	db: Queries,
	userId: string,
	query: { after: number; before?: number; limit: number }
): Promise<DocumentPage> {
	const [feed] = await db
		.select()
		.from(feeds)
		.where(eq(feeds.user_id, userId))
	const head = feed?.heads[0] ?? 0
	const isKnown =
		query.before !== undefined || feed?.heads.includes(query.after)
	const after = isKnown ? query.after : 0
	const between = and(
		gt(changes.position, after),
		lt(changes.position, query.before ?? head + 1)
	)
	return {
		...(await readChanges(db, userId, between, query.limit)),
		head,
		after
	}
}

export const hasEverHeld = async (
	db: Queries,
	{ user_id, document_id }: Holding
) =>
	(await db.$count(
		changes,
		and(eq(changes.user_id, user_id), eq(changes.document_id, document_id))
	)) > 0
