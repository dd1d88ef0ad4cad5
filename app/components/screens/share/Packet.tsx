import { View } from 'react-native'

import { Button } from '@/components/ui/button/Button'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { useAction } from '@/hooks/useAction'
import { useOverlay } from '@/hooks/useOverlay'

import type { DocumentView } from '@/store/documents/document-view'
import { cn } from '@/utils/cn'
import { formatSize } from '@/utils/format'

import { DocumentThumbnail } from '../documents/DocumentThumbnail'
import { DocumentPicker } from './DocumentPicker'

const FANNED = 3

interface PacketProps {
	documents: DocumentView[]
	currentOnly: boolean
	onChange: (ids: string[]) => void
}

export function Packet({ documents, currentOnly, onChange }: PacketProps) {
	const present = useOverlay()
	const [edit] = useAction(async () => {
		const ids = await present<string[]>(close => (
			<DocumentPicker
				initial={documents.map(({ id }) => id)}
				onClose={close}
			/>
		))
		if (ids) onChange(ids)
	})
	const titles = documents.slice(0, 2).map(({ title }) => title)
	if (documents.length > 2) titles.push(`+${documents.length - 2}`)
	const size = documents
		.flatMap(({ versions }) =>
			currentOnly ? versions.slice(-1) : versions
		)
		.reduce((sum, { blob }) => sum + blob.size, 0)

	return (
		<Card>
			<ListRow
				title={titles.join(', ') || 'No documents chosen'}
				subtitle={`${formatSize(size)} · ${currentOnly ? 'current version only' : 'all versions'}`}
				className='py-2'
				leading={
					<View className='flex-row'>
						{documents.slice(0, FANNED).map((document, index) => (
							<DocumentThumbnail
								key={document.id}
								document={document}
								className={cn(index > 0 && '-ml-4')}
							/>
						))}
					</View>
				}
				actions={<Button label='Edit' variant='link' onPress={edit} />}
			/>
		</Card>
	)
}
