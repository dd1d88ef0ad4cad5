import { nextTask } from './next-task'

const SLICE_MS = 16

/** Await the result between steps of long work: it lets the screen draw now and then. */
export function createPacer() {
	let since = Date.now()
	return async () => {
		if (Date.now() - since < SLICE_MS) return
		await nextTask()
		since = Date.now()
	}
}
