import pLimit from 'p-limit'

import { nextTask } from './next-task'

const SLICE_MS = 16
const AT_ONCE = 4

/** Await the result between steps of long work: it lets the screen draw now and then. */
export function createPacer() {
	let since = Date.now()
	return async () => {
		if (Date.now() - since < SLICE_MS) return
		await nextTask()
		since = Date.now()
	}
}

/** Works on a few items at once, and lets the screen draw in between. */
export function mapPaced<Item, Result>(
	items: Item[],
	work: (item: Item) => Promise<Result>
) {
	const pause = createPacer()
	return pLimit(AT_ONCE).map(items, item => pause().then(() => work(item)))
}
