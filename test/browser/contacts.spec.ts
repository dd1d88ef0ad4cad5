import { fingerprintGroups } from '@/libs/e2ee/public-identity'

import { befriend } from '../support/client'
import { resetKeys } from '../support/threads'
import { expect, newLogin, test } from './support/fixtures'
import { rollBack } from './support/recovery'
import {
	button,
	dialog,
	heading,
	menuItem,
	submit,
	text
} from './support/steps'

const fingerprint = (page, { me }) =>
	page.getByRole('group', {
		name: fingerprintGroups(me.fingerprint).join(' ')
	})

test('a contact is added by e-mail and verified, and a changed fingerprint must be accepted', async ({
	server,
	newUser,
	newClient
}) => {
	const [{ page }, ben] = await Promise.all([
		newUser('Ada'),
		newClient('<b>Ben</b>')
	])
	await button(page, 'Contacts').click()
	await button(page, 'Add contact').click()
	await submit(page, { 'E-mail': ben.me.email.toUpperCase() }, 'Add')
	await expect(fingerprint(page, ben)).toBeVisible()

	await button(page, /^<b>Ben<\/b>/).click()
	await button(page, 'Mark as verified').click()
	await expect(text(page, 'You have verified this fingerprint')).toBeVisible()

	const reset = await resetKeys(server, ben)
	await expect(page.getByRole('alert')).toContainText(
		'Their fingerprint has changed'
	)
	await expect(fingerprint(page, reset)).toBeVisible()
	await button(page, 'Accept new fingerprint').click()
	await expect(button(page, 'Mark as verified')).toBeVisible()

	await button(page, 'Message').click()
	await expect(page).toHaveURL(/\/app\/messages\/[\w-]+$/)
})

test('an address with no account is offered an invitation, and the user’s own is refused', async ({
	server,
	newUser
}) => {
	const { page, login } = await newUser('Ada')
	const { email } = newLogin('Ben')
	await button(page, 'Contacts').click()
	await button(page, 'Add contact').click()
	await submit(page, { 'E-mail': login.email }, 'Add')
	await expect(page.getByRole('alert')).toHaveText(
		'That is your own address.'
	)
	await submit(page, { 'E-mail': email }, 'Add')
	await button(page, 'Send invitation').click()

	await expect(text(page, 'Invitation sent')).toBeVisible()
	await expect
		.poll(() => server.mail.filter(mail => mail.to === email))
		.toHaveLength(1)
})

test('menus and dialogs work by right click and keyboard, and removing can be undone', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, ben] = await Promise.all([
		newUser('Ada'),
		newClient('Ben')
	])
	await befriend(client, ben)
	await button(page, 'Contacts').click()
	await button(page, /^Ben/).click({ button: 'right' })
	await menuItem(page, 'Remove contact').click()
	await expect(text(page, 'No contacts yet')).toBeVisible()
	await button(page, 'Undo').click()

	await button(page, 'More').press('Enter')
	await expect(menuItem(page, 'Remove contact')).toBeFocused()
	await page.keyboard.press('Escape')
	await expect(button(page, 'More')).toBeFocused()

	await page.keyboard.press('Space')
	await expect(menuItem(page, 'Remove contact')).toBeFocused()
	await page.keyboard.press('ArrowDown')
	await page.keyboard.press('Space', { delay: 100 })
	await expect(heading(page, 'Block Ben?')).toBeVisible()
	await expect(button(dialog(page), 'Cancel')).toBeFocused()
	await page.keyboard.press('Shift+Tab')
	await expect(button(dialog(page), 'Block')).toBeFocused()
	await page.keyboard.press('Enter')
	await expect
		.poll(() => client.state.contacts.entities[ben.me.id]?.kind)
		.toBe('blocked')
})

test('a server that has gone back in time is shown, and the user can go on', async ({
	server,
	newUser,
	newClient
}) => {
	const [ada, ben] = await Promise.all([newUser('Ada'), newClient('Ben')])
	const { page } = ada
	await rollBack(server, ada, ben)
	await expect(page.getByRole('alert')).toContainText(
		'The server has older data'
	)

	await button(page, 'Review').click()
	await button(page, 'Go on').click()
	await expect(dialog(page)).toContainText('Up to date with the server')
	await button(page, 'OK').click()
	await expect(page.getByRole('alert')).toHaveCount(0)
})
