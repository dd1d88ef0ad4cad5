import { cornersFor } from '@/libs/scan/crop'
import type { Filter } from '@/libs/scan/filters'
import type { Quad } from '@/libs/scan/geometry'
import type { CropShape } from '@/libs/scan/page-edit'
import type { Adjustment, Scan } from '@/store/scan/scan.interface'
import { selectDraft } from '@/store/scan/scan.selectors'
import { scanSlice } from '@/store/scan/scan.slice'

import type { Core } from '../session/core.service'
import type { Printer } from './printer.service'

function cropped(
	{ edit, unchecked }: Scan,
	shape: CropShape,
	corners: Quad
): Adjustment {
	// Outlining a page that was not found says that it is paper after all.
	const isPaper =
		unchecked &&
		edit.filter === 'photo' &&
		(shape === 'auto' || shape === 'corners')
	return {
		edit: {
			...edit,
			shape,
			corners,
			filter: isPaper ? 'colour' : edit.filter
		},
		unchecked: false
	}
}

export function createPageEdits({ store }: Core, printer: Printer) {
	function adjust(
		ids: string[],
		change: (scan: Scan, id: string) => Partial<Adjustment>
	) {
		const { entities } = store.getState().scan
		store.dispatch(
			scanSlice.actions.adjusted(
				ids.flatMap(id => {
					const scan = entities[id]?.scan
					return scan ? { id, ...change(scan, id) } : []
				})
			)
		)
		printer.wake(ids)
	}

	return {
		setShape: (id: string, shape: CropShape) =>
			adjust([id], scan =>
				cropped(
					scan,
					shape,
					cornersFor(shape, scan.edit, scan.detection)
				)
			),

		setCorners: (id: string, corners: Quad) =>
			adjust([id], scan =>
				cropped(
					scan,
					scan.edit.shape === 'rectangle' ? 'rectangle' : 'corners',
					corners
				)
			),

		rotate: (id: string) =>
			adjust([id], ({ edit }) => ({
				edit: { ...edit, turns: (edit.turns + 1) % 4 }
			})),

		setFilter: (ids: string[], filter: Filter) =>
			adjust(ids, ({ edit }) => ({ edit: { ...edit, filter } })),

		markChecked: (id: string) => adjust([id], () => ({ unchecked: false })),

		/** Returns the function that takes back every edit made to the draft's pages since. */
		checkpoint(draft: string) {
			const state = store.getState()
			return () =>
				adjust(selectDraft(state, draft).page_ids, (now, id) => {
					const { edit, unchecked } =
						state.scan.entities[id]?.scan ?? now
					return { edit, unchecked }
				})
		}
	}
}
