import { useEffect, useSyncExternalStore } from 'react'

import { toast } from '@/components/ui/toast/toast'
import { useIsShown } from '@/hooks/useIsShown'
import { useSession } from '@/hooks/useSession'

import type { ThreadView } from '@/store/threads/threads.selectors'

import type { TimelineItem } from './timeline'

/** Moves the read mark to the newest message that the user has in sight. */
export function useReading(
	{ id, last }: ThreadView,
	items: TimelineItem[],
	inSight: string[]
) {
	const { platform, sync, threads } = useSession()
	const isActive = useSyncExternalStore(
		platform.presence.onChange,
		platform.presence.isActive
	)
	const isLooking = useIsShown() && isActive

	const newest = items.findLast(({ key }) => inSight.includes(key))
	const number = newest?.kind === 'message' ? newest.message.number : 0
	// Edits and reactions after the last bubble are read with it.
	const upTo =
		newest === items.at(-1) ? last.number : Math.min(number, last.number)

	useEffect(() => {
		if (!isLooking) return
		toast.withdraw(id)
		threads.markRead(id, upTo).catch(sync.report)
	}, [id, isLooking, sync, threads, upTo])
}
