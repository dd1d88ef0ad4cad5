import type { Page } from '@playwright/test'
import { jsPDF } from 'jspdf'
import sharp from 'sharp'

import { shareWith, storeDocument } from '../support/documents'
import { PHONE, expect, test } from './support/fixtures'
import { button, expectAccessible, submit, text } from './support/steps'

const frameOf = (page: Page) => page.frameLocator('iframe[title^=Preview]')
const drawn = (page: Page, name: string) =>
	frameOf(page).getByRole('img', { name, exact: true })
const widthOf = async (page: Page, name: string) =>
	(await drawn(page, name).boundingBox())?.width

/** Each page has a line of text, a link and its own width in points. */
function pdfOf(widths: number[], options = {}) {
	const pdf = new jsPDF({ unit: 'pt', ...options }).deletePage(1)
	widths.forEach((width, index) =>
		pdf
			.addPage([width, 1.4 * width])
			.text(`Clause ${index + 1}`, 10, 30)
			.link(0, 50, width, width, { url: 'https://example.org/' })
	)
	return new Uint8Array(pdf.output('arraybuffer'))
}

async function open({ page, client }, title: string, content: unknown) {
	await page.goto(
		`/app/documents/${await storeDocument(client, title, content)}`
	)
	return page as Page
}

test('pages are drawn as they come into view, at one width, and released when far away', async ({
	newUser
}) => {
	const page = await open(
		await newUser('Ann'),
		'Lease',
		pdfOf([150, ...Array(39).fill(2000)])
	)
	await expect(text(page, 'Page 1 of 40')).toBeVisible()
	expect(await widthOf(page, 'Page 2')).toBeCloseTo(
		await widthOf(page, 'Page 1'),
		-1
	)
	await expect(drawn(page, 'Page 20')).toHaveCount(0)
	await expectAccessible(page)

	const sheet = await drawn(page, 'Page 1').boundingBox()
	const words = await frameOf(page).getByText('Clause 1').boundingBox()
	expect((words.x - sheet.x) / sheet.width).toBeCloseTo(10 / 150)
	expect(words.height / sheet.width).toBeCloseTo(16 / 150)

	for (let number = 3; number <= 20; number++) {
		await frameOf(page)
			.locator(`[data-page-number="${number}"]`)
			.evaluate(sheet => sheet.scrollIntoView())
		await expect(drawn(page, `Page ${number}`)).toBeVisible()
	}
	await expect(text(page, 'Page 20 of 40')).toBeVisible()
	await expect(frameOf(page).getByText('Clause 20')).toBeAttached()
	await expect(drawn(page, 'Page 1')).toHaveCount(0)
})

test('buttons, keys and the wheel zoom, and the page is drawn again to stay sharp', async ({
	newUser
}) => {
	const page = await open(await newUser('Ann'), 'Lease', pdfOf([595]))
	const fitted = await widthOf(page, 'Page 1')
	const pixels = () =>
		drawn(page, 'Page 1').evaluate(
			(canvas: HTMLCanvasElement) => canvas.width
		)

	await button(page, 'Zoom in').click()
	await expect(text(page, '125%')).toBeVisible()
	const stage = frameOf(page).getByRole('region', { name: 'Lease' })
	await stage.press('+')
	await stage.press('+')
	await expect(text(page, '200%')).toBeVisible()
	await expect.poll(pixels).toBeGreaterThan(1.95 * fitted)

	await stage.press('0')
	await expect.poll(() => widthOf(page, 'Page 1')).toBe(fitted)
	await stage.hover()
	await page.keyboard.down('Control')
	await page.mouse.wheel(0, -100)
	await expect(text(page, '122%')).toBeVisible()
})

