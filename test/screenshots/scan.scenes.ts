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
}
