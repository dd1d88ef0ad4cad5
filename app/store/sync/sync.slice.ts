import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

interface SyncState {
	/** False once a request has failed to reach the server, until one does. */
	online: boolean
	/** Whether a catch-up has ended, well or not, since the session opened. */
	settled: boolean
	/** The server holds older or other data than this device has seen. Nothing is sent meanwhile. */
	diverged: boolean
	/** The newest failure of work that the user did not start. */
	problem: string | null
}

const initialState: SyncState = {
	online: true,
	settled: false,
	diverged: false,
	problem: null
}

export const syncSlice = createSlice({
	name: 'sync',
	initialState,
	reducers: {
		changed(state, { payload }: PayloadAction<Partial<SyncState>>) {
			Object.assign(state, payload)
		}
	}
})
