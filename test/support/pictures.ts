import { PDFDict, PDFDocument, PDFName } from 'pdf-lib'
import sharp from 'sharp'

const PAINTS = {
	red: [220, 30, 30],
	green: [30, 170, 60],
	blue: [30, 60, 220],
	yellow: [240, 220, 30],
	white: [255, 255, 255],
	black: [0, 0, 0]
}

const box = (paint, x, y, width, height) =>
	`<rect fill="rgb(${PAINTS[paint]})" x="${x}%" y="${y}%" width="${width}%" height="${height}%"/>`

const drawing = (width, height, boxes) =>
	sharp(
		Buffer.from(
			`<svg width="${width}" height="${height}">${boxes.join('')}</svg>`
		)
	)

/** In reading order. */
export const UPRIGHT = ['red', 'green', 'blue', 'yellow']

/** Four coloured quarters, which show any turn or mirroring. A null quarter is transparent. */
export const quarters = (paints = UPRIGHT, width = 480, height = 320) =>
	drawing(
		width,
		height,
		paints.map((paint, at) =>
			paint ? box(paint, 50 * (at % 2), 50 * (at >> 1), 50, 50) : ''
		)
	)

/** A white A4 sheet with a patch in the middle of each quarter. */
export const patchSheet = (paints = UPRIGHT) =>
	drawing(840, 1188, [
		box('white', 0, 0, 100, 100),
		...paints.map((paint, at) =>
			box(paint, 15 + 50 * (at % 2), 18 + 50 * (at >> 1), 20, 14)
		)
	])
		.png()
		.toBuffer()

/** The name of the paint at a place given in fractions, or its numbers if it is near none. */
export async function paintAt(image, x, y) {
	const { width, height } = await sharp(image).metadata()
	const pixel = await sharp(image)
		.extract({
			left: Math.floor(x * width),
			top: Math.floor(y * height),
			width: 1,
			height: 1
		})
		.toColourspace('srgb')
		.raw()
		.toBuffer()
	const isNear = name =>
		PAINTS[name].every(
			(value, channel) =>
				Math.abs(value - pixel[channel]) <= (name === 'white' ? 6 : 60)
		)
	return Object.keys(PAINTS).find(isNear) ?? pixel.join()
}

export const quartersOf = image =>
	Promise.all(
		[0, 1, 2, 3].map(at =>
			paintAt(image, 0.25 + (at % 2) / 2, 0.25 + (at >> 1) / 2)
		)
	)

/** The mean difference of two images, per channel and out of 255, once both have this width. */
export async function difference(first, second, width = 400) {
	const { data, info } = await sharp(first)
		.resize(width)
		.removeAlpha()
		.toColourspace('srgb')
		.raw()
		.toBuffer({ resolveWithObject: true })
	const other = await sharp(second)
		.resize(width, info.height, { fit: 'fill' })
		.removeAlpha()
		.toColourspace('srgb')
		.raw()
		.toBuffer()
	return (
		data.reduce((sum, value, at) => sum + Math.abs(value - other[at]), 0) /
		data.length
	)
}

/** Each page's size in points, and its first image as it is stored. */
export async function pagesOf(bytes) {
	const pdf = await PDFDocument.load(bytes)
	return pdf.getPages().map(page => {
		const [image] =
			page.node
				.Resources()
				.lookupMaybe(PDFName.of('XObject'), PDFDict)
				?.values() ?? []
		return {
			points: [page.getWidth(), page.getHeight()],
			jpeg: image && Buffer.from(pdf.context.lookup(image).getContents())
		}
	})
}

export async function typedPdf(...pages) {
	const pdf = await PDFDocument.create()
	for (const words of pages)
		pdf.addPage([300, 400]).drawText(words, { x: 20, y: 200 })
	return pdf.save()
}
