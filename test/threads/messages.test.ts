import { describe, expect, it, vi } from 'vitest'

import { selectInbox } from '@/store/threads/inbox.selectors'
import {
	selectMessages,
	selectPinned
} from '@/store/threads/messages.selectors'

import { befriend, signIn } from '../support/client'
import { setStage } from '../support/stage'
import {
	directThread,
	fill,
	messageWith,
	messagesOf,
	say,
	sendRaw,
	settle,
	textsOf,
	threadOf,
	untilThread
} from '../support/threads'

const { server, people } = await setStage()

async function conversation(...texts) {
	const [a, b] = await people('A', 'B')
	await befriend(a, b)
	const id = await directThread(a, b)
	await say(a, id, ...texts)
	await settle(a, b)
	return { a, b, id, first: await messageWith(a, id, texts[0]) }
}

describe('changing a message', () => {
	it('applies edits, reactions and pins for everyone, without counting them as unread', async () => {
		const { a, b, id, first } = await conversation('Firday')
		await b.session.threads.markRead(id)
		await a.session.threads.edit(id, first, 'Friday')
		await a.session.threads.react(id, first, '👍')
		await a.session.threads.pin(id, first, true)
		await a.drained()
		await b.session.threads.react(id, first, '😮')
		await b.session.threads.react(id, first, '👍')
		await settle(a, b)

		for (const client of [a, b, await signIn(server, b.login)]) {
			expect(await messagesOf(client, id)).toMatchObject([
				{
					body: { text: 'Friday' },
					edited: true,
					pinned: true,
					reactions: [{ emoji: '👍', user_ids: [a.me.id, b.me.id] }]
				}
			])
			expect(threadOf(client, id).unread).toBe(0)
			expect(selectInbox(client.state)[0].message.body.text).toBe(
				'Friday'
			)
		}
	})

	it('shows a queued edit at once', async () => {
		const { a, id, first } = await conversation('Firday')
		a.wire.setOnline(false)
		await a.session.threads.edit(id, first, 'Friday')
		expect(await textsOf(a, id)).toEqual(['Friday'])
	})

	it('deletes a message and its edits from the server, the devices and the unread count', async () => {
		const { a, b, id, first } = await conversation('secret', 'kept')
		await a.session.threads.edit(id, first, 'secret, edited')
		await a.session.threads.deleteForEveryone(id, [first])
		await untilThread(b, id, thread => thread.last.number === 4)

		expect(threadOf(b, id).unread).toBe(1)
		expect(
			await server.sql(
				'select number from messages where thread_id = $1 and ciphertext is null order by 1',
				[id]
			)
		).toEqual([{ number: 1 }, { number: 3 }])
		for (const client of [b, await signIn(server, b.login)])
			expect(await textsOf(client, id)).toEqual([
				'This message was deleted',
				'kept'
			])
		expect(
			JSON.stringify([
				...(await b.session.cache.readAll('messages/')),
				b.state
			])
		).not.toContain('secret')
	})

	it('lets only the author edit or delete', async () => {
		const { a, b, id, first } = await conversation('mine')
		await b.session.threads.edit(id, first, 'theirs')
		await b.session.threads.deleteForEveryone(id, [first])
		await settle(a, b)
		for (const client of [a, await signIn(server, a.login)])
			expect(await textsOf(client, id)).toEqual(['mine'])
	})

	it('does not call a message deleted that only the server blanked', async () => {
		const { b, id } = await conversation('I owe you 50')
		await server.sql(
			'update messages set ciphertext = null where thread_id = $1',
			[id]
		)
		await settle(b)
		expect(await textsOf(b, id)).toEqual(['I owe you 50'])
		expect(await textsOf(await signIn(server, b.login), id)).toEqual([
			'A message is missing from the server'
		])
	})
})

