import { combineReducers, configureStore } from '@reduxjs/toolkit'
import { type Storage, persistReducer, persistStore } from 'redux-persist'

import { contactsSlice } from './contacts/contacts.slice'
import { pinsSlice } from './contacts/pins.slice'
import { documentReducers } from './documents/documents.reducers'
import { outboxSlice } from './outbox/outbox.slice'
import { profileSlice } from './profile/profile.slice'
import { scanReducers } from './scan/scan.reducers'
import { syncSlice } from './sync/sync.slice'
import { threadReducers } from './threads/threads.reducers'

/** Raise it, and add a redux-persist migration, when a saved slice changes shape. */
const STATE_VERSION = 1

const saved = {
	profile: profileSlice.reducer,
	pins: pinsSlice.reducer,
	contacts: contactsSlice.reducer,
	...documentReducers.saved,
	...threadReducers.saved,
	...scanReducers.saved
}

const rootReducer = combineReducers({
	...saved,
	outbox: outboxSlice.reducer,
	sync: syncSlice.reducer,
	...documentReducers.live,
	...threadReducers.live,
	...scanReducers.live
})

export type RootState = ReturnType<typeof rootReducer>

/** One store for each unlocked session, so nothing outlives a lock or a sign-out. */
export async function openStore(storage: Storage) {
	const persistence = {
		key: 'state',
		version: STATE_VERSION,
		storage,
		whitelist: Object.keys(saved),
		serialize: false,
		deserialize: false,
		timeout: 0
	}
	const store = configureStore({
		reducer: persistReducer<RootState>(persistence, rootReducer),
		// A browser extension must not be offered the decrypted state.
		devTools: false,
		middleware: defaults =>
			defaults({
				thunk: false,
				immutableCheck: false,
				serializableCheck: false
			})
	})
	const persistor = await new Promise<ReturnType<typeof persistStore>>(
		resolve => {
			const started = persistStore(store, null, () => resolve(started))
		}
	)
	return { store, persistor }
}

export type AppStore = Awaited<ReturnType<typeof openStore>>['store']
