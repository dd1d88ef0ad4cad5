import { useMemo, useState } from 'react'

import { Screen } from '@/components/layout/Screen'
import { Header } from '@/components/layout/header/Header'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.interface'
import type { ThreadParams } from '@/navigation/threads.routes'

import type { ShownMessage } from '@/store/threads/messages.selectors'
import type { ThreadView } from '@/store/threads/threads.selectors'

import { WithThread } from '../messages/WithThread'
import { KeyWarning } from './KeyWarning'
import { PinnedBar } from './PinnedBar'
import { QueuedChanges } from './QueuedChanges'
import { ThreadHeader } from './ThreadHeader'
import { ThreadSearch } from './ThreadSearch'
import { ClosedFooter } from './composer/ClosedFooter'
import { Composer } from './composer/Composer'
import { MessageList } from './list/MessageList'
import { ThreadContext, type ThreadControls } from './thread.context'
import { MessageToolbar } from './toolbar/MessageToolbar'
import { useHistory } from './useHistory'

function Conversation({
	thread,
	params
}: {
	thread: ThreadView
	params: ThreadParams['Thread']
}) {
	const { id } = thread
	const { threads } = useSession()
	const history = useHistory(thread, params)
	const { jumpTo } = history
	const [editing, setEditing] = useState<ShownMessage>()
	const [selected, setSelected] = useState<string[]>([])
	const [isSearching, setSearching] = useState(false)
	const isSelecting = selected.length > 0
	const endSelection = () => setSelected([])

	const controls = useMemo(
		(): ThreadControls => ({
			id,
			jumpTo,
			edit: setEditing,
			reply(message) {
				setEditing(undefined)
				threads.saveDraft(id, {
					reply_to: { id: message.id, number: message.number }
				})
			},
			toggleSelected: message =>
				setSelected(ids =>
					ids.includes(message.id)
						? ids.filter(other => other !== message.id)
						: [...ids, message.id]
				)
		}),
		[id, jumpTo, threads]
	)

	return (
		<ThreadContext value={controls}>
			<Screen>
				{isSelecting ? (
					<Header
						title={`${selected.length} selected`}
						closes
						ruled
						onBack={endSelection}
					/>
				) : isSearching ? (
					<ThreadSearch onClose={() => setSearching(false)} />
				) : (
					<ThreadHeader
						thread={thread}
						onSearch={() => setSearching(true)}
					/>
				)}
				<PinnedBar thread={thread} />
				<QueuedChanges threadId={id} bar />
				<MessageList
					thread={thread}
					history={history}
					selected={selected}
				/>
				<KeyWarning thread={thread} />
				{isSelecting ? (
					<MessageToolbar
						selected={selected}
						canSend={thread.canSend}
						onDone={endSelection}
					/>
				) : thread.canSend && !thread.requester ? (
					<Composer
						key={editing?.id}
						editing={editing}
						onEndEdit={() => setEditing(undefined)}
					/>
				) : (
					<ClosedFooter thread={thread} />
				)}
			</Screen>
		</ThreadContext>
	)
}

export function Thread({ route: { params } }: ScreenProps<'Thread'>) {
	return (
		<WithThread id={params.id}>
			{thread => (
				<Conversation key={thread.id} thread={thread} params={params} />
			)}
		</WithThread>
	)
}
