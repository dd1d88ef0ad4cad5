import { LIMITS } from '@waxfold/protocol'
import Files from 'lucide-react-native/icons/files'
import { useState } from 'react'
import { View } from 'react-native'

import { DialogButtons } from '@/components/ui/dialog/DialogButtons'
import { Overlay, PANEL } from '@/components/ui/dialog/Overlay'
import { SearchField } from '@/components/ui/field/SearchField'
import { ListRow } from '@/components/ui/list/ListRow'
import { LongList } from '@/components/ui/list/LongList'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { Text } from '@/components/ui/text/Text'
import { useAppSelector } from '@/hooks/useAppSelector'

import { selectOwnDocuments } from '@/store/documents/documents.selectors'
import { cn } from '@/utils/cn'
import { matcherFor } from '@/utils/matcher'

import { DocumentThumbnail } from '../documents/DocumentThumbnail'
import { wordFile } from '../documents/document-words'

interface DocumentPickerProps {
	initial: string[]
	onClose: (ids?: string[]) => void
}

export function DocumentPicker({ initial, onClose }: DocumentPickerProps) {
	const documents = useAppSelector(selectOwnDocuments)
	const [selected, setSelected] = useState(initial)
	const [query, setQuery] = useState('')
	const matches = matcherFor(query)
	const isFull = selected.length >= LIMITS.documentsPerShare

	return (
		<Overlay
			label='Choose documents'
			onClose={onClose}
			className='items-center justify-center p-4'
		>
			<View
				className={cn(
					PANEL,
					'max-h-[640px] w-full max-w-md flex-1 rounded-2xl'
				)}
			>
				<View className='gap-3 p-4'>
					<Text role='heading' aria-level={2} variant='heading'>
						{selected.length
							? `${selected.length} selected`
							: 'Choose documents'}
					</Text>
					<SearchField
						label='Search by title'
						value={query}
						onChangeText={setQuery}
					/>
				</View>
				<LongList
					data={documents.filter(
						({ title, problem }) => !problem && matches(title)
					)}
					keyExtractor={({ id }) => id}
					ListEmptyComponent={
						<EmptyState
							icon={Files}
							tone='soft'
							title={
								query ? 'No title matches' : 'No documents yet'
							}
						/>
					}
					renderItem={({ item }) => {
						const checked = selected.includes(item.id)
						return (
							<ListRow
								title={item.title}
								subtitle={
									item.current && wordFile(item.current)
								}
								leading={<DocumentThumbnail document={item} />}
								checked={checked}
								disabled={isFull && !checked}
								onPress={() =>
									setSelected(
										checked
											? selected.filter(
													id => id !== item.id
												)
											: [...selected, item.id]
									)
								}
							/>
						)
					}}
				/>
				<View className='border-t border-line px-4 pb-4 pt-2'>
					<DialogButtons
						action='Done'
						onAction={() => onClose(selected)}
						onCancel={onClose}
					/>
				</View>
			</View>
		</Overlay>
	)
}
