import { unzipSync } from 'fflate'

import { befriend } from '../support/client'
import {
	DOWNLOAD,
	VIEW,
	addVersion,
	documentOf,
	shareWith
} from '../support/documents'
import { group, resetKeys, say, settle, threadOf } from '../support/threads'
import {
	checkbox,
	exportWith,
	pdfOf,
	pickFiles,
	preview,
	previewPage,
	radio,
	row,
	storePdf
} from './support/documents'
import { PHONE, expect, newLogin, test } from './support/fixtures'
import {
	button,
	dialog,
	field,
	menuItem,
	signUp,
	submit,
	tab,
	text
} from './support/steps'

async function openThread(page, name) {
	await tab(page, /^Messages/).click()
	await row(page, name).click()
}

async function twoFriends(newUser) {
	const [ann, bob] = await Promise.all([
		newUser('Ann'),
		newUser('Bob', PHONE)
	])
	await befriend(ann.client, bob.client)
	return [ann, bob]
}

test('two new users sign up, share a PDF, read it, export it and reply', async ({
	server,
	newDevice
}) => {
	const [ann, bob] = await Promise.all([newDevice(), newDevice()])
	const bobs = newLogin('Bob')
	await Promise.all([
		signUp(ann, server, newLogin('Ann')),
		signUp(bob, server, bobs)
	])
	await tab(bob, /^Messages/).click()

	const pdf = await pdfOf('Scan', 3)
	await pickFiles(button(ann, 'Import'), { 'scan-multipage.pdf': pdf })
	await row(ann, 'scan-multipage').click()
	await button(ann, 'Share').click()
	await button(ann, 'Add contact').click()
	await submit(dialog(ann), { 'E-mail': bobs.email }, 'Add')
	await checkbox(ann, 'Bob').check()
	await radio(ann, 'Download').click()
	await submit(ann, { Note: 'As promised' }, 'Send')

	await row(bob, 'Ann').click()
	await expect(text(bob, 'As promised')).toBeVisible()
	await button(bob, 'Accept').click()
	await row(bob, 'scan-multipage').click()
	await expect(previewPage(bob, 1)).toBeVisible()
	expect(await exportWith(button(bob, 'Export'))).toEqual({
		name: 'scan-multipage.pdf',
		bytes: pdf
	})
	await button(bob, 'Back').click()
	await submit(bob, { Message: 'Got it, thanks' }, 'Send')

	await expect(text(ann, 'Downloaded · Today')).toBeVisible()
	await tab(ann, /^Messages/).click()
	await expect(row(ann, 'Bob')).toContainText('Got it, thanks')
})

test('Acceptance 5: two documents shared as View open for the recipient, with download disabled', async ({
	newUser
}) => {
	const [ann, bob] = await twoFriends(newUser)
	for (const title of ['Lease', 'Will']) await storePdf(ann.client, title)
	await button(ann.page, 'Select').click()
	for (const title of ['Lease', 'Will'])
		await checkbox(ann.page, title).check()
	await button(ann.page, 'Share').click()
	await checkbox(ann.page, 'Bob').check()
	await expect(radio(ann.page, 'View')).toBeChecked()
	await button(ann.page, 'Send').click()
	await expect(row(ann.page, 'Lease')).toContainText('Shared')

	await openThread(ann.page, 'Bob')
	await openThread(bob.page, 'Ann')
	for (const title of ['Lease', 'Will']) {
		await expect(row(ann.page, title)).toBeVisible()
		await row(bob.page, title).click()
		await expect(previewPage(bob.page, 1)).toBeVisible()
		for (const name of ['Export', 'Save a copy'])
			await expect(button(bob.page, name)).toBeDisabled()
		await button(bob.page, 'Back').click()
	}
	await expect(text(bob.page, 'View only')).toBeVisible()
	await expect(button(bob.page, 'Download all')).toHaveCount(0)
})

