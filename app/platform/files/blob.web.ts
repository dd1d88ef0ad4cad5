import type { ByteSource, Bytes } from '@/libs/bytes'
import { UserError } from '@/utils/user-error'

import type { PickedFile } from './files.interface'

const PART_BYTES = 2 * 1024 * 1024

export const sourceOfBlob = (blob: Blob): ByteSource => ({
	size: blob.size,
	read: async (offset, length) =>
		new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
})

export const pickedFile = (file: File): PickedFile => ({
	name: file.name,
	type: file.type,
	size: file.size,
	read: (offset, length) =>
		sourceOfBlob(file)
			.read(offset, length)
			.catch((cause: unknown) => {
				throw new UserError(
					`“${file.name}” could not be read. It may have been moved or changed, so choose it again.`,
					{ cause }
				)
			}),
	release: async () => {}
})

/** A Blob's bytes live outside the JavaScript heap, which so holds only one part at a time. */
export async function blobOf(chunks: AsyncIterable<Bytes> | Iterable<Bytes>) {
	const parts: Blob[] = []
	let pending: Bytes[] = []
	let pendingBytes = 0
	for await (const chunk of chunks) {
		pending.push(chunk)
		pendingBytes += chunk.length
		if (pendingBytes < PART_BYTES) continue
		parts.push(new Blob(pending))
		pending = []
		pendingBytes = 0
	}
	return new Blob([...parts, ...pending], {
		type: 'application/octet-stream'
	})
}
