import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

/** Long work on files that the user waits for, such as an import or a ZIP. */
export interface Task {
	id: string
	label: string
	fraction: number
}

export const tasksSlice = createSlice({
	name: 'tasks',
	initialState: {} as Record<string, Task>,
	reducers: {
		changed(state, { payload }: PayloadAction<Task>) {
			state[payload.id] = payload
		},
		ended(state, { payload }: PayloadAction<string>) {
			delete state[payload]
		}
	}
})
