import fc from 'fast-check'
import { expect, test } from 'vitest'

import { dragHandle, magnifierCentre, turnQuad } from './crop'
import { distance, isConvex } from './geometry'
import { WHOLE_PHOTO } from './page-edit'

const between = (min, max) =>
	fc.integer({ min: 1000 * min, max: 1000 * max }).map(value => value / 1000)
const drags = fc.array(
	fc.record({
		kind: fc.constantFrom('corner', 'edge'),
		index: fc.nat(3),
		x: between(-2, 2),
		y: between(-2, 2)
	}),
	{ maxLength: 12 }
)
const check = property => fc.assert(property, { seed: 4, numRuns: 2000 })
const after = (moves, square) =>
	moves.reduce(
		(quad, move) => dragHandle(quad, move, move, square),
		WHOLE_PHOTO
	)

test('no drags fold the crop or take it off the photo', () =>
	check(
		fc.property(drags, moves => {
			const quad = after(moves, false)
			return (
				isConvex(quad) &&
				quad.every(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1)
			)
		})
	))

test('a rectangle stays an upright rectangle', () =>
	check(
		fc.property(drags, moves => {
			const [a, b, c, d] = after(moves, true)
			return (
				a.x < c.x &&
				a.y < c.y &&
				distance(b, { x: c.x, y: a.y }) +
					distance(d, { x: a.x, y: c.y }) <
					1e-6
			)
		})
	))

test('a corner dragged past its opposite stops short of the diagonal', () => {
	const [corner] = after(
		[{ kind: 'corner', index: 0, x: 1.2, y: 1.2 }],
		false
	)
	expect(corner.x).toBeGreaterThan(0.45)
	expect(corner.x).toBeLessThan(0.5)
})

test('the top half of a photo is the right half once it is turned', () => {
	const top = after([{ kind: 'edge', index: 2, x: 0.3, y: -0.5 }], false)
	expect(turnQuad(top, 1)).toEqual([
		{ x: 0.5, y: 0 },
		{ x: 1, y: 0 },
		{ x: 1, y: 1 },
		{ x: 0.5, y: 1 }
	])
	expect(turnQuad(turnQuad(top, 1), 3)).toEqual(top)
})

test('the magnifier stays on a small stage, and a fingertip clear of the finger', () =>
	check(
		fc.property(between(-30, 360), between(-30, 330), (x, y) => {
			const centre = magnifierCentre(
				{ x, y },
				{ width: 328, height: 300 },
				50
			)
			return (
				distance(centre, { x, y }) >= 50 + 44 &&
				Math.min(centre.x, centre.y, 328 - centre.x, 300 - centre.y) >=
					50
			)
		})
	))
