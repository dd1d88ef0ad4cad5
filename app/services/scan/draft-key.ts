/** What a PDF is being made for. With neither field, it is a new document. */
export interface PdfTarget {
	/** The document that it becomes a version of. */
	documentId?: string
	/** Whether that version is only the new pages, or the current PDF followed by them. */
	mode?: 'replace' | 'append'
	/** Names the thread or request line that waits for the document. */
	purpose?: string
}

const VERSION = 'version:'

/** Each target has a draft of its own, so that pages never end up in the wrong place. */
export const draftKey = ({ documentId, purpose }: PdfTarget) =>
	documentId ? VERSION + documentId : purpose ? `for:${purpose}` : 'new'

export const documentOfDraft = (key: string) =>
	key.startsWith(VERSION) ? key.slice(VERSION.length) : null
