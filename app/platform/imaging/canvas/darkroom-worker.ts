import { expose } from 'comlink'

import { createDarkroom } from '@/libs/scan/darkroom'

import { decodeImage } from './canvas-raster'

expose(createDarkroom(decodeImage))
