import { PHONE, expect, newLogin, test } from './support/fixtures'
import { button, field, heading, signUp, tab, text } from './support/steps'

for (const [width, options] of Object.entries({ wide: {}, narrow: PHONE }))
	test(`Acceptance 1: a new account shows both empty states, on a ${width} screen`, async ({
		newDevice,
		server
	}) => {
		const page = await newDevice(options)
		await signUp(page, server, newLogin('Ada'))

		await expect(page).toHaveURL('/app/documents')
		await expect(text(page, 'No documents yet')).toBeVisible()
		await expect(button(page, 'New PDF')).toBeVisible()
		await expect(button(page, 'Import')).toBeVisible()

		await tab(page, 'Messages').click()
		await expect(page).toHaveURL('/app/messages')
		await expect(button(page, 'Start a conversation').last()).toHaveText(
			'Start a conversation'
		)
	})

test('plain HTTP under a host name is refused before a password is asked for', async ({
	page,
	server,
	origins
}) => {
	const named = server.url.replace('127.0.0.1', 'vault.test')
	origins.push(named)
	await page.goto(named)

	await expect(heading(page, 'HTTPS is required')).toBeVisible()
	await expect(field(page, 'Password')).toHaveCount(0)
})

test('one tab is active at a time, and "Use here" moves the session', async ({
	newUser
}) => {
	const { page: first } = await newUser('Ada')
	const second = await first.context().newPage()
	await second.goto('/app/settings')
	await button(second, 'Use here').click()

	await expect(heading(second, 'Settings')).toBeVisible()
	await expect(heading(first, 'In use in another tab')).toBeVisible()
})
