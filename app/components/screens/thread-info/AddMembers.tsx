import { LIMITS, absentFrom } from '@waxfold/protocol'
import { useState } from 'react'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Banner } from '@/components/ui/banner/Banner'
import { Button } from '@/components/ui/button/Button'
import { contactOption } from '@/components/ui/picker/contact-option'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.interface'

import { selectContacts } from '@/store/contacts/contacts.selectors'
import type { ThreadView } from '@/store/threads/threads.selectors'

import { PeopleSection } from '../contacts/PeopleSection'
import { WithThread } from '../messages/WithThread'

function AddMembersForm({ thread }: { thread: ThreadView }) {
	const { threads } = useSession()
	const { back } = useAppNavigation()
	const contacts = absentFrom(thread.members, useAppSelector(selectContacts))
	const [selected, setSelected] = useState<string[]>([])
	const chosen = contacts.filter(({ id }) => selected.includes(id))
	const [add, busy] = useAction(async () => {
		await threads.addMembers(thread.id, chosen)
		back()
	})

	return (
		<FormScreen
			header={
				<Header title='Add members' subtitle={thread.title} closes />
			}
			footer={
				<Button
					label='Add'
					disabled={chosen.length === 0}
					busy={busy}
					onPress={() => add()}
				/>
			}
		>
			<Banner message='New members cannot read earlier messages. To give them an earlier document, share it again.' />
			<PeopleSection
				title='Contacts'
				options={contacts.map(contactOption)}
				selected={selected}
				onChange={setSelected}
				max={LIMITS.groupMembers - thread.members.length}
			/>
		</FormScreen>
	)
}

export function AddMembers({ route }: ScreenProps<'AddMembers'>) {
	return (
		<WithThread id={route.params.id}>
			{thread => <AddMembersForm thread={thread} />}
		</WithThread>
	)
}
