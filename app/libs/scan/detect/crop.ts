import type { Point, Quad } from '../geometry'
import { depthOf, sidesOf } from './line'
import { PATCH_SIZE, type Patch, sumOf } from './patches'

/** Amounts of print, in patches. */
export const A_LETTER = 1
export const A_WORD = 4
export const A_LINE = 30
/** In pixels: this close to the paper's edge, its own shadow looks like print. */
export const EDGE_SHADOW = PATCH_SIZE / 2

/** A quad, with the photo's patches sorted by what would become of them. */
export interface Crop {
	quad: Quad
	depth(point: Point): number
	kept: Patch[]
	lost: Patch[]
}

/** Gives how far a point is inside a quad: negative when it is outside. */
export function depthIn(quad: Quad) {
	const [a, b, c, d] = sidesOf(quad)
	return (point: Point) =>
		Math.min(
			depthOf(a, point),
			depthOf(b, point),
			depthOf(c, point),
			depthOf(d, point)
		)
}

export function cropTo(quad: Quad, patches: Patch[]) {
	const crop: Crop = { quad, depth: depthIn(quad), kept: [], lost: [] }
	for (const patch of patches)
		crop[crop.depth(patch) < 0 ? 'lost' : 'kept'].push(patch)
	return crop
}

export function printWithin(quad: Quad, patches: Patch[]) {
	const depth = depthIn(quad)
	return sumOf(
		patches.filter(patch => patch.print > 0 && depth(patch) > EDGE_SHADOW),
		'print'
	)
}
