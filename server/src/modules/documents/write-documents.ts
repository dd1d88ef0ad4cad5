import type { DocumentWrite } from '@waxfold/protocol'

import type { Transaction } from '../../db/database'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import { requireOwner } from './access'
import {
	addVersion,
	lockDocuments,
	putDocuments,
	takeStaged
} from './documents.repository'
import { type Holding, recordChanges } from './feed.repository'
import {
	type KeyRow,
	deleteKeys,
	holdingsOf,
	putKeys
} from './shares.repository'

interface Writing {
	ownerId: string
	writes: DocumentWrite[]
	/** Only the members of the thread that gets the card can gain a share. */
	through?: { threadId: string; memberIds: string[] }
}

const stale = () =>
	new Refusal('stale', 'This document has changed meanwhile. Try again.')

const nameOf = ({ document_id, user_id }: Holding) =>
	`${document_id}/${user_id}`

function keyRowsOf({ ownerId, writes }: Writing): KeyRow[] {
	return writes.flatMap(({ id: document_id, key, holders }) => {
		if (holders.some(holder => holder.user_id === ownerId))
			throw new Refusal(
				'invalid',
				'An owner cannot be one of the holders.'
			)
		return [
			{ document_id, user_id: ownerId, key, shares: [] },
			...holders.map(holder => ({ ...holder, document_id }))
		]
	})
}

/** Returns everyone who holds these documents or just lost them. */
async function replaceKeys(tx: Transaction, writing: Writing) {
	const { through, writes } = writing
	const before = await holdingsOf(
		tx,
		writes.map(({ id }) => id)
	)
	const dropped = new Map(before.map(holding => [nameOf(holding), holding]))
	const rows = keyRowsOf(writing)
	for (const row of rows) {
		const allowed =
			dropped.get(nameOf(row))?.shares.map(share => share.thread_id) ?? []
		if (through?.memberIds.includes(row.user_id))
			allowed.push(through.threadId)
		// The writer has not yet seen that this holder left.
		if (row.shares.some(share => !allowed.includes(share.thread_id)))
			throw stale()
		dropped.delete(nameOf(row))
	}
	if (dropped.size) await deleteKeys(tx, [...dropped.values()])
	await putKeys(tx, rows)
	return [...rows, ...dropped.values()]
}

async function commitVersion(
	{ storage }: Services,
	tx: Transaction,
	version: NonNullable<DocumentWrite['version']> & {
		author_id: string
		document_id: string
		number: number
	}
) {
	const [staged, ...repeats] = await takeStaged(tx, version)
	if (!staged)
		throw new Refusal(
			'not_found',
			'The uploaded file is no longer on the server. Upload it again.'
		)
	await storage.keep(tx, [staged.blob_key])
	if (repeats.length)
		await storage.release(
			tx,
			repeats.map(({ blob_key }) => blob_key)
		)
	if (!(await addVersion(tx, { ...staged, ...version })))
		throw new Refusal('invalid', 'Another version already has this id.')
}

/** Stores the next revision of each document, and returns the users to tell. */
export async function writeDocuments(
	services: Services,
	tx: Transaction,
	writing: Writing
) {
	const { ownerId, writes } = writing
	const stored = await lockDocuments(
		tx,
		writes.map(({ id }) => id)
	)
	requireOwner(stored, ownerId)
	for (const { id, revision, version } of writes) {
		if (revision > 1 && !stored.some(document => document.id === id))
			throw stale()
		if (revision === 1 && !version)
			throw new Refusal('invalid', 'A new document needs a version.')
	}

	const written = await putDocuments(tx, ownerId, writes)
	if (written.length < writes.length) throw stale()
	for (const { id, current_version: number } of written) {
		const version = writes.find(write => write.id === id)?.version
		if (version)
			await commitVersion(services, tx, {
				...version,
				author_id: ownerId,
				document_id: id,
				number
			})
	}
	return recordChanges(tx, await replaceKeys(tx, writing))
}
