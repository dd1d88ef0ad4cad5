import { PDFDocument } from 'pdf-lib'
import sharp from 'sharp'

import type { Paper } from './papers.data'

const A4 = { width: 595, height: 842 }

const svgOf = ({ title, issuer, rows }: Paper) => `
	<svg xmlns="http://www.w3.org/2000/svg" width="${A4.width}" height="${A4.height}" font-family="sans-serif" font-size="13">
		<rect width="100%" height="100%" fill="white"/>
		<text x="64" y="84" fill="#555">${issuer}</text>
		<text x="64" y="124" font-size="28" font-weight="bold">${title}</text>
		${rows
			.map(
				([label, value], index) => `
					<g transform="translate(64 ${190 + 38 * index})">
						<text>${label}</text>
						<text x="467" text-anchor="end">${value}</text>
						<path d="M0 14h467" stroke="#bbb"/>
					</g>`
			)
			.join('')}
		<text x="64" y="780" fill="#555">A sample, with made-up details.</text>
	</svg>`

/** A one-page PDF, and its thumbnail. */
export async function drawPaper(paper: Paper) {
	const picture = async (width: number) =>
		new Uint8Array(
			await sharp(Buffer.from(svgOf(paper)), { density: 180 })
				.resize(width)
				.jpeg()
				.toBuffer()
		)
	const pdf = await PDFDocument.create()
	pdf.addPage([A4.width, A4.height]).drawImage(
		await pdf.embedJpg(await picture(1480)),
		A4
	)
	return {
		bytes: new Uint8Array(await pdf.save()),
		thumbnail: { jpeg: await picture(140), pages: 1 }
	}
}
