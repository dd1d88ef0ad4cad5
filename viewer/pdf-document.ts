import {
	GlobalWorkerOptions,
	PasswordResponses,
	VerbosityLevel,
	getDocument
} from 'pdfjs-dist/legacy/build/pdf.mjs'

import { fromBase64 } from '@/libs/bytes'

/** The build puts the worker, cMaps, fonts and decoders into the page, which may fetch nothing. */
function embedded(name: string) {
	const text = document.getElementById(`file:${name}`)?.textContent
	if (!text) throw new Error(`${name} is not in the page`)
	return fromBase64(text)
}

class EmbeddedData {
	fetch = async ({ filename }: { filename: string }) => embedded(filename)
}

/** Without `askPassword`, a PDF that has one rejects. */
export async function openPdf(
	file: Blob,
	askPassword?: (wrong: boolean) => Promise<string>
) {
	GlobalWorkerOptions.workerPort = new Worker(
		URL.createObjectURL(
			new Blob([embedded('worker.js')], { type: 'text/javascript' })
		)
	)
	const task = getDocument({
		data: await file.arrayBuffer(),
		BinaryDataFactory: EmbeddedData,
		verbosity: VerbosityLevel.ERRORS
	})
	if (askPassword)
		task.onPassword = (answer: (text: string) => void, reason: number) =>
			askPassword(reason === PasswordResponses.INCORRECT_PASSWORD).then(
				answer
			)
	return task.promise
}
