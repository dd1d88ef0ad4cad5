import { type SealedSecrets, routes } from '@waxfold/protocol'
import pLimit from 'p-limit'

import type { Secrets } from '@/libs/e2ee/identity'
import { IntegrityError } from '@/libs/e2ee/integrity'
import { openSecrets, passwordProof, sealSecrets } from '@/libs/e2ee/passphrase'
import { newPassphraseSchema } from '@/schemas/account.schema'
import { UserError } from '@/utils/user-error'

import type { Gate } from './gate.service'
import { proveIdentity } from './identity-setup'
import { followPassphrase } from './passphrase-sync'

const TRIES = 5
const WAIT_MS = 60_000

export function createPassphrase(gate: Gate) {
	const { crypto, device } = gate
	const oneAtATime = pLimit(1)
	const download = () => gate.api().call(routes.getKeys, {})

	async function attempt(
		passphrase: string,
		sealed: SealedSecrets
	): Promise<Secrets> {
		const { unlock_failures, unlock_wait_until } = device.get()
		const left = unlock_wait_until - Date.now()
		// A clock that was set back must not stretch the wait.
		if (left > WAIT_MS)
			await device.update({ unlock_wait_until: Date.now() + WAIT_MS })
		if (left > 0)
			throw new UserError(
				`Too many tries. Wait ${Math.ceil(Math.min(left, WAIT_MS) / 1000)} seconds.`
			)
		try {
			const secrets = await openSecrets(
				crypto,
				gate.user().email,
				passphrase,
				sealed
			)
			await device.update({ unlock_failures: 0 })
			return secrets
		} catch (error) {
			if (!(error instanceof IntegrityError)) throw error
			const mustWait = unlock_failures + 1 >= TRIES
			await device.update({
				unlock_failures: unlock_failures + 1,
				unlock_wait_until: mustWait ? Date.now() + WAIT_MS : 0
			})
			throw new UserError(
				`Wrong passphrase. ${mustWait ? `Wait ${WAIT_MS / 1000} seconds, then try again.` : 'Try again.'}`
			)
		}
	}

	gate.onOpen(session => followPassphrase(gate, session))

	return {
		/** Opens a new device, or the app lock. */
		unlock: (passphrase: string) =>
			oneAtATime(async () => {
				const { new_sign_in, sealed_secrets } = device.get()
				const sealed =
					(!new_sign_in && sealed_secrets) || (await download())
				const secrets = await attempt(passphrase, sealed)
				if (new_sign_in?.scope === 'keys') {
					const body = await proveIdentity(gate, secrets)
					const tokens = await gate
						.api()
						.call(routes.confirmPasswordReset, { body })
					await device.update({
						new_sign_in: { tokens, scope: 'full' }
					})
				}
				await device.update({ sealed_secrets: sealed })
				await gate.open(secrets)
			}),

		/** Needs no old passphrase, so an unlocked device is the way back from a lost one. */
		async changePassphrase(password: string, passphrase: string) {
			const secrets = gate.secrets()
			const { email } = gate.user()
			const [sealed, passwordBody] = await Promise.all([
				sealSecrets(
					crypto,
					email,
					newPassphraseSchema.parse(passphrase),
					secrets
				),
				passwordProof(crypto, email, password)
			])
			const revision = (await download()).revision + 1
			const proof = await proveIdentity(gate, secrets)
			await gate.api().call(routes.resealKeys, {
				body: { ...sealed, revision, proof, password: passwordBody }
			})
			await device.update({ sealed_secrets: { ...sealed, revision } })
		}
	}
}
