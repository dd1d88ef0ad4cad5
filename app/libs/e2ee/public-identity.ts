import { type PublicKeys, encodeContext } from '@waxfold/protocol'

import { type Bytes, fromBase64, joinBytes, toBase64, toHex } from '../bytes'
import type { CryptoService } from './crypto.service'
import { checked } from './integrity'

/** Someone's public keys, ready for use. */
export interface PublicIdentity {
	/** SHA-256 of both keys, in hex. */
	fingerprint: string
	wrappingKey: CryptoKey
	verifyingKey: CryptoKey
}

const GROUPS = 12
const GROUP_DIGITS = 5

export const toPem = (spki: Bytes) =>
	`-----BEGIN PUBLIC KEY-----\n${toBase64(spki).replace(/.{1,64}/g, '$&\n')}-----END PUBLIC KEY-----\n`

const fromPem = (pem: string) =>
	fromBase64(pem.replace(/-----[A-Z ]+-----|\n/g, ''))

const importKeys = (crypto: CryptoService, keys: PublicKeys) =>
	checked('public keys', async (): Promise<PublicIdentity> => {
		const rsa = fromPem(keys.public_key)
		const ed25519 = fromBase64(keys.signing_key)
		const [hash, wrappingKey, verifyingKey] = await Promise.all([
			crypto.sha256(
				joinBytes([encodeContext(['fingerprint']), ed25519, rsa])
			),
			crypto.rsaPublicKey(rsa),
			crypto.verifyingKey(ed25519)
		])
		return { fingerprint: toHex(hash), wrappingKey, verifyingKey }
	})

const imported = new WeakMap<
	CryptoService,
	Map<string, Promise<PublicIdentity>>
>()

/** Each pair of keys is imported once, so call this freely. It says nothing of trust. */
export function publicIdentity(
	crypto: CryptoService,
	keys: PublicKeys
): Promise<PublicIdentity> {
	const known =
		imported.get(crypto) ?? new Map<string, Promise<PublicIdentity>>()
	const name = keys.signing_key + keys.public_key
	const identity = known.get(name) ?? importKeys(crypto, keys)
	imported.set(crypto, known.set(name, identity))
	return identity
}

/** The last 60 decimal digits of the fingerprint, as people compare them. */
export function fingerprintGroups(fingerprint: string): string[] {
	const length = GROUPS * GROUP_DIGITS
	const digits = BigInt(`0x${fingerprint}`)
		.toString()
		.padStart(length, '0')
		.slice(-length)
	return Array.from({ length: GROUPS }, (_, group) =>
		digits.slice(group * GROUP_DIGITS, (group + 1) * GROUP_DIGITS)
	)
}
