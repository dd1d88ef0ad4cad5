import { sql } from 'drizzle-orm'
import { type Hash, createHash, randomUUID } from 'node:crypto'
import { Readable } from 'node:stream'

import {
	type Database,
	type Queries,
	type Transaction,
	transact
} from '../db/database'
import type { Log } from '../log'
import { Refusal } from '../refusal'
import type { Settings } from '../settings'
import type { BlobStore, ByteStream } from './blob-store.interface'
import * as ledger from './blobs.repository'

export const MEGABYTE = 1024 * 1024
const REMOVALS_AT_ONCE = 32

/** Leaves the request open if the store fails, so that it can still be answered. */
async function* hashing(request: Readable, hash: Hash) {
	for await (const chunk of request.iterator({ destroyOnReturn: false })) {
		hash.update(chunk as Buffer)
		yield chunk as Buffer
	}
}

function storeFailed(cause: unknown): never {
	throw new Refusal(
		'unavailable',
		'The server’s file storage is full or out of reach. Try again later.',
		{ cause }
	)
}

/** The blob store, with the ledger that gives it quotas and clears what nothing uses. */
export function createStorage(
	{ QUOTA_MB }: Settings,
	db: Database,
	store: BlobStore,
	log: Log
) {
	const quotaBytes = QUOTA_MB ? Math.round(QUOTA_MB * MEGABYTE) : null

	const usedBytes = async (ownerId: string, from: Queries = db) =>
		(await ledger.usageOf(from, ownerId))[0]?.bytes ?? 0

	async function requireRoom(from: Queries, ownerId: string, size: number) {
		if (quotaBytes && (await usedBytes(ownerId, from)) + size > quotaBytes)
			throw new Refusal(
				'over_quota',
				`This file does not fit in your ${QUOTA_MB} MB of storage. Delete some documents, then retry.`
			)
	}

	/** What it cannot remove now stays in the ledger for the next sweep. */
	async function remove(doomed: string[] | Promise<string[]>) {
		try {
			const keys = await doomed
			for (let at = 0; at < keys.length; at += REMOVALS_AT_ONCE) {
				const batch = keys.slice(at, at + REMOVALS_AT_ONCE)
				await Promise.all(batch.map(store.remove))
				await ledger.forgetBlobs(db, batch)
			}
		} catch (err) {
			log.warn({ err }, 'Could not remove a blob yet')
		}
	}

	async function write(key: string, ownerId: string, upload: ByteStream) {
		const hash = createHash('sha256')
		const stream = Readable.from(hashing(upload.stream, hash), {
			objectMode: false
		})
		await store.write(key, { size: upload.size, stream }).catch(storeFailed)
		const sha256 = hash.digest('hex')
		await transact(db, async tx => {
			// Uploads that each fitted when they began may not fit together.
			await tx.execute(
				sql`select pg_advisory_xact_lock(hashtext(${ownerId}))`
			)
			await requireRoom(tx, ownerId, upload.size)
			await ledger.finishBlob(tx, key, sha256)
		})
		return sha256
	}

	return {
		quotaBytes,
		usedBytes,

		/** Resolves once the blob is durable. Unless it is kept within a day, it is swept. */
		async receive(owner_id: string, upload: ByteStream) {
			const key = randomUUID()
			const size_bytes = upload.size
			await requireRoom(db, owner_id, size_bytes)
			await ledger.beginBlob(db, { key, owner_id, size_bytes })
			try {
				const sha256 = await write(key, owner_id, upload)
				return { blob_key: key, size_bytes, sha256 }
			} catch (error) {
				await remove(ledger.doomBlobs(db, [key]))
				throw error
			}
		},

		/** Call it in the transaction that starts using the blobs. */
		async keep(tx: Transaction, keys: string[]) {
			if ((await ledger.keepBlobs(tx, keys)).length < new Set(keys).size)
				throw new Refusal(
					'not_found',
					'The uploaded file is no longer on the server. Upload it again.'
				)
		},

		/** Deletes the blobs once the transaction has committed. */
		async release(tx: Transaction, keys: string[]) {
			const doomed = await ledger.doomBlobs(tx, keys)
			tx.afterCommit(() => remove(doomed))
		},

		async releaseAllOf(tx: Transaction, ownerId: string) {
			const doomed = await ledger.doomBlobsOf(tx, ownerId)
			tx.afterCommit(() => remove(doomed))
		},

		async read(key: string) {
			const blob = await store.read(key).catch(storeFailed)
			if (blob) return blob
			log.error({ key }, 'A blob is missing from the store')
			throw new Refusal(
				'not_found',
				'This file is missing from the server’s storage. Tell its administrator.'
			)
		},

		sweep: () => remove(ledger.doomExpiredBlobs(db))
	}
}
