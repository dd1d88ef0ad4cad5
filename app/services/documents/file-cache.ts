import type { BlobName } from '@/libs/e2ee/blob'
import { uploadJob } from '@/store/documents/document-jobs'
import { fileUseSlice } from '@/store/documents/documents.slice'
import { coalesce } from '@/utils/coalesce'

import type { Core } from '../session/core.service'

const PREFIX = 'document.'
const CAP_BYTES = 500_000_000
/** Listing the files costs more as they grow in number, so it waits for this much growth. */
const TRIM_AFTER_BYTES = 20_000_000

const { used, removed } = fileUseSlice.actions

const fileOf = ({ documentId, versionId, part }: BlobName) =>
	`${PREFIX}${documentId}.${versionId}.${part}`

/** The sealed blobs and thumbnails on this device. Other files are left alone. */
export function createFileCache({ platform: { blobs }, store, sync }: Core) {
	const inUse = new Map<string, Promise<unknown>>()
	let grown = 0

	function standing(file: string) {
		const [, documentId = '', versionId] = file.split('.')
		const state = store.getState()
		const unsent = uploadJob
			.select(state)
			.some(({ payload }) => payload.version.id === versionId)
		// After a rollback, this device may hold the only copy.
		if (unsent || inUse.has(file) || state.sync.diverged) return 'needed'
		const versions =
			state.documents.entities[documentId]?.manifest?.versions
		return versions?.some(({ id }) => id === versionId) ? 'spare' : 'stray'
	}

	/** Removes the files of documents that have gone, then the longest unused until the rest fit. */
	const trim = coalesce(async () => {
		grown = 0
		const { entities } = store.getState().fileUse
		const lastUse = (name: string) =>
			entities[name] ?? Number.MAX_SAFE_INTEGER
		const files = (await blobs.list())
			.filter(({ name }) => name.startsWith(PREFIX))
			.sort((a, b) => lastUse(b.name) - lastUse(a.name))
		let kept = 0
		for (const { name, size } of files) {
			const kind = standing(name)
			if (
				kind === 'needed' ||
				(kind === 'spare' && kept + size <= CAP_BYTES)
			)
				kept += size
			else {
				await hold(name, () => blobs.remove(name))
				store.dispatch(removed(name))
			}
		}
	})

	async function hold<T>(file: string, work: () => Promise<T>) {
		const turn = (inUse.get(file) ?? Promise.resolve()).then(work, work)
		inUse.set(file, turn)
		try {
			return await turn
		} finally {
			if (inUse.get(file) === turn) inUse.delete(file)
		}
	}

	return {
		trim,
		has: async (blob: BlobName) =>
			(await blobs.open(fileOf(blob))) !== null,
		/** The name of an unsent file, which nothing removes or replaces. */
		fileOf,

		/** Gives `work` the blob's file name, and the file to itself. */
		withFile: <T>(blob: BlobName, work: (file: string) => Promise<T>) =>
			hold(fileOf(blob), () => work(fileOf(blob))),

		/** Thumbnails are not dated, and so go last. */
		noteUse(blob: BlobName, addedBytes: number) {
			if (blob.part === 'blob')
				store.dispatch(used({ name: fileOf(blob), at: Date.now() }))
			grown += addedBytes
			if (grown > TRIM_AFTER_BYTES) sync.inBackground(trim())
		}
	}
}

export type FileCache = ReturnType<typeof createFileCache>
