import { routes } from '@waxfold/protocol'
import { generateKeyPairSync } from 'node:crypto'
import { describe, expect, test } from 'vitest'

import { toPem } from '@/libs/e2ee/public-identity'

import { createAdmin } from '../../server/src/admin/admin.service'
import {
	createAccount,
	mailedCode,
	randomBase64,
	randomEmail,
	request,
	signUpBody,
	succeed
} from '../support/api'
import { refusal, serverForFile, serverForTest } from './use-server'

const server = await serverForFile()
const check = (email, code) =>
	request(server, routes.checkSignUpCode, { body: { email, code } })
const codeFor = email => mailedCode(server, routes.mailSignUpCode, { email })
const otherThan = code => (code === '000000' ? '000001' : '000000')

describe('a mailed code', () => {
	test('works once, however it and the address are typed', async () => {
		const email = randomEmail()
		const code = await codeFor(email)
		const typed = ` ${code.slice(0, 3)} ${code.slice(3)}\n`
		expect((await check(` ${email.toUpperCase()} `, typed)).status).toBe(
			200
		)
		expect(await check(email, code)).toMatchObject(refusal('wrong_code'))
	})

	test.each([
		[4, 200],
		[5, 400]
	])('after %i wrong tries at once gets %i', async (tries, status) => {
		const email = randomEmail()
		const code = await codeFor(email)
		await Promise.all(
			Array.from({ length: tries }, () => check(email, otherThan(code)))
		)
		expect((await check(email, code)).status).toBe(status)
	})

	test('expires, and is then swept', async () => {
		const email = randomEmail()
		const code = await codeFor(email)
		await server.sql(
			`update one_time_secrets set expires_at = now() - interval '1 second'`
		)
		expect(await check(email, code)).toMatchObject(refusal('wrong_code'))
		await server.sweep()
		expect(await server.sql('select from one_time_secrets')).toEqual([])
	})

	test('serves only its own address and purpose', async () => {
		const { email } = await createAccount(server)
		const code = await mailedCode(server, routes.mailPasswordCode, {
			email
		})
		expect(await check(email, code)).toMatchObject(refusal('wrong_code'))
		expect(
			await check(randomEmail(), await codeFor(randomEmail()))
		).toMatchObject(refusal('wrong_code'))
	})
})

test('a ticket makes one account, for its own address', async () => {
	const body = await signUpBody(server)
	const signUp = change =>
		request(server, routes.signUp, { body: { ...body, ...change } })
	expect(await signUp({ email: randomEmail() })).toMatchObject(
		refusal('wrong_code')
	)
	const replies = await Promise.all([signUp({}), signUp({})])
	expect(replies.map(reply => reply.status).sort()).toEqual([200, 400])
})

const spki = generateKeyPairSync('rsa', {
	modulusLength: 2048
}).publicKey.export({ type: 'spki', format: 'der' })
const lastOfModulus = spki.length - 6

test.each([
	['public_key', toPem(Buffer.concat([spki, Buffer.alloc(3)]))],
	['public_key', toPem(spki.with(lastOfModulus, 2))],
	['signing_key', `${'A'.repeat(42)}B=`],
	[
		'public_key',
		generateKeyPairSync('rsa', { modulusLength: 1024 }).publicKey.export({
			type: 'spki',
			format: 'pem'
		})
	],
	[
		'public_key',
		'-----BEGIN PUBLIC KEY-----\nAAAA\n-----END PUBLIC KEY-----\n'
	],
	['signing_key', randomBase64(33)],
	['kdf_salt', randomBase64(8)],
	['kdf_iterations', 1000]
])(
	'an unusable %s is refused by name, and the ticket stays good',
	async (field, value) => {
		const body = await signUpBody(server)
		const identity = { ...body.identity, [field]: value }
		const reply = await request(server, routes.signUp, {
			body: { ...body, identity }
		})
		expect(reply.body).toEqual({
			code: 'invalid',
			message: expect.stringContaining(field)
		})
		await succeed(server, routes.signUp, { body })
	}
)

test.each([
	'mailSignUpCode',
	'checkSignUpCode',
	'signUp',
	'signIn',
	'mailPasswordCode',
	'resetPassword',
	'mailKeyResetCode',
	'resetKeys'
])(
	'%s answers alike, and mails as often, with and without an account',
	async name => {
		const guesses = await signUpBody(server)
		async function observe(email) {
			const mailed = server.mail.length
			const { status, body } = await request(server, routes[name], {
				body: { ...guesses, code: '123456', email }
			})
			return { status, body, mails: server.mail.length - mailed }
		}
		const { email } = await createAccount(server)
		expect(await observe(email)).toEqual(await observe(randomEmail()))
	}
)

test('signing up again mails a reminder in place of a code', async () => {
	const { email } = await createAccount(server)
	await succeed(server, routes.mailSignUpCode, { body: { email } })
	expect(server.mail.at(-1)).toMatchObject({
		to: email,
		subject: 'You already have a Waxfold account'
	})
})

describe('SIGNUP', () => {
	const ask = (server, email) =>
		request(server, routes.mailSignUpCode, { body: { email } })

	test('invite admits only the addresses that the administrator invited', async () => {
		const server = await serverForTest({ SIGNUP: 'invite' })
		const email = randomEmail()
		expect((await succeed(server, routes.serverInfo)).signup).toBe('invite')
		const refused = await ask(server, email)
		expect(refused).toMatchObject(refusal('signup_closed'))

		await createAdmin(server.services).invite(email)
		expect(server.mail).toMatchObject([
			{ to: email, text: expect.stringContaining(server.url) }
		])
		const member = await createAccount(server, email)
		expect((await ask(server, email)).body).toEqual(refused.body)
		expect(
			await member.request(routes.invite, {
				body: { email: randomEmail() }
			})
		).toMatchObject(refusal('signup_closed'))
	})

	test('a list of domains admits exactly those', async () => {
		const server = await serverForTest({
			SIGNUP: ' Clinic.example, @firm.example '
		})
		for (const domain of ['clinic.example', 'FIRM.example'])
			expect((await ask(server, randomEmail(domain))).status).toBe(204)
		for (const domain of [
			'myclinic.example',
			'sub.firm.example',
			'firm.example.org'
		])
			expect(await ask(server, randomEmail(domain))).toMatchObject(
				refusal('signup_closed')
			)
	})
})
