import type { ReactElement } from 'react'

import type { PdfTarget } from '@/services/scan/draft-key'
import type { DraftPage } from '@/store/scan/scan.interface'

export interface PageListProps {
	pages: DraftPage[]
	target: PdfTarget
	header: ReactElement
	footer: ReactElement
}

export interface PageRowProps {
	page: DraftPage
	index: number
	last: boolean
	target: PdfTarget
}
