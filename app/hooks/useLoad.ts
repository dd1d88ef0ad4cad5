import { useEffect, useState } from 'react'

import type { Progress } from '@/services/documents/tasks.service'

interface Outcome<T> {
	value?: T
	error?: unknown
	/** From 0 to 1, once the work has reported any. */
	fraction?: number
}

/** Runs `load`, again when it changes or on `retry`, and cancels it when the screen goes. */
export function useLoad<T>(load: (progress: Progress) => Promise<T>) {
	const [outcome, setOutcome] = useState<Outcome<T>>({})
	const [tries, setTries] = useState(0)

	useEffect(() => {
		const abort = new AbortController()
		const { signal } = abort
		const report = (next: Outcome<T>) => signal.aborted || setOutcome(next)
		load({ signal, onProgress: fraction => report({ fraction }) }).then(
			value => report({ value }),
			(error: unknown) => report({ error })
		)
		return () => abort.abort()
	}, [load, tries])

	function retry() {
		setOutcome({})
		setTries(tries + 1)
	}

	return { ...outcome, retry }
}
