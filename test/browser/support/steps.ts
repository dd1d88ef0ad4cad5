import AxeBuilder from '@axe-core/playwright'
import { type Locator, type Page, expect } from '@playwright/test'

import type { Login } from '../../../dev/logins'

type Scope = Page | Locator

const byRole =
	(role: Parameters<Page['getByRole']>[0]) =>
	(scope: Scope, name: string | RegExp) =>
		scope.getByRole(role, { name, exact: true })

export const button = byRole('button')
export const field = byRole('textbox')
export const heading = byRole('heading')
export const menuItem = byRole('menuitem')
export const tab = byRole('tab')
export const dialog = (page: Page) => page.getByRole('dialog')

/** Covered screens stay in the page, so this finds only text that is in sight. */
export const text = (scope: Scope, words: string | RegExp) =>
	scope.getByText(words).filter({ visible: true })

export async function fill(scope: Scope, values: Record<string, string>) {
	for (const [label, value] of Object.entries(values))
		await field(scope, label).fill(value)
}

export async function submit(
	scope: Scope,
	values: Record<string, string>,
	action: string
) {
	await fill(scope, values)
	await button(scope, action).click()
}

export async function choosePassphrase(page: Page, passphrase: string) {
	await fill(page, {
		Passphrase: passphrase,
		'Repeat passphrase': passphrase
	})
	await page
		.getByRole('checkbox', {
			name: 'I understand that a lost passphrase cannot be recovered'
		})
		.check()
}

/** Creates an account through the screens. */
export async function signUp(page: Page, server, login: Login) {
	await page.goto(server.url)
	await button(page, 'Create account').click()
	await submit(
		page,
		{ Name: login.name, 'E-mail': login.email, Password: login.password },
		'Continue'
	)
	await field(page, 'Code').waitFor()
	await submit(page, { Code: await server.codeFor(login.email) }, 'Continue')
	await choosePassphrase(page, login.passphrase)
	await button(page, 'Create keys').click()
	await heading(page, 'Documents').waitFor()
}

export const enterPassword = (page: Page, login: Login) =>
	submit(page, { 'E-mail': login.email, Password: login.password }, 'Sign in')

export async function unlock(page: Page, passphrase: string) {
	await submit(page, { Passphrase: passphrase }, 'Unlock')
	await expect(button(page, 'Unlock')).toBeHidden()
}

export async function tryWrongPassphrase(page: Page, times = 1) {
	for (let count = 0; count < times; count++) {
		await submit(page, { Passphrase: 'not the passphrase' }, 'Unlock')
		await expect(button(page, 'Unlock')).toHaveAttribute(
			'aria-busy',
			'false'
		)
	}
}

export async function signIn(page: Page, login: Login, address = '/') {
	await page.goto(address)
	await enterPassword(page, login)
	await unlock(page, login.passphrase)
}

export const setVisibility = (page: Page, state: 'hidden' | 'visible') =>
	page.evaluate(state => {
		Object.defineProperties(document, {
			visibilityState: { value: state, configurable: true },
			hidden: { value: state === 'hidden', configurable: true }
		})
		document.dispatchEvent(new Event('visibilitychange'))
	}, state)

/** Hides the tab for this long. The page needs `page.clock.install()` first. */
export async function leaveFor(page: Page, minutes: number) {
	await setVisibility(page, 'hidden')
	await page.clock.fastForward(minutes * 60_000)
	await setVisibility(page, 'visible')
}

export async function expectAccessible(page: Page, scene = 'the page') {
	const { violations } = await new AxeBuilder({ page }).analyze()
	const found = violations.flatMap(({ id, nodes }) =>
		nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
	)
	expect.soft(found, `axe finds nothing in ${scene}`).toEqual([])
}
