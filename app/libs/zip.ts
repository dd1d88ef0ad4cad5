import { Zip, ZipPassThrough } from 'fflate/browser'

import type { Bytes } from './bytes'
import { createNamer } from './file-name'
import { createPacer } from './pacer'

const SLICE_BYTES = 1_048_576

/** Stores the files uncompressed, and asks for each only when the one before has been handed on. */
export async function* zipChunks(
	files: AsyncIterable<{ name: string; bytes: Bytes }>
) {
	const ready: Bytes[] = []
	const zip = new Zip((error, chunk) => {
		if (error) throw error
		ready.push(chunk as Bytes)
	})
	const unique = createNamer()
	const pause = createPacer()

	for await (const { name, bytes } of files) {
		const entry = new ZipPassThrough(unique(name))
		zip.add(entry)
		for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
			// A copy, so that whoever keeps a chunk does not keep the whole file.
			entry.push(bytes.slice(offset, offset + SLICE_BYTES))
			yield* ready.splice(0)
			await pause()
		}
		entry.push(new Uint8Array(), true)
	}
	zip.end()
	yield* ready
}
