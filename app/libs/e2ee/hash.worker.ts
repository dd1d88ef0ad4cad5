import type { Bytes } from '../bytes'

let inOrder = Promise.resolve()

self.onmessage = ({ data: chunk }: MessageEvent<Bytes>) => {
	inOrder = inOrder.then(async () => {
		const hash = new Uint8Array(
			await crypto.subtle.digest('SHA-256', chunk)
		)
		self.postMessage({ chunk, hash }, { transfer: [chunk.buffer] })
	})
}
self.postMessage('ready')
