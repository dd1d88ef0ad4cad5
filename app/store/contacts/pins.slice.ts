import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import type { PinList } from '@/libs/e2ee/pins'

import { outboxKind } from '../outbox/outbox.slice'

interface PinsState {
	/** The newest revision that this device has seen, or 0 before the first. */
	revision: number
	list: PinList
}

const initialState: PinsState = { revision: 0, list: {} }

export const pinsSlice = createSlice({
	name: 'pins',
	initialState,
	reducers: {
		received: (_state, { payload }: PayloadAction<PinsState>) => payload
	}
})

export const verificationJob = outboxKind<{
	id: string
	fingerprint: string
	verified: boolean
}>('contact.verify')
