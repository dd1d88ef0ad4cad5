import type { Size } from '../geometry'
import type { Pixels } from './pixels.interface'

/** The photo with its print wiped off, so that what remains is paper, desk and shadow. */
export interface Surface extends Size {
	light: Uint8Array
	/** How much darker each pixel was before the wiping. */
	ink: Uint8Array
	/** Red against blue, around `NEUTRAL`. Black print hardly shows in it, so it needs no wiping. */
	warmth: Uint8Array
}

export const NEUTRAL = 128

/** Masks for `spread`: with its bits flipped, the darkest pixel is the greatest. */
const LIGHTEST = 0
const DARKEST = 255

/** Gives each pixel the extreme of the five around it in its row, and turns rows into columns. */
function spread(
	source: Uint8Array,
	width: number,
	height: number,
	flip: number
) {
	const count = source.length
	const result = new Uint8Array(count)
	for (let y = 0; y < height; y++) {
		const last = (y + 1) * width - 1
		let next = y * width
		let a = source[next]! ^ flip
		let b = a
		let c = a
		let d = source[++next]! ^ flip
		for (let to = y; to < count; to += height) {
			const e = next < last ? source[++next]! ^ flip : d
			let most = a > b ? a : b
			if (c > most) most = c
			if (d > most) most = d
			result[to] = (e > most ? e : most) ^ flip
			a = b
			b = c
			c = d
			d = e
		}
	}
	return result
}

/** A morphological closing: it fills dark marks under five pixels wide, and moves no wider edge. */
export function wipePrint({ data, width, height }: Pixels): Surface {
	const count = width * height
	const grey = new Uint8Array(count)
	const warmth = new Uint8Array(count)
	for (let i = 0, at = 0; i < count; i++, at += 4) {
		const red = data[at]!
		const blue = data[at + 2]!
		grey[i] = (red + 2 * data[at + 1]! + blue) >> 2
		warmth[i] = NEUTRAL + ((red - blue) >> 1)
	}

	const bothWays = (plane: Uint8Array, flip: number) =>
		spread(spread(plane, width, height, flip), height, width, flip)
	const light = bothWays(bothWays(grey, LIGHTEST), DARKEST)
	const ink = new Uint8Array(count)
	for (let i = 0; i < count; i++) ink[i] = light[i]! - grey[i]!
	return { width, height, light, ink, warmth }
}
