import { mkdir, writeFile } from 'node:fs/promises'

import { noise, storeDocument } from '../support/documents'
import {
	pdfOf,
	pickFiles,
	preview,
	previewPage,
	row,
	storePdf
} from './support/documents'
import { expect, test } from './support/fixtures'
import { button, signIn, text } from './support/steps'

// The stored web client would count against the quota.
test.use({ serviceWorkers: 'block' })

test('a full disk is named, for an import and for a download, and is not taken for being offline', async ({
	server,
	page,
	newClient
}) => {
	const client = await newClient('Ann')
	await storeDocument(client, 'Archive', noise(6_000_000))
	const browser = await page.context().newCDPSession(page)
	const limit = (quotaSize?: number) =>
		browser.send('Storage.overrideQuotaForOrigin', {
			origin: server.url,
			quotaSize
		})
	await limit(2_000_000)
	await signIn(page, client.login)

	await pickFiles(button(page, 'Import'), {
		'Large.bin': Buffer.from(noise(6_000_000))
	})
	await expect(text(page, /“Large.bin”.*Free some storage/)).toBeVisible()
	await button(page, 'OK').click()
	await row(page, 'Archive').click()
	await expect(text(page, 'could not store the file')).toBeVisible()

	await limit()
	await button(page, 'Try again').click()
	await expect(text(page, 'has no preview')).toBeVisible()
})

test('a drop on an open preview imports the file, with its page count, and names a folder', async ({
	newUser
}, info) => {
	const { page, client } = await newUser('Ann')
	await page.goto(`/app/documents/${await storePdf(client, 'Lease')}`)
	await previewPage(page, 1).waitFor()
	const files = [info.outputPath('Taxes'), info.outputPath('Payslip.pdf')]
	await mkdir(files[0])
	await writeFile(files[1], await pdfOf('Payslip', 3))

	const browser = await page.context().newCDPSession(page)
	const { x, y } = await preview(page).boundingBox()
	const drag = (type, left: number) =>
		browser.send('Input.dispatchDragEvent', {
			type,
			x: left,
			y: y + 100,
			data: { items: [], files, dragOperationsMask: 1 }
		})
	await drag('dragEnter', x - 100)
	await text(page, /^Drop/).waitFor()
	// The browser aims events by what it last painted.
	await page.screenshot()
	await drag('dragOver', x + 100)
	await drag('drop', x + 100)

	await expect(text(page, '“Taxes” is a folder')).toBeVisible()
	await button(page, 'OK').click()
	await row(page, 'Payslip').click()
	await expect(text(page, 'Version 1 · 3 pages')).toBeVisible()
})

test('a pasted picture is imported', async ({ newUser }) => {
	const { page } = await newUser('Ann', { permissions: ['clipboard-write'] })
	await page.evaluate(async () => {
		const { canvas } = new OffscreenCanvas(40, 40).getContext('2d')
		await navigator.clipboard.write([
			new ClipboardItem({ 'image/png': await canvas.convertToBlob() })
		])
	})
	await page.keyboard.press('ControlOrMeta+v')
	await expect(row(page, 'image')).toBeVisible()
})
