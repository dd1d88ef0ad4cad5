import type { ByteSource, Bytes } from '@/libs/bytes'

export interface Thumbnail {
	jpeg: Bytes
	/** Only a PDF has a page count. */
	pages?: number
}

export interface Imaging {
	/** A small picture of an image, or of a PDF's first page. Null for a file that has none. */
	thumbnail(file: ByteSource, type: string): Promise<Thumbnail | null>
}
