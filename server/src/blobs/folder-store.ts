import { constants } from 'node:fs'
import { access, mkdir, open, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import type { BlobStore } from './blob-store.interface'

/** A new file's name is only durable once its folder is flushed too. */
async function flushFolder(path: string) {
	if (process.platform === 'win32') return
	const folder = await open(path)
	await folder.sync().finally(() => folder.close())
}

export const createFolderStore = (folder: string): BlobStore => ({
	async write(key, { stream }) {
		await writeFile(join(folder, key), stream, { mode: 0o600, flush: true })
		await flushFolder(folder)
	},

	async read(key) {
		try {
			const file = await open(join(folder, key))
			const { size } = await file.stat()
			return { size, stream: file.createReadStream() }
		} catch (error) {
			if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null
			throw error
		}
	},

	remove: key => rm(join(folder, key), { force: true }),

	async check() {
		await mkdir(folder, { recursive: true })
		await access(folder, constants.W_OK)
	}
})
