import { fromBase64 } from '@/libs/bytes'
import { PDF_TYPE, SNIFF_BYTES, sniffType } from '@/libs/file-type'
import type { ViewerJob } from '@/platform/viewer/viewer.interface'

import { onCommand, report } from './bridge'
import { showImage } from './image-surface'
import { openPdf } from './pdf-document'
import { showPdf } from './pdf-surface'
import { type Point, type Surface, room, stage } from './stage'
import { drawThumbnail } from './thumbnail'
import { makeViewOnly } from './view-only'
import { createZoom } from './zoom'

const chunks: Blob[] = []
const zoom = createZoom(layOut)
let surface: Surface | undefined
let givePassword: ((password: string) => void) | undefined

function reportPlace() {
	if (!surface) return
	const { page, pages } = surface
	report({ type: 'shown', page: page(), pages, zoom: zoom.level() })
}

function layOut(origin?: Point) {
	// A screen that lies under another has no size.
	if (room().width > 0) surface?.zoomTo(zoom.level(), origin)
	reportPlace()
}

const askPassword = (wrong: boolean) =>
	new Promise<string>(resolve => {
		givePassword = resolve
		report({ type: 'password', wrong })
	})

async function run(job: ViewerJob) {
	const file = new Blob(chunks.splice(0))
	if (job.type === 'thumbnail')
		return report({
			type: 'thumbnail',
			...(await drawThumbnail(file, job.long_side))
		})

	const head = new Uint8Array(await file.slice(0, SNIFF_BYTES).arrayBuffer())
	surface =
		sniffType(head) === PDF_TYPE
			? await showPdf(await openPdf(file, askPassword), reportPlace)
			: await showImage(file, job.title)
	if (job.watermark) makeViewOnly(job.watermark)
	stage.ariaLabel = job.title
	stage.tabIndex = 0
	layOut()
	window.addEventListener('resize', () => layOut())
}

onCommand(command => {
	switch (command.type) {
		case 'chunk': {
			const { bytes } = command
			chunks.push(
				new Blob([
					typeof bytes === 'string' ? fromBase64(bytes) : bytes
				])
			)
			return report({ type: 'next' })
		}
		case 'password':
			return givePassword?.(command.password)
		case 'zoom':
			return zoom.step(command.step)
		default:
			run(command).catch(() => report({ type: 'broken' }))
	}
})
report({ type: 'next' })
