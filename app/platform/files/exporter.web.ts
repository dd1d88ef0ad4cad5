import { blobOf } from './blob.web'
import type { FileExporter } from './files.interface'

/** Safari asks before it downloads, and reads the address only after the answer. */
const KEEP_MS = 60_000

export const exporter: FileExporter = {
	// The file's own type stays off the blob, so that no HTML or SVG can open at the app's origin.
	async save({ name, chunks }) {
		const link = document.createElement('a')
		link.href = URL.createObjectURL(await blobOf(chunks))
		link.download = name
		link.click()
		setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS)
	}
}
