import { distance, isConvex } from '@/libs/scan/geometry'

import { photograph } from '../support/photos'
import { UPRIGHT, paintAt, patchSheet, quartersOf } from '../support/pictures'
import { expect, test } from './support/fixtures'
import {
	centreOf,
	cropToTopHalf,
	openCrop,
	previewOf,
	savePdf,
	startPdf
} from './support/scanning'
import { button, expectAccessible } from './support/steps'

const CORNERS = ['Top left', 'Top right', 'Bottom right', 'Bottom left'].map(
	place => `${place} corner`
)

const sheetPhoto = async () =>
	photograph(await patchSheet(), { width: 900, height: 1200 })

test('four pages, each turned further and then cropped, are saved as their previews', async ({
	newUser
}) => {
	const ada = await newUser('Ada')
	const { page } = ada
	await startPdf(page, Array(4).fill(await sheetPhoto()))
	const previews = []
	for (const turns of [0, 1, 2, 3]) {
		await openCrop(page, turns + 1)
		for (let turn = 0; turn < turns; turn++)
			await button(page, 'Rotate').click()
		await cropToTopHalf(page)
		previews.push(await previewOf(page))
		await button(page, 'Done').click()
	}

	const { pages } = await savePdf(ada)
	expect(pages.map(({ jpeg }, at) => jpeg.equals(previews[at]))).toEqual(
		Array(4).fill(true)
	)
	const halves = previews.flatMap(jpeg => [
		paintAt(jpeg, 0.25, 0.5),
		paintAt(jpeg, 0.75, 0.5)
	])
	expect((await Promise.all(halves)).join(' ')).toBe(
		'red green blue red yellow blue green yellow'
	)
})

test('at 360 px the magnifier stays clear of the finger, and the shape never crosses itself', async ({
	newUser
}) => {
	const { page } = await newUser('Ada', {
		viewport: { width: 360, height: 640 },
		hasTouch: true
	})
	await startPdf(page, [await sheetPhoto()])
	await openCrop(page, 1)
	await expectAccessible(page, 'the crop editor')
	const screen = await page.context().newCDPSession(page)
	const touch = (type, ...touchPoints) =>
		screen.send('Input.dispatchTouchEvent', { type, touchPoints })
	const shape = () =>
		Promise.all(CORNERS.map(corner => centreOf(page, corner)))

	async function clearance(finger) {
		const { x, y, width } = await page
			.getByRole('img', { name: 'Magnifier' })
			.boundingBox()
		return (
			distance(finger, { x: x + width / 2, y: y + width / 2 }) - width / 2
		)
	}

	async function drag(handle: string, towards: string, share: number) {
		const [from, to] = [
			await centreOf(page, handle),
			await centreOf(page, towards)
		]
		await touch('touchStart', from)
		for (const part of [share / 3, share / 2, share]) {
			const finger = {
				x: from.x + part * (to.x - from.x),
				y: from.y + part * (to.y - from.y)
			}
			await touch('touchMove', finger)
			await expect.poll(() => clearance(finger)).toBeGreaterThan(44)
			expect(isConvex(await shape())).toBe(true)
		}
		await touch('touchEnd')
		await expect(page.getByRole('img', { name: 'Magnifier' })).toBeHidden()
		expect(distance(from, await centreOf(page, handle))).toBeGreaterThan(15)
		expect(isConvex(await shape())).toBe(true)
	}

	for (const [index, corner] of CORNERS.entries())
		await drag(corner, CORNERS[(index + 2) % 4], 0.12)
	await drag('Top edge', 'Bottom edge', 0.2)
	await drag(CORNERS[0], CORNERS[2], 1.2)
})

test('arrow keys move a corner, Cancel takes edits back, and a filter can go on all pages', async ({
	newUser
}) => {
	const ada = await newUser('Ada')
	const { page } = ada
	await startPdf(page, Array(2).fill(await sheetPhoto()))
	await openCrop(page, 1)
	await expectAccessible(page, 'the wide crop editor')
	const before = await centreOf(page, CORNERS[0])
	for (const key of ['ArrowRight', 'Shift+ArrowDown'])
		await button(page, CORNERS[0]).press(key)
	expect(
		distance(await centreOf(page, CORNERS[0]), {
			x: before.x + 2,
			y: before.y + 16
		})
	).toBeLessThan(0.1)
	await button(page, 'Rotate').click()
	await button(page, 'Cancel').click()

	await openCrop(page, 1)
	expect(await centreOf(page, CORNERS[0])).toEqual(before)
	expect(await quartersOf(await previewOf(page))).toEqual(UPRIGHT)
	await page.getByRole('radio', { name: 'B&W' }).click()
	await button(page, 'Use filter on all').click()
	await button(page, 'Done').click()

	for (const { jpeg } of (await savePdf(ada)).pages)
		expect((await quartersOf(jpeg)).slice(0, 3)).toEqual([
			'black',
			'black',
			'black'
		])
})
