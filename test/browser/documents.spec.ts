import { unzipSync } from 'fflate'
import { writeFile } from 'node:fs/promises'
import { PDFDocument } from 'pdf-lib'

import { blobKeysOf, noise, storeDocument } from '../support/documents'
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
import { PHONE, expect, test } from './support/fixtures'
import {
	button,
	dialog,
	field,
	heading,
	menuItem,
	signIn,
	submit,
	text
} from './support/steps'

test('Acceptance 3: the server stores only ciphertext', async ({
	server,
	newUser
}) => {
	const { page, client } = await newUser('Ann')
	const pdf = await pdfOf('Tenancy')
	await pickFiles(button(page, 'Import'), { 'Tenancy agreement.pdf': pdf })
	await expect(row(page, 'Tenancy agreement')).toContainText('1 version')
	await expect(row(page, 'Tenancy agreement').locator('img')).toBeAttached()

	const [stored] = await server.sql(
		'select * from documents d join document_versions v on v.document_id = d.id where owner_id = $1',
		[client.me.id]
	)
	const blob = await server.blobs.read(stored.blob_key)
	expect(blob.length).toBe(pdf.length + 16)
	await expect(PDFDocument.load(blob)).rejects.toThrow('No PDF header')
	expect(
		JSON.stringify(stored) + atob(stored.manifest) + atob(stored.thumbnail)
	).not.toMatch(/Tenancy|application\/pdf|JFIF\0/)
})

test('Acceptance 4: an imported version becomes current, and version 1 still opens', async ({
	newUser
}) => {
	const { page, client } = await newUser('Ann', PHONE)
	await storePdf(client, 'Lease')
	await row(page, 'Lease').click()
	await button(page, 'Add version').click()
	await pickFiles(menuItem(page, 'Import'), {
		'signed.pdf': await pdfOf('Signed', 2)
	})
	await expect(text(page, 'Version 2 · 2 pages')).toBeVisible()
	await expect(previewPage(page, 2)).toBeVisible()

	await radio(page, 'Details').click()
	await expect(row(page, 'Version 2')).toContainText(/You · Today.*Current/)
	await row(page, 'Version 1').click()
	await expect(text(page, /^Version 1 · /)).toBeVisible()
	await expect(previewPage(page, 1)).toBeVisible()
	await expect(previewPage(page, 2)).toHaveCount(0)
})

test('Acceptance 10: a 60 MB file is refused, and nothing is uploaded', async ({
	server,
	newUser
}, info) => {
	const { page, client } = await newUser('Ann')
	const uploads = []
	page.on(
		'request',
		request => request.url().includes('/versions') && uploads.push(request)
	)
	await writeFile(info.outputPath('Film.mov'), Buffer.alloc(60 * 1024 * 1024))
	await pickFiles(button(page, 'Import'), info.outputPath('Film.mov'))
	await expect(dialog(page)).toContainText(
		'“Film.mov” is too large. A file can be at most 50 MB.'
	)
	await button(page, 'OK').click()
	await expect(text(page, 'No documents yet')).toBeVisible()
	expect(uploads).toEqual([])
	expect(
		await server.sql('select 1 from blobs where owner_id = $1', [
			client.me.id
		])
	).toEqual([])
})

test('Acceptance 11: a file with one altered byte is shown as damaged', async ({
	server,
	newUser
}) => {
	const { page, client } = await newUser('Ann')
	const [key] = await blobKeysOf(server, await storePdf(client, 'Lease'))
	const blob = await server.blobs.read(key)
	blob[100] ^= 1
	await server.blobs.write(key, blob)
	await row(page, 'Lease').click()
	await expect(
		text(page, 'This file is damaged or was altered')
	).toBeVisible()
	await expect(preview(page)).toHaveCount(0)
})

