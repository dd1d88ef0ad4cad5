import { type Quad, quadArea, skewOf } from '../geometry'
import type { Corner, Side } from './corners'
import type { Scene } from './cues'
import { scoreLostPrint, scoreShape } from './weights'

type Outline = readonly [Side, Side, Side, Side]

export interface Candidate {
	/** Clockwise from any corner. Side `i` starts at corner `i`. */
	quad: Quad
	sides: Outline
	/** The print inside, in patches. */
	print: number
	score: number
}

/** As a share of the photo. */
const SMALLEST_AREA = 0.03
/** Only the outlines with the best sides and the most print are worth the cost of measuring. */
const SHORTLIST = 400
/** In patches. It keeps a few specks from deciding where a blank page is. */
const STRAY_PRINT = 20

/** Every way round four sides and back, once each: from its corner with the lowest index. */
function findOutlines(corners: Corner[]) {
	const outlines: Outline[] = []
	for (const start of corners)
		for (const first of start.sides.values()) {
			if (first.end.index < start.index) continue
			for (const second of first.end.sides.values()) {
				if (second.end.index < start.index) continue
				const third = second.end.sides.get(start.arrival.trace)
				if (!third || third.end.index < start.index) continue
				const fourth = third.end.sides.get(start.departure.trace)
				if (fourth) outlines.push([first, second, third, fourth])
			}
		}
	return outlines
}

const total = (sides: Outline, key: 'score' | 'print') =>
	sides[0][key] + sides[1][key] + sides[2][key] + sides[3][key]

/** All of an outline's score but its shape. */
function quickScore(sides: Outline, scene: Scene) {
	const lost = 1 - total(sides, 'print') / (scene.print + STRAY_PRINT)
	return total(sides, 'score') + scoreLostPrint(lost > 0 ? lost : 0)
}

function measure(sides: Outline, scene: Scene): Candidate {
	const quad: Quad = [sides[3].end, sides[0].end, sides[1].end, sides[2].end]
	const middle = (axis: 'x' | 'y') =>
		(quad[0][axis] + quad[1][axis] + quad[2][axis] + quad[3][axis]) / 4
	const shape = scoreShape({
		weakestSide: Math.min(...sides.map(side => side.visible)),
		offCentre: Math.hypot(
			middle('x') / scene.width - 0.5,
			middle('y') / scene.height - 0.5
		),
		skew: skewOf(quad, scene)
	})
	return {
		quad,
		sides,
		print: total(sides, 'print'),
		score: quickScore(sides, scene) + shape
	}
}

/** The likeliest outlines of the page, best first. */
export function rankCandidates(corners: Corner[], scene: Scene) {
	const outlines = findOutlines(corners)
	const scores = outlines.map(sides => quickScore(sides, scene))
	const least = new Float64Array(scores).sort()[
		Math.max(0, scores.length - SHORTLIST)
	]!
	return outlines
		.filter((_, i) => scores[i]! >= least)
		.map(sides => measure(sides, scene))
		.filter(
			({ quad }) =>
				quadArea(quad) >= SMALLEST_AREA * scene.width * scene.height
		)
		.sort((a, b) => b.score - a.score)
}
