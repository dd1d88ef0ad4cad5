import { LIMITS, titleSchema } from '@waxfold/protocol'
import { useMemo } from 'react'

import { toast } from '@/components/ui/toast/toast'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useDialogs } from '@/hooks/useDialogs'
import { useSession } from '@/hooks/useSession'

import type { Upload } from '@/store/documents/document-jobs'
import type { DocumentView } from '@/store/documents/document-view'
import type { OutboxItem } from '@/store/outbox/outbox.slice'
import { plural } from '@/utils/format'
import { UserError } from '@/utils/user-error'

import { wordDocuments } from './document-words'

interface ExportOptions {
	versionId?: string
	name?: string
	prefixOf?: (document: DocumentView) => string
}

const idsOf = (documents: DocumentView[]) => documents.map(({ id }) => id)

/** What the list, the detail screen and the cards do with documents, each with its question. Those that ask resolve to whether they went ahead. */
export function useDocumentActions() {
	const session = useSession()
	const { open } = useAppNavigation()
	const { confirm, inform, prompt } = useDialogs()

	return useMemo(
		() => ({
			open: ({ id }: { id: string }) => open('Document', { id }),

			share(documents: DocumentView[], to?: string) {
				if (documents.length > LIMITS.documentsPerShare)
					throw new UserError(
						`One share holds at most ${LIMITS.documentsPerShare} documents. Choose fewer.`
					)
				open('Share', { documents: idsOf(documents).join(), to })
				return true
			},

			rename: ({ id, title }: DocumentView) =>
				prompt({
					title: 'Rename',
					label: 'Title',
					initial: title,
					action: 'Save',
					schema: titleSchema,
					onSubmit: typed => session.documents.rename(id, typed)
				}),

			/** One document comes out as it is, and several as one ZIP. */
			async exportFiles(
				documents: DocumentView[],
				{ versionId, name = 'Documents', prefixOf }: ExportOptions = {}
			) {
				const [first] = documents
				const agreed = await confirm({
					title: `Export ${wordDocuments(documents)}?`,
					message:
						'The exported file is unencrypted. Anyone who gets hold of it can read it, and it cannot be taken back.',
					action: 'Export unencrypted'
				})
				if (!agreed || !first) return false
				if (documents.length === 1)
					await session.exports.file(first.id, versionId)
				else {
					const problems = await session.exports.zip(
						idsOf(documents),
						name,
						prefixOf
					)
					if (problems?.length)
						await inform(
							'Some files are not in the ZIP',
							problems.join('\n\n')
						)
				}
				return true
			},

			async copy(documents: DocumentView[]) {
				const copies = await session.exports.copy(idsOf(documents))
				if (copies)
					toast.show(
						`Saved ${wordDocuments(documents)} to your vault`
					)
				return copies !== null
			},

			async combine(documents: DocumentView[]) {
				const title = await prompt({
					title: `Combine ${plural(documents.length, 'PDF')}`,
					message:
						'Their pages go into a new document, in the order in which you chose them.',
					label: 'Title',
					action: 'Combine',
					schema: titleSchema
				})
				const id =
					title &&
					(await session.exports.combine(idsOf(documents), title))
				if (id) open('Document', { id })
				return Boolean(id)
			},

			async remove(documents: DocumentView[]) {
				const own = documents.every(document => document.own)
				const agreed = await confirm({
					danger: true,
					...(own
						? {
								title: `Delete ${wordDocuments(documents)}?`,
								message:
									'Every version goes, also for the people you shared with. This cannot be undone.',
								action: 'Delete'
							}
						: {
								title: `Remove ${wordDocuments(documents)} from your list?`,
								message:
									'You lose access until the owner shares with you again.',
								action: 'Remove'
							})
				})
				if (agreed)
					await session.documents[own ? 'remove' : 'leave'](
						idsOf(documents)
					)
				return agreed
			},

			async discardUpload({ client_id, payload }: OutboxItem<Upload>) {
				const agreed = await confirm({
					title: `Discard “${payload.version.file_name}”?`,
					message:
						'It has not reached the server, so it will not be in your vault.',
					action: 'Discard',
					cancel: 'Keep',
					danger: true
				})
				if (agreed) await session.outbox.discard(client_id)
			}
		}),
		[confirm, inform, open, prompt, session]
	)
}

export type DocumentActions = ReturnType<typeof useDocumentActions>
