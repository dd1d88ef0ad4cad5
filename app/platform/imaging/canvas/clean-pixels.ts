import type { Pixels } from '@/libs/scan/detect/detect-page'
import type { Cleaning, Tone } from '@/libs/scan/filters'
import { clamp } from '@/libs/scan/geometry'

const STEPS = 1023
const OPAQUE = 0xff000000

const curveOf = ({ black, white, gamma }: Tone) =>
	Uint8ClampedArray.from(
		{ length: STEPS + 1 },
		(_, step) =>
			255 * clamp((step / STEPS - black) / (white - black), 0, 1) ** gamma
	)

/** Where a pixel's centre lies among the centres of `cells` stretched over `pixels`. */
const place = (pixel: number, pixels: number, cells: number) =>
	clamp(((pixel + 0.5) * cells) / pixels - 0.5, 0, cells - 1)

/** What turns each channel into a step of the curve, along one row of the paper. */
function fillGains(gains: Float32Array, paper: Pixels, row: number) {
	const stride = 4 * paper.width
	const above = Math.floor(row) * stride
	const below = Math.ceil(row) * stride
	const share = row % 1
	for (let at = 0; at < stride; at++) {
		const upper = paper.data[above + at]!
		gains[at] = STEPS / (upper + (paper.data[below + at]! - upper) * share)
	}
}

/** The twin of the shader in skia-raster.ts. */
export function cleanPixels(page: ImageData, cleaning: Cleaning) {
	const { width, height } = page
	const { paper, sharpen, grey } = cleaning
	const cleaned = new ImageData(width, height)
	const input = new Int32Array(page.data.buffer)
	const output = new Int32Array(cleaned.data.buffer)
	const curve = curveOf(cleaning)
	const gains = new Float32Array(4 * (paper.width + 1))
	const columns = Float32Array.from({ length: width }, (_, x) =>
		place(x, width, paper.width)
	)
	const greenAt = (at: number) => (input[at]! >> 8) & 255
	const gain = (at: number, share: number) =>
		gains[at]! + (gains[at + 4]! - gains[at]!) * share
	const toned = (step: number) =>
		curve[step < 0 ? 0 : step > STEPS ? STEPS : step | 0]!

	function cleanRow(y: number) {
		const up = y ? width : 0
		const down = y < height - 1 ? width : 0
		for (let x = 0, at = y * width; x < width; x++, at++) {
			const pixel = input[at]!
			const around =
				greenAt(x ? at - 1 : at) +
				greenAt(x < width - 1 ? at + 1 : at) +
				greenAt(at - up) +
				greenAt(at + down)
			const edge = sharpen * (4 * greenAt(at) - around)
			const cell = columns[x]! | 0
			const share = columns[x]! - cell
			const r = ((pixel & 255) + edge) * gain(4 * cell, share)
			const g = (greenAt(at) + edge) * gain(4 * cell + 1, share)
			const b = (((pixel >> 16) & 255) + edge) * gain(4 * cell + 2, share)
			output[at] = grey
				? OPAQUE | (toned(0.3 * r + 0.59 * g + 0.11 * b) * 0x010101)
				: OPAQUE | (toned(b) << 16) | (toned(g) << 8) | toned(r)
		}
	}

	for (let y = 0; y < height; y++) {
		fillGains(gains, paper, place(y, height, paper.height))
		cleanRow(y)
	}
	return cleaned
}
