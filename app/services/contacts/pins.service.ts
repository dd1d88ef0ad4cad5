import { type Person, routes } from '@waxfold/protocol'
import pLimit from 'p-limit'

import { IntegrityError } from '@/libs/e2ee/integrity'
import { type PinList, openPins, sealPins } from '@/libs/e2ee/pins'
import {
	type KeyedPerson,
	followsFrom,
	mergePins,
	trustOf,
	withAccepted,
	withFingerprint
} from '@/libs/e2ee/trust'
import { pinsSlice, verificationJob } from '@/store/contacts/pins.slice'
import { createEmitter } from '@/utils/emitter'
import { UserError } from '@/utils/user-error'

import { hasCode } from '../api/error.api'
import { untilCurrent } from '../api/revision.api'
import type { Core } from '../session/core.service'

/** Which key belongs to whom. The list always holds the user too. */
export function createPins({
	api,
	crypto,
	identity,
	me,
	outbox,
	realtime,
	store,
	sync
}: Core) {
	const inTurn = pLimit(1)
	const changes = createEmitter()
	const known = () => store.getState().pins

	async function download() {
		try {
			const sealed = await api.call(routes.getPins, {})
			return {
				revision: sealed.revision,
				list: await openPins(crypto, identity, sealed)
			}
		} catch (cause) {
			if (
				!(cause instanceof IntegrityError) &&
				!hasCode(cause, 'not_found')
			)
				throw cause
			throw new UserError(
				'Your list of trusted fingerprints is missing or was altered on the server. Tell its administrator.',
				{ cause }
			)
		}
	}

	function keep(pins: { revision: number; list: PinList }) {
		store.dispatch(pinsSlice.actions.received(pins))
		changes.emit()
	}

	async function reload() {
		const pins = await download()
		const { revision, list } = known()
		if (pins.revision < revision || !followsFrom(pins.list, list))
			throw sync.diverged()
		// After a restored backup, another device can reach this revision with more pins.
		if (pins.revision > revision || !followsFrom(list, pins.list))
			keep(pins)
	}

	async function upload(revision: number, list: PinList) {
		await api.call(routes.putPins, {
			body: await sealPins(crypto, identity, revision, list)
		})
		keep({ revision, list })
	}

	const edit = (change: (list: PinList) => PinList) =>
		inTurn(async () => {
			// A fork can have the known revision, so compare-and-set alone would overwrite it.
			if (!known().revision || store.getState().sync.diverged)
				await reload()
			await untilCurrent(async () => {
				const { revision, list } = known()
				const next = change(list)
				if (next !== list) await upload(revision + 1, next)
			}, reload)
		})

	sync.add({
		catchUp: () => inTurn(reload),
		// What this device has accepted goes back to the server, so no pin is lost.
		startAfresh: () =>
			inTurn(async () => {
				const { revision, list } = await download()
				await upload(revision + 1, mergePins(list, known().list))
				return []
			})
	})
	realtime.on('contacts.changed', () => sync.inBackground(inTurn(reload)))
	changes.subscribe(outbox.wake)

	outbox.define(verificationJob, {
		unlisted: true,
		send: ({ payload: { id, fingerprint, verified } }) =>
			edit(list => {
				const pin = list[id]
				return pin?.fingerprint === fingerprint &&
					pin.verified !== verified
					? { ...list, [id]: { ...pin, verified } }
					: list
			})
	})

	return {
		/** Fires when the list changes, also through another device. */
		onChange: changes.subscribe,

		trustOf: (person: Parameters<typeof trustOf>[1]) =>
			trustOf(known().list, person),

		/**
		 * Computes each fingerprint, and pins whoever is seen for the first time, in
		 * one write. A known person comes back under their pinned name.
		 */
		async meet<P extends Person>(people: readonly P[]) {
			const keyed = await Promise.all(
				people.map(person => withFingerprint(crypto, person))
			)
			const isUnseen = (list: PinList, person: KeyedPerson) =>
				trustOf(list, person) === 'unseen'
			if (keyed.some(person => isUnseen(known().list, person)))
				await edit(list =>
					keyed.reduce(
						(next, person) =>
							isUnseen(next, person)
								? withAccepted(next, person)
								: next,
						list
					)
				)
			const { list } = known()
			return keyed.map(person => ({
				...person,
				display_name:
					list[person.id]?.display_name ?? person.display_name
			}))
		},

		/** The user's decision to trust changed keys. Of one person's keys, the last becomes current. */
		async accept(...people: KeyedPerson[]) {
			if (
				people.some(
					({ id, email }) => id === me.id || email === me.email
				)
			)
				throw new UserError(
					'That key claims to be yours, and it is not. It cannot be accepted.'
				)
			await edit(list => people.reduce(withAccepted, list))
		}
	}
}

export type Pins = ReturnType<typeof createPins>
