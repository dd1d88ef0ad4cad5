import * as skia from '@shopify/react-native-skia'

import { createPacer } from '@/libs/pacer'
import { createDarkroom } from '@/libs/scan/darkroom'

import { createSkiaDecoder } from './skia-raster'
import { uprightCopy } from './upright-copy'

const pause = createPacer()
const decode = createSkiaDecoder(skia, pause)

export const darkroom = createDarkroom(
	async (file, longSide) => decode(await uprightCopy(file, longSide)),
	pause
)
