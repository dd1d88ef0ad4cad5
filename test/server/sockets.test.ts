import { SOCKET_UNAUTHORIZED, routes } from '@waxfold/protocol'
import { expect, onTestFinished, test } from 'vitest'

import { createAccount, openSocket, request, succeed } from '../support/api'
import { startRelay } from '../support/relay'
import { peerOf, serverForFile } from './use-server'

const server = await serverForFile()
const news = socket => socket.events.filter(event => event.type !== 'ready')

test('a socket must sign in with its first frame', async () => {
	const silent = await openSocket(server)
	silent.say({ type: 'ping' })
	for (const socket of [silent, await openSocket(server, 'not a token')]) {
		expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED)
		expect(socket.events).toEqual([])
	}
})

test('a socket takes a refreshed token, but not someone else’s', async () => {
	const ann = await createAccount(server)
	const socket = await openSocket(server, ann.access_token)
	const { access_token } = await succeed(server, routes.refresh, {
		body: { refresh_token: ann.refresh_token }
	})
	socket.say({ type: 'auth', token: access_token })
	socket.say({ type: 'ping' })
	await expect.poll(socket.types).toEqual(['ready', 'pong'])

	socket.say({
		type: 'auth',
		token: (await createAccount(server)).access_token
	})
	expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED)
})

test('events of any size reach only their user, once and in order, on every server', async () => {
	const peer = await peerOf(server)
	const [ann, bob] = [
		await createAccount(server),
		await createAccount(server)
	]
	const anns = await Promise.all(
		[server, peer].map(at => openSocket(at, ann.access_token))
	)
	const bobs = await openSocket(peer, bob.access_token)
	const events = [
		'a',
		'a',
		'x'.repeat(50_000),
		'\t\n"\\ é😀'.repeat(3000),
		'z'
	].map(text => ({ type: 'account.changed', text }))

	for (const event of events) server.services.events.publish([ann.id], event)
	server.services.events.publish([bob.id], { type: 'contacts.changed' })
	for (const socket of anns)
		await expect.poll(() => news(socket)).toEqual(events)
	await expect.poll(() => news(bobs)).toEqual([{ type: 'contacts.changed' }])
})

test('a server that was cut off trusts no old answer, and every socket is told to catch up', async () => {
	const line = await startRelay(server.env.DATABASE_URL)
	onTestFinished(line.stop)
	const peer = await peerOf(server, { DATABASE_URL: line.url })
	peer.showErrors = false
	const [ann, bob] = [
		await createAccount(server),
		await createAccount(server)
	]
	const anns = await openSocket(peer, ann.access_token)
	const bobs = await Promise.all(
		[server, peer].map(at => openSocket(at, bob.access_token))
	)
	const readiness = async () => (await fetch(`${peer.url}/ready`)).status
	const annsStatus = async () =>
		(await request(peer, routes.getProfile, { token: ann.access_token }))
			.status

	line.cut()
	await ann.succeed(routes.signOut)
	expect([await readiness(), await annsStatus()]).toEqual([503, 503])
	expect((await fetch(`${peer.url}/health`)).status).toBe(200)

	for (const socket of bobs) socket.events.length = 0
	line.mend()
	await expect.poll(readiness).toBe(200)
	expect(await annsStatus()).toBe(401)
	expect(await anns.closed).toBe(SOCKET_UNAUTHORIZED)
	for (const socket of bobs)
		await expect.poll(socket.types).toContain('ready')
})
