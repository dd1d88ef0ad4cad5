import { Directory, File, Paths } from 'expo-file-system'

/** The address of every file in the file system that jest-expo keeps in memory. */
export const filesUnder = folder =>
	folder
		.list()
		.flatMap(entry =>
			entry instanceof Directory ? filesUnder(entry) : [entry.uri]
		)

export function emptyDisk() {
	for (const folder of [Paths.document, Paths.cache, Paths.bundle])
		folder.list().forEach(entry => entry.delete())
}

/** A file outside the app's own folders. */
export function outsideFile(name, bytes) {
	const file = new File(Paths.bundle, name)
	file.write(bytes)
	return file
}

export const fillDisk = () =>
	jest.spyOn(File.prototype, 'open').mockImplementation(() => {
		throw new Error('write failed: ENOSPC (No space left on device)')
	})
