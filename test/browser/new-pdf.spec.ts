import { readFile } from 'node:fs/promises'
import sharp from 'sharp'

import { TWELVE_MEGAPIXELS, photograph, textSheet } from '../support/photos'
import {
	UPRIGHT,
	paintAt,
	patchSheet,
	quarters,
	quartersOf
} from '../support/pictures'
import { expect, test } from './support/fixtures'
import {
	choosePhotos,
	cropToTopHalf,
	expectPages,
	openCrop,
	openNewPdf,
	pageRow,
	savePdf,
	savedPdf,
	startPdf
} from './support/scanning'
import { button, expectAccessible, field, text } from './support/steps'

const TOP_HALF = ['red', 'green', 'red', 'green']

const plain = (paint: string) => quarters(Array(4).fill(paint)).png().toBuffer()
const paintsOf = pages => Promise.all(pages.map(({ jpeg }) => quartersOf(jpeg)))

/** How a camera stores an upright picture under each EXIF orientation, as indexes of its quarters. */
const STORED = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031']

const oriented = (order: string, index: number) =>
	quarters(
		[...order].map(at => UPRIGHT[at]),
		...(index < 4 ? [480, 320] : [320, 480])
	)
		.withMetadata({ orientation: index + 1 })
		.withExifMerge({
			IFD0: { Make: 'Telltale' },
			IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' }
		})
		.jpeg()
		.toBuffer()

test('all eight EXIF orientations come out upright, whole and cropped, with no camera data', async ({
	newUser
}) => {
	const ada = await newUser('Ada')
	const photos = await Promise.all(STORED.map(oriented))
	expect(photos[5].includes('Telltale')).toBe(true)
	await startPdf(ada.page, [...photos, ...photos])
	for (let number = 9; number <= 16; number++) {
		await openCrop(ada.page, number)
		await button(ada.page, 'Rectangle').click()
		await cropToTopHalf(ada.page)
		await button(ada.page, 'Done').click()
	}

	const { bytes, pages } = await savePdf(ada)
	expect(await paintsOf(pages)).toEqual([
		...Array(8).fill(UPRIGHT),
		...Array(8).fill(TOP_HALF)
	])
	expect(bytes.toString('latin1')).not.toMatch(/Exif\0|Telltale/)
})

test('images are read by their content, and a file that is none is refused by name', async ({
	newUser
}) => {
	const ada = await newUser('Ada')
	const heic = await readFile('test/fixtures/quarters.heic')
	await openNewPdf(ada.page)
	await expectAccessible(ada.page, 'an empty draft')
	await choosePhotos(ada.page, {
		'a.heic': heic,
		'b.jpg': await quarters().jpeg({ progressive: true }).toBuffer(),
		'heic.jpg': heic,
		'notes.jpg': Buffer.from('Dear Sir'),
		'torn.png': (await quarters().png().toBuffer()).subarray(0, 40),
		'c.webp': await quarters().webp().toBuffer(),
		'd.avif': await quarters().avif().toBuffer(),
		'e.gif': await quarters().gif().toBuffer()
	})
	await expectPages(ada.page, 6)
	await expect(text(ada.page, '“notes.jpg” was not added')).toBeVisible()
	await expect(text(ada.page, '“torn.png” was not added')).toBeVisible()
	await expectAccessible(ada.page, 'a draft')

	expect(await paintsOf((await savePdf(ada)).pages)).toEqual(
		Array(6).fill(UPRIGHT)
	)
})

test('twenty 12-megapixel pages of 8-point text take at most 8 MB', async ({
	newUser
}) => {
	const ada = await newUser('Ada')
	const photo = await photograph(await textSheet(8), TWELVE_MEGAPIXELS)
	await openNewPdf(ada.page)
	await ada.page.evaluate(bytes => {
		const clipboardData = new DataTransfer()
		for (let count = 0; count < 20; count++)
			clipboardData.items.add(new File([bytes], 'page.jpg'))
		dispatchEvent(new ClipboardEvent('paste', { clipboardData }))
	}, new Uint8Array(photo))
	await expectPages(ada.page, 20)

	const { bytes, pages } = await savePdf(ada)
	expect(pages).toHaveLength(20)
	expect(bytes.length).toBeLessThan(8_000_000)
	expect((await sharp(pages[19].jpeg).metadata()).width).toBeGreaterThan(1350)
	expect(await paintAt(pages[19].jpeg, 0.98, 0.98)).toBe('white')
})

test('thirty pages and a crop survive a reload, and two taps on Save make one document', async ({
	newUser,
	server
}) => {
	const ada = await newUser('Ada')
	const { page } = ada
	await startPdf(page, Array(30).fill(await quarters().png().toBuffer()))
	await field(page, 'Title').fill('Lease')
	await openCrop(page, 30)
	await button(page, 'Rectangle').click()
	await cropToTopHalf(page)
	await button(page, 'Done').click()
	await expectPages(page, 30)

	await page.reload()
	await expectPages(page, 30)
	await expect(field(page, 'Title')).toHaveValue('Lease')
	await button(page, 'Save').dblclick()

	const { pages } = await savedPdf(ada)
	expect(await paintsOf(pages)).toEqual([
		...Array(29).fill(UPRIGHT),
		TOP_HALF
	])
	expect(
		await server.sql('select id from documents where owner_id = $1', [
			ada.client.me.id
		])
	).toHaveLength(1)
})

test('pages move by button and by drag, and a deleted one comes back with Undo', async ({
	newUser
}) => {
	const ada = await newUser('Ada')
	const { page } = ada
	await startPdf(page, await Promise.all(UPRIGHT.map(plain)))
	await button(pageRow(page, 3), 'Move down').click()

	const { x, y, height } = await pageRow(page, 1).boundingBox()
	await page.mouse.move(x + 20, y + height / 2)
	await page.mouse.down()
	await page.mouse.move(x + 20, y + 2.5 * height, { steps: 5 })
	await page.mouse.up()

	await button(pageRow(page, 2), 'Delete page').click()
	await expectPages(page, 3)
	await button(page, 'Undo').click()

	const paints = await paintsOf((await savePdf(ada)).pages)
	expect(paints.map(([paint]) => paint)).toEqual([
		'green',
		'yellow',
		'red',
		'blue'
	])
})

test('in the United States a page is Letter, and Save works offline', async ({
	newUser
}) => {
	const ada = await newUser('Ada', { locale: 'en-US' })
	const { page } = ada
	await page.waitForFunction(() => navigator.serviceWorker.controller)
	await page.context().setOffline(true)
	await startPdf(page, [
		await photograph(await patchSheet(), { width: 900, height: 1200 })
	])
	await button(page, 'Save').click()
	await expect(text(page, 'Enter a title')).toBeVisible()
	await field(page, 'Title').fill('Lease')
	await field(page, 'Title').press('Enter')
	await expect(text(page, 'Version 1 · 1 page')).toBeVisible()

	await page.context().setOffline(false)
	expect((await savedPdf(ada)).pages[0].points).toEqual([612, 792])
})
