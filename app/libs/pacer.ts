const SLICE_MS = 40

/** Await the result between steps of long work: it lets the screen draw now and then. */
export function createPacer() {
	let since = Date.now()
	return async () => {
		if (Date.now() - since < SLICE_MS) return
		await new Promise(resolve => setTimeout(resolve))
		since = Date.now()
	}
}
