import Ellipsis from 'lucide-react-native/icons/ellipsis'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import UserX from 'lucide-react-native/icons/user-x'

import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Avatar } from '@/components/ui/avatar/Avatar'
import { IconButton } from '@/components/ui/button/IconButton'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { LoadingState } from '@/components/ui/state/LoadingState'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.interface'

import type { KeyedPerson } from '@/libs/e2ee/trust'
import { selectRelations } from '@/store/contacts/contacts.selectors'

import { Comparison } from '../fingerprint/Comparison'
import { useContactActions } from './useContactActions'

function KnownPerson({ person }: { person: KeyedPerson }) {
	const { message, showMenu } = useContactActions(person)
	return (
		<FormScreen
			header={
				<Header
					title={person.display_name}
					subtitle={person.email}
					leading={<Avatar name={person.display_name} size={36} />}
				>
					<IconButton
						label='Message'
						icon={MessageCircle}
						variant='link'
						onPress={message}
					/>
					<IconButton
						label='More'
						icon={Ellipsis}
						onPress={showMenu}
					/>
				</Header>
			}
		>
			<Comparison person={person} />
		</FormScreen>
	)
}

export function Contact({ route }: ScreenProps<'Fingerprint'>) {
	const { id } = route.params
	const { me } = useSession()
	const settled = useAppSelector(state => state.sync.settled)
	const person = useAppSelector(state => {
		const relation = selectRelations(state)[id]
		return relation && relation.kind !== 'none'
			? relation.person
			: state.pins.list[id]
	})

	if (person && id !== me.id) return <KnownPerson person={person} />
	return (
		<FormScreen header={<Header title='Contact' />}>
			{settled ? (
				<EmptyState
					icon={UserX}
					title='Not one of your contacts'
					message='Add them in Contacts by their e-mail address.'
				/>
			) : (
				<LoadingState />
			)}
		</FormScreen>
	)
}
