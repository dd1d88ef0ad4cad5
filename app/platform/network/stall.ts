import type { TransferRequest } from './network.interface'

const STALL_MS = 60_000

export interface Watch {
	signal: AbortSignal
	progress(done: number, total: number): void
}

/**
 * Gives a transfer up when the caller aborts or no byte has moved for a minute.
 * It rejects by itself, because Android can leave a cancelled download unsettled.
 */
export async function watched<T>(
	{ signal, onProgress }: TransferRequest,
	transfer: (watch: Watch) => Promise<T>
): Promise<T> {
	if (signal?.aborted) throw new Error('The transfer was cancelled')
	const control = new AbortController()
	const abort = () => control.abort()
	let timer = setTimeout(abort, STALL_MS)
	signal?.addEventListener('abort', abort)
	try {
		return await new Promise<T>((resolve, reject) => {
			control.signal.addEventListener('abort', () =>
				reject(new Error('The transfer stopped'))
			)
			transfer({
				signal: control.signal,
				progress(done, total) {
					clearTimeout(timer)
					timer = setTimeout(abort, STALL_MS)
					if (total > 0) onProgress?.(Math.min(1, done / total))
				}
			}).then(resolve, reject)
		})
	} finally {
		clearTimeout(timer)
		signal?.removeEventListener('abort', abort)
	}
}
