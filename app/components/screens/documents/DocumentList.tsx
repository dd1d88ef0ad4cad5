import { useMemo } from 'react'
import { Platform } from 'react-native'

import { CardItem } from '@/components/ui/list/CardItem'
import { LongList } from '@/components/ui/list/LongList'
import { Text } from '@/components/ui/text/Text'
import { useOpenId } from '@/hooks/useOpenId'

import type { DocumentView } from '@/store/documents/document-view'
import { cn } from '@/utils/cn'

import { DocumentRow } from './DocumentRow'
import { useDocumentActions } from './useDocumentActions'

interface DocumentListProps {
	documents: DocumentView[]
	/** Null unless the user is selecting. */
	selected: string[] | null
	onToggle: (id: string) => void
}

/** The sender who shared last comes first. Own documents have none, and keep their order. */
function bySender(documents: DocumentView[]) {
	const groups = new Map<string | undefined, DocumentView[]>()
	for (const document of documents) {
		const group = groups.get(document.owner?.id)
		if (group) group.push(document)
		else groups.set(document.owner?.id, [document])
	}
	return [...groups.values()].flat()
}

export function DocumentList({
	documents,
	selected,
	onToggle
}: DocumentListProps) {
	const actions = useDocumentActions()
	const openId = useOpenId('Document')
	const rows = useMemo(() => bySender(documents), [documents])
	const startsGroup = (index: number) =>
		index === 0 ||
		index === rows.length ||
		rows[index]?.owner?.id !== rows[index - 1]?.owner?.id

	return (
		<LongList
			data={rows}
			keyExtractor={({ id }) => id}
			keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
			renderItem={({ item, index }) => (
				<>
					{item.owner && startsGroup(index) && (
						<Text
							role='heading'
							aria-level={2}
							variant='caption'
							tone='soft'
							numberOfLines={1}
							className={cn(
								'pb-2 font-medium',
								index > 0 && 'pt-4'
							)}
						>
							{item.owner.display_name} · {item.owner.email}
						</Text>
					)}
					<CardItem
						first={startsGroup(index)}
						last={startsGroup(index + 1)}
					>
						<DocumentRow
							document={item}
							checked={selected?.includes(item.id)}
							current={item.id === openId}
							actions={actions}
							onToggle={onToggle}
						/>
					</CardItem>
				</>
			)}
		/>
	)
}
