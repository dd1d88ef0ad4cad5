import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

/** By line. No documents means not applicable. */
export type AnswerDraft = Record<number, string[]>

/** What the user has chosen for each request and not yet sent. */
export const answerDraftsSlice = createSlice({
	name: 'answerDrafts',
	initialState: {} as Record<string, AnswerDraft>,
	reducers: {
		chosen(
			state,
			{
				payload: { key, line, ids }
			}: PayloadAction<{ key: string; line: number; ids?: string[] }>
		) {
			const draft = (state[key] ??= {})
			if (ids) draft[line] = ids
			else delete draft[line]
		},
		sent(state, { payload: key }: PayloadAction<string>) {
			delete state[key]
		}
	}
})
