import type { Platform } from '@/platform/platform.interface'

import { createGate } from './account/gate.service'
import { createLock } from './account/lock.service'
import { createPassphrase } from './account/passphrase.service'
import { createRecovery } from './account/recovery.service'
import { createSignIn } from './account/sign-in.service'
import { describeError } from './api/error.api'

/** The whole client with no screens. The app, the tests and the benchmarks all run this. */
export function createServices(platform: Platform) {
	const gate = createGate(platform)
	const stop = () => gate.close('elsewhere')

	async function resume() {
		await gate.device.load()
		const { signed_in, new_sign_in, secrets } = gate.device.get()
		if (!signed_in) gate.show('signedOut')
		else if (new_sign_in) gate.show('needsPassphrase')
		else if (secrets) await gate.open(secrets)
		else gate.show('locked')
	}

	return {
		platform,
		gate: gate.store,
		/** Set while the gate's phase is `open`. */
		session: gate.session,
		account: {
			...createSignIn(gate),
			...createPassphrase(gate),
			...createRecovery(gate),
			...createLock(gate)
		},

		/** Call it again to retry after `unreadable`, or with `takeOver` for "Use here". */
		async start({ takeOver = false } = {}) {
			if (!platform.homeServer.secure) return gate.show('insecure')
			gate.show('starting')
			try {
				if (
					await platform.instance.claim({ takeOver, stepAside: stop })
				)
					await resume()
				else gate.show('elsewhere')
			} catch (error) {
				gate.show('unreadable', describeError(error))
			}
		},

		/** Saves everything and lets go of the network. */
		stop
	}
}

export type Services = ReturnType<typeof createServices>