test('a photo stands upright, and a pinch enlarges it', async ({ newUser }) => {
	const photo = await sharp({
		create: { width: 900, height: 600, channels: 3, background: 'teal' }
	})
		.withMetadata({ orientation: 6 })
		.jpeg()
		.toBuffer()
	const page = await open(
		await newUser('Ann', PHONE),
		'Passport',
		new Uint8Array(photo)
	)
	await expect(text(page, '100%')).toBeVisible()
	const { x, y, width, height } = await drawn(page, 'Passport').boundingBox()
	expect(height / width).toBeCloseTo(1.5, 1)

	const browser = await page.context().newCDPSession(page)
	for (let apart = 20; apart <= 140; apart += 20)
		await browser.send('Input.dispatchTouchEvent', {
			type: apart === 20 ? 'touchStart' : 'touchMove',
			touchPoints: [-apart, apart].map(offset => ({
				x: x + width / 2 + offset,
				y: y + height / 2
			}))
		})
	await expect
		.poll(() => widthOf(page, 'Passport'))
		.toBeGreaterThan(1.5 * width)
})

test('a PDF with its own password asks until it is right', async ({
	newUser
}) => {
	const locked = pdfOf([595], {
		encryption: { userPassword: 'open sesame', ownerPassword: 'owner' }
	})
	const page = await open(await newUser('Ann'), 'Payslip', locked)

	await submit(page, { 'PDF password': 'a guess' }, 'Open')
	await expect(text(page, 'Wrong password. Try again.')).toBeVisible()
	await expectAccessible(page)
	await submit(page, { 'PDF password': 'open sesame' }, 'Open')
	await expect(frameOf(page).getByText('Clause 1')).toBeAttached()
})

test('a broken PDF and a broken image say so', async ({ newUser }) => {
	const ann = await newUser('Ann')
	for (const content of ['%PDF-1.7 and nothing more', 'GIF89a']) {
		await open(ann, 'Broken', content)
		await expect(text(ann.page, 'This file cannot be shown')).toBeVisible()
	}
})

test('HTML and SVG get no preview, and one that poses as a PDF does not run', async ({
	newUser
}) => {
	const ann = await newUser('Ann')
	const script = '<script>console.error("It ran")</script>'
	const svg = `<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`
	for (const content of [`<!doctype html>${script}`, svg]) {
		await open(ann, 'Page', content)
		await expect(text(ann.page, 'has no preview')).toBeVisible()
	}
	await open(ann, 'Poser', `<!-- %PDF-1.7 -->${svg}`)
	await expect(text(ann.page, /cannot be shown|has no preview/)).toBeVisible()
})

test('the viewer has no way to the keys, and a PDF’s links lead nowhere', async ({
	newUser
}) => {
	const page = await open(await newUser('Ann'), 'Lease', pdfOf([595]))
	await expect(frameOf(page).locator('a')).toHaveAttribute('href', '')
	const sheet = drawn(page, 'Page 1')
	expect(await sheet.evaluate(() => origin)).toBe('null')
	await expect(
		sheet.evaluate(() => indexedDB.open('waxfold'))
	).rejects.toThrow('SecurityError')
})

test('a viewer that lost its sandbox on the way is handed no file', async ({
	newUser
}) => {
	const ann = await newUser('Ann', { serviceWorkers: 'block' })
	await ann.page.route(/viewer\.generated/, async route =>
		route.fulfill({
			contentType: 'text/html',
			body: await (await route.fetch()).body()
		})
	)
	await open(ann, 'Lease', pdfOf([595]))
	await expect(text(ann.page, 'The preview stopped')).toBeVisible()

	await ann.page.unrouteAll()
	await button(ann.page, 'Try again').click()
	await expect(drawn(ann.page, 'Page 1')).toBeVisible()
})

test('a view-only share carries the reader’s address, and cannot be copied or printed', async ({
	newUser,
	newClient
}) => {
	const [ann, { page, client: ben }] = await Promise.all([
		newClient('Ann'),
		newUser('Ben')
	])
	const id = await storeDocument(ann, 'Lease', pdfOf([595]))
	await shareWith(ann, ben, [id])
	await page.goto(`/app/documents/${id}`)

	await expect(frameOf(page).getByText(ben.me.email).first()).toBeAttached()
	const allowed = await drawn(page, 'Page 1').evaluate(sheet =>
		['copy', 'contextmenu', 'selectstart'].filter(name =>
			sheet.dispatchEvent(
				new Event(name, { bubbles: true, cancelable: true })
			)
		)
	)
	expect(allowed).toEqual([])
	await page.emulateMedia({ media: 'print' })
	await expect(drawn(page, 'Page 1')).toBeHidden()
})
