import { KDF, type SealedSecrets, encodeContext } from '@waxfold/protocol'

import { UserError } from '@/utils/user-error'

import { type Bytes, fromBase64, toBase64, toJsonBytes, toUtf8 } from '../bytes'
import type { CryptoService } from './crypto.service'
import { seal, unseal } from './envelope'
import { type Secrets, secretsSchema } from './identity'
import { parseRecord } from './integrity'

/** More would let a server freeze the device. */
const MAX_ITERATIONS = 16 * KDF.iterations

const stretch = (
	crypto: CryptoService,
	text: string,
	salt: Bytes,
	iterations: number = KDF.iterations
) => crypto.pbkdf2(toUtf8(text.normalize('NFKC')), salt, iterations)

/** What the server gets in place of the password. Its salt is never 16 bytes long, so it is never a passphrase key. */
export const passwordProof = async (
	crypto: CryptoService,
	email: string,
	password: string
) =>
	toBase64(
		await stretch(crypto, password, encodeContext(['password', email]))
	)

export async function sealSecrets(
	crypto: CryptoService,
	email: string,
	passphrase: string,
	secrets: Secrets
): Promise<SealedSecrets> {
	const salt = crypto.random(KDF.saltBytes)
	const key = await crypto.aesKey(await stretch(crypto, passphrase, salt))
	return {
		wrapped_private_key: toBase64(
			await seal(crypto, key, ['secrets', email], toJsonBytes(secrets))
		),
		kdf_salt: toBase64(salt),
		kdf_iterations: KDF.iterations
	}
}

/** A wrong passphrase and altered secrets look alike: both throw an IntegrityError. */
export async function openSecrets(
	crypto: CryptoService,
	email: string,
	passphrase: string,
	sealed: SealedSecrets
): Promise<Secrets> {
	const salt = fromBase64(sealed.kdf_salt)
	const iterations = sealed.kdf_iterations
	if (
		salt.length !== KDF.saltBytes ||
		iterations < KDF.iterations ||
		iterations > MAX_ITERATIONS
	)
		throw new UserError(
			'The server sent your keys with unsafe settings, so they were not opened. Tell its administrator.'
		)
	const key = await crypto.aesKey(
		await stretch(crypto, passphrase, salt, iterations)
	)
	return parseRecord(
		secretsSchema,
		await unseal(
			crypto,
			key,
			['secrets', email],
			fromBase64(sealed.wrapped_private_key)
		)
	)
}
