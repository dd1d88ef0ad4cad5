import type { KeyedPerson } from '@/libs/e2ee/trust'
import type { Body } from '@/schemas/message.schema'

import { outboxKind } from '../outbox/outbox.slice'

/** Any queued write with this payload shows in its thread. */
export interface QueuedMessage {
	thread_id: string
	body: Body
}

/** One with no change only makes sure that the thread has a current epoch. */
export interface GroupChange {
	thread_id: string
	add?: KeyedPerson[]
	remove?: string
	name?: string
}

export const messageJob = outboxKind<QueuedMessage>('message.send')
export const groupJob = outboxKind<GroupChange>('thread.change')
export const rejoinJob = outboxKind<{ thread_id: string }>('thread.rejoin')
export const leaveJob = outboxKind<{ thread_id: string }>('thread.leave')
export const optionsJob = outboxKind<{
	thread_id: string
	options: { muted: boolean } | { accepted: true }
}>('thread.options')

/** A write that keeps its place among the others to its thread. */
export const inThread = <Payload extends { thread_id: string }>(
	payload: Payload
) => ({ payload, lanes: [`thread:${payload.thread_id}`] })
