import { type Locator, type Page, expect } from '@playwright/test'
import { readFile } from 'node:fs/promises'
import { PDFDocument, StandardFonts, grayscale } from 'pdf-lib'

import { storeDocument } from '../../support/documents'
import { button, dialog } from './steps'

export async function pdfOf(title: string, pages = 1) {
	const pdf = await PDFDocument.create()
	const font = await pdf.embedFont(StandardFonts.HelveticaBold)
	for (let number = 1; number <= pages; number++) {
		const page = pdf.addPage()
		page.drawText(title.slice(0, 28), { x: 60, y: 750, size: 28, font })
		for (let line = 0; line < 18; line++)
			page.drawRectangle({
				x: 60,
				y: 690 - 32 * line,
				width: line % 4 === 3 ? 240 : 470 - 20 * (line % 3),
				height: 9,
				color: grayscale(0.68)
			})
	}
	return Buffer.from(await pdf.save())
}

/** Stores a PDF through the account's device in Node. */
export const storePdf = async (client, title: string, pages = 1) =>
	storeDocument(client, title, await pdfOf(title, pages), {
		fileName: `${title}.pdf`
	})

/** A document's row, in a list or in a card. */
export const row = (scope: Page | Locator, title: string) =>
	scope.getByRole('button', { name: new RegExp(`^${title}`) })

export const checkbox = (scope: Page | Locator, name: string) =>
	scope.getByRole('checkbox', { name, exact: true })

export const radio = (page: Page, name: string | RegExp) =>
	page.getByRole('radio', { name, exact: true })

export const preview = (page: Page) =>
	page.locator('iframe[title^=Preview]').filter({ visible: true })

export const previewPage = (page: Page, number: number) =>
	preview(page)
		.contentFrame()
		.getByRole('img', { name: `Page ${number}`, exact: true })

const click = (target: Locator) => target.click()

/** Presses what opens the file picker, and picks these files by name. */
export async function pickFiles(
	opener: Locator,
	files: Record<string, Buffer> | string,
	press = click
) {
	const [chooser] = await Promise.all([
		opener.page().waitForEvent('filechooser'),
		press(opener)
	])
	await chooser.setFiles(
		typeof files === 'string'
			? files
			: Object.entries(files).map(([name, buffer]) => ({
					name,
					buffer,
					mimeType: ''
				}))
	)
}

/** Presses what exports, agrees to the warning, and resolves to the download. */
export async function exportWith(opener: Locator, press = click) {
	const page = opener.page()
	await press(opener)
	await expect(dialog(page)).toContainText('The exported file is unencrypted')
	const [download] = await Promise.all([
		page.waitForEvent('download'),
		press(button(page, 'Export unencrypted'))
	])
	return {
		name: download.suggestedFilename(),
		bytes: await readFile(await download.path())
	}
}
