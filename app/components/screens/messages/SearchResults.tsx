import SearchX from 'lucide-react-native/icons/search-x'
import { memo } from 'react'

import { Avatar } from '@/components/ui/avatar/Avatar'
import { ListRow } from '@/components/ui/list/ListRow'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { LoadingState } from '@/components/ui/state/LoadingState'
import { Text } from '@/components/ui/text/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'

import { excerpt, searchableText, termsOf } from '@/libs/messages/search-text'
import type { Hit } from '@/services/threads/search.service'
import { selectName, selectThread } from '@/store/threads/threads.selectors'
import { formatRecent } from '@/utils/format'

import { RowList } from './RowList'
import { SearchStatus } from './SearchStatus'
import { shortName } from './short-name'
import { useMessageSearch } from './useMessageSearch'

const HitRow = memo(function HitRow({
	hit: { thread_id: id, message },
	term
}: {
	hit: Hit
	term: string
}) {
	const { open } = useAppNavigation()
	const title = useAppSelector(state => selectThread(state, id)?.title ?? '')
	const sender = useAppSelector(state => selectName(state, message.sender_id))
	const { before, match, after } = excerpt(searchableText(message.body), term)

	return (
		<ListRow
			title={title}
			leading={<Avatar name={title} />}
			trailing={
				<Text variant='caption' tone='soft' className='self-start'>
					{formatRecent(message.created_at)}
				</Text>
			}
			onPress={() => open('Thread', { id, at: message.number })}
		>
			<Text variant='caption' tone='soft' numberOfLines={2}>
				{`${shortName(sender)}: ${before}`}
				<Text variant='caption' tone='link' className='font-semibold'>
					{match}
				</Text>
				{after}
			</Text>
		</ListRow>
	)
})

export function SearchResults({ query }: { query: string }) {
	const search = useMessageSearch(query)
	const [term = ''] = termsOf(search.query)

	return (
		<>
			<SearchStatus {...search} />
			{search.hits.length > 0 ? (
				<RowList
					data={search.hits}
					keyOf={hit => `${hit.thread_id}/${hit.message.number}`}
					renderRow={hit => <HitRow hit={hit} term={term} />}
				/>
			) : search.done ? (
				<EmptyState
					icon={SearchX}
					tone='soft'
					title='No messages found'
					message='Try another word, or a part of one.'
				/>
			) : (
				<LoadingState label='Searching' />
			)}
		</>
	)
}
