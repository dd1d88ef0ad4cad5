import { type Context, encodeContext } from '@waxfold/protocol'

import { type Bytes, fromHex, joinBytes, toHex } from '../bytes'
import { type CryptoService, IV_BYTES, KEY_BYTES } from './crypto.service'
import type { Identity } from './identity'
import { IntegrityError, checked } from './integrity'
import type { PublicIdentity } from './public-identity'

const FINGERPRINT_BYTES = 32
const SIGNED_HEADER_BYTES = FINGERPRINT_BYTES + 64

/** IV ‖ ciphertext ‖ tag, with the context as associated data. */
export async function seal(
	crypto: CryptoService,
	key: CryptoKey,
	context: Context,
	plain: Bytes
): Promise<Bytes> {
	const iv = crypto.random(IV_BYTES)
	return joinBytes([
		iv,
		await crypto.aesEncrypt(key, iv, encodeContext(context), plain)
	])
}

export const unseal = (
	crypto: CryptoService,
	key: CryptoKey,
	context: Context,
	sealed: Bytes
) =>
	checked(context[0], () =>
		crypto.aesDecrypt(
			key,
			sealed.subarray(0, IV_BYTES),
			encodeContext(context),
			sealed.subarray(IV_BYTES)
		)
	)

const signedPart = (context: Context, signer: PublicIdentity, payload: Bytes) =>
	joinBytes([encodeContext(context), fromHex(signer.fingerprint), payload])

/** Fingerprint ‖ signature ‖ payload. The signature covers context ‖ fingerprint ‖ payload. */
export async function sign(
	crypto: CryptoService,
	signer: Identity,
	context: Context,
	payload: Bytes
): Promise<Bytes> {
	const signature = await crypto.sign(
		signer.signingKey,
		signedPart(context, signer, payload)
	)
	return joinBytes([fromHex(signer.fingerprint), signature, payload])
}

/** What a signed record claims, unchecked. Use it only to choose the key for `verify`. */
export const claimsOf = (signed: Bytes) => ({
	fingerprint: toHex(signed.subarray(0, FINGERPRINT_BYTES)),
	payload: signed.subarray(SIGNED_HEADER_BYTES)
})

/** Returns the payload, if this signer signed it for this context. */
export async function verify(
	crypto: CryptoService,
	signer: PublicIdentity,
	context: Context,
	signed: Bytes
): Promise<Bytes> {
	const { fingerprint, payload } = claimsOf(signed)
	const signature = signed.subarray(FINGERPRINT_BYTES, SIGNED_HEADER_BYTES)
	const valid =
		fingerprint === signer.fingerprint &&
		(await checked(context[0], () =>
			crypto.verify(
				signer.verifyingKey,
				signature,
				signedPart(context, signer, payload)
			)
		))
	if (!valid) throw new IntegrityError(`Wrong signature on the ${context[0]}`)
	return payload
}

/** RSA-OAEP of an AES key, with the context as its label. It does not say who wrapped it. */
export const wrapKey = (
	crypto: CryptoService,
	holder: PublicIdentity,
	context: Context,
	key: Bytes
) => crypto.rsaEncrypt(holder.wrappingKey, encodeContext(context), key)

export const unwrapKey = (
	crypto: CryptoService,
	holder: Identity,
	context: Context,
	wrapped: Bytes
) =>
	checked(context[0], async () => {
		const key = await crypto.rsaDecrypt(
			holder.unwrappingKey,
			encodeContext(context),
			wrapped
		)
		if (key.length !== KEY_BYTES) throw new RangeError('Not an AES-256 key')
		return key
	})
