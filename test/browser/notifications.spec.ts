import { befriend } from '../support/client'
import { directThread, say } from '../support/threads'
import { bubble } from './support/chat'
import { expect, test } from './support/fixtures'
import { setVisibility } from './support/steps'

test('a hidden tab gets a notification without content, which opens the thread', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, ben] = await Promise.all([
		newUser('Ada', { permissions: ['notifications'] }),
		newClient('Ben')
	])
	await befriend(client, ben)
	const shown = await page.evaluateHandle(() => {
		const made = []
		window.Notification = class extends Notification {
			constructor(title, options) {
				super(title, options)
				made.push(this)
			}
		}
		return made
	})
	await setVisibility(page, 'hidden')
	await say(ben, await directThread(ben, client), 'The results are in')
	await expect
		.poll(() =>
			shown.evaluate(made =>
				made.map(({ title, body }) => `${title}: ${body}`)
			)
		)
		.toEqual(['Waxfold: You have a new message'])

	await setVisibility(page, 'visible')
	await shown.evaluate(([first]) => first.dispatchEvent(new Event('click')))
	await expect(bubble(page, 'The results are in')).toBeVisible()
})
