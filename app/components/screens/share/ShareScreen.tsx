import type { Terms } from '@waxfold/protocol'
import { useState } from 'react'
import { z } from 'zod'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Field } from '@/components/ui/field/Field'
import { Card } from '@/components/ui/list/Card'
import { contactOption } from '@/components/ui/picker/contact-option'
import type { PersonOption } from '@/components/ui/picker/picker.interface'
import { SwitchRow } from '@/components/ui/switch/SwitchRow'
import { toast } from '@/components/ui/toast/toast'
import { useAppForm } from '@/hooks/useAppForm'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useDocuments } from '@/hooks/useDocuments'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.interface'

import { noteSchema } from '@/schemas/share-body.schema'
import {
	type ThreadView,
	selectThreads
} from '@/store/threads/threads.selectors'
import { plural } from '@/utils/format'

import { PeopleSection } from '../contacts/PeopleSection'
import { Packet } from './Packet'
import { SendButton } from './SendButton'
import { TermsFields } from './TermsFields'
import { usePeople } from './usePeople'

const formSchema = z.object({ note: noteSchema })

const groupOption = ({
	id,
	title,
	members,
	changedKeys
}: ThreadView): PersonOption => ({
	id,
	name: title,
	...(changedKeys.length
		? { detail: 'A fingerprint changed', tone: 'seal', disabled: true }
		: { detail: `Group · ${plural(members.length, 'member')}` })
})

export function ShareScreen({ route: { params } }: ScreenProps<'Share'>) {
	const { shares } = useSession()
	const { back, show } = useAppNavigation()
	const people = usePeople(params?.to)
	const groups = useAppSelector(selectThreads).filter(
		({ kind, canSend }) => kind === 'group' && canSend
	)
	const online = useAppSelector(state => state.sync.online)
	const [ids, setIds] = useState(params?.documents?.split(',') ?? [])
	const [selected, setSelected] = useState(params?.to ? [params.to] : [])
	const [terms, setTerms] = useState<Terms>({
		permission: 'view',
		expires_at: null
	})
	const [wantsCopies, setWantsCopies] = useState(false)

	const documents = useDocuments(ids)
	const hasOlder = documents.some(({ versions }) => versions.length > 1)
	const currentOnly = wantsCopies && hasOlder
	const options = [
		...people.map(contactOption),
		...groups.map(groupOption)
	].sort((a, b) => Number(b.id === params?.to) - Number(a.id === params?.to))
	const chosen = options.filter(({ id }) => selected.includes(id))

	const form = useAppForm(formSchema, { note: '' }, async ({ note }) => {
		const [id] = await shares.send({
			documentIds: documents.map(document => document.id),
			to: chosen.map(
				option =>
					people.find(person => person.id === option.id) ?? option.id
			),
			terms,
			note,
			currentOnly
		})
		if (!id) return
		back()
		if (params?.to && chosen.length === 1) return
		const whom =
			chosen.length === 1
				? chosen[0]?.name
				: plural(chosen.length, 'recipient')
		toast.show(
			`${online ? 'Sharing' : 'Once you are online, sharing'} with ${whom}`,
			{
				action: {
					label: 'Show',
					onPress: () => show('Messages', 'Thread', { id })
				}
			}
		)
	})
	useLeaveGuard(form.formState.isDirty && !form.busy, 'Discard this share?')

	return (
		<FormScreen
			header={
				<Header
					closes
					title={`Share ${plural(documents.length, 'document')}`}
				/>
			}
			footer={<SendButton form={form} recipients={chosen.length} />}
		>
			<Packet
				documents={documents}
				currentOnly={currentOnly}
				onChange={setIds}
			/>
			<PeopleSection
				title='To'
				options={options}
				selected={selected}
				onChange={setSelected}
			/>
			<TermsFields
				documents={documents}
				terms={terms}
				onChange={setTerms}
			/>
			{hasOlder && (
				<Card>
					<SwitchRow
						title='Only the current version'
						subtitle='A share includes all versions, later ones too. This shares a copy of the current one instead.'
						on={wantsCopies}
						onChange={setWantsCopies}
					/>
				</Card>
			)}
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
