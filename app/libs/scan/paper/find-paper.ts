import type { Pixels } from '../detect/detect-page'
import { fillFrom } from './fill'
import {
	type Grid,
	blue,
	brightness,
	green,
	neighbours,
	red,
	withoutInk
} from './grid'

/** The long side, in pixels, to which a flat page is shrunk for `findPaper`. */
export const PAPER_SAMPLE_SIZE = 512

/** From cell to cell, light changes by less than this, and print by more. */
const SOFT_STEP = { brightness: 0.1, hue: 0.04 }
/** How far a shadow can take paper from its best-lit part. */
const DEEPEST_SHADOW = { brightness: 0.7, hue: 0.22 }
/** Paper whose weakest channel is below this share of its strongest is coloured, not badly lit. */
const COLOURED_BELOW = 0.55
const DARKEST_PAPER = 48
/** A hollow that is darker than this share of its rim is a picture. */
const SHALLOW = 0.93
const WHITE = 0xffffffff

function alike(a: number, b: number, limit: typeof SOFT_STEP) {
	const lightA = brightness(a)
	const lightB = brightness(b)
	return (
		Math.abs(lightA - lightB) <=
			limit.brightness * Math.max(lightA, lightB) &&
		Math.abs(red(a) / lightA - red(b) / lightB) <= limit.hue &&
		Math.abs(blue(a) / lightA - blue(b) / lightB) <= limit.hue
	)
}

/**
 * Marks the dark patches that brighter paper surrounds, by flooding them to their rim. A shadow
 * comes in over an edge of the page, so these are pictures, however soft their outline.
 */
function hollows({ cells, width, height }: Grid) {
	const levels = Uint8Array.from(cells, brightness)
	const inner: number[] = []
	for (let y = 2; y < height - 2; y++)
		for (let x = 2; x < width - 2; x++) inner.push(y * width + x)
	for (const index of inner) levels[index] = 255
	for (const step of [1, -1, 1, -1]) {
		for (const index of inner)
			levels[index] = Math.max(
				brightness(cells[index]!),
				Math.min(
					levels[index]!,
					levels[index - step]!,
					levels[index - step * width]!
				)
			)
		inner.reverse()
	}
	return levels.map((level, index) =>
		Number(brightness(cells[index]!) < SHALLOW * level)
	)
}

/** The cells of the largest, brightest area that no sharp edge divides. */
function bareArea(grid: Grid) {
	const { cells } = grid
	const seen = hollows(grid)
	let best = { area: [0], score: 0 }
	for (let start = 0; start < cells.length; start++) {
		if (seen[start]) continue
		seen[start] = 1
		const area = [start]
		let score = 0
		for (const index of area) {
			score += brightness(cells[index]!) ** 4
			for (const next of neighbours(grid, index))
				if (
					!seen[next] &&
					alike(cells[index]!, cells[next]!, SOFT_STEP)
				) {
					seen[next] = 1
					area.push(next)
				}
		}
		if (score > best.score) best = { area, score }
	}
	return best.area
}

/** Divided by `tint`, so that the cleaned page keeps that colour. */
function toPixels({ cells, width, height }: Grid, tint: number): Pixels {
	const data = new Uint8ClampedArray(4 * cells.length).fill(255)
	const scale = (channel: typeof red, cell: number) =>
		(255 * (channel(cell) || 1)) / (channel(tint) || 1)
	cells.forEach((cell, index) => {
		data[4 * index] = scale(red, cell)
		data[4 * index + 1] = scale(green, cell)
		data[4 * index + 2] = scale(blue, cell)
	})
	return { data, width, height }
}

/**
 * How a flat page would look with nothing printed on it. Dividing the page by this takes out
 * shadows and the lamp's colour. Coloured paper stays coloured, unless `bleach` is set.
 */
export async function findPaper(
	page: Pixels,
	bleach: boolean,
	pause?: () => Promise<void>
) {
	const grid = withoutInk(page)
	await pause?.()
	const area = bareArea(grid)
	await pause?.()
	const sorted = Uint32Array.from(area, index => grid.cells[index]!).sort()
	const lit = sorted[Math.floor(sorted.length * 0.8)]!
	fillFrom(
		grid,
		area.filter(index => alike(grid.cells[index]!, lit, DEEPEST_SHADOW))
	)
	const channels = [red(lit), green(lit), blue(lit)]
	const coloured =
		Math.min(...channels) < COLOURED_BELOW * Math.max(...channels)
	const keepTint = brightness(lit) < DARKEST_PAPER || (coloured && !bleach)
	return toPixels(grid, keepTint ? lit : WHITE)
}
