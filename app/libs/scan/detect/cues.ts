import type { Point } from '../geometry'
import type { EdgePoint } from './edges'
import { type Line, SAME_DIRECTION } from './line'
import { BLACK_LEVEL, type Patches, sumOf } from './patches'
import { NEUTRAL, type Surface } from './surface'

/** What one spot on a line says about the line being a side of the page. Each is at most 1. */
export interface Cues {
	/** An edge runs along the line here. */
	edge: number
	/** How strong that edge is. */
	strength: number
	/** The inside is lighter than the outside. Negative when it is darker. */
	lighter: number
	/** The inside is bluer, as whitened paper is beside wood, skin and most paint. Negative when it is warmer. */
	cooler: number
	/** The inside is smooth and bare, like a margin. */
	margin: number
	/** The inside has the paper's colour. */
	paperInside: number
	/** So has the outside, which excuses a faint edge. */
	paperOutside: number
}

/** In pixels: how far a curled edge may stray from its line, and where colours and patches are read beside it. */
const STRAY = 2
const COLOUR_DEPTH = 4
const PATCH_DEPTH = 6
/** The differences that count for half. Beyond them, a bolder edge is hardly likelier to be the page's. */
const CLEAR_STEP = 15
const CLEAR_CONTRAST = 0.05
const CLEAR_HUE = 0.03

const saturate = (value: number, half: number) =>
	value / (half + (value < 0 ? -value : value))

export type Scene = ReturnType<typeof createScene>

/** Joins what the early stages found, to be read along any line. */
export function createScene(
	{ width, height, light, warmth }: Surface,
	edges: EdgePoint[],
	patches: Patches
) {
	const edgeIndex = new Int32Array(width * height).fill(-1)
	edges.forEach(({ at }, index) => (edgeIndex[at] = index))

	const pixelAt = (x: number, y: number) =>
		(y < 0 ? 0 : y < height ? y | 0 : height - 1) * width +
		(x < 0 ? 0 : x < width ? x | 0 : width - 1)

	/** The strongest edge point that runs with the line, close to a spot on it. */
	function edgeAt({ dx, dy }: Line, { x, y }: Point) {
		let strongest: EdgePoint | undefined
		for (let depth = -STRAY; depth <= STRAY; depth++) {
			const index = edgeIndex[pixelAt(x - depth * dy, y + depth * dx)]!
			if (index < 0) continue
			const edge = edges[index]!
			const agreement = Math.abs(edge.normalY * dx - edge.normalX * dy)
			if (
				agreement > SAME_DIRECTION &&
				edge.step > (strongest?.step ?? 0)
			)
				strongest = edge
		}
		return strongest
	}

	function cuesAt(line: Line, spot: Point): Cues {
		const { dx, dy } = line
		const { x, y } = spot
		const edge = edgeAt(line, spot)
		const inner = pixelAt(x - COLOUR_DEPTH * dy, y + COLOUR_DEPTH * dx)
		const outer = pixelAt(x + COLOUR_DEPTH * dy, y - COLOUR_DEPTH * dx)
		const innerLight = light[inner]! + BLACK_LEVEL
		const outerLight = light[outer]! + BLACK_LEVEL
		const innerHue = (warmth[inner]! - NEUTRAL) / innerLight
		const outerHue = (warmth[outer]! - NEUTRAL) / outerLight
		const inside = patches.at(x - PATCH_DEPTH * dy, y + PATCH_DEPTH * dx)
		const outside = patches.at(x + PATCH_DEPTH * dy, y - PATCH_DEPTH * dx)
		return {
			edge: edge ? 1 : 0,
			strength: edge ? saturate(edge.step, CLEAR_STEP) : 0,
			lighter: saturate(
				(innerLight - outerLight) / (innerLight + outerLight),
				CLEAR_CONTRAST
			),
			cooler: saturate(outerHue - innerHue, CLEAR_HUE),
			margin: inside.smooth - inside.print / 2,
			paperInside: inside.paper,
			paperOutside: outside.paper
		}
	}

	const print = sumOf(patches.all, 'print')
	return { width, height, patches, print, edgeAt, cuesAt }
}
