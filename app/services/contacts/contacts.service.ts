import {
	type Person,
	emailSchema,
	personSchema,
	routes
} from '@waxfold/protocol'
import pLimit from 'p-limit'

import type { KeyedPerson } from '@/libs/e2ee/trust'
import {
	type Relation,
	contactsSlice,
	relationJob
} from '@/store/contacts/contacts.slice'
import { verificationJob } from '@/store/contacts/pins.slice'
import { coalesce } from '@/utils/coalesce'
import { UserError } from '@/utils/user-error'

import type { Core } from '../session/core.service'
import type { Pins } from './pins.service'

const { listed, related } = contactsSlice.actions
const laneOf = (person: Person) => [`contact:${person.id}`]

export function createContacts(
	{ api, me, outbox, realtime, store, sync }: Core,
	pins: Pins
) {
	// A list fetched before a write must not land after it.
	const inTurn = pLimit(1)

	const reload = coalesce(() =>
		inTurn(async () => {
			const { contacts, blocked } = await api.call(
				routes.listContacts,
				{}
			)
			const people = await pins.meet([
				...contacts.map(contact => contact.person),
				...blocked
			])
			store.dispatch(
				listed(
					people.map((person, index) => ({
						person,
						kind: index < contacts.length ? 'contact' : 'blocked'
					}))
				)
			)
		})
	)

	async function upload(relation: Relation) {
		const params = { id: relation.person.id }
		if (relation.kind === 'blocked')
			await api.call(routes.block, { params })
		else {
			const { contacts, pins } = store.getState()
			if (contacts.entities[params.id]?.kind === 'blocked')
				await api.call(routes.unblock, { params })
			if (relation.kind === 'none')
				await api.call(routes.removeContact, { params })
			else
				await api.call(routes.putContact, {
					params,
					body: {
						fingerprint_verified:
							pins.list[params.id]?.verified === true
					}
				})
		}
		store.dispatch(related(relation))
	}

	sync.add({ catchUp: reload })
	realtime.on('contacts.changed', () => sync.inBackground(reload()))
	outbox.define(relationJob, {
		unlisted: true,
		send: ({ payload }) => inTurn(upload, payload)
	})

	const relate = (kind: Relation['kind']) => async (person: KeyedPerson) => {
		const payload = {
			kind,
			person: {
				...personSchema.parse(person),
				fingerprint: person.fingerprint
			}
		}
		await outbox.add(relationJob, { payload, lanes: laneOf(person) })
	}
	const add = relate('contact')

	return {
		add,
		block: relate('blocked'),
		/** Removes a contact, or lifts a block. */
		remove: relate('none'),

		/** Resolves to null if the address has no account. Check the result with `pins.trustOf`. */
		async find(typed: string): Promise<KeyedPerson | null> {
			const email = emailSchema.parse(typed)
			if (email === me.email)
				throw new UserError('That is your own address.')
			const { person } = await api.call(routes.findPerson, {
				body: { email }
			})
			if (!person) return null
			if (person.email !== email)
				throw new UserError(
					'The server answered with someone else. Tell its administrator.'
				)
			return (await pins.meet([person]))[0] ?? null
		},

		invite: async (typed: string) =>
			api.call(routes.invite, {
				body: { email: emailSchema.parse(typed) }
			}),

		/** Marks the fingerprint that the user compared, and makes its owner a contact. */
		async setVerified(person: KeyedPerson, verified: boolean) {
			const { id, fingerprint } = person
			await outbox.add(verificationJob, {
				payload: { id, fingerprint, verified },
				lanes: laneOf(person)
			})
			await add(person)
		}
	}
}

export type Contacts = ReturnType<typeof createContacts>
