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

type Step = Pick<Epoch, 'members' | 'signer_id'>

/** A key never accepted, or a retired one that comes back after its successor. */
function isDoubtful(pins: PinList, person: KeyedPerson, past: readonly Step[]) {
	const pin = pins[person.id]
	const trust = trustOf(pins, person)
	return trust === 'earlier' && pin && pin.fingerprint !== person.fingerprint
		? past.some(step => lists(step, pin))
		: trust === 'changed'
}

/**
 * The keys that the last epoch lists or follows from, and that the user has not
 * accepted, oldest first. Nothing is sent while there are any.
 */
export function unacceptedKeys(
	chain: readonly Step[],
	pins: PinList,
	me: KeyedPerson
) {
	const doubts = new Map<string, { person: KeyedPerson; added: boolean }>()
	const past: Step[] = []
	for (const step of chain) {
		// An identity starts with an empty pin list, so it cannot judge what came before it.
		if (past.length === 0 && !lists(step, me)) continue
		const [owner] = step.members

		// Whoever a doubted key added stays behind, so removing that key clears nothing.
		if (
			owner?.id === step.signer_id &&
			isPinned(pins, owner) &&
			!isDoubtful(pins, owner, past)
		)
			for (const [name, { person, added }] of doubts)
				if (!added && !step.members.some(({ id }) => id === person.id))
					doubts.delete(name)

		for (const person of step.members) {
			if (person.id === me.id || !isDoubtful(pins, person, past)) continue
			const name = `${person.id}/${person.fingerprint}`
			const adds =
				person.id === step.signer_id &&
				absentFrom(past.at(-1)?.members ?? [], step.members).length > 0
			doubts.set(name, {
				person,
				added: adds || doubts.get(name)?.added === true
			})
		}
		past.push(step)
	}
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
