// Metro's web bundle of pdf-lib's default entry crashes on tslib.
import { PDFDocument } from 'pdf-lib/cjs/index.js'

import { UserError } from '@/utils/user-error'

import type { Bytes } from '../bytes'
import { type PaperSize, layOut } from './layout'

interface TitledPdf {
	title: string
	bytes: Bytes
}

/** No producer and no dates are written. */
const emptyPdf = () => PDFDocument.create({ updateMetadata: false })

/** Runs `work` on a stored PDF. pdf-lib reads lazily, so damage can show at any step of it. */
async function withPdf<T>(
	{ title, bytes }: TitledPdf,
	work: (pdf: PDFDocument) => T | Promise<T>
) {
	try {
		const pdf = await PDFDocument.load(bytes, {
			updateMetadata: false,
			ignoreEncryption: true
		})
		if (pdf.isEncrypted)
			throw new UserError(
				`“${title}” is protected by a password, so its pages cannot be joined with others.`
			)
		if (!pdf.getPageCount()) throw new RangeError('The PDF has no pages')
		return await work(pdf)
	} catch (cause) {
		if (cause instanceof UserError) throw cause
		throw new UserError(
			`“${title}” is damaged or not a PDF, so its pages cannot be joined with others.`,
			{ cause }
		)
	}
}

const savePdf = async (pdf: PDFDocument) => ({
	bytes: (await pdf.save({ updateFieldAppearances: false })) as Bytes,
	pages: pdf.getPageCount()
})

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

/** The pages of all the files, in order and as they are. */
export async function combinePdfs(
	files: AsyncIterable<TitledPdf> | Iterable<TitledPdf>
) {
	const combined = await emptyPdf()
	for await (const file of files) {
		const pages = await withPdf(file, pdf =>
			combined.copyPages(pdf, pdf.getPageIndices())
		)
		for (const page of pages) combined.addPage(page)
	}
	return savePdf(combined)
}
