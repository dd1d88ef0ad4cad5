import { routes } from '@waxfold/protocol'
import pLimit from 'p-limit'

import { joinBytes } from '@/libs/bytes'
import {
	type BlobName,
	type BlobRef,
	openChunks,
	sourceOfChunks
} from '@/libs/e2ee/blob'
import type { Version } from '@/libs/e2ee/document'
import { IntegrityError } from '@/libs/e2ee/integrity'
import { markJob } from '@/store/documents/document-jobs'
import type { DocumentView } from '@/store/documents/document-view'
import { selectDocument } from '@/store/documents/documents.selectors'
import { UserError } from '@/utils/user-error'

import { ApiError, OfflineError, isPassing } from '../api/error.api'
import type { Core } from '../session/core.service'
import { DivergedError } from '../sync/sync.service'
import type { Catalogue } from './catalogue.service'
import { NO_LONGER_SHARED, errorOf } from './document-errors'
import type { FileCache } from './file-cache'
import { type Progress, stopIfCancelled } from './tasks.service'

const THUMBNAILS_AT_ONCE = 4
const DOWNLOADS = {
	blob: routes.downloadVersion,
	thumbnail: routes.downloadThumbnail
}

/** Reads versions and thumbnails, from the device where it has them. */
export function createFiles(
	{ api, crypto, outbox, platform: { blobs }, store, sync }: Core,
	catalogue: Catalogue,
	cache: FileCache
) {
	const fewAtOnce = pLimit(THUMBNAILS_AT_ONCE)

	async function openFile(file: string, blob: BlobName, ref: BlobRef) {
		const sealed = await blobs.open(file)
		try {
			return sealed && (await openChunks(crypto, blob, ref, sealed))
		} catch (error) {
			if (error instanceof IntegrityError) await blobs.remove(file)
			throw error
		}
	}

	const load = (blob: BlobName, ref: BlobRef, progress: Progress) =>
		cache.withFile(blob, async file => {
			// The server's copy may be whole where the device's is not.
			const cached = await openFile(file, blob, ref).catch(() => null)
			if (!cached)
				await api.call(
					DOWNLOADS[blob.part],
					{ params: { id: blob.versionId } },
					{ ...progress, file }
				)
			const chunks = cached ?? (await openFile(file, blob, ref))
			if (!chunks) throw new IntegrityError('The blob is missing')
			cache.noteUse(blob, cached ? 0 : ref.size)
			return chunks
		})

	function held(id: string) {
		const document = selectDocument(store.getState(), id)
		if (!document) throw new UserError(NO_LONGER_SHARED)
		if (document.problem) throw errorOf(document.problem)
		return document
	}

	/** Asks the server whether the document is still held. Only someone else's waits for the answer. */
	async function confirm(id: string) {
		const document = selectDocument(store.getState(), id)
		if (document && !document.stored) return document
		const asked = catalogue.reload([id])
		if (document && (document.own || !store.getState().sync.online))
			sync.inBackground(asked)
		else
			await asked.catch((error: unknown) => {
				if (
					!document ||
					!(isPassing(error) || error instanceof DivergedError)
				)
					throw error
			})
		return held(id)
	}

	async function readVersion(
		document: DocumentView,
		versionId: string | undefined,
		progress: Progress
	) {
		const version = versionId
			? document.versions.find(({ id }) => id === versionId)
			: document.current
		if (!version) throw new UserError('This version no longer exists.')
		try {
			const blob = {
				part: 'blob',
				documentId: document.id,
				versionId: version.id
			} as const
			return {
				document,
				version,
				chunks: await load(blob, version.blob, progress)
			}
		} catch (cause) {
			if (cause instanceof OfflineError)
				throw Object.assign(cause, {
					message:
						'This file is not on this device yet. Connect to the server to open it.'
				})
			// A phone's download does not hand over the reason for a refusal.
			if (cause instanceof ApiError && cause.status === 403)
				await confirm(document.id)
			throw cause
		}
	}

	async function mark(
		{ id, own }: DocumentView,
		{ number }: Version,
		downloaded: boolean
	) {
		if (!own)
			await outbox.add(markJob, {
				payload: { document_id: id, version: number, downloaded },
				lanes: []
			})
	}

	async function view(
		id: string,
		versionId?: string,
		progress: Progress = {}
	) {
		const { document, version, chunks } = await readVersion(
			await confirm(id),
			versionId,
			progress
		)
		await mark(document, version, false)
		return chunks
	}

	return {
		confirm,

		/** A verified version, by default the current one. Its owner learns that it was opened. */
		open: (...wanted: Parameters<typeof view>) =>
			view(...wanted).then(sourceOfChunks),
		/** As `open`, in one piece. */
		read: (...wanted: Parameters<typeof view>) =>
			view(...wanted).then(joinBytes),

		/** As `open`, for bytes that will leave the document. It takes the permission to download. */
		async takeOut(
			id: string,
			versionId: string | undefined,
			progress: Progress
		) {
			const document = await confirm(id)
			if (!document.canDownload)
				throw new UserError('It was shared for viewing only.')
			const file = await readVersion(document, versionId, progress)
			stopIfCancelled(progress)
			await mark(document, file.version, true)
			return file
		},

		/** A small JPEG, or null where the version has none that can be read now. */
		thumbnail: (
			documentId: string,
			{ id, thumbnail }: Version,
			signal?: AbortSignal
		) =>
			fewAtOnce(() =>
				thumbnail && !signal?.aborted
					? load(
							{ part: 'thumbnail', documentId, versionId: id },
							thumbnail,
							{}
						).then(joinBytes, () => null)
					: null
			)
	}
}

export type Files = ReturnType<typeof createFiles>
