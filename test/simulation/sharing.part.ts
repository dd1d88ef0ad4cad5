import { expect } from 'vitest'

import { openHolderList } from '@/libs/e2ee/document'
import { selectOwnDocuments } from '@/store/documents/documents.selectors'
import { selectThreads } from '@/store/threads/threads.selectors'

import {
	DOWNLOAD,
	VIEW,
	documentOf,
	queueDocument,
	queueVersion,
	storeDocument,
	textOf,
	versionsWithinReach
} from '../support/documents'

const FAIR_FAILURE = /You revoked|no longer a member/

/** Notes everyone whom a revision was ever wrapped for, as a server that keeps all could. */
const KEEP_HISTORY = `
	create table key_history (id uuid, user_id uuid, revision integer, holder_list text);
	create function note_key() returns trigger language plpgsql as $$ begin
		insert into key_history select id, new.user_id, revision, holder_list
		from documents where id = new.document_id and owner_id <> new.user_id;
		return null;
	end $$;
	create trigger note_key after insert or update of wrapped_key on document_keys
	for each row execute function note_key()`

export async function createPart({ server, users, devices, pick }) {
	await server.sql(KEEP_HISTORY)
	const [owner, ...others] = users
	const ownDevices = devices.filter(device => device.me.id === owner.me.id)
	/** The text of every version that was saved, by document. */
	const saved = new Map()
	/** Every share and revocation that was queued, by client_id. */
	const intents = new Map()
	let count = 0

	for (const title of ['Lease', 'Will'])
		saved.set(await storeDocument(owner, title), [title])

	const onDocument = act => async () => {
		const device = pick(ownDevices)
		const document = pick(selectOwnDocuments(device.state))
		if (document) await act(device, document.id)
		for (const { client_id, payload } of device.state.outbox.items)
			intents.set(client_id, payload)
	}
	const anyThread = device =>
		pick(selectThreads(device.state).filter(thread => thread.canSend))?.id

	async function revise(device, id) {
		const text = `Version ${++count}`
		saved.get(id).push(text)
		await queueVersion(device, id, text)
	}

	/** The shares that these writes leave standing, worked out from what the user asked for. */
	async function replay(applied) {
		const cards = await server.sql(
			`select m.client_id, m.thread_id, e.number, e.member_ids from messages m
			join thread_epochs e on e.thread_id = m.thread_id and e.number = m.key_epoch
			where m.client_id = any($1)`,
			[applied]
		)
		const shares = new Map()
		for (const clientId of applied) {
			const { body, change } = intents.get(clientId) ?? {}
			const { thread_id, number, member_ids } =
				cards.find(card => card.client_id === clientId) ?? {}
			for (const user_id of body ? member_ids : [])
				shares.set(user_id + thread_id, {
					user_id,
					thread_id,
					number,
					permission: body.permission
				})
			for (const [key, share] of shares)
				if (
					change?.target &&
					Object.entries(change.target).every(
						([field, id]) => share[field] === id
					)
				)
					shares.delete(key)
		}
		return [...shares.values()]
	}

	/** Whether both the holder and the owner have been in the thread ever since. */
	async function hasLasted({ user_id, thread_id, number }) {
		const [{ lasted }] = await server.sql(
			`select bool_and(member_ids @> $3) and
				(select count(*) = 2 from thread_members where thread_id = $1 and active and user_id = any($3)) as lasted
			from thread_epochs where thread_id = $1 and number >= $2`,
			[thread_id, number, [user_id, owner.me.id]]
		)
		return lasted
	}

	async function checkDocument(id, texts) {
		for (const row of await server.sql(
			'select * from key_history where id = $1',
			[id]
		)) {
			const { applied } = await openHolderList(
				owner.session.crypto,
				owner.session.identity,
				row
			)
			expect(
				(await replay(applied)).map(share => share.user_id)
			).toContain(row.user_id)
		}

		const live = []
		for (const share of await replay(
			owner.state.documents.entities[id].list.applied
		))
			if (await hasLasted(share)) live.push(share)
		for (const device of devices) {
			const shares = ownDevices.includes(device)
				? [DOWNLOAD]
				: live.filter(share => share.user_id === device.me.id)
			expect(await versionsWithinReach(server, device, id)).toHaveLength(
				shares.length && texts.length
			)
			expect(documentOf(device, id)?.canDownload).toBe(
				shares.length
					? shares.some(share => share.permission === 'download')
					: undefined
			)
			if (!shares.length) continue
			const read = await Promise.all(
				texts.map((_, index) => textOf(device, id, index + 1))
			)
			expect(read.sort()).toEqual(texts.sort())
		}
	}

	return {
		actions: {
			store: [
				1,
				async () => {
					const title = `Paper ${++count}`
					saved.set(await queueDocument(pick(ownDevices), title), [
						title
					])
				}
			],
			addVersion: [8, onDocument(revise)],
			addVersionsAtOnce: [
				4,
				onDocument((_, id) =>
					Promise.all(
						ownDevices
							.filter(device => documentOf(device, id))
							.map(device => revise(device, id))
					)
				)
			],
			retitle: [
				2,
				onDocument(({ session }, id) =>
					session.documents.rename(id, `Paper ${++count}`)
				)
			],
			share: [
				16,
				onDocument((device, id) =>
					device.session.shares.send({
						documentIds: [
							id,
							pick(selectOwnDocuments(device.state)).id
						],
						to: [
							pick([anyThread(device), undefined]) ??
								pick(others).me
						],
						terms: pick([VIEW, DOWNLOAD])
					})
				)
			],
			revoke: [
				5,
				onDocument((device, id) => {
					const holder = pick(documentOf(device, id).holders)
					const targets = holder && [
						{ user_id: holder.user_id },
						{ thread_id: holder.thread_ids[0] }
					]
					return (
						targets &&
						device.session.documents.revoke([id], pick(targets))
					)
				})
			]
		},

		async check() {
			const failed = ownDevices.flatMap(
				device => device.state.outbox.items
			)
			for (const { kind, error } of failed)
				if (kind.startsWith('document.'))
					expect(error).toMatch(FAIR_FAILURE)
			for (const [clientId, { body, document_ids }] of intents)
				for (const id of document_ids ??
					body?.documents?.map(document => document.id) ??
					[])
					expect(
						owner.state.documents.entities[
							id
						].list.applied.includes(clientId),
						'stored unless it failed'
					).toBe(!failed.some(item => item.client_id === clientId))
			expect(
				(await server.sql('select 1 from key_history')).length
			).toBeGreaterThan(10)
			for (const [id, texts] of saved) await checkDocument(id, texts)
		}
	}
}
