import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Paperclip from 'lucide-react-native/icons/paperclip'

import { IconButton } from '@/components/ui/button/IconButton'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useMenu } from '@/hooks/useMenu'

import { selectThread } from '@/store/threads/threads.selectors'

import { useDocumentSources } from './useDocumentSources'

export function AttachButton({ threadId }: { threadId: string }) {
	const { open } = useAppNavigation()
	const openMenu = useMenu()
	const sources = useDocumentSources()
	const peerId = useAppSelector(
		state => selectThread(state, threadId)?.peer?.id
	)
	const items = [
		...sources({
			purpose: threadId,
			onChosen: ids =>
				open('Share', { documents: ids.join(), to: peerId ?? threadId })
		}),
		peerId !== undefined && {
			label: 'Request documents',
			icon: ClipboardList,
			onPress: () => open('NewRequest', { to: peerId })
		}
	]

	return (
		<IconButton
			label='Attach document'
			icon={Paperclip}
			onPress={event =>
				openMenu({ title: 'Attach document', items }, event)
			}
		/>
	)
}
