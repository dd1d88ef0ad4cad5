import { type Grid, blue, green, neighbours, pack, red } from './grid'

/** Each unknown cell becomes a blend of the nearest known cells to its left, right, top and bottom. */
function interpolate({ cells, width, height }: Grid, known: Uint8Array) {
	const sums = new Float32Array(4 * cells.length)

	function carry(first: number, step: number, count: number) {
		let distance = Infinity
		let nearest = 0
		for (let index = first; count--; index += step) {
			if (known[index]) {
				nearest = cells[index]!
				distance = 0
				continue
			}
			const weight = 1 / ++distance
			sums[4 * index]! += weight * red(nearest)
			sums[4 * index + 1]! += weight * green(nearest)
			sums[4 * index + 2]! += weight * blue(nearest)
			sums[4 * index + 3]! += weight
		}
	}

	for (let y = 0; y < height; y++) {
		carry(y * width, 1, width)
		carry((y + 1) * width - 1, -1, width)
	}
	for (let x = 0; x < width; x++) {
		carry(x, width, height)
		carry((height - 1) * width + x, -width, height)
	}
	for (let index = 0, at = 0; index < cells.length; index++, at += 4) {
		const weight = sums[at + 3]!
		if (!weight) continue
		cells[index] = pack(
			Math.round(sums[at]! / weight),
			Math.round(sums[at + 1]! / weight),
			Math.round(sums[at + 2]! / weight)
		)
		known[index] = 1
	}
}

/** Cells beside a picture are tainted by it, so they go too, unless no others would be left. */
function withoutFringe(grid: Grid, known: Uint8Array) {
	const inner = known.slice()
	for (
		let index = known.indexOf(0);
		index >= 0;
		index = known.indexOf(0, index + 1)
	)
		for (const next of neighbours(grid, index)) inner[next] = 0
	return inner.includes(1) ? inner : known
}

/** Carries the bare cells on beneath pictures and tinted boxes. */
export function fillFrom(grid: Grid, bare: number[]) {
	const marked = new Uint8Array(grid.cells.length)
	for (const index of bare) marked[index] = 1
	const known = withoutFringe(grid, withoutFringe(grid, marked))
	interpolate(grid, known)
	// Once more, for cells that share neither a row nor a column with bare paper.
	if (known.includes(0)) interpolate(grid, known)
}
