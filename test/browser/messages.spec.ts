import { befriend } from '../support/client'
import {
	directThread,
	fetchThread,
	group,
	openableBy,
	resetKeys,
	say,
	settle,
	textsOf,
	threadOf,
	untilThread
} from '../support/threads'
import { bubble, mark, openThread, send, threadRow } from './support/chat'
import { PHONE, expect, test } from './support/fixtures'
import {
	button,
	dialog,
	expectAccessible,
	field,
	heading,
	menuItem,
	submit,
	tab,
	text
} from './support/steps'

test('Acceptance 7: a removed member can neither fetch nor open what is posted next', async ({
	newUser,
	server
}) => {
	const [a, b, c] = await Promise.all([
		newUser('Ada'),
		newUser('Ben', PHONE),
		newUser('Cleo')
	])
	await befriend(a.client, b.client, c.client)
	await tab(a.page, 'Messages').click()
	await button(a.page, 'Start a conversation').click()
	await button(a.page, 'New group').click()
	for (const name of ['Ben', 'Cleo'])
		await a.page.getByRole('checkbox', { name }).check()
	await expectAccessible(a.page, 'New group')
	await submit(a.page, { 'Group name': 'Family' }, 'Create group')
	await send(a.page, 'Hello, all')
	const id = a.page.url().split('/').at(-1)
	for (const { page } of [b, c]) {
		await openThread(page, 'Family')
		await expect(bubble(page, 'Hello, all')).toBeVisible()
	}

	await button(a.page, 'Info').click()
	await button(a.page, 'Remove Cleo').click()
	await button(dialog(a.page), 'Remove').click()
	await expectAccessible(a.page, 'Group info')
	await button(a.page, 'Back').click()
	await expect(bubble(b.page, 'Ada removed Cleo')).toBeVisible()
	await send(b.page, 'Just us now')

	await expect(bubble(a.page, 'Just us now')).toBeVisible()
	await expect(text(c.page, 'You are no longer a member')).toBeVisible()
	await expect(c.page.getByText('Just us now')).toHaveCount(0)
	await expect(fetchThread(c.client, id)).rejects.toMatchObject({
		status: 403
	})
	await settle(a.client)
	expect(
		await openableBy(server, c.client, threadOf(a.client, id).chain)
	).toEqual([1])
	expect((await fetchThread(a.client, id)).key_epoch).toBe(2)
})

test('Acceptance 9: a message sent offline is pending, then sent exactly once', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, ben] = await Promise.all([
		newUser('Ada', PHONE),
		newClient('Ben')
	])
	await tab(page, 'Messages').click()
	await button(page, 'Start a conversation').click()
	await field(page, 'Name or e-mail').fill(` ${ben.me.email.toUpperCase()}`)
	await expectAccessible(page, 'New conversation')
	await button(page, `Write to ${ben.me.email}`).click()
	await field(page, 'Message').waitFor()

	await page.context().setOffline(true)
	await send(page, 'From the plane')
	await expect(bubble(page, 'Pending')).toBeVisible()
	await page.context().setOffline(false)
	await expect(mark(page, 'Sent')).toBeVisible()
	await expect(bubble(page, 'From the plane')).toHaveCount(1)
	await settle(ben)
	expect(await textsOf(ben, await directThread(ben, client))).toEqual([
		'From the plane'
	])
})

test('two tabs each queue a message offline while the token expires, and each is sent once', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, ben] = await Promise.all([
		newUser('Ada'),
		newClient('Ben')
	])
	await befriend(client, ben)
	const id = await directThread(ben, client)
	await say(ben, id, 'Hello')
	await openThread(page, 'Ben')
	const context = page.context()
	const second = await context.newPage()
	await second.goto(page.url())
	await button(second, 'Use here').click()
	await field(second, 'Message').waitFor()

	const refused = new Set()
	const request = second.waitForRequest('**/threads/*/messages')
	await send(second, 'Online')
	const { authorization } = (await request).headers()
	await expect(mark(second, 'Sent')).toBeVisible()
	await context.setOffline(true)
	await send(second, 'From the second tab')
	await expect(bubble(second, 'Pending')).toHaveCount(1)
	await button(page, 'Use here').click()
	await send(page, 'From the first tab')
	await expect(bubble(page, 'Pending')).toHaveCount(2)

	await context.route('**/threads/**', route => {
		if (route.request().headers().authorization !== authorization)
			return route.continue()
		refused.add(route.request().url())
		return route.fulfill({
			status: 401,
			json: { code: 'unauthorized', message: 'Expired' }
		})
	})
	await context.setOffline(false)
	await expect(mark(page, 'Sent')).toHaveCount(3)
	expect(refused.size).toBeGreaterThan(0)
	await button(second, 'Use here').click()
	await send(second, 'Still signed in')
	await untilThread(ben, id, thread => thread.last.number === 5)
	expect(await textsOf(ben, id)).toEqual([
		'Hello',
		'Online',
		'From the second tab',
		'From the first tab',
		'Still signed in'
	])
})

