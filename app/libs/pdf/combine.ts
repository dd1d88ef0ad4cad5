import { type TitledPdf, emptyPdf, savePdf, withPdf } from './pdf-file'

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
