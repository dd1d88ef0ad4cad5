import { routes } from '@waxfold/protocol'
import { afterEach, describe, expect, it, vi } from 'vitest'

import {
	selectSharedWithMe,
	selectThreadDocuments
} from '@/store/documents/documents.selectors'
import {
	progressOf,
	selectReceivedFor,
	selectRequests
} from '@/store/documents/requests.selectors'

import { befriend, signIn } from '../support/client'
import {
	DOWNLOAD,
	VIEW,
	addVersion,
	cachedFilesOf,
	documentOf,
	errorsOf,
	holdersOf,
	keysWithinReach,
	queueDocument,
	revoke,
	shareWith,
	storeDocument,
	textOf,
	versionsWithinReach
} from '../support/documents'
import { setStage } from '../support/stage'
import {
	addMember,
	directThread,
	group,
	removeMember,
	resetKeys,
	say,
	settle,
	textsOf,
	threadOf
} from '../support/threads'

const { server, people } = await setStage()
afterEach(() => vi.useRealTimers())

const isShare = ({ path }) => path.endsWith('/shares')
const share = (owner, documentIds, to, terms: object = VIEW) =>
	owner.session.shares.send({ documentIds, to, terms })

describe('a share', () => {
	it('gives each recipient a card of their own, and tells them nothing of the others', async () => {
		const [a, b, c] = await people('Ann', 'Bob', 'Cy')
		const ids = [
			await storeDocument(a, 'Lease'),
			await storeDocument(a, 'Will')
		]
		const heard = []
		b.wire.intercept = async (_call, next) =>
			heard[heard.push(await next()) - 1]
		const [withB] = await share(a, ids, [
			await directThread(a, b),
			await directThread(a, c)
		])
		await settle(a, b, c)

		expect(await textsOf(b, withB)).toEqual(['Shared 2 documents'])
		expect(selectThreadDocuments(b.state, withB)).toHaveLength(2)
		expect([await textOf(b, ids[0]), await textOf(c, ids[1])]).toEqual([
			'Lease',
			'Will'
		])
		expect(JSON.stringify(heard)).not.toContain(c.me.id)
		expect(holdersOf(a, ids[0])).toEqual(['Bob', 'Cy'])
	})

	it('follows renames and versions, and shows the owner who has opened and downloaded', async () => {
		const [a, b] = await people('Ann', 'Bob')
		const id = await storeDocument(a, 'Draft')
		await shareWith(a, b, [id])
		const holder = () => documentOf(a, id).holders[0]
		expect([documentOf(b, id).isNew, holder().opened_at]).toEqual([
			true,
			null
		])
		await textOf(b, id)
		await expect.poll(() => holder().opened_at).not.toBeNull()
		expect(documentOf(b, id).isNew).toBe(false)
		for (const takeOut of [
			() => b.session.exports.file(id),
			() => b.session.exports.copy([id]),
			() => b.session.exports.zip([id], 'All')
		])
			await expect(takeOut()).rejects.toThrow('viewing only')

		await a.session.documents.rename(id, 'Lease')
		await a.session.documents.setTerms(id, b.me.id, DOWNLOAD)
		await addVersion(a, id, 'two')
		await expect
			.poll(() => documentOf(b, id))
			.toMatchObject({ title: 'Lease', isNew: true, canDownload: true })
		const [copy] = await b.session.exports.copy([id])
		await expect.poll(() => holder().downloaded_at).not.toBeNull()
		await revoke(a, id, b)
		expect(await textOf(b, copy)).toBe('two')
	})

	it('queues offline behind its upload, and commits once though its reply is lost', async () => {
		const [a, b] = await people('Ann', 'Bob')
		const threadId = await directThread(a, b)
		a.wire.setOnline(false)
		const id = await queueDocument(a, 'Lease')
		await share(a, [id], [threadId])
		a.wire.intercept = async (call, next) => {
			const reply = await next()
			if (isShare(call)) a.wire.setOnline(false)
			return reply
		}
		a.wire.setOnline(true)
		await expect.poll(() => documentOf(b, id)).toBeDefined()
		await a.until(state => !state.sync.online)
		a.wire.intercept = null
		a.wire.setOnline(true)
		await a.restart()
		await settle(a, b)
		for (const client of [a, b])
			expect(await textsOf(client, threadId)).toEqual([
				'Shared 1 document'
			])
		expect([errorsOf(a), await textOf(b, id)]).toEqual([[], 'Lease'])
	})

	it('stores neither keys nor card when either is refused', async () => {
		const [a, b, c] = await people('Ann', 'Bob', 'Cy')
		const ids = [
			await storeDocument(a, 'Lease'),
			await storeDocument(a, 'Will')
		]
		await b.session.contacts.block(
			await b.session.contacts.find(a.me.email)
		)
		await b.drained()
		await shareWith(a, b, ids)
		a.wire.intercept = (call, next) => {
			if (isShare(call)) call.body.writes[1].holders[0].user_id = a.me.id
			return next()
		}
		await shareWith(a, c, ids)
		expect(errorsOf(a)).toHaveLength(2)
		expect(
			await server.sql('select 1 from messages where sender_id = $1', [
				a.me.id
			])
		).toEqual([])
		expect([
			selectSharedWithMe(b.state),
			selectSharedWithMe(c.state),
			holdersOf(a, ids[0])
		]).toEqual([[], [], []])
	})

	it('can hold a copy of only the current version', async () => {
		const [a, b] = await people('Ann', 'Bob')
		const ids = [
			await storeDocument(a, 'Offer', 'low'),
			await storeDocument(a, 'Plan')
		]
		await addVersion(a, ids[0], 'final')
		await shareWith(a, b, ids, VIEW, { currentOnly: true })
		const [copy, plan] = ['Offer', 'Plan'].map(title =>
			selectSharedWithMe(b.state).find(
				document => document.title === title
			)
		)
		expect([
			copy.versions.length,
			await textOf(b, copy.id),
			plan.id
		]).toEqual([1, 'final', ids[1]])
		expect(holdersOf(a, ids[0])).toEqual([])
	})
})

