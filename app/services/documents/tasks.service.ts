import { tasksSlice } from '@/store/documents/tasks.slice'
import { UserError } from '@/utils/user-error'

import type { Core } from '../session/core.service'

export interface Progress {
	signal?: AbortSignal
	/** From 0 to 1. */
	onProgress?: (fraction: number) => void
}

const { changed, ended } = tasksSlice.actions

export function stopIfCancelled({ signal }: Progress) {
	if (signal?.aborted) throw new UserError('Cancelled')
}

/** The progress of one of `count` equal steps. */
export const stepOf = (
	whole: Progress,
	index: number,
	count: number
): Progress => ({
	signal: whole.signal,
	onProgress: fraction => whole.onProgress?.((index + fraction) / count)
})

/** Long work that shows its progress on every screen, and can be cancelled there. */
export function createTasks({ crypto, store }: Core) {
	const running = new Map<string, AbortController>()

	return {
		cancel: (id: string) => running.get(id)?.abort(),

		/** Resolves to null if it was cancelled. */
		async run<T>(label: string, work: (progress: Progress) => Promise<T>) {
			const id = crypto.randomId()
			const abort = new AbortController()
			const onProgress = (exact: number) => {
				const fraction = Math.floor(exact * 100) / 100
				if (
					running.has(id) &&
					fraction !== store.getState().tasks[id]?.fraction
				)
					store.dispatch(changed({ id, label, fraction }))
			}
			running.set(id, abort)
			onProgress(0)
			try {
				return await work({ signal: abort.signal, onProgress })
			} catch (error) {
				if (abort.signal.aborted) return null
				throw error
			} finally {
				running.delete(id)
				store.dispatch(ended(id))
			}
		}
	}
}

export type Tasks = ReturnType<typeof createTasks>
