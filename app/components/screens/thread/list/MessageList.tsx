import type { FlashListRef } from '@shopify/flash-list'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Lock from 'lucide-react-native/icons/lock'
import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'

import { CountBadge } from '@/components/ui/badge/CountBadge'
import { IconButton } from '@/components/ui/button/IconButton'
import { LongList } from '@/components/ui/list/LongList'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { LoadingState } from '@/components/ui/state/LoadingState'

import { readersOf } from '@/store/threads/messages.selectors'
import type { ThreadView } from '@/store/threads/threads.selectors'

import type { ThreadHistory } from '../useHistory'
import { MessageRow } from './MessageRow'
import { ListStart, TimelineLine } from './TimelineLine'
import type { TimelineItem } from './timeline'
import { useOlder } from './useOlder'
import { useReading } from './useReading'
import { useTimeline } from './useTimeline'

interface MessageListProps {
	thread: ThreadView
	history: ThreadHistory
	selected: string[]
}

const NEAR_TOP_ROWS = 15
const NEAR_END_POINTS = 120
const AS_A_CHAT = {
	startRenderingFromBottom: true,
	autoscrollToBottomThreshold: 0.15,
	animateAutoScrollToBottom: false
}
const AT_A_GLANCE = { minimumViewTime: 100 }
const PADDING = { paddingBottom: 10 }

function Scroller({
	thread,
	history,
	selected,
	items
}: MessageListProps & { items: TimelineItem[] }) {
	const list = useRef<FlashListRef<TimelineItem>>(null)
	const [isAtEnd, setAtEnd] = useState(true)
	const [inSight, setInSight] = useState<string[]>([])
	const { target } = history
	const isTarget = (item: TimelineItem) =>
		item.kind === 'message' && item.message.number === target?.number
	const [start] = useState(() =>
		items.findIndex(target ? isTarget : item => item.kind === 'unread')
	)
	const newest = items.at(-1)
	const justWritten =
		newest?.kind === 'message' && newest.message.queued && newest.key
	const [writtenBefore] = useState(justWritten)

	useReading(thread, items, inSight)
	useOlder(
		thread.id,
		history,
		items.slice(0, NEAR_TOP_ROWS).some(({ key }) => inSight.includes(key))
	)
	useEffect(() => {
		if (justWritten && justWritten !== writtenBefore)
			list.current?.scrollToEnd({ animated: false })
	}, [justWritten, writtenBefore])

	return (
		<View
			role='log'
			aria-label='Conversation'
			aria-live='off'
			className='flex-1'
		>
			<LongList
				ref={list}
				data={items}
				keyExtractor={item => item.key}
				getItemType={item =>
					item.kind === 'message' ? item.message.body.type : item.kind
				}
				initialScrollIndex={start < 0 ? undefined : start}
				maintainVisibleContentPosition={AS_A_CHAT}
				contentContainerStyle={PADDING}
				viewabilityConfig={AT_A_GLANCE}
				onViewableItemsChanged={({ viewableItems }) =>
					setInSight(viewableItems.map(({ key }) => key))
				}
				onScroll={({
					nativeEvent: {
						contentOffset,
						contentSize,
						layoutMeasurement
					}
				}) =>
					setAtEnd(
						contentSize.height -
							contentOffset.y -
							layoutMeasurement.height <
							NEAR_END_POINTS
					)
				}
				ListHeaderComponent={<ListStart history={history} />}
				renderItem={({ item }) =>
					item.kind === 'message' ? (
						<MessageRow
							message={item.message}
							first={item.first}
							inGroup={!thread.peer}
							canWrite={thread.canSend && !thread.requester}
							readers={readersOf(thread, item.message).length}
							highlighted={isTarget(item)}
							checked={
								selected.length > 0
									? selected.includes(item.key)
									: undefined
							}
						/>
					) : (
						<TimelineLine
							text={item.text}
							ruled={item.kind === 'unread'}
						/>
					)
				}
			/>
			{!isAtEnd && (
				<View className='absolute bottom-3 right-3 items-center'>
					<CountBadge count={thread.unread} className='z-10 -mb-2' />
					<IconButton
						label='Jump to latest'
						icon={ChevronDown}
						variant='quiet'
						className='border border-edge/40'
						onPress={() =>
							list.current?.scrollToEnd({ animated: false })
						}
					/>
				</View>
			)}
		</View>
	)
}

export function MessageList(props: MessageListProps) {
	const { thread, history } = props
	const items = useTimeline(thread, history)
	useOlder(thread.id, history, history.after !== null && items.length === 0)

	if (history.after === null || (items.length === 0 && history.hasOlder))
		return <LoadingState />
	if (items.length === 0)
		return (
			<EmptyState
				icon={Lock}
				tone='soft'
				title='No messages yet'
				message='Only the people in this conversation can read what you write.'
			/>
		)
	// A jump starts a new list, which is exact however far away the message is.
	return <Scroller key={history.target?.jump} items={items} {...props} />
}
