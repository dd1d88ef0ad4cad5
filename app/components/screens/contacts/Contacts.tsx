import ContactIcon from 'lucide-react-native/icons/contact'
import SearchX from 'lucide-react-native/icons/search-x'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { View } from 'react-native'

import { COLUMN } from '@/components/layout/FormScreen'
import { Screen } from '@/components/layout/Screen'
import { Header } from '@/components/layout/header/Header'
import { Button } from '@/components/ui/button/Button'
import { SearchField } from '@/components/ui/field/SearchField'
import { CardItem } from '@/components/ui/list/CardItem'
import { LongList } from '@/components/ui/list/LongList'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { Skeleton } from '@/components/ui/state/Skeleton'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useIsWide } from '@/hooks/useIsWide'

import { selectContacts } from '@/store/contacts/contacts.selectors'
import { cn } from '@/utils/cn'
import { matcherFor } from '@/utils/matcher'

import { ContactRow } from './ContactRow'
import { NewContact } from './NewContact'
import { useAddContact } from './useAddContact'

function NoContacts({ isSearch }: { isSearch: boolean }) {
	const settled = useAppSelector(state => state.sync.settled)
	if (isSearch)
		return (
			<EmptyState
				icon={SearchX}
				title='Nobody matches'
				message='Try another name, or add them by e-mail.'
			/>
		)
	if (!settled)
		return (
			<View className={COLUMN}>
				<Skeleton round />
			</View>
		)
	return (
		<EmptyState
			icon={ContactIcon}
			title='No contacts yet'
			message='Add someone by their e-mail address to write to them and share documents.'
		/>
	)
}

export function Contacts() {
	const { show } = useAppNavigation()
	const isWide = useIsWide()
	const contacts = useAppSelector(selectContacts)
	const [query, setQuery] = useState('')
	const [addedId, setAddedId] = useState<string | null>(null)
	const addContact = useAddContact(({ id }) => {
		setAddedId(id)
		setQuery('')
	})
	const added = contacts.find(
		({ id, verified }) => id === addedId && !verified
	)
	const matches = matcherFor(query)
	const found = contacts.filter(({ display_name, email }) =>
		matches(`${display_name} ${email}`)
	)

	return (
		<Screen>
			<Header title='Contacts' />
			<LongList
				data={found}
				keyExtractor={contact => contact.id}
				ListHeaderComponent={
					<View
						className={cn(COLUMN, 'gap-3 pb-3', isWide && 'pt-6')}
					>
						{(contacts.length > 0 || query !== '') && (
							<SearchField
								label='Search contacts'
								value={query}
								onChangeText={setQuery}
							/>
						)}
						<View className='flex-row gap-3'>
							<Button
								label='Add contact'
								icon={UserPlus}
								className='flex-1 px-2'
								onPress={addContact}
							/>
							<Button
								label='New group'
								icon={Users}
								variant='quiet'
								className='flex-1 px-2'
								onPress={() => show('Messages', 'NewGroup')}
							/>
						</View>
						{added && (
							<NewContact
								person={added}
								onDismiss={() => setAddedId(null)}
							/>
						)}
					</View>
				}
				ListEmptyComponent={<NoContacts isSearch={query !== ''} />}
				ListFooterComponent={<View className='h-4' />}
				renderItem={({ item, index }) => (
					<View className={COLUMN}>
						<CardItem
							first={index === 0}
							last={index === found.length - 1}
						>
							<ContactRow contact={item} />
						</CardItem>
					</View>
				)}
			/>
		</Screen>
	)
}
