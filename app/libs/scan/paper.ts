import type { Pixels } from './detect/detect-page'
import type { Size } from './geometry'

/** The long side, in pixels, to which a flat page is shrunk for `findPaper`. */
export const PAPER_SAMPLE_SIZE = 512

const CELL = 4
/** Marks up to about twice this many cells wide are ink. */
const INK_RADIUS = 2
/** From cell to cell, light changes by less than this, and print by more. */
const SOFT_STEP = { brightness: 0.1, hue: 0.04 }
/** How far a shadow can take paper from its best-lit part. */
const DEEPEST_SHADOW = { brightness: 0.7, hue: 0.22 }
/** Paper whose weakest channel is below this share of its strongest is coloured, not badly lit. */
const COLOURED_BELOW = 0.55
const DARKEST_PAPER = 48
const WHITE = 0xffffffff

/** A cell is brightness, red, green and blue, a byte each, so that brighter cells are larger. */
interface Grid extends Size {
	cells: Uint32Array
}

const pack = (r: number, g: number, b: number) =>
	((((r + 2 * g + b) >> 2) << 24) | (r << 16) | (g << 8) | b) >>> 0
const brightness = (cell: number) => cell >>> 24 || 1
const red = (cell: number) => (cell >>> 16) & 255
const green = (cell: number) => (cell >>> 8) & 255
const blue = (cell: number) => cell & 255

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

/** Each cell's brightest pixel along its diagonal, which crosses every row and column. */
function brightestCells({ data, width, height }: Pixels): Grid {
	const columns = Math.ceil(width / CELL)
	const rows = Math.ceil(height / CELL)
	const cells = new Uint32Array(columns * rows)
	for (let y = 0; y < height; y++)
		for (let column = 0; column < columns; column++) {
			const x = Math.min(width - 1, column * CELL + (y % CELL))
			const at = 4 * (y * width + x)
			const index = Math.floor(y / CELL) * columns + column
			const cell = pack(data[at]!, data[at + 1]!, data[at + 2]!)
			if (cell > cells[index]!) cells[index] = cell
		}
	return { cells, width: columns, height: rows }
}

/** Picks one cell from each stretch of a row, and transposes, so that two calls cover a square. */
function sweep({ cells, width, height }: Grid, pick: typeof Math.max): Grid {
	const swept = new Uint32Array(cells.length)
	for (let y = 0; y < height; y++)
		for (let x = 0; x < width; x++) {
			const last = y * width + Math.min(width - 1, x + INK_RADIUS)
			let at = y * width + Math.max(0, x - INK_RADIUS)
			let picked = cells[at]!
			while (at < last) picked = pick(picked, cells[++at]!)
			swept[x * height + y] = picked
		}
	return { cells: swept, width: height, height: width }
}

/** A morphological closing: ink goes, and the edges of shadows and pictures stay in place. */
const withoutInk = (grid: Grid) =>
	[Math.max, Math.max, Math.min, Math.min].reduce(sweep, grid)

function neighbours({ cells, width }: Grid, index: number) {
	const found = []
	if (index % width) found.push(index - 1)
	if ((index + 1) % width) found.push(index + 1)
	if (index >= width) found.push(index - width)
	if (index + width < cells.length) found.push(index + width)
	return found
}

/** The cells of the largest, brightest area that no sharp edge divides. */
function bareArea(grid: Grid) {
	const { cells } = grid
	const seen = new Uint8Array(cells.length)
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

function average(cells: Uint32Array, indexes: number[]) {
	let [r, g, b] = [0, 0, 0]
	for (const index of indexes) {
		r += red(cells[index]!)
		g += green(cells[index]!)
		b += blue(cells[index]!)
	}
	const mean = (sum: number) => Math.round(sum / indexes.length)
	return pack(mean(r), mean(g), mean(b))
}

/** Carries the bare cells on beneath pictures and tinted boxes, from the outside in. */
function fillFrom(grid: Grid, bare: number[]) {
	const known = new Uint8Array(grid.cells.length)
	for (const index of bare) known[index] = 1
	for (const index of bare)
		for (const next of neighbours(grid, index)) {
			if (known[next]) continue
			const around = neighbours(grid, next).filter(other => known[other])
			grid.cells[next] = average(grid.cells, around)
			known[next] = 1
			bare.push(next)
		}
}

/** Divided by `tint`, so that the cleaned page keeps that colour. */
function toPixels({ cells, width, height }: Grid, tint: number): Pixels {
	const data = new Uint8ClampedArray(4 * cells.length).fill(255)
	const scale = (channel: typeof red, cell: number) =>
		(255 * (channel(cell) + 1)) / (channel(tint) + 1)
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
	const grid = withoutInk(brightestCells(page))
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
