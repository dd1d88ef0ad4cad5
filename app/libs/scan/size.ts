import type { Size } from './geometry'

export const scaleSize = ({ width, height }: Size, scale: number): Size => ({
	width: Math.max(1, Math.round(width * scale)),
	height: Math.max(1, Math.round(height * scale))
})

/** The scale at which `size` just fits into `frame`. */
export const scaleToFit = (size: Size, frame: Size) =>
	Math.min(frame.width / size.width, frame.height / size.height)

/** Never enlarges. */
export const shrinkSize = (size: Size, longSide: number) =>
	scaleSize(size, Math.min(1, longSide / Math.max(size.width, size.height)))

export const pixelCount = ({ width, height }: Size) => width * height
