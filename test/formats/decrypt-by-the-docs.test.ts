import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { loginFor } from '../../dev/logins'
import { startServer } from '../support/server'
import { decryptAccount } from './decrypt-by-the-docs'
import { LONG_LEASE, releaseNames, restoreServer } from './release'

const server = await startServer()
afterAll(() => server.stop())

const decrypt = (name, changes = {}) =>
	decryptAccount({
		...loginFor(name),
		sql: server.sql,
		blobFolder: server.blobs.dir,
		...changes
	})

const names = people => people.map(person => person.display_name)
const epochsOf = ({ epochs }, kind) =>
	epochs.filter(epoch => epoch.kind === kind)
const bodiesOf = ({ messages }) => messages.map(message => message.body)

describe.each(releaseNames())('release %s, read by the docs', release => {
	let ann, bob, cy
	const idOf = name =>
		Object.values(ann.pins).find(pin => pin.display_name === name).id

	beforeAll(async () => {
		await restoreServer(server, release)
		ann = await decrypt('Ann')
		bob = await decrypt('Bob')
		cy = await decrypt('Cy')
	})

	it('needs the passphrase', () =>
		expect(decrypt('Ann', { passphrase: 'a guess' })).rejects.toThrow(
			'unable to authenticate'
		))

	it('has the pins', () => {
		const marks = Object.values(ann.pins).map(pin => [
			pin.email,
			pin.verified
		])
		expect(Object.fromEntries(marks)).toEqual({
			'ann@example.org': expect.any(Boolean),
			'bob@example.org': true,
			'cy@example.org': false
		})
	})

	it('has every version, for the owner and the holder only', () => {
		for (const { documents } of [ann, bob]) {
			expect(documents).toMatchObject([{ title: 'Lease' }])
			const [{ versions }] = documents
			expect(versions.map(({ blob }) => blob.toString())).toEqual([
				'A first draft',
				LONG_LEASE
			])
			expect(versions[0].thumbnail.toString()).toContain('<page>')
		}
		expect(cy.documents).toEqual([])
	})

	it('has the same share in the holder list and the grant', () => {
		const [{ thread_id }] = epochsOf(ann, 'direct')
		const shares = [{ thread_id, permission: 'download', expires_at: null }]
		const { id, fingerprint } = ann.pins[idOf('Bob')]
		expect(bob.documents[0].grant).toEqual(shares)
		expect(ann.documents[0].holders).toEqual([
			{ user_id: id, fingerprint, shares }
		])
	})

	it('has the group’s chain, which ends for a removed member', () => {
		const [first, second] = epochsOf(bob, 'group')
		expect(first).toMatchObject({ name: 'Family', previous: null })
		expect(names(first.members)).toEqual(['Ann', 'Bob', 'Cy'])
		expect(second).toMatchObject({
			name: 'Family',
			previous: first.hash,
			after: first.messages.at(-1).number,
			removed: [idOf('Cy')]
		})
		expect(names(second.members)).toEqual(['Ann', 'Bob'])
		expect(cy.epochs).toEqual([first])
	})

	it('has the group’s messages, without the deleted one', () => {
		const epochs = epochsOf(bob, 'group')
		const [{ id, number }] = epochs[0].messages
		const target = { id, number }
		expect(epochs.flatMap(bodiesOf)).toMatchObject([
			{ type: 'text', text: 'Friday at ten' },
			{ type: 'edit', target, text: 'Friday at eleven' },
			{ type: 'pin', target, pinned: true },
			{ type: 'delete', target: { number: number + 1 } },
			{ type: 'react', target, emoji: '👍' },
			{ type: 'text', text: 'Bis dann, 再见' }
		])
	})

	it('has the cards of the direct thread', () => {
		expect(epochsOf(bob, 'direct').flatMap(bodiesOf)).toMatchObject([
			{ type: 'share', documents: [{ title: 'Lease' }] },
			{ type: 'request', lines: ['Passport', 'Payslip'] }
		])
	})
})
