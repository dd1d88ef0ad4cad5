import { CHUNK_BYTES } from '@waxfold/protocol'
import { afterEach, expect, it, vi } from 'vitest'

import { toBase64 } from '@/libs/bytes'
import { sealDocument } from '@/libs/e2ee/document'
import { wrapKey } from '@/libs/e2ee/envelope'
import { describeError } from '@/services/api/error.api'

import { signIn } from '../support/client'
import {
	VIEW,
	addVersion,
	backUpDocuments,
	blobKeysOf,
	documentOf,
	errorsOf,
	holdersOf,
	keysWithinReach,
	noise,
	queueVersion,
	revoke,
	shareWith,
	storeDocument,
	textOf,
	versionsWithinReach
} from '../support/documents'
import { ciphers, inventPerson, newClientId } from '../support/forgery'
import { setStage } from '../support/stage'
import { group, removeMember, settle } from '../support/threads'

const { server, people } = await setStage()
afterEach(() => vi.useRealTimers())

const DAMAGED = 'This file is damaged or was altered'
const SEALED_CHUNK = CHUNK_BYTES + 16

const outcomeOf = (client, id, number?) =>
	textOf(client, id, number).catch(describeError)

/** Has the server announce a record that was changed behind its back. */
async function announce(id, ...clients) {
	await server.sql(
		`with moved as (update document_feeds set heads = (heads[1] + 1) || heads returning user_id, heads[1] as head)
		update document_changes c set position = head from moved where c.user_id = moved.user_id and document_id = $1`,
		[id]
	)
	await settle(...clients)
}

/** Collects every revision that the client sends, stored or not. */
function recordWrites(client) {
	const writes = []
	client.wire.intercept = (call, next) => {
		writes.push(...(call.body?.writes ?? []))
		return next()
	}
	return writes
}

const setKey = (id, client, wrapped) =>
	server.sql(
		'update document_keys set wrapped_key = $3 where document_id = $1 and user_id = $2',
		[id, client.me.id, wrapped]
	)

it.each([
	['passed off as the present one', true],
	['offered as from before a reset', false]
])(
	'Dishonest server 1: an own document signed by an invented key, %s, is rejected',
	async (_how, asPresent) => {
		const [a] = await people('Ann')
		const id = await storeDocument(a, 'Lease')
		const { identity, me } = await inventPerson(a.me)
		const entry = a.state.documents.entities[id]
		const forger = {
			...identity,
			wrappingKey: a.session.identity.wrappingKey
		}
		const forged = await sealDocument(
			ciphers,
			forger,
			{ ...entry, manifest: { ...entry.manifest, title: 'Forged' } },
			() => undefined
		)
		await server.sql(
			'update documents set manifest = $2, public_key = $3, signing_key = $4 where id = $1',
			[id, forged.manifest, me.public_key, me.signing_key]
		)
		await setKey(id, a, forged.key.wrapped_key)
		if (!asPresent)
			await server.sql(
				'update document_keys set wrapped_for = $2 where document_id = $1',
				[id, me.signing_key]
			)
		await announce(id, a)

		const fresh = await signIn(server, a.login)
		expect(await outcomeOf(a, id)).toBe(DAMAGED)
		expect(documentOf(fresh, id).problem).toBe(
			asPresent ? 'damaged' : 'before_reset'
		)
		expect(JSON.stringify([a.state, fresh.state])).not.toContain('Forged')
	}
)

it('Dishonest server 4: nothing is shown or sealed under a document key of its own', async () => {
	const [a, b] = await people('Ann', 'Bob')
	const id = await storeDocument(a, 'Lease')
	await shareWith(a, b, [id])
	for (const client of [a, b])
		await setKey(
			id,
			client,
			toBase64(
				await wrapKey(
					ciphers,
					client.session.identity,
					['document-key', id, 2, client.me.id],
					noise(32)
				)
			)
		)
	await announce(id, a, b)
	expect([await outcomeOf(a, id), await outcomeOf(b, id)]).toEqual([
		DAMAGED,
		DAMAGED
	])
	a.wire.requests.length = 0
	await addVersion(a, id, 'two')
	expect(errorsOf(a)).toEqual([DAMAGED])
	expect(a.wire.requests).not.toContain('POST /documents')
})

