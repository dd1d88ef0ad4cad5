import { emailSchema } from '@waxfold/protocol'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Avatar } from '@/components/ui/avatar/Avatar'
import { SearchField } from '@/components/ui/field/SearchField'
import { VerifiedMark } from '@/components/ui/icon/VerifiedMark'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { Spinner } from '@/components/ui/progress/Spinner'
import { Text } from '@/components/ui/text/Text'
import { toast } from '@/components/ui/toast/toast'
import { useAction } from '@/hooks/useAction'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import type { KeyedPerson } from '@/libs/e2ee/trust'
import { selectContacts } from '@/store/contacts/contacts.selectors'
import { matcherFor } from '@/utils/matcher'

import { useAddContact } from '../contacts/useAddContact'

const MOST_ROWS = 50

export function NewConversation() {
	const session = useSession()
	const { replace } = useAppNavigation()
	const contacts = useAppSelector(selectContacts)
	const [query, setQuery] = useState('')
	const isMatch = matcherFor(query)
	const found = contacts.filter(({ display_name, email }) =>
		isMatch(`${display_name} ${email}`)
	)
	const address = emailSchema.safeParse(query).data

	const openWith = async (person: KeyedPerson) =>
		replace('Thread', { id: await session.threads.directWith(person) })
	const [choose] = useAction(openWith)
	const addContact = useAddContact(openWith)
	const [lookUp, busy] = useAction(async () => {
		const person = await session.contacts.find(query)
		if (!person)
			return toast.error(
				`${address} has no account here. Use “Add contact” to invite them.`
			)
		await session.contacts.add(person)
		await openWith(person)
	})

	return (
		<FormScreen header={<Header title='New conversation' closes />}>
			<SearchField
				label='Name or e-mail'
				inputMode='email'
				value={query}
				onChangeText={setQuery}
				onSubmitEditing={() => address && lookUp()}
			/>
			<Card>
				{address &&
					!contacts.some(({ email }) => email === address) && (
						<ListRow
							title={`Write to ${address}`}
							icon={UserPlus}
							tone='link'
							trailing={busy && <Spinner />}
							onPress={() => lookUp()}
						/>
					)}
				{!query && (
					<ListRow
						title='New group'
						icon={Users}
						chevron
						onPress={() => replace('NewGroup')}
					/>
				)}
				{!query && (
					<ListRow
						title='Add contact'
						icon={UserPlus}
						chevron
						onPress={() => addContact()}
					/>
				)}
			</Card>
			{found.length > 0 ? (
				<Section
					title='Contacts'
					note={
						found.length > MOST_ROWS
							? 'Type a name to find the others.'
							: undefined
					}
				>
					<Card>
						{found.slice(0, MOST_ROWS).map(contact => (
							<ListRow
								key={contact.id}
								title={contact.display_name}
								subtitle={contact.email}
								mark={contact.verified && <VerifiedMark />}
								leading={<Avatar name={contact.display_name} />}
								onPress={() => choose(contact)}
							/>
						))}
					</Card>
				</Section>
			) : (
				!address && (
					<Text
						role='status'
						tone='soft'
						className='px-6 text-center'
					>
						To write to someone new, type their whole e-mail
						address.
					</Text>
				)
			)}
		</FormScreen>
	)
}
