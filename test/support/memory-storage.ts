import { joinBytes, sourceOf } from '@/libs/bytes'

/** A device's disk. Hand the same one to a second platform to restart the app. */
export const createDisk = () => ({
	records: new Map(),
	blobs: new Map(),
	deviceKey: null,
	guarded: null
})

export const memoryStorage = disk => ({
	deviceKey: {
		get() {
			disk.deviceKey ??= crypto.getRandomValues(new Uint8Array(32))
			return crypto.subtle.importKey(
				'raw',
				disk.deviceKey,
				'AES-GCM',
				false,
				['encrypt', 'decrypt']
			)
		},
		forget: async () => void (disk.deviceKey = null)
	},
	records: {
		read: async name => disk.records.get(name) ?? null,
		names: async prefix =>
			[...disk.records.keys()].filter(name => name.startsWith(prefix)),
		async write(changes) {
			for (const [name, bytes] of changes)
				if (bytes) disk.records.set(name, bytes)
				else disk.records.delete(name)
		},
		clear: async () => disk.records.clear()
	},
	blobs: {
		async write(name, chunks) {
			const bytes = await collect(chunks)
			disk.blobs.set(name, bytes)
			return bytes.length
		},
		open: async name =>
			disk.blobs.has(name) ? sourceOf(disk.blobs.get(name)) : null,
		list: async () =>
			[...disk.blobs].map(([name, bytes]) => ({
				name,
				size: bytes.length
			})),
		remove: async name => void disk.blobs.delete(name),
		clear: async () => disk.blobs.clear()
	}
})

export async function collect(chunks) {
	const parts = []
	for await (const chunk of chunks) parts.push(chunk)
	return joinBytes(parts)
}
