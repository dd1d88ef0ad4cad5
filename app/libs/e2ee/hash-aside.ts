import type { Bytes } from '../bytes'
import type { CryptoService } from './crypto.service'

/** Hashes a chunk, in a browser on another thread. Afterwards, use only the chunk that comes back. */
export const hashAside = async (crypto: CryptoService, chunk: Bytes) => ({
	chunk,
	hash: await crypto.sha256(chunk)
})
