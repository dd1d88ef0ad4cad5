import { Directory, File, Paths } from 'expo-file-system'
import { v4 as uuid } from 'uuid'

import { discard, sourceOfFile, writeChunks } from './disk'
import type { BlobFiles } from './storage.interface'

// Not in the cache folder: the system may empty that, and some of these are not uploaded yet.
const folder = () => new Directory(Paths.document, 'blobs')
const drafts = () => new Directory(folder(), '_drafts')
let draftsSwept = false

export const blobFile = (name: string) => new File(folder(), name)

/** `fill` writes under a passing name, so that half a file never has the real one. */
export async function storeBlob(
	name: string,
	fill: (draft: File) => Promise<unknown>
) {
	if (!draftsSwept) discard(drafts())
	draftsSwept = true
	drafts().create({ intermediates: true, idempotent: true })
	const draft = new File(drafts(), uuid())
	try {
		await fill(draft)
		draft.moveSync(blobFile(name), { overwrite: true })
	} catch (error) {
		discard(draft)
		throw error
	}
}

export const blobs: BlobFiles = {
	async write(name, chunks) {
		await storeBlob(name, draft => writeChunks(draft, chunks))
		return blobFile(name).size
	},
	async open(name) {
		const file = blobFile(name)
		return file.exists ? sourceOfFile(file) : null
	},
	list: async () =>
		(folder().exists ? folder().list() : [])
			.filter(entry => entry instanceof File)
			.map(({ name, size }) => ({ name, size })),
	remove: async name => discard(blobFile(name)),
	clear: async () => discard(folder())
}
