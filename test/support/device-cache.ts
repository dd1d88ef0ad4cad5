import { createCryptoService } from '@/libs/e2ee/crypto.service'
import { createCache } from '@/services/cache/cache.service'
import { openStateStorage } from '@/services/cache/state-storage'

import { createDisk, memoryStorage } from './memory-storage'

/** The encrypted cache and the state storage on a stand-in disk, with no account. */
export async function openDeviceCache(disk = createDisk()) {
	const crypto = createCryptoService(globalThis.crypto)
	const { records, deviceKey } = memoryStorage(disk)
	const cache = createCache(crypto, records, await deviceKey.get())
	const reported = []
	const storage = await openStateStorage(cache, error => reported.push(error))
	return { disk, crypto, records, cache, storage, reported }
}
