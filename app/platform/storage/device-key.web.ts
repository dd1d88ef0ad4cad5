import { commit, database, empty } from './database.web'
import type { DeviceKey } from './storage.interface'

const NAME = 'device'

export const deviceKey: DeviceKey = {
	async get() {
		const stored = await (await database()).get('keys', NAME)
		if (stored) return stored
		const key = await crypto.subtle.generateKey(
			{ name: 'AES-GCM', length: 256 },
			false,
			['encrypt', 'decrypt']
		)
		await commit('keys', [[NAME, key]])
		return key
	},
	forget: () => empty('keys')
}
