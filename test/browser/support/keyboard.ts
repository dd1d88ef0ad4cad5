import { type Locator, expect } from '@playwright/test'

/** More would not be a way that anyone takes. */
const MOST_TABS = 40

/** Which key leads from the focus to this control, or null once it is there. */
const keyTowards = (target: Locator) =>
	target.evaluate(element => {
		if (element === document.activeElement) return null
		return element.compareDocumentPosition(document.activeElement) &
			Node.DOCUMENT_POSITION_FOLLOWING
			? 'Shift+Tab'
			: 'Tab'
	})

async function tabTo(target: Locator) {
	const { keyboard } = target.page()
	await expect(target).toBeEnabled()
	for (let count = 0; count < MOST_TABS; count++) {
		const key = await keyTowards(target)
		if (!key) return keyboard
		await keyboard.press(key)
	}
	throw new Error(`The keyboard does not reach ${target}`)
}

/** Presses each control in turn, with no pointer. */
export async function press(...targets: Locator[]) {
	for (const target of targets) await (await tabTo(target)).press('Enter')
}

export async function type(target: Locator, words: string) {
	await (await tabTo(target)).type(words)
}
