import { expect, it } from 'vitest'

import { selectUnreadCount } from '@/store/threads/threads.selectors'

import { befriend, signIn } from '../support/client'
import { setStage } from '../support/stage'
import {
	directThread,
	fetchThread,
	group,
	say,
	settle,
	threadOf,
	untilThread
} from '../support/threads'

const { server, people } = await setStage({ UNREAD_MAIL_SECONDS: 600 })

async function pair() {
	const [a, b] = await people('Alda', 'Bert')
	await befriend(a, b)
	const id = await directThread(a, b)
	await say(a, id, 'first')
	await settle(a, b)
	return { a, b, id }
}

async function unreadMail(client, minutesLater = 11) {
	await server.sql(
		`update messages set created_at = created_at - make_interval(mins => $1)`,
		[minutesLater]
	)
	await Promise.all([server.sweep(), server.sweep()])
	return server.mail.filter(
		({ to, subject }) =>
			to === client.me.email && subject.includes('unread')
	)
}

it('tells who has read, unless they have switched receipts off', async () => {
	const { a, b, id } = await pair()
	await b.session.threads.markRead(id)
	await untilThread(a, id, thread => thread.read[b.me.id] === 1)

	await b.session.profile.setOptions({ read_receipts: false })
	await say(a, id, 'second')
	await settle(b)
	await b.session.threads.markRead(id)
	await settle(b)
	await b.session.profile.setOptions({ read_receipts: true })
	await settle(a)
	expect(threadOf(a, id).read[b.me.id]).toBe(1)
	expect((await fetchThread(b, id)).unread).toBe(0)
})

it('reports what was read offline, after a restart too', async () => {
	const { a, b, id } = await pair()
	b.wire.setOnline(false)
	await b.session.threads.markRead(id)
	await b.restart()
	await say(a, id, 'second')
	b.wire.setOnline(true)
	await settle(b)
	expect(threadOf(b, id).unread).toBe(1)
	expect((await fetchThread(b, id)).unread).toBe(1)
})

it('shows typing to members only, until the message arrives', async () => {
	const { a, b, id } = await pair()
	const [stranger] = await people('Stranger')
	await expect
		.poll(() => {
			for (const client of [stranger, a])
				client.session.threads.typing(id)
			return b.state.liveThreads.typing[id]
		})
		.toEqual([a.me.id])
	await say(a, id, 'done')
	await untilThread(b, id, thread => thread.last.number === 2)
	expect(b.state.liveThreads.typing[id]).toEqual([])
})

it('keeps a muted thread out of the badge and the alerts, on all devices', async () => {
	const { a, b, id } = await pair()
	const other = await signIn(server, b.login)
	const alerts = []
	other.session.threads.onAlert(thread => alerts.push(thread.unread))
	await say(a, id, 'second')
	await settle(other)
	await b.session.threads.mute(id, true)
	await untilThread(other, id, thread => thread.muted)
	await say(a, id, 'third')
	await settle(other)
	expect(alerts).toEqual([2])
	expect(threadOf(other, id).unread).toBe(3)
	expect(selectUnreadCount(other.state)).toBe(0)
})

it('sends one e-mail without content for messages that stay unread', async () => {
	const { a, b, id } = await pair()
	await say(a, await group(a, [b]), 'in the group')
	expect(await unreadMail(b, 1)).toHaveLength(0)
	const mail = await unreadMail(b)
	expect(mail).toHaveLength(1)
	expect(mail[0].subject + mail[0].text).not.toMatch(/first|Alda|Family/)
	await say(a, id, 'second')
	expect(await unreadMail(b)).toHaveLength(1)
	expect(await unreadMail(a)).toHaveLength(0)

	await settle(b)
	await b.session.threads.markRead(id)
	await settle(b)
	await say(a, id, 'third')
	expect(await unreadMail(b)).toHaveLength(2)
})

it.each([
	['mute', (client, id) => client.session.threads.mute(id, true)],
	[
		'the setting',
		client => client.session.profile.setOptions({ unread_mail: false })
	]
])('lets %s stop the e-mail', async (_what, stop) => {
	const { b, id } = await pair()
	await stop(b, id)
	await b.drained()
	expect(await unreadMail(b)).toHaveLength(0)
})

it('shows all threads on a new device with no request for each', async () => {
	const { a, b } = await pair()
	for (const name of ['One', 'Two', 'Three'])
		await say(a, await group(a, [b], name), name)
	const device = await signIn(server, b.login)
	expect(Object.keys(device.state.threads.entities)).toHaveLength(4)
	expect(
		new Set(device.wire.requests.filter(line => line.includes('/threads')))
	).toEqual(new Set(['POST /threads/sync']))
})
