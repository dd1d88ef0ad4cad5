import { type Point, type Quad, distance, mapQuad } from '../geometry'
import type { Candidate } from './candidates'
import type { Scene } from './cues'
import { crossing, fitLine, lineThrough, pointAt } from './line'

/** The share of a side that must show an edge before a new fit is trusted over the old line. */
const ENOUGH_EDGE = 0.5

function refit(from: Point, to: Point, scene: Scene) {
	const line = lineThrough(from, to)
	const length = distance(from, to)
	const points: Point[] = []
	for (let along = 0; along < length; along++) {
		const edge = scene.edgeAt(line, pointAt(line, along))
		if (edge) points.push(edge)
	}
	return points.length < ENOUGH_EDGE * length ? line : fitLine(points)
}

/** A line was fitted across the whole photo. This fits each side to the edge between its own corners. */
export function refine({ quad, sides }: Candidate, scene: Scene): Quad {
	const lines = sides.map(({ end, isFrame }, i) =>
		isFrame ? lineThrough(quad[i]!, end) : refit(quad[i]!, end, scene)
	)
	return mapQuad(quad, (_, i) =>
		pointAt(lines[i]!, crossing(lines[i]!, lines[(i + 3) % 4]!))
	)
}