describe('the end of a share', () => {
	it('takes the cached copy, and no kept key opens the next version', async () => {
		const [a, b, c] = await people('Ann', 'Bob', 'Cy')
		const id = await storeDocument(a, 'Lease')
		await shareWith(a, b, [id])
		await shareWith(a, c, [id])
		await textOf(b, id)
		await b.drained()
		const kept = await keysWithinReach(server, b, id)
		expect([kept.length, cachedFilesOf(b, id).length]).toEqual([1, 1])

		b.wire.interceptEvent = () => null
		await revoke(a, id, b)
		await addVersion(a, id, 'two')
		await expect(textOf(b, id)).rejects.toThrow('No longer shared')
		expect([
			cachedFilesOf(b, id),
			await versionsWithinReach(server, b, id, kept)
		]).toEqual([[], []])
		await expect(
			b.session.api.call(
				routes.downloadVersion,
				{ params: { id: documentOf(a, id).current.id } },
				{ file: 'x' }
			)
		).rejects.toMatchObject({ status: 403, code: 'revoked' })
		expect(await textOf(c, id)).toBe('two')

		await shareWith(a, b, [id])
		expect(await textOf(b, id)).toBe('two')
	})

	it('fails a queued share to someone revoked since, and sends one queued after the revoke', async () => {
		const [a, b] = await people('Ann', 'Bob')
		const id = await storeDocument(a, 'Lease')
		const threadId = await shareWith(a, b, [id])
		const laptop = await signIn(server, a.login)
		laptop.wire.setOnline(false)
		await share(laptop, [id], [threadId], DOWNLOAD)
		await revoke(a, id, b)
		laptop.wire.setOnline(true)
		await settle(laptop, b)
		expect(errorsOf(laptop)).toEqual([
			expect.stringContaining('You revoked “Lease” from Bob')
		])
		expect(documentOf(b, id)).toBeUndefined()

		a.wire.setOnline(false)
		await a.session.documents.revoke([id], { user_id: b.me.id })
		await share(a, [id], [threadId])
		a.wire.setOnline(true)
		await settle(a, b)
		expect([errorsOf(a), await textOf(b, id)]).toEqual([[], 'Lease'])
	})

	it('comes with leaving a group, but only for what came through it', async () => {
		const [a, b, c, d] = await people('Ann', 'Bob', 'Cy', 'Di')
		const family = await group(a, [b, c])
		const [lease, bobs] = [
			await storeDocument(a, 'Lease'),
			await storeDocument(b, 'Will')
		]
		await shareWith(a, b, [lease])
		await share(a, [lease], [family], DOWNLOAD)
		await share(b, [bobs], [family])
		await settle(a, b, c)
		await addMember(a, family, d)
		expect(documentOf(b, lease).canDownload).toBe(true)

		await b.session.threads.leave(family)
		await removeMember(a, family, c)
		await settle(a, b, c)
		expect([
			documentOf(b, lease).canDownload,
			documentOf(c, lease),
			documentOf(a, bobs)
		]).toEqual([false, undefined, undefined])
		await addVersion(a, lease, 'two')
		expect([await textOf(b, lease), holdersOf(a, lease)]).toEqual([
			'two',
			['Bob']
		])
		for (const outsider of [c, d])
			expect(await versionsWithinReach(server, outsider, lease)).toEqual(
				[]
			)
	})

	it('can be asked for by the card, and by the holder', async () => {
		const [a, b, c] = await people('Ann', 'Bob', 'Cy')
		const ids = [
			await storeDocument(a, 'Lease'),
			await storeDocument(a, 'Will')
		]
		const thread_id = await shareWith(a, b, ids)
		await shareWith(a, c, ids)
		a.wire.interceptEvent = () => null
		await c.session.documents.leave([ids[0]])
		await c.drained()
		await a.session.documents.revoke(ids, { thread_id })
		await settle(a, b, c)
		expect(ids.map(id => holdersOf(a, id))).toEqual([[], ['Cy']])
		expect(
			[b, c].map(client => selectSharedWithMe(client.state).length)
		).toEqual([0, 1])
	})

	it('comes at its date on a device that is offline, and the sweep takes the key', async () => {
		const [a, b] = await people('Ann', 'Bob')
		const id = await storeDocument(a, 'Lease')
		const end = Date.now() + 240_000
		await shareWith(a, b, [id], {
			...VIEW,
			expires_at: new Date(end).toISOString()
		})
		await textOf(b, id)
		b.wire.setOnline(false)
		vi.useFakeTimers({ toFake: ['Date'], now: end })
		await expect.poll(() => documentOf(b, id)).toBeUndefined()
		await server.sweep()
		expect(await keysWithinReach(server, b, id)).toEqual([])
		await expect.poll(() => holdersOf(a, id)).toEqual([])
	})

	it('comes with the deletion of either account', async () => {
		const [a, b] = await people('Ann', 'Bob')
		const [anns, bobs] = [
			await storeDocument(a, 'Lease'),
			await storeDocument(b, 'Will')
		]
		await shareWith(a, b, [anns])
		await shareWith(b, a, [bobs])
		await b.account.deleteAccount(b.login.password)
		await expect
			.poll(() => [holdersOf(a, anns), documentOf(a, bobs)])
			.toEqual([[], undefined])
		await addVersion(a, anns, 'two')
		expect([errorsOf(a), a.state.sync.diverged]).toEqual([[], false])
		expect(
			await server.sql('select 1 from documents where id = $1', [bobs])
		).toEqual([])
	})
})

