import type { Detection } from './detect/detect-page'
import {
	type Point,
	type Quad,
	type Size,
	clamp,
	distance,
	mapQuad,
	turn
} from './geometry'
import {
	type CropShape,
	type PageEdit,
	WHOLE_PHOTO,
	autoCorners,
	reorder
} from './page-edit'

/** A corner, or the edge that runs clockwise from it. */
export interface Handle {
	kind: 'corner' | 'edge'
	index: number
}

/** The least distance, in fractions of the photo, from a corner to the line between its neighbours. */
const LEAST_BULGE = 0.03
const BISECTIONS = 12

const cornerAt = (quad: Quad, index: number) => quad[(index + 4) % 4]!

export function handlePoint(quad: Quad, { kind, index }: Handle): Point {
	const from = cornerAt(quad, index)
	const to = cornerAt(quad, kind === 'edge' ? index + 1 : index)
	return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }
}

/** The same corners on the photo turned clockwise. */
export const turnQuad = (quad: Quad, turns: number): Quad =>
	turns % 4
		? turnQuad(
				mapQuad(reorder(quad, 1), ({ x, y }) => ({ x: 1 - y, y: x })),
				turns - 1
			)
		: quad

function bounds(quad: Quad) {
	const end = (axis: keyof Point, far: number) =>
		(far ? Math.max : Math.min)(...quad.map(corner => corner[axis]))
	return mapQuad(WHOLE_PHOTO, ({ x, y }) => ({
		x: end('x', x),
		y: end('y', y)
	}))
}

export function cornersFor(
	shape: CropShape,
	{ corners }: PageEdit,
	found: Detection
) {
	if (shape === 'auto') return autoCorners(found)
	if (shape === 'whole') return WHOLE_PHOTO
	return shape === 'rectangle' ? bounds(corners) : corners
}

/** The edge keeps its direction, and its ends slide along the sides next to it. */
function slideEdge(quad: Quad, index: number, by: Point) {
	const [from, to] = [cornerAt(quad, index), cornerAt(quad, index + 1)]
	const shift = turn(from, to, { x: from.x + by.x, y: from.y + by.y })
	return mapQuad(quad, corner => {
		if (corner !== from && corner !== to) return corner
		const far = cornerAt(quad, corner === from ? index + 3 : index + 2)
		const share = shift / turn(from, to, far)
		return {
			x: corner.x + share * (far.x - corner.x),
			y: corner.y + share * (far.y - corner.y)
		}
	})
}

function move(quad: Quad, { kind, index }: Handle, by: Point, square: boolean) {
	if (kind === 'edge') return slideEdge(quad, index, by)
	if (square) return slideEdge(slideEdge(quad, index, by), index - 1, by)
	return mapQuad(quad, ({ x, y }, at) =>
		at === index ? { x: x + by.x, y: y + by.y } : { x, y }
	)
}

const isRoomy = (quad: Quad) =>
	quad.every((corner, index) => {
		const [before, after] = [
			cornerAt(quad, index - 1),
			cornerAt(quad, index + 1)
		]
		return (
			turn(before, corner, after) > LEAST_BULGE * distance(before, after)
		)
	})

/**
 * Moves a handle as far as it can go with the shape inside the photo and not folded.
 * `square` keeps a rectangle a rectangle.
 */
export function dragHandle(
	quad: Quad,
	handle: Handle,
	by: Point,
	square: boolean
) {
	let best = quad
	for (let step = 0, reached = 0; step < BISECTIONS && reached < 1; step++) {
		const share = reached + 2 ** -step
		const moved = mapQuad(
			move(quad, handle, { x: by.x * share, y: by.y * share }, square),
			({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) })
		)
		// A rectangle pulled through its opposite corner is convex again, but upside down.
		if (isRoomy(moved) && (!square || moved[0].x < moved[2].x))
			[best, reached] = [moved, share]
	}
	return best
}

/** Above the finger where there is room, otherwise beside it: a hand hides what is below. */
export function magnifierCentre(
	finger: Point,
	stage: Size,
	radius: number
): Point {
	const reach = 2 * radius + 8
	const fitsAbove = finger.y - reach >= radius
	const aside = finger.x < stage.width / 2 ? reach : -reach
	return {
		x: clamp(
			finger.x + (fitsAbove ? 0 : aside),
			radius,
			stage.width - radius
		),
		y: clamp(finger.y - reach, radius, stage.height - radius)
	}
}
