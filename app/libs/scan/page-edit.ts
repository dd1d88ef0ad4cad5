import type { Detection } from './detect/detect-page'
import type { Filter } from './filters'
import {
	type Quad,
	type Size,
	homography,
	mapQuad,
	pageSize,
	project,
	rectQuad
} from './geometry'

export type CropShape = 'auto' | 'corners' | 'rectangle' | 'whole'

/** All that turns a photo into a page. The photo itself never changes. */
export interface PageEdit {
	shape: CropShape
	/** In fractions of the upright photo, before any turn. */
	corners: Quad
	/** Quarter turns clockwise, 0 to 3. */
	turns: number
	filter: Filter
}

export const WHOLE_PHOTO = rectQuad({ width: 1, height: 1 })

/** About a millimetre of an A4 page, where paper that is not quite flat would show the desk. */
const RIM = 0.005

export const autoCorners = ({ corners }: Detection) =>
	mapQuad(WHOLE_PHOTO, ({ x, y }) =>
		project(homography(corners), {
			x: Math.abs(x - RIM),
			y: Math.abs(y - RIM)
		})
	)

/** Only a page that was surely found is cropped and cleaned unasked. */
export const firstEdit = (found: Detection): PageEdit =>
	found.verdict === 'sure'
		? {
				shape: 'auto',
				corners: autoCorners(found),
				turns: 0,
				filter: 'colour'
			}
		: { shape: 'whole', corners: WHOLE_PHOTO, turns: 0, filter: 'photo' }

export const inPixels = (corners: Quad, { width, height }: Size) =>
	mapQuad(corners, ({ x, y }) => ({ x: x * width, y: y * height }))

/** The same corners, starting from the one that is top left after the turns. */
export const reorder = ([a, b, c, d]: Quad, turns: number): Quad =>
	turns ? reorder([d, a, b, c], turns - 1) : [a, b, c, d]

/** The flat, turned page at the photo's own resolution. */
export const flatSize = (photo: Size, { corners, turns }: PageEdit) =>
	pageSize(inPixels(reorder(corners, turns), photo), photo)
