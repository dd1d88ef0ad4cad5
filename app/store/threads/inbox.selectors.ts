import { createSelector } from '@reduxjs/toolkit'

import type { RootState } from '../store'
import { type ShownMessage, selectMessageViewer } from './messages.selectors'
import { type ThreadView, selectThreads } from './threads.selectors'

export interface InboxItem {
	thread: ThreadView
	message: ShownMessage | null
	draft: string
	at: string
}

/** The thread list, newest first. A direct thread shows once something is written in it. */
export const selectInbox = createSelector(
	[
		selectThreads,
		selectMessageViewer,
		(state: RootState) => state.messageDrafts.entities
	],
	(threads, { view, queued }, drafts) =>
		threads
			.map((thread): InboxItem => {
				const message = queued[thread.id]?.at(-1) ?? view(thread.latest)
				return {
					thread,
					message,
					draft: drafts[thread.id]?.text.trim() ?? '',
					at:
						(message ?? thread.chain[0] ?? thread.planned)
							?.created_at ?? ''
				}
			})
			.filter(({ thread }) => !(thread.blocked && thread.invited_by))
			.filter(({ thread, message, draft }) =>
				thread.peer ? message || draft || thread.last.number > 0 : true
			)
			.sort((a, b) => (a.at < b.at ? 1 : -1))
)
