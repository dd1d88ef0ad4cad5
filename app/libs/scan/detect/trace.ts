import { rectQuad } from '../geometry'
import type { Scene } from './cues'
import { type Line, pointAt, sidesOf } from './line'
import { PATCH_SIZE } from './patches'
import { scoreFrameSpot, scoreSpot } from './weights'

/** Integrals along a line from where it enters the photo, so that any stretch is one subtraction. */
export interface Totals {
	score: number
	edge: number
	strength: number
	/** Added up around a closed outline, this is the print inside it (Green's theorem). */
	print: number
}

/** A line, read once from end to end in one direction. */
export interface Trace {
	line: Line
	isFrame: boolean
	totalsAt(along: number): Totals
}

/** Pixels from one spot to the next. */
const STRIDE = 3

function trace(scene: Scene, line: Line, isFrame: boolean): Trace {
	const { width, height, patches, cuesAt } = scene
	const reaches = rectQuad(scene).map(
		({ x, y }) => (x - line.x) * line.dx + (y - line.y) * line.dy
	)
	const start = Math.min(...reaches)
	const spots = Math.ceil((Math.max(...reaches) - start) / STRIDE)

	let [score, edge, strength, print] = [0, 0, 0, 0]
	const totals = [{ score, edge, strength, print }]
	for (let i = 0; i < spots; i++) {
		const spot = pointAt(line, start + (i + 0.5) * STRIDE)
		const { x, y } = spot
		const isInRows = y >= 0 && y <= height
		if (isInRows)
			print +=
				(patches.at(x, y).printToLeft * line.dy * STRIDE) / PATCH_SIZE
		if (isInRows && x >= 0 && x <= width) {
			const cues = cuesAt(line, spot)
			score += STRIDE * (isFrame ? scoreFrameSpot(cues) : scoreSpot(cues))
			edge += isFrame ? 0 : STRIDE * cues.edge
			strength += isFrame ? 0 : STRIDE * cues.strength
		}
		totals.push({ score, edge, strength, print })
	}

	function totalsAt(along: number) {
		const index = Math.round((along - start) / STRIDE)
		return totals[index < 0 ? 0 : index < spots ? index : spots]!
	}
	return { line, isFrame, totalsAt }
}

export const traceFrame = (scene: Scene) =>
	sidesOf(rectQuad(scene)).map(side => trace(scene, side, true))

/** The page may lie on either side of a line. */
export const traceBothWays = (scene: Scene, line: Line) => [
	trace(scene, line, false),
	trace(scene, { x: line.x, y: line.y, dx: -line.dx, dy: -line.dy }, false)
]
