import { useEffect, useState } from 'react'

import { useSession } from '@/hooks/useSession'

import { describeError } from '@/services/api/error.api'
import type { Hit } from '@/services/threads/search.service'

interface Search {
	query: string
	hits: Hit[]
	done: boolean
	/** Set while older history is being fetched. */
	progress?: number
	failure?: string
}

const PAUSE_MS = 200

export function useMessageSearch(query: string, threadId?: string): Search {
	const { history } = useSession()
	const [search, setSearch] = useState<Search>({
		query: '',
		hits: [],
		done: true
	})

	useEffect(() => {
		const abort = new AbortController()
		let latest: Search = { query, hits: [], done: false }
		function show(change: Partial<Search>) {
			latest = { ...latest, ...change }
			if (!abort.signal.aborted) setSearch(latest)
		}
		const run = () =>
			history
				.search(query, {
					threadId,
					signal: abort.signal,
					onHits: hits => show({ hits }),
					onProgress: progress => show({ progress })
				})
				.catch((error: unknown) =>
					show({ failure: describeError(error) })
				)
				.finally(() => show({ done: true, progress: undefined }))
		const timer = setTimeout(run, PAUSE_MS)
		return () => {
			clearTimeout(timer)
			abort.abort()
		}
	}, [history, query, threadId])

	// The last query's hits stay until the new ones come, so the list does not blink.
	return search.query === query ? search : { ...search, done: false }
}
