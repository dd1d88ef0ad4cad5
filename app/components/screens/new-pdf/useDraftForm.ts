import { titleSchema } from '@waxfold/protocol'
import { useEffect } from 'react'
import { z } from 'zod'

import { useAppForm } from '@/hooks/useAppForm'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { type PdfTarget, draftKey } from '@/services/scan/draft-key'
import { selectDraft } from '@/store/scan/scan.selectors'

const documentSchema = z.object({ title: titleSchema })
/** A version keeps its document's title. */
const versionSchema = z.object({ title: z.string() })

/** Keeps the title in the draft as it is typed. Saving leads to the document, or back to whoever asked for it. */
export function useDraftForm(target: PdfTarget) {
	const { scan } = useSession()
	const { back, replace } = useAppNavigation()
	const draft = draftKey(target)
	const { title, page_ids } = useAppSelector(state =>
		selectDraft(state, draft)
	)

	const form = useAppForm(
		target.documentId ? versionSchema : documentSchema,
		{ title },
		async () => {
			const id = await scan.save(target)
			if (!id) return
			if (scan.handOver(draft, id)) back()
			else replace('Document', { id })
		}
	)

	const { clearErrors, subscribe } = form
	useEffect(() => clearErrors('root'), [clearErrors, page_ids])
	useEffect(
		() =>
			subscribe({
				formState: { values: true },
				callback: ({ type, values }) => {
					if (type === 'change') scan.setTitle(draft, values.title)
				}
			}),
		[draft, scan, subscribe]
	)
	useEffect(() => () => void scan.handOver(draft, null), [draft, scan])

	return form
}
