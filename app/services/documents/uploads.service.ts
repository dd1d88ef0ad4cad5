import {
	LIMITS,
	MAX_THUMBNAIL_BYTES,
	routes,
	sealedSize,
	titleSchema
} from '@waxfold/protocol'

import { type ByteSource, type Bytes, sourceOf, toBase64 } from '@/libs/bytes'
import { type BlobName, sealBlob } from '@/libs/e2ee/blob'
import { SNIFF_BYTES, hasPreview, typeOf } from '@/libs/file-type'
import type { Thumbnail } from '@/platform/imaging/imaging.interface'
import { type Upload, uploadJob } from '@/store/documents/document-jobs'
import { selectDocument } from '@/store/documents/documents.selectors'
import { UserError } from '@/utils/user-error'

import { hasCode } from '../api/error.api'
import type { Attempt } from '../outbox/outbox.interface'
import type { Core } from '../session/core.service'
import type { FileCache } from './file-cache'
import { type Progress, stopIfCancelled } from './tasks.service'
import type { Edit, Writer } from './writer.service'

interface NewVersion {
	documentId: string
	/** Saving the same id twice makes one version. */
	versionId: string
	/** For a new document. Without it, the version is added to one that exists. */
	title?: string
	fileName: string
	file: ByteSource & { type?: string }
	/** Made from the file where it is left out. */
	thumbnail?: Thumbnail
}

const blobOf = (
	{ document_id, version }: Upload,
	part: BlobName['part']
): BlobName => ({
	part,
	documentId: document_id,
	versionId: version.id
})

const withVersion =
	({ title, version }: Upload): Edit =>
	({ manifest, ...document }) => ({
		...document,
		manifest: {
			title: manifest.title || title,
			updated_at: version.created_at,
			versions: [
				...manifest.versions,
				{ ...version, number: manifest.versions.length + 1 }
			]
		}
	})

export function createUploads(
	{ api, crypto, me, outbox, platform: { blobs, imaging }, store }: Core,
	writer: Writer,
	cache: FileCache
) {
	function sealToDisk(blob: BlobName, plain: ByteSource, progress: Progress) {
		async function* reported(chunks: AsyncIterable<Bytes>) {
			let done = 0
			for await (const chunk of chunks) {
				stopIfCancelled(progress)
				done += chunk.length
				progress.onProgress?.(done / sealedSize(plain.size))
				yield chunk
			}
		}
		return sealBlob(crypto, blob, plain, chunks =>
			blobs.write(cache.fileOf(blob), reported(chunks))
		)
	}

	async function seal(
		{ documentId, versionId, fileName, file, thumbnail }: NewVersion,
		progress: Progress
	): Promise<Upload['version']> {
		const type = typeOf(await file.read(0, SNIFF_BYTES), file.type)
		const blob = await sealToDisk(
			{ part: 'blob', documentId, versionId },
			file,
			progress
		)
		// A file that cannot be drawn is stored all the same.
		const picture =
			thumbnail ??
			(hasPreview(type)
				? await imaging.thumbnail(file, type).catch(() => null)
				: null)
		return {
			id: versionId,
			author_id: me.id,
			created_at: new Date().toISOString(),
			file_name: fileName,
			type,
			pages: picture?.pages ?? null,
			blob,
			thumbnail:
				picture && picture.jpeg.length <= MAX_THUMBNAIL_BYTES
					? await sealToDisk(
							{ part: 'thumbnail', documentId, versionId },
							sourceOf(picture.jpeg),
							{ signal: progress.signal }
						)
					: null
		}
	}

	async function queue(input: NewVersion, progress: Progress) {
		const { documentId, versionId } = input
		const document = selectDocument(store.getState(), documentId)
		if (document?.versions.some(({ id }) => id === versionId)) return
		const title =
			input.title ?? (document?.own ? document.title : undefined)
		if (title === undefined)
			throw new UserError('This document has been deleted.')
		const payload = {
			document_id: documentId,
			title: titleSchema.parse(title),
			version: await seal(input, progress),
			staged: false
		}
		await outbox.add(uploadJob, {
			payload,
			lanes: [`document:${documentId}`]
		})
		cache.noteUse(blobOf(payload, 'blob'), input.file.size)
	}

	async function stage(
		upload: Upload,
		{ signal, onProgress, amend }: Attempt<Upload>
	) {
		const blob = blobOf(upload, 'blob')
		if (!(await cache.has(blob)))
			throw new UserError(
				'The encrypted file is no longer on this device. Discard this, and add it again.'
			)
		await api.call(
			routes.uploadVersion,
			{
				params: { id: upload.document_id },
				query: { version_id: upload.version.id }
			},
			{ file: cache.fileOf(blob), signal, onProgress }
		)
		await amend({ ...upload, staged: true })
		stopIfCancelled({ signal })
	}

	async function commit(clientId: string, upload: Upload) {
		const { id, blob } = upload.version
		const file = await blobs.open(cache.fileOf(blobOf(upload, 'thumbnail')))
		const thumbnail = file && toBase64(await file.read(0, file.size))
		await writer.exactlyOnce(clientId, [upload.document_id], ids =>
			writer.post(clientId, ids, withVersion(upload), {
				id,
				iv: blob.iv,
				thumbnail
			})
		)
	}

	outbox.define(uploadJob, {
		concurrency: 2,
		discard: cache.trim,
		async send({ client_id, payload }, attempt) {
			if (payload.rescued) {
				await attempt.amend({ ...payload, rescued: false })
				throw new UserError(
					'Only this device still has this file. Retry to upload it again.'
				)
			}
			if (!payload.staged) await stage(payload, attempt)
			try {
				await commit(client_id, payload)
			} catch (error) {
				// The server keeps an upload without a commit only for a while.
				if (!hasCode(error, 'not_found')) throw error
				await stage(payload, attempt)
				await commit(client_id, payload)
			}
		}
	})

	return {
		/** Resolves once the file is sealed on this device and queued. */
		async save(input: NewVersion, progress: Progress = {}) {
			const { documentId, versionId, fileName, file } = input
			if (file.size > LIMITS.fileBytes)
				throw new UserError(
					`“${fileName}” is too large. A file can be at most 50 MB.`
				)
			await cache.withFile({ part: 'blob', documentId, versionId }, () =>
				cache.withFile(
					{ part: 'thumbnail', documentId, versionId },
					() => queue(input, progress)
				)
			)
		}
	}
}

export type Uploads = ReturnType<typeof createUploads>
