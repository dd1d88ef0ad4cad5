import { createHash } from 'node:crypto'

import type { BlobStore } from '../blobs/blob-store.interface'
import { createFolderStore } from '../blobs/folder-store'
import type { Services } from '../services'
import { type ListedBlob, isStillStored, storedBlobs } from './admin.repository'

type Fault = 'missing' | 'damaged' | null

export type BlobReports = AsyncIterable<ListedBlob & { fault: Fault }>

async function verify(
	store: BlobStore,
	{ key, sha256 }: ListedBlob
): Promise<Fault> {
	const blob = await store.read(key)
	if (!blob) return 'missing'
	const hash = createHash('sha256')
	for await (const chunk of blob.stream) hash.update(chunk as Buffer)
	return hash.digest('hex') === sha256 ? null : 'damaged'
}

/** A blob never changes, so one that is there at its full size is not copied again. */
async function copy(
	from: BlobStore,
	to: BlobStore,
	listed: ListedBlob
): Promise<Fault> {
	const present = await to.read(listed.key)
	present?.stream.destroy()
	if (present?.size === listed.size_bytes) return null
	const blob = await from.read(listed.key)
	if (!blob) return 'missing'
	await to.write(listed.key, blob)
	const fault = await verify(to, listed)
	// The next run must not take it for a good copy.
	if (fault && !present) await to.remove(listed.key)
	return fault
}

export function createBlobChores({ blobs, db }: Services) {
	async function* each(
		chore: (blob: ListedBlob) => Promise<Fault>
	): BlobReports {
		for await (const blob of storedBlobs(db)) {
			const fault = await chore(blob)
			// Its owner may have deleted it since it was listed.
			if (!fault || (await isStillStored(db, blob.key)))
				yield { ...blob, fault }
		}
	}

	async function* copyAll(from: BlobStore, to: BlobStore): BlobReports {
		await to.check()
		yield* each(blob => copy(from, to, blob))
	}

	return {
		verify: () => each(blob => verify(blobs, blob)),
		saveTo: (folder: string) => copyAll(blobs, createFolderStore(folder)),
		loadFrom: (folder: string) => copyAll(createFolderStore(folder), blobs)
	}
}
