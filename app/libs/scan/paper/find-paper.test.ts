import { expect, test } from 'vitest'

import { findPaper } from './find-paper'

const SIZE = 400

/** The paper that is found at a place, on a page painted by fractions of its sides. */
async function paperAt(x, y, paint, bleach = false) {
	const data = Uint8ClampedArray.from({ length: 4 * SIZE ** 2 }, (_, at) => {
		const pixel = at >> 2
		return paint((pixel % SIZE) / SIZE, pixel / SIZE ** 2)[at % 4] ?? 255
	})
	const paper = await findPaper({ data, width: SIZE, height: SIZE }, bleach)
	const at =
		4 *
		Math.floor(Math.floor(y * paper.height) * paper.width + x * paper.width)
	return [...paper.data.slice(at, at + 3)]
}

const grey = value => [value, value, value]
const softly = past => grey(170 - 50 * Math.tanh(20 * past))

test('a shadow from the side counts as paper', async () => {
	expect(await paperAt(0.9, 0.5, x => softly(x - 0.5))).toEqual(grey(120))
})

test('a soft portrait in the middle does not', async () => {
	const [found] = await paperAt(0.5, 0.5, (x, y) =>
		softly(0.2 - Math.hypot(x - 0.5, y - 0.5))
	)
	expect(found).toBeGreaterThan(200)
})

test('nor does a printed band from edge to edge', async () => {
	expect(
		await paperAt(0.5, 0.1, (_, y) => grey(y < 0.2 ? 150 : 220))
	).toEqual(grey(220))
})

test('coloured paper keeps its colour, unless the page goes grey', async () => {
	const pink = () => [230, 90, 150]
	expect(await paperAt(0.5, 0.5, pink)).toEqual(grey(255))
	expect(await paperAt(0.5, 0.5, pink, true)).toEqual([230, 90, 150])
})
