import Download from 'lucide-react-native/icons/download'
import { shallowEqual } from 'react-redux'

import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { useAction } from '@/hooks/useAction'
import { useAppSelector } from '@/hooks/useAppSelector'

import {
	type RequestView,
	owedOf,
	purposeOf,
	selectReceivedFor
} from '@/store/documents/requests.selectors'
import { formatDay, plural } from '@/utils/format'

import { useDocumentActions } from '../documents/useDocumentActions'
import { RequestRow } from './RequestRow'

/** One checklist, as it stands with each person who got it. Those who owe most come first. */
export function SentRequest({ copies }: { copies: RequestView[] }) {
	const { exportFiles } = useDocumentActions()
	const documents = useAppSelector(
		state => copies.flatMap(copy => selectReceivedFor(state, copy)),
		shallowEqual
	)
	const [downloadAll] = useAction(() => {
		const lines = copies.flatMap(copy => copy.lines)
		return exportFiles(documents, {
			name: 'Requested documents',
			prefixOf: document => purposeOf(document, lines)
		})
	})
	const [first] = copies
	if (!first) return null
	const complete = copies.filter(
		({ lines }) => owedOf(lines).length === 0
	).length

	return (
		<Section
			title={`${formatDay(first.createdAt)} · ${plural(first.lines.length, 'document')} · ${complete} of ${plural(copies.length, 'person', 'people')} done`}
		>
			<Card>
				{[...copies]
					.sort(
						(a, b) =>
							owedOf(b.lines).length - owedOf(a.lines).length
					)
					.map(copy => (
						<RequestRow key={copy.threadId} request={copy} />
					))}
				{documents.length > 0 && (
					<ListRow
						title='Download all'
						value={plural(documents.length, 'document')}
						icon={Download}
						tone='link'
						onPress={downloadAll}
					/>
				)}
			</Card>
		</Section>
	)
}
