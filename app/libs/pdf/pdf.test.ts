import { jsPDF } from 'jspdf'
import { expect, test } from 'vitest'

import {
	UPRIGHT,
	pagesOf,
	quarters,
	typedPdf
} from '../../../test/support/pictures'
import { joinBytes, toUtf8 } from '../bytes'
import { layOut, usualPaperSize } from './layout'
import { buildPdf, combinePdfs } from './pdf'

const jpegOf = async (width, height) =>
	new Uint8Array(await quarters(UPRIGHT, width, height).jpeg().toBuffer())

test.each([
	['a4', 210, 297, [595, 842]],
	['letter', 210, 297, [612, 792]],
	['a4', 297, 210, [842, 595]],
	['a4', 80, 400, [595, 842]],
	['fit', 100, 200, [421, 842]]
])(
	'on %s paper, an image of %i × %i is whole and in proportion',
	async (paper, width, height, points) => {
		const { bytes } = await buildPdf([await jpegOf(width, height)], paper)
		expect((await pagesOf(bytes))[0].points).toEqual(points)
		const { box } = layOut({ width, height }, paper)
		expect(box.width / box.height).toBeCloseTo(width / height, 6)
		expect(Math.min(box.x, box.y)).toBeCloseTo(0, 6)
	}
)

test('the region chooses the paper', () => {
	expect(['US', 'CA', 'GB', null].map(usualPaperSize)).toEqual([
		'letter',
		'letter',
		'a4',
		'a4'
	])
})

test('a JPEG in the middle of a buffer is stored as it is', async () => {
	const jpeg = await jpegOf(40, 30)
	const { bytes } = await buildPdf(
		[joinBytes([new Uint8Array(9), jpeg]).subarray(9)],
		'a4'
	)
	expect(new Uint8Array((await pagesOf(bytes))[0].jpeg)).toEqual(jpeg)
})

test.each([
	[
		'protected by a password',
		async () =>
			new Uint8Array(
				new jsPDF({ encryption: { userPassword: 'secret' } }).output(
					'arraybuffer'
				)
			)
	],
	['damaged or not a PDF', async () => toUtf8('Dear Sir')],
	[
		'damaged or not a PDF',
		async () => (await typedPdf('Cut short')).slice(0, 200)
	]
])('a file that is %s is refused by its title', async (reason, make) => {
	const file = { title: 'Lease', bytes: await make() }
	await expect(combinePdfs([file])).rejects.toThrow(`“Lease” is ${reason}`)
	await expect(buildPdf([], 'a4', file)).rejects.toThrow(
		`“Lease” is ${reason}`
	)
})
