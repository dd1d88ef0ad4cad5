import type { Bytes } from '../bytes'
import { DETECTION_SIZE, detectPage } from './detect/detect-page'
import { TONES, type Tone } from './filters'
import type { Size } from './geometry'
import { type PageEdit, firstEdit, flatSize, reorder } from './page-edit'
import { PAPER_SAMPLE_SIZE, findPaper } from './paper/find-paper'
import {
	QUALITIES,
	type Quality,
	THUMBNAIL_SIZE,
	jpegQuality,
	printSize
} from './quality'
import type { Raster } from './raster.interface'
import { shrinkSize } from './size'

export interface Picture extends Size {
	jpeg: Bytes
}

export interface PrintedPage extends Picture {
	thumbnail: Bytes
}

const PREVIEW_QUALITY = 0.8
const LOWEST_QUALITY = 0.2

async function borrow<T>(
	opening: Promise<Raster>,
	work: (raster: Raster) => Promise<T>
) {
	const raster = await opening
	try {
		return await work(raster)
	} finally {
		raster.release()
	}
}

async function compress(page: Raster, quality: number, budget: number) {
	const jpeg = await page.jpeg(page, quality)
	if (jpeg.length <= budget || quality === LOWEST_QUALITY) return jpeg
	const lower = quality * ((0.96 * budget) / jpeg.length) ** 2
	return compress(page, Math.max(LOWEST_QUALITY, lower), budget)
}

async function encode(page: Raster, quality: Quality): Promise<PrintedPage> {
	const { budget } = QUALITIES[quality]
	return {
		width: page.width,
		height: page.height,
		jpeg: await compress(page, jpegQuality(page, quality), budget),
		thumbnail: await page.jpeg(
			shrinkSize(page, THUMBNAIL_SIZE),
			PREVIEW_QUALITY
		)
	}
}

/**
 * The way from an image file to a page, the same on every platform. Each call decodes one photo
 * and lets go of it. `decode` may drop detail beyond `longSide`.
 * `pause` is awaited between stages, to let the screen draw.
 */
export function createDarkroom(
	decode: (file: Bytes, longSide?: number) => Promise<Raster>,
	pause?: () => Promise<void>
) {
	async function clean(page: Raster, tone: Tone) {
		const sample = await page.pixels(shrinkSize(page, PAPER_SAMPLE_SIZE))
		const paper = await findPaper(sample, tone.grey, pause)
		await page.clean({ ...tone, paper })
	}

	function print(photo: Raster, edit: PageEdit, quality: Quality) {
		const full = flatSize(photo, edit)
		const size = printSize(full, quality)
		const corners = reorder(edit.corners, edit.turns)
		// Sampling skips pixels once it shrinks by half or more, so the photo is halved first.
		const scale = 2 ** Math.ceil(Math.log2(size.width / full.width))
		return borrow(photo.flatten(corners, size, scale), async page => {
			if (edit.filter !== 'photo') await clean(page, TONES[edit.filter])
			return encode(page, quality)
		})
	}

	return {
		/** Finds the page in a new photo, and prints it. */
		scan: (file: Bytes, quality: Quality) =>
			borrow(decode(file), async photo => {
				const detection = await detectPage(
					await photo.pixels(shrinkSize(photo, DETECTION_SIZE)),
					pause
				)
				const edit = firstEdit(detection)
				return {
					size: { width: photo.width, height: photo.height },
					detection,
					edit,
					printed: await print(photo, edit, quality)
				}
			}),

		print: (file: Bytes, edit: PageEdit, quality: Quality) =>
			borrow(decode(file), photo => print(photo, edit, quality)),

		/** The whole image, upright and on white, with no side above `longSide`. */
		shrink: (file: Bytes, longSide: number, quality = PREVIEW_QUALITY) =>
			borrow(decode(file, longSide), async (photo): Promise<Picture> => {
				const size = shrinkSize(photo, longSide)
				return { ...size, jpeg: await photo.jpeg(size, quality) }
			})
	}
}

export type Darkroom = ReturnType<typeof createDarkroom>
