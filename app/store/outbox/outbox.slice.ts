import {
	type PayloadAction,
	createSelector,
	createSlice
} from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'

export interface OutboxItem<Payload = unknown> {
	client_id: string
	order: number
	kind: string
	/** Items that share a lane are sent in order. Others pass each other. */
	lanes: string[]
	payload: Payload
	created_at: string
	state: 'pending' | 'failed'
	/** Why it failed, in words for the user. */
	error?: string
}

interface OutboxState {
	/** Oldest first. Each is on disk before it is here. */
	items: OutboxItem[]
	/** From 0 to 1 by client_id, while an item is being sent. */
	progress: Record<string, number>
}

const initialState: OutboxState = { items: [], progress: {} }

export const outboxSlice = createSlice({
	name: 'outbox',
	initialState,
	reducers: {
		added(state, { payload }: PayloadAction<OutboxItem[]>) {
			state.items.push(...payload)
		},
		replaced(state, { payload }: PayloadAction<OutboxItem>) {
			state.items = state.items.map(item =>
				item.client_id === payload.client_id ? payload : item
			)
		},
		removed(state, { payload }: PayloadAction<string>) {
			state.items = state.items.filter(item => item.client_id !== payload)
		},
		progressed(
			state,
			{
				payload
			}: PayloadAction<{ clientId: string; fraction: number | null }>
		) {
			if (payload.fraction === null)
				delete state.progress[payload.clientId]
			else
				state.progress[payload.clientId] =
					Math.floor(payload.fraction * 100) / 100
		}
	}
})

/** Names one kind of queued write and its payload. The name is stored, so it never changes. */
export function outboxKind<Payload>(name: string) {
	return {
		name,
		/** This kind's items, oldest first. The array is the same until one of them changes. */
		select: createSelector(
			[(state: { outbox: OutboxState }) => state.outbox.items],
			items =>
				items.filter(
					(item): item is OutboxItem<Payload> => item.kind === name
				),
			{ memoizeOptions: { resultEqualityCheck: shallowEqual } }
		) as (state: { outbox: OutboxState }) => OutboxItem<Payload>[]
	}
}

export type OutboxKind<Payload> = ReturnType<typeof outboxKind<Payload>>
