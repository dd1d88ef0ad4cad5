import type { Point } from '../geometry'
import type { Surface } from './surface'

/** A point on an edge, placed between pixels. A pixel's centre is at half a unit. */
export interface EdgePoint extends Point {
	/** The unit vector across the edge, either way round. */
	normalX: number
	normalY: number
	/** The height of the step, in grey levels. */
	step: number
	/** Its pixel's index. */
	at: number
}

/** Below this, in grey levels, a step is the sensor's noise. */
const FAINTEST_STEP = 2
/** White paper often differs from a white desk only in hue, and by very little. */
const WARMTH_GAIN = 2
/** Sobel's kernel gives four times the step. */
const SOBEL_GAIN = 4

interface Gradient {
	across: Int16Array
	down: Int16Array
	/** The squared magnitude. */
	energy: Int32Array
}

/** Sobel's gradient of one channel, kept wherever it is the strongest so far. */
function addChannel(
	{ across, down, energy }: Gradient,
	plane: Uint8Array,
	width: number,
	gain: number
) {
	let leftSum = 0
	let middleSum = 0
	let leftRise = 0
	let middleRise = 0
	for (let i = width - 1, end = plane.length - width - 1; i < end; i++) {
		const above = plane[i + 1 - width]!
		const below = plane[i + 1 + width]!
		const sum = above + 2 * plane[i + 1]! + below
		const rise = below - above
		const dx = gain * (sum - leftSum)
		const dy = gain * (leftRise + 2 * middleRise + rise)
		const squared = dx * dx + dy * dy
		if (squared > energy[i]!) {
			energy[i] = squared
			across[i] = dx
			down[i] = dy
		}
		leftSum = middleSum
		middleSum = sum
		leftRise = middleRise
		middleRise = rise
	}
}

function measureGradient({ light, warmth, width }: Surface): Gradient {
	const gradient = {
		across: new Int16Array(light.length),
		down: new Int16Array(light.length),
		energy: new Int32Array(light.length)
	}
	addChannel(gradient, light, width, 1)
	addChannel(gradient, warmth, width, WARMTH_GAIN)
	return gradient
}

/** The crests of the gradient, however faint. */
export function findEdgePoints(surface: Surface) {
	const { width, height } = surface
	const { across, down, energy } = measureGradient(surface)
	const faintest = (FAINTEST_STEP * SOBEL_GAIN) ** 2
	const points: EdgePoint[] = []
	for (let y = 2; y < height - 2; y++)
		for (let x = 2, at = y * width + 2; x < width - 2; x++, at++) {
			const here = energy[at]!
			if (here < faintest) continue
			const dx = across[at]!
			const dy = down[at]!
			const upright = dx * dx > dy * dy
			const before = energy[upright ? at - 1 : at - width]!
			const after = energy[upright ? at + 1 : at + width]!
			if (here <= before || here < after) continue
			// The top of the parabola through the three energies.
			const shift = (after - before) / (2 * (2 * here - before - after))
			const magnitude = Math.sqrt(here)
			points.push({
				x: x + 0.5 + (upright ? shift : 0),
				y: y + 0.5 + (upright ? 0 : shift),
				normalX: dx / magnitude,
				normalY: dy / magnitude,
				step: magnitude / SOBEL_GAIN,
				at
			})
		}
	return points
}
