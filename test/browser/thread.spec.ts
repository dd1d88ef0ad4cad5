import { befriend } from '../support/client'
import {
	directThread,
	fill,
	group,
	messageWith,
	messagesOf,
	say,
	settle,
	textsOf,
	untilThread
} from '../support/threads'
import {
	bubble,
	choose,
	conversation,
	mark,
	openThread,
	send,
	threadRow
} from './support/chat'
import { PHONE, test as base, expect } from './support/fixtures'
import {
	button,
	dialog,
	expectAccessible,
	field,
	menuItem,
	signIn,
	tab,
	text
} from './support/steps'

/** Ada and Ben have a thread. `open` signs Ada in on a new device, and goes to her messages. */
const test = base.extend<{ chat }>({
	async chat({ newClient, newDevice }, provide) {
		const [ada, ben] = await Promise.all([
			newClient('Ada'),
			newClient('Ben')
		])
		await befriend(ada, ben)
		const id = await directThread(ben, ada)
		await say(ben, id, 'Are the results in?')
		async function open(options) {
			const page = await newDevice(options)
			await signIn(page, ada.login)
			await openThread(page, 'Ben')
			return page
		}
		await provide({ ada, ben, id, open })
	}
})

test('the composer sends on Enter, except with Shift or in an input method, and counts near the limit', async ({
	chat: { ben, id, open }
}) => {
	const page = await open()
	const input = field(page, 'Message')
	const { height } = await input.boundingBox()
	await expect(input).toBeFocused()
	await page.keyboard.type('one')
	await ben.until(state => state.liveThreads.typing[id]?.length)
	await page.keyboard.press('Shift+Enter')
	await page.keyboard.type('two')
	expect((await input.boundingBox()).height).toBeGreaterThan(height)
	await input.dispatchEvent('keydown', { key: 'Enter', isComposing: true })
	await expect(input).toHaveValue('one\ntwo')
	await page.keyboard.press('Enter')
	await expect(input).toHaveValue('')
	await untilThread(ben, id, thread => thread.last.number === 2)
	expect((await textsOf(ben, id)).at(-1)).toBe('one\ntwo')

	await input.fill('x'.repeat(3900))
	await expect(text(page, '3,900 characters of 4,000')).toBeVisible()
	await input.fill('x'.repeat(4002))
	await expect(text(page, '2 characters too many')).toBeVisible()
	await expect(button(page, 'Send')).toBeDisabled()

	await input.fill('About clause 4')
	await expect(threadRow(page, 'Ben')).toContainText('Draft: About clause 4')
	await expectAccessible(page, 'a thread')
	await page.reload()
	await expect(input).toHaveValue('About clause 4')
})

test('messages can be answered, edited, reacted to, pinned and deleted', async ({
	chat: { ben, id, open }
}) => {
	const page = await open()
	await choose(page, 'Are the results in?', 'Reply')
	await expect(field(page, 'Message')).toBeFocused()
	await send(page, 'On Firday')
	await expect(mark(page, 'Sent')).toBeVisible()
	await expect(bubble(page, 'Are the results in?')).toHaveCount(2)
	await settle(ben)
	await ben.session.threads.markRead(id)
	await expect(mark(page, 'Read')).toBeVisible()
	ben.session.threads.typing(id)
	await expect(text(page, 'typing…')).toBeVisible()

	await field(page, 'Message').press('ArrowUp')
	await field(page, 'Message').fill('On Friday')
	await button(page, 'Save').click()
	await expect(bubble(page, 'Edited')).toBeVisible()
	await choose(page, 'On Friday', 'Pin')
	await expect(button(page, 'Pinned: On Friday')).toBeVisible()
	await bubble(page, 'On Friday').click({ button: 'right' })
	await expectAccessible(page, 'a message’s menu')
	await button(page, 'React with 👍').click()
	await untilThread(ben, id, thread => thread.last.number === 5)
	await ben.session.threads.react(
		id,
		await messageWith(ben, id, 'On Friday'),
		'👍'
	)
	await expect(button(page, '👍 2, with yours')).toBeVisible()
	await choose(page, 'On Friday', 'Details')
	await expect(dialog(page)).toContainText(/Ben\s*Read\s*👍/)
	await page.keyboard.press('Escape')

	await choose(page, 'On Friday', 'Delete for everyone')
	await button(dialog(page), 'Delete').click()
	await expect(bubble(page, 'This message was deleted')).toBeVisible()
	await expect(text(page, 'On Friday')).toHaveCount(0)
})

