import type { ByteSource, Bytes } from '@/libs/bytes'
import type { PaperSize } from '@/libs/pdf/layout'
import type { Darkroom } from '@/libs/scan/darkroom'

import type { PickedFile } from '../files/files.interface'

export interface Thumbnail {
	jpeg: Bytes
	/** Only a PDF has a page count. */
	pages?: number
}

export interface Webcam {
	capture(): Promise<PickedFile>
	close(): void
}

/** Either method rejects with `CameraDenied` without the user's permission. */
type Camera =
	/** The phone's own camera screen. No photo means that the user cancelled. */
	| { kind: 'system'; take(): Promise<PickedFile[]> }
	/** A browser's camera, which plays in `video` until it is closed or `onLost` is called. */
	| {
			kind: 'live'
			open(video: HTMLVideoElement, onLost: () => void): Promise<Webcam>
	  }

export interface PhotoSources {
	camera: Camera
	/** In the order in which they were chosen. None means that the user cancelled. */
	pickPhotos(options: { multiple: boolean }): Promise<PickedFile[]>
	/** What the camera or the library returned after the system had closed the app behind it. */
	recoverPhotos(): Promise<PickedFile[]>
}

export interface Developer extends Darkroom {
	/** How many photos it works on at once. Further calls wait. */
	lanes: number
	/**
	 * Refuses a file that is no image, or too large a one, before anything decodes it.
	 * `scan` and `print` take what it returns.
	 */
	admit(file: Bytes): Promise<Bytes>
	/** Deletes the plain copies that pickers and decoders left behind. */
	sweep(): Promise<void>
}

export interface Imaging extends PhotoSources, Developer {
	/** The usual one where the user lives. */
	paperSize(): PaperSize
	/** A small picture of an image, or of a PDF's first page. Null for a file that has none. */
	thumbnail(file: ByteSource, type: string): Promise<Thumbnail | null>
}
