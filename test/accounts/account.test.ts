import { LIMITS, routes } from '@waxfold/protocol'
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest'

import { fromUtf8 } from '@/libs/bytes'
import { createCryptoService } from '@/libs/e2ee/crypto.service'
import { unseal } from '@/libs/e2ee/envelope'
import { selectContacts } from '@/store/contacts/contacts.selectors'

import { loginFor } from '../../dev/logins'
import { signIn, signUp, startClient, stopClients } from '../support/client'
import { startServer } from '../support/server'

const server = await startServer()
afterEach(async () => {
	vi.useRealTimers()
	await stopClients()
})
afterAll(() => server.stop())

const NEW_PASSPHRASE = 'another long passphrase'
const at = login => ({ ...login, server: server.url })
const pass = ms => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms })
const refusal = {
	status: 401,
	body: { code: 'unauthorized', message: 'Sign in again.' }
}

async function atUnlock(login) {
	const device = await startClient(server)
	await device.account.signIn(at(login))
	return device
}

function leaveFor(client, ms) {
	client.hands.setActive(false)
	pass(ms)
	client.hands.setActive(true)
}

it('signs up with the longest name and address', async () => {
	const login = {
		...loginFor('𠮷'.repeat(LIMITS.nameLength)),
		email: `${'a'.repeat(64)}@${`${'b'.repeat(58)}.`.repeat(3)}example.org`
	}
	const { me } = await signUp(server, login.name, { login })
	expect(me).toMatchObject({ display_name: login.name, email: login.email })
})

describe('signing in', () => {
	it('gives a new device the same identity, however the address is typed', async () => {
		const ann = await signUp(server, 'Ann')
		const second = await signIn(server, {
			...ann.login,
			email: ` ${ann.login.email.toUpperCase()} `
		})
		expect(second.me).toEqual(ann.me)
	})

	it('opens again after a restart, offline', async () => {
		const ann = await signUp(server, 'Ann')
		ann.wire.setOnline(false)
		await ann.restart()
		expect(ann.gate.phase).toBe('open')
		expect(ann.state.profile.current.email).toBe(ann.login.email)
	})

	it('makes the user wait 60 seconds after 5 wrong passphrases, across a restart', async () => {
		const { login } = await signUp(server, 'Ann')
		const device = await atUnlock(login)
		for (let tries = 1; tries < 5; tries++)
			await expect(device.account.unlock('wrong')).rejects.toThrow(
				'Wrong passphrase. Try again.'
			)
		await expect(device.account.unlock('wrong')).rejects.toThrow(
			'Wait 60 seconds'
		)
		await device.restart()
		await expect(device.account.unlock(login.passphrase)).rejects.toThrow(
			'Too many tries'
		)
		pass(60_000)
		await device.account.unlock(login.passphrase)
		expect(device.gate.phase).toBe('open')
	})

	it('refreshes once when several requests get a 401, and repeats each', async () => {
		const ann = await signUp(server, 'Ann')
		const spent = ann.session.api.tokens.access()
		ann.wire.intercept = (request, next) =>
			request.headers.Authorization?.endsWith(spent) ? refusal : next()
		pass(2000)
		const body = { unread_mail: false }
		const replies = await Promise.all(
			[1, 2, 3].map(() =>
				ann.session.api.call(routes.setOptions, { body })
			)
		)
		expect(replies).toMatchObject([body, body, body])
		expect(
			ann.wire.requests.filter(
				request => request === 'POST /auth/refresh'
			)
		).toHaveLength(1)
	})

	it('returns to sign-in when the refresh is refused, and keeps unsent work for the same person', async () => {
		const [ann, bob] = await Promise.all([
			signUp(server, 'Ann'),
			signUp(server, 'Bob')
		])
		const found = await ann.session.contacts.find(bob.login.email)
		ann.wire.intercept = () => refusal
		await ann.session.contacts.add(found)
		await expect
			.poll(() => ann.gate)
			.toMatchObject({ phase: 'signedOut', notice: 'Sign in again.' })

		ann.wire.intercept = null
		await ann.account.signIn(at(ann.login))
		await ann.account.unlock(ann.login.passphrase)
		await ann.drained()
		expect(
			selectContacts((await signIn(server, ann.login)).state)
		).toMatchObject([{ id: bob.me.id }])
	})

	it('takes no page of a captive portal for the server’s answer', async () => {
		const ann = await signUp(server, 'Ann')
		ann.wire.intercept = () => ({
			status: 200,
			body: Buffer.from('<h1>Hotel Wi-Fi</h1>')
		})
		await expect(
			ann.session.contacts.invite('new@example.org')
		).rejects.toThrow('Cannot reach the server')
	})
})

describe('leaving', () => {
	it('erases the device and ends the sign-in on signing out', async () => {
		const ann = await signUp(server, 'Ann')
		const headers = {
			Authorization: `Bearer ${ann.session.api.tokens.access()}`
		}
		await ann.account.signOut()
		expect(ann.gate.phase).toBe('signedOut')
		expect(ann.disk).toEqual({
			records: new Map(),
			blobs: new Map(),
			deviceKey: null,
			guarded: null
		})
		expect((await fetch(`${server.url}/me`, { headers })).status).toBe(401)
	})

	it('erases the device when the sign-in ends before the deletion is answered', async () => {
		const ann = await signUp(server, 'Ann')
		ann.wire.intercept = async ({ path }, next) => {
			const reply = await next()
			if (path === routes.deleteAccount.path)
				await expect.poll(() => ann.session).toBeNull()
			return reply
		}
		await ann.account.deleteAccount(ann.login.password)
		expect(ann.disk.records.size).toBe(0)
	})

	it('deletes an account only with its password, and signs its other devices out', async () => {
		const ann = await signUp(server, 'Ann')
		const second = await signIn(server, ann.login)
		await expect(ann.account.deleteAccount('wrong')).rejects.toMatchObject({
			status: 403
		})
		await ann.account.deleteAccount(ann.login.password)
		await expect.poll(() => second.gate.phase).toBe('signedOut')
		expect(ann.disk.records.size).toBe(0)
		await expect(ann.account.signIn(at(ann.login))).rejects.toMatchObject({
			status: 401
		})
	})
})

