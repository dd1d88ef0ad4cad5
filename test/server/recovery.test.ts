import { routes } from '@waxfold/protocol'
import { describe, expect, test } from 'vitest'

import {
	createAccount,
	mailedCode,
	newIdentity,
	openSocket,
	randomBase64,
	request,
	succeed
} from '../support/api'
import { refusal, serverForFile } from './use-server'

const server = await serverForFile()

/** What someone who can only read the mailbox ends up with. */
async function resetByMail(account) {
	const { email } = account
	const password = randomBase64(32)
	const code = await mailedCode(server, routes.mailPasswordCode, { email })
	await succeed(server, routes.resetPassword, {
		body: { email, code, password }
	})
	return { ...(await account.signIn(password)), password }
}

const profileStatus = async device =>
	(await device.request(routes.getProfile)).status

describe('a password that only a mailbox vouches for', () => {
	test('fetches the sealed secrets, and reaches no other route or event', async () => {
		const ann = await createAccount(server)
		const mailbox = await resetByMail(ann)
		expect(mailbox.scope).toBe('keys')
		expect((await mailbox.succeed(routes.getKeys)).kdf_salt).toBe(
			ann.identity.kdf_salt
		)
		for (const route of Object.values(routes).filter(
			route => route.access === 'user'
		))
			expect(await mailbox.request(route), route.path).toMatchObject(
				refusal('forbidden')
			)
		expect((await openSocket(server, mailbox.access_token)).events).toEqual(
			[]
		)
	})

	test('resets no keys and deletes nothing', async () => {
		const ann = await createAccount(server)
		const { email } = ann
		const code = await mailedCode(server, routes.mailKeyResetCode, {
			email,
			password: ann.password
		})
		const { password } = await resetByMail(ann)
		const body = { email, password, code, identity: newIdentity().identity }
		for (const route of [
			routes.mailKeyResetCode,
			routes.resetKeys,
			routes.deleteAccount
		])
			expect(await ann.request(route, { body })).toMatchObject(
				refusal('forbidden')
			)
		expect((await ann.signIn()).scope).toBe('full')
	})

	test('is announced to signed-in devices, which can cancel it', async () => {
		const ann = await createAccount(server)
		const socket = await openSocket(server, ann.access_token)
		const mailbox = await resetByMail(ann)
		await expect.poll(socket.types).toContain('account.changed')
		expect(
			(await ann.succeed(routes.getProfile)).password_reset_at
		).not.toBeNull()

		await ann.succeed(routes.cancelPasswordReset)
		expect(
			(await ann.succeed(routes.getProfile)).password_reset_at
		).toBeNull()
		expect((await mailbox.request(routes.getKeys)).status).toBe(401)
		await expect(ann.signIn(mailbox.password)).rejects.toThrow('401')
	})

	test('replaces the old one, and its sign-ins, once the identity signs a challenge', async () => {
		const ann = await createAccount(server)
		const device = await resetByMail(ann)
		const confirm = body =>
			device.request(routes.confirmPasswordReset, { body })
		expect(
			await confirm(await device.prove(newIdentity().privateKey))
		).toMatchObject(refusal('forbidden'))

		const proof = await device.prove()
		expect((await confirm(proof)).status).toBe(200)
		expect(await confirm(proof)).toMatchObject(refusal('forbidden'))
		expect([await profileStatus(device), await profileStatus(ann)]).toEqual(
			[200, 401]
		)
		await expect(ann.signIn()).rejects.toThrow('401')
	})

	test('cannot be confirmed by a sign-in from an earlier reset', async () => {
		const ann = await createAccount(server)
		const earlier = await resetByMail(ann)
		const body = await earlier.prove()
		const later = await resetByMail(ann)
		expect(
			(await earlier.request(routes.confirmPasswordReset, { body }))
				.status
		).toBe(401)
		await ann.succeed(routes.confirmPasswordReset, {
			body: await ann.prove()
		})
		expect(await profileStatus(later)).toBe(403)
	})

	test('takes full effect after 7 days, and leaves unlocked devices signed in', async () => {
		const ann = await createAccount(server)
		const { password } = await resetByMail(ann)
		const wait = time =>
			server.sql(
				'update users set password_reset_at = password_reset_at - $2::interval where id = $1',
				[ann.id, time]
			)
		await wait('167 hours')
		expect((await ann.signIn(password)).scope).toBe('keys')
		await wait('1 hour')
		expect((await ann.signIn(password)).scope).toBe('full')
		await expect(ann.signIn()).rejects.toThrow('401')
		expect(await profileStatus(ann)).toBe(200)
	})
})

test('a key reset ends all sign-ins, restarts the revisions and keeps the old secrets', async () => {
	const ann = await createAccount(server)
	await ann.succeed(routes.putPins, {
		body: { revision: 2, sealed: randomBase64(9) }
	})
	const login = { email: ann.email, password: ann.password }
	const { identity } = newIdentity()
	const code = await mailedCode(server, routes.mailKeyResetCode, login)
	const { access_token: token } = await succeed(server, routes.resetKeys, {
		body: { ...login, code, identity }
	})

	const { pins, ...keys } = identity
	expect(await profileStatus(ann)).toBe(401)
	expect(await succeed(server, routes.getKeys, { token })).toEqual({
		...keys,
		revision: 1
	})
	expect(await succeed(server, routes.getPins, { token })).toEqual({
		sealed: pins,
		revision: 1
	})
	expect(
		await server.sql(
			'select * from retired_identities where user_id = $1',
			[ann.id]
		)
	).toMatchObject([
		{
			wrapped_private_key: ann.identity.wrapped_private_key,
			pins_revision: 2
		}
	])
	expect(
		await request(server, routes.resetKeys, {
			body: { ...login, code, identity }
		})
	).toMatchObject(refusal('wrong_code'))
})

test('the sealed secrets and the pins are written only as the next revision', async () => {
	const ann = await createAccount(server)
	const reseal = async revision =>
		ann.request(routes.resealKeys, {
			body: {
				...newIdentity().identity,
				revision,
				password: ann.password,
				proof: await ann.prove()
			}
		})
	const putPins = revision =>
		ann.request(routes.putPins, {
			body: { revision, sealed: randomBase64(9) }
		})
	for (const write of [reseal, putPins])
		for (const [revision, status] of [
			[1, 412],
			[3, 412],
			[2, 204],
			[2, 412]
		])
			expect((await write(revision)).status).toBe(status)

	expect((await ann.succeed(routes.getKeys)).signing_key).toBe(
		ann.identity.signing_key
	)
	const race = await Promise.all([3, 3, 3].map(putPins))
	expect(race.map(reply => reply.status).sort()).toEqual([204, 412, 412])
})
