import { unzipSync } from 'fflate'

import { selectRequests } from '../../app/store/documents/requests.selectors'
import { befriend } from '../support/client'
import { DOWNLOAD, documentOf } from '../support/documents'
import { photograph } from '../support/photos'
import { UPRIGHT, pagesOf, patchSheet, quartersOf } from '../support/pictures'
import { settle, textsOf } from '../support/threads'
import {
	bubble,
	conversation,
	mark,
	openThread,
	send,
	threadRow
} from './support/chat'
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
import { press, type } from './support/keyboard'
import { savedPdf, startPdf } from './support/scanning'
import {
	button,
	dialog,
	field,
	menuItem,
	signIn,
	submit,
	tab,
	text
} from './support/steps'

const PAPERS = ['Passport', 'Payslips', 'Bank statement', 'P60', 'Receipts']

const photoOf = async (paints: string[]) =>
	photograph(await patchSheet(paints), { width: 600, height: 800 })

async function answerInFull(client) {
	const { threadId, requestId } = await client.until(
		state => selectRequests(state)[0]
	)
	const lines = await Promise.all(
		PAPERS.map(async (paper, line) => ({
			line,
			document_ids: [await storePdf(client, paper)]
		}))
	)
	await client.session.requests.answer(
		threadId,
		{ request_id: requestId, lines },
		DOWNLOAD
	)
}

test('by keyboard alone, an accountant collects five papers from three clients and sends a packet back', async ({
	newUser,
	newClient
}) => {
	const [{ page, client }, ben, cy, di] = await Promise.all([
		newUser('Ada'),
		newUser('Ben', PHONE),
		newClient('Cy'),
		newClient('Di')
	])
	for (const other of [ben.client, cy, di]) await befriend(client, other)
	const phone = ben.page

	await test.step('request', async () => {
		await press(button(page, /^Requests/), button(page, 'New request'))
		await type(field(page, 'Documents'), PAPERS.join('\n'))
		await press(button(page, 'Select all'), button(page, 'Send'))
	})

	await test.step('answer, with a scan', async () => {
		await Promise.all([cy, di].map(answerInFull))
		await press(tab(phone, 'Messages'), threadRow(phone, 'Ada'))
		await press(button(phone, 'Fill in'), row(phone, 'Passport'))
		await press(menuItem(phone, 'Scan'))
		const photo = { 'IMG_1.jpg': await photoOf(UPRIGHT) }
		await pickFiles(button(phone, 'Photos'), photo, press)
		await button(phone, 'Crop').waitFor()
		await press(button(phone, 'Save'), row(phone, 'P60'))
		await press(menuItem(phone, 'Not applicable'), button(phone, 'Send'))
	})

	await test.step('download all', async () => {
		await expect(row(page, 'Download all')).toContainText('11 documents')
		await expect(row(page, 'Ben')).toContainText(
			'Still owed: Payslips, Bank statement, Receipts'
		)
		const zip = await exportWith(row(page, 'Download all'), press)
		const files = unzipSync(zip.bytes)
		expect(Object.keys(files)).toHaveLength(11)
		const [{ jpeg }] = await pagesOf(files['Ben - Passport.pdf'])
		expect(await quartersOf(jpeg)).toEqual(UPRIGHT)
	})

	await test.step('send a packet back', async () => {
		for (const title of ['Return', 'Invoice']) await storePdf(client, title)
		await press(button(page, 'Select'))
		await press(checkbox(page, 'Invoice'), checkbox(page, 'Return'))
		await press(button(page, 'Share'), checkbox(page, 'Ben'))
		await press(radio(page, 'Download'), button(page, 'Send'))
		await press(row(conversation(phone), 'Invoice'))
		await previewPage(phone, 1).waitFor()
	})

	await test.step('revise one document and revoke the other', async () => {
		await press(row(page, 'Return'), button(page, 'Add version'))
		const revised = { 'Return.pdf': await pdfOf('Return', 2) }
		await pickFiles(menuItem(page, 'Import'), revised, press)
		await expect(row(page, 'Return')).toContainText('2 versions')
		await press(row(page, 'Invoice'))
		await expect(preview(page)).toHaveAttribute('title', /Invoice/)
		await press(button(page, 'Options for Ben'), menuItem(page, 'Revoke'))
		await press(button(dialog(page), 'Revoke'))

		await expect(preview(phone)).toBeHidden()
		await press(button(phone, 'Back'))
		await expect(row(phone, 'Invoice')).toContainText('No longer shared')
		await expect(row(phone, 'Return')).toContainText('Version 2 · 2 pages')
	})
})

