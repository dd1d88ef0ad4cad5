import { CHUNK_BYTES } from '@waxfold/protocol'

import type { Bytes } from '../bytes'
import type { CryptoService } from './crypto.service'

interface Hashed {
	chunk: Bytes
	hash: Bytes
}

const waiting: ((hashed: Hashed) => void)[] = []
let worker: Worker | undefined
let isReady = false

function startWorker() {
	const started = new Worker(new URL('./hash.worker', window.location.href))
	started.onmessage = ({ data }: MessageEvent<Hashed | 'ready'>) => {
		if (data === 'ready') isReady = true
		else waiting.shift()?.(data)
	}
	return started
}

/** No file waits for the worker to load: until it has, the page does the hashing. */
export async function hashAside(
	crypto: CryptoService,
	chunk: Bytes
): Promise<Hashed> {
	if (chunk.length === CHUNK_BYTES) worker ??= startWorker()
	if (!worker || !isReady) return { chunk, hash: await crypto.sha256(chunk) }
	worker.postMessage(chunk, [chunk.buffer])
	return new Promise(resolve => waiting.push(resolve))
}
