import { blobOf, sourceOfBlob } from '../files/blob.web'
import { commit, database, empty } from './database.web'
import { storageFull } from './storage-errors'
import type { BlobFiles } from './storage.interface'

let askedToKeep = false

export const loadBlob = async (name: string) =>
	(await database()).get('blobs', name)

export async function storeBlob(name: string, blob: Blob) {
	await commit('blobs', [[name, blob]]).catch((cause: unknown) => {
		throw storageFull(cause)
	})
	// A browser that is short of space may otherwise evict files that are not uploaded yet.
	if (!askedToKeep) void navigator.storage.persist()
	askedToKeep = true
}

export const blobs: BlobFiles = {
	async write(name, chunks) {
		const blob = await blobOf(chunks)
		await storeBlob(name, blob)
		return blob.size
	},
	async open(name) {
		const blob = await loadBlob(name)
		return blob ? sourceOfBlob(blob) : null
	},
	async list() {
		const { store } = (await database()).transaction('blobs')
		const [names, files] = await Promise.all([
			store.getAllKeys(),
			store.getAll()
		])
		return names.map((name, index) => ({
			name,
			size: files[index]?.size ?? 0
		}))
	},
	remove: name => commit('blobs', [[name, null]]),
	clear: () => empty('blobs')
}
