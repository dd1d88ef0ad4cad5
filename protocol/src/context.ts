export const FORMAT_VERSION = 1

/** A purpose, then the ids that the protected bytes belong to. */
export type Context = readonly [purpose: string, ...ids: (string | number)[]]

const LENGTH_BYTES = 2
const encoder = new TextEncoder()

/**
 * One byte of field count, then each field as a 16-bit big-endian length and
 * its UTF-8 text. No encoded context is the beginning of another.
 */
export function encodeContext(context: Context): Uint8Array<ArrayBuffer> {
	const fields = ['waxfold', FORMAT_VERSION, ...context].map(field =>
		encoder.encode(String(field))
	)
	const bytes = new Uint8Array(
		fields.reduce((size, field) => size + LENGTH_BYTES + field.length, 1)
	)
	const view = new DataView(bytes.buffer)
	view.setUint8(0, fields.length)
	let offset = 1
	for (const field of fields) {
		if (field.length > 0xffff)
			throw new RangeError('Context field too long')
		view.setUint16(offset, field.length)
		bytes.set(field, offset + LENGTH_BYTES)
		offset += LENGTH_BYTES + field.length
	}
	return bytes
}
