import CircleCheck from 'lucide-react-native/icons/circle-check'
import Copy from 'lucide-react-native/icons/copy'
import Forward from 'lucide-react-native/icons/forward'
import Info from 'lucide-react-native/icons/info'
import Pencil from 'lucide-react-native/icons/pencil'
import Pin from 'lucide-react-native/icons/pin'
import PinOff from 'lucide-react-native/icons/pin-off'
import Reply from 'lucide-react-native/icons/reply'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { GestureResponderEvent } from 'react-native'

import type { MenuData } from '@/components/ui/menu/menu.interface'
import { useMenu } from '@/hooks/useMenu'
import { useOverlay } from '@/hooks/useOverlay'
import { useSession } from '@/hooks/useSession'

import { reactionOf } from '@/libs/messages/entries'
import type { ShownMessage } from '@/store/threads/messages.selectors'

import { useThreadControls } from '../thread.context'
import { MessageDetails } from './MessageDetails'
import { ReactionPicker } from './ReactionPicker'
import { useMessageActions } from './useMessageActions'

export function useMessageMenu(message: ShownMessage, canWrite: boolean) {
	const { id, reply, edit, toggleSelected } = useThreadControls()
	const { me, outbox, threads } = useSession()
	const actions = useMessageActions()
	const openMenu = useMenu()
	const present = useOverlay()
	const { pinned, queued, client_id } = message
	const isText = message.body.type === 'text'
	const canChange = canWrite && message.sender_id === me.id

	const copy = isText && {
		label: 'Copy',
		icon: Copy,
		onPress: () => actions.copy([message])
	}
	const unsent: MenuData = {
		title: 'Message',
		items: [
			copy,
			{
				label: 'Discard',
				icon: Trash2,
				danger: true,
				onPress: () => outbox.discard(client_id)
			}
		]
	}
	const sent: MenuData = {
		title: 'Message',
		header: choose =>
			canWrite && (
				<ReactionPicker
					chosen={reactionOf(message, me.id)}
					onChoose={emoji =>
						choose(() => threads.react(id, message, emoji))
					}
				/>
			),
		items: [
			canWrite && {
				label: 'Reply',
				icon: Reply,
				onPress: () => reply(message)
			},
			canChange &&
				isText && {
					label: 'Edit',
					icon: Pencil,
					onPress: () => edit(message)
				},
			copy,
			isText && {
				label: 'Forward',
				icon: Forward,
				onPress: () => actions.forward([message])
			},
			canWrite && {
				label: pinned ? 'Unpin' : 'Pin',
				icon: pinned ? PinOff : Pin,
				onPress: () => threads.pin(id, message, !pinned)
			},
			{
				label: 'Select',
				icon: CircleCheck,
				onPress: () => toggleSelected(message)
			},
			{
				label: 'Details',
				icon: Info,
				onPress: () =>
					present(close => (
						<MessageDetails
							threadId={id}
							message={message}
							onClose={() => close()}
						/>
					))
			},
			canChange && {
				label: 'Delete for everyone',
				icon: Trash2,
				danger: true,
				onPress: () => actions.remove([message])
			}
		]
	}

	return (event?: GestureResponderEvent) =>
		openMenu(queued ? unsent : sent, event)
}
