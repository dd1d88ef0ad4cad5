import { Banner } from '@/components/ui/banner/Banner'
import { Button } from '@/components/ui/button/Button'
import { useAction } from '@/hooks/useAction'
import { useSession } from '@/hooks/useSession'

import type { DocumentView } from '@/store/documents/document-view'

import { useDocumentActions } from '../documents/useDocumentActions'

/** What the server has refused of this document, with Retry and Discard. */
export function UnsentWork({ document }: { document: DocumentView }) {
	const { outbox } = useSession()
	const { discardUpload } = useDocumentActions()
	const [run] = useAction((work: () => unknown) => work())
	const failures = [
		...document.uploads.map(item => ({
			...item,
			discard: () => discardUpload(item)
		})),
		...document.failures.map(item => ({
			...item,
			discard: () => outbox.discard(item.client_id)
		}))
	]

	return failures.map(
		({ client_id, error, discard }) =>
			error !== undefined && (
				<Banner key={client_id} bar tone='danger' message={error}>
					<Button
						label='Discard'
						variant='plain'
						onPress={() => run(discard)}
					/>
					<Button
						label='Retry'
						variant='link'
						onPress={() => run(() => outbox.retry(client_id))}
					/>
				</Banner>
			)
	)
}