it('Dishonest server 11: an extra user among the holders gets no key', async () => {
	const [a, b, c] = await people('Ann', 'Bob', 'Cy')
	const family = await group(a, [b, c])
	const id = await storeDocument(a, 'Lease')
	await shareWith(a, b, [id])
	await server.sql(
		"insert into document_keys (document_id, user_id, shares, permission) values ($1, $2, $3, 'view')",
		[id, c.me.id, JSON.stringify([{ ...VIEW, thread_id: family }])]
	)
	await announce(id, a)
	expect([
		a.state.documents.entities[id].rows.length,
		holdersOf(a, id)
	]).toEqual([2, ['Bob']])
	await addVersion(a, id, 'two')
	expect([
		await versionsWithinReach(server, c, id),
		await textOf(b, id)
	]).toEqual([[], 'two'])
})

it.each(['an expired', 'a removed', 'a revoked'])(
	'Dishonest server 12: %s holder whose row is kept cannot read the next version',
	async how => {
		const [a, b, c] = await people('Ann', 'Bob', 'Cy')
		const family = await group(a, [b, c])
		const id = await storeDocument(a, 'Lease')
		const end = Date.now() + 240_000
		await a.session.shares.send({
			documentIds: [id],
			to: [family],
			terms: { ...VIEW, expires_at: new Date(end).toISOString() }
		})
		await shareWith(a, c, [id])
		const kept = await keysWithinReach(server, b, id)
		const [row] = await server.sql(
			'select * from document_keys where document_id = $1 and user_id = $2',
			[id, b.me.id]
		)

		if (how === 'an expired')
			vi.useFakeTimers({ toFake: ['Date'], now: end })
		else
			await (how === 'a removed'
				? removeMember(a, family, b)
				: revoke(a, id, b))
		await server.sql(
			'insert into document_keys select * from json_populate_record(null::document_keys, $1) on conflict do nothing',
			[row]
		)
		await announce(id, a)
		expect(a.state.documents.entities[id].rows).toHaveLength(2)
		await addVersion(a, id, 'two')
		expect(await versionsWithinReach(server, b, id, kept)).toEqual([])
		expect(await versionsWithinReach(server, c, id)).toHaveLength(2)
	}
)

it.each(['the same', 'another'])(
	'Dishonest server 13: an upload queued before a revoke on %s device is never wrapped for the revoked holder',
	async where => {
		const [a, b] = await people('Ann', 'Bob')
		const id = await storeDocument(a, 'Lease')
		await shareWith(a, b, [id])
		const kept = await keysWithinReach(server, b, id)
		const sent = recordWrites(a)
		a.wire.setOnline(false)
		await queueVersion(a, id, 'two')
		if (where === 'another')
			await revoke(await signIn(server, a.login), id, b)
		else await a.session.documents.revoke([id], { user_id: b.me.id })
		a.wire.setOnline(true)
		await a.drained()

		expect(sent.filter(write => write.version)).toHaveLength(1)
		expect(sent.flatMap(write => write.holders)).toEqual([])
		expect([
			errorsOf(a),
			await versionsWithinReach(server, b, id, kept)
		]).toEqual([[], []])
	}
)

it('Dishonest server 14: download stays off when the row or the grant says otherwise', async () => {
	const [a, b] = await people('Ann', 'Bob')
	const id = await storeDocument(a, 'Lease')
	await shareWith(a, b, [id])
	const [{ signed_grant }] = await server.sql(
		"update document_keys set permission = 'download', shares = replace(shares::text, 'view', 'download')::jsonb where user_id = $1 returning signed_grant",
		[b.me.id]
	)
	const fresh = await signIn(server, b.login)
	await expect(fresh.session.exports.file(id)).rejects.toThrow('viewing only')

	await server.sql(
		'update document_keys set signed_grant = $2 where user_id = $1',
		[b.me.id, btoa(atob(signed_grant).replace('"view"', '"download"'))]
	)
	expect(await fresh.session.exports.file(id).catch(describeError)).toBe(
		DAMAGED
	)
	expect([documentOf(fresh, id).canDownload, fresh.hands.exported]).toEqual([
		false,
		[]
	])
})

it('Dishonest server 15: blobs swapped between versions or documents are damaged', async () => {
	const [a] = await people('Ann')
	const [lease, will] = [
		await storeDocument(a, 'Lease', 'one'),
		await storeDocument(a, 'Will', 'own')
	]
	await addVersion(a, lease, 'two')
	const keys = [
		...(await blobKeysOf(server, lease)),
		...(await blobKeysOf(server, will))
	]
	const blobs = await Promise.all(keys.map(server.blobs.read))
	await Promise.all(
		keys.map((key, index) =>
			server.blobs.write(key, blobs[(index + 1) % 3])
		)
	)
	a.disk.blobs.clear()
	expect([
		await outcomeOf(a, lease, 1),
		await outcomeOf(a, lease, 2),
		await outcomeOf(a, will)
	]).toEqual(Array(3).fill(DAMAGED))
})

