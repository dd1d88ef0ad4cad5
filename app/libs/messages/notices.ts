import { absentFrom } from '@waxfold/protocol'

import { type Epoch, lists } from '../e2ee/epoch'
import { isPinned, namesOf, signerOf } from '../e2ee/epoch-trust'
import type { PinList } from '../e2ee/pins'
import type { KeyedPerson } from '../e2ee/trust'

/** A line in a thread, which follows the message numbered `after`. */
export interface Notice {
	key: string
	after: number
	created_at: string
	text: string
}

/** "Ann", "Ann and Bo", "Ann, Bo and Cy" */
export const joinNames = (names: string[]) =>
	[names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ')

/** What each verified record changed, for the time that the user was there. */
export function noticesOf(
	chain: readonly Epoch[],
	pins: PinList,
	me: KeyedPerson
): Notice[] {
	const names = namesOf(chain, pins)
	const nameOf = ({ id, display_name }: KeyedPerson, you = 'you') =>
		id === me.id ? you : (pins[id]?.display_name ?? display_name)
	const all = (people: KeyedPerson[]) =>
		joinNames(people.map(person => nameOf(person)))

	const keyLines = (before: Epoch, epoch: Epoch) =>
		absentFrom(absentFrom(before.members, epoch.members), epoch.members)
			.filter(member => !lists(before, member))
			.map(member =>
				member.id === me.id
					? 'You reset your keys'
					: `${nameOf(member)}’s fingerprint changed`
			)

	function groupLines(epoch: Epoch, index: number) {
		const before = chain[index - 1]
		const signer = signerOf(epoch)
		if (!signer || epoch.kind === 'direct' || !isPinned(pins, signer))
			return []
		const actor = nameOf(signer, 'You')
		if (!before)
			return [
				`${actor} ${epoch.number === 1 ? 'created the group' : 'added you'}`
			]

		const [owner] = epoch.members
		const added = absentFrom(before.members, epoch.members)
		const gone = absentFrom(epoch.members, before.members)
		const removed = gone.filter(({ id }) => epoch.removed.includes(id))
		return [
			...absentFrom(removed, gone).map(
				person => `${nameOf(person, 'You')} left`
			),
			owner &&
				owner.id !== before.members[0]?.id &&
				`${nameOf(owner, 'You')} became the owner`,
			removed.length > 0 && `${actor} removed ${all(removed)}`,
			added.length > 0 && `${actor} added ${all(added)}`,
			names[index - 1] &&
				names[index] !== names[index - 1] &&
				`${actor} renamed the group to “${names[index]}”`
		].flatMap(line => line || [])
	}

	return chain.flatMap((epoch, index) => {
		const before = chain[index - 1]
		if (!lists(epoch, me) && !(before && lists(before, me))) return []
		return [
			...(before ? keyLines(before, epoch) : []),
			...groupLines(epoch, index)
		].map((text, line) => ({
			key: `${epoch.hash}/${line}`,
			after: epoch.after,
			created_at: epoch.created_at,
			text
		}))
	})
}
