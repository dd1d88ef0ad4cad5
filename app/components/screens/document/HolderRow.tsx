import type { Terms } from '@waxfold/protocol'
import Calendar from 'lucide-react-native/icons/calendar'
import Download from 'lucide-react-native/icons/download'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Eye from 'lucide-react-native/icons/eye'
import UserX from 'lucide-react-native/icons/user-x'
import type { GestureResponderEvent } from 'react-native'
import { shallowEqual } from 'react-redux'

import { Avatar } from '@/components/ui/avatar/Avatar'
import { Button } from '@/components/ui/button/Button'
import { IconButton } from '@/components/ui/button/IconButton'
import { ListRow } from '@/components/ui/list/ListRow'
import type { MenuItem } from '@/components/ui/menu/menu.interface'
import { Text } from '@/components/ui/text/Text'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useDialogs } from '@/hooks/useDialogs'
import { useMenu } from '@/hooks/useMenu'
import { useSession } from '@/hooks/useSession'

import { strongest } from '@/libs/e2ee/holders'
import {
	type DocumentView,
	type HolderView,
	pinFor
} from '@/store/documents/document-view'
import { selectThread } from '@/store/threads/threads.selectors'
import { formatDay } from '@/utils/format'

import { wordTerms } from '../documents/document-words'
import { useDocumentActions } from '../documents/useDocumentActions'
import { useEndMenu } from '../share/useEndMenu'

interface HolderRowProps {
	document: DocumentView
	holder: HolderView
	name: string
}

function wordActivity({ downloaded_at, opened_at }: HolderView) {
	if (downloaded_at) return `Downloaded · ${formatDay(downloaded_at)}`
	return opened_at ? `Opened · ${formatDay(opened_at)}` : 'Not opened yet'
}

export function HolderRow({ document, holder, name }: HolderRowProps) {
	const { documents } = useSession()
	const { confirm } = useDialogs()
	const { share } = useDocumentActions()
	const openMenu = useMenu()
	const chooseEnd = useEndMenu()
	const { user_id, shares, revoking } = holder
	const terms = useAppSelector(state =>
		strongest(shares, state.shareClock.now)
	)
	const isSkipped = useAppSelector(
		state => terms !== undefined && !pinFor(state.pins.list, holder)
	)
	const groups = useAppSelector(
		state =>
			holder.thread_ids.flatMap(id => {
				const thread = selectThread(state, id)
				return thread?.kind === 'group' ? thread.title : []
			}),
		shallowEqual
	)

	async function revoke() {
		const agreed = await confirm({
			title: `Revoke “${document.title}” from ${name}?`,
			message:
				'They can no longer open any version. A copy that they have already downloaded cannot be recalled.',
			action: 'Revoke',
			danger: true
		})
		if (agreed) await documents.revoke([document.id], { user_id })
	}

	function changesTo(held: Terms): MenuItem[] {
		const set = (change: Partial<Terms>) =>
			documents.setTerms(document.id, user_id, { ...held, ...change })
		return [
			held.permission === 'view'
				? {
						label: 'Allow download',
						icon: Download,
						onPress: () => set({ permission: 'download' })
					}
				: {
						label: 'Make view only',
						icon: Eye,
						onPress: () => set({ permission: 'view' })
					},
			{
				label: 'Change end date',
				icon: Calendar,
				onPress: () =>
					chooseEnd(held.expires_at, expires_at =>
						set({ expires_at })
					)
			}
		]
	}

	const showOptions = (event: GestureResponderEvent) =>
		openMenu(
			{
				title: name,
				items: [
					...(terms && !isSkipped && !document.problem
						? changesTo(terms)
						: []),
					{
						label: 'Revoke',
						icon: UserX,
						danger: true,
						onPress: revoke
					}
				]
			},
			event
		)

	return (
		<ListRow
			title={name}
			subtitle={terms && wordTerms(terms)}
			wrap
			leading={<Avatar name={name} size={32} />}
			actions={
				!revoking && (
					<IconButton
						label={`Options for ${name}`}
						icon={EllipsisVertical}
						size={18}
						onPress={showOptions}
					/>
				)
			}
		>
			{groups.length > 0 && (
				<Text variant='caption' tone='soft' numberOfLines={2}>
					{groups.length < holder.thread_ids.length
						? 'Direct, and through'
						: 'Through'}{' '}
					{groups.join(', ')}
				</Text>
			)}
			<Text
				variant='caption'
				tone={revoking || isSkipped ? 'seal' : 'soft'}
			>
				{revoking
					? 'Waiting to revoke'
					: isSkipped
						? 'Fingerprint changed'
						: wordActivity(holder)}
			</Text>
			{isSkipped && !revoking && (
				<Button
					label='Share again'
					variant='link'
					className='-ml-2 self-start'
					onPress={() => share([document], user_id)}
				/>
			)}
		</ListRow>
	)
}
