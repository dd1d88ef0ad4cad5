import {
	useCallback,
	useEffect,
	useEffectEvent,
	useLayoutEffect,
	useState
} from 'react'

import { toast } from '@/components/ui/toast/toast'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { selectListedAfter } from '@/store/threads/messages.selectors'
import type { ThreadView } from '@/store/threads/threads.selectors'

/** A thread with more unread messages than this opens at its end. */
const MOST_UNREAD = 1000
const CONTEXT = 20

/** Keeps a thread open, and says which part of its history to show. */
export function useHistory(thread: ThreadView, params: { at?: number }) {
	const { id } = thread
	const { history, me, sync } = useSession()
	const after = useAppSelector(state => selectListedAfter(state, id))
	const online = useAppSelector(state => state.sync.online)
	const [target, setTarget] = useState<{ number: number; jump: number }>()
	const [isReady, setReady] = useState(thread.unread === 0)
	const [unread] = useState({
		after: thread.read[me.id] ?? 0,
		upTo: thread.last.number,
		count: thread.unread
	})
	const isListed = after !== null

	const jumpTo = useCallback(
		(number: number) =>
			void history
				.listFrom(id, number - CONTEXT)
				.catch(toast.error)
				.then(() =>
					setTarget(last => ({ number, jump: (last?.jump ?? 0) + 1 }))
				),
		[history, id]
	)

	const listNewest = useEffectEvent(async () => {
		await history.listMore(id)
		if (unread.count > 0 && unread.count <= MOST_UNREAD)
			await history.listFrom(id, unread.after - CONTEXT)
	})

	// Before the effects of the screen's parts, which ask for pages.
	useLayoutEffect(() => history.open(id), [history, id])
	useEffect(() => {
		if (!isListed)
			void listNewest()
				.catch(sync.report)
				.finally(() => setReady(true))
	}, [isListed, sync])
	useEffect(() => {
		if (params.at) jumpTo(params.at)
	}, [jumpTo, params])

	const first = thread.ended
		? thread.cached_after
		: (thread.chain[0]?.after ?? 0)
	return {
		/** Null until there is something to list. */
		after: isReady ? after : null,
		hasOlder: isListed && after > first,
		isOlderInReach: online || (after ?? 0) > thread.cached_after,
		unread,
		target,
		jumpTo
	}
}

export type ThreadHistory = ReturnType<typeof useHistory>
