import type { DocumentWrite, PublicKeys } from '@waxfold/protocol'
import { and, eq, inArray, sql } from 'drizzle-orm'

import { now } from '../../db/columns'
import type { Queries } from '../../db/database'
import { users } from '../accounts/accounts.tables'
import {
	documentVersions,
	documentWrites,
	documents,
	stagedVersions
} from './documents.tables'

type Staged = typeof stagedVersions.$inferInsert

/** Whoever changes a document or its keys takes this lock first. */
export const lockDocuments = (tx: Queries, ids: string[]) =>
	findDocuments(tx, ids).orderBy(documents.id).for('no key update')

export const findDocuments = (db: Queries, ids: string[]) =>
	db
		.select({
			id: documents.id,
			owner_id: documents.owner_id,
			revision: documents.revision,
			current_version: documents.current_version,
			deleted: documents.deleted
		})
		.from(documents)
		.where(inArray(documents.id, ids))

/** Resolves to the earlier write if this client_id is already stored. */
export async function claimWrite(
	tx: Queries,
	write: typeof documentWrites.$inferInsert
) {
	const { rowCount } = await tx
		.insert(documentWrites)
		.values(write)
		.onConflictDoNothing()
	if (rowCount) return undefined
	const [stored] = await tx
		.select({
			client_id: documentWrites.client_id,
			document_ids: documentWrites.document_ids
		})
		.from(documentWrites)
		.where(
			and(
				eq(documentWrites.author_id, write.author_id),
				eq(documentWrites.client_id, write.client_id)
			)
		)
	return stored
}

/** Compare-and-set. It returns the documents whose revision did follow the stored one. */
export function putDocuments(
	tx: Queries,
	owner_id: string,
	writes: DocumentWrite[]
) {
	const ownerKey = (name: keyof PublicKeys) =>
		sql`(select ${users[name]} from ${users} where ${users.id} = ${owner_id})`
	return tx
		.insert(documents)
		.values(
			writes.map(({ id, revision, manifest, holder_list, version }) => ({
				id,
				owner_id,
				revision,
				manifest,
				holder_list,
				public_key: ownerKey('public_key'),
				signing_key: ownerKey('signing_key'),
				current_version: version ? 1 : 0
			}))
		)
		.onConflictDoUpdate({
			target: documents.id,
			setWhere: sql`${documents.revision} = excluded.revision - 1
				and ${documents.owner_id} = excluded.owner_id and not ${documents.deleted}`,
			set: {
				revision: sql`excluded.revision`,
				manifest: sql`excluded.manifest`,
				holder_list: sql`excluded.holder_list`,
				public_key: sql`excluded.public_key`,
				signing_key: sql`excluded.signing_key`,
				current_version: sql`${documents.current_version} + excluded.current_version`,
				updated_at: now
			}
		})
		.returning({
			id: documents.id,
			current_version: documents.current_version
		})
}

export const stageVersion = (db: Queries, staged: Staged) =>
	db.insert(stagedVersions).values(staged)

/** A retried upload can have staged one version more than once. */
export const takeStaged = (
	tx: Queries,
	{
		author_id,
		document_id,
		id
	}: Pick<Staged, 'author_id' | 'document_id'> & { id?: string }
) =>
	tx
		.delete(stagedVersions)
		.where(
			and(
				eq(stagedVersions.author_id, author_id),
				eq(stagedVersions.document_id, document_id),
				id ? eq(stagedVersions.id, id) : undefined
			)
		)
		.returning()

export const addVersion = async (
	tx: Queries,
	version: typeof documentVersions.$inferInsert
) =>
	(await tx.insert(documentVersions).values(version).onConflictDoNothing())
		.rowCount === 1

export const findVersion = async (db: Queries, id: string) =>
	(
		await db
			.select()
			.from(documentVersions)
			.where(eq(documentVersions.id, id))
	)[0]

/** Returns the deleted versions. */
export async function emptyDocument(
	tx: Queries,
	id: string,
	deletion_proof: string
) {
	await tx
		.update(documents)
		.set({
			deleted: true,
			deletion_proof,
			manifest: '',
			holder_list: '',
			current_version: 0,
			updated_at: now
		})
		.where(eq(documents.id, id))
	return tx
		.delete(documentVersions)
		.where(eq(documentVersions.document_id, id))
		.returning({ blob_key: documentVersions.blob_key })
}
