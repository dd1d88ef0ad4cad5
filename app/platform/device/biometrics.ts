import {
	SecurityLevel,
	authenticateAsync,
	getEnrolledLevelAsync
} from 'expo-local-authentication'
import {
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItemAsync,
	setItemAsync
} from 'expo-secure-store'
import { Platform } from 'react-native'

import { type Bytes, fromBase64, toBase64 } from '@/libs/bytes'

import type { Biometrics } from './device.interface'

const NAME = 'lock-key'
const OPTIONS = {
	// Entries that need authentication cannot share a service with those that do not.
	keychainService: 'lock',
	keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
	requireAuthentication: true,
	authenticationPrompt: 'Unlock Waxfold'
}
const SET_UP_PROMPT = 'Confirm to lock Waxfold'

/** Android asks when the secret is stored. iOS does not, so it is asked here. */
async function confirmOwner() {
	if (Platform.OS === 'android') return true
	const { success } = await authenticateAsync({
		promptMessage: SET_UP_PROMPT,
		disableDeviceFallback: true,
		fallbackLabel: '',
		biometricsSecurityLevel: 'strong'
	})
	return success
}

async function store(secret: Bytes) {
	// An update would keep the old entry's protection.
	await biometrics.forget()
	if (!(await confirmOwner())) return false
	await setItemAsync(NAME, toBase64(secret), {
		...OPTIONS,
		authenticationPrompt: SET_UP_PROMPT
	})
	return true
}

let prompt: Promise<Bytes | null> | null = null

export const biometrics: Biometrics = {
	isAvailable: async () =>
		(await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
	guard: secret => store(secret).catch(() => false),
	// Callers share one prompt, because on Android a second cancels the first.
	release: () =>
		(prompt ??= getItemAsync(NAME, OPTIONS)
			.then(stored => (stored ? fromBase64(stored) : null))
			.catch(() => null)
			.finally(() => (prompt = null))),
	forget: () => deleteItemAsync(NAME, OPTIONS)
}
