export const PDF_TYPE = 'application/pdf'
const UNKNOWN_TYPE = 'application/octet-stream'

/** How much of a file's beginning `sniffType` looks at. */
export const SNIFF_BYTES = 1024

/** Every type that has a preview, by its first bytes read as Latin-1. */
const SIGNATURES: Record<string, RegExp> = {
	'image/jpeg': /^\xff\xd8\xff/,
	'image/png': /^\x89PNG\r\n/,
	'image/gif': /^GIF8[79]a/,
	'image/webp': /^RIFF[^]{4}WEBP/,
	'image/avif': /^[^]{4}ftyp([^]{4}){0,6}avi[fs]/,
	'image/heic': /^[^]{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1)/,
	'image/bmp': /^BM[^]{4}\0{4}/,
	// Readers accept text before the header. An archive that holds a PDF has zero bytes there.
	[PDF_TYPE]: /^[^\0]*%PDF-\d\.\d/
}

/** Null for a file that has no preview. */
export function sniffType(head: Uint8Array): string | null {
	const text = String.fromCharCode(...head.subarray(0, SNIFF_BYTES))
	return (
		Object.entries(SIGNATURES).find(([, mark]) => mark.test(text))?.[0] ??
		null
	)
}

export const hasPreview = (type: string) =>
	Object.keys(SIGNATURES).includes(type)

/** The content decides. The system's word only labels a file that has no preview. */
export const typeOf = (head: Uint8Array, claimed = '') =>
	sniffType(head) ??
	(/^[\w.+-]{1,60}\/[\w.+-]{1,120}$/.test(claimed) && !hasPreview(claimed)
		? claimed
		: UNKNOWN_TYPE)
