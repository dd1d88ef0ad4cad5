import { v5 as uuid } from 'uuid'
import { z } from 'zod'

import {
	base64Schema,
	clientIdSchema,
	countSchema,
	idSchema,
	personSchema,
	sha256Schema,
	timeSchema
} from './fields.schema'
import { LIMITS } from './limits'

const DIRECT_NAMESPACE = '6f1c9d52-3b7e-4a08-9c44-d2e5a7b0f813'

/** Two people arrive at the same id, so they never open two threads. */
export const directThreadId = (...userIds: string[]) =>
	uuid([...userIds].sort().join(' '), DIRECT_NAMESPACE)

/** One member list with one fresh key. */
export const epochRecordSchema = z.object({
	thread_id: idSchema,
	kind: z.enum(['direct', 'group']),
	number: countSchema.positive(),
	/** SHA-256 of the signed record before it. */
	previous: sha256Schema.nullable(),
	/** The number of the last message before it. */
	after: countSchema,
	signer_id: idSchema,
	/** Of the queued change that it carries out, if any. */
	client_id: clientIdSchema.nullable(),
	created_at: timeSchema,
	/** In joining order. The first is the owner. */
	members: z
		.array(personSchema.extend({ wrapped_key: base64Schema(256) }))
		.min(1)
		.max(LIMITS.groupMembers),
	/** Whom the owner removed. Anyone else who is no longer listed has left. */
	removed: z.array(idSchema).max(LIMITS.groupMembers),
	/** Sealed under the epoch's key. */
	name: base64Schema(1024)
})

export type EpochRecord = z.infer<typeof epochRecordSchema>
export type ThreadKind = EpochRecord['kind']

/** As much of an epoch as the rules read. */
interface EpochLink extends Omit<EpochRecord, 'members' | 'name'> {
	hash: string
	members: { id: string; email: string }[]
}

/** Those of `people` who are not among `others`. */
export const absentFrom = <P extends { id: string }>(
	others: readonly { id: string }[],
	people: readonly P[]
) => people.filter(({ id }) => !others.some(other => other.id === id))

function shapeFault(epoch: EpochLink) {
	const ids = epoch.members.map(member => member.id)
	const emails = epoch.members.map(member => member.email)
	if (new Set([...ids, ...emails]).size !== 2 * ids.length)
		return 'it lists someone twice'
	if (!ids.includes(epoch.signer_id)) return 'its signer is not in it'
	if (epoch.kind === 'group')
		// A group must not take the id that two other people's thread will have.
		return z.uuidv4().safeParse(epoch.thread_id).success
			? null
			: 'a group has a random id'
	return ids.length === 2 && epoch.thread_id === directThreadId(...ids)
		? null
		: 'a direct thread has the same two people for ever'
}

function startFault(epoch: EpochLink) {
	if (epoch.signer_id !== epoch.members[0]?.id) return 'only the owner adds'
	if (epoch.number > 1)
		return epoch.kind === 'group'
			? null
			: 'the records before it are missing'
	if (epoch.previous !== null || epoch.after > 0 || epoch.removed.length > 0)
		return 'nothing comes before the first record'
	return epoch.members.length < LIMITS.minGroupMembers
		? 'a thread starts with at least two people'
		: null
}

function stepFault(before: EpochLink, epoch: EpochLink) {
	if (
		epoch.thread_id !== before.thread_id ||
		epoch.kind !== before.kind ||
		epoch.number !== before.number + 1 ||
		epoch.previous !== before.hash ||
		epoch.after < before.after
	)
		return 'it does not follow the record before it'
	const rank = before.members.findIndex(({ id }) => id === epoch.signer_id)
	if (rank < 0) return 'its signer was not a member'

	const gone = absentFrom(epoch.members, before.members)
	const staying = absentFrom(gone, before.members)
	const keepsOrder = staying.every(({ id, email }, place) => {
		const member = epoch.members[place]
		return member?.id === id && member.email === email
	})
	if (!keepsOrder) return 'it changes the order of the members'
	const removable = absentFrom(epoch.members, before.members.slice(rank))
	if (!epoch.removed.every(id => removable.some(member => member.id === id)))
		return 'it removes someone whom its signer cannot remove'
	const needsOwner =
		epoch.members.length > staying.length || epoch.removed.length > 0
	return needsOwner && epoch.signer_id !== epoch.members[0]?.id
		? 'only the owner adds and removes'
		: null
}

/**
 * Why an epoch cannot follow `before`, or null if it can. A member's chain starts,
 * with nothing before it, at the epoch in which the owner added them.
 */
export const epochFault = (before: EpochLink | undefined, epoch: EpochLink) =>
	shapeFault(epoch) ?? (before ? stepFault(before, epoch) : startFault(epoch))
