import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/button/IconButton'
import { SearchField } from '@/components/ui/field/SearchField'
import { Text } from '@/components/ui/text/Text'
import { useEscape } from '@/hooks/useEscape'
import { useIsWide } from '@/hooks/useIsWide'

import { cn } from '@/utils/cn'

import { SearchStatus } from '../messages/SearchStatus'
import { useMessageSearch } from '../messages/useMessageSearch'
import { useThreadControls } from './thread.context'

/** Takes the header's place, and steps through the hits from the newest back. */
export function ThreadSearch({ onClose }: { onClose: () => void }) {
	const { id, jumpTo } = useThreadControls()
	const [query, setQuery] = useState('')
	const [place, setPlace] = useState(0)
	const { hits, done, ...status } = useMessageSearch(query, id)
	const number = hits[place]?.message.number
	const hasOlder = place + 1 < hits.length

	useEscape(onClose)
	useEffect(() => {
		if (number) jumpTo(number)
	}, [jumpTo, number])

	return (
		<View className='border-b border-line'>
			<View
				className={cn(
					'flex-row items-center px-1',
					useIsWide() ? 'min-h-[63px]' : 'min-h-[55px]'
				)}
			>
				<IconButton
					label='Close search'
					icon={ArrowLeft}
					tone='ink'
					onPress={onClose}
				/>
				<SearchField
					label='Search'
					autoFocus
					value={query}
					className='flex-1'
					blurOnSubmit={false}
					onSubmitEditing={() => setPlace(hasOlder ? place + 1 : 0)}
					onChangeText={text => {
						setQuery(text)
						setPlace(0)
					}}
				/>
				<Text
					role='status'
					variant='caption'
					tone='soft'
					className='pl-2'
				>
					{number
						? `${place + 1} of ${hits.length}`
						: done && query.trim()
							? 'None'
							: ''}
				</Text>
				<IconButton
					label='Older match'
					icon={ChevronUp}
					disabled={!hasOlder}
					onPress={() => setPlace(place + 1)}
				/>
				<IconButton
					label='Newer match'
					icon={ChevronDown}
					disabled={place === 0}
					onPress={() => setPlace(place - 1)}
				/>
			</View>
			<SearchStatus {...status} />
		</View>
	)
}
