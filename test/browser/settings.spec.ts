import { signIn as signInClient } from '../support/client'
import { expect, test } from './support/fixtures'
import { resetPassword } from './support/recovery'
import {
	button,
	dialog,
	field,
	heading,
	leaveFor,
	signIn,
	submit,
	text,
	unlock
} from './support/steps'

const toggle = (page, name: string) => page.getByRole('switch', { name })

test('Acceptance 8: the lock asks for the passphrase after 3 minutes away, and at launch', async ({
	page,
	newClient
}) => {
	const { login } = await newClient('Ada')
	await page.clock.install()
	await signIn(page, login, '/app/settings')
	await toggle(page, 'App lock').press('Space')
	await expect(toggle(page, 'App lock')).toBeChecked()

	await leaveFor(page, 1)
	await button(page, /^Blocked people/).click()
	await leaveFor(page, 3)
	await expect(heading(page, 'Waxfold is locked')).toBeVisible()
	await expect(page.getByText('Blocked people')).toHaveCount(0)

	await page.context().setOffline(true)
	await unlock(page, login.passphrase)
	await expect(heading(page, 'Blocked people')).toBeVisible()
	await page.context().setOffline(false)

	await page.reload()
	await expect(field(page, 'Passphrase')).toBeFocused()
	await unlock(page, login.passphrase)
	await button(page, 'Back').click()
	await expect(heading(page, 'Settings')).toBeVisible()
})

test('a changed passphrase opens a new device, and the old one does not', async ({
	server,
	newUser
}) => {
	const { page, login } = await newUser('Ada')
	const passphrase = `new ${login.passphrase}`
	await button(page, 'Settings').click()
	await button(page, 'Change passphrase').click()
	await submit(
		page,
		{
			Password: 'wrong',
			Passphrase: passphrase,
			'Repeat passphrase': passphrase
		},
		'Change passphrase'
	)
	await expect(page.getByRole('alert')).toContainText(/password/i)
	await submit(page, { Password: login.password }, 'Change passphrase')
	await expect(text(page, 'Passphrase changed')).toBeVisible()
	await expect(page).toHaveURL('/app/settings')

	await expect(signInClient(server, login)).rejects.toThrow(
		'Wrong passphrase'
	)
	expect(
		(await signInClient(server, { ...login, passphrase })).gate.phase
	).toBe('open')
})

test('an option reaches the user’s other devices', async ({ newUser }) => {
	const { page, client } = await newUser('Ada')
	await button(page, 'Settings').click()
	await toggle(page, 'Read receipts').click()

	await expect(toggle(page, 'Read receipts')).not.toBeChecked()
	await expect
		.poll(() => client.state.profile.current)
		.toMatchObject({ read_receipts: false, unread_mail: true })
})

test('a password reset by someone else is shown, and can be cancelled', async ({
	server,
	newUser
}) => {
	const { page, login } = await newUser('Ada')
	await resetPassword(server, login)
	await button(page, 'Cancel the reset').click()

	await expect(button(page, 'Cancel the reset')).toBeHidden()
	expect(
		(await signInClient(server, login)).state.profile.current
			.password_reset_at
	).toBeNull()
})

test('signing out warns of unsent work, and erases the device', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, ben] = await Promise.all([
		newUser('Ada'),
		newClient('Ben')
	])
	await client.session.contacts.block(
		await client.session.contacts.find(ben.me.email)
	)
	await button(page, 'Settings').click()
	await button(page, 'Blocked people 1').click()
	await button(page, 'Unblock').waitFor()
	await page.context().setOffline(true)
	await button(page, 'Unblock').click()
	await text(page, 'Nobody is blocked').waitFor()
	await button(page, 'Back').click()
	await button(page, 'Sign out').click()
	await expect(dialog(page)).toContainText('You will lose 1 unsent item')
	await button(dialog(page), 'Sign out').click()

	await expect(field(page, 'E-mail')).toHaveValue('')
	await expect(page).toHaveURL('/app/documents')
	await page.context().setOffline(false)
	await page.reload()
	await expect(field(page, 'E-mail')).toHaveValue('')
})

test('deleting the account takes the password', async ({ server, newUser }) => {
	const { page, login } = await newUser('Ada')
	const accounts = () =>
		server.sql('select id from users where email = $1', [login.email])
	await button(page, 'Settings').click()
	await button(page, 'Delete account').click()
	await submit(dialog(page), { Password: 'wrong' }, 'Delete account')
	await expect(dialog(page).getByRole('alert')).toContainText(/password/i)
	expect(await accounts()).toHaveLength(1)

	await submit(dialog(page), { Password: login.password }, 'Delete account')
	await expect(field(page, 'E-mail')).toHaveValue('')
	expect(await accounts()).toEqual([])
})
