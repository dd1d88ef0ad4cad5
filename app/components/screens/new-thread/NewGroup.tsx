import { LIMITS } from '@waxfold/protocol'
import { useState } from 'react'
import { z } from 'zod'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { SubmitButton } from '@/components/ui/button/SubmitButton'
import { Field } from '@/components/ui/field/Field'
import { contactOption } from '@/components/ui/picker/contact-option'
import { useAppForm } from '@/hooks/useAppForm'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { groupNameSchema } from '@/schemas/message.schema'
import { selectContacts } from '@/store/contacts/contacts.selectors'

import { PeopleSection } from '../contacts/PeopleSection'

const formSchema = z.object({ name: groupNameSchema })

export function NewGroup() {
	const { threads } = useSession()
	const { replace } = useAppNavigation()
	const contacts = useAppSelector(selectContacts)
	const [selected, setSelected] = useState<string[]>([])
	const form = useAppForm(formSchema, { name: '' }, async ({ name }) => {
		// In the order of ticking, which is the order in which ownership passes on.
		const members = selected.flatMap(id =>
			contacts.filter(contact => contact.id === id)
		)
		replace('Thread', {
			id: await threads.createGroup(name, members)
		})
	})

	return (
		<FormScreen
			header={<Header title='New group' closes />}
			footer={<SubmitButton form={form} label='Create group' />}
		>
			<Field form={form} name='name' label='Group name' />
			<PeopleSection
				title={`Members · ${selected.length + 1} of ${LIMITS.groupMembers}, with you`}
				options={contacts.map(contactOption)}
				selected={selected}
				onChange={setSelected}
				max={LIMITS.groupMembers - 1}
			/>
		</FormScreen>
	)
}
