import { expect, it } from 'vitest'

import { befriend, signIn, startClient } from '../support/client'
import { isSend, setStage } from '../support/stage'
import {
	addMember,
	directThread,
	fetchThread,
	group,
	openableBy,
	removeMember,
	say,
	settle,
	textsOf,
	threadOf,
	untilThread
} from '../support/threads'

const { server, people } = await setStage()

it('seals a message queued offline for the members of the moment it is sent', async () => {
	const [a, b, c, d] = await people('A', 'B', 'C', 'D')
	const id = await group(a, [b, c])
	await say(a, id, 'before')
	await settle(a, b, c)
	b.wire.setOnline(false)
	await b.session.threads.say(id, 'queued')
	await addMember(a, id, d)
	await removeMember(a, id, c)
	b.wire.setOnline(true)
	await settle(a, b, c, d)

	expect(await textsOf(a, id)).toEqual(['before', 'queued'])
	expect(await textsOf(d, id)).toEqual(['queued'])
	expect(await textsOf(c, id)).toEqual(['before'])
	const { chain } = threadOf(a, id)
	expect(await openableBy(server, c, chain)).toEqual([1])
	expect(await openableBy(server, d, chain)).toEqual([2])
	for (const client of [a, b, c, d])
		expect(client.state.sync).toMatchObject({
			problem: null,
			diverged: false
		})
})

it('lets a member post after a leave while the owner is offline, and a new device read both epochs', async () => {
	const [a, b, c, d] = await people('A', 'B', 'C', 'D')
	const id = await group(a, [b, c, d])
	await say(c, id, 'goodbye')
	a.wire.setOnline(false)
	await c.session.threads.leave(id)
	await c.drained()
	expect((await fetchThread(b, id)).key_epoch).toBe(2)
	await say(b, id, 'still here')

	const second = await signIn(server, d.login)
	expect(await textsOf(second, id)).toEqual(['goodbye', 'still here'])
	const { chain } = threadOf(second, id)
	expect(chain.map(epoch => epoch.signer_id)).toEqual([a.me.id, b.me.id])
	expect(await openableBy(server, c, chain)).toEqual([1])
})

it.each([
	['leaves', (owner, id) => owner.session.threads.leave(id)],
	[
		'deletes the account',
		owner => owner.account.deleteAccount(owner.login.password)
	]
])('passes ownership on when the owner %s', async (_how, go) => {
	const [a, b, c, d] = await people('A', 'B', 'C', 'D')
	const id = await group(a, [b, c])
	await say(a, id, 'from the founder')
	await go(a, id)
	await untilThread(b, id, thread => thread.isOwner)
	await addMember(b, id, d)
	await say(b, id, 'welcome')
	await settle(b, c, d)

	expect(threadOf(c, id).members.map(member => member.display_name)).toEqual([
		'B',
		'C',
		'D'
	])
	expect(threadOf(d, id).title).toBe('Family')
	expect(await textsOf(await signIn(server, c.login), id)).toEqual([
		'from the founder',
		'welcome'
	])
})

it('shows one bubble after a lost reply and a restart, and two after the user repeats it', async () => {
	const [a, b] = await people('A', 'B')
	const id = await directThread(a, b)
	a.wire.interceptEvent = () => null
	a.wire.intercept = async (request, next) => {
		const reply = await next()
		if (isSend(request)) a.wire.setOnline(false)
		return reply
	}
	await a.session.threads.say(id, 'paid')
	await a.until(state => !state.sync.online)
	await a.restart()
	expect(a.state.outbox.items).toHaveLength(1)
	a.wire.intercept = a.wire.interceptEvent = null
	a.wire.setOnline(true)
	await settle(a, b)
	expect(await textsOf(a, id)).toEqual(['paid'])

	await say(a, id, 'paid')
	await settle(a, b)
	expect(await textsOf(b, id)).toEqual(['paid', 'paid'])
})

it('takes a 409 that carries its own message as sent', async () => {
	const [a, b] = await people('A', 'B')
	const id = await directThread(a, b)
	const statuses = []
	a.wire.interceptEvent = () => null
	a.wire.intercept = async (request, next) => {
		if (!isSend(request)) return next()
		const replies = await Promise.all([next(), next()])
		statuses.push(...replies.map(reply => reply.status).sort())
		return replies.find(reply => reply.status === 409)
	}
	await say(a, id, 'once')
	expect(statuses).toEqual([200, 409])
	expect(a.state.outbox.items).toEqual([])
	expect(await textsOf(a, id)).toEqual(['once'])
})

it('keeps the typed order when the first of three queued messages gets a 500', async () => {
	const [a, b] = await people('A', 'B')
	const id = await directThread(a, b)
	a.wire.setOnline(false)
	for (const text of ['one', 'two', 'three'])
		await a.session.threads.say(id, text)
	let sends = 0
	a.wire.intercept = (request, next) =>
		isSend(request) && ++sends === 1 ? { status: 500, body: {} } : next()
	a.wire.setOnline(true)
	await settle(a, b)
	expect(sends).toBe(4)
	expect(await textsOf(b, id)).toEqual(['one', 'two', 'three'])
})

it('agrees on the unread count on all devices, and never counts the user’s own messages', async () => {
	const [a, b] = await people('A', 'B')
	await befriend(a, b)
	const other = await signIn(server, b.login)
	const id = await directThread(a, b)
	await say(a, id, 'one', 'two', 'three')
	for (const device of [b, other])
		await untilThread(device, id, thread => thread.unread === 3)

	await b.session.threads.markRead(id, 1)
	for (const device of [b, other])
		await untilThread(device, id, thread => thread.unread === 2)
	await b.session.threads.markRead(id)
	await untilThread(other, id, thread => thread.unread === 0)
	await say(b, id, 'mine')
	expect(
		(await untilThread(other, id, thread => thread.last.number === 4))
			.unread
	).toBe(0)
	expect(threadOf(await signIn(server, b.login), id).unread).toBe(0)
})

it('brings a draft back after a kill, and keeps it unreadable in storage', async () => {
	const [a, b] = await people('A', 'B')
	const id = await directThread(a, b)
	a.session.threads.saveDraft(id, { text: 'about clause fo' })
	await a.session.flush()
	a.wire.setOnline(false)

	const reopened = await startClient(server, { disk: a.disk })
	expect(reopened.state.messageDrafts.entities[id].text).toBe(
		'about clause fo'
	)
	const { records } = a.platform
	const stored = await Promise.all(
		(await records.names('')).map(name => records.read(name))
	)
	expect(stored.length).toBeGreaterThan(0)
	expect(Buffer.concat(stored).includes('clause')).toBe(false)
})
