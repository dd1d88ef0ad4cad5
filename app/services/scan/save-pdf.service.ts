import { LIMITS, titleSchema } from '@waxfold/protocol'
import type { LimitFunction } from 'p-limit'
import { v4 as uuid } from 'uuid'

import { fromBase64, sourceOf, toJsonBytes } from '@/libs/bytes'
import { selectDocument } from '@/store/documents/documents.selectors'
import type { Print } from '@/store/scan/scan.interface'
import {
	selectDraft,
	selectDraftPages,
	selectIsPrinted
} from '@/store/scan/scan.selectors'
import { UserError } from '@/utils/user-error'

import type { DocumentServices } from '../documents/documents.module'
import {
	type Progress,
	stepOf,
	stopIfCancelled
} from '../documents/tasks.service'
import type { Core } from '../session/core.service'
import { type PdfTarget, draftKey } from './draft-key'
import type { Drafts } from './drafts.service'
import type { Printer } from './printer.service'

export const TOO_LARGE = `A document can be at most ${LIMITS.fileBytes / 2 ** 20} MB. Choose a lower quality, or delete some pages.`

function report(progress: Progress, done: number, count: number) {
	stopIfCancelled(progress)
	progress.onProgress?.(done / count)
}

export function createPdfSaver(
	core: Core,
	vault: DocumentServices,
	drafts: Drafts,
	printer: Printer,
	inOrder: LimitFunction
) {
	const { store } = core
	const saving = new Map<string, Promise<string | null>>()
	const waiting = new Map<string, (documentId: string | null) => void>()

	function titleFor(target: PdfTarget) {
		const state = store.getState()
		if (!target.documentId)
			return titleSchema.parse(selectDraft(state, draftKey(target)).title)
		const document = selectDocument(state, target.documentId)
		if (!document) throw new UserError('This document no longer exists.')
		return document.title
	}

	async function finishPrints(draft: string, progress: Progress) {
		const { page_ids } = selectDraft(store.getState(), draft)
		printer.wake(page_ids)
		for (const [index, id] of page_ids.entries()) {
			await printer.finish(id)
			report(progress, index + 1, page_ids.length)
		}
		const state = store.getState()
		const pages = selectDraftPages(state, draft)
		const wasRefused = page_ids.some(id => !state.scan.entities[id]?.scan)
		if (
			wasRefused ||
			!pages.every(({ scan }) => selectIsPrinted(state, scan))
		)
			throw new UserError(
				'The pages changed while saving. Check them, then save again.'
			)
		return pages.flatMap(page => page.scan?.print ?? [])
	}

	async function* readPrints(prints: Print[], progress: Progress) {
		for (const [index, { file }] of prints.entries()) {
			yield await drafts.readPrint(file)
			report(progress, index + 1, prints.length)
		}
	}

	/**
	 * The ids follow from the prints' random keys and the settings. So a draft that a kill left
	 * behind after it was saved is not stored again, unless it has been changed.
	 */
	async function idsFor(content: unknown) {
		const hash = await core.crypto.sha256(toJsonBytes(content))
		return {
			documentId: uuid({ random: hash.slice(0, 16) }),
			versionId: uuid({ random: hash.slice(16) })
		}
	}

	async function save(target: PdfTarget, progress: Progress) {
		const stage = (index: number) => stepOf(progress, index, 3)
		const draft = draftKey(target)
		const title = titleFor(target)
		const prints = await finishPrints(draft, stage(0))
		if (!prints[0]) throw new UserError('Add a page first.')
		const paper = drafts.selectPaper(store.getState())
		const base =
			target.documentId && target.mode === 'append'
				? { title, bytes: await vault.files.read(target.documentId) }
				: undefined

		const { buildPdf } = await import('@/libs/pdf/pdf')
		const { bytes, pages } = await buildPdf(
			readPrints(prints, stage(1)),
			paper,
			base
		)
		if (bytes.length > LIMITS.fileBytes) throw new UserError(TOO_LARGE)

		const ids = await idsFor([
			prints.map(({ file }) => file.key),
			title,
			paper,
			target.mode
		])
		const documentId = target.documentId ?? ids.documentId
		await core.flush()
		await vault.uploads.save(
			{
				documentId,
				versionId: ids.versionId,
				title: target.documentId ? undefined : title,
				fileName: `${title}.pdf`,
				file: sourceOf(bytes),
				thumbnail: base
					? undefined
					: { jpeg: fromBase64(prints[0].thumbnail), pages }
			},
			stage(2)
		)
		await drafts.discard(draft)
		return documentId
	}

	return {
		/** Resolves to the document's id once it is sealed and queued, offline too, or to null if cancelled. */
		save(target: PdfTarget) {
			const draft = draftKey(target)
			const work =
				saving.get(draft) ??
				core
					.finishFirst(
						vault.tasks.run('Making the PDF', progress =>
							inOrder(save, target, progress)
						)
					)
					.finally(() => saving.delete(draft))
			saving.set(draft, work)
			return work
		},

		/** Resolves to what `handOver` is next given for this draft. */
		expect(draft: string, title = '') {
			if (!selectDraft(store.getState(), draft).title)
				drafts.setTitle(draft, title)
			return new Promise<string | null>(resolve =>
				waiting.set(draft, resolve)
			)
		},

		/** Returns whether anyone was waiting. */
		handOver(draft: string, documentId: string | null) {
			waiting.get(draft)?.(documentId)
			return waiting.delete(draft)
		}
	}
}
