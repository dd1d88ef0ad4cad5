import type { ByteSource, Bytes } from '@/libs/bytes'

import type { Subscribe } from '../subscribe.interface'

export interface PickedFile extends ByteSource {
	name: string
	/** The system's word for the MIME type, which may be empty or wrong. */
	type: string
	/** Deletes any plain copy that picking made. Never the original. */
	release(): Promise<void>
}

export interface FileBatch {
	files: PickedFile[]
	/** One sentence for each item that could not be read, naming it. */
	problems: string[]
}

export interface FilePicker {
	/** An empty batch means that the user cancelled. */
	pick(options: { multiple: boolean }): Promise<FileBatch>
	/** Deletes the plain copies that pickers and exports left behind. */
	sweep(): Promise<void>
}

/** Files from the share sheet on phones, and drops and pastes in browsers. */
export interface IncomingFiles {
	/** Hands over what is waiting, once, also if it came while the app was closed. */
	take(): Promise<FileBatch>
	onArrive: Subscribe
	/** Whether files are being dragged over the window. */
	onHover: Subscribe<boolean>
}

export interface FileExporter {
	/** Opens the share sheet, or saves a download. If `chunks` throws, nothing is handed out. */
	save(file: {
		name: string
		type: string
		chunks: AsyncIterable<Bytes> | Iterable<Bytes>
	}): Promise<void>
}
