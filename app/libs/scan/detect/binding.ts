import { type Point, type Quad, distance, mapQuad } from '../geometry'
import type { Side } from './corners'
import { between } from './line'
import type { Patches } from './patches'

/** The facing page's share of the outline. With more, it is as likely the page that was meant. */
const FACING_PAGE = { least: 0.06, most: 0.42 }
/** In shares of the outline's width: the search's step, and how far the binding may lean. */
const STEP = 0.015
const LEAN = 0.12
const SPOTS = 24
/** A wire takes away this share of the light, at this share of the spots. Writing has more gaps. */
const WIRE_INK = 0.4
const WIRE_COVER = 0.8

/** The ink along a line, or zero if it has too many gaps for a binding. */
function wireAlong(from: Point, to: Point, patches: Patches) {
	let sum = 0
	let gaps = 0
	for (let spot = 0.5; spot < SPOTS; spot++) {
		const { x, y } = between(from, to, spot / SPOTS)
		const { ink } = patches.at(x, y)
		if (ink < WIRE_INK && ++gaps > SPOTS * (1 - WIRE_COVER)) return 0
		sum += ink
	}
	return sum
}

/** The side from `a` to `b` is the one on the frame. */
function beyondBinding([a, b, c, d]: Quad, patches: Patches) {
	let page: Quad | undefined
	let darkest = 0
	for (let share = FACING_PAGE.least; share < FACING_PAGE.most; share += STEP)
		for (let lean = -LEAN; lean < LEAN; lean += STEP) {
			const from = between(a, d, share - lean / 2)
			const to = between(b, c, share + lean / 2)
			// A dark line across the short way is a receipt's rule or barcode.
			if (distance(from, to) < distance(to, c)) continue
			const wire = wireAlong(from, to, patches)
			if (wire <= darkest) continue
			darkest = wire
			page = [from, to, c, d]
		}
	return page
}

/**
 * An open spiral notebook has one outline for both pages, because the wire is wiped off with the
 * print. When the facing page runs out of the photo, this gives the page that is all in view.
 */
export const findBoundPage = (
	quad: Quad,
	sides: readonly Side[],
	patches: Patches
) =>
	sides
		.map(({ isFrame }, first) =>
			isFrame
				? beyondBinding(
						mapQuad(quad, (_, i) => quad[(first + i) % 4]!),
						patches
					)
				: undefined
		)
		.find(Boolean)
