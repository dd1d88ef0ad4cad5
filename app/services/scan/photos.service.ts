import { LIMITS } from '@waxfold/protocol'
import type { LimitFunction } from 'p-limit'

import type { FileBatch, PickedFile } from '@/platform/files/files.interface'
import { scanStatusSlice } from '@/store/scan/scan-status.slice'
import type { Destination } from '@/store/scan/scan.interface'
import { selectDraft } from '@/store/scan/scan.selectors'
import { scanSlice } from '@/store/scan/scan.slice'
import { UserError } from '@/utils/user-error'

import type { Core } from '../session/core.service'
import type { DraftFiles } from './draft-files'
import { type Printer, refusal } from './printer.service'

const { counted, dismissed, reported } = scanStatusSlice.actions
const LARGEST_PHOTO_MB = 100
export const TOO_MANY_PAGES = `A PDF can have at most ${LIMITS.pdfPages} pages. Save this one, then start another for the rest.`

/** Brings photos into a draft. Each is sealed before anything else, so a kill loses none. */
export function createPhotos(
	core: Core,
	files: DraftFiles,
	printer: Printer,
	inOrder: LimitFunction
) {
	const { store } = core
	const { imaging } = core.platform

	const isFull = ({ draft, replaces }: Destination) =>
		!replaces &&
		selectDraft(store.getState(), draft).page_ids.length >= LIMITS.pdfPages

	async function addOne(file: PickedFile, destination: Destination) {
		if (isFull(destination))
			return void store.dispatch(reported(TOO_MANY_PAGES))
		if (file.size > LARGEST_PHOTO_MB * 2 ** 20)
			throw new UserError(`It is larger than ${LARGEST_PHOTO_MB} MB.`)
		const photo = await files.write(
			await imaging.admit(await file.read(0, file.size))
		)
		store.dispatch(
			scanSlice.actions.added({
				...destination,
				id: photo.id,
				file_name: file.name,
				photo
			})
		)
		printer.wake([photo.id])
	}

	/** A refused file is reported by name, and does not stop the others. */
	async function add(photos: PickedFile[], destination: Destination) {
		store.dispatch(counted(photos.length))
		const adding = photos.map(file =>
			inOrder(addOne, file, destination)
				.catch((error: unknown) =>
					store.dispatch(refusal(file.name, error))
				)
				.then(() => store.dispatch(counted(-1)))
				.then(core.flush)
				.finally(file.release)
		)
		await core.finishFirst(Promise.all(adding))
	}

	/** Android may close the app behind its camera or library, so the draft goes to disk first. */
	async function leaveFor(
		destination: Destination,
		errand: () => Promise<void>
	) {
		if (isFull(destination)) throw new UserError(TOO_MANY_PAGES)
		store.dispatch(dismissed())
		store.dispatch(scanSlice.actions.aimed(destination))
		// A browser opens its file dialog only straight from the tap, so the two start together.
		await core.finishFirst(Promise.all([core.flush(), errand()]))
	}

	return {
		add,
		dismissProblems: () => void store.dispatch(dismissed()),

		async recover() {
			const photos = await imaging.recoverPhotos()
			const { destination } = store.getState().scan
			if (destination) await add(photos, destination)
		},

		/** Takes a drop or a paste. */
		receive({ files: photos, problems }: FileBatch, draft: string) {
			for (const problem of problems) store.dispatch(reported(problem))
			return add(photos, { draft })
		},

		pick: (destination: Destination) =>
			leaveFor(destination, async () =>
				add(
					await imaging.pickPhotos({
						multiple: !destination.replaces
					}),
					destination
				)
			),

		/** Calls `take`, the phone's camera, again after each page, until the user closes it. */
		shoot: (take: () => Promise<PickedFile[]>, destination: Destination) =>
			leaveFor(destination, async () => {
				let photos
				do await add((photos = await take()), destination)
				while (
					photos.length &&
					!destination.replaces &&
					!isFull(destination)
				)
			})
	}
}