test('several messages can be selected, copied and forwarded', async ({
	chat: { ada, ben, id, open }
}) => {
	await say(ben, id, 'שלום https://example.org/a?b=1 javascript:alert(1)')
	const family = await group(ada, [ben])
	const page = await open({
		permissions: ['clipboard-read', 'clipboard-write']
	})
	await expect(conversation(page).getByRole('link')).toHaveAttribute(
		'href',
		'https://example.org/a?b=1'
	)
	const selectBoth = async () => {
		await choose(page, 'Are the results in?', 'Select')
		await page.getByRole('checkbox', { name: 'שלום' }).check()
	}

	await selectBoth()
	await expectAccessible(page, 'a selection')
	await button(page, 'Copy').click()
	await expect
		.poll(() => page.evaluate(() => navigator.clipboard.readText()))
		.toMatch(/^Ben, .*\nAre the results in\?\n\nBen, .*\nשלום/)

	await selectBoth()
	await button(page, 'Forward').click()
	await dialog(page).getByRole('checkbox', { name: 'Family' }).check()
	await button(dialog(page), 'Forward').click()
	await untilThread(ben, family, thread => thread.last.number === 2)
	expect((await messagesOf(ben, family))[0].body).toEqual({
		type: 'text',
		text: 'Are the results in?',
		forwarded: true
	})
})

test('on a touch screen, a long press opens the menu and a swipe replies', async ({
	chat: { open }
}) => {
	const page = await open({ ...PHONE, isMobile: true })
	const screen = await page.context().newCDPSession(page)
	const { x, y, width } = await bubble(
		page,
		'Are the results in?'
	).boundingBox()
	const touch = (type, ...shifts) =>
		screen.send('Input.dispatchTouchEvent', {
			type,
			touchPoints: shifts.map(shift => ({
				x: x + width - shift,
				y: y + 8
			}))
		})

	await touch('touchStart', 10)
	await expect(menuItem(page, 'Reply')).toBeVisible()
	await touch('touchEnd')
	await menuItem(page, 'Reply').tap()
	await button(page, 'Cancel reply').tap()
	await expect
		.poll(
			async () =>
				(await bubble(page, 'Are the results in?').boundingBox()).y
		)
		.toBe(y)

	await touch('touchStart', 10)
	for (const shift of [30, 50, 90, 130]) await touch('touchMove', shift)
	await touch('touchEnd')
	await expect(button(page, 'Cancel reply')).toBeVisible()
})

test('a long thread opens at the first unread message, and a search jumps to its hit', async ({
	chat: { ada, ben, id, open }
}) => {
	await say(ben, id, 'Die Straße nach Köln')
	await fill(ben, id, 400, index => `Old ${index}.`)
	await settle(ada)
	await ada.session.threads.markRead(id)
	await settle(ada)
	await fill(ben, id, 40, index => `New ${index}.`)
	await say(ben, id, 'The last word')
	const page = await open()
	await expect(bubble(page, '41 unread')).toBeInViewport()
	await button(page, 'Jump to latest').click()
	await expect(bubble(page, 'The last word')).toBeInViewport()
	await expect(tab(page, /Messages/).getByRole('img')).toBeHidden()
	const tops = await bubble(page, /New \d/).evaluateAll(all =>
		all.map(one => one.getBoundingClientRect().y)
	)
	expect(tops, 'the page reads in the order that it shows').toEqual(
		tops.toSorted((a, b) => a - b)
	)

	await field(page, 'Search messages').fill('strasse KOLN')
	await button(page, /Die Straße nach Köln/).click()
	await expect(bubble(page, 'Die Straße nach Köln')).toBeInViewport()
	expect(page.url()).not.toMatch(/strasse/i)

	await button(page, 'Search in conversation').click()
	await field(page, 'Search').fill('old 200.')
	await expect(text(page, '1 of 1')).toBeVisible()
	await expect(bubble(page, 'Old 200.')).toBeInViewport()
	await send(page, 'Found it')
	await expect(bubble(page, 'Found it')).toBeInViewport()
})

test('older messages page in without moving what is in sight', async ({
	chat: { ada, ben, id },
	newDevice
}) => {
	await fill(ben, id, 300, index => `Old ${index}.`)
	await settle(ada)
	await ada.session.threads.markRead(id)
	await settle(ada)
	const page = await newDevice({ serviceWorkers: 'block' })
	let release
	const released = new Promise(resolve => (release = resolve))
	await page.route('**/messages?after=*', route =>
		released.then(() => route.continue())
	)
	await signIn(page, ada.login)
	await openThread(page, 'Ben')

	const spinner = page.getByRole('progressbar', {
		name: 'Loading older messages'
	})
	await conversation(page).hover()
	await expect(async () => {
		await page.mouse.wheel(0, -1500)
		await expect(spinner).toBeInViewport({ timeout: 300 })
		const { height } = await spinner.locator('xpath=../../..').boundingBox()
		expect(height).toBeGreaterThan(3500)
	}).toPass()
	const inSight = await conversation(page).evaluate(list => {
		const { x, y, height } = list.getBoundingClientRect()
		return [0, 10]
			.map(
				shift =>
					document.elementFromPoint(x + 40, y + height / 2 + shift)
						.textContent
			)
			.join()
	})
	const anchor = bubble(page, /Old \d+\./.exec(inSight)[0])
	const before = await anchor.boundingBox()
	release()
	await expect(spinner).not.toBeInViewport()
	await expect
		.poll(async () => Math.abs((await anchor.boundingBox()).y - before.y))
		.toBeLessThan(8)
})
