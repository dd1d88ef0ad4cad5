import type { Pixels } from './pixels.interface'

/** A screen has a ground and a bar or two. */
const SCREEN_COLOURS = 3
/** Shares of the rim. */
const FLAT_SHARE = 0.55
const WHITE_SHARE = 0.7
/** Grey levels. */
const SCANNER_WHITE = 238
const CRUSHED_BLACK = 12

type Colour = readonly [red: number, green: number, blue: number]

/** The ring one pixel in, because the outermost may hold a border or a resampling fringe. */
function ringOf({ data, width, height }: Pixels) {
	const colourAt = (x: number, y: number): Colour => {
		const at = 4 * (y * width + x)
		return [data[at]!, data[at + 1]!, data[at + 2]!]
	}
	const ring: Colour[] = []
	for (let x = 1; x < width - 1; x++)
		ring.push(colourAt(x, 1), colourAt(x, height - 2))
	for (let y = 1; y < height - 1; y++)
		ring.push(colourAt(1, y), colourAt(width - 2, y))
	return ring
}

/** How many of the pixels have one of the few commonest exact colours. */
function countFlat(colours: Colour[]) {
	const counts = new Map<number, number>()
	for (const [red, green, blue] of colours) {
		const key = (red << 16) | (green << 8) | blue
		counts.set(key, (counts.get(key) ?? 0) + 1)
	}
	return [...counts.values()]
		.sort((a, b) => b - a)
		.slice(0, SCREEN_COLOURS)
		.reduce((sum, count) => sum + count, 0)
}

/**
 * Light never falls evenly on a real desk, so a rim of pure white or of a few exact colours was made
 * by a scanner or a screen. A black one may be either: a dark screen, or a dark desk underexposed.
 */
export function readRim(pixels: Pixels) {
	const ring = ringOf(pixels)
	const white = ring.filter(colour => Math.min(...colour) >= SCANNER_WHITE)
	const lit = ring.filter(colour => Math.max(...colour) > CRUSHED_BLACK)
	if (
		white.length >= WHITE_SHARE * ring.length ||
		countFlat(lit) >= FLAT_SHARE * ring.length
	)
		return 'artificial'
	return countFlat(ring) >= FLAT_SHARE * ring.length ? 'black' : 'natural'
}
