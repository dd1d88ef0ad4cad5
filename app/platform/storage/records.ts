import { Directory, File, Paths } from 'expo-file-system'

import type { Bytes } from '@/libs/bytes'

import { append, discard } from './disk'
import type { RecordStore } from './storage.interface'

const toFileName = (name: string) =>
	name.replace(/[^a-z0-9-]/g, char => `_${char.charCodeAt(0).toString(16)}`)
const fromFileName = (fileName: string) =>
	fileName.replace(/_(..)/g, (_, code: string) =>
		String.fromCharCode(parseInt(code, 16))
	)

/**
 * One file for each record. The system has no atomic write, so a batch is laid
 * out in a folder of its own and then marked whole. After a kill, a whole batch
 * is applied again and any other is dropped.
 */
export function createRecords(): RecordStore {
	const root = new Directory(Paths.document, 'records')
	const current = new Directory(root, 'current')
	const batch = new Directory(root, 'batch')
	const puts = new Directory(batch, 'put')
	const deletes = new Directory(batch, 'delete')
	const whole = new File(batch, 'whole')
	let known: Set<string> | null = null

	function settleBatch() {
		current.create({ intermediates: true, idempotent: true })
		if (whole.exists) {
			for (const { name } of deletes.list())
				discard(new File(current, name))
			for (const file of puts.list())
				file.moveSync(new File(current, file.name), { overwrite: true })
			whole.delete()
		}
		discard(batch)
	}

	function names() {
		if (known) return known
		settleBatch()
		known = new Set(current.list().map(({ name }) => fromFileName(name)))
		return known
	}

	return {
		read: async name =>
			names().has(name)
				? (new File(current, toFileName(name)).bytesSync() as Bytes)
				: null,

		names: async prefix =>
			[...names()].filter(name => name.startsWith(prefix)).sort(),

		async write(changes) {
			const after = names()
			// If this throws, the next call goes by the disk, as after a kill.
			known = null
			puts.create({ intermediates: true })
			deletes.create()
			for (const [name, bytes] of changes) {
				const file = new File(bytes ? puts : deletes, toFileName(name))
				file.create()
				if (bytes) {
					append(file, bytes)
					after.add(name)
				} else after.delete(name)
			}
			whole.create()
			settleBatch()
			known = after
		},

		async clear() {
			known = null
			discard(root)
		}
	}
}
