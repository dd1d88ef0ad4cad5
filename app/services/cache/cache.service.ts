import pLimit from 'p-limit'

import { fromUtf8, toJsonBytes } from '@/libs/bytes'
import type { CryptoService } from '@/libs/e2ee/crypto.service'
import { seal, unseal } from '@/libs/e2ee/envelope'
import type { RecordStore } from '@/platform/storage/storage.interface'
import { UserError } from '@/utils/user-error'

/** JSON records on the device, each sealed under `key` and bound to its name. */
export function createCache(
	crypto: CryptoService,
	records: RecordStore,
	key: CryptoKey
) {
	const inOrder = pLimit(1)
	const written = () => inOrder(() => {})
	let closed = false

	async function read<T>(name: string): Promise<T | null> {
		await written()
		const sealed = await records.read(name)
		return (
			sealed &&
			(JSON.parse(
				fromUtf8(await unseal(crypto, key, ['cache', name], sealed))
			) as T)
		)
	}

	async function names(prefix: string) {
		await written()
		return records.names(prefix)
	}

	async function store(changes: Record<string, unknown>) {
		const sealed = await Promise.all(
			Object.entries(changes).map(
				async ([name, value]) =>
					[
						name,
						value === null
							? null
							: await seal(
									crypto,
									key,
									['cache', name],
									toJsonBytes(value)
								)
					] as const
			)
		)
		await records.write(new Map(sealed)).catch((cause: unknown) => {
			throw new UserError(
				'This device could not save the change. Free some storage and try again.',
				{ cause }
			)
		})
	}

	return {
		read,
		names,

		async readAll<T>(prefix: string): Promise<Map<string, T>> {
			const found = await Promise.all(
				(await names(prefix)).map(
					async name => [name, await read<T>(name)] as const
				)
			)
			return new Map(
				found.filter(
					(entry): entry is readonly [string, Awaited<T>] =>
						entry[1] !== null
				)
			)
		},

		/** All or nothing, in call order, and on disk when it resolves. Null deletes a record. */
		async write(changes: Record<string, unknown>) {
			if (closed)
				throw new UserError(
					'Waxfold was closed before this could be saved. Try again.'
				)
			await inOrder(store, changes)
		},

		async close() {
			closed = true
			await written()
		}
	}
}

export type Cache = ReturnType<typeof createCache>
