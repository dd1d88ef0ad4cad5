import { LIMITS } from '@waxfold/protocol'

import { selectDocument } from '@/store/documents/documents.selectors'
import type {
	DraftFile,
	DraftPage,
	PdfSettings
} from '@/store/scan/scan.interface'
import { selectDraft } from '@/store/scan/scan.selectors'
import { scanSlice } from '@/store/scan/scan.slice'
import type { RootState } from '@/store/store'
import { UserError } from '@/utils/user-error'

import type { Core } from '../session/core.service'
import { type DraftFiles, filesOf } from './draft-files'
import { documentOfDraft } from './draft-key'
import { TOO_MANY_PAGES } from './photos.service'
import type { Printer } from './printer.service'

const { configured, forgotten, placed, titled } = scanSlice.actions
/** Sharp enough for the crop editor's magnifier. */
const EDITOR_PHOTO_SIZE = 2000

export function createDrafts(core: Core, files: DraftFiles, printer: Printer) {
	const { store } = core
	const usualPaper = core.platform.imaging.paperSize()
	const allPages = () => Object.values(store.getState().scan.entities)
	const idsOf = (draft: string) =>
		selectDraft(store.getState(), draft).page_ids

	async function forget(
		drafts: string[],
		isDeleted = (_page: DraftPage) => false
	) {
		const pages = allPages().filter(
			page => drafts.includes(page.draft) || isDeleted(page)
		)
		store.dispatch(forgotten({ drafts, pages: pages.map(({ id }) => id) }))
		await core.flush()
		files.remove(pages.flatMap(filesOf)).catch(core.sync.report)
	}

	return {
		discard: (draft: string) => forget([draft]),
		setTitle: (draft: string, title: string) =>
			void store.dispatch(titled({ draft, title })),
		move: (id: string, index: number) =>
			void store.dispatch(placed({ id, index })),
		readPrint: files.read,
		selectPaper: (state: RootState) =>
			state.scan.settings.paper ?? usualPaper,

		readPhoto: async (photo: DraftFile) =>
			(
				await core.platform.imaging.shrink(
					await files.read(photo),
					EDITOR_PHOTO_SIZE
				)
			).jpeg,

		configure(settings: Partial<PdfSettings>) {
			store.dispatch(configured(settings))
			printer.wake()
		},

		/** Returns the function that undoes it. */
		remove({ id, draft }: DraftPage) {
			const index = idsOf(draft).indexOf(id)
			store.dispatch(placed({ id, index: null }))
			return () => {
				if (idsOf(draft).length >= LIMITS.pdfPages)
					throw new UserError(TOO_MANY_PAGES)
				store.dispatch(placed({ id, index }))
				printer.wake([id])
			}
		},

		/**
		 * Drops deleted pages, the drafts of deleted documents, and files that a kill left unlisted.
		 * No file may be written until it has ended.
		 */
		async tidy() {
			const state = store.getState()
			const orphans = Object.keys(state.scan.drafts).filter(key => {
				const documentId = documentOfDraft(key)
				return documentId && !selectDocument(state, documentId)
			})
			await forget(orphans, page => !idsOf(page.draft).includes(page.id))
			await files.keepOnly(allPages().flatMap(filesOf))
		}
	}
}

export type Drafts = ReturnType<typeof createDrafts>
