import { useState } from 'react'

import { Badge } from '@/components/ui/badge/Badge'
import { Button } from '@/components/ui/button/Button'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { useAction } from '@/hooks/useAction'
import { useAppSelector } from '@/hooks/useAppSelector'

import { selectThreadDocuments } from '@/store/documents/documents.selectors'
import { selectThread } from '@/store/threads/threads.selectors'
import { formatDay } from '@/utils/format'

import { DocumentThumbnail } from '../documents/DocumentThumbnail'
import { useDocumentActions } from '../documents/useDocumentActions'

const PAGE = 20

export function ThreadDocuments({ threadId }: { threadId: string }) {
	const { open, exportFiles } = useDocumentActions()
	const documents = useAppSelector(state =>
		selectThreadDocuments(state, threadId)
	)
	const name = useAppSelector(state => selectThread(state, threadId)?.title)
	const [limit, setLimit] = useState(PAGE)
	const downloadable = documents.filter(({ canDownload }) => canDownload)
	const [downloadAll] = useAction(() => exportFiles(downloadable, { name }))

	return (
		<Section
			title='Documents'
			note={
				documents.length
					? undefined
					: 'Nothing is shared in this conversation.'
			}
		>
			<Card>
				{documents.slice(0, limit).map(document => (
					<ListRow
						key={document.id}
						title={document.title}
						subtitle={`${document.owner?.display_name ?? 'You'} · ${formatDay(document.updated_at)}`}
						leading={<DocumentThumbnail document={document} />}
						trailing={
							document.isNew && <Badge label='New' tone='ok' />
						}
						chevron
						onPress={() => open(document)}
					/>
				))}
			</Card>
			{documents.length > limit && (
				<Button
					label='Show more'
					variant='link'
					onPress={() => setLimit(limit + PAGE)}
				/>
			)}
			{downloadable.length > 1 && (
				<Button
					label='Download all'
					variant='quiet'
					onPress={downloadAll}
				/>
			)}
		</Section>
	)
}
