import type { Queries } from '../../db/database'
import { Refusal } from '../../refusal'
import { findVersion } from './documents.repository'
import { type Holding, hasEverHeld } from './feed.repository'
import { findLiveHolding } from './shares.repository'

export const notFound = () =>
	new Refusal('not_found', 'There is no such document.')

export const revoked = () => new Refusal('revoked', 'No longer shared')

export function requireOwner(
	documents: { owner_id: string }[],
	userId: string
) {
	if (documents.some(({ owner_id }) => owner_id !== userId))
		throw new Refusal('forbidden', 'Only its owner can change a document.')
}

/** Someone who never held a document does not learn that it exists. */
export async function requireHolding(db: Queries, wanted: Holding) {
	const holding = await findLiveHolding(db, wanted)
	if (!holding) throw (await hasEverHeld(db, wanted)) ? revoked() : notFound()
	return holding
}

export async function requireVersion(db: Queries, user_id: string, id: string) {
	const version = await findVersion(db, id)
	if (!version) throw notFound()
	await requireHolding(db, { user_id, document_id: version.document_id })
	return version
}
