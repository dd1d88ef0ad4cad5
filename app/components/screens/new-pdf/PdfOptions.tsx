import { LIMITS } from '@waxfold/protocol'
import { shallowEqual } from 'react-redux'

import { Banner } from '@/components/ui/banner/Banner'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useMenu } from '@/hooks/useMenu'
import { useSession } from '@/hooks/useSession'

import type { PaperSize } from '@/libs/pdf/layout'
import type { Quality } from '@/libs/scan/quality'
import { type PdfTarget, draftKey } from '@/services/scan/draft-key'
import { TOO_LARGE } from '@/services/scan/save-pdf.service'
import { selectDocument } from '@/store/documents/documents.selectors'
import { selectDraftBytes } from '@/store/scan/scan.selectors'
import type { RootState } from '@/store/store'
import { formatSize } from '@/utils/format'

const PAPERS: Record<PaperSize, string> = {
	a4: 'A4',
	letter: 'Letter',
	fit: 'Fit to the page'
}
const QUALITIES: Record<Quality, string> = {
	small: 'Small',
	standard: 'Standard',
	high: 'High'
}

const keysOf = <Key extends string>(labels: Record<Key, string>) =>
	Object.keys(labels) as Key[]

function selectSizes(state: RootState, target: PdfTarget) {
	const kept =
		target.documentId && target.mode === 'append'
			? selectDocument(state, target.documentId)?.current?.blob.size
			: 0
	const at = (quality: Quality) =>
		(kept ?? 0) + selectDraftBytes(state, draftKey(target), quality)
	return { small: at('small'), standard: at('standard'), high: at('high') }
}

export function PdfOptions({ target }: { target: PdfTarget }) {
	const { scan } = useSession()
	const openMenu = useMenu()
	const paper = useAppSelector(scan.selectPaper)
	const quality = useAppSelector(state => state.scan.settings.quality)
	const sizes = useAppSelector(
		state => selectSizes(state, target),
		shallowEqual
	)
	const size = sizes[quality]

	const papers = keysOf(PAPERS).map(value => ({
		label: PAPERS[value],
		checked: value === paper,
		onPress: () => scan.configure({ paper: value })
	}))
	const qualities = keysOf(QUALITIES).map(value => ({
		label: QUALITIES[value],
		detail: size ? `About ${formatSize(sizes[value])}` : undefined,
		checked: value === quality,
		onPress: () => scan.configure({ quality: value })
	}))

	return (
		<>
			<Card>
				<ListRow
					title='Page size'
					value={PAPERS[paper]}
					chevron
					onPress={event =>
						openMenu({ title: 'Page size', items: papers }, event)
					}
				/>
				<ListRow
					title='Quality'
					value={
						QUALITIES[quality] +
						(size ? ` · about ${formatSize(size)}` : '')
					}
					chevron
					onPress={event =>
						openMenu({ title: 'Quality', items: qualities }, event)
					}
				/>
			</Card>
			{size > LIMITS.fileBytes && (
				<Banner tone='seal' message={TOO_LARGE} />
			)}
		</>
	)
}
