import { draftKey } from '@/services/scan/draft-key'

import { useAppNavigation } from './useAppNavigation'
import { useSession } from './useSession'

/** Opens New PDF on the spot. Resolves to the new document's id, or to null if the user leaves. */
export function useScanDocument() {
	const { scan } = useSession()
	const { open } = useAppNavigation()

	return ({ purpose, title }: { purpose: string; title?: string }) => {
		const saved = scan.expect(draftKey({ purpose }), title)
		open('NewPdf', { purpose })
		return saved
	}
}
