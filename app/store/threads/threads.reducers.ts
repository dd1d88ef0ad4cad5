import { draftsSlice } from './drafts.slice'
import { liveThreadsSlice } from './live-threads.slice'
import { cardsSlice, chainsSlice, threadsSlice } from './threads.slice'

export const threadReducers = {
	saved: {
		threads: threadsSlice.reducer,
		chains: chainsSlice.reducer,
		cards: cardsSlice.reducer,
		messageDrafts: draftsSlice.reducer
	},
	live: { liveThreads: liveThreadsSlice.reducer }
}
