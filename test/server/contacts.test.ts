import { routes } from '@waxfold/protocol'
import { expect, test } from 'vitest'

import { createAccount, openSocket, randomEmail } from '../support/api'
import { refusal, serverForFile } from './use-server'

const server = await serverForFile()
const body = { fingerprint_verified: true }

async function listsOf(account) {
	const { contacts, blocked } = await account.succeed(routes.listContacts)
	return {
		contacts: contacts.map(({ person }) => person.id),
		blocked: blocked.map(person => person.id)
	}
}

test('a look-up takes the exact address, and shows only the public part of an account', async () => {
	const [ann, bob] = [
		await createAccount(server),
		await createAccount(server)
	]
	const find = async email =>
		(await ann.succeed(routes.findPerson, { body: { email } })).person
	const { public_key, signing_key } = bob.identity
	expect(await find(` ${bob.email.toUpperCase()}`)).toEqual({
		...bob.user,
		public_key,
		signing_key
	})
	expect(await find('%@example.org')).toBeNull()
})

test('a person is a contact or blocked, never both', async () => {
	const [ann, { id }] = [
		await createAccount(server),
		await createAccount(server)
	]
	await ann.succeed(routes.putContact, { params: { id }, body })
	expect(await listsOf(ann)).toEqual({ contacts: [id], blocked: [] })
	await ann.succeed(routes.block, { params: { id } })
	expect(await listsOf(ann)).toEqual({ contacts: [], blocked: [id] })
	await ann.succeed(routes.unblock, { params: { id } })
	expect(await listsOf(ann)).toEqual({ contacts: [], blocked: [] })
})

test('neither oneself nor nobody can be a contact', async () => {
	const ann = await createAccount(server)
	const add = id => ann.request(routes.putContact, { params: { id }, body })
	expect(await add(ann.id)).toMatchObject(refusal('invalid'))
	expect(await add(crypto.randomUUID())).toMatchObject(refusal('not_found'))
})

test('an invited person who joins becomes a contact, and the inviter is told', async () => {
	const ann = await createAccount(server)
	const socket = await openSocket(server, ann.access_token)
	const email = randomEmail()
	await ann.succeed(routes.invite, { body: { email } })
	expect(server.mail.at(-1)).toMatchObject({
		to: email,
		text: expect.stringContaining(ann.email)
	})

	const { id } = await createAccount(server, email)
	expect((await listsOf(ann)).contacts).toEqual([id])
	await expect.poll(socket.types).toContain('contacts.changed')
	await expect
		.poll(() => server.mail.at(-1))
		.toMatchObject({ to: ann.email, text: expect.stringContaining(email) })
})

test('a deleted account leaves the lists of others, who are told', async () => {
	const [ann, bob] = [
		await createAccount(server),
		await createAccount(server)
	]
	await ann.succeed(routes.putContact, { params: { id: bob.id }, body })
	const socket = await openSocket(server, ann.access_token)
	await bob.succeed(routes.deleteAccount, {
		body: { password: bob.password }
	})
	await expect.poll(socket.types).toContain('contacts.changed')
	expect((await listsOf(ann)).contacts).toEqual([])
})
