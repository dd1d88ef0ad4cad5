import fc from 'fast-check'
import { describe, expect, it, vi } from 'vitest'

import { detectPage } from '@/libs/scan/detect/detect-page'
import { type Quad, distance, isConvex, rectQuad } from '@/libs/scan/geometry'
import { WHOLE_PHOTO, inPixels } from '@/libs/scan/page-edit'

import {
	SCENE,
	desk,
	granite,
	photo,
	planks,
	quadOf,
	screenshot,
	shadow,
	sheet,
	table,
	thumb,
	words
} from '../support/scenes'

const WOOD = desk('#6b4a2f')
const FRAME = rectQuad(SCENE)
const PAGE = quadOf([110, 110], [490, 130], [530, 700], [70, 680])
const STEEP = quadOf([180, 220], [430, 220], [560, 620], [50, 620])
const TURNED = quadOf([280, 110], [550, 290], [310, 670], [40, 490])
const RECEIPT = quadOf([230, 60], [390, 70], [370, 750], [200, 740])
const CARD = quadOf([170, 310], [430, 330], [420, 495], [155, 475])
const TIGHT = quadOf([18, 22], [580, 14], [588, 784], [12, 778])

/** The worst corner's miss, in pixels of the scene. */
const miss = (corners: Quad, truth: Quad) =>
	Math.max(
		...inPixels(corners, SCENE).map((corner, i) =>
			distance(corner, truth[i])
		)
	)

describe('is sure of the corners, from the top left, of', () => {
	it.each<[string, Quad, string[]]>([
		['a page on a dark desk', PAGE, [WOOD, sheet(PAGE)]],
		['a page on a white desk', PAGE, [desk('#dddbd6'), sheet(PAGE)]],
		[
			'a page that differs from the desk only in hue',
			PAGE,
			[desk('#e9e4db'), sheet(PAGE)]
		],
		['a page on planks', PAGE, [planks(), sheet(PAGE)]],
		['a page on granite', PAGE, [granite(), sheet(PAGE)]],
		['a page on pure black', PAGE, [desk('#000'), sheet(PAGE)]],
		['a page under a hard shadow', PAGE, [WOOD, sheet(PAGE), shadow()]],
		['a page under a thumb', PAGE, [WOOD, sheet(PAGE), thumb(110, 400)]],
		[
			'a page with a hidden corner',
			PAGE,
			[WOOD, sheet(PAGE), thumb(80, 670)]
		],
		['a blank page', PAGE, [WOOD, sheet(PAGE, [])]],
		[
			'a yellow page',
			PAGE,
			[desk('#777'), sheet(PAGE, words(), '#e8d870')]
		],
		[
			'a bold table on a white desk',
			PAGE,
			[desk('#dddbd6'), sheet(PAGE, [...words(8, 25), ...table(30, 90)])]
		],
		[
			'a page with a dark picture',
			PAGE,
			[
				desk('#ccc8c0'),
				sheet(PAGE, [...words(8, 25), ['#234', 10, 30, 80, 55]])
			]
		],
		[
			'a page with a dark heading up to its edge',
			PAGE,
			[
				WOOD,
				sheet(PAGE, [
					['#223', 0, 0, 100, 15],
					...words(4, 11, '#eee'),
					...words(20)
				])
			]
		],
		['a steep view', STEEP, [WOOD, sheet(STEEP)]],
		['a page turned by 33°', TURNED, [planks(), sheet(TURNED)]],
		['a narrow receipt', RECEIPT, [WOOD, sheet(RECEIPT)]],
		[
			'a dark card on a light desk',
			CARD,
			[desk('#ddd8d0'), sheet(CARD, words(40, 60, '#eee'), '#246')]
		],
		['a page that nearly fills the photo', TIGHT, [WOOD, sheet(TIGHT)]],
		[
			'a page that leaves the frame',
			quadOf([120, 120], [480, 120], [520, 800], [80, 800]),
			[WOOD, sheet(quadOf([120, 120], [480, 120], [530, 970], [70, 970]))]
		]
	])('%s', async (_, truth, layers) => {
		const { corners, verdict } = await detectPage(await photo(...layers))
		expect(miss(corners, truth)).toBeLessThan(3)
		expect(verdict).toBe('sure')
	})
})

