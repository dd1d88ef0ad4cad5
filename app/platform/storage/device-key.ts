import { File, Paths } from 'expo-file-system'
import {
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItemAsync,
	setItemAsync
} from 'expo-secure-store'

import { fromBase64, toBase64 } from '@/libs/bytes'
import { KEY_BYTES, createCryptoService } from '@/libs/e2ee/crypto.service'

import { cryptoProvider } from '../crypto/crypto'
import type { DeviceKey } from './storage.interface'

const NAME = 'device-key'
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }

const crypto = createCryptoService(cryptoProvider)

/** The iOS keychain outlives the app, and this file does not. */
async function forgetEarlierInstall() {
	const marker = new File(Paths.document, 'installed')
	if (marker.exists) return
	await deviceKey.forget()
	marker.create()
}

export const deviceKey: DeviceKey = {
	async get() {
		await forgetEarlierInstall()
		const stored = await getItemAsync(NAME, OPTIONS)
		if (stored) return crypto.aesKey(fromBase64(stored))
		const key = crypto.random(KEY_BYTES)
		await setItemAsync(NAME, toBase64(key), OPTIONS)
		return crypto.aesKey(key)
	},
	forget: () => deleteItemAsync(NAME, OPTIONS)
}
