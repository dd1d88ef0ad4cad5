import { shareAsync } from 'expo-sharing'

import { writeChunks } from '../storage/disk'
import type { FileExporter } from './files.interface'
import { plainCopy } from './plain-copies'

/** The share sheet can close before the receiving app has read the file. */
const KEEP_MS = 300_000

export const exporter: FileExporter = {
	async save({ name, type, chunks }) {
		const { file, release, leaveToSweep } = plainCopy()
		try {
			await writeChunks(file, chunks)
			// Android cannot parse a path with brackets in it, but it can rename to one.
			file.rename(name.replace(/[/\\]/g, '_'))
			await shareAsync(file.uri, { mimeType: type })
		} catch (error) {
			release()
			throw error
		}
		leaveToSweep()
		setTimeout(release, KEEP_MS)
	}
}
