import type { Pixels } from '../detect/detect-page'
import type { Size } from '../geometry'

const CELL = 4
/** Marks up to about twice this many cells wide are ink. */
const INK_RADIUS = 2

/** A cell is brightness, red, green and blue, a byte each, so that brighter cells are larger. */
export interface Grid extends Size {
	cells: Uint32Array
}

export const pack = (r: number, g: number, b: number) =>
	((((r + 2 * g + b) >> 2) << 24) | (r << 16) | (g << 8) | b) >>> 0
export const brightness = (cell: number) => cell >>> 24 || 1
export const red = (cell: number) => (cell >>> 16) & 255
export const green = (cell: number) => (cell >>> 8) & 255
export const blue = (cell: number) => cell & 255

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
export const withoutInk = (page: Pixels) =>
	[Math.max, Math.max, Math.min, Math.min].reduce(sweep, brightestCells(page))

export function neighbours({ cells, width }: Grid, index: number) {
	const found = []
	if (index % width) found.push(index - 1)
	if ((index + 1) % width) found.push(index + 1)
	if (index >= width) found.push(index - width)
	if (index + width < cells.length) found.push(index + width)
	return found
}
