import { type Remote, wrap } from 'comlink'
import pLimit from 'p-limit'

import type { Bytes } from '@/libs/bytes'
import type { Darkroom } from '@/libs/scan/darkroom'
import { readImageHeader } from '@/libs/scan/image-header'
import { COPY_QUALITY } from '@/libs/scan/quality'
import { UserError } from '@/utils/user-error'

import type { HeicToJpeg } from './canvas/heic-worker'
import type { Developer } from './imaging.interface'

const MOST_WORKERS = 4
/** Beyond this long side, several decoded photos at once could take the tab down. */
const LONGEST_SIDE = 8200

function connect<Api>(worker: Worker) {
	const api = wrap<Api>(worker)
	return {
		call: <T>(work: (api: Remote<Api>) => Promise<T>) =>
			new Promise<T>((resolve, reject) => {
				worker.onerror = cause =>
					reject(
						new UserError(
							'Part of Waxfold could not be loaded. Check your connection and try again.',
							{ cause }
						)
					)
				work(api).then(resolve, reject)
			}),
		end: () => worker.terminate()
	}
}

const startDarkroom = () =>
	connect<Darkroom>(
		new Worker(new URL('./canvas/darkroom-worker', window.location.href))
	)

/** The decoder's memory never shrinks, so each file gets a worker of its own. */
function heicToJpeg(file: Bytes) {
	const decoder = connect<HeicToJpeg>(
		new Worker(new URL('./canvas/heic-worker', window.location.href))
	)
	return decoder.call(convert => convert(file)).finally(decoder.end)
}

export function createDeveloper(): Developer {
	const lanes = Math.min(MOST_WORKERS, navigator.hardwareConcurrency)
	const inLane = pLimit(lanes)
	const alone = pLimit(1)
	const idle: ReturnType<typeof startDarkroom>[] = []

	const run = <T>(work: (darkroom: Remote<Darkroom>) => Promise<T>) =>
		inLane(async () => {
			const worker = idle.pop() ?? startDarkroom()
			try {
				const result = await worker.call(work)
				idle.push(worker)
				return result
			} catch (error) {
				worker.end()
				throw error
			}
		})

	const shrink: Darkroom['shrink'] = (...job) =>
		run(room => room.shrink(...job))

	return {
		lanes,
		shrink,
		scan: (...job) => run(room => room.scan(...job)),
		print: (...job) => run(room => room.print(...job)),
		// A browser reads the originals, so there are no copies.
		sweep: async () => {},

		async admit(file) {
			const { type, width, height } = readImageHeader(file)
			if (type === 'heic') return alone(heicToJpeg, file)
			if (width * height <= LONGEST_SIDE ** 2) return file
			return (await alone(shrink, file, LONGEST_SIDE, COPY_QUALITY)).jpeg
		}
	}
}
