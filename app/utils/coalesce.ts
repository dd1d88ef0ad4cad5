/**
 * Runs `task` one at a time. Calls made during a run share one further run, so
 * each caller gets a result that began after its call.
 */
export function coalesce<T>(task: () => Promise<T>): () => Promise<T> {
	let running: Promise<unknown> = Promise.resolve()
	let waiting: Promise<T> | null = null
	return () => {
		if (!waiting) {
			waiting = running.then(() => {
				waiting = null
				return task()
			})
			running = waiting.catch(() => {})
		}
		return waiting
	}
}
