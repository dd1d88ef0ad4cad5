import { routes } from '@waxfold/protocol'
import { expect, test } from 'vitest'

import {
	createAccount,
	openSocket,
	randomBase64,
	randomEmail,
	request
} from '../support/api'
import { peerOf, serverForTest } from './use-server'

const statusesOf = async (times, call) =>
	(
		await Promise.all(
			Array.from({ length: times }, (_, index) => call(index))
		)
	)
		.map(reply => reply.status)
		.sort()

const from = ip => ({ 'x-forwarded-for': ip })

test('wrong passwords are counted across servers, and lock out only their source', async () => {
	const server = await serverForTest({ TRUST_PROXY: 'loopback' })
	const servers = [server, await peerOf(server)]
	const { email, password } = await createAccount(server)
	const signIn = (at, password, ip) =>
		request(at, routes.signIn, {
			body: { email, password },
			headers: from(ip)
		})

	expect(
		await statusesOf(12, index =>
			signIn(servers[index % 2], randomBase64(32), '192.0.2.1')
		)
	).toEqual([...Array(10).fill(401), 429, 429])
	const refused = await signIn(server, password, '192.0.2.1')
	expect(refused.body).toMatchObject({
		code: 'rate_limited',
		message: expect.stringMatching(
			/^Too many wrong passwords. Try again in 1\d minutes/
		)
	})
	expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(600)
	expect((await signIn(server, password, '192.0.2.2')).status).toBe(200)
})

test('right passwords are not counted', async () => {
	const ann = await createAccount(await serverForTest())
	for (let times = 0; times < 12; times++)
		expect((await ann.signIn()).scope).toBe('full')
})

test.each([
	[
		'a forwarded address, without TRUST_PROXY',
		{},
		index => `192.0.2.${index}`
	],
	[
		'another address in one IPv6 network',
		{ TRUST_PROXY: 'loopback' },
		index => `2001:db8::${index}`
	]
])('%s is no way round a limit', async (_way, settings, address) => {
	const server = await serverForTest(settings)
	const body = { email: randomEmail(), password: randomBase64(32) }
	expect(
		await statusesOf(11, index =>
			request(server, routes.signIn, {
				body,
				headers: from(address(index))
			})
		)
	).toContain(429)
})

test.each([
	['mail to one address', 'mailPasswordCode', 1, 204, email => ({ email })],
	[
		'mail from one address',
		'mailSignUpCode',
		9,
		204,
		() => ({ email: randomEmail() })
	],
	[
		'wrong codes for one address',
		'checkSignUpCode',
		1,
		400,
		email => ({ email, code: '123456' })
	],
	[
		'wrong codes from one address',
		'checkSignUpCode',
		5,
		400,
		() => ({ email: randomEmail(), code: '123456' })
	],
	['look-ups', 'findPerson', 3, 200, email => ({ email })],
	['invitations', 'invite', 1, 204, () => ({ email: randomEmail() })]
])('there is a limit on %s', async (_what, name, allowed, status, bodyFor) => {
	const ann = await createAccount(
		await serverForTest({ RATE_LIMIT_FACTOR: 0.01 })
	)
	const email = randomEmail()
	expect(
		await statusesOf(allowed + 1, () =>
			ann.request(routes[name], { body: bodyFor(email) })
		)
	).toEqual([...Array(allowed).fill(status), 429])
})

test('there are limits on sockets, by user and by address', async () => {
	const server = await serverForTest({ RATE_LIMIT_FACTOR: 1 / 3000 })
	const { access_token } = await createAccount(server)
	expect((await openSocket(server, access_token)).types()).toEqual(['ready'])
	expect(await (await openSocket(server, access_token)).closed).toBe(1013)
	await expect(openSocket(server)).rejects.toThrow('429')
})
