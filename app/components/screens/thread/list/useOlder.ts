import { useEffect } from 'react'

import { useSession } from '@/hooks/useSession'

import type { ThreadHistory } from '../useHistory'

const RETRY_MS = 3000

/** Lists older messages for as long as the top of the list is near. */
export function useOlder(
	id: string,
	{ after, hasOlder, isOlderInReach }: ThreadHistory,
	isNearTop: boolean
) {
	const { history, sync } = useSession()
	const isWanted = isNearTop && hasOlder && isOlderInReach

	useEffect(() => {
		if (!isWanted) return
		let isCurrent = true
		const load = () =>
			history.listMore(id).catch((error: unknown) => {
				sync.report(error)
				setTimeout(() => isCurrent && load(), RETRY_MS)
			})
		void load()
		return () => void (isCurrent = false)
	}, [after, history, id, isWanted, sync])
}
