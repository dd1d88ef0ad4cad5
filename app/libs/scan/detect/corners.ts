import type { Point, Size } from '../geometry'
import { crossing, offFrame, pointAt, sineBetween } from './line'
import type { Totals, Trace } from './trace'
import { scoreOvershoot } from './weights'

/** A corner's place on one of its two lines. */
interface Stop {
	trace: Trace
	along: number
	totals: Totals
	/** The score of the edge that runs on past the corner: zero or less. */
	overshoot: number
}

/** A clockwise turn from one line on to another. */
export interface Corner extends Point {
	index: number
	arrival: Stop
	departure: Stop
	/** The sides that start here, by the line on to which they turn next. */
	sides: Map<Trace, Side>
}

export interface Side {
	end: Corner
	isFrame: boolean
	score: number
	/** The share of its length along which an edge runs. The frame counts as whole. */
	visible: number
	print: number
}

/** The sine of the sharpest corner that perspective makes of a right angle, about 49°. */
const SHARPEST_CORNER = 0.75
/** In pixels. */
const FURTHEST_OFF_FRAME = 24
const SHORTEST_SIDE = 30
const OVERSHOOT = { from: 3, to: 19 }
/** A hand, glare or a white desk may hide the rest. */
const LEAST_VISIBLE = 0.25

/** `onward` is the direction along the line that leads away from the page. */
function stopAt(trace: Trace, other: Trace, onward: 1 | -1): Stop {
	const along = crossing(trace.line, other.line)
	const near = trace.totalsAt(along + onward * OVERSHOOT.from)
	const far = trace.totalsAt(along + onward * OVERSHOOT.to)
	const length = onward * (OVERSHOOT.to - OVERSHOOT.from)
	const overshoot = scoreOvershoot(
		(far.edge - near.edge) / length,
		(far.strength - near.strength) / length
	)
	return { trace, along, totals: trace.totalsAt(along), overshoot }
}

/** The share of the way from one stop to another on its line along which an edge runs. */
export const visibleBetween = (from: Stop, to: Stop) =>
	(to.totals.edge - from.totals.edge) / (to.along - from.along)

function sideBetween({ departure }: Corner, end: Corner): Side | undefined {
	const { arrival } = end
	const { isFrame } = arrival.trace
	const length = arrival.along - departure.along
	if (length < SHORTEST_SIDE) return
	const from = departure.totals
	const to = arrival.totals
	const visible = isFrame ? 1 : visibleBetween(departure, arrival)
	if (visible < LEAST_VISIBLE) return
	const score =
		(to.score - from.score) / length +
		departure.overshoot +
		arrival.overshoot
	return { end, isFrame, score, visible, print: to.print - from.print }
}

/** Every crossing that could be a page's corner, joined by every stretch that could be its side. */
export function findCorners(traces: Trace[], size: Size) {
	const corners: Corner[] = []
	const endsOn = new Map<Trace, Corner[]>()
	for (const from of traces) {
		const first = corners.length
		for (const to of traces) {
			if (sineBetween(from.line, to.line) < SHARPEST_CORNER) continue
			const { x, y } = pointAt(from.line, crossing(from.line, to.line))
			if (offFrame({ x, y }, size) > FURTHEST_OFF_FRAME) continue
			corners.push({
				x,
				y,
				index: corners.length,
				arrival: stopAt(from, to, 1),
				departure: stopAt(to, from, -1),
				sides: new Map()
			})
		}
		endsOn.set(from, corners.slice(first))
	}

	for (const start of corners)
		for (const end of endsOn.get(start.departure.trace)!) {
			const side = sideBetween(start, end)
			if (side) start.sides.set(end.departure.trace, side)
		}
	return corners
}
