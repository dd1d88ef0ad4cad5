import { encodeContext } from '@waxfold/protocol'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { loginFor } from '../../../dev/logins'
import vector from '../../../test/vectors/envelope.json'
import { fromBase64, fromUtf8, toBase64, toHex, toUtf8 } from '../bytes'
import { createCryptoService } from './crypto.service'
import { seal, sign, unseal, unwrapKey, verify, wrapKey } from './envelope'
import { generateSecrets, loadIdentity } from './identity'
import { IntegrityError } from './integrity'
import { openSecrets, passwordProof, sealSecrets } from './passphrase'
import { fingerprintGroups } from './public-identity'

const crypto = createCryptoService(globalThis.crypto)
const login = loginFor('Vector')
const secrets = await openSecrets(
	crypto,
	login.email,
	login.passphrase,
	vector.sealed_secrets
)
const me = await loadIdentity(crypto, secrets)
const other = await loadIdentity(
	crypto,
	await generateSecrets(crypto, crypto.randomId())
)

const seeded = { seed: 20270107, numRuns: 60 }
const contexts = fc.array(fc.string({ unit: 'grapheme' }), {
	minLength: 1,
	maxLength: 5
})
const payloads = fc.uint8Array({ maxLength: 600 })
const flipped = (bytes, bit) =>
	bytes.map((byte, index) =>
		index === (bit >> 3) % bytes.length ? byte ^ (1 << (bit & 7)) : byte
	)

describe('fixed vectors, made with node:crypto alone', () => {
	it('encodes a context', () => {
		expect(toHex(encodeContext(vector.context))).toBe(
			vector.encoded_context
		)
	})

	it('derives the password proof', async () => {
		expect(await passwordProof(crypto, login.email, login.password)).toBe(
			vector.password_proof
		)
	})

	it('finds the identity in the sealed secrets', () => {
		expect(me).toMatchObject({
			userId: vector.user_id,
			fingerprint: vector.fingerprint
		})
		expect(fingerprintGroups(me.fingerprint).join(' ')).toBe(
			vector.fingerprint_digits
		)
	})

	it('unseals, signs and unwraps', async () => {
		const { context, text } = vector
		expect(
			fromUtf8(
				await unseal(
					crypto,
					me.accountKey,
					context,
					fromBase64(vector.sealed)
				)
			)
		).toBe(text)
		expect(toBase64(await sign(crypto, me, context, toUtf8(text)))).toBe(
			vector.signed
		)
		expect(
			toBase64(
				await unwrapKey(crypto, me, context, fromBase64(vector.wrapped))
			)
		).toBe(vector.key)
	})
})

describe('contexts', () => {
	it('differ wherever the same text is split into ids', () => {
		fc.assert(
			fc.property(fc.string({ minLength: 2 }), text => {
				const splits = [...text].map((_, at) =>
					toHex(encodeContext([text.slice(0, at), text.slice(at)]))
				)
				expect(new Set(splits).size).toBe(splits.length)
			}),
			seeded
		)
	})

	it('never begin another context', () => {
		fc.assert(
			fc.property(contexts, contexts, (context, more) => {
				expect(
					toHex(encodeContext([...context, ...more])).startsWith(
						toHex(encodeContext(context))
					)
				).toBe(false)
			}),
			seeded
		)
	})
})

describe.each([
	[
		'sealed',
		payloads,
		(context, bytes) => seal(crypto, me.accountKey, context, bytes),
		(who, ...rest) => unseal(crypto, who.accountKey, ...rest)
	],
	[
		'signed',
		payloads,
		(context, bytes) => sign(crypto, me, context, bytes),
		(...all) => verify(crypto, ...all)
	],
	[
		'wrapped',
		fc.uint8Array({ minLength: 32, maxLength: 32 }),
		(context, bytes) => wrapKey(crypto, me, context, bytes),
		(...all) => unwrapKey(crypto, ...all)
	]
])('%s bytes', (_name, plains, protect, open) => {
	const forAll = check =>
		fc.assert(
			fc.asyncProperty(
				contexts,
				plains,
				fc.nat(),
				async (context, plain, position) => {
					await check({
						context,
						plain,
						position,
						stored: await protect(context, plain)
					})
				}
			),
			seeded
		)
	const refused = (...attempt) =>
		expect(open(...attempt)).rejects.toThrow(IntegrityError)

	it('open to what went in', () =>
		forAll(async ({ context, plain, stored }) =>
			expect(await open(me, context, stored)).toEqual(plain)
		))
	it('are refused with any bit flipped', () =>
		forAll(({ context, stored, position }) =>
			refused(me, context, flipped(stored, position))
		))
	it('are refused when cut short', () =>
		forAll(({ context, stored, position }) =>
			refused(me, context, stored.slice(0, position % stored.length))
		))
	it('are refused in another context', () =>
		forAll(({ context, stored }) => refused(me, [...context, ''], stored)))
	it('are refused under another identity', () =>
		forAll(({ context, stored }) => refused(other, context, stored)))
})

describe('a passphrase', () => {
	it('opens the secrets however the keyboard composed it', async () => {
		const sealed = await sealSecrets(
			crypto,
			login.email,
			'caf\u00e9 \uff12\uff10\uff12\uff17 \ufb01le',
			secrets
		)
		expect(
			await openSecrets(
				crypto,
				login.email,
				'cafe\u0301 2027 file',
				sealed
			)
		).toEqual(secrets)
	})

	it('does not open secrets sealed for another address', async () => {
		await expect(
			openSecrets(
				crypto,
				'other@example.org',
				login.passphrase,
				vector.sealed_secrets
			)
		).rejects.toThrow(IntegrityError)
	})
})
