import pLimit from 'p-limit'

import { toBase64 } from '@/libs/bytes'
import type { PrintedPage } from '@/libs/scan/darkroom'
import { scanStatusSlice } from '@/store/scan/scan-status.slice'
import type { DraftPage, Scan } from '@/store/scan/scan.interface'
import { selectDraft, selectIsPrinted } from '@/store/scan/scan.selectors'
import { scanSlice } from '@/store/scan/scan.slice'
import { UserError } from '@/utils/user-error'

import { describeError } from '../api/error.api'
import type { Core } from '../session/core.service'
import type { DraftFiles } from './draft-files'

const { placed, printed, scanned } = scanSlice.actions

const reasonFor = (error: unknown) =>
	error instanceof UserError ? error.message : 'The image is damaged.'

export const refusal = (fileName: string, error: unknown) =>
	scanStatusSlice.actions.reported(
		`“${fileName}” was not added. ${reasonFor(error)}`
	)

/** Keeps each page's print up to date in the background, so that Save only has to bind them. */
export function createPrinter(core: Core, files: DraftFiles) {
	const { store } = core
	const { imaging } = core.platform
	const inLane = pLimit(imaging.lanes)
	const jobs = new Map<string, Promise<void>>()
	let closed = false
	core.onClose(() => (closed = true))

	const numberOf = ({ id, draft }: DraftPage) =>
		selectDraft(store.getState(), draft).page_ids.indexOf(id) + 1

	function outdated(id: string) {
		const state = store.getState()
		const page = state.scan.entities[id]
		return !closed &&
			page &&
			numberOf(page) &&
			!selectIsPrinted(state, page.scan)
			? page
			: null
	}

	const keep = async ({ jpeg, thumbnail }: PrintedPage) => ({
		file: await files.write(jpeg),
		thumbnail: toBase64(thumbnail)
	})

	async function scanFirst({ id, photo }: DraftPage) {
		const { quality } = store.getState().scan.settings
		const found = await imaging.scan(await files.read(photo), quality)
		const { size, detection, edit } = found
		const print = { ...(await keep(found.printed)), edit, quality }
		const unchecked = detection.verdict === 'unsure'
		store.dispatch(
			scanned({ id, scan: { size, detection, edit, unchecked, print } })
		)
	}

	async function printAgain(
		{ id, photo }: DraftPage,
		{ edit, print: old }: Scan
	) {
		const { quality } = store.getState().scan.settings
		const page = await imaging.print(await files.read(photo), edit, quality)
		store.dispatch(
			printed({ id, print: { ...(await keep(page)), edit, quality } })
		)
		await core.flush()
		if (!closed) await files.remove([old.file])
	}

	async function work(id: string) {
		for (let page; (page = outdated(id));)
			try {
				await (page.scan
					? printAgain(page, page.scan)
					: scanFirst(page))
			} catch (cause) {
				if (!outdated(id)) return
				if (page.scan)
					throw new UserError(
						`Page ${numberOf(page)} could not be made. ${reasonFor(cause)}`,
						{ cause }
					)
				store.dispatch(placed({ id, index: null }))
				store.dispatch(refusal(page.file_name, cause))
			}
	}

	/** Resolves once the page's print is current, or the page is gone. */
	async function finish(id: string) {
		if (!jobs.has(id) && outdated(id))
			jobs.set(
				id,
				inLane(() => work(id).finally(() => jobs.delete(id)))
			)
		await jobs.get(id)
	}

	return {
		finish,
		/** Starts on those of the pages that need it, by default of every draft. */
		wake(ids = Object.keys(store.getState().scan.entities)) {
			for (const id of ids)
				finish(id).catch((error: unknown) =>
					store.dispatch(
						scanStatusSlice.actions.reported(describeError(error))
					)
				)
		}
	}
}

export type Printer = ReturnType<typeof createPrinter>
