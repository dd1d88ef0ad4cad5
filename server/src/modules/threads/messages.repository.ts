import {
	MESSAGE_PAGE,
	type NewMessage,
	type StoredMessage,
	storedMessageSchema
} from '@waxfold/protocol'
import { and, arrayContains, eq, gt, inArray, lte, sql } from 'drizzle-orm'

import type { Queries, Transaction } from '../../db/database'
import { Refusal } from '../../refusal'
import {
	findBlock,
	lockThread,
	memberIdsOf,
	requireMember
} from './members.repository'
import { messages, threadEpochs, threads } from './threads.tables'

export interface Send {
	threadId: string
	senderId: string
	message: NewMessage
	documentIds?: string[]
}

export interface Appended {
	message: StoredMessage
	memberIds: string[]
}

export const membersChanged = () =>
	new Refusal('stale', 'The members of this conversation have changed.')

async function refuseRepeat(db: Queries, { senderId, message }: Send) {
	const [stored] = await db
		.select()
		.from(messages)
		.where(
			and(
				eq(messages.sender_id, senderId),
				eq(messages.client_id, message.client_id)
			)
		)
	if (stored)
		throw new Refusal('duplicate', 'This message is already stored.', {
			stored: storedMessageSchema.parse(stored)
		})
}

/** Locks the thread, and stores the message under its next number. The caller publishes it. */
export async function appendMessage(
	tx: Transaction,
	send: Send
): Promise<Appended> {
	const { threadId, senderId, documentIds } = send
	const { blanks = [], ...sealed } = send.message
	const thread = await lockThread(tx, threadId)
	await refuseRepeat(tx, send)
	await requireMember(tx, threadId, senderId)
	const memberIds = await memberIdsOf(tx, threadId)
	if (thread?.kind === 'direct' && (await findBlock(tx, senderId, memberIds)))
		throw new Refusal('blocked', 'You cannot send messages to this person.')
	if (
		sealed.key_epoch !== thread?.key_epoch ||
		thread.key_epoch !== thread.last_epoch
	)
		throw membersChanged()

	if (blanks.length > 0)
		await tx
			.update(messages)
			.set({ ciphertext: null })
			.where(
				and(
					eq(messages.thread_id, threadId),
					eq(messages.sender_id, senderId),
					inArray(messages.number, blanks)
				)
			)
	const number = thread.last_number + 1
	await tx
		.update(threads)
		.set({ last_number: number })
		.where(eq(threads.id, threadId))
	const [stored] = await tx
		.insert(messages)
		.values({
			...sealed,
			thread_id: threadId,
			sender_id: senderId,
			number,
			kind: documentIds ? 'share' : 'text',
			document_ids: documentIds
		})
		.returning()
	return { message: storedMessageSchema.parse(stored), memberIds }
}

/** Of one page, the messages of the epochs that list the user. */
export async function listMessages(
	db: Queries,
	threadId: string,
	userId: string,
	after: number
) {
	const rows = await db
		.select({ message: messages })
		.from(messages)
		.innerJoin(
			threadEpochs,
			and(
				eq(threadEpochs.thread_id, messages.thread_id),
				eq(threadEpochs.number, messages.key_epoch)
			)
		)
		.where(
			and(
				eq(messages.thread_id, threadId),
				gt(messages.number, after),
				lte(messages.number, sql`${after + MESSAGE_PAGE}::bigint`),
				arrayContains(threadEpochs.member_ids, [userId])
			)
		)
		.orderBy(messages.number)
	return rows.map(row => row.message)
}
