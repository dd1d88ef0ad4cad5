import { and, desc, eq, inArray, sql } from 'drizzle-orm'

import type { Queries } from '../../db/database'
import { pendingInviter } from './members.repository'
import { type SignedEpoch, readSignedEpoch } from './signed-epoch'
import {
	threadMembers as members,
	messages,
	threadEpochs,
	threads
} from './threads.tables'

export const createThread = (tx: Queries, { thread_id, kind }: SignedEpoch) =>
	tx.insert(threads).values({ id: thread_id, kind }).onConflictDoNothing()

export async function lastEpochOf(tx: Queries, threadId: string) {
	const [last] = await tx
		.select({ record: threadEpochs.record })
		.from(threadEpochs)
		.where(eq(threadEpochs.thread_id, threadId))
		.orderBy(desc(threadEpochs.number))
		.limit(1)
	return last && readSignedEpoch(last.record)
}

export async function storeEpoch(tx: Queries, epoch: SignedEpoch) {
	const { thread_id, number, after } = epoch
	const member_ids = epoch.members.map(({ id }) => id)
	await tx.insert(threadEpochs).values({ ...epoch, member_ids })
	await tx
		.update(threads)
		.set({
			name: epoch.kind === 'group' ? epoch.name : null,
			owner_id: member_ids[0],
			last_epoch: number,
			key_epoch: number
		})
		.where(eq(threads.id, thread_id))
	await tx
		.insert(members)
		.values(
			epoch.members.map(({ id, wrapped_key }) => ({
				thread_id,
				user_id: id,
				wrapped_thread_key: wrapped_key,
				key_epoch: number,
				first_epoch: number,
				invited_by: id === epoch.signer_id ? null : epoch.signer_id,
				last_read: after
			}))
		)
		.onConflictDoUpdate({
			target: [members.thread_id, members.user_id],
			set: {
				active: true,
				key_epoch: number,
				wrapped_thread_key: sql`excluded.wrapped_thread_key`,
				invited_by: sql`case when ${members.active} then ${members.invited_by} else excluded.invited_by end`,
				last_read: sql`case when ${members.active} then ${members.last_read} else excluded.last_read end`
			}
		})
	// What a contact started stays accepted, even if they stop being a contact.
	await tx
		.update(members)
		.set({ invited_by: pendingInviter })
		.where(eq(members.thread_id, thread_id))
}

export const deactivate = (tx: Queries, threadId: string, userIds: string[]) =>
	tx
		.update(members)
		.set({ active: false })
		.where(
			and(
				eq(members.thread_id, threadId),
				inArray(members.user_id, userIds)
			)
		)

/** No message is taken until a member has made the next epoch. */
export const demandNewKey = (
	tx: Queries,
	threadId: string,
	ownerId: string | null
) =>
	tx
		.update(threads)
		.set({ key_epoch: sql`${threads.last_epoch} + 1`, owner_id: ownerId })
		.where(eq(threads.id, threadId))

/** For a thread that everyone has left. */
export async function deleteContents(tx: Queries, threadId: string) {
	await tx.delete(messages).where(eq(messages.thread_id, threadId))
	await tx.delete(threadEpochs).where(eq(threadEpochs.thread_id, threadId))
}

/** In a fixed order, so that two transactions never wait for each other. */
export async function lockThreadsOf(tx: Queries, userId: string) {
	const rows = await tx
		.select({ id: threads.id })
		.from(threads)
		.innerJoin(members, eq(members.thread_id, threads.id))
		.where(and(eq(members.user_id, userId), members.active))
		.orderBy(threads.id)
		.for('no key update', { of: threads })
	return rows.map(row => row.id)
}
