import { randomBytes, randomUUID } from 'node:crypto'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { beforeAll, expect, test } from 'vitest'

/** What the server relies on, whichever store it is given. */
export function blobStoreContract(createStores) {
	let store, unusableStore
	beforeAll(async () => void ([store, unusableStore] = await createStores()))

	const write = (key, bytes) =>
		store.write(key, { size: bytes.length, stream: Readable.from([bytes]) })

	test.each([0, 1, 65_537, 9_000_000])(
		'%i bytes come back as they were written',
		async size => {
			const [key, bytes] = [randomUUID(), randomBytes(size)]
			await write(key, bytes)
			const blob = await store.read(key)
			expect(blob.size).toBe(size)
			expect(bytes.equals(await buffer(blob.stream))).toBe(true)
		}
	)

	test('removing takes only that blob, and can be repeated', async () => {
		const [gone, kept] = [randomUUID(), randomUUID()]
		await Promise.all([gone, kept].map(key => write(key, Buffer.from(key))))
		await Promise.all([store.remove(gone), store.remove(gone)])
		await store.remove(gone)
		expect(await store.read(gone)).toBeNull()
		expect(String(await buffer((await store.read(kept)).stream))).toBe(kept)
	})

	test('a write whose source fails is rejected, and can be cleared', async () => {
		const key = randomUUID()
		async function* cutOff() {
			yield randomBytes(100_000)
			throw new Error('Cut off')
		}
		await expect(
			store.write(key, { size: 200_000, stream: Readable.from(cutOff()) })
		).rejects.toThrow()
		await store.remove(key)
		expect(await store.read(key)).toBeNull()
	})

	test('its check tells a usable store from one that is not', async () => {
		await store.check()
		await expect(unusableStore.check()).rejects.toThrow()
	})
}
