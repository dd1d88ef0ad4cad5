import { useMemo } from 'react'

import { useAppSelector } from '@/hooks/useAppSelector'

import { noticesOf } from '@/libs/messages/notices'
import { selectMessages } from '@/store/threads/messages.selectors'
import {
	type ThreadView,
	selectCircle
} from '@/store/threads/threads.selectors'

import type { ThreadHistory } from '../useHistory'
import { timelineOf } from './timeline'

export function useTimeline(
	{ id, chain }: ThreadView,
	{ after, hasOlder, unread }: ThreadHistory
) {
	const { me, pins } = useAppSelector(selectCircle)
	const messages = useAppSelector(state => selectMessages(state, id))
	const notices = useMemo(() => noticesOf(chain, pins, me), [chain, me, pins])
	// A reply shows that the user has caught up, so the divider goes.
	const hasReplied = messages.some(
		({ number, sender_id }) => number > unread.upTo && sender_id === me.id
	)

	return useMemo(
		() =>
			timelineOf({
				userId: me.id,
				messages,
				unread: hasReplied ? { ...unread, count: 0 } : unread,
				hasOlder,
				notices,
				after: after ?? 0
			}),
		[after, hasOlder, hasReplied, me.id, messages, notices, unread]
	)
}
