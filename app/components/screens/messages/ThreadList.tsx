import MessageCircle from 'lucide-react-native/icons/message-circle'
import SquarePen from 'lucide-react-native/icons/square-pen'
import { View } from 'react-native'

import { Button } from '@/components/ui/button/Button'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { Skeleton } from '@/components/ui/state/Skeleton'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'

import { selectInbox } from '@/store/threads/inbox.selectors'

import { RowList } from './RowList'
import { ThreadRow } from './ThreadRow'

export function ThreadList() {
	const { open } = useAppNavigation()
	const items = useAppSelector(selectInbox)
	const { settled, online } = useAppSelector(state => state.sync)

	if (items.length > 0)
		return (
			<RowList
				data={items}
				keyOf={item => item.thread.id}
				renderRow={item => <ThreadRow {...item} />}
			/>
		)
	if (!settled)
		return (
			<View className='px-4'>
				<Skeleton round />
			</View>
		)
	return (
		<EmptyState
			icon={MessageCircle}
			title={
				online
					? 'No conversations yet'
					: 'No conversations on this device'
			}
			message={
				online
					? 'Write to one person or to a group. Only they can read it.'
					: 'Any that you have will show when you are online again.'
			}
		>
			<Button
				label='Start a conversation'
				icon={SquarePen}
				onPress={() => open('NewConversation')}
			/>
		</EmptyState>
	)
}
