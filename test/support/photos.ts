import { resolve } from 'node:path'
import sharp from 'sharp'

import {
	type Quad,
	type Size,
	homography,
	invert,
	project
} from '@/libs/scan/geometry'
import { inPixels } from '@/libs/scan/page-edit'

const FONT = resolve(
	'node_modules/@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf'
)
const WORDS =
	'the tenant shall pay rent of £1,250 on or before 28 February and keep each room in good repair unless agreed otherwise by written notice'.split(
		' '
	)
const DESK = [92, 64, 44]
const LAMP = [0.93, 0.9, 0.82]

export const TWELVE_MEGAPIXELS = { width: 3000, height: 4000 }

/** An A4 sheet as a phone sees it from slightly below, in fractions of a 3:4 photo. */
export const ON_THE_DESK: Quad = [
	{ x: 0.131, y: 0.085 },
	{ x: 0.897, y: 0.1 },
	{ x: 0.917, y: 0.965 },
	{ x: 0.051, y: 0.948 }
]

function seeded(seed: number) {
	return () =>
		(seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32
}

/** An A4 page at 300 dpi, full of text between margins of an inch. */
export async function textSheet(points: number, seed = 1) {
	const random = seeded(seed)
	const word = () => WORDS[Math.floor(random() * WORDS.length)]
	const paragraph = () => Array.from({ length: 90 }, word).join(' ')
	const text = Array.from({ length: 16 }, paragraph).join('.\n\n')
	const ink = await sharp({
		text: {
			text,
			font: `Geist ${points}`,
			fontfile: FONT,
			dpi: 300,
			width: 1880
		}
	})
		.png()
		.toBuffer()
	const { width } = await sharp(ink).metadata()
	return sharp(ink)
		.extract({ left: 0, top: 0, width, height: 2908 })
		.extend({ top: 300, bottom: 300, left: 300, right: 2180 - width })
		.negate()
		.png()
		.toBuffer()
}

/** A JPEG of the sheet on a desk, under a warm lamp, with a shadow and a sensor's noise. */
export async function photograph(
	sheet: Buffer,
	size: Size,
	corners = ON_THE_DESK
) {
	// Enlarged, so that the nearest pixel is near enough.
	const { data: paper, info } = await sharp(sheet)
		.resize(2 * size.width)
		.removeAlpha()
		.toColourspace('srgb')
		.raw()
		.toBuffer({ resolveWithObject: true })
	const toSheet = invert(homography(inPixels(corners, size)))
	const random = seeded(7)
	const pixels = new Uint8ClampedArray(3 * size.width * size.height)
	for (let y = 0, at = 0; y < size.height; y++)
		for (let x = 0; x < size.width; x++) {
			const on = project(toSheet, { x: x + 0.5, y: y + 0.5 })
			const isPaper = on.x >= 0 && on.x < 1 && on.y >= 0 && on.y < 1
			const from =
				3 *
				(Math.floor(on.y * info.height) * info.width +
					Math.floor(on.x * info.width))
			const light =
				0.83 -
				0.17 * Math.tanh(9 * (x / size.width + y / size.height - 1.3))
			const grain = 1 + 0.1 * Math.sin((90 * x + 9 * y) / size.width)
			const noise = 12 * (random() - 0.5)
			for (let channel = 0; channel < 3; channel++)
				pixels[at++] =
					(isPaper
						? paper[from + channel]! * 0.88 + 30
						: DESK[channel]! * grain) *
						LAMP[channel]! *
						light +
					noise
		}
	return sharp(pixels, { raw: { ...size, channels: 3 } })
		.jpeg({ quality: 92 })
		.toBuffer()
}
