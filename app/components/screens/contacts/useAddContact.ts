import { emailSchema } from '@waxfold/protocol'

import { toast } from '@/components/ui/toast/toast'
import { useAction } from '@/hooks/useAction'
import { useDialogs } from '@/hooks/useDialogs'
import { useSession } from '@/hooks/useSession'

import type { KeyedPerson } from '@/libs/e2ee/trust'

/** Asks for an e-mail address and adds its owner or, if it has no account, offers an invitation. */
export function useAddContact(onAdded: (person: KeyedPerson) => unknown) {
	const { contacts } = useSession()
	const { confirm, prompt } = useDialogs()

	async function offerInvitation(email: string) {
		const confirmed = await confirm({
			title: 'No account yet',
			message: `Nobody on this server has the address ${email}. Invite them by e-mail? They become a contact when they join, and you are told.`,
			action: 'Send invitation'
		})
		if (!confirmed) return
		await contacts.invite(email)
		toast.show('Invitation sent')
	}

	const [addContact] = useAction(async () => {
		let person: KeyedPerson | null = null
		const email = await prompt({
			title: 'Add contact',
			message: 'Enter their exact e-mail address.',
			label: 'E-mail',
			kind: 'email',
			action: 'Add',
			schema: emailSchema,
			async onSubmit(typed) {
				person = await contacts.find(typed)
				if (person) await contacts.add(person)
			}
		})
		if (email) await (person ? onAdded(person) : offerInvitation(email))
	})
	return addContact
}
