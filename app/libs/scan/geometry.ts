export interface Point {
	x: number
	y: number
}

export interface Size {
	width: number
	height: number
}

/** Clockwise on screen: top left, top right, bottom right, bottom left. */
export type Quad = readonly [Point, Point, Point, Point]

/** Row by row. */
// prettier-ignore
export type Matrix3 = readonly [
	number, number, number,
	number, number, number,
	number, number, number
]

/** Focal lengths in photo diagonals. A phone's main camera is about 28 mm on a 43 mm frame. */
const FOCAL_LENGTH = { shortest: 0.3, usual: 0.65, longest: 3 }
/** The cosine that misplaced corners and curled paper alone give to a right angle. */
const SKEW_NOISE = 0.015

export const clamp = (value: number, least: number, most: number) =>
	Math.min(most, Math.max(least, value))

export const distance = (a: Point, b: Point) => Math.hypot(b.x - a.x, b.y - a.y)

/** Twice the triangle's area: positive when a, b, c run clockwise on screen. */
export const turn = (a: Point, b: Point, c: Point) =>
	(b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)

export const rectQuad = ({ width, height }: Size): Quad => [
	{ x: 0, y: 0 },
	{ x: width, y: 0 },
	{ x: width, y: height },
	{ x: 0, y: height }
]

export const mapQuad = (
	[a, b, c, d]: Quad,
	move: (corner: Point, index: number) => Point
): Quad => [move(a, 0), move(b, 1), move(c, 2), move(d, 3)]

export const quadArea = ([a, b, c, d]: Quad) =>
	(turn(a, b, c) + turn(a, c, d)) / 2

/** Also false for an anticlockwise quad, which would mirror the page. */
export const isConvex = ([a, b, c, d]: Quad) =>
	turn(a, b, c) > 0 &&
	turn(b, c, d) > 0 &&
	turn(c, d, a) > 0 &&
	turn(d, a, b) > 0

/** The perspective map from the unit square on to a convex quad. */
export function homography([a, b, c, d]: Quad): Matrix3 {
	const far = turn(b, c, d)
	const across = turn(c, d, a) / far
	const down = turn(a, b, c) / far
	// prettier-ignore
	return [
		across * b.x - a.x, down * d.x - a.x, a.x,
		across * b.y - a.y, down * d.y - a.y, a.y,
		across - 1, down - 1, 1
	]
}

export function invert([a, b, c, d, e, f, g, h, i]: Matrix3): Matrix3 {
	const k =
		1 / (a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g))
	// prettier-ignore
	return [
		k * (e * i - f * h), k * (c * h - b * i), k * (b * f - c * e),
		k * (f * g - d * i), k * (a * i - c * g), k * (c * d - a * f),
		k * (d * h - e * g), k * (b * g - a * h), k * (a * e - b * d)
	]
}

export function project(m: Matrix3, { x, y }: Point): Point {
	const depth = m[6] * x + m[7] * y + m[8]
	return {
		x: (m[0] * x + m[1] * y + m[2]) / depth,
		y: (m[3] * x + m[4] * y + m[5]) / depth
	}
}

/** A page's side in the camera's space, before its depth is scaled by the focal length. */
interface Side extends Point {
	depth: number
}

/** The quad is in pixels of the whole photo, whose centre is taken as the lens's axis. */
function sidesInSpace(quad: Quad, photo: Size) {
	const diagonal = Math.hypot(photo.width, photo.height)
	const m = homography(
		mapQuad(quad, ({ x, y }) => ({
			x: (x - photo.width / 2) / diagonal,
			y: (y - photo.height / 2) / diagonal
		}))
	)
	const across = { x: m[0], y: m[3], depth: m[6] }
	const down = { x: m[1], y: m[4], depth: m[7] }
	return { across, down }
}

const dot = (a: Side, b: Side, focal: number) =>
	a.x * b.x + a.y * b.y + a.depth * b.depth * focal ** 2

const length = (side: Side, focal: number) => Math.sqrt(dot(side, side, focal))

/**
 * The focal length that makes the page's corners square. A view that is head-on, or tilted about
 * one side only, says nothing about it, and solving outright would divide noise by zero. So this
 * moves away from the usual lens only as far as the evidence outweighs the noise.
 */
function focalLength(across: Side, down: Side) {
	const { shortest, usual, longest } = FOCAL_LENGTH
	const lengths = length(across, usual) * length(down, usual)
	const skew = dot(across, down, usual) / lengths
	const leverage = (across.depth * down.depth * usual ** 2) / lengths
	const change = (-skew * leverage) / (leverage ** 2 + SKEW_NOISE ** 2)
	return clamp(usual * Math.sqrt(Math.max(0, 1 + change)), shortest, longest)
}

/** How far from a rectangle the thing in a quad is: the cosine of its corners, through the usual lens. */
export function skewOf(quad: Quad, photo: Size) {
	const { across, down } = sidesInSpace(quad, photo)
	const { usual } = FOCAL_LENGTH
	return (
		Math.abs(dot(across, down, usual)) /
		(length(across, usual) * length(down, usual))
	)
}

/** The size of the flat page that a convex quad shows, at its true proportions. All are in pixels. */
export function pageSize(quad: Quad, photo: Size): Size {
	const { across, down } = sidesInSpace(quad, photo)
	const focal = focalLength(across, down)
	const ratio = length(across, focal) / length(down, focal)

	// The sides nearest the camera hold the most detail, so they set the number of pixels.
	const [a, b, c, d] = quad
	const pixels =
		Math.max(distance(a, b), distance(d, c)) *
		Math.max(distance(a, d), distance(b, c))
	return {
		width: Math.max(1, Math.round(Math.sqrt(pixels * ratio))),
		height: Math.max(1, Math.round(Math.sqrt(pixels / ratio)))
	}
}
