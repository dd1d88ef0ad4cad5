import Files from 'lucide-react-native/icons/files'
import SearchX from 'lucide-react-native/icons/search-x'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'
import X from 'lucide-react-native/icons/x'
import { useCallback, useDeferredValue, useMemo, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { ListHeader } from '@/components/layout/header/ListHeader'
import { Button } from '@/components/ui/button/Button'
import { IconButton } from '@/components/ui/button/IconButton'
import { SearchField } from '@/components/ui/field/SearchField'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { Skeleton } from '@/components/ui/state/Skeleton'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useIsWide } from '@/hooks/useIsWide'

import {
	selectOwnDocuments,
	selectSharedWithMe
} from '@/store/documents/documents.selectors'
import { matcherFor } from '@/utils/matcher'

import { AddButtons } from './AddButtons'
import { DocumentList } from './DocumentList'
import { DocumentToolbar } from './DocumentToolbar'
import { Shelves } from './Shelves'

export function Documents() {
	const { open } = useAppNavigation()
	const isWide = useIsWide()
	const mine = useAppSelector(selectOwnDocuments)
	const shared = useAppSelector(selectSharedWithMe)
	const settled = useAppSelector(state => state.sync.settled)
	const [showsShared, setShowsShared] = useState(false)
	const [query, setQuery] = useState('')
	const [selected, setSelected] = useState<string[] | null>(null)

	const all = showsShared ? shared : mine
	const sought = useDeferredValue(query)
	const found = useMemo(() => {
		const matches = matcherFor(sought)
		return all.filter(({ title }) => matches(title))
	}, [all, sought])
	const chosen = useMemo(() => {
		const byId = new Map(
			selected ? all.map(document => [document.id, document]) : []
		)
		return selected?.flatMap(id => byId.get(id) ?? [])
	}, [all, selected])
	const newCount = shared.filter(({ isNew }) => isNew).length

	const toggle = useCallback(
		(id: string) =>
			setSelected(ids =>
				ids?.includes(id)
					? ids.filter(other => other !== id)
					: [...(ids ?? []), id]
			),
		[]
	)
	function showOwn() {
		setShowsShared(false)
		setQuery('')
	}

	return (
		<>
			{chosen ? (
				<ListHeader title={`${chosen.length} selected`}>
					<Button
						label='Select all'
						variant='link'
						onPress={() => setSelected(found.map(({ id }) => id))}
					/>
					<IconButton
						label='Cancel'
						icon={X}
						onPress={() => setSelected(null)}
					/>
				</ListHeader>
			) : (
				<ListHeader title='Documents'>
					{all.length > 0 && (
						<Button
							label='Select'
							variant='link'
							onPress={() => setSelected([])}
						/>
					)}
					{!isWide && (
						<IconButton
							label='Settings'
							icon={Settings}
							onPress={() => open('Settings')}
						/>
					)}
				</ListHeader>
			)}

			{!chosen && (
				<Shelves
					showsShared={showsShared}
					newCount={newCount}
					onChange={setShowsShared}
				/>
			)}
			<View className='gap-3 px-4 pb-3'>
				{all.length > 0 && (
					<SearchField
						label='Search by title'
						value={query}
						onChangeText={setQuery}
					/>
				)}
				{all.length > 0 && !chosen && !showsShared && (
					<View className='flex-row gap-3'>
						<AddButtons
							className='flex-1 px-2'
							onImported={showOwn}
						/>
					</View>
				)}
			</View>

			<View className='flex-1'>
				{found.length > 0 ? (
					<DocumentList
						key={String(showsShared)}
						documents={found}
						selected={selected}
						onToggle={toggle}
					/>
				) : (
					<ScrollView contentContainerClassName='grow px-4'>
						{all.length > 0 ? (
							<EmptyState
								icon={SearchX}
								tone='soft'
								title='No title matches'
								message='Try other words, or fewer.'
							/>
						) : !settled ? (
							<Skeleton />
						) : showsShared ? (
							<EmptyState
								icon={Users}
								tone='soft'
								title='Nothing shared with you yet'
								message='Documents that others send you appear here. To ask for some, open Requests.'
							/>
						) : (
							<EmptyState
								icon={Files}
								title='No documents yet'
								message='Scan paper or import files. They are encrypted before they leave this device.'
							>
								<AddButtons onImported={showOwn} />
							</EmptyState>
						)}
					</ScrollView>
				)}
			</View>

			{chosen && (
				<DocumentToolbar
					documents={chosen}
					own={!showsShared}
					onDone={() => setSelected(null)}
				/>
			)}
		</>
	)
}
