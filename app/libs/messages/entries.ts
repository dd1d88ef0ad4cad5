import { MESSAGE_PAGE } from '@waxfold/protocol'

import { type CardBody, previewCard } from '@/schemas/share-body.schema'

import { isPinned } from '../e2ee/epoch-trust'
import type { PinList } from '../e2ee/pins'
import type {
	Absence,
	Content,
	Effect,
	Entry,
	Message,
	MessageView,
	Reaction
} from './message.interface'

const ABSENCE_WORDS: Record<Absence['reason'], string> = {
	deleted: 'This message was deleted',
	missing: 'A message is missing from the server',
	damaged: 'A message is damaged or was altered',
	reset: 'From before your key reset',
	unaccepted: 'Accept the new fingerprint to read this message',
	unknown: 'Update Waxfold to read this message'
}

export const absent = (reason: Absence['reason']): Absence => ({
	type: 'absent',
	reason
})

export const messageIdOf = (item: { sender_id: string; client_id: string }) =>
	`${item.sender_id}/${item.client_id}`

export const pageOf = (number: number) =>
	Math.max(0, Math.floor((number - 1) / MESSAGE_PAGE))

/** The pages that hold the numbers above `after`, up to `last`. */
export const pagesBetween = (after: number, last: number) =>
	Array.from(
		{ length: last > after ? pageOf(last) - pageOf(after + 1) + 1 : 0 },
		(_, offset) => pageOf(after + 1) + offset
	)

export const isCard = (body: Content): body is CardBody =>
	body.type !== 'text' && body.type !== 'absent'

/** What stands for a body in the thread list, a quote or the pinned bar. */
export function previewOf(body: Content) {
	if (isCard(body)) return previewCard(body)
	return body.type === 'text' ? body.text : ABSENCE_WORDS[body.reason]
}

function isTrusted(
	pins: PinList,
	{ sender_id, fingerprint }: Message<unknown>
) {
	const pin = pins[sender_id]
	return !fingerprint || isPinned(pins, pin && { ...pin, fingerprint })
}

/** Anyone reacts and pins. Only the author edits and deletes. */
const validEffects = (pins: PinList, { message, effects = [] }: Entry) =>
	effects.filter(
		effect =>
			effect.body.target.id === message?.id &&
			isTrusted(pins, effect) &&
			(effect.sender_id === message.sender_id ||
				['react', 'pin'].includes(effect.body.type))
	)

function tally(emojiByUser: Map<string, string | null>) {
	const reactions: Reaction[] = []
	for (const [userId, emoji] of emojiByUser) {
		const same = reactions.find(reaction => reaction.emoji === emoji)
		if (same) same.user_ids.push(userId)
		else if (emoji) reactions.push({ emoji, user_ids: [userId] })
	}
	return reactions
}

export function viewOf(pins: PinList, entry: Entry): MessageView | null {
	if (!entry.message) return null
	const plain = {
		...entry.message,
		edited: false,
		pinned: false,
		reactions: []
	}
	if (!isTrusted(pins, plain)) return { ...plain, body: absent('unaccepted') }

	const view: MessageView = { ...plain }
	const emojiByUser = new Map<string, string | null>()
	for (const { body, sender_id } of validEffects(pins, entry)) {
		if (body.type === 'delete') return { ...plain, body: absent('deleted') }
		if (body.type === 'react') emojiByUser.set(sender_id, body.emoji)
		else if (body.type === 'pin') view.pinned = body.pinned
		else if (view.body.type === 'text') {
			view.body = { ...view.body, text: body.text }
			view.edited = true
		}
	}
	return { ...view, reactions: tally(emojiByUser) }
}

/** Adds an effect in order. Of a replayed one, only the first counts. */
export function withEffect(entry: Entry, effect: Effect): Entry {
	const effects = [...(entry.effects ?? []), effect].sort(
		(a, b) => a.number - b.number
	)
	return {
		...entry,
		effects: effects.filter(
			one => effects.find(other => other.id === one.id) === one
		)
	}
}

/** Takes a deleted message's text, and that of its edits, off the device. */
export function scrubbed(pins: PinList, entry: Entry): Entry {
	const deletion = validEffects(pins, entry).find(
		effect => effect.body.type === 'delete'
	)
	return deletion && entry.message
		? {
				message: { ...entry.message, body: absent('deleted') },
				effects: [deletion]
			}
		: entry
}

export const reactionOf = ({ reactions }: MessageView, userId: string) =>
	reactions.find(reaction => reaction.user_ids.includes(userId))?.emoji
