import { previewPage } from '../browser/support/documents'
import {
	choosePhotos,
	expectPages,
	openCrop,
	openNewPdf
} from '../browser/support/scanning'
import { button, field, text } from '../browser/support/steps'
import { photograph, textSheet } from '../support/photos'
import { LONG_TITLE } from './words.data'

export async function scanning({ scene, newUser }) {
	const { page } = await newUser('Ada Quill', { permissions: ['camera'] })
	const photo = async (seed: number) =>
		photograph(await textSheet(11, seed), { width: 900, height: 1200 })
	await openNewPdf(page)
	await scene(page, 'empty')

	await button(page, 'Camera').click()
	await button(page, 'Take photo').click()
	await text(page, '1 page').waitFor()
	await scene(page, 'webcam')
	await button(page, 'Done').click()

	await field(page, 'Title').fill(LONG_TITLE)
	await choosePhotos(page, {
		'IMG_1.jpg': await photo(1),
		'IMG_2.jpg': await photo(2),
		'Minutes.jpg': Buffer.from('Not a picture')
	})
	await expectPages(page, 3)
	await scene(page, 'pages')
	await button(page, /^Quality/).click()
	await scene(page, 'quality')
	await page.keyboard.press('Escape')

	await openCrop(page, 2)
	await scene(page, 'crop')
	await button(page, 'Done').click()
	await button(page, 'Delete page').first().click()
	await scene(page, 'undo')

	await choosePhotos(page, {
		'IMG_3.jpg': await photo(3),
		'IMG_4.jpg': await photo(4)
	})
	await expectPages(page, 4)
	await scene(page, 'long')
	await page.evaluate(() => navigator.serviceWorker.ready)
	await page.context().setOffline(true)
	await button(page, 'Save').click()
	await previewPage(page, 1).waitFor()
	await scene(page, 'waiting-to-upload')
}
