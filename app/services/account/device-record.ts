import type { SealedSecrets, SignedIn, Tokens, User } from '@waxfold/protocol'
import pLimit from 'p-limit'

import type { CryptoService } from '@/libs/e2ee/crypto.service'
import type { Secrets } from '@/libs/e2ee/identity'
import type { Platform } from '@/platform/platform.interface'
import { type GateStore, gateSlice } from '@/store/gate/gate.slice'

import { createCache } from '../cache/cache.service'

const NAME = 'device'

/** All that the device key alone opens. */
export interface DeviceRecord {
	server_url: string
	lock_enabled: boolean
	unlock_failures: number
	unlock_wait_until: number
	/** Whose cache this is. It outlasts an ended sign-in, and so does their unsent work. */
	user?: User
	signed_in: boolean
	/** From signing in until the passphrase is given. */
	new_sign_in?: { tokens: Tokens; scope: SignedIn['scope'] }
	/** Lets the passphrase open the lock offline. */
	sealed_secrets?: SealedSecrets & { revision: number }
	/** Sealed under the account key. */
	cache_key?: string
	/** Only while the lock is off. */
	secrets?: Secrets
	/** Sealed under the key that the fingerprint or face check releases. */
	guarded_secrets?: string
}

export function createDeviceRecord(
	platform: Platform,
	crypto: CryptoService,
	gate: GateStore
) {
	const inTurn = pLimit(1)
	const openCache = async () =>
		createCache(crypto, platform.records, await platform.deviceKey.get())
	const blank: DeviceRecord = {
		server_url: platform.homeServer.url,
		lock_enabled: false,
		unlock_failures: 0,
		unlock_wait_until: 0,
		signed_in: false
	}
	let record = blank

	function keep(next: DeviceRecord) {
		record = next
		gate.dispatch(
			gateSlice.actions.changed({
				serverUrl: next.server_url,
				email: next.user?.email ?? null,
				waitUntil: next.unlock_wait_until,
				lockEnabled: next.lock_enabled,
				biometricsEnabled: next.guarded_secrets !== undefined
			})
		)
	}

	return {
		get: () => record,

		load: () =>
			inTurn(async () =>
				keep(
					(await (await openCache()).read<DeviceRecord>(NAME)) ??
						blank
				)
			),

		update: (change: Partial<DeviceRecord>) =>
			inTurn(async () => {
				const next = { ...record, ...change }
				await (await openCache()).write({ [NAME]: next })
				keep(next)
			}),

		/** Erases everything stored. The server's address and a running wait stay, in memory. */
		wipe: () =>
			inTurn(async () => {
				await platform.records.clear()
				await Promise.all([
					platform.deviceKey.forget(),
					platform.biometrics.forget(),
					platform.blobs.clear(),
					platform.filePicker.sweep()
				])
				const { server_url, unlock_failures, unlock_wait_until } =
					record
				keep({
					...blank,
					server_url,
					unlock_failures,
					unlock_wait_until
				})
			})
	}
}
