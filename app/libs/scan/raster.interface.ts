import type { Bytes } from '../bytes'
import type { Pixels } from './detect/detect-page'
import type { Cleaning } from './filters'
import type { Quad, Size } from './geometry'

/** A decoded picture, upright and on white: a canvas in browsers, Skia on phones. */
export interface Raster extends Size {
	pixels(size: Size): Promise<Pixels>
	/** `quality` runs from 0 to 1. The file holds no camera data. */
	jpeg(size: Size, quality: number): Promise<Bytes>
	/** Shrinks this picture by `scale`, then stretches `corners`, in fractions of it, over a new one. */
	flatten(corners: Quad, size: Size, scale: number): Promise<Raster>
	/** Changes a flattened picture in place. */
	clean(cleaning: Cleaning): Promise<void>
	release(): void
}
