import { and, eq, inArray, lt, or, sql } from 'drizzle-orm'

import { now } from '../../db/columns'
import type { Queries } from '../../db/database'
import { Refusal } from '../../refusal'
import { users } from '../accounts/accounts.tables'
import { blocks, contacts } from '../contacts/contacts.tables'
import { threadMembers as members, threads } from './threads.tables'

const isMember = (threadId: string, userId: string) =>
	and(eq(members.thread_id, threadId), eq(members.user_id, userId))

/** A member's inviter, for as long as the thread is a request. */
export const pendingInviter = sql<string | null>`case when not exists (
	select from ${contacts}
	where ${contacts.owner_id} = ${members.user_id} and ${contacts.contact_user_id} = ${members.invited_by}
) then ${members.invited_by} end`

export const lockThread = async (tx: Queries, id: string) =>
	(
		await tx
			.select()
			.from(threads)
			.where(eq(threads.id, id))
			.for('no key update')
	)[0]

/** A stranger is not told whether the thread exists. */
export async function requireMember(
	db: Queries,
	threadId: string,
	userId: string
) {
	const [member] = await db
		.select({ active: members.active })
		.from(members)
		.where(isMember(threadId, userId))
	if (!member)
		throw new Refusal('not_found', 'There is no such conversation.')
	if (!member.active)
		throw new Refusal(
			'not_member',
			'You are no longer a member of this group.'
		)
}

export async function memberIdsOf(db: Queries, threadId: string) {
	const rows = await db
		.select({ id: members.user_id })
		.from(members)
		.where(and(eq(members.thread_id, threadId), members.active))
	return rows.map(row => row.id)
}

/** A block between the user and any of the others, whoever set it. */
export async function findBlock(
	db: Queries,
	userId: string,
	otherIds: string[]
) {
	const [block] = await db
		.select()
		.from(blocks)
		.where(
			or(
				and(
					eq(blocks.owner_id, userId),
					inArray(blocks.blocked_user_id, otherIds)
				),
				and(
					eq(blocks.blocked_user_id, userId),
					inArray(blocks.owner_id, otherIds)
				)
			)
		)
		.limit(1)
	return block
}

/** Whom a member's typing and reading may be told to. */
export async function audienceOf(
	db: Queries,
	threadId: string,
	userId: string
) {
	const [thread] = await db
		.select({ kind: threads.kind })
		.from(threads)
		.innerJoin(members, eq(members.thread_id, threads.id))
		.where(and(isMember(threadId, userId), members.active))
	if (!thread) return []
	const others = (await memberIdsOf(db, threadId)).filter(id => id !== userId)
	return thread.kind === 'direct' && (await findBlock(db, userId, others))
		? []
		: others
}

export const setOptions = (
	db: Queries,
	threadId: string,
	userId: string,
	options: { muted: boolean } | { accepted: true }
) =>
	db
		.update(members)
		.set('muted' in options ? options : { invited_by: null })
		.where(isMember(threadId, userId))

/** Resolves to nothing if the mark was there already. Reading a request sends no receipt. */
export async function moveReadMark(
	db: Queries,
	threadId: string,
	userId: string,
	number: number
) {
	const mark = sql`least(${number}, ${threads.last_number})`
	const [moved] = await db
		.update(members)
		.set({
			last_read: mark,
			last_read_at: now,
			last_receipt: sql`case when ${users.read_receipts} and ${pendingInviter} is null then ${mark} else ${members.last_receipt} end`,
			mailed: false
		})
		.from(threads)
		.innerJoin(users, eq(users.id, userId))
		.where(
			and(
				isMember(threadId, userId),
				eq(threads.id, threadId),
				lt(members.last_read, mark)
			)
		)
		.returning({ number: members.last_read, receipt: members.last_receipt })
	return moved
}
