import Combine from 'lucide-react-native/icons/combine'
import Copy from 'lucide-react-native/icons/copy'
import Download from 'lucide-react-native/icons/download'
import ListX from 'lucide-react-native/icons/list-x'
import Share2 from 'lucide-react-native/icons/share-2'
import Trash2 from 'lucide-react-native/icons/trash-2'

import { SelectionToolbar } from '@/components/ui/toolbar/SelectionToolbar'
import { ToolButton } from '@/components/ui/toolbar/ToolButton'
import { useAction } from '@/hooks/useAction'

import { PDF_TYPE } from '@/libs/file-type'
import type { DocumentView } from '@/store/documents/document-view'

import { useDocumentActions } from './useDocumentActions'

interface DocumentToolbarProps {
	documents: DocumentView[]
	own: boolean
	onDone: () => void
}

export function DocumentToolbar({
	documents,
	own,
	onDone
}: DocumentToolbarProps) {
	const actions = useDocumentActions()
	const [run] = useAction(
		async (
			action: (chosen: DocumentView[]) => boolean | Promise<boolean>
		) => {
			if (await action(documents)) onDone()
		}
	)
	const canRead =
		documents.length > 0 &&
		documents.every(document => document.canDownload)
	const canCombine =
		canRead &&
		documents.length > 1 &&
		documents.every(({ current }) => current?.type === PDF_TYPE)

	return (
		<SelectionToolbar onCancel={onDone}>
			{own ? (
				<ToolButton
					label='Share'
					icon={Share2}
					tone='link'
					disabled={!canRead}
					onPress={() => run(actions.share)}
				/>
			) : (
				<ToolButton
					label='Save a copy'
					icon={Copy}
					disabled={!canRead}
					onPress={() => run(actions.copy)}
				/>
			)}
			<ToolButton
				label='Export'
				icon={Download}
				disabled={!canRead}
				onPress={() => run(actions.exportFiles)}
			/>
			<ToolButton
				label='Combine'
				icon={Combine}
				disabled={!canCombine}
				onPress={() => run(actions.combine)}
			/>
			<ToolButton
				label={own ? 'Delete' : 'Remove'}
				icon={own ? Trash2 : ListX}
				tone='danger'
				disabled={documents.length === 0}
				onPress={() => run(actions.remove)}
			/>
		</SelectionToolbar>
	)
}
