import ScanLine from 'lucide-react-native/icons/scan-line'
import Upload from 'lucide-react-native/icons/upload'

import { Button } from '@/components/ui/button/Button'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSession } from '@/hooks/useSession'

import { useImportReport } from './useImportReport'

export function AddButtons({
	className,
	onImported
}: {
	className?: string
	onImported: () => void
}) {
	const { imports } = useSession()
	const { open } = useAppNavigation()
	const report = useImportReport()
	const [pick] = useAction(async () => {
		const imported = await imports.pick()
		if (imported.documentIds.length) onImported()
		await report(imported)
	})

	return (
		<>
			<Button
				label='New PDF'
				icon={ScanLine}
				className={className}
				onPress={() => open('NewPdf')}
			/>
			<Button
				label='Import'
				icon={Upload}
				variant='quiet'
				className={className}
				onPress={pick}
			/>
		</>
	)
}
