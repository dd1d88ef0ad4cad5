import { titleFrom } from '@/libs/file-name'
import type { FileBatch, PickedFile } from '@/platform/files/files.interface'
import { plural } from '@/utils/format'
import { UserError } from '@/utils/user-error'

import { describeError } from '../api/error.api'
import type { Core } from '../session/core.service'
import { type Progress, type Tasks, stepOf } from './tasks.service'
import type { Uploads } from './uploads.service'

export interface Imported {
	documentIds: string[]
	/** One sentence for each refused file, naming it. */
	problems: string[]
}

const problemWith = ({ name }: PickedFile, error: unknown) =>
	error instanceof UserError && error.message.includes(`“${name}”`)
		? error.message
		: `“${name}” was not imported. ${describeError(error)}`

export function createImports(
	{ crypto, finishFirst, platform, sync }: Core,
	uploads: Uploads,
	tasks: Tasks
) {
	const claims: ((batch: FileBatch) => unknown)[] = []

	async function save(
		file: PickedFile,
		versionOf: string | undefined,
		progress: Progress
	) {
		const documentId = versionOf ?? crypto.randomId()
		await uploads.save(
			{
				documentId,
				versionId: crypto.randomId(),
				title: versionOf ? undefined : titleFrom(file.name),
				fileName: file.name,
				file
			},
			progress
		)
		return documentId
	}

	/** One refused file does not stop the others. Cancelling keeps those that are done. */
	async function saveAll({ files, problems }: FileBatch, versionOf?: string) {
		const imported: Imported = { documentIds: [], problems: [...problems] }
		if (!files.length) return imported
		await tasks.run(
			`Encrypting ${plural(files.length, 'file')}`,
			async progress => {
				for (const [index, file] of files.entries()) {
					try {
						if (!progress.signal?.aborted)
							imported.documentIds.push(
								await save(
									file,
									versionOf,
									stepOf(progress, index, files.length)
								)
							)
					} catch (error) {
						if (!progress.signal?.aborted)
							imported.problems.push(problemWith(file, error))
					}
					await file.release().catch(sync.report)
				}
			}
		)
		return imported
	}

	const pick = (multiple: boolean, versionOf?: string) =>
		finishFirst(
			platform.filePicker
				.pick({ multiple })
				.then(batch => saveAll(batch, versionOf))
		)

	return {
		pick: () => pick(true),
		pickVersion: (documentId: string) => pick(false, documentId),

		/** Imports dropped and shared-in files, also those that came while the app was locked or closed. */
		watchIncoming(onImported: (imported: Imported) => void) {
			async function receive() {
				const batch = await platform.incomingFiles.take()
				if (!batch.files.length && !batch.problems.length) return
				const claim = claims.at(-1)
				if (claim) await claim(batch)
				else onImported(await saveAll(batch))
			}
			const start = () => void finishFirst(receive()).catch(sync.report)
			start()
			return platform.incomingFiles.onArrive(start)
		},

		/** Hands incoming files to a screen in place of importing them, until the result is called. */
		claimIncoming(claim: (batch: FileBatch) => unknown) {
			claims.push(claim)
			return () => void claims.splice(claims.indexOf(claim), 1)
		}
	}
}
