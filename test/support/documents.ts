import { randomBytes } from 'node:crypto'

import { fromBase64, fromUtf8, sourceOf, toUtf8 } from '@/libs/bytes'
import { claimsOf, unseal, unwrapKey } from '@/libs/e2ee/envelope'
import { selectDocument } from '@/store/documents/documents.selectors'

import { directThread, settle } from './threads'

export const VIEW = { permission: 'view', expires_at: null } as const
export const DOWNLOAD = { permission: 'download', expires_at: null } as const

export const noise = size => new Uint8Array(randomBytes(size))
export const sameBytes = (a, b) => Buffer.compare(a, b) === 0

export const documentOf = (client, id) => selectDocument(client.state, id)

export const holdersOf = (client, id) =>
	documentOf(client, id)
		.holders.map(
			({ user_id }) => client.state.pins.list[user_id].display_name
		)
		.sort()

export const errorsOf = client =>
	client.state.outbox.items.map(item => item.error)

async function save(client, documentId, content, fields) {
	await client.session.uploads.save({
		documentId,
		versionId: crypto.randomUUID(),
		file: sourceOf(typeof content === 'string' ? toUtf8(content) : content),
		fileName: `${fields.title ?? 'revised'}.txt`,
		...fields
	})
	return documentId
}

/** Queues a new document of text or bytes, and resolves to its id. */
export const queueDocument = (
	client,
	title,
	content: unknown = title,
	fields = {}
) => save(client, crypto.randomUUID(), content, { title, ...fields })

export const queueVersion = (client, id, content, fields = {}) =>
	save(client, id, content, fields)

export async function storeDocument(
	client,
	title,
	content: unknown = title,
	fields = {}
) {
	const id = await queueDocument(client, title, content, fields)
	await client.drained()
	return id
}

export async function addVersion(client, id, content, fields = {}) {
	await queueVersion(client, id, content, fields)
	await client.drained()
}

/** Shares through the direct thread, and resolves to that thread's id. */
export async function shareWith(
	owner,
	other,
	documentIds,
	terms: object = VIEW,
	more = {}
) {
	const threadId = await directThread(owner, other)
	await owner.session.shares.send({
		documentIds,
		to: [threadId],
		terms,
		...more
	})
	await settle(owner, other)
	return threadId
}

export async function revoke(owner, id, other) {
	await owner.session.documents.revoke([id], { user_id: other.me.id })
	await owner.drained()
}

/** A version's text, by its number. The current one by default. */
export const textOf = async (client, id, number?) =>
	fromUtf8(
		await client.session.files.read(
			id,
			number && documentOf(client, id).versions[number - 1].id
		)
	)

export const cachedFilesOf = (client, id) =>
	[...client.disk.blobs.keys()].filter(name => name.includes(id))

export const blobKeysOf = async (server, id) =>
	(
		await server.sql(
			'select blob_key from document_versions where document_id = $1 order by number',
			[id]
		)
	).map(row => row.blob_key)

/** Every document key that `client` can unwrap with the whole database in hand. */
export async function keysWithinReach(server, client, id) {
	const { crypto, identity } = client.session
	const rows = await server.sql(
		'select user_id, wrapped_key, revision from document_keys join documents on id = document_id where id = $1 and wrapped_key is not null',
		[id]
	)
	const tries = await Promise.allSettled(
		rows.map(row =>
			unwrapKey(
				crypto,
				identity,
				['document-key', id, row.revision, row.user_id],
				fromBase64(row.wrapped_key)
			)
		)
	)
	return tries.flatMap(result =>
		result.status === 'fulfilled' ? [result.value] : []
	)
}

/** The ids of the versions whose blob keys `client` can get from the database, with the keys that it `kept` too. */
export async function versionsWithinReach(server, client, id, kept = []) {
	const { crypto } = client.session
	const [{ manifest, revision }] = await server.sql(
		'select * from documents where id = $1',
		[id]
	)
	const keys = [...kept, ...(await keysWithinReach(server, client, id))]
	return Promise.any(
		keys.map(async key =>
			unseal(
				crypto,
				await crypto.aesKey(key),
				['manifest', id, revision],
				fromBase64(manifest)
			)
		)
	).then(
		signed =>
			JSON.parse(fromUtf8(claimsOf(signed).payload)).versions.map(
				version => version.id
			),
		() => []
	)
}

const TABLES = [
	'documents',
	'document_versions',
	'document_keys',
	'document_writes',
	'document_feeds',
	'document_changes'
]

/** Backs the document tables up, and resolves to the function that restores them. */
export async function backUpDocuments(server) {
	const copy = `backup_${randomBytes(4).toString('hex')}`
	const each = statement => server.sql(TABLES.map(statement).join(';'))
	await each(table => `create table ${copy}_${table} as table ${table}`)
	return () =>
		each(
			table =>
				`delete from ${table}; insert into ${table} table ${copy}_${table}`
		)
}
