import { routes } from '@waxfold/protocol'
import { describe, expect, it } from 'vitest'

import { noticesOf } from '@/libs/messages/notices'
import { selectInbox } from '@/store/threads/inbox.selectors'

import { signIn, signUp } from '../support/client'
import { forgeEpoch, inventPerson, plantKeys } from '../support/forgery'
import { setStage } from '../support/stage'
import {
	addMember,
	directThread,
	fetchThread,
	group,
	messagesOf,
	removeMember,
	resetKeys,
	say,
	settle,
	textsOf,
	threadOf,
	untilThread
} from '../support/threads'

const { server, people } = await setStage()

const linesOf = (client, id) =>
	noticesOf(
		threadOf(client, id).chain,
		client.state.pins.list,
		client.me
	).map(notice => notice.text)

describe('a direct thread', () => {
	it('is one thread when both people start it offline', async () => {
		const [a, b] = await people('A', 'B')
		const ids = [await directThread(a, b), await directThread(b, a)]
		for (const client of [a, b]) {
			client.wire.setOnline(false)
			await client.session.threads.say(
				ids[0],
				`from ${client.me.display_name}`
			)
		}
		for (const client of [a, b]) client.wire.setOnline(true)
		await settle(a, b)
		expect(ids[1]).toBe(ids[0])
		expect((await textsOf(a, ids[0])).sort()).toEqual(['from A', 'from B'])
		expect(await textsOf(b, ids[0])).toEqual(await textsOf(a, ids[0]))
	})

	it('stays readable when the other account is deleted, and a queued message fails with its text', async () => {
		const [a, b] = await people('A', 'B')
		const id = await directThread(b, a)
		await say(b, id, 'bye')
		await settle(a)
		a.wire.setOnline(false)
		await a.session.threads.say(id, 'wait')
		await b.account.deleteAccount(b.login.password)
		a.wire.setOnline(true)
		await settle(a)
		expect(await messagesOf(a, id)).toMatchObject([
			{ body: { text: 'bye' } },
			{
				body: { text: 'wait' },
				queued: {
					state: 'failed',
					error: 'B has deleted their account.'
				}
			}
		])
		expect(await textsOf(await signIn(server, a.login), id)).toEqual([
			'bye'
		])
	})
})

describe('a group', () => {
	it('tells its story from signed records, and gives a newcomer its current name', async () => {
		const [a, b, c, d] = await people('A', 'B', 'C', 'D')
		const id = await group(a, [b, c])
		await a.session.threads.rename(id, ' Kin ')
		await addMember(a, id, d)
		await removeMember(a, id, c)
		await a.session.threads.leave(id)
		await settle(a, b)
		await say(b, id, 'hello')
		await settle(d)
		expect(linesOf(b, id)).toEqual([
			'A created the group',
			'A renamed the group to “Kin”',
			'A added D',
			'A removed C',
			'A left',
			'You became the owner'
		])
		expect(threadOf(d, id).title).toBe('Kin')
		expect(linesOf(d, id)[0]).toBe('A added you')
	})

	it.each([
		['was removed', (owner, id, member) => removeMember(owner, id, member)],
		['left', (_owner, id, member) => member.session.threads.leave(id)]
	])(
		'shows someone who %s and came back only their own time',
		async (_how, part) => {
			const [a, b, c] = await people('A', 'B', 'C')
			const id = await group(a, [b, c])
			await say(a, id, 'early')
			await part(a, id, b)
			await settle(a, b)
			await say(c, id, 'meanwhile')
			await addMember(a, id, b)
			await say(a, id, 'late')
			await settle(b)
			for (const device of [b, await signIn(server, b.login)])
				expect(await textsOf(device, id)).toEqual(['early', 'late'])
			expect(threadOf(b, id)).toMatchObject({ active: true, unread: 1 })
		}
	)

	it('puts an owner who left and is added straight back at the end', async () => {
		const [a, b] = await people('A', 'B')
		const id = await group(a, [b])
		await a.session.threads.leave(id)
		await settle(a, b)
		await addMember(b, id, a)
		await settle(a)
		expect(
			threadOf(a, id).members.map(member => member.display_name)
		).toEqual(['B', 'A'])
	})

	it('is not stopped by a member who posts bad records', async () => {
		const [a, b, c, d] = await people('A', 'B', 'C', 'D')
		const id = await group(a, [b, c])
		const [epoch] = threadOf(b, id).chain
		const invented = await inventPerson(c.me)
		const forge = changes => forgeEpoch(b.session.identity, epoch, changes)
		const post = record =>
			b.session.api.call(routes.postEpoch, {
				params: { id },
				body: { record }
			})
		const altered = Buffer.from(await forge({}), 'base64')
		altered[40] ^= 1

		for (const [record, words] of [
			['AAAA', 'not a signed epoch'],
			[altered.toString('base64'), 'signature'],
			[
				await forge({ members: [a.me, b.me, c.me, d.me] }),
				'only the owner'
			],
			[await forge({ members: [b.me, a.me, c.me] }), 'order'],
			[await forge({ members: [b.me, c.me] }), 'has not left'],
			[
				await forge({ members: [b.me, c.me], removed: [a.me.id] }),
				'cannot remove'
			],
			[
				await forge({ members: [a.me, b.me], removed: [c.me.id] }),
				'only the owner'
			],
			[await forge({ members: [a.me, b.me, invented.me] }), 'new keys'],
			[
				await forge({
					members: [a.me, { ...b.me, display_name: 'Bank' }, c.me]
				}),
				'another name'
			],
			[await forge({ after: 5 }), 'have changed']
		])
			await expect(post(record)).rejects.toThrow(words)

		await post(await forge({ name: 'Renamed by B' }))
		await settle(a, c)
		expect(threadOf(c, id).title).toBe('Family')
		await say(c, id, 'still fine')
		await settle(a)
		expect(await textsOf(a, id)).toEqual(['still fine'])
	})
})

