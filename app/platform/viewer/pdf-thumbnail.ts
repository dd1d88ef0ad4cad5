import pLimit from 'p-limit'

import { type ByteSource, fromBase64 } from '@/libs/bytes'
import { createEmitter } from '@/utils/emitter'

import type { Thumbnail } from '../imaging/imaging.interface'
import type { ViewerFrameProps } from './viewer.interface'

/** A crafted PDF can draw for ever, and must not hold up the files behind it. */
const PATIENCE_MS = 20_000

type Request = Pick<ViewerFrameProps, 'file' | 'job' | 'onReport'> & {
	id: number
}

const inTurn = pLimit(1)
const changes = createEmitter()
let current: Request | null = null
let lastId = 0

function post(request: Request | null) {
	current = request
	changes.emit()
}

/** A web view lives only in the view tree, so `ThumbnailRenderer` picks these up there. */
export const thumbnailRequests = {
	subscribe: changes.subscribe,
	current: () => current
}

/** Draws the first page inside the viewer's sandbox. Null for a broken PDF, or one with a password. */
export const pdfThumbnail = (file: ByteSource, longSide: number) =>
	inTurn(async () => {
		let timer: ReturnType<typeof setTimeout> | undefined
		const thumbnail = await new Promise<Thumbnail | null>(resolve => {
			timer = setTimeout(() => resolve(null), PATIENCE_MS)
			post({
				id: ++lastId,
				file,
				job: { type: 'thumbnail', long_side: longSide },
				onReport: report =>
					resolve(
						report.type === 'thumbnail'
							? {
									jpeg: fromBase64(report.jpeg),
									pages: report.pages
								}
							: null
					)
			})
		})
		clearTimeout(timer)
		post(null)
		return thumbnail
	})