it('skips a holder whose fingerprint changed until the owner shares again', async () => {
	const [a, old] = await people('Ann', 'Bob')
	await befriend(a, old)
	const id = await storeDocument(a, 'Lease')
	const threadId = await shareWith(a, old, [id])
	const lostKeys = { session: old.session }
	const b = await resetKeys(server, old)
	await say(b, threadId, 'New keys')
	await settle(a, b)
	await addVersion(a, id, 'two')
	await settle(b)
	expect(documentOf(b, id).title).toBe('From before your key reset')
	for (const keys of [b, lostKeys])
		expect(await versionsWithinReach(server, keys, id)).toEqual([])

	await a.session.threads.acceptKeys(threadOf(a, threadId))
	await addVersion(a, id, 'three')
	expect(await versionsWithinReach(server, b, id)).toEqual([])
	await shareWith(a, b, [id])
	expect(await textOf(b, id)).toBe('three')
})

it('opens a document under a changed fingerprint only once that is accepted', async () => {
	const [old, b] = await people('Ann', 'Bob')
	await befriend(old, b)
	const a = await resetKeys(server, old)
	const id = await storeDocument(a, 'Lease')
	const threadId = await shareWith(a, b, [id])
	await expect(textOf(b, id)).rejects.toThrow('fingerprint has changed')
	await b.session.threads.acceptKeys(threadOf(b, threadId))
	await expect.poll(() => documentOf(b, id).title).toBe('Lease')
})

it('counts what each of two people has sent of a request, and neither sees the other', async () => {
	const [a, b, c] = await people('Ann', 'Bob', 'Cy')
	const asked = await Promise.all(
		[b, c].map(other => a.session.contacts.find(other.me.email))
	)
	await a.session.requests.send(asked, ['Passport', 'Payslips'])
	await settle(a, b, c)
	const answer = (client, line, document_ids) => {
		const [{ threadId, requestId }] = selectRequests(client.state)
		return client.session.requests.answer(
			threadId,
			{ request_id: requestId, lines: [{ line, document_ids }] },
			DOWNLOAD
		)
	}
	const progress = client =>
		Object.fromEntries(
			selectRequests(client.state).map(({ threadId, lines }) => [
				threadOf(client, threadId).title,
				progressOf(lines)
			])
		)

	await answer(b, 0, [await queueDocument(b, 'My passport')])
	await settle(a, b, c)
	expect(progress(a)).toEqual({
		Bob: '1 of 2 received',
		Cy: '0 of 2 received'
	})
	expect([progress(b), progress(c)]).toEqual([
		{ Ann: '1 of 2 received' },
		{ Ann: '0 of 2 received' }
	])
	expect(JSON.stringify(c.state)).not.toContain(b.me.id)

	await answer(c, 1, [])
	await c.drained()
	const laptop = await signIn(server, a.login)
	await laptop.session.history.loadAll()
	expect(progress(laptop).Cy).toBe('0 of 2 received · 1 not applicable')
	const received = selectRequests(laptop.state).flatMap(request =>
		selectReceivedFor(laptop.state, request)
	)
	expect(
		await Promise.all(received.map(({ id }) => textOf(laptop, id)))
	).toEqual(['My passport'])
})
