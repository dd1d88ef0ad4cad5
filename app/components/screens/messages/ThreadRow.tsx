import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Info from 'lucide-react-native/icons/info'
import { memo } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/avatar/Avatar'
import { CountBadge } from '@/components/ui/badge/CountBadge'
import { Icon } from '@/components/ui/icon/Icon'
import { VerifiedMark } from '@/components/ui/icon/VerifiedMark'
import { ListRow } from '@/components/ui/list/ListRow'
import { Text } from '@/components/ui/text/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useMenu } from '@/hooks/useMenu'
import { useOpenId } from '@/hooks/useOpenId'
import { useSession } from '@/hooks/useSession'

import { previewOf } from '@/libs/messages/entries'
import type { InboxItem } from '@/store/threads/inbox.selectors'
import { selectName } from '@/store/threads/threads.selectors'
import { formatRecent, plural } from '@/utils/format'

import { shortName } from './short-name'

function usePreview({ thread, message, draft }: InboxItem) {
	const sender = useAppSelector(state =>
		selectName(state, message?.sender_id)
	)
	const { me } = useSession()
	if (draft) return { label: 'Draft', tone: 'seal', text: draft } as const
	const text = message
		? previewOf(message.body)
		: plural(thread.members.length, 'member')
	if (message?.queued?.state === 'failed')
		return { label: 'Not sent', tone: 'danger', text } as const
	if (thread.requester)
		return { label: 'Request', tone: 'link', text } as const
	const isNamed =
		message &&
		message.body.type !== 'absent' &&
		(!thread.peer || message.sender_id === me.id)
	return {
		label: isNamed ? shortName(sender) : '',
		tone: 'soft',
		text
	} as const
}

export const ThreadRow = memo(function ThreadRow(item: InboxItem) {
	const { id, title, unread, muted, verified } = item.thread
	const { threads } = useSession()
	const { open } = useAppNavigation()
	const openMenu = useMenu()
	const { label, tone, text } = usePreview(item)
	const items = [
		unread > 0 && {
			label: 'Mark as read',
			icon: CheckCheck,
			onPress: () => threads.markRead(id)
		},
		item.thread.active &&
			!item.thread.planned && {
				label: muted ? 'Unmute' : 'Mute',
				icon: muted ? Bell : BellOff,
				onPress: () => threads.mute(id, !muted)
			},
		{ label: 'Info', icon: Info, onPress: () => open('ThreadInfo', { id }) }
	]

	return (
		<ListRow
			title={title}
			mark={verified && <VerifiedMark />}
			leading={<Avatar name={title} size={46} />}
			current={useOpenId('Thread') === id}
			onPress={() => open('Thread', { id })}
			onMenu={event => openMenu({ title, items }, event)}
			subtitle={
				<>
					{label !== '' && (
						<Text
							variant='caption'
							tone={tone}
						>{`${label}: `}</Text>
					)}
					{text}
				</>
			}
			trailing={
				<View className='items-end gap-0.5'>
					<Text variant='caption' tone='soft'>
						{formatRecent(item.at)}
					</Text>
					<View className='min-h-[18px] flex-row items-center gap-1.5'>
						{muted && (
							<View accessible role='img' aria-label='Muted'>
								<Icon icon={BellOff} size={14} />
							</View>
						)}
						<CountBadge count={unread} muted={muted} />
					</View>
				</View>
			}
		/>
	)
})
