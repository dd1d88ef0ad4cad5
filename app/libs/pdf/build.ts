import type { Bytes } from '../bytes'
import { type PaperSize, layOut } from './layout'
import { type TitledPdf, emptyPdf, savePdf, withPdf } from './pdf-file'

/** One page for each JPEG, after the untouched pages of `base` if there is one. */
export async function buildPdf(
	jpegs: AsyncIterable<Bytes> | Iterable<Bytes>,
	paper: PaperSize,
	base?: TitledPdf
) {
	const pdf = await (base ? withPdf(base, opened => opened) : emptyPdf())
	for await (const jpeg of jpegs) {
		// pdf-lib reads from the start of the buffer, whatever the view's offset.
		const image = await pdf.embedJpg(jpeg.byteOffset ? jpeg.slice() : jpeg)
		const { sheet, box } = layOut(image, paper)
		pdf.addPage([sheet.width, sheet.height]).drawImage(image, box)
	}
	return savePdf(pdf)
}
