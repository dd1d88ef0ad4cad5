import Ban from 'lucide-react-native/icons/ban'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash2 from 'lucide-react-native/icons/trash-2'

import { ListRow } from '@/components/ui/list/ListRow'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useDialogs } from '@/hooks/useDialogs'
import { useSession } from '@/hooks/useSession'

import type { ThreadView } from '@/store/threads/threads.selectors'

/** The way out of a thread: block the other person, leave the group, or delete one already left. */
export function PartingRow({ thread }: { thread: ThreadView }) {
	const { id, title, peer, active, blocked, isOwner, members } = thread
	const { contacts, threads } = useSession()
	const { showTab } = useAppNavigation()
	const { confirm } = useDialogs()

	function partingOf() {
		if (peer && blocked)
			return {
				action: 'Unblock',
				icon: Ban,
				message: 'They can write to you again.',
				run: () => contacts.add(peer)
			}
		if (peer)
			return {
				action: 'Block',
				icon: Ban,
				message:
					'They cannot write to you directly or add you to groups.',
				run: () => contacts.block(peer)
			}
		if (!active)
			return {
				action: 'Delete',
				icon: Trash2,
				message:
					'Its messages are deleted from this device, and cannot be fetched again.',
				run: () => threads.forget(id).then(() => showTab('Messages'))
			}
		const heir =
			isOwner && members[1]
				? ` ${members[1].display_name} becomes the owner.`
				: ''
		return {
			action: 'Leave',
			icon: LogOut,
			message: `You get no new messages, and sharing through this group ends for you.${heir}`,
			run: () => threads.leave(id)
		}
	}

	const { action, icon, message, run } = partingOf()
	const [part] = useAction(async () => {
		if (
			await confirm({
				title: `${action} ${title}?`,
				message,
				action,
				danger: !blocked
			})
		)
			await run()
	})

	return (
		<ListRow
			title={peer ? action : `${action} group`}
			icon={icon}
			tone={blocked ? 'link' : 'danger'}
			onPress={() => part()}
		/>
	)
}
