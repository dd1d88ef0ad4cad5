import { randomUUID } from 'node:crypto'
import pg from 'pg'

import { type Database, transact } from '../../db/database'
import { type Appended, type Send, appendMessage } from './messages.repository'

const MAX_BATCH = 200

/**
 * Stores each plain send that nothing stands against, and passes over the rest.
 * It skips a thread that is locked, so one slow share never holds up the others.
 */
const APPEND_ALL = `
	with sent as (
		select * from json_to_recordset($1) as sent(
			place int, id uuid, thread_id uuid, sender_id uuid, client_id text,
			key_epoch int, silent boolean, iv text, ciphertext text)
	), accepted as (
		select sent.*, epoch.member_ids,
			thread.last_number + row_number() over (partition by sent.thread_id order by place)::int as number
		from sent,
		lateral (
			select kind, key_epoch, last_number from threads
			where id = sent.thread_id for no key update skip locked
		) thread,
		lateral (
			select member_ids from thread_epochs
			where thread_id = sent.thread_id and number = sent.key_epoch limit 1
		) epoch
		where sent.key_epoch = thread.key_epoch
			and sent.sender_id = any(epoch.member_ids)
			and (thread.kind = 'group' or (
				select true from blocks
				where owner_id = any(epoch.member_ids) and blocked_user_id = any(epoch.member_ids) limit 1) is null)
	), counted as (
		update threads set last_number = (select max(number) from accepted where thread_id = threads.id)
		where id = any(array(select thread_id from accepted))
	), stored as (
		insert into messages (id, thread_id, number, sender_id, client_id, key_epoch, silent, iv, ciphertext)
		select id, thread_id, number, sender_id, client_id, key_epoch, silent, iv, ciphertext from accepted
	)
	select now()::timestamptz(3) as at,
		json_object_agg(place, json_build_array(number, member_ids)) as places
	from accepted`

interface Outcome {
	at: Date
	places: Record<number, [number: number, memberIds: string[]]> | null
}

interface Waiting extends Send {
	resolve(appended: Appended | Promise<Appended>): void
	reject(error: unknown): void
}

/** Sends that arrive while one statement commits share the next: one round trip and one commit for them all. */
function createLane(db: Database) {
	const waiting: Waiting[] = []
	let draining = false

	/** Waits for its locks, and says why it refuses. */
	const appendAlone = (send: Send) =>
		transact(db, tx => appendMessage(tx, send))

	async function run(rows: object[]) {
		try {
			const result = await db.$client.query<Outcome>({
				name: 'append_messages',
				text: APPEND_ALL,
				values: [JSON.stringify(rows)]
			})
			return result.rows[0]
		} catch (error) {
			// A repeated client_id undoes the whole statement, so that no number is spent on it.
			if (error instanceof pg.DatabaseError && error.constraint)
				return undefined
			throw error
		}
	}

	async function appendAll(batch: Waiting[]) {
		const rows = batch.map(({ threadId, senderId, message }, place) => ({
			place,
			id: randomUUID(),
			thread_id: threadId,
			sender_id: senderId,
			...message
		}))
		const outcome = await run(rows)
		const created_at = outcome?.at.toISOString() ?? ''
		rows.forEach(({ place, ...row }) => {
			const send = batch[place]
			const [number, memberIds] = outcome?.places?.[place] ?? []
			send?.resolve(
				number && memberIds
					? { message: { ...row, number, created_at }, memberIds }
					: appendAlone(send)
			)
		})
	}

	async function drain() {
		while (waiting.length > 0) {
			const batch = waiting.splice(0, MAX_BATCH)
			await appendAll(batch).catch((error: unknown) =>
				batch.forEach(send => send.reject(error))
			)
		}
		draining = false
	}

	return (send: Send) =>
		send.message.blanks
			? appendAlone(send)
			: new Promise<Appended>((resolve, reject) => {
					waiting.push({ ...send, resolve, reject })
					if (!draining) setImmediate(drain)
					draining = true
				})
}

/** Two lanes, so that one's answers go out while the other commits. A thread keeps to one, or they would meet at its lock. */
export function createSendBatches(db: Database) {
	const [even, odd] = [createLane(db), createLane(db)]
	return (send: Send) => (send.threadId.charCodeAt(0) % 2 ? odd : even)(send)
}
