import type { Point, Quad, Size } from '../geometry'

/** A point on the line, and the unit vector along it. Sides run clockwise, so the page is on a line's right. */
export interface Line extends Point {
	dx: number
	dy: number
}

/** Two directions count as one when the cosine between them is above this. */
export const SAME_DIRECTION = Math.cos(Math.PI / 8)

export function lineThrough(from: Point, to: Point): Line {
	const length = Math.hypot(to.x - from.x, to.y - from.y)
	return {
		x: from.x,
		y: from.y,
		dx: (to.x - from.x) / length,
		dy: (to.y - from.y) / length
	}
}

export const sidesOf = ([a, b, c, d]: Quad) =>
	[
		lineThrough(a, b),
		lineThrough(b, c),
		lineThrough(c, d),
		lineThrough(d, a)
	] as const

export const pointAt = (line: Line, along: number): Point => ({
	x: line.x + along * line.dx,
	y: line.y + along * line.dy
})

export const between = (a: Point, b: Point, share: number): Point => ({
	x: a.x + share * (b.x - a.x),
	y: a.y + share * (b.y - a.y)
})

/** How far a point is outside the photo: negative when it is inside. */
export const offFrame = ({ x, y }: Point, { width, height }: Size) =>
	Math.max(-x, -y, x - width, y - height)

/** How far a point is from the line: positive on the page's side. */
export const depthOf = (line: Line, { x, y }: Point) =>
	(y - line.y) * line.dx - (x - line.x) * line.dy

/** The sine of the clockwise turn from one line on to another. */
export const sineBetween = (a: Line, b: Line) => a.dx * b.dy - a.dy * b.dx

/** How far along `line` it meets `other`. */
export const crossing = (line: Line, other: Line) =>
	((other.x - line.x) * other.dy - (other.y - line.y) * other.dx) /
	sineBetween(line, other)

/** The least-squares line, by distance across it. */
export function fitLine(points: Point[]): Line {
	let x = 0
	let y = 0
	for (const point of points) {
		x += point.x / points.length
		y += point.y / points.length
	}
	let diagonal = 0
	let level = 0
	for (const point of points) {
		const dx = point.x - x
		const dy = point.y - y
		diagonal += 2 * dx * dy
		level += dx * dx - dy * dy
	}
	const angle = Math.atan2(diagonal, level) / 2
	return { x, y, dx: Math.cos(angle), dy: Math.sin(angle) }
}
