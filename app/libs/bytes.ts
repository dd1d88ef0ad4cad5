import { base64, hex } from '@scure/base'

export type Bytes = Uint8Array<ArrayBuffer>

/** A file that is read in parts, so that it need not fit in memory. */
export interface ByteSource {
	size: number
	/** Returns fewer bytes only at the end of the file. */
	read(offset: number, length: number): Promise<Bytes>
}

const encoder = new TextEncoder()
const decoder = new TextDecoder()

export const toUtf8 = (text: string): Bytes => encoder.encode(text)
export const fromUtf8 = (bytes: Bytes) => decoder.decode(bytes)
export const toBase64 = (bytes: Bytes) => base64.encode(bytes)
export const fromBase64 = (text: string) => base64.decode(text) as Bytes
export const toHex = (bytes: Bytes) => hex.encode(bytes)
export const fromHex = (text: string) => hex.decode(text) as Bytes
export const toJsonBytes = (value: unknown) => toUtf8(JSON.stringify(value))

export function joinBytes(parts: readonly Uint8Array[]): Bytes {
	const whole = new Uint8Array(
		parts.reduce((sum, part) => sum + part.length, 0)
	)
	let offset = 0
	for (const part of parts) {
		whole.set(part, offset)
		offset += part.length
	}
	return whole
}

export const sourceOf = (bytes: Bytes): ByteSource => ({
	size: bytes.length,
	read: async (offset, length) => bytes.subarray(offset, offset + length)
})
