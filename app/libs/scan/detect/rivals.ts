import { type Quad, skewOf } from '../geometry'
import type { Candidate } from './candidates'
import { visibleBetween } from './corners'
import {
	A_LINE,
	A_WORD,
	type Crop,
	EDGE_SHADOW,
	depthIn,
	printWithin
} from './crop'
import type { Scene } from './cues'
import { between } from './line'

/** Beyond these, an outline is as likely a tile, a laptop or chance. */
const FEWEST_EDGES = 2
const LEAST_EDGE_SCORE = 5.2
const MOST_SKEW = 0.15
const MOST_OF_THE_PRINT = 0.8
/** The lead in log odds that the best needs over a larger outline, and over one that holds more print. */
const LEAD_OVER_LARGER = 2
const LEAD_OVER_FULLER = 4
/** Against the best outline's print. */
const SECOND_PAGE_PRINT = 0.25
/** In pixels: outlines closer than this follow the same curled edge. */
const SAME_EDGE = 7
const PLAINLY_VISIBLE = 0.7

const middleOf = (quad: Quad) => between(quad[0], quad[2], 0.5)

export function looksLikePage({ sides, quad, print }: Candidate, scene: Scene) {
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
export const hasExtension = ({ sides }: Candidate) =>
	sides.some(({ end }, i) => {
		const start = sides[(i + 3) % 4]!.end
		const previous = sides[(i + 2) % 4]!.end
		return [...previous.sides.values()].some(({ end: further }) => {
			const far = further.sides.get(end.departure.trace)
			return (
				far &&
				!far.isFrame &&
				further.arrival.along > start.arrival.along + SAME_EDGE &&
				Math.min(
					far.visible,
					visibleBetween(start.arrival, further.arrival),
					visibleBetween(far.end.departure, end.departure)
				) > PLAINLY_VISIBLE
			)
		})
	})

/** A smaller outline is no rival: if it is the true page, the crop only keeps some desk. */
export function hasRival(
	crop: Crop,
	best: Candidate,
	others: Candidate[],
	scene: Scene
) {
	const lostPrint = crop.lost.filter(
		patch => patch.print > 0 && crop.depth(patch) < -EDGE_SHADOW
	)
	const isLarger = ({ quad, sides }: Candidate) =>
		sides.some(
			({ end }, i) => crop.depth(between(quad[i]!, end, 0.5)) < -SAME_EDGE
		)
	const isFuller = ({ quad }: Candidate) =>
		printWithin(quad, lostPrint) > A_WORD
	const isSecondPage = (other: Candidate) =>
		other.print > SECOND_PAGE_PRINT * best.print &&
		crop.depth(middleOf(other.quad)) < -SAME_EDGE &&
		depthIn(other.quad)(middleOf(crop.quad)) < 0 &&
		looksLikePage(other, scene)

	return others.some(other => {
		const lead = best.score - other.score
		return (
			(lead < LEAD_OVER_LARGER && isLarger(other)) ||
			(lead < LEAD_OVER_FULLER && isFuller(other)) ||
			isSecondPage(other)
		)
	})
}
