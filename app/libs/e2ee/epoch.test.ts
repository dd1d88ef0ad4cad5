import { directThreadId, epochFault } from '@waxfold/protocol'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { loginFor } from '../../../dev/logins'
import {
	ciphers,
	forgeEpoch,
	inventPerson,
	newClientId
} from '../../../test/support/forgery'
import account from '../../../test/vectors/envelope.json'
import vector from '../../../test/vectors/threads.json'
import { extendChain } from './epoch'
import { unacceptedKeys } from './epoch-trust'
import { loadIdentity } from './identity'
import { IntegrityError } from './integrity'
import { openMessage, sealMessage } from './message'
import { openSecrets } from './passphrase'
import { withAccepted } from './trust'

const { email, passphrase } = loginFor('Vector')
const reader = await loadIdentity(
	ciphers,
	await openSecrets(ciphers, email, passphrase, account.sealed_secrets)
)
const extend = (known, records) =>
	extendChain(ciphers, reader, vector.thread_id, known, records)
const chain = await extend([], vector.epochs)
const [owner, me] = chain[0].members
const seeded = { seed: 20270107, numRuns: 80 }

function flipped(base64, bit) {
	const bytes = Buffer.from(base64, 'base64')
	bytes[(bit >> 3) % bytes.length] ^= 1 << (bit & 7)
	return bytes.toString('base64')
}

describe('fixed vectors, made with node:crypto alone', () => {
	it('opens a chain and its messages', async () => {
		expect(chain.map(epoch => epoch.name)).toEqual(vector.names)
		expect(
			await Promise.all(
				vector.messages.map(message =>
					openMessage(ciphers, chain, message)
				)
			)
		).toMatchObject(vector.contents)
	})

	it('derives a direct thread’s id from either side', () => {
		expect(directThreadId(owner.id, me.id)).toBe(vector.direct_thread_id)
		expect(directThreadId(me.id, owner.id)).toBe(vector.direct_thread_id)
	})
})

describe('an epoch', () => {
	it('is rejected with any bit flipped', () =>
		fc.assert(
			fc.asyncProperty(fc.noBias(fc.nat()), async bit => {
				await expect(
					extend([], [flipped(vector.epochs[0], bit)])
				).rejects.toThrow(IntegrityError)
			}),
			seeded
		))

	it('is rejected out of order, twice, or in another thread', async () => {
		await expect(extend([], [...vector.epochs].reverse())).rejects.toThrow(
			'does not follow'
		)
		await expect(extend(chain, [vector.epochs[1]])).rejects.toThrow(
			'does not follow'
		)
		await expect(
			extendChain(ciphers, reader, crypto.randomUUID(), [], vector.epochs)
		).rejects.toThrow('another thread')
	})

	it('cannot start a group under the id of a direct thread', async () => {
		const record = await forgeEpoch(
			reader,
			{ ...chain[0], number: 0, hash: null },
			{ thread_id: vector.direct_thread_id, members: [me, owner] }
		)
		await expect(
			extendChain(ciphers, reader, vector.direct_thread_id, [], [record])
		).rejects.toThrow('random id')
	})

	it('lets a member who is not first only drop people, never add or move one', () => {
		const people = [...'abcdef'].map(id => ({
			id,
			email: `${id}@example.org`
		}))
		const before = { ...chain[0], members: people.slice(0, 4) }
		fc.assert(
			fc.property(
				fc.shuffledSubarray(people, { minLength: 2, maxLength: 4 }),
				members => {
					const epoch = {
						...chain[1],
						members,
						signer_id: members[1].id
					}
					const kept = before.members.filter(member =>
						members.includes(member)
					)
					expect(epochFault(before, epoch) === null).toBe(
						members.every((member, place) => member === kept[place])
					)
				}
			),
			{ ...seeded, numRuns: 1000 }
		)
	})
})

describe('a message', () => {
	it('opens as it was written', () =>
		fc.assert(
			fc.asyncProperty(
				fc.string({ unit: 'binary' }),
				fc.boolean(),
				async (text, silent) => {
					const content = { seen: 2, body: { type: 'text', text } }
					const sealed = await sealMessage(
						ciphers,
						reader,
						chain[1],
						{ client_id: newClientId(), silent },
						content
					)
					expect(
						await openMessage(ciphers, chain, {
							...sealed,
							sender_id: me.id,
							number: 3
						})
					).toMatchObject(content)
				}
			),
			seeded
		))

	it('is rejected with any bit flipped', () =>
		fc.assert(
			fc.asyncProperty(
				fc.constantFrom('iv', 'ciphertext'),
				fc.noBias(fc.nat()),
				async (field, bit) => {
					const [message] = vector.messages
					await expect(
						openMessage(ciphers, chain, {
							...message,
							[field]: flipped(message[field], bit)
						})
					).rejects.toThrow(IntegrityError)
				}
			),
			seeded
		))

	it.each([
		{ silent: true },
		{ sender_id: me.id },
		{ client_id: 'another' },
		{ number: 2 },
		{ number: 2, key_epoch: 2 }
	])('is rejected when the server changes it to %j', change =>
		expect(
			openMessage(ciphers, chain, { ...vector.messages[0], ...change })
		).rejects.toThrow(IntegrityError)
	)
})

it('doubts a retired key that comes back after its successor', async () => {
	const { me: renewed } = await inventPerson(owner)
	const pins = [me, owner, renewed].reduce(withAccepted, {})
	const steps = [owner, renewed, owner].map(first => ({
		members: [first, me],
		signer_id: owner.id
	}))
	expect(unacceptedKeys(steps.slice(0, 2), pins, me)).toEqual([])
	expect(unacceptedKeys(steps, pins, me)).toEqual([owner])
})
