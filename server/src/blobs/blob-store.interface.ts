import type { Readable } from 'node:stream'

export interface ByteStream {
	size: number
	stream: Readable
}

export interface BlobStore {
	/** Resolves once the bytes are durable. A failure may leave a part, which `remove` clears. */
	write(key: string, bytes: ByteStream): Promise<void>
	/** Null if there is no such blob. */
	read(key: string): Promise<ByteStream | null>
	/** Succeeds too if there is no such blob. */
	remove(key: string): Promise<void>
	/** Rejects if the store cannot be used. */
	check(): Promise<void>
}
