import { createSelector } from '@reduxjs/toolkit'

import type { PinList } from '@/libs/e2ee/pins'
import { type KeyedPerson, trustOf } from '@/libs/e2ee/trust'

import type { RootState } from '../store'
import { type Relation, relationJob } from './contacts.slice'
import { verificationJob } from './pins.slice'

export interface Contact extends KeyedPerson {
	verified: boolean
	/** The server offers a key that this user has not accepted. */
	changed: boolean
}

/** The pins, with verified marks that are still queued. */
export const selectPins = createSelector(
	[(state: RootState) => state.pins, verificationJob.select],
	({ list }, queued): PinList =>
		queued.reduce((pins, { payload: { id, fingerprint, verified } }) => {
			const pin = pins[id]
			return pin?.fingerprint === fingerprint
				? { ...pins, [id]: { ...pin, verified } }
				: pins
		}, list)
)

/** Contacts and blocks by user id, with changes that are still queued. */
export const selectRelations = createSelector(
	[(state: RootState) => state.contacts, relationJob.select],
	({ entities }, queued): Record<string, Relation> =>
		queued.reduce(
			(all, { payload }) => ({ ...all, [payload.person.id]: payload }),
			entities
		)
)

const selectPeople = (kind: Relation['kind']) =>
	createSelector(
		[selectRelations, selectPins],
		(relations, pins): Contact[] =>
			Object.values(relations)
				.filter(relation => relation.kind === kind)
				.map(({ person }) => {
					const changed = trustOf(pins, person) !== 'accepted'
					return {
						...person,
						changed,
						verified: !changed && pins[person.id]?.verified === true
					}
				})
				.sort((a, b) => a.display_name.localeCompare(b.display_name))
	)

export const selectContacts = selectPeople('contact')
export const selectBlocked = selectPeople('blocked')
