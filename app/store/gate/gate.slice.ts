import {
	type PayloadAction,
	Tuple,
	configureStore,
	createSlice
} from '@reduxjs/toolkit'

export type GatePhase =
	| 'starting'
	/** The page came over plain HTTP. */
	| 'insecure'
	/** Another tab is the active one. */
	| 'elsewhere'
	/** The device's storage cannot be read. */
	| 'unreadable'
	| 'signedOut'
	/** Signed in, and this device does not have the keys yet. */
	| 'needsPassphrase'
	| 'locked'
	| 'open'

/** What is known outside an unlocked session. */
export interface GateState {
	phase: GatePhase
	/** Why the user is in this phase, when they did not choose it. */
	notice: string | null
	serverUrl: string
	email: string | null
	/** When the passphrase may be tried again, in milliseconds since 1970. */
	waitUntil: number
	lockEnabled: boolean
	/** Whether the fingerprint or face check can open the lock. */
	biometricsEnabled: boolean
}

const initialState: GateState = {
	phase: 'starting',
	notice: null,
	serverUrl: '',
	email: null,
	waitUntil: 0,
	lockEnabled: false,
	biometricsEnabled: false
}

export const gateSlice = createSlice({
	name: 'gate',
	initialState,
	reducers: {
		changed(state, { payload }: PayloadAction<Partial<GateState>>) {
			Object.assign(state, payload)
		}
	}
})

export const createGateStore = () =>
	configureStore({
		reducer: gateSlice.reducer,
		devTools: false,
		middleware: () => new Tuple()
	})

export type GateStore = ReturnType<typeof createGateStore>
