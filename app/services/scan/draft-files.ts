import { type Bytes, sourceOf } from '@/libs/bytes'
import { type BlobName, openBlob, sealBlob } from '@/libs/e2ee/blob'
import { IntegrityError } from '@/libs/e2ee/integrity'
import type { DraftFile, DraftPage } from '@/store/scan/scan.interface'

import type { Core } from '../session/core.service'

const PREFIX = 'scan.'

const blobName = (id: string): BlobName => ({
	part: 'blob',
	documentId: 'draft',
	versionId: id
})

export const filesOf = ({ photo, scan }: DraftPage) =>
	scan ? [photo, scan.print.file] : [photo]

/** A draft's photos and prints, each sealed like a document's version under a key of its own. */
export function createDraftFiles({ crypto, platform: { blobs } }: Core) {
	return {
		async write(bytes: Bytes): Promise<DraftFile> {
			const id = crypto.randomId()
			const ref = await sealBlob(
				crypto,
				blobName(id),
				sourceOf(bytes),
				chunks => blobs.write(PREFIX + id, chunks)
			)
			return { id, ...ref }
		},

		async read(file: DraftFile) {
			const sealed = await blobs.open(PREFIX + file.id)
			if (!sealed)
				throw new IntegrityError('A file of the draft is missing')
			return openBlob(crypto, blobName(file.id), file, sealed)
		},

		remove: (files: DraftFile[]) =>
			Promise.all(files.map(({ id }) => blobs.remove(PREFIX + id))),

		async keepOnly(files: DraftFile[]) {
			const kept = new Set(files.map(({ id }) => PREFIX + id))
			for (const { name } of await blobs.list())
				if (name.startsWith(PREFIX) && !kept.has(name))
					await blobs.remove(name)
		}
	}
}

export type DraftFiles = ReturnType<typeof createDraftFiles>
