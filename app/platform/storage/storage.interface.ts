import type { ByteSource, Bytes } from '@/libs/bytes'

/** The one key that the system guards. All other storage is ciphertext. */
export interface DeviceKey {
	/** A non-extractable AES-256-GCM key, made on first use. */
	get(): Promise<CryptoKey>
	forget(): Promise<void>
}

/** Small sealed records by name. A name is any printable ASCII. */
export interface RecordStore {
	/** Resolves to null only for a record that does not exist. A failed read rejects. */
	read(name: string): Promise<Bytes | null>
	names(prefix: string): Promise<string[]>
	/** All or nothing, and on disk when it resolves. Null deletes. Calls apply in order. */
	write(changes: ReadonlyMap<string, Bytes | null>): Promise<void>
	clear(): Promise<void>
}

/** Large sealed files. A name has only letters, digits, dots and hyphens. */
export interface BlobFiles {
	/** The file appears only once it is whole and on disk. Resolves to its size. */
	write(name: string, chunks: AsyncIterable<Bytes>): Promise<number>
	open(name: string): Promise<ByteSource | null>
	list(): Promise<{ name: string; size: number }[]>
	/** A missing file is no error. */
	remove(name: string): Promise<void>
	clear(): Promise<void>
}
