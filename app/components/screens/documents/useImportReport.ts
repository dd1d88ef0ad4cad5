import { useDialogs } from '@/hooks/useDialogs'

import type { Imported } from '@/services/documents/imports.service'

/** Names the refused files, and resolves to the documents that were made. */
export function useImportReport() {
	const { inform } = useDialogs()
	return async ({ documentIds, problems }: Imported) => {
		if (problems.length)
			await inform(
				documentIds.length
					? 'Some files were not imported'
					: 'Not imported',
				problems.join('\n\n')
			)
		return documentIds
	}
}
