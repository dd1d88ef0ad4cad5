import {
	CHUNK_BYTES,
	type Context,
	LIMITS,
	chunkCount,
	encodeContext,
	sealedSize,
	sha256Schema
} from '@waxfold/protocol'
import { z } from 'zod'

import {
	type ByteSource,
	type Bytes,
	fromBase64,
	joinBytes,
	toBase64,
	toHex
} from '../bytes'
import { createPacer } from '../pacer'
import {
	type CryptoService,
	IV_BYTES,
	KEY_BYTES,
	TAG_BYTES
} from './crypto.service'
import { hashAside } from './hash-aside'
import { IntegrityError, checked } from './integrity'

const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES
/** Chunks that are read at once. */
const BATCH = 8

/** All that is needed to open one blob. */
export const blobRefSchema = z.object({
	key: z.base64(),
	iv: z.base64().length(16),
	/** SHA-256 of the plain chunks' SHA-256s. */
	hash: sha256Schema,
	size: z.int().nonnegative().max(LIMITS.fileBytes)
})

export type BlobRef = z.infer<typeof blobRefSchema>

export interface BlobName {
	part: 'blob' | 'thumbnail'
	documentId: string
	versionId: string
}

const hashOf = async (crypto: CryptoService, hashes: Bytes[]) =>
	toHex(await crypto.sha256(joinBytes(hashes)))

/** What sealing and opening share: the key, and each chunk's IV and context. */
async function chunking(
	crypto: CryptoService,
	{ part, documentId, versionId }: BlobName,
	ref: Omit<BlobRef, 'hash'>
) {
	const count = chunkCount(ref.size)
	const iv = fromBase64(ref.iv)
	const context: Context = [part, documentId, versionId]
	const more = encodeContext([...context, 'more'])
	const last = encodeContext([...context, 'last'])
	const pause = createPacer()

	return {
		key: await checked(part, () => crypto.aesKey(fromBase64(ref.key))),
		contextOf: (index: number) => (index === count - 1 ? last : more),

		/** The index is XORed, big-endian, into the last four bytes. */
		ivOf(index: number) {
			const own = iv.slice()
			const view = new DataView(own.buffer)
			view.setUint32(IV_BYTES - 4, view.getUint32(IV_BYTES - 4) ^ index)
			return own
		},

		async *map<T>(
			source: ByteSource,
			step: number,
			work: (chunk: Bytes, index: number) => Promise<T>
		) {
			for (let first = 0; first < count; first += BATCH) {
				const offset = first * step
				const bytes = await source.read(offset, BATCH * step)
				if (
					bytes.length !==
					Math.min(BATCH * step, source.size - offset)
				)
					throw new Error('the file changed while it was being read')
				for (let at = 0; at < Math.min(BATCH, count - first); at++) {
					yield await work(
						bytes.subarray(at * step, (at + 1) * step),
						first + at
					)
					await pause()
				}
			}
		}
	}
}

/** Seals a file under a fresh key, and hands the sealed chunks to `store` as they come. */
export async function sealBlob(
	crypto: CryptoService,
	name: BlobName,
	file: ByteSource,
	store: (chunks: AsyncIterable<Bytes>) => Promise<unknown>
): Promise<BlobRef> {
	const ref = {
		key: toBase64(crypto.random(KEY_BYTES)),
		iv: toBase64(crypto.random(IV_BYTES)),
		size: file.size
	}
	const blob = await chunking(crypto, name, ref)
	const hashes: Bytes[] = []
	await store(
		blob.map(file, CHUNK_BYTES, async (plain, index) => {
			const [sealed, hash] = await Promise.all([
				crypto.aesEncrypt(
					blob.key,
					blob.ivOf(index),
					blob.contextOf(index),
					plain
				),
				crypto.sha256(plain)
			])
			hashes.push(hash)
			return sealed
		})
	)
	return { ...ref, hash: await hashOf(crypto, hashes) }
}

/**
 * Resolves to the plain chunks, and only once every tag and the hash have been
 * checked. Joining them would take as long again, and twice the memory.
 */
export async function openChunks(
	crypto: CryptoService,
	name: BlobName,
	ref: BlobRef,
	sealed: ByteSource
): Promise<Bytes[]> {
	if (sealed.size !== sealedSize(ref.size))
		throw new IntegrityError('The blob has the wrong size')
	const blob = await chunking(crypto, name, ref)
	const opened = blob.map(sealed, SEALED_CHUNK_BYTES, (chunk, index) =>
		checked(name.part, () =>
			crypto.aesDecrypt(
				blob.key,
				blob.ivOf(index),
				blob.contextOf(index),
				chunk
			)
		)
	)
	const hashing = []
	for await (const plain of opened) hashing.push(hashAside(crypto, plain))
	const hashed = await Promise.all(hashing)
	const hashes = hashed.map(({ hash }) => hash)
	if ((await hashOf(crypto, hashes)) !== ref.hash)
		throw new IntegrityError('The blob has the wrong hash')
	return hashed.map(({ chunk }) => chunk)
}

export const openBlob = (...blob: Parameters<typeof openChunks>) =>
	openChunks(...blob).then(joinBytes)

export const sourceOfChunks = (chunks: Bytes[]): ByteSource => ({
	size: chunks.reduce((sum, chunk) => sum + chunk.length, 0),
	read: async (offset, length) =>
		joinBytes(
			chunks.map((chunk, index) => {
				const start = offset - index * CHUNK_BYTES
				return chunk.subarray(
					Math.max(0, start),
					Math.max(0, start + length)
				)
			})
		)
})
