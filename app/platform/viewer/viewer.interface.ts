import type { Ref } from 'react'

import type { ByteSource, Bytes } from '@/libs/bytes'

import type { ViewerReport } from './viewer.schema'

export type ZoomStep = 'in' | 'out' | 'fit'

/** What the viewer page does with the file once it has every chunk. */
export type ViewerJob =
	| { type: 'show'; title: string; watermark?: string }
	| { type: 'thumbnail'; long_side: number }

export type ViewerCommand =
	| ViewerJob
	/** Base64 on phones, whose bridge carries only text. */
	| { type: 'chunk'; bytes: Bytes | string }
	| { type: 'password'; password: string }
	| { type: 'zoom'; step: ZoomStep }

export interface ViewerHandle {
	send(command: ViewerCommand): void
}

/** A frame does one job on one file. Give it a new key for another. */
export interface ViewerFrameProps {
	title: string
	file: ByteSource
	job: ViewerJob
	onReport(report: ViewerReport): void
	ref?: Ref<ViewerHandle>
}
