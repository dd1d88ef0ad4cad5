import { createHash } from 'node:crypto'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'

import type { BlobStore } from '../blobs/blob-store.interface'
import { createFolderStore } from '../blobs/folder-store'
import type { Services } from '../services'
import { type ListedBlob, isStillStored, storedBlobs } from './admin.repository'

/** Each is held in memory, and may be 50 MB. */
const AT_ONCE = 4

type Fault = 'missing' | 'damaged' | null

export type BlobReports = AsyncIterable<ListedBlob & { fault: Fault }>

/** Only a sound blob is copied, so a good copy is never replaced by a bad one. */
async function verify(
	{ key, sha256 }: ListedBlob,
	store: BlobStore,
	copyTo?: BlobStore
): Promise<Fault> {
	const blob = await store.read(key)
	if (!blob) return 'missing'
	const bytes = await buffer(blob.stream)
	if (createHash('sha256').update(bytes).digest('hex') !== sha256)
		return 'damaged'
	await copyTo?.write(key, { size: blob.size, stream: Readable.from(bytes) })
	return null
}

async function sizeIn(store: BlobStore, key: string) {
	const blob = await store.read(key)
	blob?.stream.destroy()
	return blob?.size
}

export function createBlobChores({ blobs, db }: Services) {
	async function* each(
		chore: (blob: ListedBlob) => Promise<Fault>
	): BlobReports {
		for await (const batch of storedBlobs(db, AT_ONCE)) {
			const reports = await Promise.all(
				batch.map(async blob => ({ ...blob, fault: await chore(blob) }))
			)
			for (const report of reports)
				// Its owner may have deleted it since it was listed.
				if (!report.fault || (await isStillStored(db, report.key)))
					yield report
		}
	}

	return {
		verify: () => each(blob => verify(blob, blobs)),

		/** A blob never changes, so one that is there at its full size is not copied again. */
		async *saveTo(folder: string): BlobReports {
			const backup = createFolderStore(folder)
			await backup.check()
			yield* each(async blob =>
				(await sizeIn(backup, blob.key)) === blob.size_bytes
					? null
					: verify(blob, blobs, backup)
			)
		},

		loadFrom: (folder: string) =>
			each(
				async blob =>
					(await verify(blob, blobs)) &&
					verify(blob, createFolderStore(folder), blobs)
			)
	}
}
