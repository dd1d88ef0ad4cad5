import sharp from 'sharp'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { WHOLE_PHOTO } from '@/libs/scan/page-edit'
import { estimateBytes } from '@/libs/scan/quality'

import { browserDarkroom, skiaDarkroom } from '../support/darkrooms'
import {
	ON_THE_DESK,
	TWELVE_MEGAPIXELS,
	photograph,
	textSheet
} from '../support/photos'
import {
	UPRIGHT,
	difference,
	paintAt,
	patchSheet,
	quarters,
	quartersOf
} from '../support/pictures'

/**
 * The mean difference per channel, out of 255, between a phone's JPEG and a browser's. A browser
 * flattens in tiles, which costs about 2 on a page of small text. Half a pixel's shift would cost 11.
 */
const TOLERANCE = 3

const rooms = {}
let sheet, text, patches

beforeAll(async () => {
	rooms.browser = await browserDarkroom()
	rooms.phone = await skiaDarkroom()
	sheet = await textSheet(8)
	text = await photograph(sheet, TWELVE_MEGAPIXELS)
	patches = await photograph(await patchSheet(), { width: 900, height: 1200 })
})
afterAll(() => rooms.browser.close())

const print = (room, photo, edit, quality = 'standard') =>
	rooms[room].print(
		photo,
		{ corners: ON_THE_DESK, turns: 0, filter: 'colour', ...edit },
		quality
	)

test.each([
	['photo', 0, 'small'],
	['colour', 1, 'standard'],
	['grey', 2, 'small'],
	['bw', 3, 'standard']
])(
	'Skia makes the same page as a browser: %s, %i turns, %s',
	async (filter, turns, quality) => {
		for (const photo of [text, patches]) {
			const web = await print(
				'browser',
				photo,
				{ filter, turns },
				quality
			)
			const phone = await print(
				'phone',
				photo,
				{ filter, turns },
				quality
			)
			expect([phone.width, phone.height]).toEqual([web.width, web.height])
			expect(
				await difference(web.jpeg, phone.jpeg, web.width)
			).toBeLessThan(TOLERANCE)
		}
	}
)

describe.each(['browser', 'phone'])('in the %s’s darkroom', room => {
	test('a sheet in a shadow comes out flat and white with its colours, unasked', async () => {
		const { printed, edit } = await rooms[room].scan(patches, 'standard')
		expect(edit).toMatchObject({ shape: 'auto', filter: 'colour' })
		expect(printed.height / printed.width).toBeCloseTo(Math.SQRT2, 1)
		expect(await quartersOf(printed.jpeg)).toEqual(UPRIGHT)
		for (const at of [0.01, 0.5, 0.99])
			expect(await paintAt(printed.jpeg, at, at)).toBe('white')
	})

	test('a full page of 8-point text keeps its letters in 400 KB', async () => {
		const { jpeg, width } = await print(room, text)
		const blurred = await sharp(sheet).resize(620).toBuffer()
		expect(jpeg.length).toBeLessThan(400_000)
		expect(width).toBeGreaterThan(1400)
		// At 75 dpi such text can only just be read.
		expect(await difference(jpeg, sheet, width)).toBeLessThan(
			0.6 * (await difference(blurred, sheet, width))
		)
	})

	test('transparency lies on white', async () => {
		const png = await quarters(['red', null, null, 'blue']).png().toBuffer()
		const { jpeg } = await print(room, png, {
			corners: WHOLE_PHOTO,
			filter: 'photo'
		})
		expect(await quartersOf(jpeg)).toEqual([
			'red',
			'white',
			'white',
			'blue'
		])
	})

	test.each([
		[1, 1],
		[3000, 2],
		[2, 3000]
	])('an image of %i × %i pixels becomes a page', async (width, height) => {
		const png = await quarters(UPRIGHT, width, height).png().toBuffer()
		expect((await rooms[room].scan(png, 'small')).printed).toMatchObject({
			width,
			height
		})
		expect(await print(room, png, { corners: WHOLE_PHOTO })).toMatchObject({
			width,
			height
		})
	})
})

test.each(['small', 'high'])(
	'the estimate for %s quality is within a third',
	async quality => {
		const known = {
			quality: 'standard',
			bytes: (await print('browser', text)).jpeg.length
		}
		const { jpeg } = await print('browser', text, {}, quality)
		const estimate = estimateBytes(TWELVE_MEGAPIXELS, known, quality)
		expect(Math.abs(estimate / jpeg.length - 1)).toBeLessThan(1 / 3)
	}
)