test('a 14-page scan outlasts a slow connection that drops, and reaches a changing family and a second device', async ({
	newUser,
	newClient,
	newDevice
}) => {
	const [ada, ben, cy, di] = await Promise.all([
		newUser('Ada', PHONE),
		...['Ben', 'Cy', 'Di'].map(newClient)
	])
	const { page, client } = ada
	for (const other of [ben, cy, di]) await befriend(client, other)
	const sheets = Array.from({ length: 14 }, (_, at) => [
		UPRIGHT[at % 4],
		UPRIGHT[at >> 2],
		'red',
		'blue'
	])
	const network = await page.context().newCDPSession(page)
	await network.send('Network.enable')
	const connect = (uploadThroughput: number) =>
		network.send('Network.emulateNetworkConditions', {
			offline: uploadThroughput === 0,
			latency: 100,
			downloadThroughput: -1,
			uploadThroughput
		})

	await test.step('scan, and lose the connection in the upload', async () => {
		await page.evaluate(() => navigator.serviceWorker.ready)
		await connect(4000)
		await startPdf(page, await Promise.all(sheets.map(photoOf)))
		await expect(button(page, 'Crop')).toHaveCount(14)
		await submit(page, { Title: 'Record' }, 'Save')
		await text(page, /Uploading · [1-9]/).waitFor()
		await connect(0)
		await text(page, 'Waiting to upload').waitFor()
		await connect(1_000_000)
		await savedPdf(ada)
	})
	const id = page.url().slice(-36)

	await test.step('share with a new group', async () => {
		await button(page, 'Back').click()
		await tab(page, 'Messages').click()
		await button(page, 'Start a conversation').click()
		await button(page, 'New group').click()
		for (const name of ['Ben', 'Cy']) await checkbox(page, name).check()
		await submit(page, { 'Group name': 'Family' }, 'Create group')
		await button(page, 'Attach document').click()
		await menuItem(page, 'From my vault').click()
		await checkbox(page, 'Record').check()
		await button(page, 'Done').click()
		await submit(page, { Note: 'All of it' }, 'Send')
		await mark(page, 'Sent').waitFor()
		await cy.until(() => documentOf(cy, id))
	})
	const family = page.url().slice(-36)

	await test.step('add one member and remove another', async () => {
		for (const name of ['Info', 'Add members'])
			await button(page, name).click()
		await checkbox(page, 'Di').check()
		for (const name of ['Add', 'Remove Cy', 'Remove', 'Back'])
			await button(page, name).click()
		await send(page, 'See page 14')
		await expect(mark(page, 'Sent')).toHaveCount(2)

		await settle(ben, cy, di)
		expect(documentOf(cy, id)).toBeUndefined()
		expect(await textsOf(di, family)).toEqual(['See page 14'])
		const pages = await pagesOf(await ben.session.files.read(id))
		expect(
			await Promise.all(pages.map(({ jpeg }) => quartersOf(jpeg)))
		).toEqual(sheets)
	})

	await test.step('read it all on a second device', async () => {
		const laptop = await newDevice()
		await signIn(laptop, ada.login)
		await openThread(laptop, 'Family')
		for (const words of ['You added Di', 'You removed Cy', 'See page 14'])
			await expect(bubble(laptop, words)).toBeVisible()
		await row(conversation(laptop), 'Record').click()
		await previewPage(laptop, 1).waitFor()
		await preview(laptop).click()
		await laptop.keyboard.press('End')
		await expect(previewPage(laptop, 14)).toBeInViewport()
	})
})
