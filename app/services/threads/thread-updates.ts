import {
	type StoredMessage,
	type ThreadPosition,
	type ThreadUpdate,
	absentFrom
} from '@waxfold/protocol'
import { shallowEqual } from 'react-redux'

import type { Epoch } from '@/libs/e2ee/epoch'
import type { ThreadView } from '@/store/threads/threads.selectors'
import type { Thread } from '@/store/threads/threads.slice'

export const positionOf = (id: string, known?: ThreadView): ThreadPosition => ({
	id,
	epoch: known?.chain.at(-1)?.number ?? 0,
	number: known?.last.number ?? 0
})

/** Whether the server lacks something that this device has seen, or holds something else in its place. */
export function contradicts(update: ThreadUpdate, known?: ThreadView) {
	const epoch = known?.chain.at(-1)
	if (!known || !epoch) return false
	return (
		update.anchor.epoch_hash !== epoch.hash ||
		update.key_epoch < known.key_epoch ||
		update.last_number < known.last.number ||
		(known.last.id !== null &&
			update.anchor.message_id !== known.last.id) ||
		(known.ended && update.epochs.length === 0)
	)
}

export const countUnread = (userId: string, messages: StoredMessage[]) =>
	messages.filter(
		({ sender_id, silent, ciphertext }) =>
			sender_id !== userId && !silent && ciphertext !== null
	).length

/** Keeps the known value where the new one is equal, so that nothing is drawn or saved again. */
const steady = <T>(known: T | undefined, next: T) =>
	known && shallowEqual(known, next) ? known : next

/** What an update changes in a thread whose verified chain is now `chain`. */
export function fieldsOf(
	userId: string,
	update: ThreadUpdate,
	chain: readonly Epoch[],
	known?: Thread
): Partial<Thread> {
	const read = Object.fromEntries(
		update.members.map(({ id, read }) => [id, read])
	)
	const readHere = known?.read[userId] ?? 0
	const serverLags = readHere > (read[userId] ?? 0)
	if (serverLags) read[userId] = readHere

	// A reported leaver stays out until a record says otherwise.
	const stillOut = update.epochs.length === 0 ? (known?.left ?? []) : []
	const present = update.members.filter(({ id }) => !stillOut.includes(id))
	const left = absentFrom(present, chain.at(-1)?.members ?? [])
		.map(({ id }) => id)
		.filter(id => id !== userId)

	const newest = update.messages.find(
		({ number }) => number === update.last_number
	)
	const joinsUp =
		known !== undefined && update.messages_after <= known.last.number
	return {
		kind: chain[0]?.kind,
		planned: null,
		ended: false,
		broken: false,
		key_epoch: update.key_epoch,
		muted: update.muted,
		invited_by: update.invited_by,
		left: steady(known?.left, left),
		...(update.epochs.length > 0 && { offered: [] }),
		read: steady(known?.read, read),
		unread: serverLags
			? (known?.unread ?? 0) + countUnread(userId, update.messages)
			: update.unread,
		last:
			known?.last.number === update.last_number
				? known.last
				: { number: update.last_number, id: newest?.id ?? null },
		cached_after: joinsUp ? known.cached_after : update.messages_after
	}
}

/** In sentences, what going back to the server's state did to one thread. */
export function undoneIn(before: ThreadView, after?: ThreadView): string[] {
	const name = before.peer
		? `the conversation with ${before.title}`
		: `“${before.title}”`
	if (!after?.chain.length || after.ended)
		return before.ended ? [] : [`The server no longer has ${name}.`]
	if (before.ended) return [`You are a member of ${name} again.`]
	return [
		...absentFrom(before.members, after.members).map(
			member => `${member.display_name} is a member of ${name} again.`
		),
		...(after.last.number < before.last.number
			? [`The newest messages in ${name} are gone.`]
			: [])
	]
}