test('Acceptance 6: a revoked document closes, and says “No longer shared”', async ({
	newUser
}) => {
	const [ann, bob] = await twoFriends(newUser)
	await shareWith(ann.client, bob.client, [
		await storePdf(ann.client, 'Lease'),
		await storePdf(ann.client, 'Will')
	])
	await openThread(bob.page, 'Ann')
	await row(bob.page, 'Lease').click()
	await expect(previewPage(bob.page, 1)).toBeVisible()

	await row(ann.page, 'Lease').click()
	await expect(text(ann.page, 'Opened · Today')).toBeVisible()
	await button(ann.page, 'Options for Bob').click()
	await menuItem(ann.page, 'Revoke').click()
	await button(dialog(ann.page), 'Revoke').click()

	await expect(preview(bob.page)).toHaveCount(0)
	await button(bob.page, 'Back').click()
	await expect(row(bob.page, 'Lease')).toContainText('No longer shared')
	await expect(row(bob.page, 'Will')).not.toContainText('No longer shared')
	await row(bob.page, 'Lease').click()
	await expect(text(bob.page, 'Its share has ended')).toBeVisible()
	await expect(text(bob.page, 'No longer shared')).toBeVisible()
})

test('a long packet folds, follows changes, downloads as one ZIP and is revoked from its card', async ({
	newUser
}) => {
	const [ann, bob] = await twoFriends(newUser)
	const ids = []
	for (const number of [1, 2, 3, 4, 5])
		ids.push(await storePdf(ann.client, `Payslip ${number}`))
	await shareWith(ann.client, bob.client, ids, DOWNLOAD)
	await openThread(bob.page, 'Ann')
	await expect(row(bob.page, 'Payslip')).toHaveCount(3)
	await button(bob.page, 'Show all 5').click()
	const revised = await pdfOf('May')
	await ann.client.session.documents.rename(ids[4], 'May')
	await addVersion(ann.client, ids[4], revised, { fileName: 'new.pdf' })
	await expect(row(bob.page, 'May')).toContainText('Version 2')

	const { name, bytes } = await exportWith(button(bob.page, 'Download all'))
	const files = unzipSync(bytes)
	expect([
		name,
		Object.keys(files).length,
		Buffer.from(files['May.pdf'])
	]).toEqual(['From Ann.zip', 5, revised])

	await openThread(ann.page, 'Bob')
	await button(ann.page, 'Revoke').click()
	await button(dialog(ann.page), 'Revoke').click()
	await expect(text(bob.page, 'No longer shared')).toHaveCount(5)
})

test('“Shared with me” marks what is new, and follows the owner’s terms', async ({
	newUser
}) => {
	const [ann, { page, client }] = await twoFriends(newUser)
	await shareWith(ann.client, client, [await storePdf(ann.client, 'Lease')])
	await radio(page, 'Shared with me · 1 new').click()
	await expect(row(page, 'Lease')).toContainText('New')
	await row(page, 'Lease').click()
	await radio(page, 'Details').click()

	await row(ann.page, 'Lease').click()
	await button(ann.page, 'Options for Bob').click()
	await menuItem(ann.page, 'Allow download').click()
	await button(ann.page, 'Options for Bob').click()
	for (const item of ['Change end date', 'Choose a date'])
		await menuItem(ann.page, item).click()
	await submit(dialog(ann.page), { Date: '2099-02-06' }, 'Done')
	await expect(text(page, 'Can download · until 6 Feb 2099')).toBeVisible()

	await button(page, 'Save a copy').click()
	await expect(text(page, 'Saved “Lease” to your vault')).toBeVisible()
	await button(page, 'More').click()
	await menuItem(page, 'Remove from my list').click()
	await button(dialog(page), 'Remove').click()
	await text(page, 'Nothing shared with you yet').waitFor()
	await radio(page, 'Mine').click()
	await expect(row(page, 'Lease')).toContainText('1 version')
	await expect(
		text(ann.page, 'Only you can open this document')
	).toBeVisible()
})

test('a holder with new keys is shown with “Share again”, which waits for the fingerprint to be accepted', async ({
	server,
	newUser,
	newClient
}) => {
	const [{ page, client }, old] = await Promise.all([
		newUser('Ann'),
		newClient('Bob')
	])
	await befriend(client, old)
	const id = await storePdf(client, 'Lease')
	const threadId = await shareWith(client, old, [id])
	const bob = await resetKeys(server, old)
	await say(bob, threadId, 'I lost my passphrase')

	await row(page, 'Lease').press('Enter')
	await button(page, 'Share again').press('Enter')
	await expect(checkbox(page, 'Bob')).toContainText('Fingerprint changed')
	await button(page, 'Send').press('Enter')
	await expect(row(page, 'Bob')).toContainText('Accept the new fingerprint')
	await settle(client, bob)
	expect(documentOf(bob, id).problem).toBe('before_reset')

	await client.session.threads.acceptKeys(threadOf(client, threadId))
	await expect(button(page, 'Share again')).toBeHidden()
	await expect.poll(() => documentOf(bob, id).title).toBe('Lease')
})

