import { startProductionServer } from '../support/production'
import { expect, newLogin, test } from './support/fixtures'
import {
	button,
	choosePassphrase,
	enterPassword,
	field,
	fill,
	heading,
	submit,
	text,
	tryWrongPassphrase,
	unlock
} from './support/steps'

const SPELLINGS = {
	'with no scheme': (url: string) => url.replace('http://', ''),
	'with a last slash and spaces': (url: string) => `  ${url}/ `,
	'in capitals': (url: string) => url.toUpperCase(),
	'pasted from the address bar': (url: string) => `${url}/app/documents`
}

for (const [how, spell] of Object.entries(SPELLINGS))
	test(`the server ${how}, and the e-mail in capitals, reach the same account`, async ({
		page,
		server,
		newClient
	}) => {
		const { login } = await newClient('Ada')
		await page.goto('/app/settings')
		await fill(page, { Server: spell(server.url) })
		await expect(page.getByRole('img', { name: 'Connected' })).toBeVisible()
		await enterPassword(page, {
			...login,
			email: ` ${login.email.toUpperCase()} `
		})
		await unlock(page, login.passphrase)

		await expect(text(page, login.email)).toHaveText(login.email)
		await expect(text(page, server.url)).toHaveText(server.url)
	})

test('another server’s address opens its web client, and nothing is sent', async ({
	page,
	origins
}) => {
	const other = await startProductionServer()
	try {
		const sent = []
		origins.push(other.url)
		page.on(
			'request',
			request => request.method() !== 'GET' && sent.push(request.url())
		)
		await page.goto('/')
		await fill(page, { Server: other.url })
		await enterPassword(page, newLogin('Ada'))

		await expect(page).toHaveURL(`${other.url}/app/documents`)
		await expect(field(page, 'Server')).toHaveValue(other.url)
		expect(sent).toEqual([])
	} finally {
		await other.stop()
	}
})

test('each step of creating an account names what is wrong, and keeps what was typed', async ({
	page,
	server
}) => {
	const login = newLogin('Ada')
	await page.goto('/app/create-account')
	await submit(
		page,
		{ Name: login.name, 'E-mail': 'ada', Password: 'short' },
		'Continue'
	)
	await expect(page.getByRole('alert')).toHaveText([
		/Enter an e-mail address/,
		'Use at least 8 characters'
	])
	await expect(field(page, 'E-mail')).toBeFocused()

	await submit(
		page,
		{ 'E-mail': login.email, Password: login.password },
		'Continue'
	)
	await field(page, 'Code').waitFor()
	await button(page, 'Back').click()
	await expect(field(page, 'Name')).toHaveValue(login.name)
	await button(page, 'Continue').click()
	await button(page, 'Send it again').click()
	await text(page, 'A new code is on its way').waitFor()
	const code = await server.codeFor(login.email)
	await submit(
		page,
		{ Code: code.replace(/^./, digit => String(9 - Number(digit))) },
		'Continue'
	)
	await expect(page.getByRole('alert')).toContainText(/code/i)
	await submit(
		page,
		{ Code: ` ${code.slice(0, 3)} ${code.slice(3)}` },
		'Continue'
	)

	await submit(
		page,
		{ Passphrase: 'too short', 'Repeat passphrase': 'other' },
		'Create keys'
	)
	await expect(page.getByRole('alert')).toHaveText([
		'Use at least 10 characters',
		'The two passphrases differ',
		'Tick the box to go on'
	])
	await fill(page, { Passphrase: 'password1234' })
	await expect(text(page, 'Weak.')).toBeVisible()
	await choosePassphrase(page, 'heron maple quartz lantern')
	await expect(text(page, 'Strong')).toBeVisible()
	await field(page, 'Repeat passphrase').press('Enter')
	await expect(heading(page, 'Documents')).toBeVisible()
})

test('five wrong passphrases bring a wait that counts down and survives a reload', async ({
	page,
	newClient
}) => {
	const { login } = await newClient('Ada')
	const start = Date.now()
	await page.clock.setFixedTime(start)
	await page.goto('/')
	await enterPassword(page, login)
	await tryWrongPassphrase(page, 4)
	await expect(page.getByRole('alert')).toHaveText(
		'Wrong passphrase. Try again.'
	)
	await tryWrongPassphrase(page)
	await expect(page.getByRole('timer')).toContainText('Wait 60 seconds')

	await page.clock.setFixedTime(start + 45_000)
	await page.reload()
	await expect(page.getByRole('timer')).toContainText('Wait 15 seconds')
	await expect(button(page, 'Unlock')).toBeDisabled()

	await page.clock.setFixedTime(start + 60_000)
	await unlock(page, login.passphrase)
	await expect(heading(page, 'Documents')).toBeVisible()
})

test('a forgotten password is replaced by a mailed code and the passphrase', async ({
	page,
	server,
	newClient
}) => {
	const { login } = await newClient('Ada')
	await page.goto('/')
	await submit(page, { 'E-mail': login.email }, 'Forgot password')
	await button(page, 'Continue').click()
	await field(page, 'Code').waitFor()
	await submit(
		page,
		{
			Code: await server.codeFor(login.email),
			'New password': `new ${login.password}`
		},
		'Set password'
	)
	await unlock(page, login.passphrase)

	await expect(heading(page, 'Documents')).toBeVisible()
})

test('a lost passphrase leads to new keys, after saying what an unlocked device can do', async ({
	page,
	server,
	newClient
}) => {
	const { login, me } = await newClient('Ada')
	await page.goto('/')
	await enterPassword(page, login)
	await button(page, 'Lost passphrase').click()
	await expect(
		text(page, 'Set a new passphrase in its Settings instead')
	).toBeVisible()
	await submit(page, { Password: login.password }, 'Continue')
	await choosePassphrase(page, `new ${login.passphrase}`)
	await submit(
		page,
		{ Code: await server.codeFor(login.email) },
		'Create new keys'
	)

	await expect(heading(page, 'Documents')).toBeVisible()
	const [stored] = await server.sql(
		'select public_key from users where id = $1',
		[me.id]
	)
	expect(stored.public_key).not.toBe(me.public_key)
})
