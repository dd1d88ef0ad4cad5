import type { Route } from '@playwright/test'

import { newLogin } from '../browser/support/fixtures'
import { resetPassword, rollBack } from '../browser/support/recovery'
import {
	button,
	choosePassphrase,
	dialog,
	enterPassword,
	field,
	heading,
	menuItem,
	signIn,
	submit,
	text,
	tryWrongPassphrase
} from '../browser/support/steps'
import { befriend } from '../support/client'
import { resetKeys } from '../support/threads'
import { LONG_NAME } from './words.data'

export async function joining({ scene, server, origins, newDevice }) {
	const page = await newDevice()
	const login = newLogin('Ada Quill')
	await page.goto('/')
	await page.getByRole('img', { name: 'Connected' }).waitFor()
	await scene(page, 'sign-in')
	await enterPassword(page, login)
	await page.getByRole('alert').waitFor()
	await scene(page, 'sign-in-refused')

	await button(page, 'Forgot password').click()
	await scene(page, 'forgot-password')
	await button(page, 'Continue').click()
	await field(page, 'Code').waitFor()
	await scene(page, 'new-password')

	await page.goBack()
	await button(page, 'Create account').click()
	await submit(page, { Password: 'short' }, 'Continue')
	await scene(page, 'details-with-errors')
	await submit(
		page,
		{ Name: login.name, Password: login.password },
		'Continue'
	)
	await field(page, 'Code').waitFor()
	await scene(page, 'code')
	await submit(page, { Code: await server.codeFor(login.email) }, 'Continue')
	await choosePassphrase(page, 'heron maple quartz lantern')
	await text(page, 'Strong').waitFor()
	await scene(page, 'passphrase')

	const second = await page.context().newPage()
	await second.goto('/')
	await button(second, 'Use here').waitFor()
	await scene(second, 'another-tab')

	origins.push(server.url.replace('127.0.0.1', 'vault.test'))
	await second.goto(origins.at(-1))
	await heading(second, 'HTTPS is required').waitFor()
	await scene(second, 'plain-http')
}

export async function unlocking({ scene, newDevice, newUser }) {
	const { page, login } = await newUser('Ada Quill')
	const second = await newDevice()
	await second.goto('/')
	await enterPassword(second, login)
	await field(second, 'Passphrase').waitFor()
	await scene(second, 'new-device')

	await button(page, 'Settings').click()
	await page.getByRole('switch', { name: 'App lock' }).click()
	await text(page, 'Asks for your passphrase').waitFor()
	await page.reload()
	await tryWrongPassphrase(page)
	await scene(page, 'locked')
	await tryWrongPassphrase(page, 4)
	await scene(page, 'wait')

	await button(page, 'Lost passphrase').click()
	await scene(page, 'lost-passphrase')
	await submit(page, { Password: login.password }, 'Continue')
	await field(page, 'Code').waitFor()
	await scene(page, 'new-keys')

	await page.addInitScript(() => {
		indexedDB.open = () => {
			throw new DOMException('Access is denied', 'SecurityError')
		}
	})
	await page.reload()
	await button(page, 'Try again').waitFor()
	await scene(page, 'unreadable-storage')
}

export async function contacts({ scene, server, newClient, newUser }) {
	const { page, client } = await newUser('Ada Quill')
	const [accountant, ...others] = await Promise.all(
		['Accountant', 'Clinic', LONG_NAME, 'ليلى حسن'].map(newClient)
	)
	await button(page, 'Contacts').click()
	await text(page, 'No contacts yet').waitFor()
	await scene(page, 'empty')

	await befriend(client, ...others)
	await button(page, 'Add contact').click()
	await scene(page, 'add')
	await submit(page, { 'E-mail': 'nobody@example.org' }, 'Add')
	await heading(page, 'No account yet').waitFor()
	await scene(page, 'invitation')
	await button(page, 'Cancel').click()
	await button(page, 'Add contact').click()
	await submit(page, { 'E-mail': accountant.me.email }, 'Add')
	await text(page, 'Contact added').waitFor()
	await scene(page, 'added')

	await button(page, /^Accountant/).click()
	await scene(page, 'fingerprint')
	await button(page, 'Mark as verified').click()
	await button(page, 'Clear verification').waitFor()
	await scene(page, 'verified')

	await button(page, 'Back').click()
	await resetKeys(server, others[0])
	await text(page, 'Fingerprint changed').waitFor()
	await button(page, 'More').first().click()
	await scene(page, 'menu')
	await page.keyboard.press('Escape')
	await button(page, /^Clinic/).click()
	await scene(page, 'changed-fingerprint')
	await button(page, 'More').click()
	await menuItem(page, 'Block').click()
	await scene(page, 'block')
	await button(dialog(page), 'Block').click()
	await button(page, 'Settings').click()
	await button(page, 'Blocked people 1').click()
	await scene(page, 'blocked')
}

export async function settings({ scene, server, newUser }) {
	const { page, login } = await newUser(LONG_NAME)
	await button(page, 'Settings').click()
	await text(page, '0 bytes').waitFor()
	await scene(page, 'settings')
	await button(page, 'Change passphrase').click()
	await scene(page, 'change-passphrase')
	await button(page, 'Back').click()
	await button(page, 'Delete account').click()
	await scene(page, 'delete-account')
	await button(page, 'Cancel').click()
	await button(page, 'Sign out').click()
	await scene(page, 'sign-out')
	await button(page, 'Cancel').click()

	await resetPassword(server, login)
	await button(page, 'Cancel the reset').waitFor()
	await page.context().setOffline(true)
	await text(page, 'Offline.').waitFor()
	await scene(page, 'banners')
}

export async function troubles({ scene, server, newClient, newDevice }) {
	const [client, other, page] = await Promise.all([
		newClient('Ada Quill'),
		newClient('Clinic'),
		newDevice({ serviceWorkers: 'block' })
	])
	const held = new Promise<Route>(hold =>
		page.route('**/me', hold, { times: 1 })
	)
	await signIn(page, client.login)
	await scene(page, 'loading')
	await (await held).continue()

	await page.route('**/*.js', route => route.abort())
	await button(page, 'New PDF').click()
	await button(page, 'Try again').waitFor()
	await scene(page, 'screen-not-loaded')
	await page.unrouteAll()
	await button(page, 'Try again').click()
	await heading(page, 'New PDF').waitFor()

	await rollBack(server, { page, client }, other)
	await button(page, 'Review').click()
	await scene(page, 'older-server')
}
