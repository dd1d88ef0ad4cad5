import {
	type IdentityProof,
	type NewIdentity,
	type SignedIn,
	type User,
	encodeContext,
	routes
} from '@waxfold/protocol'

import { toBase64 } from '@/libs/bytes'
import {
	type Secrets,
	generateSecrets,
	loadIdentity
} from '@/libs/e2ee/identity'
import { sealSecrets } from '@/libs/e2ee/passphrase'
import { sealPins } from '@/libs/e2ee/pins'
import { selfOf, withAccepted } from '@/libs/e2ee/trust'

import type { Gate } from './gate.service'

interface Setup {
	serverUrl: string
	user: User
	passphrase: string
	register(identity: NewIdentity): Promise<SignedIn>
}

/** Makes keys and a pin list, registers them with the server, and opens the session. */
export async function openWithNewIdentity(
	gate: Gate,
	{ serverUrl, user, passphrase, register }: Setup
) {
	const { crypto } = gate
	const secrets = await generateSecrets(crypto, user.id)
	const identity = await loadIdentity(crypto, secrets)
	const [sealed, pins] = await Promise.all([
		sealSecrets(crypto, user.email, passphrase, secrets),
		sealPins(crypto, identity, 1, withAccepted({}, selfOf(user, identity)))
	])
	await gate.admit(
		serverUrl,
		user.email,
		await register({ ...identity.publicKeys, ...sealed, pins: pins.sealed })
	)
	await gate.device.update({ sealed_secrets: { ...sealed, revision: 1 } })
	await gate.open(secrets)
}

/** Shows the server that this device holds the identity, and not only a token. */
export async function proveIdentity(
	gate: Gate,
	secrets: Secrets
): Promise<IdentityProof> {
	const { challenge } = await gate.api().call(routes.getChallenge, {})
	const { signingKey, userId } = await loadIdentity(gate.crypto, secrets)
	const signature = await gate.crypto.sign(
		signingKey,
		encodeContext(['challenge', userId, challenge])
	)
	return { challenge, signature: toBase64(signature) }
}
