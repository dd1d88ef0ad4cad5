import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import type { KeyedPerson } from '@/libs/e2ee/trust'
import type { Page } from '@/libs/messages/message.interface'

import { threadsSlice } from './threads.slice'

/** The part of an open thread that is in memory. */
export interface Window {
	/** The screen lists every message above this number. Null until the first are read. */
	after: number | null
	/** By index. Pages below `after` are here for a quote or a pin. */
	pages: Record<number, Page>
}

interface LiveThreadsState {
	me: KeyedPerson | null
	windows: Record<string, Window>
	/** Who is typing, by thread. */
	typing: Record<string, string[]>
}

const initialState: LiveThreadsState = { me: null, windows: {}, typing: {} }

export const liveThreadsSlice = createSlice({
	name: 'liveThreads',
	initialState,
	reducers: {
		started(state, { payload }: PayloadAction<KeyedPerson>) {
			state.me = payload
		},
		opened(state, { payload }: PayloadAction<string>) {
			state.windows[payload] ??= { after: null, pages: {} }
		},
		closed(state, { payload }: PayloadAction<string>) {
			delete state.windows[payload]
		},
		paged(
			state,
			{
				payload
			}: PayloadAction<{
				id: string
				pages: Window['pages']
				after?: number
			}>
		) {
			const window = state.windows[payload.id]
			if (!window) return
			Object.assign(window.pages, payload.pages)
			window.after = payload.after ?? window.after
		},
		typed(
			{ typing },
			{
				payload
			}: PayloadAction<{ id: string; userId: string; active: boolean }>
		) {
			const others = (typing[payload.id] ?? []).filter(
				id => id !== payload.userId
			)
			typing[payload.id] = payload.active
				? [...others, payload.userId]
				: others
		}
	},
	extraReducers: builder =>
		builder.addCase(
			threadsSlice.actions.forgotten,
			({ windows }, { payload }) => {
				for (const id of payload)
					if (windows[id]) windows[id] = { after: null, pages: {} }
			}
		)
})
