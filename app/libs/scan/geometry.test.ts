import { describe, expect, it } from 'vitest'

import {
	type Quad,
	homography,
	invert,
	isConvex,
	mapQuad,
	pageSize,
	project,
	quadArea,
	rectQuad,
	skewOf
} from './geometry'

const PHOTO = { width: 3000, height: 4000 }
const A4 = 210 / 297
const UNIT = rectQuad({ width: 1, height: 1 })
const radians = (degrees: number) => (degrees * Math.PI) / 180

/** A sheet as a pinhole camera sees it. The focal length is in photo diagonals. */
function view({ ratio = A4, pitch = 0, yaw = 0, focal = 0.65 }) {
	const [p, q] = [radians(pitch), radians(yaw)]
	return mapQuad(UNIT, corner => {
		const [u, v] = [(corner.x - 0.5) * ratio, corner.y - 0.5]
		const lift = v * Math.sin(p)
		const depth = 2 * focal - u * Math.sin(q) + lift * Math.cos(q)
		const scale = (5000 * focal) / depth
		return {
			x: 1500 + scale * (u * Math.cos(q) + lift * Math.sin(q)),
			y: 2000 + scale * v * Math.cos(p)
		}
	})
}

function ratioError(quad: Quad, ratio = A4) {
	const { width, height } = pageSize(quad, PHOTO)
	return Math.abs(width / height / ratio - 1)
}

describe('homography', () => {
	it('takes the unit square to the quad, and its inverse takes it back', () => {
		const quad = view({ pitch: 35, yaw: -20 })
		const m = homography(quad)
		UNIT.forEach((corner, i) => {
			expect(project(m, corner).x).toBeCloseTo(quad[i].x)
			expect(project(m, corner).y).toBeCloseTo(quad[i].y)
			expect(project(invert(m), quad[i]).x).toBeCloseTo(corner.x, 8)
			expect(project(invert(m), quad[i]).y).toBeCloseTo(corner.y, 8)
		})
	})

	it('puts the middle of the page where the camera saw it', () => {
		const middle = project(homography(view({ pitch: 40, yaw: 25 })), {
			x: 0.5,
			y: 0.5
		})
		expect(middle.x).toBeCloseTo(1500)
		expect(middle.y).toBeCloseTo(2000)
	})
})

describe('isConvex', () => {
	const [a, b, c, d] = UNIT
	it.each<[string, Quad, boolean]>([
		['a square', UNIT, true],
		['a bow tie', [a, c, b, d], false],
		['a mirrored square', [a, d, c, b], false],
		['a dent', [a, b, { x: 0.2, y: 0.2 }, d], false],
		['three corners in line', [a, b, { x: 0.5, y: 0.5 }, d], false],
		['a corner that is not a number', [a, b, { x: NaN, y: 1 }, d], false]
	])('judges %s', (_, quad, convex) => expect(isConvex(quad)).toBe(convex))
})

it('measures the area of a quad', () => {
	expect(quadArea(rectQuad({ width: 3, height: 5 }))).toBe(15)
})

it('tells a rectangle in perspective from a slanted shape', () => {
	expect(skewOf(view({ pitch: 40, yaw: 25 }), PHOTO)).toBeCloseTo(0)
	const slanted = mapQuad(UNIT, ({ x, y }) => ({
		x: 1000 * (x + y),
		y: 1000 * y
	}))
	expect(skewOf(slanted, PHOTO)).toBeCloseTo(Math.SQRT1_2)
})

describe('pageSize', () => {
	it('keeps the exact size of a rectangle anywhere in the photo', () => {
		const size = { width: 811, height: 377 }
		const moved = mapQuad(rectQuad(size), ({ x, y }) => ({
			x: x + 90,
			y: y + 3000
		}))
		expect(pageSize(moved, PHOTO)).toEqual(size)
		expect(pageSize(rectQuad(PHOTO), PHOTO)).toEqual(PHOTO)
	})

	it.each([
		{ pitch: 45 },
		{ yaw: 40 },
		{ pitch: 30, yaw: 25 },
		{ pitch: 35, yaw: 30, focal: 0.4 },
		{ pitch: 35, yaw: 30, focal: 0.9 },
		{ pitch: 30, yaw: 10, ratio: 0.25 }
	])('recovers the proportions from %o', camera => {
		expect(ratioError(view(camera), camera.ratio)).toBeLessThan(0.015)
	})

	it.each([0, 1, 3, 25])(
		'is steady when a corner is 10 pixels out at a tilt of %i°',
		pitch => {
			for (const index of [0, 1, 2, 3])
				for (const [dx, dy] of [
					[10, 0],
					[-10, 0],
					[0, 10],
					[0, -10]
				]) {
					const quad = mapQuad(view({ pitch }), ({ x, y }, i) =>
						i === index ? { x: x + dx, y: y + dy } : { x, y }
					)
					expect(ratioError(quad)).toBeLessThan(0.015)
				}
		}
	)
})
