import {
	type Share,
	type Terms,
	clientIdSchema,
	countSchema,
	idSchema,
	sha256Schema,
	shareSchema
} from '@waxfold/protocol'
import { z } from 'zod'

const holderSchema = z.object({
	user_id: idSchema,
	fingerprint: sha256Schema,
	shares: z.array(shareSchema)
})

/** All of one person's shares, or all shares through one thread. */
const targetSchema = z.union([
	z.object({ user_id: idSchema }),
	z.object({ thread_id: idSchema })
])

/** The owner's own record of who gets the document key. */
export const holderListSchema = z.object({
	holders: z.array(holderSchema),
	revoked: z.array(
		z.object({
			client_id: clientIdSchema,
			revision: countSchema,
			target: targetSchema
		})
	),
	/** Every queued write that has taken effect, oldest first. It proves a 409, and shows a fork. */
	applied: z.array(clientIdSchema)
})

export type Holder = z.infer<typeof holderSchema>
export type HolderList = z.infer<typeof holderListSchema>
export type RevokeTarget = z.infer<typeof targetSchema>

const endOf = ({ expires_at }: Terms) =>
	expires_at ? Date.parse(expires_at) : Number.MAX_SAFE_INTEGER

export const isLive = (terms: Terms, now: number) => endOf(terms) > now

/** The strongest live permission, for as long as it lasts. */
export const strongest = (shares: Share[], now: number): Share | undefined =>
	shares
		.filter(share => isLive(share, now))
		.sort(
			(a, b) =>
				Number(b.permission === 'download') -
					Number(a.permission === 'download') || endOf(b) - endOf(a)
		)[0]

export const hits = (target: RevokeTarget, userId: string, threadId: string) =>
	'user_id' in target
		? target.user_id === userId
		: target.thread_id === threadId

/** A holder who has no share left is dropped. */
export const keepShares = (
	holders: Holder[],
	keep: (share: Share, holder: Holder) => boolean
): Holder[] =>
	holders
		.map(holder => ({
			...holder,
			shares: holder.shares.filter(share => keep(share, holder))
		}))
		.filter(holder => holder.shares.length > 0)

/** Gives each person this share, in place of any earlier one through its thread. */
export function withShare(
	holders: Holder[],
	people: { id: string; fingerprint: string }[],
	share: Share
): Holder[] {
	const next = new Map(holders.map(holder => [holder.user_id, holder]))
	for (const { id, fingerprint } of people) {
		const others = (next.get(id)?.shares ?? []).filter(
			other => other.thread_id !== share.thread_id
		)
		next.set(id, { user_id: id, fingerprint, shares: [...others, share] })
	}
	return [...next.values()]
}

/** Sets the terms of all of one person's shares. */
export const withTerms = (holders: Holder[], userId: string, terms: Terms) =>
	holders.map(holder =>
		holder.user_id === userId
			? {
					...holder,
					shares: holder.shares.map(share => ({ ...share, ...terms }))
				}
			: holder
	)

export const withoutTarget = (holders: Holder[], target: RevokeTarget) =>
	keepShares(
		holders,
		(share, holder) => !hits(target, holder.user_id, share.thread_id)
	)

/** Whether `later` grew out of `list`, and is not a fork of an older one. */
export const continues = (later: HolderList, list: HolderList) =>
	list.applied.every((clientId, index) => later.applied[index] === clientId)
