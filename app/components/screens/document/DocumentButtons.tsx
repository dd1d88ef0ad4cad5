import type { LucideIcon } from 'lucide-react-native'
import Copy from 'lucide-react-native/icons/copy'
import Download from 'lucide-react-native/icons/download'
import FilePlus from 'lucide-react-native/icons/file-plus'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Share2 from 'lucide-react-native/icons/share-2'
import Upload from 'lucide-react-native/icons/upload'
import type { GestureResponderEvent } from 'react-native'

import { Button } from '@/components/ui/button/Button'
import type { MenuData } from '@/components/ui/menu/menu.interface'
import { ToolButton } from '@/components/ui/toolbar/ToolButton'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useMenu } from '@/hooks/useMenu'
import { useSession } from '@/hooks/useSession'

import { PDF_TYPE } from '@/libs/file-type'
import type { DocumentView } from '@/store/documents/document-view'

import { useDocumentActions } from '../documents/useDocumentActions'
import { useImportReport } from '../documents/useImportReport'

interface DocumentButtonsProps {
	document: DocumentView
	versionId: string | undefined
	inHeader: boolean
}

interface Action {
	label: string
	icon: LucideIcon
	main?: boolean
	disabled?: boolean
	onPress: (event: GestureResponderEvent) => void
}

export function DocumentButtons({
	document,
	versionId,
	inHeader
}: DocumentButtonsProps) {
	const { imports } = useSession()
	const { open } = useAppNavigation()
	const openMenu = useMenu()
	const actions = useDocumentActions()
	const report = useImportReport()
	const [exportFile] = useAction(() =>
		actions.exportFiles([document], { versionId })
	)
	const [copy] = useAction(() => actions.copy([document]))
	const { id: documentId, own, canDownload, current } = document

	const newVersion: MenuData = {
		title: 'Add version',
		items: [
			{
				label: 'Import',
				icon: Upload,
				onPress: async () =>
					report(await imports.pickVersion(documentId))
			},
			{
				label: 'New PDF',
				icon: ScanLine,
				onPress: () => open('NewPdf', { documentId, mode: 'replace' })
			},
			current?.type === PDF_TYPE && {
				label: 'Append scanned pages',
				icon: FilePlus,
				onPress: () => open('NewPdf', { documentId, mode: 'append' })
			}
		]
	}
	const exporting = {
		label: 'Export',
		icon: Download,
		disabled: !canDownload,
		onPress: exportFile
	}
	const buttons: Action[] = own
		? [
				{
					label: 'Add version',
					icon: FilePlus,
					onPress: event => openMenu(newVersion, event)
				},
				exporting,
				{
					label: 'Share',
					icon: Share2,
					main: true,
					onPress: () => actions.share([document])
				}
			]
		: [
				{
					label: 'Save a copy',
					icon: Copy,
					disabled: !canDownload,
					onPress: copy
				},
				exporting
			]

	return buttons.map(({ main, ...button }) =>
		inHeader ? (
			<Button
				key={button.label}
				compact
				variant={main ? 'primary' : 'quiet'}
				{...button}
			/>
		) : (
			<ToolButton
				key={button.label}
				tone={main ? 'link' : 'soft'}
				{...button}
			/>
		)
	)
}
