import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import MessageCircle from 'lucide-react-native/icons/message-circle'

import { Avatar } from '@/components/ui/avatar/Avatar'
import { IconButton } from '@/components/ui/button/IconButton'
import { VerifiedMark } from '@/components/ui/icon/VerifiedMark'
import { ListRow } from '@/components/ui/list/ListRow'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import type { Contact } from '@/store/contacts/contacts.selectors'

import { useContactActions } from './useContactActions'

export function ContactRow({ contact }: { contact: Contact }) {
	const { open } = useAppNavigation()
	const { message, showMenu } = useContactActions(contact)

	return (
		<ListRow
			title={contact.display_name}
			mark={contact.verified && <VerifiedMark />}
			subtitle={contact.changed ? 'Fingerprint changed' : contact.email}
			subtitleTone={contact.changed ? 'seal' : 'soft'}
			leading={<Avatar name={contact.display_name} />}
			actions={
				<>
					<IconButton
						label='Message'
						icon={MessageCircle}
						variant='link'
						onPress={message}
					/>
					<IconButton
						label='More'
						icon={EllipsisVertical}
						size={18}
						onPress={showMenu}
					/>
				</>
			}
			onPress={() => open('Fingerprint', { id: contact.id })}
			onMenu={showMenu}
		/>
	)
}
