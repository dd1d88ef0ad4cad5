import { type Point, type Quad, skewOf } from '../geometry'
import type { Candidate } from './candidates'
import { visibleBetween } from './corners'
import type { Scene } from './cues'
import { between, depthOf, offFrame, sidesOf } from './line'
import { PATCH_SIZE, type Patch } from './patches'

/** Beyond these, an outline is as likely a tile, a laptop or chance. */
const FEWEST_EDGES = 2
const LEAST_EDGE_SCORE = 5.2
const MOST_SKEW = 0.15
/** The lead in log odds that the best needs over a larger outline, and over one that holds more print. */
const LEAD_OVER_LARGER = 2
const LEAD_OVER_FULLER = 4
/** In pixels: outlines closer than this follow the same curled edge. */
const SAME_EDGE = 7
/** In pixels: something this far from the middle is not what the photo is of. */
const POOR_AIM = 24
const PLAINLY_VISIBLE = 0.7
const PLAINLY_LIGHTER = 1.05
/** Amounts of print, in patches. */
const A_LETTER = 1
const A_WORD = 4
const A_LINE = 30
const MOST_OF_THE_PRINT = 0.8
/** Against the best outline's print. */
const SECOND_PAGE_PRINT = 0.25

/** Gives how far a point is inside a quad: negative when it is outside. */
function depthIn(quad: Quad) {
	const [a, b, c, d] = sidesOf(quad)
	return (point: Point) =>
		Math.min(
			depthOf(a, point),
			depthOf(b, point),
			depthOf(c, point),
			depthOf(d, point)
		)
}

const sum = (patches: Patch[], key: keyof Patch) =>
	patches.reduce((total, patch) => total + patch[key], 0)

/** Leaves out the rim, where the paper's own shadow looks like print. */
function printWithin(quad: Quad, patches: Patch[]) {
	const depth = depthIn(quad)
	return sum(
		patches.filter(patch => depth(patch) > PATCH_SIZE / 2),
		'print'
	)
}

function looksLikePage({ sides, quad, print }: Candidate, scene: Scene) {
	const edges = sides.filter(side => !side.isFrame)
	// Unless it holds most of the print, only a whole outline tells paper from a plank.
	const needed =
		print > Math.max(A_LINE, MOST_OF_THE_PRINT * scene.print)
			? FEWEST_EDGES
			: sides.length
	return (
		edges.length >= needed &&
		edges.every(edge => edge.score >= LEAST_EDGE_SCORE) &&
		skewOf(quad, scene) <= MOST_SKEW
	)
}

/** Both of a side's neighbours run on to another edge, so it may be a fold or the foot of a dark heading. */
const hasExtension = ({ sides }: Candidate) =>
	sides.some(({ end }, i) => {
		const start = sides[(i + 3) % 4]!.end
		const previous = sides[(i + 2) % 4]!.end
		return [...previous.sides.values()].some(({ end: further }) => {
			const far = further.sides.get(end.departure.trace)
			return (
				far &&
				!far.isFrame &&
				further.arrival.along > start.arrival.along + SAME_EDGE &&
				far.visible > PLAINLY_VISIBLE &&
				visibleBetween(start.arrival, further.arrival) >
					PLAINLY_VISIBLE &&
				visibleBetween(far.end.departure, end.departure) >
					PLAINLY_VISIBLE
			)
		})
	})

/** A dark shape amid print on a lighter ground is a picture on a page, not a card on a desk. */
function isPicture(kept: Patch[], lost: Patch[]) {
	const light = sum(kept, 'light') / kept.length
	const lighter = lost.filter(patch => patch.light > PLAINLY_LIGHTER * light)
	return lighter.length > lost.length / 2 && sum(lighter, 'marked') > A_LINE
}

/** Whether the photo can be cut to `crop`, which came from the best candidate, without asking. */
export function isSafeCrop(
	crop: Quad,
	best: Candidate,
	others: Candidate[],
	scene: Scene
) {
	if (!looksLikePage(best, scene) || hasExtension(best)) return false

	const depth = depthIn(crop)
	if (depth({ x: scene.width / 2, y: scene.height / 2 }) < -POOR_AIM)
		return false

	const kept: Patch[] = []
	const lost: Patch[] = []
	for (const patch of scene.patches.all)
		if (depth(patch) < 0) lost.push(patch)
		else kept.push(patch)
	if (isPicture(kept, lost)) return false

	// Pulling a corner back into the frame takes a sliver off the page.
	const lostPrint = lost.filter(patch => patch.print > 0)
	const isPulledIn = best.quad.some(
		corner => offFrame(corner, scene) > PATCH_SIZE
	)
	if (isPulledIn && printWithin(best.quad, lostPrint) > A_LETTER) return false

	// A smaller rival is no danger: if it is the true page, the crop only keeps some desk.
	const isOutside = (a: Point, b: Point) =>
		depth(between(a, b, 0.5)) < -SAME_EDGE
	const printBeyond = lostPrint.filter(
		patch => depth(patch) < -PATCH_SIZE / 2
	)
	const isLarger = ({ quad, sides }: Candidate) =>
		sides.some(({ end }, i) => isOutside(quad[i]!, end))
	const isFuller = ({ quad }: Candidate) =>
		printWithin(quad, printBeyond) > A_WORD
	const isSecondPage = (other: Candidate) =>
		other.print > SECOND_PAGE_PRINT * best.print &&
		isOutside(other.quad[0], other.quad[2]) &&
		depthIn(other.quad)(between(crop[0], crop[2], 0.5)) < 0 &&
		looksLikePage(other, scene)
	return !others.some(other => {
		const lead = best.score - other.score
		return (
			(lead < LEAD_OVER_LARGER && isLarger(other)) ||
			(lead < LEAD_OVER_FULLER && isFuller(other)) ||
			isSecondPage(other)
		)
	})
}
