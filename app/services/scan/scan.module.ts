import pLimit from 'p-limit'

import type { DocumentServices } from '../documents/documents.module'
import type { Core } from '../session/core.service'
import { createDraftFiles } from './draft-files'
import { createDrafts } from './drafts.service'
import { createPageEdits } from './page-edits.service'
import { createPhotos } from './photos.service'
import { createPrinter } from './printer.service'
import { createPdfSaver } from './save-pdf.service'

export function createScanServices(core: Core, vault: DocumentServices) {
	// Tidying, adding and saving take turns, so that a photo on its way in is never left out or lost.
	const inOrder = pLimit(1)
	const files = createDraftFiles(core)
	const printer = createPrinter(core, files)
	const drafts = createDrafts(core, files, printer)
	const edits = createPageEdits(core, printer)
	const photos = createPhotos(core, files, printer, inOrder)
	const saver = createPdfSaver(core, vault, drafts, printer, inOrder)

	async function resume() {
		await inOrder(drafts.tidy).finally(printer.wake)
		await photos.recover()
		await core.platform.imaging.sweep()
	}
	resume().catch(core.sync.report)

	return { scan: { ...drafts, ...edits, ...photos, ...saver } }
}
