import { afterAll, afterEach, expect, it } from 'vitest'

import {
	selectBlocked,
	selectContacts
} from '@/store/contacts/contacts.selectors'

import { befriend, signIn, signUp, stopClients } from '../support/client'
import { startServer } from '../support/server'

const server = await startServer()
afterEach(stopClients)
afterAll(() => server.stop())

const people = (...names) =>
	Promise.all(names.map(name => signUp(server, name)))
const contactsOf = client => expect.poll(() => selectContacts(client.state))

it('finds a person only by their whole address', async () => {
	const [ann, bob] = await people('Ann', 'Bob')
	const { find } = ann.session.contacts
	expect(await find(` ${bob.me.email.toUpperCase()}`)).toEqual(bob.me)
	expect(await find(bob.me.email.slice(1))).toBeNull()
	await expect(find(ann.me.email)).rejects.toThrow('your own address')
})

it('loses no pin when two devices add people at once', async () => {
	const [ann, bob, cy] = await people('Ann', 'Bob', 'Cy')
	const second = await signIn(server, ann.login)
	await Promise.all([befriend(ann, bob), befriend(second, cy)])
	for (const device of [ann, second]) {
		await contactsOf(device).toMatchObject([
			{ id: bob.me.id, changed: false },
			{ id: cy.me.id, changed: false }
		])
		expect(device.state.sync.diverged).toBe(false)
	}
})

it('carries a mark made offline to other devices, and clears it with a new key', async () => {
	const [ann, bob] = await people('Ann', 'Bob')
	await befriend(ann, bob)
	const second = await signIn(server, ann.login)
	ann.wire.setOnline(false)
	await ann.session.contacts.setVerified(bob.me, true)
	expect(selectContacts(ann.state)).toMatchObject([{ verified: true }])
	ann.wire.setOnline(true)
	await contactsOf(second).toMatchObject([{ verified: true }])
	await ann.drained()

	await bob.account.mailKeyResetCode(bob.login.password)
	await bob.account.resetKeys({
		...bob.login,
		code: await server.codeFor(bob.login.email)
	})
	await ann.session.sync.catchUp()
	await contactsOf(ann).toMatchObject([{ changed: true, verified: false }])
	await ann.session.pins.accept(bob.me)
	await contactsOf(second).toMatchObject([
		{ fingerprint: bob.me.fingerprint, changed: false, verified: false }
	])
})

it('moves a blocked person out of the contacts, and back on adding them', async () => {
	const [ann, bob] = await people('Ann', 'Bob')
	await befriend(ann, bob)
	const second = await signIn(server, ann.login)
	const counts = () =>
		expect.poll(() =>
			[selectContacts, selectBlocked].map(
				select => select(second.state).length
			)
		)
	await ann.session.contacts.block(bob.me)
	await counts().toEqual([0, 1])
	await ann.session.contacts.add(bob.me)
	await counts().toEqual([1, 0])
	await ann.session.contacts.remove(bob.me)
	await counts().toEqual([0, 0])
})
