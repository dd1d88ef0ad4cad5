import { type Directory, type File, FileMode } from 'expo-file-system'

import type { ByteSource, Bytes } from '@/libs/bytes'

import { storageFull } from './storage-errors'

export function discard(entry: File | Directory) {
	if (entry.exists) entry.delete()
}

/** Through a handle, because on Android `File.write` does not notice a short write. */
export function append(file: File, bytes: Bytes) {
	const handle = file.open(FileMode.Append)
	try {
		handle.writeBytes(bytes)
	} finally {
		handle.close()
	}
}

function needingRoom(write: () => void) {
	try {
		write()
	} catch (cause) {
		throw storageFull(cause)
	}
}

/** Leaves nothing behind if `chunks` or the disk fails. */
export async function writeChunks(
	file: File,
	chunks: AsyncIterable<Bytes> | Iterable<Bytes>
) {
	try {
		needingRoom(() => file.create({ intermediates: true }))
		for await (const chunk of chunks) needingRoom(() => append(file, chunk))
	} catch (error) {
		discard(file)
		throw error
	}
}

export const sourceOfFile = (file: File): ByteSource => ({
	size: file.size,
	async read(offset, length) {
		// Handles and ciphers are synchronous, so this is the screen's only turn between two chunks.
		await new Promise(resume => setTimeout(resume))
		const handle = file.open(FileMode.ReadOnly)
		try {
			handle.offset = offset
			return handle.readBytes(length)
		} finally {
			handle.close()
		}
	}
})