it('Dishonest server 15: manifests swapped between documents, with their keys, are damaged', async () => {
	const [a] = await people('Ann')
	const ids = [
		await storeDocument(a, 'Lease'),
		await storeDocument(a, 'Will')
	]
	await server.sql(
		'update documents d set manifest = o.manifest, holder_list = o.holder_list from documents o where d.id = any($1) and o.id = any($1) and o.id <> d.id',
		[ids]
	)
	await server.sql(
		'update document_keys k set wrapped_key = o.wrapped_key from document_keys o where k.user_id = $1 and o.user_id = $1 and o.document_id <> k.document_id',
		[a.me.id]
	)
	await announce(ids[0], a)
	expect([
		await outcomeOf(a, ids[0]),
		await outcomeOf(await signIn(server, a.login), ids[1])
	]).toEqual([DAMAGED, DAMAGED])
})

it.each([
	[
		'a byte flipped',
		blob =>
			blob.map((byte, at) => (at === 2 * SEALED_CHUNK ? byte ^ 1 : byte))
	],
	[
		'two chunks swapped',
		blob =>
			Buffer.concat([
				blob.subarray(SEALED_CHUNK, 2 * SEALED_CHUNK),
				blob.subarray(0, SEALED_CHUNK),
				blob.subarray(2 * SEALED_CHUNK)
			])
	],
	['its last chunk cut off', blob => blob.subarray(0, 2 * SEALED_CHUNK)]
])(
	'Dishonest server 16: a blob with %s is damaged, and nothing of it comes out',
	async (_how, alter) => {
		const [a] = await people('Ann')
		const id = await storeDocument(a, 'Scan', noise(3 * CHUNK_BYTES))
		const [key] = await blobKeysOf(server, id)
		await server.blobs.write(key, alter(await server.blobs.read(key)))
		a.disk.blobs.clear()
		expect(await a.session.exports.file(id).catch(describeError)).toBe(
			DAMAGED
		)
		expect([a.hands.exported, a.disk.blobs.size]).toEqual([[], 0])
	}
)

it.each(['as it was', 'and written past by a new device'])(
	'Dishonest server 17: a revoked holder stays out when the manifest is rolled back %s',
	async how => {
		const [a, b] = await people('Ann', 'Bob')
		const id = await storeDocument(a, 'Lease')
		await shareWith(a, b, [id])
		const restore = await backUpDocuments(server)
		await revoke(a, id, b)
		await settle(a)
		a.wire.interceptEvent = () => null
		await restore()
		if (how !== 'as it was') {
			const fresh = await signIn(server, a.login)
			for (const title of ['x', 'y'])
				await fresh.session.documents.rename(id, title)
			await fresh.drained()
		}
		const sent = recordWrites(a)
		await queueVersion(a, id, 'two')
		await a.until(state => state.sync.diverged)
		expect([
			holdersOf(a, id),
			sent.flatMap(write => write.holders)
		]).toEqual([[], []])
		expect(await versionsWithinReach(server, b, id)).toHaveLength(1)
	}
)

it('Dishonest server 21: a 409 does not pass a revocation off as stored', async () => {
	const [a, b] = await people('Ann', 'Bob')
	const id = await storeDocument(a, 'Lease')
	await shareWith(a, b, [id])
	const stored = { client_id: newClientId(), document_ids: [id] }
	a.wire.intercept = (call, next) =>
		call.body?.writes
			? {
					status: 409,
					body: { code: 'duplicate', message: 'Stored', stored }
				}
			: next()
	await revoke(a, id, b)
	expect([errorsOf(a), holdersOf(a, id)]).toEqual([
		[expect.stringContaining('but it does not')],
		['Bob']
	])
})

it('Dishonest server: an own document is not wiped from the device without the owner’s signature', async () => {
	const [a] = await people('Ann')
	const id = await storeDocument(a, 'Lease')
	await server.sql('delete from document_keys where document_id = $1', [id])
	await announce(id, a)
	expect([a.state.sync.diverged, await textOf(a, id)]).toEqual([
		true,
		'Lease'
	])
})
