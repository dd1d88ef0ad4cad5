import type { Person, User } from '@waxfold/protocol'

import type { CryptoService } from './crypto.service'
import type { Identity } from './identity'
import type { Pin, PinList } from './pins'
import { publicIdentity } from './public-identity'

/** A person whose fingerprint this device computed itself. */
export interface KeyedPerson extends Person {
	fingerprint: string
}

export type Trust =
	| 'accepted'
	/** Once accepted: it verifies old records, and nothing new is wrapped for it. */
	| 'earlier'
	/** It authorises nothing until the user accepts it. */
	| 'changed'
	| 'unseen'

const everyFingerprint = (...pins: Pin[]) => [
	...new Set(
		pins.flatMap(pin => [...pin.earlier_fingerprints, pin.fingerprint])
	)
]

const covers = (later: Pin | undefined, pin: Pin) =>
	later !== undefined &&
	everyFingerprint(later, pin).length === everyFingerprint(later).length

export const withFingerprint = async <P extends Person>(
	crypto: CryptoService,
	person: P
) => ({
	...person,
	fingerprint: (await publicIdentity(crypto, person)).fingerprint
})

export const selfOf = (user: User, identity: Identity): KeyedPerson => ({
	...user,
	...identity.publicKeys,
	id: identity.userId,
	fingerprint: identity.fingerprint
})

export function trustOf(
	pins: PinList,
	{
		id,
		email,
		fingerprint
	}: Pick<KeyedPerson, 'id' | 'email' | 'fingerprint'>
): Trust {
	const pin = pins[id]
	if (!pin)
		return Object.values(pins).some(other => other.email === email)
			? 'changed'
			: 'unseen'
	if (pin.email !== email) return 'changed'
	if (pin.earlier_fingerprints.includes(fingerprint)) return 'earlier'
	return pin.fingerprint === fingerprint ? 'accepted' : 'changed'
}

/** Makes this the one current key of its id and of its e-mail address, unverified. */
export function withAccepted(pins: PinList, person: KeyedPerson): PinList {
	if (trustOf(pins, person) === 'accepted') return pins
	const { id, email, display_name, public_key, signing_key, fingerprint } =
		person
	const next = { ...pins }
	for (const pin of Object.values(pins))
		if (pin.id === id || pin.email === email)
			next[pin.id] = {
				...pin,
				verified: false,
				earlier_fingerprints: everyFingerprint(pin)
			}
	next[id] = {
		id,
		email,
		display_name,
		public_key,
		signing_key,
		fingerprint,
		verified: false,
		earlier_fingerprints:
			next[id]?.earlier_fingerprints.filter(
				earlier => earlier !== fingerprint
			) ?? []
	}
	return next
}

/** A list only ever gains fingerprints, so one that lacks any is older or a fork. */
export const followsFrom = (later: PinList, pins: PinList) =>
	Object.values(pins).every(pin => covers(later[pin.id], pin))

/** Joins two forks of a list. `preferred` wins, unless the other has moved on to a newer key. */
export function mergePins(other: PinList, preferred: PinList): PinList {
	const merged = { ...other }
	for (const pin of Object.values(preferred)) {
		const twin = other[pin.id]
		if (!twin || covers(pin, twin)) merged[pin.id] = pin
		else if (!covers(twin, pin))
			merged[pin.id] = {
				...pin,
				earlier_fingerprints: everyFingerprint(pin, twin).filter(
					earlier => earlier !== pin.fingerprint
				)
			}
	}
	return merged
}
