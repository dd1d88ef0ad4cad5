import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Trash from 'lucide-react-native/icons/trash-2'
import { useEffect, useState } from 'react'

import { Header } from '@/components/layout/header/Header'
import { IconButton } from '@/components/ui/button/IconButton'
import { Text } from '@/components/ui/text/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useDialogs } from '@/hooks/useDialogs'
import { useMenu } from '@/hooks/useMenu'
import { useSession } from '@/hooks/useSession'

import { type PdfTarget, draftKey } from '@/services/scan/draft-key'
import { selectDocument } from '@/store/documents/documents.selectors'
import { selectDraft, selectDraftPages } from '@/store/scan/scan.selectors'
import { plural } from '@/utils/format'

function DraftState() {
	const { flush } = useSession()
	const drafts = useAppSelector(state => state.scan)
	const isArriving = useAppSelector(state => state.scanStatus.arriving > 0)
	const [stored, setStored] = useState<typeof drafts | null>(drafts)

	useEffect(() => {
		let newest = true
		flush().then(
			() => newest && setStored(drafts),
			() => newest && setStored(null)
		)
		return () => void (newest = false)
	}, [drafts, flush])

	const isSaved = stored === drafts && !isArriving
	return (
		<Text variant='caption' tone={stored ? 'soft' : 'danger'}>
			{isSaved
				? 'Draft saved'
				: stored
					? 'Saving draft'
					: 'Draft not saved'}
		</Text>
	)
}

export function DraftHeader({ target }: { target: PdfTarget }) {
	const { scan } = useSession()
	const { back } = useAppNavigation()
	const { confirm } = useDialogs()
	const openMenu = useMenu()
	const draft = draftKey(target)
	const { title, page_ids } = useAppSelector(state =>
		selectDraft(state, draft)
	)
	const versionOf = useAppSelector(
		state =>
			target.documentId && selectDocument(state, target.documentId)?.title
	)

	const unchecked = useAppSelector(
		state =>
			selectDraftPages(state, draft).filter(page => page.scan?.unchecked)
				.length
	)
	const summary = [
		page_ids.length > 0 && plural(page_ids.length, 'page'),
		unchecked > 0 && `${unchecked} to check`,
		versionOf
	]

	async function discard() {
		const question = {
			title: 'Discard this draft?',
			message: 'Its pages are deleted from this device.',
			action: 'Discard',
			danger: true
		}
		if (!(await confirm(question))) return
		back()
		await scan.discard(draft)
	}

	const menu = {
		title: 'Draft',
		items: [
			{
				label: 'Discard draft',
				icon: Trash,
				danger: true,
				onPress: discard
			}
		]
	}
	const versionHeading =
		target.mode === 'append' ? 'Add pages' : 'New version'

	return (
		<Header
			title={target.documentId ? versionHeading : 'New PDF'}
			subtitle={summary.filter(Boolean).join(' · ') || undefined}
		>
			{(title !== '' || page_ids.length > 0) && (
				<>
					<DraftState />
					<IconButton
						label='More'
						icon={Ellipsis}
						onPress={event => openMenu(menu, event)}
					/>
				</>
			)}
		</Header>
	)
}
