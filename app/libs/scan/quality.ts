import type { Size } from './geometry'
import { pixelCount, scaleSize } from './size'

/** The long side of every thumbnail, in pixels. */
export const THUMBNAIL_SIZE = 240
/** The JPEG quality of a working copy, which must look like its original. */
export const COPY_QUALITY = 0.95

const A4_SQUARE_INCHES = 8.27 * 11.69
const GENTLEST_JPEG = 0.9

/**
 * `dpi` is for a page of A4's area. A page above `budget` bytes is compressed harder, so that
 * 200 small pages fit into one document, and 20 standard ones into 8 MB.
 */
export const QUALITIES = {
	small: { dpi: 120, jpeg: 0.45, budget: 240_000 },
	standard: { dpi: 170, jpeg: 0.55, budget: 390_000 },
	high: { dpi: 300, jpeg: 0.85, budget: 2_000_000 }
}

export type Quality = keyof typeof QUALITIES

/** A page's pixels as a share of those that the quality allows. */
const fullness = (page: Size, quality: Quality) =>
	pixelCount(page) / (A4_SQUARE_INCHES * QUALITIES[quality].dpi ** 2)

/** Never enlarges. */
export const printSize = (flat: Size, quality: Quality) =>
	scaleSize(flat, Math.min(1, fullness(flat, quality) ** -0.5))

/** A page of few pixels, such as a webcam's, has no detail to spare and is compressed less. */
export function jpegQuality(page: Size, quality: Quality) {
	const share = Math.min(1, fullness(page, quality))
	return share * QUALITIES[quality].jpeg + (1 - share) * GENTLEST_JPEG
}

const weight = (flat: Size, quality: Quality) =>
	pixelCount(printSize(flat, quality)) ** 0.75 /
	(1 - jpegQuality(flat, quality)) ** 0.45

/** What a page would weigh at `quality`, from what it weighs at another. */
export const estimateBytes = (
	flat: Size,
	known: { quality: Quality; bytes: number },
	quality: Quality
) =>
	quality === known.quality
		? known.bytes
		: Math.min(
				QUALITIES[quality].budget,
				(known.bytes * weight(flat, quality)) /
					weight(flat, known.quality)
			)
