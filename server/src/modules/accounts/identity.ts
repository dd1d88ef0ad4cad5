import {
	type IdentityProof,
	KDF,
	type NewIdentity,
	type SealedSecrets,
	encodeContext
} from '@waxfold/protocol'
import { createPublicKey, randomUUID, verify } from 'node:crypto'

import type { Transaction } from '../../db/database'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import type { Caller } from '../sign-ins/sign-ins.service'
import { lockAccount } from './accounts.repository'
import { createOneTimeSecrets } from './one-time-secrets'

const bytesOf = (base64: string) => Buffer.from(base64, 'base64')

/** Node also reads keys with trailing bytes or an even modulus, which no app can use. */
function isRsa2048(pem: string) {
	try {
		const key = createPublicKey(pem)
		const { n = '', e } = key.export({ format: 'jwk' })
		return (
			key.asymmetricKeyDetails?.modulusLength === 2048 &&
			e === 'AQAB' &&
			bytesOf(n).readUInt8(255) % 2 === 1 &&
			key.export({ type: 'spki', format: 'pem' }) === pem
		)
	} catch {
		return false
	}
}

/** No app would open such secrets, so storing them would lock the account. */
export function requireOpenable(sealed: SealedSecrets) {
	if (!sealed.wrapped_private_key)
		throw new Refusal('invalid', 'wrapped_private_key: cannot be empty')
	if (sealed.kdf_iterations < KDF.iterations)
		throw new Refusal(
			'invalid',
			`kdf_iterations: expected ${KDF.iterations} or more`
		)
	if (bytesOf(sealed.kdf_salt).length !== KDF.saltBytes)
		throw new Refusal(
			'invalid',
			`kdf_salt: expected ${KDF.saltBytes} bytes`
		)
}

/** A key that cannot be imported would fail in the app of everyone who meets its owner. */
export function requireUsable(identity: NewIdentity) {
	requireOpenable(identity)
	if (!isRsa2048(identity.public_key))
		throw new Refusal('invalid', 'public_key: expected an RSA-2048 key')
	if (bytesOf(identity.signing_key).length !== 32)
		throw new Refusal('invalid', 'signing_key: expected 32 bytes')
}

/** Challenges, which show that a caller holds the identity and not only a token. */
export function createChallenges(services: Services) {
	const secrets = createOneTimeSecrets(services)

	return {
		issue: ({ signInId }: Caller) =>
			secrets.keep('challenge', signInId, randomUUID()),

		/** Resolves to the caller's account, locked. */
		async requireProof(
			tx: Transaction,
			{ userId, signInId }: Caller,
			{ challenge, signature }: IdentityProof
		) {
			const account = await lockAccount(tx, userId)
			const x = bytesOf(account.signing_key).toString('base64url')
			const signed = verify(
				null,
				encodeContext(['challenge', userId, challenge]),
				{ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } },
				bytesOf(signature)
			)
			if (
				signed &&
				(await secrets.spend(tx, 'challenge', signInId, challenge))
			)
				return account
			throw new Refusal(
				'forbidden',
				'This device could not prove that it holds your keys. Try again.'
			)
		}
	}
}
