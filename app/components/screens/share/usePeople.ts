import { useAppSelector } from '@/hooks/useAppSelector'

import { selectContacts, selectPins } from '@/store/contacts/contacts.selectors'
import type { Contact } from '@/store/contacts/contacts.selectors'

/** The contacts, after the person that the screen was opened for, who need not be one. */
export function usePeople(firstId?: string): Contact[] {
	const contacts = useAppSelector(selectContacts)
	const pin = useAppSelector(state => selectPins(state)[firstId ?? ''])
	const first =
		contacts.find(({ id }) => id === firstId) ??
		(pin && { ...pin, changed: false })
	return first
		? [first, ...contacts.filter(contact => contact !== first)]
		: contacts
}
