import { type Page, expect } from '@playwright/test'

import { pagesOf } from '../../support/pictures'
import { button, field, heading, text } from './steps'

export const pageRow = (page: Page, number: number) =>
	page.getByRole('group', { name: `Page ${number}`, exact: true })

export async function openNewPdf(page: Page) {
	await button(page, 'New PDF').click()
	await heading(page, 'New PDF').waitFor()
}

export async function expectPages(page: Page, count: number) {
	const patience = { timeout: 150_000 }
	await expect(button(page, 'Delete page')).toHaveCount(count, patience)
	await expect(button(page, 'Finding the page')).toHaveCount(0, patience)
	await text(page, 'Draft saved').waitFor()
}

/** Files by name. Each claims to be a JPEG, since only its content may count. */
export async function choosePhotos(page: Page, files: Record<string, Buffer>) {
	const chooser = page.waitForEvent('filechooser')
	await button(page, 'Photos').click()
	await (
		await chooser
	).setFiles(
		Object.entries(files).map(([name, buffer]) => ({
			name,
			buffer,
			mimeType: 'image/jpeg'
		}))
	)
}

export async function startPdf(page: Page, photos: Buffer[]) {
	await openNewPdf(page)
	await choosePhotos(
		page,
		Object.fromEntries(photos.map((photo, at) => [`IMG_${at}.jpg`, photo]))
	)
	await expectPages(page, photos.length)
}

export async function openCrop(page: Page, number: number) {
	await button(pageRow(page, number), /crop/i).click()
	await button(page, 'Top left corner').waitFor()
}

export async function centreOf(page: Page, handle: string) {
	const { x, y, width, height } = await button(page, handle).boundingBox()
	return { x: x + width / 2, y: y + height / 2 }
}

export async function cropToTopHalf(page: Page) {
	const top = await centreOf(page, 'Top edge')
	const bottom = await centreOf(page, 'Bottom edge')
	await page.mouse.move(bottom.x, bottom.y)
	await page.mouse.down()
	await page.mouse.move(bottom.x, (top.y + bottom.y) / 2, { steps: 3 })
	await page.mouse.up()
}

export async function previewOf(page: Page) {
	const preview = page.getByRole('img', { name: 'Preview', exact: true })
	await preview.waitFor()
	await expect(page.getByLabel('Updating the preview')).toBeHidden()
	return Buffer.from(
		(await preview.getAttribute('src')).split(',')[1],
		'base64'
	)
}

/** The PDF that `page` has just saved, as the account's other device reads it. */
export async function savedPdf({ page, client }) {
	await page.waitForURL(/documents\/[\da-f-]{36}$/)
	const id = page.url().slice(-36)
	await client.until(state => state.documents.entities[id])
	const bytes = await client.session.files.read(id)
	return { bytes: Buffer.from(bytes), pages: await pagesOf(bytes) }
}

export async function savePdf(user, title = 'Lease') {
	await field(user.page, 'Title').fill(title)
	await button(user.page, 'Save').click()
	return savedPdf(user)
}
