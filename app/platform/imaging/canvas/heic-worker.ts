import { expose } from 'comlink'
import libheif from 'libheif-js/wasm-bundle'

import type { Bytes } from '@/libs/bytes'
import { COPY_QUALITY } from '@/libs/scan/quality'

import { canvasRaster } from './canvas-raster'

async function heicToJpeg(file: Bytes) {
	const images = new libheif.HeifDecoder().decode(file)
	const image = images.find(each => each.is_primary())
	const pixels =
		image &&
		(await new Promise<ImageData | null>(resolve =>
			image.display(
				new ImageData(image.get_width(), image.get_height()),
				resolve
			)
		))
	if (!pixels) throw new Error('libheif could not decode the file')
	const raster = canvasRaster(await createImageBitmap(pixels))
	return raster.jpeg(raster, COPY_QUALITY)
}

export type HeicToJpeg = typeof heicToJpeg

expose(heicToJpeg)
