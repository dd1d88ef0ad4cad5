import { LIMITS } from '@waxfold/protocol'
import BellOff from 'lucide-react-native/icons/bell-off'
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern'
import Pencil from 'lucide-react-native/icons/pencil'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { View } from 'react-native'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Avatar } from '@/components/ui/avatar/Avatar'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { SwitchRow } from '@/components/ui/switch/SwitchRow'
import { Text } from '@/components/ui/text/Text'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useDialogs } from '@/hooks/useDialogs'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.interface'

import { groupNameSchema } from '@/schemas/message.schema'
import type { ThreadView } from '@/store/threads/threads.selectors'
import { plural } from '@/utils/format'

import { WithThread } from '../messages/WithThread'
import { ThreadDocuments } from '../share/ThreadDocuments'
import { QueuedChanges } from '../thread/QueuedChanges'
import { MemberRow } from './MemberRow'
import { PartingRow } from './PartingRow'

function Info({ thread }: { thread: ThreadView }) {
	const { id, title, peer, members, active, isOwner, verified } = thread
	const { threads } = useSession()
	const { open } = useAppNavigation()
	const { prompt } = useDialogs()
	const [mute] = useAction((muted: boolean) => threads.mute(id, muted))
	const size = plural(members.length, 'member')

	const rename = () =>
		prompt({
			title: 'Rename group',
			label: 'Group name',
			action: 'Rename',
			initial: thread.name,
			schema: groupNameSchema,
			onSubmit: name => name !== thread.name && threads.rename(id, name)
		})

	return (
		<FormScreen
			header={
				<Header title={peer ? 'Conversation info' : 'Group info'} />
			}
		>
			<View className='items-center gap-1 pb-2'>
				<Avatar name={title} size={80} />
				<Text variant='heading' className='mt-2 max-w-full text-center'>
					{title}
				</Text>
				<Text
					variant='caption'
					tone='soft'
					selectable
					className='max-w-full text-center'
				>
					{peer?.email ??
						(active ? size : 'You are no longer a member')}
				</Text>
			</View>
			<QueuedChanges threadId={id} />
			<Card>
				{peer && (
					<ListRow
						title='Fingerprint'
						icon={FingerprintPattern}
						value={verified ? 'Verified' : 'Not verified'}
						chevron
						onPress={() => open('Fingerprint', { id: peer.id })}
					/>
				)}
				{isOwner && (
					<ListRow
						title='Rename'
						icon={Pencil}
						chevron
						onPress={rename}
					/>
				)}
				{active && !thread.planned && (
					<SwitchRow
						title='Mute'
						subtitle='No alerts, badge or e-mail'
						icon={BellOff}
						on={thread.muted}
						onChange={mute}
					/>
				)}
			</Card>
			{active && !peer && (
				<Section title='Members'>
					<Card>
						{isOwner && members.length < LIMITS.groupMembers && (
							<ListRow
								title='Add members'
								icon={UserPlus}
								tone='link'
								onPress={() => open('AddMembers', { id })}
							/>
						)}
						{members.map(member => (
							<MemberRow
								key={member.id}
								thread={thread}
								member={member}
							/>
						))}
					</Card>
				</Section>
			)}
			<ThreadDocuments threadId={id} />
			<Card>
				<PartingRow thread={thread} />
			</Card>
		</FormScreen>
	)
}

export function ThreadInfo({ route }: ScreenProps<'ThreadInfo'>) {
	return (
		<WithThread id={route.params.id}>
			{thread => <Info thread={thread} />}
		</WithThread>
	)
}
