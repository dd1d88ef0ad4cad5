import { type DBSchema, type IDBPDatabase, openDB } from 'idb'

import type { Bytes } from '@/libs/bytes'

interface Schema extends DBSchema {
	keys: { key: string; value: CryptoKey }
	records: { key: string; value: Bytes }
	blobs: { key: string; value: Blob }
}
type Table = 'keys' | 'records' | 'blobs'

let connection: Promise<IDBPDatabase<Schema>> | null = null

export function database() {
	connection ??= openDB<Schema>('waxfold', 1, {
		upgrade(db) {
			db.createObjectStore('keys')
			db.createObjectStore('records')
			db.createObjectStore('blobs')
		},
		terminated: () => (connection = null)
	}).catch((error: unknown) => {
		connection = null
		throw error
	})
	return connection
}

// By default a browser reports a commit before it has reached the disk.
const writing = async <Name extends Table>(table: Name) =>
	(await database()).transaction(table, 'readwrite', { durability: 'strict' })

/** One transaction. Null deletes. */
export async function commit<Name extends Table>(
	table: Name,
	changes: Iterable<readonly [string, Schema[Name]['value'] | null]>
) {
	const { store, done } = await writing(table)
	await Promise.all([
		done,
		...Array.from(changes, ([key, value]) =>
			value ? store.put(value, key) : store.delete(key)
		)
	])
}

export async function empty(table: Table) {
	const { store, done } = await writing(table)
	await Promise.all([done, store.clear()])
}
