import Upload from 'lucide-react-native/icons/upload'
import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'

import { EmptyState } from '@/components/ui/state/EmptyState'
import { toast } from '@/components/ui/toast/toast'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSession } from '@/hooks/useSession'

import type { Imported } from '@/services/documents/imports.service'
import { plural } from '@/utils/format'

import { TaskCards } from './TaskCards'
import { useImportReport } from './useImportReport'

/** Takes dropped and shared-in files, and shows long work, whichever screen is open. */
export function DocumentsCompanion() {
	const { imports, platform } = useSession()
	const { show } = useAppNavigation()
	const report = useImportReport()
	const [hovering, setHovering] = useState(false)

	const onImported = useEffectEvent((imported: Imported) => {
		const [id] = imported.documentIds
		if (id)
			toast.show(
				`Imported ${plural(imported.documentIds.length, 'document')}`,
				{
					action: {
						label: 'Open',
						onPress: () => show('Documents', 'Document', { id })
					}
				}
			)
		void report(imported)
	})
	useEffect(
		() => imports.watchIncoming(imported => onImported(imported)),
		[imports]
	)
	useEffect(() => platform.incomingFiles.onHover(setHovering), [platform])

	return (
		<>
			<TaskCards />
			{hovering && (
				<View
					className='absolute inset-0 bg-canvas/90 p-4'
					style={{ pointerEvents: 'none' }}
				>
					<View className='flex-1 rounded-2xl border-2 border-dashed border-link'>
						<EmptyState
							icon={Upload}
							title='Drop to add'
							message='Files are encrypted on this device.'
						/>
					</View>
				</View>
			)}
		</>
	)
}
