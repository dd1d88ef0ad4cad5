import UserPlus from 'lucide-react-native/icons/user-plus'

import { Button } from '@/components/ui/button/Button'
import { PeoplePicker } from '@/components/ui/picker/PeoplePicker'
import { contactOption } from '@/components/ui/picker/contact-option'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import type { Contact } from '@/store/contacts/contacts.selectors'

interface ContactChoiceProps {
	contacts: Contact[]
	selected: string[]
	onChange: (selected: string[]) => void
	max: number
}

/** Picks people for a group. */
export function ContactChoice({ contacts, ...picker }: ContactChoiceProps) {
	const { open } = useAppNavigation()
	return contacts.length > 0 ? (
		<PeoplePicker options={contacts.map(contactOption)} {...picker} />
	) : (
		<EmptyState
			icon={UserPlus}
			title='Nobody to add'
			message='You can add your contacts to a group.'
		>
			<Button
				label='Add contact'
				variant='quiet'
				onPress={() => open('Contacts')}
			/>
		</EmptyState>
	)
}
