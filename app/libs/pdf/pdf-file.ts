// Metro's web bundle of pdf-lib's default entry crashes on tslib.
import { PDFDocument } from 'pdf-lib/cjs/index.js'

import { UserError } from '@/utils/user-error'

import type { Bytes } from '../bytes'

export interface TitledPdf {
	title: string
	bytes: Bytes
}

/** No producer and no dates are written. */
export const emptyPdf = () => PDFDocument.create({ updateMetadata: false })

/** Runs `work` on a stored PDF. pdf-lib reads lazily, so damage can show at any step of it. */
export async function withPdf<T>(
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

export const savePdf = async (pdf: PDFDocument) => ({
	bytes: (await pdf.save({ updateFieldAppearances: false })) as Bytes,
	pages: pdf.getPageCount()
})
