import Copy from 'lucide-react-native/icons/copy'
import Forward from 'lucide-react-native/icons/forward'
import Trash2 from 'lucide-react-native/icons/trash-2'

import { SelectionToolbar } from '@/components/ui/toolbar/SelectionToolbar'
import { ToolButton } from '@/components/ui/toolbar/ToolButton'
import { useAction } from '@/hooks/useAction'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { selectMessages } from '@/store/threads/messages.selectors'

import { useThreadControls } from '../thread.context'
import { useMessageActions } from './useMessageActions'

interface MessageToolbarProps {
	selected: string[]
	canSend: boolean
	onDone: () => void
}

export function MessageToolbar({
	selected,
	canSend,
	onDone
}: MessageToolbarProps) {
	const { id } = useThreadControls()
	const { me } = useSession()
	const actions = useMessageActions()
	const messages = useAppSelector(state => selectMessages(state, id)).filter(
		message => selected.includes(message.id)
	)
	const [run] = useAction(async (action: keyof typeof actions) => {
		if (await actions[action](messages)) onDone()
	})

	return (
		<SelectionToolbar onCancel={onDone}>
			<ToolButton label='Copy' icon={Copy} onPress={() => run('copy')} />
			<ToolButton
				label='Forward'
				icon={Forward}
				disabled={messages.some(({ body }) => body.type !== 'text')}
				onPress={() => run('forward')}
			/>
			<ToolButton
				label='Delete'
				icon={Trash2}
				tone='danger'
				disabled={
					!canSend ||
					messages.some(message => message.sender_id !== me.id)
				}
				onPress={() => run('remove')}
			/>
		</SelectionToolbar>
	)
}
