import type { Epoch } from '@/libs/e2ee/epoch'
import { namesOf, unacceptedKeys } from '@/libs/e2ee/epoch-trust'
import type { PinList } from '@/libs/e2ee/pins'
import { type KeyedPerson, trustOf } from '@/libs/e2ee/trust'

import type { Relation } from '../contacts/contacts.slice'
import type { Thread } from './threads.slice'

/** What the user knows of people, whatever the thread. */
export interface Circle {
	me: KeyedPerson
	pins: PinList
	relations: Record<string, Relation>
}

/** Who the next message is for. */
export interface Roster {
	/** In joining order, with their pinned names and keys. */
	members: KeyedPerson[]
	/** Members of the last epoch whose removal is queued. */
	removed: string[]
	name: string
	/** Sending waits until the user accepts these. */
	changedKeys: KeyedPerson[]
}

function asPinned({ me, pins }: Circle, member: KeyedPerson): KeyedPerson[] {
	const pin = pins[member.id]
	if (member.id === me.id) return [me]
	if (!pin) return [member]
	// Otherwise the address has passed to a new account, so this one is gone.
	return trustOf(pins, pin) === 'accepted' ? [pin] : []
}

export function rosterOf(
	circle: Circle,
	{ planned, left, offered }: Pick<Thread, 'planned' | 'left' | 'offered'>,
	chain: readonly Epoch[],
	queuedRemovals: readonly string[]
): Roster {
	const { me, pins, relations } = circle
	const present = (chain.at(-1)?.members ?? planned?.members ?? [])
		.filter(({ id }) => !left.includes(id))
		.flatMap(member => asPinned(circle, member))
	// The server reports as gone whomever a stale record of ours removed.
	const removed = [...present.map(({ id }) => id), ...left].filter(
		id => present[0] === me && queuedRemovals.includes(id)
	)
	const members = present.filter(({ id }) => !removed.includes(id))

	const reported = [
		...(planned?.members ?? []),
		...members.flatMap(({ id }) => relations[id]?.person ?? []),
		...offered
	].filter(
		person =>
			person.id !== me.id &&
			members.some(({ id }) => id === person.id) &&
			// The server refuses any key but the one that it offers, even if that is a retired one.
			(offered.includes(person)
				? trustOf(pins, person) !== 'accepted'
				: trustOf(pins, person) === 'changed')
	)
	return {
		members,
		removed,
		name: namesOf(chain, pins).at(-1) ?? planned?.name ?? '',
		changedKeys: [
			...unacceptedKeys(
				[...chain, { members, signer_id: me.id }],
				pins,
				me
			),
			...reported
		]
	}
}
