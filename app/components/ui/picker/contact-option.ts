import type { Contact } from '@/store/contacts/contacts.selectors'

import type { PersonOption } from './picker.interface'

function wordTrust({ changed, verified }: Contact) {
	if (changed) return { detail: 'Fingerprint changed', tone: 'seal' } as const
	if (verified) return { detail: 'Verified', tone: 'ok' } as const
	return { detail: 'Not verified yet', tone: 'soft' } as const
}

export const contactOption = (contact: Contact): PersonOption => ({
	id: contact.id,
	name: contact.display_name,
	email: contact.email,
	disabled: contact.changed,
	...wordTrust(contact)
})
