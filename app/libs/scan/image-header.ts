import { LIMITS } from '@waxfold/protocol'
import { imageDimensionsFromData } from 'image-dimensions'

import { UserError } from '@/utils/user-error'

import type { Bytes } from '../bytes'
import { pixelCount } from './size'

/** An image's format and size by its content, whatever its name says. Refuses what is unsafe to decode. */
export function readImageHeader(file: Bytes) {
	const header = imageDimensionsFromData(file)
	if (!header)
		throw new UserError(
			'It is not a JPEG, PNG, HEIC, WebP, AVIF or GIF image.'
		)
	if (pixelCount(header) > LIMITS.imagePixels)
		throw new UserError(
			`It has more than ${LIMITS.imagePixels / 1e6} megapixels.`
		)
	return header
}
