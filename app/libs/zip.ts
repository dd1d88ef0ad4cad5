import { Zip, ZipPassThrough } from 'fflate/browser'

import type { Bytes } from './bytes'
import { createNamer } from './file-name'
import { createPacer } from './pacer'

/** Resolves to null for a file that is left out. */
type Load = () => Promise<{ name: string; chunks: Bytes[] } | null>

/** Stores the files uncompressed. It lets go of each before it loads the next. */
export async function* zipChunks(loads: Load[]) {
	const ready: Bytes[] = []
	const zip = new Zip((error, chunk) => {
		if (error) throw error
		ready.push(chunk as Bytes)
	})
	const unique = createNamer()
	const pause = createPacer()

	async function* add(load: Load) {
		const file = await load()
		if (!file) return
		const entry = new ZipPassThrough(unique(file.name))
		zip.add(entry)
		for (const chunk of file.chunks) {
			entry.push(chunk)
			yield* ready.splice(0)
			await pause()
		}
		entry.push(new Uint8Array(), true)
	}

	for (const load of loads) yield* add(load)
	zip.end()
	yield* ready
}
