import type { Size } from '../geometry'
import type { EdgePoint } from './edges'
import { type Line, SAME_DIRECTION, fitLine } from './line'

/** A small page on a cluttered desk is far from having the longest lines. */
const MOST_LINES = 48
const FEWEST_VOTES = 12
/** Directions in half a turn. */
const ANGLES = 120
/** A point votes for this many directions on each side of its own. */
const ANGLE_SPREAD = 6
/** In pixels. A winner takes the points within this of it. */
const BIN_WIDTH = 2

const COSINES = Float64Array.from({ length: ANGLES }, (_, i) =>
	Math.cos((i * Math.PI) / ANGLES)
)
const SINES = Float64Array.from({ length: ANGLES }, (_, i) =>
	Math.sin((i * Math.PI) / ANGLES)
)

/** A row for each direction of a line's normal, and a bin in it for each distance from the origin. */
function createBallot({ width, height }: Size) {
	const reach = Math.hypot(width, height)
	const rows = Array.from(
		{ length: ANGLES },
		() => new Int16Array(Math.ceil((2 * reach) / BIN_WIDTH))
	)
	// Votes only fall once all are cast, so a row's last count bounds it and most rows need no recount.
	const bounds = new Array<number>(ANGLES).fill(Infinity)
	return {
		vote({ x, y, normalX, normalY }: EdgePoint, votes: 1 | -1) {
			const own = Math.round(
				(Math.atan2(normalY, normalX) / Math.PI + 2) * ANGLES
			)
			for (let i = own - ANGLE_SPREAD; i <= own + ANGLE_SPREAD; i++) {
				const angle = i % ANGLES
				const offset = x * COSINES[angle]! + y * SINES[angle]!
				rows[angle]![((offset + reach) / BIN_WIDTH) | 0]! += votes
			}
		},
		leader() {
			for (;;) {
				const angle = bounds.indexOf(Math.max(...bounds))
				const row = rows[angle]!
				const votes = Math.max(...row)
				if (votes === bounds[angle])
					return {
						votes,
						cos: COSINES[angle]!,
						sin: SINES[angle]!,
						offset: (row.indexOf(votes) + 0.5) * BIN_WIDTH - reach
					}
				bounds[angle] = votes
			}
		}
	}
}

/** The longest straight lines, by a Hough vote in which each winner takes its points away. */
export function findLines(points: EdgePoint[], size: Size) {
	const ballot = createBallot(size)
	for (const point of points) ballot.vote(point, 1)
	const lines: Line[] = []
	let remaining = points
	while (lines.length < MOST_LINES) {
		const { votes, cos, sin, offset } = ballot.leader()
		if (votes < FEWEST_VOTES) break
		const taken: EdgePoint[] = []
		const others: EdgePoint[] = []
		for (const point of remaining) {
			const gap = point.x * cos + point.y * sin - offset
			if (
				gap < BIN_WIDTH &&
				gap > -BIN_WIDTH &&
				Math.abs(point.normalX * cos + point.normalY * sin) >
					SAME_DIRECTION
			)
				taken.push(point)
			else others.push(point)
		}
		for (const point of taken) ballot.vote(point, -1)
		lines.push(fitLine(taken))
		remaining = others
	}
	return lines
}
