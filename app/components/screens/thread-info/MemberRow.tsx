import UserMinus from 'lucide-react-native/icons/user-minus'

import { Avatar } from '@/components/ui/avatar/Avatar'
import { Badge } from '@/components/ui/badge/Badge'
import { IconButton } from '@/components/ui/button/IconButton'
import { VerifiedMark } from '@/components/ui/icon/VerifiedMark'
import { ListRow } from '@/components/ui/list/ListRow'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useDialogs } from '@/hooks/useDialogs'
import { useSession } from '@/hooks/useSession'

import type { KeyedPerson } from '@/libs/e2ee/trust'
import { selectPins } from '@/store/contacts/contacts.selectors'
import type { ThreadView } from '@/store/threads/threads.selectors'

export function MemberRow({
	thread,
	member
}: {
	thread: ThreadView
	member: KeyedPerson
}) {
	const { id, display_name: name, email } = member
	const { me, threads } = useSession()
	const { open } = useAppNavigation()
	const { confirm } = useDialogs()
	const isVerified = useAppSelector(state => selectPins(state)[id]?.verified)
	const isChanged = thread.changedKeys.some(person => person.id === id)
	const isMe = id === me.id

	const [remove] = useAction(async () => {
		const isSure = await confirm({
			title: `Remove ${name}?`,
			message:
				'They cannot read new messages, and lose the documents that were shared through this group.',
			action: 'Remove',
			danger: true
		})
		if (isSure) await threads.removeMember(thread.id, id)
	})

	return (
		<ListRow
			title={isMe ? 'You' : name}
			mark={isVerified && !isChanged && !isMe && <VerifiedMark />}
			subtitle={isChanged ? 'Fingerprint changed' : email}
			subtitleTone={isChanged ? 'seal' : 'soft'}
			leading={<Avatar name={name} />}
			trailing={id === thread.members[0]?.id && <Badge label='Owner' />}
			onPress={isMe ? undefined : () => open('Fingerprint', { id })}
			actions={
				thread.isOwner &&
				!isMe && (
					<IconButton
						label={`Remove ${name}`}
						icon={UserMinus}
						size={20}
						onPress={() => remove()}
					/>
				)
			}
		/>
	)
}
