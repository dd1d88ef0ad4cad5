import { useImperativeHandle, useRef } from 'react'

import type { ViewerFrameProps, ViewerHandle } from './viewer.interface'
import { viewerReportSchema } from './viewer.schema'

const CHUNK_BYTES = 512 * 1024

/** Hands the page each chunk as it asks, and then its job. Returns the listener for its messages. */
export function useViewerLink(
	{ file, job, onReport, ref }: ViewerFrameProps,
	send: ViewerHandle['send']
) {
	const sent = useRef(0)
	useImperativeHandle(ref, () => ({ send }))

	async function feed() {
		const offset = sent.current
		if (offset >= file.size) {
			// A page that is loaded again asks from the start.
			sent.current = 0
			return send(job)
		}
		sent.current += CHUNK_BYTES
		// A copy, because a view would take its whole buffer along.
		const bytes = (await file.read(offset, CHUNK_BYTES)).slice()
		send({ type: 'chunk', bytes })
	}

	return (message: unknown) => {
		const report = viewerReportSchema.safeParse(message).data
		if (report?.type === 'next')
			feed().catch(() => onReport({ type: 'stopped' }))
		else if (report) onReport(report)
	}
}
