import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest'

import { fromUtf8 } from '@/libs/bytes'
import { selectContacts } from '@/store/contacts/contacts.selectors'
import { selectThreads } from '@/store/threads/threads.selectors'

import { loginFor } from '../../dev/logins'
import { signIn, startClient, stopClients } from '../support/client'
import { documentOf, textOf } from '../support/documents'
import { startServer } from '../support/server'
import { messagesOf, settle, textsOf } from '../support/threads'
import { LONG_LEASE, releaseNames, restoreDisk, restoreServer } from './release'

const server = await startServer()
afterEach(stopClients)
afterAll(() => server.stop())

const FAMILY = [
	'Friday at eleven',
	expect.stringContaining('deleted'),
	'Bis dann, 再见'
]

const titled = (client, title) =>
	Object.keys(client.state.documents.entities)
		.map(id => documentOf(client, id))
		.find(document => document?.title === title)
const threadCalled = (client, title) =>
	selectThreads(client.state).find(thread => thread.title === title).id

async function expectLease(client, title) {
	const { id, versions } = titled(client, title)
	expect(await textOf(client, id, 1)).toBe('A first draft')
	expect(await textOf(client, id, 2)).toBe(LONG_LEASE)
	expect(
		fromUtf8(await client.session.files.thumbnail(id, versions[0]))
	).toContain('<page>')
}

describe.each(releaseNames())('what release %s stored', release => {
	beforeEach(() => restoreServer(server, release))

	it.each([
		['Ann', 'Bob'],
		['Bob', 'Ann']
	])('opens on a new device of %s', async (name, other) => {
		const client = await signIn(server, loginFor(name))
		await expectLease(client, 'Lease')
		const family = threadCalled(client, 'Family')
		expect(await textsOf(client, family)).toEqual(FAMILY)
		expect((await messagesOf(client, family))[0]).toMatchObject({
			edited: true,
			pinned: true,
			reactions: [{ emoji: '👍' }]
		})
		expect(await textsOf(client, threadCalled(client, other))).toEqual([
			'Shared 1 document',
			'Asked for 2 documents'
		])
		expect(client.state.sync).toMatchObject({
			diverged: false,
			problem: null
		})
	})

	it('opens offline from the device’s cache', async () => {
		const ann = await startClient(server, {
			disk: await restoreDisk(server, release),
			online: false
		})
		await expectLease(ann, 'Signed lease')
		expect(await textsOf(ann, threadCalled(ann, 'Family'))).toEqual([
			...FAMILY,
			'Written on the train'
		])
		expect(selectContacts(ann.state)).toMatchObject([
			{ display_name: 'Bob', verified: true },
			{ display_name: 'Cy', verified: false }
		])
		expect(Object.values(ann.state.messageDrafts.entities)).toEqual([
			{ text: 'Half a thought' }
		])
	})

	it('sends what the device had queued, and saves its unfinished PDF', async () => {
		const login = loginFor('Ann')
		const ann = await startClient(server, {
			disk: await restoreDisk(server, release)
		})
		// Its tokens were signed by the server that recorded it.
		await expect.poll(() => ann.gate.phase).toBe('signedOut')
		await ann.account.signIn({ ...login, server: server.url })
		await ann.account.unlock(login.passphrase)
		await ann.session.scan.save({})

		const bob = await signIn(server, loginFor('Bob'))
		await settle(ann, bob)
		expect(ann.state.outbox.items).toEqual([])
		expect(await textOf(ann, titled(ann, 'Passport').id)).toMatch(
			/^%PDF[^]*<page>/
		)
		await expectLease(bob, 'Signed lease')
		expect(await textOf(bob, titled(bob, 'Receipt').id)).toBe('Receipt')
		expect(await textsOf(bob, threadCalled(bob, 'Family'))).toEqual([
			...FAMILY,
			'Written on the train'
		])
	})
})
