import Ban from 'lucide-react-native/icons/ban'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Avatar } from '@/components/ui/avatar/Avatar'
import { Button } from '@/components/ui/button/Button'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { useAction } from '@/hooks/useAction'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { selectBlocked } from '@/store/contacts/contacts.selectors'

export function BlockedPeople() {
	const { contacts } = useSession()
	const blocked = useAppSelector(selectBlocked)
	const [unblock] = useAction(contacts.remove)

	return (
		<FormScreen header={<Header title='Blocked people' />}>
			<Card>
				{blocked.map(person => (
					<ListRow
						key={person.id}
						title={person.display_name}
						subtitle={person.email}
						leading={<Avatar name={person.display_name} />}
						actions={
							<Button
								label='Unblock'
								variant='link'
								onPress={() => unblock(person)}
							/>
						}
					/>
				))}
			</Card>
			{blocked.length === 0 && (
				<EmptyState
					icon={Ban}
					title='Nobody is blocked'
					message='People that you block cannot write to you directly or add you to a group.'
				/>
			)}
		</FormScreen>
	)
}
