import { useState } from 'react'
import { ScrollView } from 'react-native'

import { Dialog } from '@/components/ui/dialog/Dialog'
import { DialogButtons } from '@/components/ui/dialog/DialogButtons'
import { PeoplePicker } from '@/components/ui/picker/PeoplePicker'
import { contactOption } from '@/components/ui/picker/contact-option'
import { toast } from '@/components/ui/toast/toast'
import { useAction } from '@/hooks/useAction'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { selectContacts } from '@/store/contacts/contacts.selectors'
import { selectThreads } from '@/store/threads/threads.selectors'
import { plural } from '@/utils/format'

export function ForwardDialog({
	onClose
}: {
	onClose: (threadIds?: string[]) => void
}) {
	const { threads } = useSession()
	const [selected, setSelected] = useState<string[]>([])
	const contacts = useAppSelector(selectContacts)
	const groups = useAppSelector(selectThreads).filter(
		({ peer, canSend, requester }) => !peer && canSend && !requester
	)
	const options = [
		...groups.map(({ id, title, members }) => ({
			id,
			name: title,
			detail: plural(members.length, 'member')
		})),
		...contacts.map(contactOption)
	]

	const [forward, busy] = useAction(async () => {
		if (selected.length === 0)
			return toast.error('Choose a contact or a group first.')
		const threadOf = async (id: string) => {
			const contact = contacts.find(person => person.id === id)
			return contact ? threads.directWith(contact) : id
		}
		onClose(await Promise.all(selected.map(threadOf)))
	})

	return (
		<Dialog
			title='Forward to'
			message={options.length === 0 ? 'Add a contact first.' : undefined}
			onClose={() => onClose()}
		>
			<ScrollView
				nestedScrollEnabled
				keyboardShouldPersistTaps='handled'
				className='-mx-2 max-h-80'
			>
				<PeoplePicker
					options={options}
					selected={selected}
					onChange={setSelected}
				/>
			</ScrollView>
			<DialogButtons
				action='Forward'
				busy={busy}
				onAction={forward}
				onCancel={() => onClose()}
			/>
		</Dialog>
	)
}
