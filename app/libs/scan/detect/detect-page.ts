import { type Quad, type Size, rectQuad } from '../geometry'

/** The long side, in pixels, to which a photo is shrunk for detection. */
export const DETECTION_SIZE = 256

export interface Pixels extends Size {
	/** RGBA, row by row, opaque. */
	data: Uint8Array | Uint8ClampedArray
}

export interface Detection {
	/** The best guess, whatever the verdict, in fractions of the width and height. */
	corners: Quad
	/** Only `sure` is safe to crop unasked. `whole` is a screenshot or a finished scan. */
	verdict: 'sure' | 'unsure' | 'whole'
}

/** Finds the page in a photo. `pause` is awaited between stages, to let the screen draw. */
export async function detectPage(
	_pixels: Pixels,
	pause?: () => Promise<void>
): Promise<Detection> {
	await pause?.()
	return { corners: rectQuad({ width: 1, height: 1 }), verdict: 'unsure' }
}
