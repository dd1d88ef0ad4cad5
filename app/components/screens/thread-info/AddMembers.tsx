import { LIMITS, absentFrom } from '@waxfold/protocol'
import { useState } from 'react'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Banner } from '@/components/ui/banner/Banner'
import { Button } from '@/components/ui/button/Button'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.interface'

import { selectContacts } from '@/store/contacts/contacts.selectors'
import type { ThreadView } from '@/store/threads/threads.selectors'

import { WithThread } from '../messages/WithThread'
import { ContactChoice } from '../new-thread/ContactChoice'

function AddMembersForm({ thread }: { thread: ThreadView }) {
	const { threads } = useSession()
	const { back } = useAppNavigation()
	const contacts = absentFrom(thread.members, useAppSelector(selectContacts))
	const [selected, setSelected] = useState<string[]>([])
	const [add, busy] = useAction(async () => {
		await threads.addMembers(
			thread.id,
			contacts.filter(({ id }) => selected.includes(id))
		)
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
					disabled={selected.length === 0}
					busy={busy}
					onPress={() => add()}
				/>
			}
		>
			<Banner message='New members cannot read earlier messages.' />
			<ContactChoice
				contacts={contacts}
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
