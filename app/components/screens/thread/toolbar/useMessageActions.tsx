import { toast } from '@/components/ui/toast/toast'
import { useDialogs } from '@/hooks/useDialogs'
import { useOverlay } from '@/hooks/useOverlay'
import { useSession } from '@/hooks/useSession'

import { previewOf } from '@/libs/messages/entries'
import type { ShownMessage } from '@/store/threads/messages.selectors'
import { selectName } from '@/store/threads/threads.selectors'
import { formatDate, formatTime, plural } from '@/utils/format'

import { useThreadControls } from '../thread.context'
import { ForwardDialog } from './ForwardDialog'

/** What can be done with one message or with several. Each resolves to whether it was done. */
export function useMessageActions() {
	const { id } = useThreadControls()
	const { platform, store, threads } = useSession()
	const { confirm } = useDialogs()
	const present = useOverlay()

	const signed = ({ sender_id, created_at, body }: ShownMessage) =>
		`${selectName(store.getState(), sender_id)}, ${formatDate(created_at)} ${formatTime(created_at)}\n${previewOf(body)}`

	return {
		async copy(messages: ShownMessage[]) {
			const texts = messages.map(message =>
				messages.length > 1 ? signed(message) : previewOf(message.body)
			)
			await platform.clipboard.copy(texts.join('\n\n'))
			toast.show('Copied')
			return true
		},

		async forward(messages: ShownMessage[]) {
			const threadIds = await present<string[]>(close => (
				<ForwardDialog onClose={close} />
			))
			if (!threadIds) return false
			await threads.forward(threadIds, messages)
			toast.show(
				`Forwarding to ${plural(threadIds.length, 'conversation')}`
			)
			return true
		},

		async remove(messages: ShownMessage[]) {
			const hasShare = messages.some(({ body }) => body.type === 'share')
			const isSure = await confirm({
				title: `Delete ${plural(messages.length, 'message')} for everyone?`,
				message: `This cannot be undone.${hasShare ? ' Documents stay shared until you revoke them.' : ''}`,
				action: 'Delete',
				danger: true
			})
			if (isSure) await threads.deleteForEveryone(id, messages)
			return isSure
		}
	}
}
