import { SOCKET_UNAUTHORIZED, routes } from '@waxfold/protocol'
import { describe, expect, test, vi } from 'vitest'

import {
	createAccount,
	openSocket,
	randomBase64,
	request
} from '../support/api'
import { peerOf, refusal, serverForFile, serverForTest } from './use-server'

const server = await serverForFile()
const refresh = ({ refresh_token }) =>
	request(server, routes.refresh, { body: { refresh_token } })
const next = async tokens => (await refresh(tokens)).body
const statusWith = async (token, at = server) =>
	(await request(at, routes.getProfile, { token })).status

test('a wrong password is 401 at sign-in, and 403 once signed in', async () => {
	const ann = await createAccount(server)
	const body = { email: ann.email, password: randomBase64(32) }
	expect(await request(server, routes.signIn, { body })).toMatchObject({
		status: 401,
		...refusal('wrong_password')
	})
	expect(await ann.request(routes.deleteAccount, { body })).toMatchObject({
		status: 403,
		...refusal('forbidden')
	})
})

test('the database holds Argon2id of the password', async () => {
	const { id } = await createAccount(server)
	const [{ password_hash }] = await server.sql(
		'select password_hash from users where id = $1',
		[id]
	)
	expect(password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/)
})

describe('an access token', () => {
	test('is refused if it is altered, unsigned or a refresh token', async () => {
		const [ann, bob] = [
			await createAccount(server),
			await createAccount(server)
		]
		const [header, , signature] = ann.access_token.split('.')
		const [, claims] = bob.access_token.split('.')
		const unsigned = Buffer.from('{"alg":"none"}').toString('base64url')
		for (const token of [
			`${header}.${claims}.${signature}`,
			`${unsigned}.${claims}.`,
			ann.refresh_token
		])
			expect(await statusWith(token)).toBe(401)
		expect(
			await refresh({ refresh_token: ann.access_token })
		).toMatchObject(refusal('unauthorized'))
	})

	test('is looked up in the database only once', async () => {
		const { access_token } = await createAccount(server)
		const query = vi.spyOn(server.db.$client, 'query')
		for (let times = 0; times < 3; times++)
			await server.services.signIns.authenticate(access_token)
		expect(query).toHaveBeenCalledTimes(1)
		query.mockRestore()
	})

	test('expires, on its socket too', async () => {
		const server = await serverForTest({ ACCESS_TOKEN_SECONDS: 2 })
		const { access_token } = await createAccount(server)
		const socket = await openSocket(server, access_token)
		expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED)
		await expect.poll(() => statusWith(access_token, server)).toBe(401)
	})
})

describe('a refresh token', () => {
	test('can be spent again while its replies are lost, in any order', async () => {
		const ann = await createAccount(server)
		await next(ann)
		const received = await next(ann)
		await next(ann)
		expect(await statusWith((await next(received)).access_token)).toBe(200)
	})

	test('ends its sign-in, and no other, if it returns after its successor was spent', async () => {
		const ann = await createAccount(server)
		const otherDevice = await ann.signIn()
		const newest = await next(await next(ann))
		expect(await statusWith(newest.access_token)).toBe(200)

		expect(await refresh(ann)).toMatchObject(refusal('unauthorized'))
		expect(await statusWith(newest.access_token)).toBe(401)
		expect(await refresh(newest)).toMatchObject(refusal('unauthorized'))
		expect(await statusWith(otherDevice.access_token)).toBe(200)
	})

	test('that two holders spend ends its sign-in when both go on', async () => {
		const ann = await createAccount(server)
		const [first, second] = [await next(ann), await next(ann)]
		const ahead = await next(first)
		expect(await refresh(second)).toMatchObject(refusal('unauthorized'))
		expect(await refresh(ahead)).toMatchObject(refusal('unauthorized'))
	})

	test('that is newer than a restored database still works', async () => {
		const ann = await createAccount(server)
		const newest = await next(await next(await next(ann)))
		await server.sql(
			'update sign_ins set generation = 0, refresh_hash = null where user_id = $1',
			[ann.id]
		)
		expect((await refresh(newest)).status).toBe(200)
	})
})

test('signing out ends that sign-in on every server, sockets included', async () => {
	const peer = await peerOf(server)
	const ann = await createAccount(server)
	const otherDevice = await ann.signIn()
	const sockets = await Promise.all(
		[server, peer].map(at => openSocket(at, ann.access_token))
	)

	await ann.succeed(routes.signOut)
	expect(await statusWith(ann.access_token)).toBe(401)
	for (const socket of sockets)
		expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED)
	expect(await statusWith(ann.access_token, peer)).toBe(401)
	expect(await refresh(ann)).toMatchObject(refusal('unauthorized'))
	expect(await statusWith(otherDevice.access_token, peer)).toBe(200)
})
