import {
	checkbox,
	pdfOf,
	pickFiles,
	previewPage,
	radio,
	row,
	storePdf
} from '../browser/support/documents'
import {
	button,
	dialog,
	field,
	menuItem,
	submit,
	tab,
	text
} from '../browser/support/steps'
import { befriend } from '../support/client'
import {
	DOWNLOAD,
	blobKeysOf,
	noise,
	revoke,
	shareWith
} from '../support/documents'
import { group } from '../support/threads'
import { LONG_NAME, LONG_TITLE } from './words.data'

const TITLES = [
	'Bank statement, November',
	LONG_TITLE,
	'Tax return 2026',
	'Blood test results',
	'Lease'
]

const pdfsOf = async titles =>
	Object.fromEntries(
		await Promise.all(
			titles.map(async title => [`${title}.pdf`, await pdfOf(title, 2)])
		)
	)

export async function documents({ scene, server, newUser, newClient }) {
	const [{ page, client }, accountant, doctor] = await Promise.all([
		newUser('Ada Quill'),
		newUser('Accountant'),
		newClient(LONG_NAME)
	])
	await befriend(client, accountant.client, doctor)
	await group(client, [doctor])
	await text(page, 'No documents yet').waitFor()
	await scene(page, 'empty')

	await pickFiles(button(page, 'Import'), await pdfsOf(TITLES))
	await row(page, 'Lease').filter({ hasText: '1 version' }).waitFor()
	await button(page, 'Select').click()
	await button(page, 'Select all').click()
	await scene(page, 'selection')
	await button(page, 'Share').click()
	for (const name of ['Accountant', 'Family'])
		await checkbox(page, name).check()
	await row(page, 'Access ends').click()
	await menuItem(page, 'Choose a date').click()
	await scene(page, 'end-date')
	await submit(dialog(page), { Date: '2099-02-06' }, 'Done')
	await button(page, 'Edit').click()
	await scene(page, 'picker')
	await button(page, 'Done').click()
	await field(page, 'Note').fill('All five, ahead of Friday.')
	await scene(page, 'share')
	await button(page, 'Send').click()
	await button(page, 'Show').click()
	await button(page, 'Revoke').waitFor()
	await scene(page, 'own-card')

	await tab(page, 'Documents').click()
	await page.route('**/versions?*', route => route.fulfill({ status: 413 }), {
		times: 1
	})
	await pickFiles(button(page, 'Import'), {
		'Accounts.xlsx': Buffer.from(noise(9000))
	})
	await button(page, 'Retry').waitFor()
	await scene(page, 'list')
	await row(page, 'Accounts').click()
	await text(page, 'has no preview').waitFor()
	await scene(page, 'no-preview')

	await row(page, 'Lease').click()
	await button(page, 'Add version').click()
	await pickFiles(menuItem(page, 'Import'), await pdfsOf(['Signed lease']))
	await row(page, 'Lease').filter({ hasText: '2 versions' }).waitFor()
	await previewPage(page, 1).waitFor()
	await scene(page, 'document')
	await page.setViewportSize({ width: 390, height: 800 })
	await radio(page, 'Details').click()
	await scene(page, 'details')

	const reader = accountant.page
	await radio(reader, /^Shared with me/).click()
	await scene(reader, 'shared-with-me')
	await row(reader, LONG_TITLE).click()
	await previewPage(reader, 1).waitFor()
	await scene(reader, 'view-only')
	await client.session.sync.catchUp()
	await revoke(client, reader.url().split('/').at(-1), accountant.client)
	await text(reader, 'No longer shared').waitFor()
	await scene(reader, 'no-longer-shared')

	const receipts = await storePdf(client, 'Receipts')
	await server.blobs.write((await blobKeysOf(server, receipts))[0], noise(99))
	await shareWith(client, accountant.client, [receipts], DOWNLOAD)
	await row(reader, 'Receipts').click()
	await text(reader, 'damaged or was altered').waitFor()
	await scene(reader, 'damaged')
	await tab(reader, /^Messages/).click()
	await row(reader, 'Ada Quill').click()
	await button(reader, 'Show all 5').click()
	await scene(reader, 'cards')
}

export async function requests({ scene, newUser, newClient }) {
	const [{ page, client }, ada, doctor] = await Promise.all([
		newUser('Accountant'),
		newUser('Ada Quill'),
		newClient(LONG_NAME)
	])
	await befriend(client, ada.client, doctor)
	await button(page, 'Requests').click()
	await text(page, 'No requests yet').waitFor()
	await scene(page, 'empty')
	await button(page, 'New request').click()
	for (const name of ['Ada Quill', LONG_NAME])
		await checkbox(page, name).check()
	await field(page, 'Documents').fill(
		['Passport', 'Payslips', 'Visa', LONG_TITLE].join('\n')
	)
	await field(page, 'Note').fill(
		'For your tax return, by the end of the month please.'
	)
	await scene(page, 'new')
	await button(page, 'Send').click()

	await tab(ada.page, /^Messages/).click()
	await row(ada.page, 'Accountant').click()
	await button(ada.page, 'Fill in').click()
	await row(ada.page, 'Visa').click()
	await menuItem(ada.page, 'Not applicable').click()
	await row(ada.page, 'Passport').click()
	await pickFiles(
		menuItem(ada.page, 'Import'),
		await pdfsOf(['Passport, photo page'])
	)
	await text(ada.page, 'Ready to send · Passport').waitFor()
	await scene(ada.page, 'fill-in')
	await button(ada.page, 'Send').click()
	await button(ada.page, 'Revoke').waitFor()
	await scene(ada.page, 'cards')
	await row(page, 'Download all').waitFor()
	await scene(page, 'overview')
}