describe('a request', () => {
	it('is readable, sends no receipt, and makes a contact when accepted', async () => {
		const [a, b] = await people('A', 'B')
		const id = await directThread(a, b)
		await say(a, id, 'hello')
		await settle(b)
		expect(threadOf(b, id).requester.id).toBe(a.me.id)
		expect(await textsOf(b, id)).toEqual(['hello'])
		await b.session.threads.markRead(id)
		await settle(b)
		await settle(a)
		expect(threadOf(a, id).read[b.me.id]).toBe(0)

		await b.session.threads.acceptRequest(id)
		await settle(b)
		const other = await signIn(server, b.login)
		expect(threadOf(other, id).requester).toBeUndefined()
		expect(other.state.contacts.entities[a.me.id].kind).toBe('contact')
	})

	it('is hidden once blocked, and the server refuses that person’s messages and invitations', async () => {
		const [a, b] = await people('A', 'B')
		const id = await directThread(a, b)
		await say(a, id, 'buy now')
		await settle(b)
		await b.session.threads.blockRequest(id)
		await settle(b)
		await say(a, id, 'last chance')
		await group(a, [b])
		expect(a.state.outbox.items.map(item => item.error)).toEqual([
			'You cannot send messages to this person.',
			'You cannot start a conversation with B.'
		])
		expect(selectInbox(b.state)).toEqual([])
	})
})