test('an open preview closes at the end date, also offline', async ({
	newUser,
	newClient
}) => {
	const [ann, { page, client }] = await Promise.all([
		newClient('Ann'),
		newUser('Bob')
	])
	const end = new Date(Date.now() + 3_600_000)
	const id = await storePdf(ann, 'Lease')
	await shareWith(ann, client, [id], {
		...VIEW,
		expires_at: end.toISOString()
	})
	await page.goto(`/app/documents/${id}`)
	await expect(previewPage(page, 1)).toBeVisible()
	await page.context().setOffline(true)
	await page.clock.setSystemTime(end)
	await expect(text(page, 'No longer shared')).toBeVisible()
	await expect(preview(page)).toHaveCount(0)
})

test('the attach button imports on the spot and shares with a group', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, bob] = await Promise.all([
		newUser('Ann', PHONE),
		newClient('Bob')
	])
	await group(client, [bob])
	await openThread(page, 'Family')
	await button(page, 'Attach document').click()
	await pickFiles(menuItem(page, 'Import'), {
		'Budget.csv': Buffer.from('a,b')
	})
	await expect(checkbox(page, 'Family')).toBeChecked()
	await expect(text(page, 'There is no preview of “Budget”')).toBeVisible()
	await radio(page, 'Download').click()
	await field(page, 'Note').fill('For March')
	await button(page, 'Close').click()
	await button(page, 'Keep editing').click()
	await button(page, 'Send').click()
	await expect(row(page, 'Budget')).toContainText('3 bytes')
	await expect
		.poll(() =>
			Object.keys(bob.state.documents.entities).map(
				id => documentOf(bob, id).canDownload
			)
		)
		.toEqual([true])
})

test('a request is filled from the vault and by import, and the overview shows who owes what', async ({
	newUser,
	newClient
}) => {
	const [[ann, bob], cy] = await Promise.all([
		twoFriends(newUser),
		newClient('Cy')
	])
	await befriend(ann.client, cy)
	await storePdf(bob.client, 'My passport')
	for (const name of ['Requests', 'New request'])
		await button(ann.page, name).click()
	for (const name of ['Bob', 'Cy']) await checkbox(ann.page, name).check()
	await submit(
		ann.page,
		{ Documents: '1. Passport\n\n2. Payslips\n- Visa\nP60' },
		'Send'
	)

	const { page } = bob
	await openThread(page, 'Ann')
	await button(page, 'Fill in').click()
	await row(page, 'Passport').click()
	await menuItem(page, 'From my vault').click()
	await checkbox(page, 'My passport').check()
	await button(page, 'Done').click()
	await row(page, 'Payslips').click()
	await pickFiles(menuItem(page, 'Import'), {
		'March.pdf': await pdfOf('March')
	})
	await row(page, 'Visa').click()
	await menuItem(page, 'Not applicable').click()
	await text(page, 'Ready to send · March').waitFor()
	// What is chosen waits for Send, also while the screen is closed.
	for (const name of ['Close', 'Fill in']) await button(page, name).click()
	await button(page, 'Send').click()
	await expect(text(page, '2 of 4 received · 1 not applicable')).toBeVisible()

	await expect(row(ann.page, 'Bob')).toContainText(
		/2 of 4 received.*Still owed: P60$/
	)
	await expect(row(ann.page, 'Cy')).toContainText(
		/0 of 4 received.*Passport, Payslips, Visa, P60/
	)
	await expect(row(ann.page, 'Download all')).toContainText('2 documents')
	const { bytes } = await exportWith(row(ann.page, 'Download all'))
	expect(Object.keys(unzipSync(bytes))).toEqual([
		'My passport.pdf',
		'Payslips - March.pdf'
	])
})
