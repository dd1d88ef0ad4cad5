import { useState } from 'react'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Field } from '@/components/ui/field/Field'
import { contactOption } from '@/components/ui/picker/contact-option'
import { useAppForm } from '@/hooks/useAppForm'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.interface'

import { requestFormSchema } from '@/schemas/share-body.schema'

import { PeopleSection } from '../contacts/PeopleSection'
import { SendButton } from '../share/SendButton'
import { usePeople } from '../share/usePeople'

export function NewRequest({ route: { params } }: ScreenProps<'NewRequest'>) {
	const { requests } = useSession()
	const { back } = useAppNavigation()
	const people = usePeople(params?.to)
	const [selected, setSelected] = useState(params?.to ? [params.to] : [])

	const form = useAppForm(
		requestFormSchema,
		{ lines: '', note: '' },
		async ({ lines, note }) => {
			await requests.send(
				people.filter(({ id }) => selected.includes(id)),
				lines,
				note
			)
			back()
		}
	)
	useLeaveGuard(form.formState.isDirty && !form.busy, 'Discard this request?')

	return (
		<FormScreen
			header={<Header closes title='Request documents' />}
			footer={<SendButton form={form} recipients={selected.length} />}
		>
			<Field
				form={form}
				name='lines'
				label='Documents'
				hint='One on each line. They get them as a checklist.'
				placeholder={'Passport\nPayslips'}
				multiline
				style={{ minHeight: 132 }}
			/>
			<PeopleSection
				title='To'
				offersAll
				options={people.map(contactOption)}
				selected={selected}
				onChange={setSelected}
			/>
			<Field
				form={form}
				name='note'
				label='Note'
				placeholder='Optional'
				multiline
			/>
		</FormScreen>
	)
}
