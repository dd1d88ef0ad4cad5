import { createSelector } from '@reduxjs/toolkit'

import { flatSize } from '@/libs/scan/page-edit'
import { type Quality, estimateBytes } from '@/libs/scan/quality'

import type { RootState } from '../store'
import type { Draft, Scan } from './scan.interface'

const NO_DRAFT: Draft = { title: '', page_ids: [] }

export const selectDraft = (state: RootState, key: string) =>
	state.scan.drafts[key] ?? NO_DRAFT

export const selectDraftPages = createSelector(
	[
		(state: RootState, key: string) => selectDraft(state, key).page_ids,
		(state: RootState) => state.scan.entities
	],
	(ids, pages) => ids.flatMap(id => pages[id] ?? [])
)

/** Whether the page's print shows its newest edit at the chosen quality. */
export const selectIsPrinted = (state: RootState, scan: Scan | undefined) =>
	scan?.print.quality === state.scan.settings.quality &&
	JSON.stringify(scan.print.edit) === JSON.stringify(scan.edit)

/** The size of the draft's pages. One that still waits its turn counts as the average. */
export function selectDraftBytes(
	state: RootState,
	key: string,
	quality: Quality
) {
	const pages = selectDraftPages(state, key)
	const sizes = pages
		.flatMap(page => page.scan ?? [])
		.map(({ size, print }) =>
			estimateBytes(
				flatSize(size, print.edit),
				{ quality: print.quality, bytes: print.file.size },
				quality
			)
		)
	return sizes.reduce(
		(sum, bytes) => sum + (bytes * pages.length) / sizes.length,
		0
	)
}