describe('the app lock', () => {
	async function locking({ enrolled }) {
		const ann = await signUp(server, 'Ann')
		ann.hands.biometrics.enrolled = enrolled
		await ann.account.setLock(true)
		return ann
	}

	it('closes after 2 minutes away, and the passphrase opens it offline', async () => {
		const ann = await locking({ enrolled: false })
		leaveFor(ann, 100_000)
		expect(ann.gate.phase).toBe('open')
		leaveFor(ann, 120_000)
		expect(ann.gate).toMatchObject({
			phase: 'locked',
			biometricsEnabled: false
		})
		await expect.poll(() => ann.session).toBeNull()
		ann.wire.setOnline(false)
		await ann.account.unlock(ann.login.passphrase)
		expect(ann.gate.phase).toBe('open')
	})

	it('opens at launch only when the biometric check passes', async () => {
		const ann = await locking({ enrolled: true })
		await ann.restart()
		for (const passes of [false, true]) {
			ann.hands.biometrics.passes = passes
			expect(await ann.account.unlockWithBiometrics()).toBe(passes)
			expect(ann.gate.phase).toBe(passes ? 'open' : 'locked')
		}
	})

	it('leaves no key or token that the device key alone opens', async () => {
		const { disk, platform, login } = await locking({ enrolled: true })
		const [crypto, key] = [
			createCryptoService(platform.crypto),
			await platform.deviceKey.get()
		]
		const opened = await Promise.all(
			[...disk.records].map(([name, sealed]) =>
				unseal(crypto, key, ['cache', name], sealed).then(
					fromUtf8,
					() => ''
				)
			)
		)
		expect(opened.join()).toContain(login.email)
		expect(opened.join()).not.toMatch(
			/rsa_private_key|account_key|refresh_token/
		)
	})

	it('keeps the keys until a picker’s result is saved', async () => {
		const ann = await locking({ enrolled: false })
		const { session } = ann
		let pick
		const saving = session.finishFirst(
			new Promise(resolve => (pick = resolve)).then(photo =>
				session.cache.write({ photo })
			)
		)
		leaveFor(ann, 180_000)
		expect(ann.gate.phase).toBe('locked')
		await session.flush()
		pick('page one')
		await expect(saving).resolves.toBeUndefined()
		await expect.poll(() => ann.session).toBeNull()
	})
})

describe('recovery', () => {
	it('changes the passphrase for new devices, and for the lock of another', async () => {
		const ann = await signUp(server, 'Ann')
		const second = await signIn(server, ann.login)
		await second.account.setLock(true)
		await second.restart()
		await ann.account.changePassphrase(ann.login.password, NEW_PASSPHRASE)

		await second.account.signInAgain()
		await second.account.signIn(at(ann.login))
		await second.account.unlock(NEW_PASSPHRASE)
		expect(second.gate.lockEnabled).toBe(true)
		const third = await atUnlock(ann.login)
		await expect(
			third.account.unlock(ann.login.passphrase)
		).rejects.toThrow('Wrong passphrase')
		await third.account.unlock(NEW_PASSPHRASE)
		expect([second.me, third.me]).toEqual([ann.me, ann.me])
	})

	async function forgetPassword({ login }) {
		const device = await startClient(server)
		const input = at({ ...login, password: 'a new password' })
		await device.account.mailPasswordCode(input)
		await device.account.resetPassword({
			...input,
			code: await server.codeFor(login.email)
		})
		return input
	}

	it('confirms a new password by unlocking', async () => {
		const ann = await signUp(server, 'Ann')
		const { fingerprint } = ann.me
		const second = await signIn(server, await forgetPassword(ann))
		expect(second.me.fingerprint).toBe(fingerprint)
		expect(second.state.profile.current.password_reset_at).toBeNull()
		await expect(atUnlock(ann.login)).rejects.toMatchObject({ status: 401 })
	})

	it('tells a signed-in device of a password reset, which it can cancel', async () => {
		const ann = await signUp(server, 'Ann')
		const intruder = await forgetPassword(ann)
		await ann.until(state => state.profile.current.password_reset_at)
		await ann.session.profile.cancelPasswordReset()
		await expect(atUnlock(intruder)).rejects.toMatchObject({ status: 401 })
	})

	it('makes new keys after a lost passphrase, and moves the other devices to them', async () => {
		const ann = await signUp(server, 'Ann')
		const before = ann.me
		const device = await atUnlock(ann.login)
		await device.account.mailKeyResetCode(ann.login.password)
		await device.account.resetKeys({
			...ann.login,
			code: await server.codeFor(before.email),
			passphrase: NEW_PASSPHRASE
		})
		expect(device.me.id).toBe(before.id)
		expect(device.me.fingerprint).not.toBe(before.fingerprint)

		await expect.poll(() => ann.gate.phase).toBe('signedOut')
		await ann.account.signIn(at(ann.login))
		await ann.account.unlock(NEW_PASSPHRASE)
		await ann.session.sync.catchUp()
		expect(ann.me).toEqual(device.me)
		expect(ann.state.sync).toMatchObject({ diverged: false, problem: null })
	})
})
