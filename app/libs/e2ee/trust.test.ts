import { expect, it } from 'vitest'

import { followsFrom, mergePins, trustOf, withAccepted } from './trust'

const ann = { id: 'ann', email: 'ann@example.org', fingerprint: 'first' }
const reset = { ...ann, fingerprint: 'second' }
const bob = { id: 'bob', email: 'bob@example.org', fingerprint: 'third' }
const listOf = (...people) => people.reduce(withAccepted, {})

it.each([
	['the pinned key', ann, 'accepted'],
	['a stranger', bob, 'unseen'],
	['a new key', reset, 'changed'],
	['a pinned address under a new id', { ...ann, id: 'twin' }, 'changed'],
	['a pinned id under a new address', { ...ann, email: bob.email }, 'changed']
])('judges %s', (_case, person, trust) => {
	expect(trustOf(listOf(ann), person)).toBe(trust)
})

it.each([reset, { ...reset, id: 'twin' }])(
	'retires the old key and its verified mark on accepting %o',
	person => {
		const pins = withAccepted(
			{ ann: { ...listOf(ann).ann, verified: true } },
			person
		)
		expect([trustOf(pins, ann), trustOf(pins, person)]).toEqual([
			'earlier',
			'accepted'
		])
		expect(Object.values(pins).some(pin => pin.verified)).toBe(false)
	}
)

it('knows a later list from an older or forked one', () => {
	expect(followsFrom(listOf(ann, reset, bob), listOf(ann))).toBe(true)
	expect(followsFrom(listOf(ann), listOf(ann, reset))).toBe(false)
	expect(followsFrom(listOf(bob), listOf(ann))).toBe(false)
})

it('joins two forks into a list that follows from both, with the newest key current', () => {
	const forks = [listOf(ann, reset), listOf(ann, bob)]
	for (const merged of [
		mergePins(...forks),
		mergePins(...forks.toReversed())
	]) {
		expect(forks.map(fork => followsFrom(merged, fork))).toEqual([
			true,
			true
		])
		expect(trustOf(merged, reset)).toBe('accepted')
	}
})