describe('a key reset', () => {
	it('holds the other’s sending until they accept, and marks what came before', async () => {
		const [a, old] = await people('A', 'B')
		const id = await directThread(a, old)
		await say(a, id, 'before')
		const b = await resetKeys(server, old)
		await say(b, id, 'new keys')
		await settle(a)
		await a.session.threads.say(id, 'after')
		expect(threadOf(a, id).changedKeys).toMatchObject([
			{ fingerprint: b.me.fingerprint }
		])
		expect(await textsOf(a, id)).toEqual([
			'before',
			'Accept the new fingerprint to read this message',
			'after'
		])
		expect((await fetchThread(a, id)).last_number).toBe(2)

		await a.session.threads.acceptKeys(threadOf(a, id))
		await settle(a, b)
		expect(await textsOf(a, id)).toEqual(['before', 'new keys', 'after'])
		expect(await textsOf(b, id)).toEqual([
			'From before your key reset',
			'new keys',
			'after'
		])
	})

	it('seals nothing for the old key before its owner has signed back in', async () => {
		const [a, b] = await people('A', 'B')
		const id = await group(a, [b])
		const fresh = await inventPerson(b.me)
		await plantKeys(server, fresh.me)
		await server.sql('update threads set key_epoch = 2 where id = $1', [id])
		await a.session.threads.say(id, 'held')
		const thread = await untilThread(
			a,
			id,
			({ changedKeys }) => changedKeys.length > 0
		)
		await a.session.threads.acceptKeys(thread)
		await a.drained()
		expect(threadOf(a, id).chain[1].members[1].fingerprint).toBe(
			fresh.me.fingerprint
		)
	})

	it('gives an owner who reset the group and its name back', async () => {
		const [old, b] = await people('A', 'B')
		const id = await group(old, [b])
		const a = await resetKeys(server, old)
		await settle(a, b)
		expect(threadOf(b, id).title).toBe('Family')
		await b.session.threads.acceptKeys(threadOf(b, id))
		await say(b, id, 'welcome back')
		await settle(a)
		expect(threadOf(a, id)).toMatchObject({
			title: 'Family',
			isOwner: true
		})
		expect(await textsOf(a, id)).toEqual(['welcome back'])
	})
})

it('stops at a restored backup, then names the removal that came undone', async () => {
	const [a, b, c] = await people('A', 'B', 'C')
	const id = await group(a, [b, c])
	await say(a, id, 'in the backup')
	await removeMember(a, id, c)
	await say(a, id, 'after the backup')
	const direct = await directThread(a, b)
	await say(a, direct, 'also after it')
	await Promise.all([b.stop(), c.stop()])
	a.wire.setOnline(false)
	await server.sql(`
		delete from threads where id = '${direct}';
		delete from messages where thread_id = '${id}' and number > 1;
		delete from thread_epochs where thread_id = '${id}' and number > 1;
		update thread_members set active = true where thread_id = '${id}';
		update threads set last_number = 1, last_epoch = 1, key_epoch = 1 where id = '${id}'`)
	await a.session.threads.say(direct, 'queued')
	await a.session.threads.say(id, 'not for C')
	a.wire.setOnline(true)
	await a.until(state => state.sync.diverged)
	expect(a.state.outbox.items).toHaveLength(2)

	expect((await a.session.sync.goOn()).sort()).toEqual([
		'C is a member of “Family” again.',
		'The newest messages in “Family” are gone.',
		'The server no longer has the conversation with B.'
	])
	await settle(a)
	expect(await textsOf(a, direct)).toEqual(['queued'])
	expect(await messagesOf(a, id)).toMatchObject([
		{ body: { text: 'in the backup' } },
		{ body: { text: 'not for C' }, queued: { state: 'failed' } }
	])
})

describe('accepting the past key of someone who has left', () => {
	it('keeps the key that followed it', async () => {
		const [ann, first, cy] = await people('Ann', 'Bob', 'Cy')
		await ann.session.contacts.find(first.me.email)
		const second = await resetKeys(server, first)
		const id = await group(second, [ann, cy])
		await second.session.threads.leave(id)
		await second.drained()
		const third = await resetKeys(server, second)
		await settle(ann)
		await ann.session.pins.accept(third.me)

		await ann.session.threads.acceptKeys(threadOf(ann, id))
		expect(threadOf(ann, id).changedKeys).toEqual([])
		expect(ann.session.pins.trustOf(third.me)).toBe('accepted')
	})

	it('keeps the account that now has its address', async () => {
		const [ann, old, cy] = await people('Ann', 'Bob', 'Cy')
		ann.wire.intercept = (request, next) =>
			request.path.startsWith('/threads') ? { status: 500 } : next()
		const id = await group(old, [ann, cy])
		await old.account.deleteAccount(old.login.password)
		const bob = await signUp(server, 'Bob', { login: old.login })
		await ann.session.contacts.find(bob.me.email)
		ann.wire.intercept = null
		await settle(ann)

		await ann.session.threads.acceptKeys(threadOf(ann, id))
		expect(threadOf(ann, id).changedKeys).toEqual([])
		expect(ann.session.pins.trustOf(bob.me)).toBe('accepted')
	})
})
