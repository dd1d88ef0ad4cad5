import { encodeContext, routes } from '@waxfold/protocol'
import { afterAll, afterEach, expect, it } from 'vitest'

import { fromBase64, toBase64 } from '@/libs/bytes'

import { signUp, startClient, stopClients } from '../support/client'
import { startServer } from '../support/server'

const server = await startServer()
afterEach(stopClients)
afterAll(() => server.stop())

/** A new device of `login`, at the passphrase screen of a server that rewrites one reply. */
async function newDevice(login, path, rewrite) {
	const device = await startClient(server)
	lie(device, path, rewrite)
	await device.account.signIn({ ...login, server: server.url })
	return device
}

function lie(client, path, rewrite) {
	client.wire.intercept = async (request, next) => {
		const reply = await next()
		return request.method === 'GET' && request.path === path
			? { ...reply, ...rewrite(reply.body) }
			: reply
	}
}

it('Dishonest server 2: a substituted own public key is passed over for the sealed one', async () => {
	const [ann, mallory] = await Promise.all([
		signUp(server, 'Ann'),
		signUp(server, 'Mallory')
	])
	const device = await newDevice(ann.login, '/me/keys', keys => ({
		body: { ...keys, ...mallory.session.identity.publicKeys }
	}))
	await device.account.unlock(ann.login.passphrase)
	expect(device.me).toEqual(ann.me)
})

it.each([
	['lowered iterations', () => ({ kdf_iterations: 1000 }), 'unsafe settings'],
	[
		'endless iterations',
		() => ({ kdf_iterations: 2 ** 31 - 1 }),
		'unsafe settings'
	],
	[
		'the sign-in salt',
		(_keys, email) => ({
			kdf_salt: toBase64(encodeContext(['password', email]))
		}),
		'unsafe settings'
	],
	[
		'altered secrets',
		keys => ({
			wrapped_private_key: toBase64(
				fromBase64(keys.wrapped_private_key).map(
					(byte, index) => byte ^ (index === 40)
				)
			)
		}),
		'Wrong passphrase'
	]
])(
	'Dishonest server 3: unlocking is refused with %s',
	async (_case, change, words) => {
		const { login } = await signUp(server, 'Ann')
		const device = await newDevice(login, '/me/keys', keys => ({
			body: { ...keys, ...change(keys, login.email) }
		}))
		await expect(device.account.unlock(login.passphrase)).rejects.toThrow(
			words
		)
		expect(device.session).toBeNull()
	}
)

it.each([
	[
		'missing',
		() => ({ status: 404, body: { code: 'not_found', message: 'None.' } })
	],
	[
		'offered under another revision',
		pins => ({ body: { ...pins, revision: 9 } })
	]
])(
	'Dishonest server 5: a pin list that is %s is an error, and is not started afresh',
	async (_case, rewrite) => {
		const [ann, bob] = await Promise.all([
			signUp(server, 'Ann'),
			signUp(server, 'Bob')
		])
		const device = await newDevice(ann.login, '/me/pins', rewrite)
		await device.account.unlock(ann.login.passphrase)
		expect(await device.until(state => state.sync.problem)).toContain(
			'trusted fingerprints'
		)
		await expect(
			device.session.contacts.find(bob.me.email)
		).rejects.toThrow('trusted fingerprints')
		expect(device.wire.requests).not.toContain('PUT /me/pins')
	}
)

it('Dishonest server 5: a known device notices a rolled-back pin list, and keeps its pins', async () => {
	const [ann, bob] = await Promise.all([
		signUp(server, 'Ann'),
		signUp(server, 'Bob')
	])
	const old = await ann.session.api.call(routes.getPins, {})
	await ann.session.contacts.find(bob.me.email)
	lie(ann, '/me/pins', () => ({ body: old }))
	await ann.restart()
	await ann.until(state => state.sync.diverged)
	expect(ann.session.pins.trustOf(bob.me)).toBe('accepted')
})
