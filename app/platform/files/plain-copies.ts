import { LIMITS } from '@waxfold/protocol'
import { Directory, File, Paths } from 'expo-file-system'
import { v4 as uuid } from 'uuid'

import { discard, sourceOfFile } from '../storage/disk'
import type { FileBatch, PickedFile } from './files.interface'

/** A file that belongs to the system or to another app. */
export interface OutsideFile {
	uri: string
	name: string
	mimeType?: string | null
	size?: number | null
}

const root = () => new Directory(Paths.cache, 'plain')
const inUse = new Set<string>()

/** A place for one unencrypted file, which sweeps pass over until it is released. */
export function plainCopy() {
	const id = uuid()
	const folder = new Directory(root(), id)
	folder.create({ intermediates: true })
	inUse.add(id)
	return {
		file: new File(folder, id),
		release() {
			inUse.delete(id)
			discard(folder)
		},
		leaveToSweep: () => void inUse.delete(id)
	}
}

export function sweepPlainCopies() {
	if (!root().exists) return
	for (const folder of root().list())
		if (!inUse.has(folder.name)) folder.delete()
}

async function copyIn({
	uri,
	name,
	mimeType,
	size
}: OutsideFile): Promise<PickedFile> {
	const { file, release } = plainCopy()
	const picked = {
		name,
		type: mimeType ?? '',
		release: async () => release()
	}
	// Importing refuses it by its size, so it is never copied or read.
	if (size && size > LIMITS.fileBytes)
		return { ...picked, ...sourceOfFile(file), size }
	try {
		await new File(uri).copy(file)
		return { ...picked, ...sourceOfFile(file) }
	} catch (error) {
		release()
		throw error
	}
}

/** A provider may state no size, or a wrong one, so each file is copied and then measured. */
export async function copyAllIn(outside: OutsideFile[]) {
	const batch: FileBatch = { files: [], problems: [] }
	for (const file of outside)
		await copyIn(file).then(
			copy => batch.files.push(copy),
			() =>
				batch.problems.push(
					`“${file.name}” could not be read. Check that it is downloaded and that there is room for it, then try again.`
				)
		)
	return batch
}
