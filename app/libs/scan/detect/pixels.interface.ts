import type { Size } from '../geometry'

export interface Pixels extends Size {
	/** RGBA, row by row, opaque. */
	data: Uint8Array | Uint8ClampedArray
}
