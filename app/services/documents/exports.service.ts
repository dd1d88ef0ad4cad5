import { titleSchema } from '@waxfold/protocol'

import { joinBytes, sourceOf } from '@/libs/bytes'
import { sourceOfChunks } from '@/libs/e2ee/blob'
import { exportName } from '@/libs/file-name'
import type { DocumentView } from '@/store/documents/document-view'
import { selectDocument } from '@/store/documents/documents.selectors'
import { plural } from '@/utils/format'
import { UserError } from '@/utils/user-error'

import { describeError, isPassing } from '../api/error.api'
import type { Core } from '../session/core.service'
import type { Files } from './files.service'
import { type Progress, type Tasks, stepOf } from './tasks.service'
import type { Uploads } from './uploads.service'

/** The plain ZIP format counts bytes in 32 bits. */
const MAX_ZIP_BYTES = 4_000_000_000

/** Words that go before a document's title in a ZIP. */
type PrefixOf = (document: DocumentView) => string

/** Everything that takes plain bytes out of a document. Each resolves to null if it is cancelled. */
export function createExports(
	{ crypto, platform: { exporter }, store }: Core,
	files: Files,
	uploads: Uploads,
	tasks: Tasks
) {
	const find = (id: string) => selectDocument(store.getState(), id)
	const newIds = () => ({
		documentId: crypto.randomId(),
		versionId: crypto.randomId()
	})

	/** A file that cannot be had adds to `problems`, and the others go on. */
	function loadsOf(
		ids: string[],
		prefixOf: PrefixOf | undefined,
		problems: string[],
		progress: Progress
	) {
		// Three clients' passports are told apart by their senders.
		const mixed = new Set(ids.map(id => find(id)?.owner?.id)).size > 1
		return ids.map((id, index) => {
			const document = find(id)
			const label = [
				mixed && document?.owner?.display_name,
				document && prefixOf?.(document),
				document?.title ?? 'A document'
			]
				.filter(Boolean)
				.join(' - ')
			const step = stepOf(progress, index, ids.length)
			return async () => {
				step.onProgress?.(0)
				try {
					const { version, chunks } = await files.takeOut(
						id,
						undefined,
						step
					)
					return {
						name: exportName(label, version.file_name),
						chunks
					}
				} catch (error) {
					if (isPassing(error) || progress.signal?.aborted)
						throw error
					problems.push(
						`“${label}” was left out. ${describeError(error)}`
					)
					if (problems.length === ids.length)
						throw new UserError(problems.join('\n'))
					return null
				}
			}
		})
	}

	async function copy(id: string, progress: Progress) {
		const { document, version, chunks } = await files.takeOut(
			id,
			undefined,
			stepOf(progress, 0, 2)
		)
		const ids = newIds()
		await uploads.save(
			{
				...ids,
				title: document.title,
				fileName: version.file_name,
				file: { ...sourceOfChunks(chunks), type: version.type }
			},
			stepOf(progress, 1, 2)
		)
		return ids.documentId
	}

	return {
		file: (id: string, versionId?: string) =>
			tasks.run('Preparing the file', async progress => {
				const { document, version, chunks } = await files.takeOut(
					id,
					versionId,
					progress
				)
				await exporter.save({
					name: exportName(document.title, version.file_name),
					type: version.type,
					chunks
				})
			}),

		/** Resolves to a sentence for each file that was left out. */
		zip: (ids: string[], title: string, prefixOf?: PrefixOf) =>
			tasks.run(
				`Packing ${plural(ids.length, 'document')}`,
				async progress => {
					const size = ids.reduce(
						(sum, id) => sum + (find(id)?.current?.blob.size ?? 0),
						0
					)
					if (size > MAX_ZIP_BYTES)
						throw new UserError(
							'One ZIP file holds at most 4 GB. Choose fewer documents.'
						)
					const { zipChunks } = await import('@/libs/zip')
					const problems: string[] = []
					await exporter.save({
						name: exportName(title, 'Documents.zip'),
						type: 'application/zip',
						chunks: zipChunks(
							loadsOf(ids, prefixOf, problems, progress)
						)
					})
					return problems
				}
			),

		/** Saves the current version of each as a new document, and resolves to their ids. */
		copy: (ids: string[]) =>
			tasks.run(
				`Copying ${plural(ids.length, 'document')}`,
				async progress => {
					const copies: string[] = []
					for (const [index, id] of ids.entries())
						copies.push(
							await copy(id, stepOf(progress, index, ids.length))
						)
					return copies
				}
			),

		/** Saves the pages of these PDFs, in this order, as a new document, and resolves to its id. */
		combine: (ids: string[], typed: string) =>
			tasks.run(
				`Combining ${plural(ids.length, 'PDF')}`,
				async progress => {
					const title = titleSchema.parse(typed)
					const step = (index: number) =>
						stepOf(progress, index, ids.length + 1)
					async function* parts() {
						for (const [index, id] of ids.entries()) {
							const { document, chunks } = await files.takeOut(
								id,
								undefined,
								step(index)
							)
							yield {
								title: document.title,
								bytes: joinBytes(chunks)
							}
						}
					}
					const { combinePdfs } = await import('@/libs/pdf/pdf')
					const { bytes } = await combinePdfs(parts())
					const combined = newIds()
					await uploads.save(
						{
							...combined,
							title,
							fileName: exportName(title, 'Combined.pdf'),
							file: sourceOf(bytes)
						},
						step(ids.length)
					)
					return combined.documentId
				}
			)
	}
}

export type Exports = ReturnType<typeof createExports>
