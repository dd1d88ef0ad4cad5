import { fromBase64, toBase64, toJsonBytes } from '@/libs/bytes'
import { KEY_BYTES } from '@/libs/e2ee/crypto.service'
import { seal, unseal } from '@/libs/e2ee/envelope'
import { type Secrets, secretsSchema } from '@/libs/e2ee/identity'
import { parseRecord } from '@/libs/e2ee/integrity'

import { describeError } from '../api/error.api'
import type { Gate } from './gate.service'

const LOCK_AFTER_MS = 120_000
const CONTEXT = ['guarded-secrets'] as const

/** With the lock on, the device stores the secrets only under the passphrase and the biometric key. */
export function createLock(gate: Gate) {
	const { crypto, device } = gate
	const { biometrics, presence } = gate.platform
	let lastBackgroundAt: number | null = null

	presence.onChange(active => {
		if (!active) return void (lastBackgroundAt ??= Date.now())
		const away = Date.now() - (lastBackgroundAt ?? Date.now())
		lastBackgroundAt = null
		// Setting the clock back is no way round the lock.
		if (
			(away >= LOCK_AFTER_MS || away < -1000) &&
			device.get().lock_enabled &&
			gate.phase() === 'open'
		)
			gate.lock().catch((error: unknown) =>
				gate.show('unreadable', describeError(error))
			)
	})

	async function guard(secrets: Secrets) {
		const key = crypto.random(KEY_BYTES)
		if (!(await biometrics.isAvailable()) || !(await biometrics.guard(key)))
			return undefined
		return toBase64(
			await seal(
				crypto,
				await crypto.aesKey(key),
				CONTEXT,
				toJsonBytes(secrets)
			)
		)
	}

	return {
		/** Enabling it again sets the fingerprint or face check up afresh. */
		async setLock(enabled: boolean) {
			const secrets = gate.secrets()
			await device.update({
				lock_enabled: enabled,
				secrets: enabled ? undefined : secrets,
				guarded_secrets: enabled ? await guard(secrets) : undefined
			})
			if (!enabled) await biometrics.forget()
		},

		/** Resolves to false when the passphrase is needed instead. */
		async unlockWithBiometrics() {
			const { guarded_secrets } = device.get()
			const key = guarded_secrets && (await biometrics.release())
			if (!key) return false
			const plain = await unseal(
				crypto,
				await crypto.aesKey(key),
				CONTEXT,
				fromBase64(guarded_secrets)
			).catch(() => null)
			if (plain) await gate.open(parseRecord(secretsSchema, plain))
			return plain !== null
		}
	}
}
