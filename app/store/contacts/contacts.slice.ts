import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import type { KeyedPerson } from '@/libs/e2ee/trust'

import { outboxKind } from '../outbox/outbox.slice'

export interface Relation {
	/** With the keys that the server offers, which the pins may not accept. */
	person: KeyedPerson
	kind: 'contact' | 'blocked' | 'none'
}

export const contactsSlice = createSlice({
	name: 'contacts',
	initialState: { entities: {} as Record<string, Relation> },
	reducers: {
		listed(state, { payload }: PayloadAction<Relation[]>) {
			state.entities = Object.fromEntries(
				payload.map(relation => [relation.person.id, relation])
			)
		},
		related(state, { payload }: PayloadAction<Relation>) {
			state.entities[payload.person.id] = payload
		}
	}
})

export const relationJob = outboxKind<Relation>('contact.relate')
