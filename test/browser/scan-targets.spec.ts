import { befriend } from '../support/client'
import { UPRIGHT, quarters, quartersOf } from '../support/pictures'
import { group } from '../support/threads'
import { previewPage, row, storePdf } from './support/documents'
import { PHONE, expect, test } from './support/fixtures'
import { choosePhotos, expectPages, openCrop } from './support/scanning'
import { button, menuItem, submit, tab, text } from './support/steps'

async function addPage(page) {
	await choosePhotos(page, { 'page.png': await quarters().png().toBuffer() })
	await expectPages(page, 1)
	await openCrop(page, 1)
	await button(page, 'Done').click()
}

test('scanned pages are appended to a PDF as its next version', async ({
	newUser
}) => {
	const { page, client } = await newUser('Ada')
	await storePdf(client, 'Lease')
	await row(page, 'Lease').click()
	await button(page, 'Add version').click()
	await menuItem(page, 'Append scanned pages').click()
	await addPage(page)
	await button(page, 'Save').click()

	await expect(text(page, 'Version 2 · 2 pages')).toBeVisible()
	expect(await quartersOf(await previewPage(page, 2).screenshot())).toEqual(
		UPRIGHT
	)
})

test('a scan from a thread’s attach button comes back to be sent', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, bob] = await Promise.all([
		newUser('Ada', PHONE),
		newClient('Bob')
	])
	await befriend(client, bob)
	await group(client, [bob], 'Family')
	await tab(page, /^Messages/).click()
	await row(page, 'Family').click()
	await button(page, 'Attach document').click()
	await menuItem(page, 'Scan').click()
	await addPage(page)
	await submit(page, { Title: 'Passport' }, 'Save')
	await page.getByRole('radio', { name: 'Download' }).click()
	await button(page, 'Send').click()

	await expect(button(page, 'Attach document')).toBeVisible()
	await expect(row(page, 'Passport')).toBeVisible()
	await bob.until(state => Object.keys(state.documents.entities).length === 1)
})
