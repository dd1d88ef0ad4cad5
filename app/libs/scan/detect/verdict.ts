import { type Point, type Quad, skewOf } from '../geometry'
import type { Candidate } from './candidates'
import type { Scene } from './cues'
import { type Line, between, depthOf, offFrame, sidesOf } from './line'
import { PATCH_SIZE, type Patch } from './patches'

/** Below these, an outline is as likely a tile, a laptop or chance. */
const LEAST_SCORE = 21
const LEAST_VISIBLE = 0.5
const MOST_SKEW = 0.12
/** The lead in log odds that the best needs over a larger outline, and over one that holds more print. */
const LEAD_OVER_LARGER = 2
const LEAD_OVER_FULLER = 4
/** In pixels: outlines closer than this follow the same curled edge. */
const SAME_EDGE = 7
/** Amounts of print, in patches. */
const A_WORD = 6
const A_LINE = 30
const CLEARLY_LIGHTER = 1.05
/** Against the best outline's print. */
const SECOND_PAGE_PRINT = 0.25

/** The score of an edge that runs on for most of the stretch past a corner. */
const RUNS_ON = -0.8

const beyond = (sides: Line[], point: Point) =>
	sides.reduce(
		(most, side) => Math.max(most, -depthOf(side, point)),
		-Infinity
	)

const looksLikePage = ({ score, sides, quad }: Candidate, scene: Scene) =>
	score >= LEAST_SCORE &&
	sides.every(side => side.visible >= LEAST_VISIBLE) &&
	skewOf(quad, scene) <= MOST_SKEW

/** A smaller rival is no danger: if it is the true page, the crop only keeps some desk. */
function hasRival(best: Candidate, others: Candidate[], scene: Scene) {
	const sides = sidesOf(best.quad)
	const isOutside = (point: Point) => beyond(sides, point) > SAME_EDGE
	return others.some(other => {
		const { quad, print } = other
		const lead = best.score - other.score
		const isLarger = () =>
			other.sides.some(({ end }, i) =>
				isOutside(between(quad[i]!, end, 0.5))
			)
		const isFuller = () =>
			print > best.print + A_WORD && quad.some(isOutside)
		const isSecondPage = () =>
			print > SECOND_PAGE_PRINT * best.print &&
			isOutside(between(quad[0], quad[2], 0.5)) &&
			looksLikePage(other, scene)
		return (
			(lead < LEAD_OVER_LARGER && isLarger()) ||
			(lead < LEAD_OVER_FULLER && isFuller()) ||
			isSecondPage()
		)
	})
}

/** When both of a side's neighbours run on past it, it may be a fold or the foot of a dark heading. */
const runsOn = ({ sides }: Candidate) =>
	sides.some(
		({ end }, i) =>
			end.departure.overshoot < RUNS_ON &&
			sides[(i + 3) % 4]!.end.arrival.overshoot < RUNS_ON
	)

/** A dark shape amid print on a lighter ground is a picture on a page, not a card on a desk. */
function isPicture(crop: Quad, { patches }: Scene) {
	const sides = sidesOf(crop)
	const inside: Patch[] = []
	const outside: Patch[] = []
	for (const patch of patches.all)
		(beyond(sides, patch) > 0 ? outside : inside).push(patch)
	const light =
		inside.reduce((sum, patch) => sum + patch.light, 0) / inside.length
	const lighter = outside.filter(
		patch => patch.light > CLEARLY_LIGHTER * light
	)
	return (
		lighter.length > outside.length / 3 &&
		lighter.reduce((sum, patch) => sum + patch.marked, 0) > A_LINE
	)
}

/** Pulling a corner back into the frame takes a sliver off the page. */
function trimsPrint(outline: Quad, crop: Quad, scene: Scene) {
	if (outline.every(corner => offFrame(corner, scene) < PATCH_SIZE))
		return false
	const [page, kept] = [sidesOf(outline), sidesOf(crop)]
	return scene.patches.all.some(
		patch =>
			patch.print > 0.5 &&
			beyond(kept, patch) > 0 &&
			beyond(page, patch) < -PATCH_SIZE
	)
}

/** Whether the photo can be cut to `crop`, which came from the best candidate, without asking. */
export const isSafeCrop = (
	crop: Quad,
	best: Candidate,
	others: Candidate[],
	scene: Scene
) =>
	looksLikePage(best, scene) &&
	!runsOn(best) &&
	!isPicture(crop, scene) &&
	!hasRival(best, others, scene) &&
	!trimsPrint(best.quad, crop, scene)
