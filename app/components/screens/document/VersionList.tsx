import { Badge } from '@/components/ui/badge/Badge'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'

import type { DocumentView } from '@/store/documents/document-view'
import { formatDayAndTime } from '@/utils/format'

interface VersionListProps {
	document: DocumentView
	shownId: string | undefined
	onShow: (id: string) => void
}

export function VersionList({ document, shownId, onShow }: VersionListProps) {
	const { versions, current, owner, uploads } = document
	if (!versions.length) return null
	const isUnsent = (id: string) =>
		uploads.some(({ payload }) => payload.version.id === id)

	return (
		<Section title='Versions'>
			<Card>
				{[...versions].reverse().map(({ id, number, created_at }) => (
					<ListRow
						key={id}
						title={`Version ${number}`}
						subtitle={`${owner?.display_name ?? 'You'} · ${isUnsent(id) ? 'Not uploaded yet' : formatDayAndTime(created_at)}`}
						trailing={
							id === current?.id && <Badge label='Current' />
						}
						current={id === shownId && id !== current?.id}
						onPress={() => onShow(id)}
					/>
				))}
			</Card>
		</Section>
	)
}