test('a stranger’s message is a readable request, to accept or to block', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, ben, spam] = await Promise.all([
		newUser('Ada'),
		newClient('Ben'),
		newClient('Spam')
	])
	const id = await directThread(spam, client)
	await say(spam, id, 'Buy now')
	await say(ben, await directThread(ben, client), 'We met on Friday')

	await openThread(page, 'Ben')
	await expect(bubble(page, 'We met on Friday')).toBeVisible()
	await expect(field(page, 'Message')).toBeHidden()
	await expectAccessible(page, 'a request')
	await button(page, 'Accept').click()
	await send(page, 'So we did')
	await expect(mark(page, 'Sent')).toBeVisible()

	await threadRow(page, 'Spam').click()
	await button(page, 'Block').click()
	await expect(threadRow(page, 'Spam')).toBeHidden()
	await client.until(
		state => state.contacts.entities[spam.me.id]?.kind === 'blocked'
	)
	await say(spam, id, 'Last chance')
	expect(spam.state.outbox.items).toMatchObject([{ state: 'failed' }])
})

test('a refused message keeps its text, with Retry and Discard', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, ben] = await Promise.all([
		newUser('Ada', PHONE),
		newClient('Ben')
	])
	await say(client, await directThread(client, ben), 'Hello')
	await ben.session.contacts.block(client.me)
	await ben.drained()
	await openThread(page, 'Ben')
	for (const words of ['Keep this', 'Drop this']) await send(page, words)
	await expect(button(page, 'Retry')).toHaveCount(2)
	await expectAccessible(page, 'failed messages')
	await button(page, 'Discard').last().click()
	await expect(bubble(page, 'Drop this')).toBeHidden()

	await ben.session.contacts.remove(client.me)
	await ben.drained()
	await button(page, 'Retry').click()
	await expect(mark(page, 'Sent')).toHaveCount(2)
})

test('a changed fingerprint holds sending until it is accepted', async ({
	newUser,
	newClient,
	server
}) => {
	const [{ page, client }, old] = await Promise.all([
		newUser('Ada'),
		newClient('Ben')
	])
	const id = await directThread(client, old)
	await say(client, id, 'Hello')
	await openThread(page, 'Ben')
	const ben = await resetKeys(server, old)
	await expect(text(page, 'Ben’s fingerprint has changed')).toBeVisible()
	await send(page, 'Is that you?')
	await expect(bubble(page, 'Pending')).toBeVisible()
	await expectAccessible(page, 'the warning')

	await button(page, 'Compare').click()
	expect((await fetchThread(ben, id)).last_number).toBe(1)
	await button(dialog(page), 'Accept').click()
	await untilThread(ben, id, thread => thread.last.number === 2)
	expect(await textsOf(ben, id)).toEqual([
		'From before your key reset',
		'Is that you?'
	])
})

test('a new message shows as a badge and a toast, or a notification without content, unless muted', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, ben] = await Promise.all([
		newUser('Ada'),
		newClient('Ben')
	])
	await befriend(client, ben)
	const id = await group(ben, [client])
	await say(ben, id, 'Dinner at eight')
	await expect(
		tab(page, /Messages/).getByRole('img', { name: '1 unread' })
	).toBeVisible()
	await expect(text(page, 'Dinner at eight')).toBeVisible()
	await button(page, 'Show').click()
	await expect(heading(page, 'Family')).toBeVisible()
	await expect(tab(page, /Messages/).getByRole('img')).toBeHidden()

	await tab(page, 'Documents').click()
	await say(ben, id, 'Bring wine')
	await button(page, 'Show').waitFor()
	await tab(page, 'Messages').click()
	await expect(tab(page, /Messages/).getByRole('img')).toBeHidden()
	expect(await button(page, 'Show').count()).toBe(0)

	await page.evaluate(`
		window.notified = []
		window.Notification = class {
			static permission = 'granted'
			constructor(title, { body }) { notified.push(title + ': ' + body) }
		}
		Object.defineProperties(document, { visibilityState: { value: 'hidden' }, hidden: { value: true } })
		document.dispatchEvent(new Event('visibilitychange'))`)
	await say(ben, id, 'Make that nine')
	await expect
		.poll(() => page.evaluate('notified'))
		.toEqual(['Waxfold: You have a new message'])

	await threadRow(page, 'Family').click({ button: 'right' })
	await menuItem(page, 'Mute').click()
	await expect(page.getByRole('img', { name: 'Muted' })).toBeVisible()
	await say(ben, id, 'Or ten')
	await expect(
		threadRow(page, 'Family').getByRole('img', { name: '2 unread' })
	).toBeVisible()
	expect(await page.evaluate('notified')).toHaveLength(1)
})
