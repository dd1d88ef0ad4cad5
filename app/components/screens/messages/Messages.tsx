import Contact from 'lucide-react-native/icons/contact'
import SquarePen from 'lucide-react-native/icons/square-pen'
import { useState } from 'react'
import { View } from 'react-native'

import { ListHeader } from '@/components/layout/header/ListHeader'
import { IconButton } from '@/components/ui/button/IconButton'
import { SearchField } from '@/components/ui/field/SearchField'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useIsWide } from '@/hooks/useIsWide'

import { selectInbox } from '@/store/threads/inbox.selectors'

import { SearchResults } from './SearchResults'
import { ThreadList } from './ThreadList'

export function Messages() {
	const { open } = useAppNavigation()
	const isWide = useIsWide()
	const hasThreads = useAppSelector(state => selectInbox(state).length > 0)
	const [query, setQuery] = useState('')

	return (
		<View className='flex-1'>
			<ListHeader title='Messages'>
				{!isWide && (
					<IconButton
						label='Contacts'
						icon={Contact}
						onPress={() => open('Contacts')}
					/>
				)}
				{hasThreads && (
					<IconButton
						label='Start a conversation'
						icon={SquarePen}
						tone='link'
						onPress={() => open('NewConversation')}
					/>
				)}
			</ListHeader>
			<SearchField
				label='Search messages'
				value={query}
				onChangeText={setQuery}
				className='mx-4 mb-3'
			/>
			{query.trim() ? <SearchResults query={query} /> : <ThreadList />}
		</View>
	)
}