test('Acceptance 12: documents decrypt on a new device', async ({
	newUser,
	newDevice
}) => {
	const { page, login } = await newUser('Ann')
	const pdf = await pdfOf('Lease')
	await pickFiles(button(page, 'Import'), { 'Lease.pdf': pdf })
	await expect(row(page, 'Lease')).toContainText('1 version')

	const second = await newDevice(PHONE)
	await signIn(second, login)
	await row(second, 'Lease').click()
	await expect(previewPage(second, 1)).toBeVisible()
	expect(await exportWith(button(second, 'Export'))).toEqual({
		name: 'Lease.pdf',
		bytes: pdf
	})
})

test('documents are searched, renamed, combined, exported together and deleted', async ({
	newUser
}) => {
	const { page, client } = await newUser('Ann')
	for (const title of ['Résumé', 'Lease', 'Will'])
		await storePdf(client, title)
	await field(page, 'Search by title').fill('RESUME')
	await expect(row(page, 'Lease')).toBeHidden()
	await row(page, 'Résumé').click({ button: 'right' })
	await menuItem(page, 'Rename').click()
	await submit(dialog(page), { Title: 'CV' }, 'Save')
	await expect(text(page, 'No title matches')).toBeVisible()
	await button(page, 'Clear').click()

	await button(page, 'Select').click()
	for (const title of ['Lease', 'Will']) await checkbox(page, title).check()
	await button(page, 'Combine').click()
	await submit(dialog(page), { Title: 'Both' }, 'Combine')
	await expect(text(page, 'Version 1 · 2 pages')).toBeVisible()

	const toolbar = page.getByRole('toolbar', { name: 'Selection' })
	for (const name of ['Select', 'Select all'])
		await button(page, name).click()
	const { bytes } = await exportWith(button(toolbar, 'Export'))
	expect(Object.keys(unzipSync(bytes))).toEqual([
		'Both.pdf',
		'CV.pdf',
		'Will.pdf',
		'Lease.pdf'
	])

	for (const name of ['Select', 'Select all'])
		await button(page, name).click()
	await button(toolbar, 'Delete').click()
	await button(dialog(page), 'Delete').click()
	await expect(text(page, 'No documents yet')).toBeVisible()
	await expect(text(page, 'This document has been deleted')).toBeVisible()
})

test('a dropped file waits offline, and a refused upload is kept for Retry', async ({
	newUser
}) => {
	const { page } = await newUser('Ann', { serviceWorkers: 'block' })
	await heading(page, 'Documents').waitFor()
	await page.context().setOffline(true)
	const bytes = [...noise(500)]
	const dataTransfer = await page.evaluateHandle(content => {
		const transfer = new DataTransfer()
		transfer.items.add(new File([new Uint8Array(content)], 'Accounts.xlsx'))
		return transfer
	}, bytes)
	await page.dispatchEvent('body', 'drop', { dataTransfer })
	await expect(row(page, 'Accounts')).toContainText('Waiting to upload')

	await page.route('**/versions?*', route => route.fulfill({ status: 413 }), {
		times: 1
	})
	await page.context().setOffline(false)
	await expect(row(page, 'Accounts')).toContainText(
		'limit on the server’s side'
	)
	await button(page, 'Retry').click()
	await expect(row(page, 'Accounts')).toContainText('1 version')
	await row(page, 'Accounts').click()
	await expect(text(page, 'has no preview')).toBeVisible()
	expect(await exportWith(button(page, 'Export'))).toEqual({
		name: 'Accounts.xlsx',
		bytes: Buffer.from(bytes)
	})
})

test('a large file comes out whole when a worker hashes it', async ({
	newUser
}) => {
	const { page, client } = await newUser('Ann')
	const bytes = noise(5_000_000)
	await storeDocument(client, 'Archive', bytes)
	const [worker] = await Promise.all([
		page.waitForEvent('worker'),
		row(page, 'Archive').click()
	])
	await expect
		.poll(() => worker.evaluate('self.onmessage !== null'))
		.toBe(true)
	expect((await exportWith(button(page, 'Export'))).bytes.equals(bytes)).toBe(
		true
	)
})
