import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import type { Reference } from '@/schemas/message.schema'

export interface Draft {
	text: string
	reply_to?: Reference
}

export const NO_DRAFT: Draft = { text: '', reply_to: undefined }

export const draftsSlice = createSlice({
	name: 'messageDrafts',
	initialState: { entities: {} as Record<string, Draft> },
	reducers: {
		changed(
			{ entities },
			{
				payload
			}: PayloadAction<{ threadId: string; change: Partial<Draft> }>
		) {
			const draft = {
				...NO_DRAFT,
				...entities[payload.threadId],
				...payload.change
			}
			if (draft.text || draft.reply_to) entities[payload.threadId] = draft
			else delete entities[payload.threadId]
		}
	}
})
