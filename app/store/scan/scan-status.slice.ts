import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import { scanSlice } from './scan.slice'

export const scanStatusSlice = createSlice({
	name: 'scanStatus',
	initialState: {
		/** Chosen photos that are not in a draft yet. */
		arriving: 0,
		problems: [] as string[]
	},
	reducers: {
		counted(state, { payload }: PayloadAction<number>) {
			state.arriving += payload
		},
		reported(state, { payload }: PayloadAction<string>) {
			if (!state.problems.includes(payload)) state.problems.push(payload)
		},
		dismissed(state) {
			state.problems = []
		}
	},
	extraReducers: builder =>
		builder.addCase(scanSlice.actions.forgotten, state => {
			state.problems = []
		})
})
