import { View } from 'react-native'

import { Avatar } from '@/components/ui/avatar/Avatar'
import { Dialog } from '@/components/ui/dialog/Dialog'
import { DialogButtons } from '@/components/ui/dialog/DialogButtons'
import { ListRow } from '@/components/ui/list/ListRow'
import { useAppSelector } from '@/hooks/useAppSelector'

import { epochAt } from '@/libs/e2ee/epoch'
import { reactionOf } from '@/libs/messages/entries'
import {
	type ShownMessage,
	readersOf
} from '@/store/threads/messages.selectors'
import { selectCircle, selectThread } from '@/store/threads/threads.selectors'
import { formatDayAndTime } from '@/utils/format'

interface MessageDetailsProps {
	threadId: string
	message: ShownMessage
	onClose: () => void
}

/** When a message was sent, who has read it and who reacted. */
export function MessageDetails({
	threadId,
	message,
	onClose
}: MessageDetailsProps) {
	const { me, pins } = useAppSelector(selectCircle)
	const thread = useAppSelector(state => selectThread(state, threadId))
	const members = epochAt(thread?.chain ?? [], message.number)?.members ?? []
	const readers = thread ? readersOf(thread, message) : []

	function stateOf(id: string) {
		if (id === message.sender_id)
			return `Sent ${formatDayAndTime(message.created_at)}`
		if (message.sender_id !== me.id) return undefined
		return readers.includes(id)
			? 'Read'
			: 'Not read yet, or receipts are off'
	}

	return (
		<Dialog title='Message details' onClose={onClose}>
			<View className='-mx-3.5'>
				{members.map(({ id, display_name }) => {
					const name = pins[id]?.display_name ?? display_name
					const emoji = reactionOf(message, id)
					return (
						(stateOf(id) ?? emoji) !== undefined && (
							<ListRow
								key={id}
								title={id === me.id ? 'You' : name}
								subtitle={stateOf(id)}
								subtitleTone={
									readers.includes(id) ? 'ok' : 'soft'
								}
								leading={<Avatar name={name} size={36} />}
								value={emoji}
							/>
						)
					)
				})}
			</View>
			<DialogButtons
				action='Close'
				cancel={null}
				onAction={onClose}
				onCancel={onClose}
			/>
		</Dialog>
	)
}
