import { Directory, Paths } from 'expo-file-system'
import pLimit from 'p-limit'

import type { Darkroom } from '@/libs/scan/darkroom'
import { readImageHeader } from '@/libs/scan/image-header'

import type { Developer } from './imaging.interface'

function sweep() {
	for (const name of ['ImagePicker', 'ImageManipulator']) {
		const folder = new Directory(Paths.cache, name)
		if (folder.exists) folder.delete()
	}
}

/** A phone has one JavaScript thread and little memory, so it works on one photo at a time. */
export function createDeveloper(): Developer {
	const alone = pLimit(1)
	const run = <T>(work: (darkroom: Darkroom) => Promise<T>) =>
		alone(async () =>
			work((await import('./skia/phone-darkroom')).darkroom)
		)

	return {
		lanes: 1,
		scan: (...job) => run(room => room.scan(...job)),
		print: (...job) => run(room => room.print(...job)),
		shrink: (...job) => run(room => room.shrink(...job)),
		sweep: () => alone(sweep),

		async admit(file) {
			readImageHeader(file)
			return file
		}
	}
}
