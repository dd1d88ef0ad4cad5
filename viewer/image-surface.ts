import { type Surface, room, sheet, stage } from './stage'

/** An icon is enlarged no further than this to fit. */
const LARGEST_FIT = 4

/** The blob has no type, so the browser goes by its bytes, which it never takes for SVG. */
export async function showImage(file: Blob, title: string): Promise<Surface> {
	const image = new Image()
	image.alt = title
	image.draggable = false
	image.decoding = 'sync'
	await new Promise((loaded, failed) => {
		image.onload = loaded
		image.onerror = failed
		image.src = URL.createObjectURL(file)
	})
	URL.revokeObjectURL(image.src)
	sheet.className = 'picture'
	sheet.append(image)

	return {
		pages: 1,
		page: () => 1,
		zoomTo(zoom, [x, y] = [0, 0]) {
			const { width, height } = room()
			const fit = Math.min(
				width / image.naturalWidth,
				height / image.naturalHeight,
				LARGEST_FIT
			)
			const before = image.getBoundingClientRect()
			image.style.width = `${Math.floor(zoom * fit * image.naturalWidth)}px`
			const after = image.getBoundingClientRect()
			const growth = after.width / before.width
			stage.scrollBy(
				after.left + (x - before.left) * growth - x,
				after.top + (y - before.top) * growth - y
			)
		}
	}
}
