import type { Page } from '@playwright/test'

import { button, field, menuItem, tab, text } from './steps'

export const conversation = (page: Page) => page.getByRole('log')
export const bubble = (page: Page, words: string | RegExp) =>
	text(conversation(page), words)
export const mark = (page: Page, name: string) =>
	conversation(page).getByRole('img', { name, exact: true })
export const threadRow = (page: Page, title: string) =>
	button(page, new RegExp(`^${title} `))

export async function openThread(page: Page, title: string) {
	await tab(page, /Messages/).click()
	await threadRow(page, title).click()
	await button(page, 'Info').waitFor()
}

export async function send(page: Page, words: string) {
	await field(page, 'Message').fill(words)
	await button(page, 'Send').click()
}

export async function choose(page: Page, words: string, action: string) {
	await bubble(page, words).first().click({ button: 'right' })
	await menuItem(page, action).click()
}
