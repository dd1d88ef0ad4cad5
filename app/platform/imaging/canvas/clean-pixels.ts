import type { Pixels } from '@/libs/scan/detect/detect-page'
import type { Cleaning, Tone } from '@/libs/scan/filters'
import { clamp } from '@/libs/scan/geometry'

const STEPS = 1023
const OPAQUE = 0xff000000
const WHITE = OPAQUE | 0xffffff

/** It ends where all is white. */
const curveOf = ({ black, white, gamma }: Tone) =>
	Uint8ClampedArray.from(
		{ length: white * STEPS },
		(_, step) =>
			255 * clamp((step / STEPS - black) / (white - black), 0, 1) ** gamma
	)

/** What turns each channel into a step of the curve, at each cell of the paper and one beyond each end. */
function gainsAt({ data, width, height }: Pixels, down: number) {
	const row = clamp(down * height - 0.5, 0, height - 1)
	const above = 4 * width * Math.floor(row)
	const below = 4 * width * Math.ceil(row)
	const share = row - Math.floor(row)
	const gains = new Float64Array(4 * (width + 2))
	for (let at = 0; at < 4 * width; at++)
		gains[at + 4] =
			STEPS /
			(data[above + at]! * (1 - share) + data[below + at]! * share)
	return gains.copyWithin(0, 4, 8).copyWithin(-4, -8, -4)
}

const greenOf = (pixel: number) => (pixel >> 8) & 255

const between = (gains: Float64Array, at: number, share: number) =>
	gains[at]! + (gains[at + 4]! - gains[at]!) * share

const toned = (curve: Uint8ClampedArray, step: number) =>
	step >= curve.length ? 255 : step <= 0 ? 0 : curve[step | 0]!

/** `above`, `own` and `below` are rows as they were before cleaning. */
function cleanRow(
	output: Int32Array,
	[above, own, below]: [Int32Array, Int32Array, Int32Array],
	gains: Float64Array,
	curve: Uint8ClampedArray,
	{ paper, sharpen, grey }: Cleaning
) {
	const last = own.length - 1
	const cellsPerPixel = paper.width / own.length
	for (let cell = 0, x = 0; x <= last; cell++) {
		const at = 4 * cell
		const end = Math.min(last, (cell + 0.5) / cellsPerPixel - 0.5) | 0
		const bareRed =
			(curve.length / Math.min(gains[at]!, gains[at + 4]!)) | 0
		const bareGreen =
			(curve.length / Math.min(gains[at + 1]!, gains[at + 5]!)) | 0
		const bareBlue =
			(curve.length / Math.min(gains[at + 2]!, gains[at + 6]!)) | 0
		for (; x <= end; x++) {
			const pixel = own[x]!
			const around =
				greenOf(own[x > 0 ? x - 1 : x]!) +
				greenOf(own[x < last ? x + 1 : x]!) +
				greenOf(above[x]!) +
				greenOf(below[x]!)
			const edge = (sharpen * (4 * greenOf(pixel) - around)) | 0
			const red = (pixel & 255) + edge
			const green = greenOf(pixel) + edge
			const blue = ((pixel >> 16) & 255) + edge
			// Most of a page is bare paper, which needs no more arithmetic.
			if (red > bareRed && green > bareGreen && blue > bareBlue) {
				output[x] = WHITE
				continue
			}
			const share = (x + 0.5) * cellsPerPixel + 0.5 - cell
			const r = red * between(gains, at, share)
			const g = green * between(gains, at + 1, share)
			const b = blue * between(gains, at + 2, share)
			output[x] = grey
				? OPAQUE |
					(toned(curve, 0.3 * r + 0.59 * g + 0.11 * b) * 0x010101)
				: OPAQUE |
					(toned(curve, b) << 16) |
					(toned(curve, g) << 8) |
					toned(curve, r)
		}
	}
}

/** Cleans a page in place: the twin of the shader in skia-raster.ts. */
export function cleanPixels(
	{ data, width, height }: ImageData,
	cleaning: Cleaning
) {
	const curve = curveOf(cleaning)
	const rowAt = (y: number) =>
		new Int32Array(data.buffer, 4 * width * Math.min(y, height - 1), width)
	let [above, own] = [rowAt(0).slice(), rowAt(0).slice()]
	for (let y = 0; y < height; y++) {
		;[above, own] = [own, above]
		own.set(rowAt(y))
		const gains = gainsAt(cleaning.paper, (y + 0.5) / height)
		cleanRow(rowAt(y), [above, own, rowAt(y + 1)], gains, curve, cleaning)
	}
}
