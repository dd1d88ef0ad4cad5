import type { Bytes } from '@/libs/bytes'
import { type Quad, type Size, homography, project } from '@/libs/scan/geometry'
import { inPixels } from '@/libs/scan/page-edit'
import type { Raster } from '@/libs/scan/raster.interface'
import { scaleSize } from '@/libs/scan/size'

import { cleanPixels } from './clean-pixels'

type Source = ImageBitmap | OffscreenCanvas

/** A canvas has no perspective. Over a tile this small, an affine map is off by under a pixel. */
const TILE = 64

function whiteSheet({ width, height }: Size) {
	const sheet = new OffscreenCanvas(width, height).getContext('2d', {
		alpha: false,
		willReadFrequently: true
	})
	if (!sheet) throw new Error('The browser gave no canvas')
	sheet.fillStyle = 'white'
	sheet.fillRect(0, 0, width, height)
	return sheet
}

function resized(source: Source, size: Size) {
	const sheet = whiteSheet(size)
	sheet.imageSmoothingQuality = 'high'
	sheet.drawImage(source, 0, 0, size.width, size.height)
	return sheet
}

function flattened(source: Source, corners: Quad, size: Size) {
	const sheet = whiteSheet(size)
	const toSource = homography(inPixels(corners, source))
	const at = (x: number, y: number) =>
		project(toSource, { x: x / size.width, y: y / size.height })
	for (let top = 0; top < size.height; top += TILE)
		for (let left = 0; left < size.width; left += TILE) {
			const [x, y] = [left + TILE / 2, top + TILE / 2]
			const [centre, right, below] = [
				at(x, y),
				at(x + 1, y),
				at(x, y + 1)
			]
			// prettier-ignore
			const fromCentre = new DOMMatrix([
				right.x - centre.x, right.y - centre.y,
				below.x - centre.x, below.y - centre.y,
				centre.x, centre.y
			])
			sheet.save()
			sheet.beginPath()
			sheet.rect(left, top, TILE, TILE)
			sheet.clip()
			sheet.setTransform(fromCentre.translateSelf(-x, -y).invertSelf())
			sheet.drawImage(source, 0, 0)
			sheet.restore()
		}
	return sheet.canvas
}

export function canvasRaster(source: Source): Raster {
	const { width, height } = source
	const sheetAt = (size: Size) =>
		('getContext' in source &&
			size.width === width &&
			size.height === height &&
			source.getContext('2d')) ||
		resized(source, size)
	const pixelsAt = (size: Size) =>
		sheetAt(size).getImageData(0, 0, size.width, size.height)

	return {
		width,
		height,
		pixels: async size => pixelsAt(size),

		async jpeg(size, quality) {
			const { canvas } = sheetAt(size)
			const blob = await canvas.convertToBlob({
				type: 'image/jpeg',
				quality
			})
			return new Uint8Array(await blob.arrayBuffer())
		},

		async flatten(corners, size, scale) {
			const photo =
				scale < 1
					? resized(source, scaleSize(source, scale)).canvas
					: source
			return canvasRaster(flattened(photo, corners, size))
		},

		async clean(cleaning) {
			const pixels = pixelsAt(source)
			cleanPixels(pixels, cleaning)
			sheetAt(source).putImageData(pixels, 0, 0)
		},

		release() {
			if ('close' in source) source.close()
			else source.width = source.height = 0
		}
	}
}

export const decodeImage = async (file: Bytes) =>
	canvasRaster(await createImageBitmap(new Blob([file])))
