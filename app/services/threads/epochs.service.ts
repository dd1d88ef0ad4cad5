import { absentFrom, personSchema, routes } from '@waxfold/protocol'

import { lists, signEpoch } from '@/libs/e2ee/epoch'
import { unacceptedKeys } from '@/libs/e2ee/epoch-trust'
import type { KeyedPerson } from '@/libs/e2ee/trust'
import { groupSizeSchema } from '@/schemas/message.schema'
import type { GroupChange } from '@/store/threads/thread-jobs'
import type { ThreadView } from '@/store/threads/threads.selectors'
import { UserError } from '@/utils/user-error'

import { hasCode } from '../api/error.api'
import { untilCurrent } from '../api/revision.api'
import type { Contacts } from '../contacts/contacts.service'
import type { Pins } from '../contacts/pins.service'
import { OnHold } from '../outbox/outbox.interface'
import type { Core } from '../session/core.service'
import { type ThreadIntake, unverifiable } from './thread-intake'
import type { ThreadSync } from './thread-sync.service'

type Change = Pick<GroupChange, 'add' | 'name'> & { clientId?: string }

/** Repeats an `attempt`, which does its own reloading. */
export const whileStale = (attempt: () => Promise<void>) =>
	untilCurrent(attempt, async () => {})

/** Decides whether a thread's key may be used, and makes the next one. */
export function createEpochs(
	{ api, crypto, identity, me, store }: Core,
	pins: Pins,
	contacts: Contacts,
	threads: ThreadSync,
	intake: ThreadIntake
) {
	function writable(id: string) {
		const thread = threads.get(id)
		if (thread.ended)
			throw new UserError('You are no longer a member of this group.')
		if (thread.broken) throw unverifiable()
		if (thread.peer && thread.members.length < 2)
			throw new UserError(`${thread.title} has deleted their account.`)
		if (thread.changedKeys.length > 0) throw new OnHold()
		return thread
	}

	/** The last epoch, if it is for exactly the people whom the user is shown. */
	function usableEpoch({ chain, members, key_epoch, name }: ThreadView) {
		const epoch = chain.at(-1)
		const isUsable =
			epoch?.key &&
			epoch.number === key_epoch &&
			// A member who has reset signs back in without the name, and learns it from the next epoch.
			(epoch.name !== '' || name === '') &&
			epoch.members.length === members.length &&
			members.every(member => lists(epoch, member)) &&
			unacceptedKeys(chain, store.getState().pins.list, me).length === 0
		return isUsable ? epoch : null
	}

	function pinnedKeysOf(
		thread: ThreadView,
		{ id, display_name }: KeyedPerson
	) {
		const pin = store.getState().pins.list[id]
		const offer = thread.offered.find(person => person.id === id)
		if (pin && pins.trustOf(offer ?? pin) === 'accepted') return pin
		throw new UserError(
			`${display_name}’s fingerprint has changed. Accept it in Contacts, then retry.`
		)
	}

	function recordFor(
		thread: ThreadView,
		{ add = [], name, clientId }: Change
	) {
		if ((add.length > 0 || name) && thread.members[0]?.id !== me.id)
			throw new UserError('Only the owner can change this group.')
		const newcomers = absentFrom(thread.members, add).map(person =>
			pinnedKeysOf(thread, person)
		)
		const last = thread.chain.at(-1)
		const members = last
			? [...thread.members, ...newcomers]
			: [me, ...absentFrom([me], thread.members), ...newcomers]
		if (newcomers.length > 0) groupSizeSchema.parse(members.length)
		return signEpoch(crypto, identity, {
			thread_id: thread.id,
			kind: thread.kind,
			number: (last?.number ?? 0) + 1,
			previous: last?.hash ?? null,
			after: thread.last.number,
			client_id: clientId ?? null,
			created_at: new Date().toISOString(),
			members,
			removed: last ? thread.removed : [],
			name: name ?? thread.name
		})
	}

	/** Posts the next epoch, which also carries out every queued removal. */
	const advance = (id: string, change: Change = {}) =>
		threads.inTurn(async () => {
			const record = await recordFor(writable(id), change)
			await api.call(routes.postEpoch, {
				params: { id },
				body: { record }
			})
			await intake.takeEpoch(id, record)
		})

	async function current(id: string) {
		for (;;) {
			const thread = writable(id)
			const epoch = usableEpoch(thread)
			if (epoch) return { epoch, thread }
			await advance(id)
		}
	}

	return {
		advance,
		/** The epoch to send in, which is made first if one is due. */
		current,
		recipients: async (id: string) => writable(id).members,

		/** Runs one write. After a 412 it catches up with the thread, then throws for the caller to try again. */
		async attempt(id: string, write: () => Promise<unknown>) {
			try {
				await write()
			} catch (error) {
				if (!hasCode(error, 'stale')) throw error
				const people = personSchema.array().safeParse(error.stored).data
				if (people)
					threads.change(id, { offered: await pins.meet(people) })
				await threads.reload(id)
				throw error
			}
		},

		/** The user's decision to trust the changed keys that a thread's warning showed. */
		async acceptKeys({ changedKeys, chain, members }: ThreadView) {
			const departed = await Promise.all(
				absentFrom(members, changedKeys).map(({ email }) =>
					contacts.find(email)
				)
			)
			// Accepting a key from the past must not retire the one that has followed it.
			const successors = [
				...(chain.at(-1)?.members ?? []),
				...departed.filter(person => person !== null)
			].filter(
				member =>
					member.id !== me.id && pins.trustOf(member) === 'accepted'
			)
			const isListed = (person: KeyedPerson) =>
				chain.some(epoch => lists(epoch, person))
			return pins.accept(
				...changedKeys.filter(isListed),
				...successors,
				...changedKeys.filter(person => !isListed(person))
			)
		}
	}
}

export type Epochs = ReturnType<typeof createEpochs>
