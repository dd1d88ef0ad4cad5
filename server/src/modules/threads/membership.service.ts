import { absentFrom, epochFault } from '@waxfold/protocol'
import { inArray } from 'drizzle-orm'

import type { Transaction } from '../../db/database'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import { personColumns, users } from '../accounts/accounts.tables'
import { tellOfChanges } from '../documents/change-documents'
import { endThreadShares } from '../documents/shares.repository'
import * as epochs from './epochs.repository'
import {
	findBlock,
	lockThread,
	memberIdsOf,
	requireMember
} from './members.repository'
import { membersChanged } from './messages.repository'
import { type SignedEpoch, invalidRecord } from './signed-epoch'

/** Others pin whom an epoch lists, so it must list real accounts as they are. */
async function requireRealPeople(tx: Transaction, { members }: SignedEpoch) {
	const accounts = await tx
		.select(personColumns)
		.from(users)
		.where(
			inArray(
				users.id,
				members.map(({ id }) => id)
			)
		)
	const outdated = members.flatMap(member => {
		const account = accounts.find(({ id }) => id === member.id)
		if (!account)
			throw new Refusal(
				'not_found',
				`${member.display_name} no longer has an account.`
			)
		if (
			account.email !== member.email ||
			account.display_name !== member.display_name
		)
			throw invalidRecord('it lists someone under another name')
		return account.public_key === member.public_key &&
			account.signing_key === member.signing_key
			? []
			: [account]
	})
	if (outdated.length > 0)
		throw new Refusal('stale', 'A member has new keys.', {
			stored: outdated
		})
}

async function requireWelcome(
	tx: Transaction,
	signerId: string,
	newcomers: SignedEpoch['members']
) {
	const others = newcomers.filter(({ id }) => id !== signerId)
	const block = await findBlock(
		tx,
		signerId,
		others.map(({ id }) => id)
	)
	const person = others.find(
		({ id }) => id === block?.owner_id || id === block?.blocked_user_id
	)
	if (person)
		throw new Refusal(
			'blocked',
			`You cannot start a conversation with ${person.display_name}.`
		)
}

/** The record must drop exactly those who have left or whom it removes. */
async function requireTrueLeavers(
	tx: Transaction,
	before: SignedEpoch,
	epoch: SignedEpoch
) {
	const present = await memberIdsOf(tx, epoch.thread_id)
	const gone = absentFrom(epoch.members, before.members)
	if (
		absentFrom(gone, before.members).some(({ id }) => !present.includes(id))
	)
		throw membersChanged()
	if (
		gone.some(
			({ id }) => present.includes(id) && !epoch.removed.includes(id)
		)
	)
		throw invalidRecord('it drops a member who has not left')
}

export function createMembership(services: Services) {
	const { events } = services
	const announce = (tx: Transaction, thread_id: string, userIds: string[]) =>
		tx.afterCommit(() =>
			events.publish(userIds, { type: 'member.changed', thread_id })
		)

	async function dismiss(
		tx: Transaction,
		threadId: string,
		userIds: string[]
	) {
		await epochs.deactivate(tx, threadId, userIds)
		announce(tx, threadId, userIds)
		tellOfChanges(
			services,
			tx,
			await endThreadShares(tx, threadId, userIds)
		)
	}

	async function retireKey(tx: Transaction, threadId: string) {
		const present = await memberIdsOf(tx, threadId)
		const last = await epochs.lastEpochOf(tx, threadId)
		const owner = last?.members.find(({ id }) => present.includes(id))
		await epochs.demandNewKey(tx, threadId, owner?.id ?? null)
		if (owner) announce(tx, threadId, present)
		else await epochs.deleteContents(tx, threadId)
	}

	async function depart(tx: Transaction, threadId: string, userId: string) {
		await dismiss(tx, threadId, [userId])
		await retireKey(tx, threadId)
	}

	return {
		async addEpoch(tx: Transaction, epoch: SignedEpoch) {
			const { thread_id: id, signer_id, members, removed } = epoch
			if (epoch.number === 1) await epochs.createThread(tx, epoch)
			const thread = await lockThread(tx, id)
			if (thread?.last_epoch !== 0) await requireMember(tx, id, signer_id)
			if (
				epoch.number - 1 !== thread?.last_epoch ||
				epoch.after !== thread.last_number
			)
				throw membersChanged()

			const before = await epochs.lastEpochOf(tx, id)
			const fault = epochFault(before, epoch)
			if (fault) throw invalidRecord(fault)
			if (before) await requireTrueLeavers(tx, before, epoch)
			await requireRealPeople(tx, epoch)
			await requireWelcome(
				tx,
				signer_id,
				absentFrom(before?.members ?? [], members)
			)

			await epochs.storeEpoch(tx, epoch)
			if (removed.length > 0) await dismiss(tx, id, removed)
			announce(
				tx,
				id,
				members.map(member => member.id)
			)
		},

		/** Carries out the removals of a stale record, or a member could stay in by always writing first. */
		async removeAhead(
			tx: Transaction,
			{ thread_id: id, signer_id, removed }: SignedEpoch
		) {
			const thread = await lockThread(tx, id)
			if (thread?.kind !== 'group' || thread.owner_id !== signer_id)
				return
			for (const userId of await memberIdsOf(tx, id))
				if (removed.includes(userId)) await depart(tx, id, userId)
		},

		async leave(tx: Transaction, threadId: string, userId: string) {
			const thread = await lockThread(tx, threadId)
			await requireMember(tx, threadId, userId)
			if (thread?.kind !== 'group')
				throw new Refusal('invalid', 'Only a group can be left.')
			await depart(tx, threadId, userId)
		},

		async leaveAll(tx: Transaction, userId: string) {
			for (const id of await epochs.lockThreadsOf(tx, userId))
				await depart(tx, id, userId)
		},

		/** After a key reset, so that nothing more is sealed for the old identity. */
		async retireKeysOf(tx: Transaction, userId: string) {
			for (const id of await epochs.lockThreadsOf(tx, userId))
				await retireKey(tx, id)
		}
	}
}

export type Membership = ReturnType<typeof createMembership>
