import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Users from 'lucide-react-native/icons/users'
import X from 'lucide-react-native/icons/x'
import { memo } from 'react'

import { Badge } from '@/components/ui/badge/Badge'
import { IconButton } from '@/components/ui/button/IconButton'
import { ListRow } from '@/components/ui/list/ListRow'
import { ProgressBar } from '@/components/ui/progress/ProgressBar'
import type { Tone } from '@/components/ui/text/Text'
import { useAction } from '@/hooks/useAction'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useMenu } from '@/hooks/useMenu'
import { useSession } from '@/hooks/useSession'

import type { DocumentView } from '@/store/documents/document-view'
import { formatDay, plural } from '@/utils/format'

import { DocumentThumbnail } from './DocumentThumbnail'
import { documentMenu } from './document-menu'
import { PROBLEM_WORDS, wordFile, wordUpload } from './document-words'
import type { DocumentActions } from './useDocumentActions'

interface DocumentRowProps {
	document: DocumentView
	/** Set while the list is selecting. */
	checked: boolean | undefined
	current: boolean
	actions: DocumentActions
	onToggle: (id: string) => void
}

function wordStatus(
	document: DocumentView,
	progress: number | undefined
): { text: string; tone?: Tone } {
	const { problem, uploads, failures, current, versions, updated_at } =
		document
	const failure = [...uploads, ...failures].find(item => item.error)
	if (failure?.error) return { text: failure.error, tone: 'danger' }
	if (problem) return { text: PROBLEM_WORDS[problem], tone: 'seal' }
	if (uploads.length) return { text: wordUpload(progress) }
	const what =
		document.own || !current
			? plural(versions.length, 'version')
			: wordFile(current)
	return { text: `${what} · ${formatDay(updated_at)}` }
}

export const DocumentRow = memo(function DocumentRow({
	document,
	checked,
	current,
	actions,
	onToggle
}: DocumentRowProps) {
	const { outbox } = useSession()
	const openMenu = useMenu()
	const [retry] = useAction(outbox.retry)
	const [discard] = useAction(actions.discardUpload)
	const { id, title, holders, isNew } = document
	const upload =
		document.uploads.find(item => item.error) ?? document.uploads[0]
	const progress = useAppSelector(
		state => upload && state.outbox.progress[upload.client_id]
	)
	const status = wordStatus(document, progress)
	const selecting = checked !== undefined

	return (
		<ListRow
			title={title}
			subtitle={status.text}
			subtitleTone={status.tone}
			wrap={status.tone === 'danger'}
			leading={<DocumentThumbnail document={document} />}
			trailing={
				!selecting &&
				(isNew ? (
					<Badge label='New' tone='ok' />
				) : (
					holders.length > 0 && <Badge label='Shared' icon={Users} />
				))
			}
			actions={
				upload &&
				!selecting && (
					<>
						{upload.state === 'failed' && (
							<IconButton
								label='Retry'
								icon={RotateCw}
								tone='link'
								size={18}
								onPress={() => retry(upload.client_id)}
							/>
						)}
						<IconButton
							label='Cancel upload'
							icon={X}
							size={18}
							onPress={() => discard(upload)}
						/>
					</>
				)
			}
			checked={checked}
			current={current && !selecting}
			onPress={() => (selecting ? onToggle(id) : actions.open(document))}
			onMenu={
				selecting
					? undefined
					: event =>
							openMenu(
								{
									title,
									items: documentMenu(actions, document, {
										onSelect: () => onToggle(id)
									})
								},
								event
							)
			}
		>
			{progress !== undefined && (
				<ProgressBar
					label='Uploading'
					value={progress}
					className='mt-1'
				/>
			)}
		</ListRow>
	)
})
