import type { Size } from '../scan/geometry'
import { scaleSize, scaleToFit } from '../scan/size'

/** Upright, in points. */
const SHEETS = {
	a4: { width: 595, height: 842 },
	letter: { width: 612, height: 792 }
}

/** From the Unicode CLDR's paper size data. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

export type PaperSize = keyof typeof SHEETS | 'fit'

export const usualPaperSize = (region: string | null): PaperSize =>
	LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'a4'

function sheetFor(image: Size, paper: PaperSize): Size {
	if (paper === 'fit')
		return scaleSize(
			image,
			SHEETS.a4.height / Math.max(image.width, image.height)
		)
	const { width, height } = SHEETS[paper]
	return image.width > image.height
		? { width: height, height: width }
		: { width, height }
}

/** The sheet turns to suit the image, which is centred on it as large as fits, never stretched. */
export function layOut(image: Size, paper: PaperSize) {
	const sheet = sheetFor(image, paper)
	const scale = scaleToFit(image, sheet)
	const width = image.width * scale
	const height = image.height * scale
	const x = (sheet.width - width) / 2
	const y = (sheet.height - height) / 2
	return { sheet, box: { x, y, width, height } }
}