describe('what a body may be', () => {
	it('takes 4,000 characters of any kind, and refuses one more or none', async () => {
		const { a, b, id } = await conversation('😀'.repeat(4000))
		expect(await textsOf(b, id)).toEqual(['😀'.repeat(4000)])
		await expect(
			a.session.threads.say(id, 'x'.repeat(4001))
		).rejects.toThrow('at most 4000')
		await expect(a.session.threads.say(id, ' \n ')).rejects.toThrow(
			'Type a message'
		)
	})

	it('goes on after an unknown type, a malformed body and garbage', async () => {
		const { a, b, id } = await conversation('first')
		await sendRaw(a, id, { type: 'poll', options: [] })
		await sendRaw(a, id, { type: 'text', text: 7 })
		await sendRaw(
			a,
			id,
			{ type: 'text', text: 'lost' },
			{ ciphertext: 'AAAA' }
		)
		await say(a, id, 'last')
		await settle(a, b)
		expect(await textsOf(b, id)).toEqual([
			'first',
			'Update Waxfold to read this message',
			'A message is damaged or was altered',
			'A message is damaged or was altered',
			'last'
		])
	})
})

describe('a long history', () => {
	it('numbers sends that arrive together without gaps', async () => {
		const { a, b, id } = await conversation('first')
		const stored = (
			await Promise.all([fill(a, id, 40), fill(b, id, 40)])
		).flat()
		expect(
			stored.map(message => message.number).sort((x, y) => x - y)
		).toEqual(Array.from({ length: 80 }, (_, index) => index + 2))
	})

	it('pages in on a new device, which finds an old pin and an old edit', async () => {
		const { a, b, id, first } = await conversation(
			'Appointment on Thursday'
		)
		await b.stop()
		await a.session.threads.pin(id, first, true)
		await a.drained()
		await fill(a, id, 150)
		await a.session.threads.edit(id, first, 'Appointment on Friday')
		await a.drained()

		const device = await signIn(server, b.login)
		device.session.history.open(id)
		await device.session.history.listMore(id)
		expect(selectMessages(device.state, id).length).toBeLessThan(100)
		await untilThread(device, id, thread => thread.pinned.length > 0)
		await device.session.history.peek(id, first.number)
		expect(selectPinned(device.state, id)).toMatchObject([
			{ body: { text: 'Appointment on Friday' } }
		])
	})

	it('fills the gap after a long absence, and then reads it all offline', async () => {
		const { a, b, id, first } = await conversation('first')
		b.wire.setOnline(false)
		await a.session.threads.deleteForEveryone(id, [first])
		await a.drained()
		await fill(a, id, 230)
		b.wire.setOnline(true)
		await settle(b)
		expect(threadOf(b, id).unread).toBe(230)
		await b.session.history.loadAll()
		b.wire.setOnline(false)
		await b.restart()
		expect(await textsOf(b, id)).toEqual([
			'This message was deleted',
			...Array(230).fill('filler')
		])
	})

	it('reads the cache a few times for each page, however far behind a sender was', async () => {
		const { a, b, id } = await conversation('first')
		await b.stop()
		a.wire.interceptEvent = () => null
		await fill(a, id, 399)
		const device = await signIn(server, b.login)
		const read = vi.spyOn(device.platform.records, 'read')
		await device.session.history.loadAll()
		expect(threadOf(device, id).cached_after).toBe(0)
		expect(read.mock.calls.length).toBeLessThan(15)
	})

	it('is searched whole, with progress, and the query stays on the device', async () => {
		const { a, b, id } = await conversation(
			'Die Straße nach Köln',
			'明日の会議'
		)
		await b.stop()
		await fill(a, id, 220)
		const device = await signIn(server, b.login)
		const traffic = []
		device.wire.intercept = (request, next) => {
			traffic.push(request.url, request.body)
			return next()
		}
		const progress = []
		const hits = await device.session.history.search('koln STRASSE', {
			onProgress: fraction => progress.push(fraction)
		})
		expect(hits).toMatchObject([{ thread_id: id, message: { number: 1 } }])
		expect(progress.at(-1)).toBe(1)
		expect(await device.session.history.search('会議')).toHaveLength(1)
		expect(await device.session.history.search('filler')).toHaveLength(220)
		expect(JSON.stringify(traffic)).not.toMatch(/koln|strasse/i)
	})
})
