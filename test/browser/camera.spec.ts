import { rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { chromiumOptions } from '../support/chromium'
import { photograph } from '../support/photos'
import { paintAt, patchSheet, quartersOf } from '../support/pictures'
import { expect, test } from './support/fixtures'
import {
	cropToTopHalf,
	expectPages,
	openCrop,
	openNewPdf,
	pageRow,
	savePdf
} from './support/scanning'
import {
	button,
	expectAccessible,
	heading,
	menuItem,
	text
} from './support/steps'

const SCENE = join(tmpdir(), `waxfold-camera-${process.pid}.mjpeg`)
const FIRST = ['red', 'red', 'black', 'green']
const SECOND = ['green', 'blue', 'black', 'black']
const THIRD = ['blue', 'yellow', 'red', 'black']

test.use({
	launchOptions: chromiumOptions(
		'--deny-permission-prompts',
		'--use-fake-device-for-media-stream',
		`--use-file-for-fake-video-capture=${SCENE}`
	)
})
test.afterAll(() => rm(SCENE, { force: true }))

/** Chromium's test camera reads the scene each time that it starts. */
const layOnDesk = async (paints: string[]) =>
	writeFile(
		SCENE,
		await photograph(await patchSheet(paints), { width: 960, height: 1280 })
	)

async function capture(page, paints: string[], count: number) {
	await layOnDesk(paints)
	await button(page, 'Camera').click()
	await button(page, 'Take photo').click()
	await text(page, `${count} page`).waitFor()
	await expectAccessible(page, 'the camera')
	await button(page, 'Done').click()
	await expectPages(page, count)
}

test('Acceptance 2: three captured pages, the second cropped and moved first, become version 1', async ({
	newUser
}) => {
	const ada = await newUser('Ada', { permissions: ['camera'] })
	const { page } = ada
	await openNewPdf(page)
	for (const [index, paints] of [FIRST, SECOND, THIRD].entries())
		await capture(page, paints, index + 1)

	await openCrop(page, 2)
	await cropToTopHalf(page)
	await button(page, 'Done').click()
	await button(pageRow(page, 2), 'Move up').click()
	const { pages } = await savePdf(ada, 'Lease')

	await expect(heading(page, 'Lease')).toBeVisible()
	await expect(text(page, 'Version 1 · 3 pages')).toBeVisible()
	expect(pages.map(({ points }) => points)).toEqual([
		[842, 595],
		[595, 842],
		[595, 842]
	])
	const across = [0.25, 0.5, 0.75].map(x => paintAt(pages[0].jpeg, x, 0.5))
	expect(await Promise.all(across)).toEqual(['green', 'white', 'blue'])
	expect(await quartersOf(pages[1].jpeg)).toEqual(FIRST)
	expect(await quartersOf(pages[2].jpeg)).toEqual(THIRD)
})

test('a retake replaces its page', async ({ newUser }) => {
	const ada = await newUser('Ada', { permissions: ['camera'] })
	const { page } = ada
	await openNewPdf(page)
	await capture(page, FIRST, 1)
	await openCrop(page, 1)
	await layOnDesk(THIRD)
	await button(page, 'Retake').click()
	await menuItem(page, 'Camera').click()
	await button(page, 'Take photo').click()
	await expectPages(page, 1)

	const { pages } = await savePdf(ada)
	expect(
		await Promise.all(pages.map(({ jpeg }) => quartersOf(jpeg)))
	).toEqual([THIRD])
})

test('a denied camera is explained, and works once it is allowed', async ({
	newUser
}) => {
	const { page } = await newUser('Ada')
	await layOnDesk(FIRST)
	await openNewPdf(page)
	await button(page, 'Camera').click()
	await expect(text(page, 'Allow it in the site settings')).toBeVisible()

	await page.context().grantPermissions(['camera'])
	await button(page, 'Try again').click()
	await expect(button(page, 'Take photo')).toBeEnabled()
})
