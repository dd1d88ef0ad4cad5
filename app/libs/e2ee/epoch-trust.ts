import { absentFrom } from '@waxfold/protocol'

import { type Epoch, lists } from './epoch'
import type { PinList } from './pins'
import { type KeyedPerson, trustOf } from './trust'

export const signerOf = (epoch: Epoch) =>
	epoch.members.find(member => member.id === epoch.signer_id)

/** Whether the user has, at some time, accepted this key as this person's. */
export const isPinned = (pins: PinList, person: KeyedPerson | undefined) =>
	person !== undefined &&
	['accepted', 'earlier'].includes(trustOf(pins, person))

/**
 * The keys that the last epoch lists or follows from, and that the user has not
 * accepted, oldest first. Nothing is sent while there are any.
 */
export function unacceptedKeys(
	chain: readonly Omit<Epoch, 'hash' | 'key'>[],
	pins: PinList,
	me: KeyedPerson
) {
	// An identity starts with an empty pin list, so it cannot judge what came before it.
	const start = chain.findIndex(epoch => lists(epoch, me))
	const doubts = new Map<string, { person: KeyedPerson; added: boolean }>()
	const nameOf = (person: KeyedPerson) => `${person.id}/${person.fingerprint}`

	chain.forEach((epoch, index) => {
		if (start < 0 || index < start) return
		const [owner] = epoch.members
		const ownerSigned = owner?.id === epoch.signer_id
		// Whoever a doubted key added stays behind, so removing that key clears nothing.
		if (ownerSigned && isPinned(pins, owner))
			for (const [name, { person, added }] of doubts)
				if (!added && absentFrom(epoch.members, [person]).length > 0)
					doubts.delete(name)

		const newcomers = absentFrom(
			chain[index - 1]?.members ?? [],
			epoch.members
		)
		for (const person of epoch.members)
			if (person.id !== me.id && trustOf(pins, person) === 'changed')
				doubts.set(nameOf(person), {
					person,
					added:
						doubts.get(nameOf(person))?.added === true ||
						(person === owner && newcomers.length > 0)
				})
	})
	return [...doubts.values()].map(doubt => doubt.person)
}

/**
 * The group's name at each epoch. Only a pinned owner changes it. Another member
 * can only tell it to someone who lost it in a key reset.
 */
export function namesOf(chain: readonly Epoch[], pins: PinList) {
	let name = ''
	return chain.map(epoch => {
		const signer = signerOf(epoch)
		const mayName = !name || signer === epoch.members[0]
		if (epoch.name && mayName && isPinned(pins, signer)) name = epoch.name
		return name
	})
}
