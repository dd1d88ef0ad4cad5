import FolderOpen from 'lucide-react-native/icons/folder-open'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Upload from 'lucide-react-native/icons/upload'

import type { MenuItem } from '@/components/ui/menu/menu.interface'
import { useOverlay } from '@/hooks/useOverlay'
import { useScanDocument } from '@/hooks/useScanDocument'
import { useSession } from '@/hooks/useSession'

import { useImportReport } from '../documents/useImportReport'
import { DocumentPicker } from './DocumentPicker'

interface Need {
	/** Names the scan's draft. */
	purpose: string
	title?: string
	onChosen: (ids: string[]) => void
}

/** Makes the menu items that supply documents: from the vault, by scan or by import. */
export function useDocumentSources() {
	const { imports } = useSession()
	const present = useOverlay()
	const scanDocument = useScanDocument()
	const report = useImportReport()

	return ({ onChosen, ...scan }: Need): MenuItem[] => {
		const hand = (ids?: string[]) => ids?.length && onChosen(ids)
		return [
			{
				label: 'From my vault',
				icon: FolderOpen,
				onPress: () =>
					present<string[]>(close => (
						<DocumentPicker initial={[]} onClose={close} />
					)).then(hand)
			},
			{
				label: 'Scan',
				icon: ScanLine,
				onPress: () => scanDocument(scan).then(id => id && hand([id]))
			},
			{
				label: 'Import',
				icon: Upload,
				onPress: () => imports.pick().then(report).then(hand)
			}
		]
	}
}
