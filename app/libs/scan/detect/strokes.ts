import type { Size } from '../geometry'
import type { EdgePoint } from './edges'
import { SAME_DIRECTION } from './line'

/** In pixels. */
const SHORTEST_STROKE = 8

/**
 * Keeps the edge points that join up into nearly straight strokes. Straightness tells a faint
 * paper edge from a bold carpet, which no threshold on strength can.
 */
export function keepStrokes(points: EdgePoint[], { width, height }: Size) {
	// One more than each point's index, by pixel; zero once it has joined a stroke.
	const free = new Int32Array(width * height)
	points.forEach(({ at }, index) => (free[at] = index + 1))
	const neighbours = [
		-width - 1,
		-width,
		-width + 1,
		-1,
		1,
		width - 1,
		width,
		width + 1
	]

	const kept: EdgePoint[] = []
	for (const seed of points) {
		if (!free[seed.at]) continue
		free[seed.at] = 0
		const first = kept.push(seed) - 1
		let sumX = seed.normalX
		let sumY = seed.normalY
		for (let next = first; next < kept.length; next++) {
			const { at } = kept[next]!
			const least = SAME_DIRECTION * Math.sqrt(sumX * sumX + sumY * sumY)
			for (let n = 0; n < neighbours.length; n++) {
				const index = free[at + neighbours[n]!]
				if (!index) continue
				const point = points[index - 1]!
				const agreement = point.normalX * sumX + point.normalY * sumY
				const sign = agreement < 0 ? -1 : 1
				if (sign * agreement < least) continue
				free[point.at] = 0
				kept.push(point)
				sumX += sign * point.normalX
				sumY += sign * point.normalY
			}
		}
		if (kept.length - first < SHORTEST_STROKE) kept.length = first
	}
	return kept
}
