import type { Biometrics } from './device.interface'

/** In a browser the lock uses the passphrase alone. */
export const biometrics: Biometrics = {
	isAvailable: async () => false,
	guard: async () => false,
	release: async () => null,
	forget: async () => {}
}
