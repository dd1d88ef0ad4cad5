import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import type {
	Adjustment,
	Destination,
	Draft,
	DraftPage,
	PdfSettings,
	Print,
	Scan
} from './scan.interface'

interface ScanState {
	drafts: Record<string, Draft>
	/** A deleted page is in no draft's list, and stays here for Undo. */
	entities: Record<string, DraftPage>
	settings: PdfSettings
	/** Of the camera or the library when it was last opened. */
	destination: Destination | null
}

const initialState: ScanState = {
	drafts: {},
	entities: {},
	settings: { paper: null, quality: 'standard' },
	destination: null
}

const draftOf = (state: ScanState, key: string) =>
	(state.drafts[key] ??= { title: '', page_ids: [] })

/** Moves a page to `index` in its draft, or out of the draft with null. */
function place(state: ScanState, id: string, index: number | null) {
	const page = state.entities[id]
	if (!page) return
	const draft = draftOf(state, page.draft)
	draft.page_ids = draft.page_ids.filter(other => other !== id)
	if (index !== null) draft.page_ids.splice(index, 0, id)
}

export const scanSlice = createSlice({
	name: 'scan',
	initialState,
	reducers: {
		titled(
			state,
			{ payload }: PayloadAction<{ draft: string; title: string }>
		) {
			draftOf(state, payload.draft).title = payload.title
		},
		configured(state, { payload }: PayloadAction<Partial<PdfSettings>>) {
			Object.assign(state.settings, payload)
		},
		aimed(state, { payload }: PayloadAction<Destination>) {
			state.destination = payload
		},
		added(state: ScanState, { payload: page }: PayloadAction<DraftPage>) {
			state.entities[page.id] = page
			const { page_ids } = draftOf(state, page.draft)
			const after = page_ids.indexOf(page.replaces ?? '')
			place(state, page.id, after < 0 ? page_ids.length : after + 1)
		},
		scanned(
			state: ScanState,
			{ payload }: PayloadAction<{ id: string; scan: Scan }>
		) {
			const page = state.entities[payload.id]
			if (page) page.scan = payload.scan
			if (page?.replaces) place(state, page.replaces, null)
		},
		printed(
			state: ScanState,
			{ payload }: PayloadAction<{ id: string; print: Print }>
		) {
			const scan = state.entities[payload.id]?.scan
			if (scan) scan.print = payload.print
		},
		adjusted(
			state,
			{ payload }: PayloadAction<(Partial<Adjustment> & { id: string })[]>
		) {
			for (const { id, ...adjustment } of payload)
				Object.assign(state.entities[id]?.scan ?? {}, adjustment)
		},
		placed(
			state,
			{ payload }: PayloadAction<{ id: string; index: number | null }>
		) {
			place(state, payload.id, payload.index)
		},
		forgotten(
			state,
			{ payload }: PayloadAction<{ drafts: string[]; pages: string[] }>
		) {
			for (const key of payload.drafts) delete state.drafts[key]
			for (const id of payload.pages) delete state.entities[id]
		}
	}
})
