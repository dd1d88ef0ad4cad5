import type { StoredMessage, ThreadUpdate } from '@waxfold/protocol'

import { type Epoch, extendChain, lists } from '@/libs/e2ee/epoch'
import { IntegrityError } from '@/libs/e2ee/integrity'
import { readMessage } from '@/libs/messages/read-message'
import { mapPaced } from '@/libs/pacer'
import {
	type ThreadView,
	selectQueuedMessages,
	selectThread
} from '@/store/threads/threads.selectors'
import { createEmitter } from '@/utils/emitter'
import { UserError } from '@/utils/user-error'

import type { Pins } from '../contacts/pins.service'
import type { Core } from '../session/core.service'
import type { Filing, MessagePages } from './message-pages'
import { contradicts, countUnread, fieldsOf } from './thread-updates'

export const unverifiable = () =>
	new UserError(
		'The server sent a member list that could not be verified, so it was ignored. Tell its administrator.'
	)

/** Verifies what the server says of threads, and keeps what holds. */
export function createThreadIntake(
	{ crypto, identity, me, outbox, store, sync }: Core,
	pins: Pins,
	pages: MessagePages
) {
	const known = (id: string) => selectThread(store.getState(), id)
	const alerts = createEmitter<ThreadView>()
	/** The client_ids of queued messages that turn out to be stored already. */
	const delivered = new Set<string>()

	async function read(chain: readonly Epoch[], messages: StoredMessage[]) {
		const readings = await Promise.all(
			messages.map(message => readMessage(crypto, me, chain, message))
		)
		for (const { client_id } of selectQueuedMessages(store.getState()))
			if (
				readings.some(
					({ message }) =>
						message?.client_id === client_id &&
						message.fingerprint === me.fingerprint
				)
			)
				delivered.add(client_id)
		return readings.sort((a, b) => a.number - b.number)
	}

	async function file(filings: Filing[]) {
		const newlyUnread = filings.filter(
			({ id, fields }) => (fields?.unread ?? 0) > (known(id)?.unread ?? 0)
		)
		const membersChanged = filings.some(
			({ id, chain, fields }) =>
				chain ?? (fields?.left && fields.left !== known(id)?.left)
		)
		await pages.file(filings)
		// The member whose changed key held the user's messages may be gone.
		if (membersChanged) outbox.wake()
		if (!store.getState().sync.settled) return
		for (const thread of newlyUnread.map(({ id }) => known(id)))
			if (thread && !thread.muted && !thread.blocked) alerts.emit(thread)
	}

	const extend = (id: string, records: string[]) =>
		extendChain(crypto, identity, id, known(id)?.chain ?? [], records)

	/** Null if the update's records break the rules. */
	async function verify({ id, epochs }: ThreadUpdate) {
		try {
			const chain = await extend(id, epochs)
			return chain.at(-1)?.members.some(member => member.id === me.id)
				? chain
				: null
		} catch (error) {
			if (error instanceof IntegrityError) return null
			throw error
		}
	}

	/** Oldest first, so that a key which changed shows as changed. */
	const peopleIn = (id: string, chain: Epoch[]) =>
		chain
			.slice(known(id)?.chain.length)
			.filter(epoch => lists(epoch, me) || epoch === chain.at(-1))
			.flatMap(epoch => epoch.members)
			.filter(member => member.id !== me.id)

	async function filingOf(
		update: ThreadUpdate,
		chain: Epoch[] | null
	): Promise<Filing[]> {
		const { id } = update
		const thread = known(id)
		const firstNew = chain?.[thread?.chain.length ?? 0]
		if (
			contradicts(update, thread) ||
			(firstNew && thread && firstNew.after < thread.last.number)
		) {
			sync.diverged()
			return []
		}
		if (!chain) {
			if (!thread) sync.report(unverifiable())
			return thread
				? [{ id, fields: { broken: true }, readings: [] }]
				: []
		}
		return [
			{
				id,
				chain: firstNew && chain,
				fields: fieldsOf(me.id, update, chain, thread),
				readings: await read(chain, update.messages)
			}
		]
	}

	return {
		read,
		/** Fires when something arrives that the user wants to be told of. */
		onAlert: alerts.subscribe,
		wasDelivered: (clientId: string) => delivered.delete(clientId),

		async takeUpdates(updates: ThreadUpdate[]) {
			const verified = await mapPaced(updates, async update => ({
				update,
				chain: await verify(update)
			}))
			await pins.meet(
				verified.flatMap(({ update, chain }) =>
					peopleIn(update.id, chain ?? [])
				)
			)
			const filings = await mapPaced(verified, ({ update, chain }) =>
				filingOf(update, chain)
			)
			await file(filings.flat())
		},

		/** Takes the message if it is the next of its thread, and says whether it was. */
		async takeNext(message: StoredMessage) {
			const { thread_id: id, number } = message
			const thread = known(id)
			if (
				!thread ||
				thread.ended ||
				number !== thread.last.number + 1 ||
				message.key_epoch !== thread.chain.at(-1)?.number
			)
				return false
			const readings = await read(thread.chain, [message])
			// Only the server can say whether what was deleted had been counted.
			if (
				thread.unread > 0 &&
				readings[0]?.message?.body.type === 'delete'
			)
				return false
			const isRead = number <= (thread.read[me.id] ?? 0)
			const unread =
				thread.unread + (isRead ? 0 : countUnread(me.id, [message]))
			await file([
				{
					id,
					fields: { last: { number, id: message.id }, unread },
					readings
				}
			])
			return true
		},

		/** Takes an epoch of the user's own that the server has accepted. */
		async takeEpoch(id: string, record: string) {
			const chain = await extend(id, [record])
			const key_epoch = chain.at(-1)?.number
			await file([
				{
					id,
					chain,
					fields: { key_epoch, planned: null, left: [], offered: [] },
					readings: []
				}
			])
		}
	}
}

export type ThreadIntake = ReturnType<typeof createThreadIntake>
