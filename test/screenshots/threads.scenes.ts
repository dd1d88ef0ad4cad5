import {
	bubble,
	choose,
	openThread,
	send,
	threadRow
} from '../browser/support/chat'
import { button, field, heading, tab, text } from '../browser/support/steps'
import { befriend } from '../support/client'
import {
	directThread,
	group,
	messageWith,
	resetKeys,
	say,
	settle
} from '../support/threads'
import { LONG_NAME, LONG_TITLE } from './words.data'

const QUESTION = 'Are the results in yet?'
const ANSWER = 'Nothing to worry about.'

export async function messages({ scene, newUser, newClient }) {
	const [{ page, client }, clinic, doctor] = await Promise.all([
		newUser('Ada Quill'),
		newClient('Clinic'),
		newClient(LONG_NAME)
	])
	await tab(page, 'Messages').click()
	await text(page, 'Start a conversation').waitFor()
	await scene(page, 'empty')

	await befriend(client, clinic, doctor)
	await button(page, 'Start a conversation').last().click()
	await button(page, /^Clinic/).waitFor()
	await scene(page, 'new-conversation')
	await button(page, 'New group').click()
	await page.getByRole('checkbox', { name: 'Clinic' }).check()
	await scene(page, 'new-group')

	await page.goto('/app/messages')
	const id = await group(client, [clinic, doctor])
	await say(client, id, QUESTION)
	await settle(clinic, doctor)
	const question = await messageWith(clinic, id, QUESTION)
	await clinic.session.threads.say(id, ANSWER, question)
	await clinic.session.threads.react(id, question, '👍')
	await clinic.session.threads.pin(id, question, true)
	await clinic.drained()
	await say(
		doctor,
		id,
		`${LONG_TITLE}: https://example.org/${'terms'.repeat(12)}`,
		'النتائج جاهزة، شكراً لكم'
	)
	await say(doctor, await directThread(doctor, client), LONG_TITLE)
	await threadRow(page, LONG_NAME).waitFor()
	await scene(page, 'list')

	await openThread(page, 'Family')
	await bubble(page, ANSWER).waitFor()
	await scene(page, 'thread')
	await bubble(page, ANSWER).click({ button: 'right' })
	await scene(page, 'message-menu')
	await page.keyboard.press('Escape')
	await choose(page, QUESTION, 'Details')
	await scene(page, 'message-details')
	await page.keyboard.press('Escape')
	await choose(page, ANSWER, 'Select')
	await scene(page, 'selection')
	await button(page, 'Forward').click()
	await scene(page, 'forward')

	await page.reload()
	await button(page, 'Info').click()
	await button(page, 'Add members').waitFor()
	await scene(page, 'group-info')
	await button(page, 'Add members').click()
	await heading(page, 'Add members').waitFor()
	await scene(page, 'add-members')

	await openThread(page, 'Family')
	await page.context().setOffline(true)
	await send(page, 'Thank you, reading them now')
	await choose(page, ANSWER, 'Reply')
	await scene(page, 'offline-and-replying')
	await page.context().setOffline(false)

	await tab(page, 'Messages').click()
	await field(page, 'Search messages').fill('tenancy')
	await button(page, /^Family .*tenancy/).waitFor()
	await scene(page, 'search')
}

export async function strangers({ scene, server, newUser, newClient }) {
	const [{ page, client }, stranger] = await Promise.all([
		newUser('Ada Quill'),
		newClient(LONG_NAME)
	])
	await say(
		stranger,
		await directThread(stranger, client),
		'We met on Friday'
	)
	await openThread(page, LONG_NAME)
	await scene(page, 'request')
	await button(page, 'Accept').click()
	await button(page, 'Info').click()
	await button(page, /^Fingerprint/).waitFor()
	await scene(page, 'info')
	await button(page, 'Back').click()

	await stranger.session.contacts.block(client.me)
	await stranger.drained()
	await send(page, 'So we did')
	await button(page, 'Retry').waitFor()
	await resetKeys(server, stranger)
	await button(page, 'Compare').waitFor()
	await scene(page, 'failed-and-changed')
	await button(page, 'Compare').click()
	await scene(page, 'compare')

	await page.goto(`/app/messages/${crypto.randomUUID()}`)
	await text(page, 'Conversation not found').waitFor()
	await scene(page, 'not-found')
}
