import Copy from 'lucide-react-native/icons/copy'
import Download from 'lucide-react-native/icons/download'
import ListX from 'lucide-react-native/icons/list-x'
import Pencil from 'lucide-react-native/icons/pencil'
import Share2 from 'lucide-react-native/icons/share-2'
import SquareCheck from 'lucide-react-native/icons/square-check'
import Trash2 from 'lucide-react-native/icons/trash-2'

import type { MenuData } from '@/components/ui/menu/menu.interface'

import type { DocumentView } from '@/store/documents/document-view'

import type { DocumentActions } from './useDocumentActions'

export function documentMenu(
	actions: DocumentActions,
	document: DocumentView,
	{ onSelect, versionId }: { onSelect?: () => void; versionId?: string }
): MenuData['items'] {
	const { own, problem, canDownload } = document
	const canChange = own && !problem
	return [
		onSelect && { label: 'Select', icon: SquareCheck, onPress: onSelect },
		canChange && {
			label: 'Share',
			icon: Share2,
			onPress: () => actions.share([document])
		},
		canChange && {
			label: 'Rename',
			icon: Pencil,
			onPress: () => actions.rename(document)
		},
		canDownload && {
			label: 'Export',
			icon: Download,
			onPress: () => actions.exportFiles([document], { versionId })
		},
		canDownload &&
			!own && {
				label: 'Save a copy to my vault',
				icon: Copy,
				onPress: () => actions.copy([document])
			},
		{
			label: own ? 'Delete' : 'Remove from my list',
			icon: own ? Trash2 : ListX,
			danger: true,
			onPress: () => actions.remove([document])
		}
	]
}
