import { befriend } from '../support/client'
import { row, storePdf } from './support/documents'
import { PHONE, expect, test } from './support/fixtures'
import { press } from './support/keyboard'
import {
	button,
	dialog,
	field,
	fill,
	heading,
	signIn,
	tab
} from './support/steps'

test('Back, Forward and reload follow the screens, under one tab title', async ({
	newUser
}) => {
	const { page } = await newUser('Ada')
	async function expectAt(title: string) {
		await expect(page).toHaveURL(`/app/${title.toLowerCase()}`)
		await expect(heading(page, title)).toBeVisible()
		await expect(page).toHaveTitle('Waxfold')
	}

	await tab(page, 'Messages').click()
	await expectAt('Messages')
	await button(page, 'Contacts').click()
	await expectAt('Contacts')
	await button(page, 'Settings').click()
	await expectAt('Settings')
	await tab(page, 'Documents').click()
	await expectAt('Documents')

	for (const title of ['Settings', 'Contacts', 'Messages', 'Documents']) {
		await page.goBack()
		await expectAt(title)
	}
	for (const title of ['Messages', 'Contacts']) {
		await page.goForward()
		await expectAt(title)
	}
	await page.reload()
	await expectAt('Contacts')
	await page.goBack()
	await expectAt('Messages')
})

test('Back returns to the row that was open before, and then to the list', async ({
	newUser
}) => {
	const { page, client } = await newUser('Ada')
	for (const title of ['Lease', 'Will']) {
		await storePdf(client, title)
		await row(page, title).click()
		await heading(page, title).waitFor()
	}
	await tab(page, 'Messages').click()
	await tab(page, 'Documents').click()

	for (const title of ['Messages', 'Will', 'Lease']) {
		await page.goBack()
		await expect(heading(page, title)).toBeVisible()
	}
	await page.goBack()
	await expect(page).toHaveURL('/app/documents')
})

test('a deep link outlasts signing in, and an unknown one leads to a list', async ({
	page,
	newClient
}) => {
	const [ada, ben] = await Promise.all([newClient('Ada'), newClient('Ben')])
	await befriend(ada, ben)
	await signIn(page, ada.login, `/app/contacts/${ben.me.id}`)
	await expect(heading(page, 'Ben')).toBeVisible()
	await button(page, 'Back').click()
	await expect(page).toHaveURL('/app/contacts')

	await page.goto('/app/nowhere?x=%E0')
	await expect(page).toHaveURL('/app/documents')
	for (const area of ['contacts', 'documents', 'messages']) {
		await page.goto(`/app/${area}/constructor`)
		await expect(page).toHaveURL(`/app/${area}`)
	}
})

test('a resize keeps what is typed in the list and in the detail pane', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, ben] = await Promise.all([
		newUser('Ada'),
		newClient('Ben')
	])
	const wide = page.viewportSize()
	await befriend(client, ben)
	await button(page, 'Contacts').click()
	await button(page, 'Message').click()
	await fill(page, { Message: 'Half a thought', 'Search messages': 'lease' })

	await page.setViewportSize(PHONE.viewport)
	await expect(field(page, 'Search messages')).toBeHidden()
	await expect(field(page, 'Message')).toHaveValue('Half a thought')
	await page.setViewportSize(wide)
	await expect(field(page, 'Search messages')).toHaveValue('lease')
})

test('the keyboard reaches nothing under the screen in front, and returns to where it was', async ({
	newUser
}) => {
	const { page } = await newUser('Ada', PHONE)
	await tab(page, 'Messages').click()
	await button(page, 'Contacts').click()
	await button(page, 'Add contact').waitFor()

	const reached = new Set()
	for (let presses = 0; presses < 8; presses++) {
		await page.keyboard.press('Tab')
		for (const focused of await page.locator(':focus').all())
			reached.add(await focused.ariaSnapshot())
	}
	expect([...reached]).toEqual([
		'- button "Back"',
		'- button "Add contact"',
		'- button "New group"'
	])

	await button(page, 'Back').press('Enter')
	await expect(button(page, 'Contacts')).toBeFocused()
})

test('the keyboard moves into the opened row, and Esc returns to it, asking first of typed text', async ({
	newUser
}) => {
	const { page, client } = await newUser('Ada')
	for (const title of ['Lease', 'Will']) await storePdf(client, title)
	await press(row(page, 'Will'))
	await heading(page, 'Will').waitFor()
	await page.keyboard.press('Tab')
	await expect(button(page, 'Add version')).toBeFocused()

	await press(button(page, 'Share'))
	await fill(page, { Note: 'Half a thought' })
	await button(page, 'Close').press('Escape')
	await press(button(page, 'Discard'))
	await expect(button(page, 'Share')).toBeFocused()
	await page.keyboard.press('Escape')
	await expect(row(page, 'Will')).toBeFocused()
})

test('the rail asks before it discards a half-filled form', async ({
	newUser
}) => {
	const { page } = await newUser('Ada')
	await page.goto('/app/documents/requests/new')
	await fill(page, { Documents: 'Passport' })
	await tab(page, 'Documents').click()
	await dialog(page).press('Escape')
	await expect(field(page, 'Documents')).toHaveValue('Passport')

	await tab(page, 'Documents').click()
	await button(dialog(page), 'Discard').click()
	await expect(page).toHaveURL('/app/documents')
})