describe('is unsure of', () => {
	it.each<[string, string[]]>([
		['a bare desk', [WOOD]],
		['bare planks', [planks()]],
		['bare granite', [granite()]],
		[
			'a close-up with a shaded box',
			[sheet(FRAME, [['#aab4c4', 15, 35, 70, 30], ...words(4, 97)])]
		],
		[
			'a close-up with a picture',
			[sheet(FRAME, [...words(4, 97), ['#246', 15, 35, 70, 30]])]
		],
		[
			'two receipts side by side',
			[
				WOOD,
				sheet(quadOf([60, 130], [330, 120], [340, 680], [50, 690])),
				sheet(quadOf([390, 200], [560, 215], [550, 620], [380, 610]))
			]
		]
	])('%s', async (_, layers) => {
		expect((await detectPage(await photo(...layers))).verdict).toBe(
			'unsure'
		)
	})

	it('an open notebook, and suggests the page that is all in view', async () => {
		const page = quadOf([150, 150], [520, 150], [520, 660], [150, 660])
		const facing = quadOf([-220, 150], [150, 150], [150, 660], [-220, 660])
		const wire =
			'<path d="M150 150V660" stroke="#111" stroke-width="22" stroke-dasharray="7 9"/>'
		const { corners, verdict } = await detectPage(
			await photo(WOOD, sheet(facing), sheet(page), wire)
		)
		expect(miss(corners, page)).toBeLessThan(15)
		expect(verdict).toBe('unsure')
	})
})

describe('leaves whole', () => {
	const PANEL = quadOf([60, 200], [540, 200], [540, 600], [60, 600])
	it.each<[string, string[]]>([
		[
			'a finished scan',
			[sheet(FRAME, [...words(8, 25), ...table(30, 90)], '#fff')]
		],
		[
			'a light screenshot',
			[
				sheet(
					FRAME,
					[['#26c', 0, 0, 100, 9], ...words(12, 22)],
					'#e6e8ec'
				),
				sheet(PANEL, words(), '#fff')
			]
		],
		[
			'a dark screenshot',
			[
				sheet(FRAME, words(4, 20, '#ddd'), '#000'),
				sheet(PANEL, words(), '#fff')
			]
		],
		[
			'a screenshot that shows a photo of paper',
			[
				sheet(FRAME, words(4, 20), '#f4f4f4'),
				sheet(PANEL, [], '#642'),
				sheet(CARD)
			]
		]
	])('%s', async (_, layers) => {
		expect(await detectPage(await screenshot(...layers))).toEqual({
			corners: WHOLE_PHOTO,
			verdict: 'whole'
		})
	})
})

it('pauses between stages, and finds the same page while another detection runs', async () => {
	const [first, second] = await Promise.all([
		photo(WOOD, sheet(PAGE)),
		photo(planks(), sheet(TURNED))
	])
	const pause = vi.fn(async () => {})
	const [paused] = await Promise.all([
		detectPage(first, pause),
		detectPage(second, async () => {})
	])
	expect(pause.mock.calls.length).toBeGreaterThanOrEqual(8)
	expect(paused).toEqual(await detectPage(first))
})

it('gives a convex quad inside any picture', async () => {
	const side = fc.integer({ min: 1, max: 320 })
	const pattern = fc.uint8Array({ minLength: 1, maxLength: 400, size: 'max' })
	await fc.assert(
		fc.asyncProperty(side, side, pattern, async (width, height, bytes) => {
			const data = new Uint8Array(4 * width * height).map(
				(_, at) => bytes[at % bytes.length]
			)
			const { corners } = await detectPage({ data, width, height })
			expect(isConvex(corners)).toBe(true)
			expect(
				corners
					.flatMap(({ x, y }) => [x, y])
					.filter(value => value < 0 || value > 1)
			).toEqual([])
		}),
		{ numRuns: 40 }
	)
})
