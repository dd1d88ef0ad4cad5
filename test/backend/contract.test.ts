import { routes } from '@waxfold/protocol'
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest'

import { sourceOf, toUtf8 } from '@/libs/bytes'
import { selectDocument } from '@/store/documents/documents.selectors'

import { befriend, signIn, signUp, stopClients } from '../support/client'
import { startServer } from '../support/server'
import {
	directThread,
	fetchThread,
	say,
	settle,
	textsOf
} from '../support/threads'
import { memoryBackend } from './memory-backend'

const FILE = toUtf8('The rent is due monthly.')
const THUMBNAIL = toUtf8('A small picture')

async function twoContacts(server) {
	const people = await Promise.all(
		['Ann', 'Ben'].map(name => signUp(server, name, server.connect?.()))
	)
	await befriend(...people)
	return people
}

async function saveLease({ session, drained }) {
	const documentId = crypto.randomUUID()
	await session.uploads.save({
		documentId,
		versionId: crypto.randomUUID(),
		title: 'Lease',
		fileName: 'lease.txt',
		file: sourceOf(FILE),
		thumbnail: { jpeg: THUMBNAIL }
	})
	await drained()
	return documentId
}

const nextEvent = (client, type) =>
	new Promise(resolve => client.session.realtime.on(type, resolve))

afterEach(stopClients)

describe.each([
	['the real server', startServer],
	['the in-memory backend', memoryBackend]
])('%s', (_name, start) => {
	let server
	beforeAll(async () => void (server = await start()))
	afterAll(() => server.stop?.())

	test('gives a new device the keys and the contacts, but not for a wrong password', async () => {
		const [ann, ben] = await twoContacts(server)
		const { session } = await signIn(server, ann.login, server.connect?.())

		expect(session.me).toEqual(ann.me)
		expect(await session.api.call(routes.listContacts, {})).toMatchObject({
			contacts: [
				{ person: { id: ben.me.id }, fingerprint_verified: false }
			],
			blocked: []
		})
		await expect(
			signIn(
				server,
				{ ...ann.login, password: 'not the password' },
				server.connect?.()
			)
		).rejects.toMatchObject({ status: 401, code: 'wrong_password' })
	})

	test('refreshes a token, and answers a lost compare-and-set with 412', async () => {
		const { api } = (await signUp(server, 'Ann', server.connect?.()))
			.session
		await api.tokens.replace(api.tokens.access())
		const body = await api.call(routes.getPins, {})
		await expect(api.call(routes.putPins, { body })).rejects.toMatchObject({
			status: 412,
			code: 'stale'
		})
	})

	test('numbers messages, delivers them live and counts what is unread', async () => {
		const [ann, ben] = await twoContacts(server)
		const id = await directThread(ann, ben)
		const delivery = nextEvent(ben, 'message.new')
		await say(ann, id, 'One', 'Two')

		expect((await delivery).message).toMatchObject({
			thread_id: id,
			number: 1
		})
		expect(await fetchThread(ben, id)).toMatchObject({
			key_epoch: 1,
			last_number: 2,
			unread: 2,
			invited_by: null,
			messages: [{ number: 1 }, { number: 2 }]
		})
		const receipt = nextEvent(ben, 'read')
		await ben.session.api.call(routes.markRead, {
			params: { id },
			body: { number: 2 }
		})
		expect(await receipt).toMatchObject({ user_id: ben.me.id, number: 2 })
		expect((await fetchThread(ben, id)).unread).toBe(0)
		await settle(ben)
		expect(await textsOf(ben, id)).toEqual(['One', 'Two'])
	})

	test('answers a repeated client_id with 409 and the stored message', async () => {
		const [ann, ben] = await twoContacts(server)
		const id = await directThread(ann, ben)
		await say(ann, id, 'Paid')
		const [stored] = (await fetchThread(ann, id)).messages
		await expect(
			ann.session.api.call(routes.sendMessage, {
				params: { id },
				body: stored
			})
		).rejects.toMatchObject({ status: 409, code: 'duplicate', stored })
	})

	test('returns a shared file and its thumbnail until the share is revoked', async () => {
		const [ann, ben] = await twoContacts(server)
		const id = await saveLease(ann)
		const told = nextEvent(ben, 'share.new')
		await ann.session.shares.send({
			documentIds: [id],
			to: [ben.me],
			terms: { permission: 'view', expires_at: null }
		})
		await told
		const { current } = await ben.until(state => selectDocument(state, id))

		expect(await ben.session.files.read(id)).toEqual(FILE)
		await ben.session.api.call(
			routes.downloadThumbnail,
			{ params: { id: current.id } },
			{ file: 'thumbnail' }
		)
		expect(ben.disk.blobs.get('thumbnail')).toHaveLength(
			THUMBNAIL.length + 16
		)

		await ann.session.documents.revoke([id], { user_id: ben.me.id })
		await ann.drained()
		const { api } = ben.session
		await expect(
			api.call(routes.getDocument, { params: { id } })
		).rejects.toMatchObject({
			status: 403,
			code: 'revoked'
		})
		expect(
			await api.call(routes.listDocuments, {
				query: { after: 0, limit: 100 }
			})
		).toMatchObject({
			documents: [],
			gone: [{ id, proof: null }],
			next: null
		})
	})
})

describe('the in-memory backend’s faults', () => {
	const callsOf = (backend, name) =>
		backend.calls.filter(call => call === name)

	test.each([
		[401, 2],
		[409, 1],
		[500, 2]
	])(
		'after a %i a message is stored once, in %i tries',
		async (status, tries) => {
			const backend = memoryBackend()
			const [ann, ben] = await twoContacts(backend)
			const id = await directThread(ann, ben)
			backend.failNext('sendMessage', status)
			await say(ann, id, 'Paid')
			await settle(ann, ben)
			expect(await textsOf(ben, id)).toEqual(['Paid'])
			expect(callsOf(backend, 'sendMessage')).toHaveLength(tries)
		}
	)

	test.each([403, 413])(
		'after a %i an upload waits for Retry',
		async status => {
			const backend = memoryBackend()
			const ann = await signUp(backend, 'Ann', backend.connect())
			backend.failNext('uploadVersion', status)
			await saveLease(ann)
			expect(ann.state.outbox.items).toMatchObject([{ state: 'failed' }])
		}
	)

	test('nothing arrives while it is offline, and all does on a slow line', async () => {
		const backend = memoryBackend()
		const [ann, ben] = await twoContacts(backend)
		const id = await directThread(ann, ben)
		backend.setOnline(false)
		await ann.session.threads.say(id, 'Later')
		await ann.until(state => !state.sync.online)
		expect(callsOf(backend, 'sendMessage')).toEqual([])

		backend.delayMs = 20
		backend.setOnline(true)
		await settle(ann, ben)
		expect(await textsOf(ben, id)).toEqual(['Later'])
	})
})
