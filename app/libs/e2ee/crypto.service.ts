import { v4 as uuid } from 'uuid'

import type { Bytes } from '../bytes'

/** WebCrypto as the browser, Node or react-native-quick-crypto offers it. */
export interface CryptoProvider {
	subtle: SubtleCrypto
	getRandomValues(bytes: Bytes): unknown
}

export const KEY_BYTES = 32
export const IV_BYTES = 12
export const TAG_BYTES = 16

const RSA = { name: 'RSA-OAEP', hash: 'SHA-256' }
const RSA_2048 = {
	...RSA,
	modulusLength: 2048,
	publicExponent: new Uint8Array([1, 0, 1])
}
const ED25519 = { name: 'Ed25519' }

const bytes = async (result: Promise<ArrayBuffer>): Promise<Bytes> =>
	new Uint8Array(await result)

/** The ciphers, with their parameters fixed. */
export function createCryptoService(provider: CryptoProvider) {
	const { subtle } = provider

	function random(length: number): Bytes {
		const result = new Uint8Array(length)
		provider.getRandomValues(result)
		return result
	}

	async function generatePair(
		algorithm: Algorithm,
		uses: KeyUsage[],
		publicFormat: 'spki' | 'raw'
	) {
		const pair = (await subtle.generateKey(
			algorithm,
			true,
			uses
		)) as CryptoKeyPair
		return {
			publicKey: await bytes(
				subtle.exportKey(publicFormat, pair.publicKey)
			),
			privateKey: await bytes(subtle.exportKey('pkcs8', pair.privateKey))
		}
	}

	return {
		random,
		randomId: () => uuid({ random: random(16) }),
		sha256: (data: Bytes) => bytes(subtle.digest('SHA-256', data)),

		async pbkdf2(secret: Bytes, salt: Bytes, iterations: number) {
			const key = await subtle.importKey(
				'raw',
				secret,
				{ name: 'PBKDF2' },
				false,
				['deriveBits']
			)
			return bytes(
				subtle.deriveBits(
					{ name: 'PBKDF2', hash: 'SHA-256', salt, iterations },
					key,
					8 * KEY_BYTES
				)
			)
		},

		aesKey: (raw: Bytes) =>
			subtle.importKey('raw', raw, { name: 'AES-GCM' }, false, [
				'encrypt',
				'decrypt'
			]),
		aesEncrypt: (
			key: CryptoKey,
			iv: Bytes,
			additionalData: Bytes,
			data: Bytes
		) =>
			bytes(
				subtle.encrypt(
					{ name: 'AES-GCM', iv, additionalData },
					key,
					data
				)
			),
		aesDecrypt: (
			key: CryptoKey,
			iv: Bytes,
			additionalData: Bytes,
			data: Bytes
		) =>
			bytes(
				subtle.decrypt(
					{ name: 'AES-GCM', iv, additionalData },
					key,
					data
				)
			),

		generateRsaPair: () =>
			generatePair(RSA_2048, ['encrypt', 'decrypt'], 'spki'),
		rsaPublicKey: (spki: Bytes) =>
			subtle.importKey('spki', spki, RSA, false, ['encrypt']),
		rsaPrivateKey: (pkcs8: Bytes) =>
			subtle.importKey('pkcs8', pkcs8, RSA, false, ['decrypt']),
		rsaEncrypt: (key: CryptoKey, label: Bytes, data: Bytes) =>
			bytes(subtle.encrypt({ name: RSA.name, label }, key, data)),
		rsaDecrypt: (key: CryptoKey, label: Bytes, data: Bytes) =>
			bytes(subtle.decrypt({ name: RSA.name, label }, key, data)),

		generateSigningPair: () =>
			generatePair(ED25519, ['sign', 'verify'], 'raw'),
		verifyingKey: (raw: Bytes) =>
			subtle.importKey('raw', raw, ED25519, false, ['verify']),
		signingKey: (pkcs8: Bytes) =>
			subtle.importKey('pkcs8', pkcs8, ED25519, false, ['sign']),
		sign: (key: CryptoKey, data: Bytes) =>
			bytes(subtle.sign(ED25519, key, data)),
		verify: (key: CryptoKey, signature: Bytes, data: Bytes) =>
			subtle.verify(ED25519, key, signature, data)
	}
}

export type CryptoService = ReturnType<typeof createCryptoService>
