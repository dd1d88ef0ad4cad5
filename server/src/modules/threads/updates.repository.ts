import {
	MESSAGE_PAGE,
	type ThreadPosition,
	type ThreadUpdate
} from '@waxfold/protocol'
import { eq, sql } from 'drizzle-orm'

import type { Queries } from '../../db/database'
import { pendingInviter } from './members.repository'
import { threadMembers } from './threads.tables'

/** Shared among the threads that a device does not have yet, each of which gets at least its newest visible message. */
const FIRST_MESSAGES = 500

const utc = sql.raw(`'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`)

/** The user's threads, or one of them, from one snapshot. */
export async function listUpdates(
	db: Queries,
	userId: string,
	positions: ThreadPosition[],
	onlyId?: string
) {
	const { rows } = await db.execute<ThreadUpdate>(sql`
		with mine as (
			select threads.id, threads.key_epoch, threads.last_number,
				thread_members.muted, thread_members.last_read, thread_members.first_epoch,
				${pendingInviter} as invited_by,
				coalesce(known.epoch, 0) as known_epoch, coalesce(known.number, 0) as known_number,
				count(*) filter (where known.id is null) over () as unknown
			from thread_members
			join threads on threads.id = thread_members.thread_id
			left join (
				select distinct on (id) *
				from json_to_recordset(${JSON.stringify(positions)}) as given(id uuid, epoch int, number int)
			) known on known.id = threads.id
			where thread_members.user_id = ${userId} and thread_members.active
				${onlyId ? sql`and threads.id = ${onlyId}` : sql``}
		)
		select id, key_epoch, last_number, muted, invited_by, messages_after,
			(select json_agg(json_build_object(
				'id', user_id, 'read', case when user_id = ${userId} then last_read else last_receipt end))
				from thread_members where thread_id = mine.id and active) as members,
			(select count(*)::int from messages
				where thread_id = mine.id and number > mine.last_read
					and sender_id <> ${userId} and not silent and ciphertext is not null) as unread,
			json_build_object(
				'epoch_hash', (select hash from thread_epochs where thread_id = mine.id and number = known_epoch),
				'message_id', (select id from messages where thread_id = mine.id and number = known_number)) as anchor,
			array(select record from thread_epochs
				where thread_id = mine.id and number > known_epoch and number >= first_epoch
				order by number) as epochs,
			(select coalesce(jsonb_agg(
				to_jsonb(message) || jsonb_build_object('created_at', to_char(message.created_at at time zone 'utc', ${utc}))
				order by message.number), '[]')
				from messages message
				join thread_epochs epoch on epoch.thread_id = mine.id and epoch.number = message.key_epoch
				where message.thread_id = mine.id and message.number > messages_after
					and ${userId} = any(epoch.member_ids)) as messages
		from mine, lateral (
			select greatest(
				known_number,
				last_number - ${MESSAGE_PAGE}::int,
				(select after from thread_epochs where thread_id = mine.id and number = first_epoch),
				case when known_epoch = 0 then least(
					last_number - ${FIRST_MESSAGES}::int / greatest(unknown, 1)::int,
					(select max(number) - 1 from messages where thread_id = mine.id and not silent)) end
			) as messages_after offset 0
		) tail`)
	return rows
}

/** Every thread that the user is or once was in. */
export async function listEverJoined(db: Queries, userId: string) {
	const rows = await db
		.select({ id: threadMembers.thread_id })
		.from(threadMembers)
		.where(eq(threadMembers.user_id, userId))
	return rows.map(row => row.id)
}
