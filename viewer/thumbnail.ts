import { openPdf } from './pdf-document'

const QUALITY = 0.8

export async function drawThumbnail(file: Blob, longSide: number) {
	const pdf = await openPdf(file)
	const page = await pdf.getPage(1)
	const { width, height } = page.getViewport({ scale: 1 })
	const viewport = page.getViewport({
		scale: longSide / Math.max(width, height)
	})
	const canvas = document.createElement('canvas')
	canvas.width = Math.max(1, Math.round(viewport.width))
	canvas.height = Math.max(1, Math.round(viewport.height))
	// Drawing for display waits for animation frames, which a hidden frame never gets.
	await page.render({ canvas, viewport, intent: 'print' }).promise
	const address = canvas.toDataURL('image/jpeg', QUALITY)
	return {
		jpeg: address.slice(address.indexOf(',') + 1),
		pages: pdf.numPages
	}
}
