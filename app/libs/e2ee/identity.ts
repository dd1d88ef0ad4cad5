import { type PublicKeys, idSchema, publicKeysSchema } from '@waxfold/protocol'
import { z } from 'zod'

import { fromBase64, toBase64 } from '../bytes'
import { type CryptoService, KEY_BYTES } from './crypto.service'
import { type PublicIdentity, publicIdentity, toPem } from './public-identity'

/** Everything that the passphrase seals. Private keys are PKCS #8. */
export const secretsSchema = publicKeysSchema.extend({
	user_id: idSchema,
	rsa_private_key: z.base64(),
	signing_private_key: z.base64(),
	account_key: z.base64()
})

export type Secrets = z.infer<typeof secretsSchema>

/** The user's own keys, ready for use. */
export interface Identity extends PublicIdentity {
	userId: string
	publicKeys: PublicKeys
	unwrappingKey: CryptoKey
	signingKey: CryptoKey
	accountKey: CryptoKey
}

export async function generateSecrets(
	crypto: CryptoService,
	userId: string
): Promise<Secrets> {
	const [rsa, signing] = await Promise.all([
		crypto.generateRsaPair(),
		crypto.generateSigningPair()
	])
	return {
		user_id: userId,
		public_key: toPem(rsa.publicKey),
		signing_key: toBase64(signing.publicKey),
		rsa_private_key: toBase64(rsa.privateKey),
		signing_private_key: toBase64(signing.privateKey),
		account_key: toBase64(crypto.random(KEY_BYTES))
	}
}

export async function loadIdentity(
	crypto: CryptoService,
	secrets: Secrets
): Promise<Identity> {
	const publicKeys = publicKeysSchema.parse(secrets)
	const [shared, unwrappingKey, signingKey, accountKey] = await Promise.all([
		publicIdentity(crypto, publicKeys),
		crypto.rsaPrivateKey(fromBase64(secrets.rsa_private_key)),
		crypto.signingKey(fromBase64(secrets.signing_private_key)),
		crypto.aesKey(fromBase64(secrets.account_key))
	])
	return {
		...shared,
		userId: secrets.user_id,
		publicKeys,
		unwrappingKey,
		signingKey,
		accountKey
	}
}
