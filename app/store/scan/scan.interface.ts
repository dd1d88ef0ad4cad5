import type { BlobRef } from '@/libs/e2ee/blob'
import type { PaperSize } from '@/libs/pdf/layout'
import type { Detection } from '@/libs/scan/detect/detect-page'
import type { Size } from '@/libs/scan/geometry'
import type { PageEdit } from '@/libs/scan/page-edit'
import type { Quality } from '@/libs/scan/quality'

export interface DraftFile extends BlobRef {
	id: string
}

/** A page as it goes into the PDF, with what it was made from. */
export interface Print {
	file: DraftFile
	edit: PageEdit
	quality: Quality
	/** A JPEG in base64. */
	thumbnail: string
}

export interface Adjustment {
	edit: PageEdit
	/** The page was not found for sure, and nobody has looked yet. */
	unchecked: boolean
}

export interface Scan extends Adjustment {
	/** Of the upright photo. */
	size: Size
	detection: Detection
	print: Print
}

export interface DraftPage {
	id: string
	draft: string
	file_name: string
	photo: DraftFile
	/** The page that this one is a retake of, which stays until this one has proved readable. */
	replaces?: string
	/** Missing while the photo waits its turn. */
	scan?: Scan
}

export interface Draft {
	title: string
	page_ids: string[]
}

/** Kept from one PDF to the next. */
export interface PdfSettings {
	/** Null is the usual size where the user lives. */
	paper: PaperSize | null
	quality: Quality
}

/** Where new photos go. */
export type Destination = Pick<DraftPage, 'draft' | 'replaces'>
