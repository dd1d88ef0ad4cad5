import { File, Paths } from 'expo-file-system'
import {
	ImageManipulator,
	type ImageManipulatorContext,
	SaveFormat
} from 'expo-image-manipulator'

import type { Bytes } from '@/libs/bytes'
import { readImageHeader } from '@/libs/scan/image-header'
import { COPY_QUALITY } from '@/libs/scan/quality'
import { scaleSize } from '@/libs/scan/size'

/** Enough for 300 dpi on most of A4. A photo of twice this is halved. */
const WORKING_SIZE = 2800
const OPAQUE_TYPES = ['jpeg', 'heic']

/** Android skips pixels when it shrinks by more than half, so this goes in halves. */
async function renderHalved(
	context: ImageManipulatorContext,
	longSide: number
) {
	const whole = await context.renderAsync()
	let size = { width: whole.width, height: whole.height }
	whole.release()
	while (Math.max(size.width, size.height) >= 2 * longSide) {
		size = scaleSize(size, 0.5)
		context.resize(size)
	}
	return context.renderAsync()
}

/**
 * The system reads every format and its orientation, off the JavaScript thread, but only from
 * a file and into a file. Both lie in a folder that is swept, and are deleted at once.
 */
export async function uprightCopy(file: Bytes, longSide = WORKING_SIZE) {
	const { type } = readImageHeader(file)
	const format = OPAQUE_TYPES.includes(type)
		? SaveFormat.JPEG
		: SaveFormat.PNG
	const original = new File(Paths.cache, 'ImageManipulator', `photo.${type}`)
	original.create({ intermediates: true, overwrite: true })
	original.write(file)
	const context = ImageManipulator.manipulate(original.uri)
	const image = await renderHalved(context, longSide).finally(() => {
		context.release()
		original.delete()
	})
	const { uri } = await image
		.saveAsync({ format, compress: COPY_QUALITY })
		.finally(() => image.release())
	const upright = new File(uri)
	return upright.bytes().finally(() => upright.delete())
}
