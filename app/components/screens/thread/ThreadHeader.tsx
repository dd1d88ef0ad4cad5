import Info from 'lucide-react-native/icons/info'
import Lock from 'lucide-react-native/icons/lock'
import Search from 'lucide-react-native/icons/search'
import { View } from 'react-native'

import { Header } from '@/components/layout/header/Header'
import { Avatar } from '@/components/ui/avatar/Avatar'
import { IconButton } from '@/components/ui/button/IconButton'
import { Icon } from '@/components/ui/icon/Icon'
import { VerifiedMark } from '@/components/ui/icon/VerifiedMark'
import { Text } from '@/components/ui/text/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'

import { joinNames } from '@/libs/messages/notices'
import type { ThreadView } from '@/store/threads/threads.selectors'
import { plural } from '@/utils/format'

function Status({
	thread: { id, peer, members, active }
}: {
	thread: ThreadView
}) {
	const typing = useAppSelector(state => state.liveThreads.typing[id])
	const typists = members
		.filter(member => typing?.includes(member.id))
		.map(member => member.display_name)

	if (typists.length > 0)
		return (
			<Text variant='caption' tone='link' numberOfLines={1}>
				{peer
					? 'typing…'
					: `${joinNames(typists)} ${typists.length > 1 ? 'are' : 'is'} typing…`}
			</Text>
		)
	return (
		<View className='flex-row items-center gap-1'>
			<Icon icon={Lock} size={12} />
			<Text
				variant='caption'
				tone='soft'
				numberOfLines={1}
				className='shrink'
			>
				{peer || !active
					? 'End-to-end encrypted'
					: plural(members.length, 'member')}
			</Text>
		</View>
	)
}

export function ThreadHeader({
	thread,
	onSearch
}: {
	thread: ThreadView
	onSearch: () => void
}) {
	const { open } = useAppNavigation()
	return (
		<Header
			ruled
			title={thread.title}
			mark={thread.verified && <VerifiedMark />}
			leading={<Avatar name={thread.title} size={36} />}
			subtitle={<Status thread={thread} />}
		>
			<IconButton
				label='Search in conversation'
				icon={Search}
				onPress={onSearch}
			/>
			<IconButton
				label='Info'
				icon={Info}
				onPress={() => open('ThreadInfo', { id: thread.id })}
			/>
		</Header>
	)
}
