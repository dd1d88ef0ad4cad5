import {
	AnnotationEditorType,
	AnnotationMode,
	type PDFDocumentProxy,
	PixelsPerInch
} from 'pdfjs-dist/legacy/build/pdf.mjs'
import {
	EventBus,
	PDFLinkService,
	PDFViewer
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs'

import { type Surface, room, sheet, stage } from './stage'

/** On a very wide screen, a page that filled it would be hard to read. */
const WIDEST_PX = 1000
/** Beyond this, pdf.js sharpens only the part in view. iOS allows no larger canvas. */
const CANVAS_PIXELS = 5_242_880
const PAGE_POINTS = 600
const REDRAW_AFTER_MS = 150
/** pdf.js appends an icon's file name, which here lands in the fragment. */
const NOTE_ICON =
	'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="M2 3h20v14H9l-7 5z" fill="gold" stroke="olive"/></svg>#'

interface Drawn {
	source: { div: HTMLElement; canvas: HTMLElement | null }
	pageNumber: number
	isDetailView: boolean
	error: unknown
}

function describePage({ source, pageNumber, isDetailView, error }: Drawn) {
	if (isDetailView) return
	source.canvas?.setAttribute('role', 'img')
	source.canvas?.setAttribute('aria-label', `Page ${pageNumber}`)
	source.div.classList.toggle('undrawn', Boolean(error))
}

/**
 * A scan's pages can differ tenfold in size, and pdf.js has one scale for all.
 * So each page is given the unit of length that makes it `PAGE_POINTS` wide.
 */
function evenOutWidths(pdf: PDFDocumentProxy) {
	const getPage = pdf.getPage.bind(pdf)
	pdf.getPage = async number => {
		const page = await getPage(number)
		const width = page.getViewport({ scale: 1 }).width / page.userUnit
		return Object.defineProperty(page, 'userUnit', {
			value: PAGE_POINTS / width,
			configurable: true
		})
	}
}

/** pdf.js draws pages as they come into view, and releases all but the nearest ten. */
export async function showPdf(
	pdf: PDFDocumentProxy,
	onPageChange: () => void
): Promise<Surface> {
	evenOutWidths(pdf)
	await pdf.getPage(1)
	sheet.className = 'pdfViewer'
	const eventBus = new EventBus()
	const linkService = new PDFLinkService({
		eventBus,
		ignoreDestinationZoom: true
	})
	linkService.externalLinkEnabled = false
	const viewer = new PDFViewer({
		container: stage,
		eventBus,
		linkService,
		annotationMode: AnnotationMode.ENABLE,
		annotationEditorMode: AnnotationEditorType.DISABLE,
		enableAutoLinking: false,
		imageResourcesPath: NOTE_ICON,
		maxCanvasPixels: CANVAS_PIXELS,
		removePageBorders: true
	})
	linkService.setViewer(viewer)
	linkService.setDocument(pdf)
	viewer.setDocument(pdf)
	eventBus.on('pagerendered', describePage)
	await new Promise(ready => eventBus.on('pagesinit', ready))
	eventBus.on('pagechanging', onPageChange)

	return {
		pages: pdf.numPages,
		page: () => viewer.currentPageNumber,
		zoomTo(zoom, origin) {
			const width = zoom * Math.min(room().width, WIDEST_PX)
			const scale = width / PAGE_POINTS / PixelsPerInch.PDF_TO_CSS_UNITS
			if (origin)
				return viewer.updateScale({
					scaleFactor: scale / viewer.currentScale,
					origin,
					drawingDelay: REDRAW_AFTER_MS
				})
			// pdf.js would scroll the margin above the first page away.
			const atTop = stage.scrollTop === 0
			viewer.currentScale = scale
			if (atTop) stage.scrollTop = 0
		}
	}
}
