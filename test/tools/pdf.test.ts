import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import sharp from 'sharp'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { buildPdf, combinePdfs } from '@/libs/pdf/pdf'

import { browserDarkroom, skiaDarkroom } from '../support/darkrooms'
import { ON_THE_DESK, photograph } from '../support/photos'
import {
	UPRIGHT,
	difference,
	patchSheet,
	quarters,
	quartersOf,
	typedPdf
} from '../support/pictures'

const folder = mkdtempSync(join(tmpdir(), 'waxfold-pdf-'))
const file = join(folder, 'made.pdf')
const rooms = {}

beforeAll(async () => {
	rooms.browser = await browserDarkroom()
	rooms.phone = await skiaDarkroom()
})
afterAll(async () => {
	rmSync(folder, { recursive: true })
	await rooms.browser.close()
})

/** Each page as Poppler draws it. Throws if qpdf has so much as a warning. */
function checkAndDraw({ bytes, pages }) {
	writeFileSync(file, bytes)
	execFileSync('qpdf', ['--check', file])
	return Array.from({ length: pages }, (_, index) =>
		execFileSync(
			'pdftoppm',
			['-png', '-r', '72', '-singlefile', '-f', String(index + 1), file],
			{ maxBuffer: Infinity }
		)
	)
}

test.each(['browser', 'phone'])(
	'four pages from a %s, turned and cropped, each match their preview in Poppler',
	async room => {
		const photo = await photograph(await patchSheet(), {
			width: 900,
			height: 1200
		})
		const previews = []
		for (const turns of [0, 1, 2, 3])
			previews.push(
				(
					await rooms[room].print(
						photo,
						{ corners: ON_THE_DESK, turns, filter: 'colour' },
						'standard'
					)
				).jpeg
			)

		const drawn = checkAndDraw(await buildPdf(previews, 'fit'))

		expect(await Promise.all(drawn.map(quartersOf))).toEqual([
			UPRIGHT,
			['blue', 'red', 'yellow', 'green'],
			['yellow', 'blue', 'green', 'red'],
			['green', 'yellow', 'red', 'blue']
		])
		for (const [index, page] of drawn.entries())
			expect(await difference(page, previews[index])).toBeLessThan(1.5)
	}
)

test.each([
	['a4', 842],
	['letter', 792]
])(
	'a narrow receipt on %s is neither stretched nor clipped',
	async (paper, height) => {
		const receipt = await quarters(UPRIGHT, 400, 2000).jpeg().toBuffer()
		const [page] = checkAndDraw(
			await buildPdf([new Uint8Array(receipt)], paper)
		)
		const { data, info } = await sharp(page)
			.trim()
			.toBuffer({ resolveWithObject: true })
		expect(info.height).toBe(height)
		expect(info.width / info.height).toBeCloseTo(0.2, 2)
		expect(await quartersOf(data)).toEqual(UPRIGHT)
	}
)

test('appending and combining keep text as text', async () => {
	const base = { title: 'Lease', bytes: await typedPdf('Clause one') }
	const appended = await buildPdf(
		[new Uint8Array(await quarters().jpeg().toBuffer())],
		'fit',
		base
	)
	expect(await quartersOf(checkAndDraw(appended)[1])).toEqual(UPRIGHT)

	const annex = { title: 'Annex', bytes: await typedPdf('Clause two') }
	expect(
		checkAndDraw(await combinePdfs([{ ...base, ...appended }, annex]))
	).toHaveLength(3)
	expect(String(execFileSync('pdftotext', [file, '-']))).toMatch(
		/Clause one\s+Clause two/
	)
})
