import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { Profile } from '@waxfold/protocol'

export const profileSlice = createSlice({
	name: 'profile',
	initialState: { current: null as Profile | null },
	reducers: {
		received(state, { payload }: PayloadAction<Profile>) {
			state.current = payload
		}
	}
})
