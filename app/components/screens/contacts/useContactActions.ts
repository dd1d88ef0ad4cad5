import Ban from 'lucide-react-native/icons/ban'
import UserMinus from 'lucide-react-native/icons/user-minus'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { GestureResponderEvent } from 'react-native'

import { toast } from '@/components/ui/toast/toast'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useDialogs } from '@/hooks/useDialogs'
import { useMenu } from '@/hooks/useMenu'
import { useSession } from '@/hooks/useSession'

import type { KeyedPerson } from '@/libs/e2ee/trust'
import { selectRelations } from '@/store/contacts/contacts.selectors'

export function useContactActions(person: KeyedPerson) {
	const { contacts, threads } = useSession()
	const { show } = useAppNavigation()
	const { confirm } = useDialogs()
	const openMenu = useMenu()
	const kind = useAppSelector(
		state => selectRelations(state)[person.id]?.kind ?? 'none'
	)
	const name = person.display_name

	const [message] = useAction(async () =>
		show('Messages', 'Thread', { id: await threads.directWith(person) })
	)

	async function remove() {
		await contacts.remove(person)
		toast.show(`${name} is no longer a contact`, {
			action: { label: 'Undo', onPress: () => contacts.add(person) }
		})
	}

	async function block() {
		const confirmed = await confirm({
			title: `Block ${name}?`,
			message:
				'They can no longer write to you directly or add you to a group. You can unblock them in Settings.',
			action: 'Block',
			danger: true
		})
		if (confirmed) await contacts.block(person)
	}

	const items = [
		kind === 'none' && {
			label: 'Add contact',
			icon: UserPlus,
			onPress: () => contacts.add(person)
		},
		kind === 'contact' && {
			label: 'Remove contact',
			icon: UserMinus,
			onPress: remove
		},
		kind === 'blocked'
			? {
					label: 'Unblock',
					icon: Ban,
					onPress: () => contacts.remove(person)
				}
			: { label: 'Block', icon: Ban, danger: true, onPress: block }
	]

	return {
		message,
		showMenu: (event: GestureResponderEvent) =>
			openMenu({ title: name, items }, event)
	}
}
