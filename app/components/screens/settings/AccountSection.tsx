import LogOut from 'lucide-react-native/icons/log-out'
import Server from 'lucide-react-native/icons/server'
import Trash from 'lucide-react-native/icons/trash'

import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { Spinner } from '@/components/ui/progress/Spinner'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useDialogs } from '@/hooks/useDialogs'
import { useGate } from '@/hooks/useGate'
import { useServices } from '@/hooks/useServices'
import { useSignOut } from '@/hooks/useSignOut'

import { passwordSchema } from '@/schemas/account.schema'
import { plural } from '@/utils/format'

import { StorageRow } from './StorageRow'

export function AccountSection() {
	const { account } = useServices()
	const { serverUrl } = useGate()
	const { prompt } = useDialogs()
	const unsent = useAppSelector(state => state.outbox.items.length)
	const [signOut, isLeaving] = useSignOut(
		unsent
			? `You will lose ${plural(unsent, 'unsent item')}, and any drafts.`
			: 'Your documents and messages stay on the server. Drafts of messages and PDFs are lost.'
	)

	const deleteAccount = () =>
		prompt({
			title: 'Delete your account?',
			message:
				'Your documents, with all their versions, keys and shares, are deleted for good, and you leave your groups. Messages that you have sent stay with their recipients.',
			label: 'Password',
			kind: 'password',
			action: 'Delete account',
			danger: true,
			schema: passwordSchema,
			onSubmit: account.deleteAccount
		})

	return (
		<Section title='Account'>
			<Card>
				<ListRow
					title='Server'
					subtitle={serverUrl}
					icon={Server}
					wrap
				/>
				<StorageRow />
				<ListRow
					title='Sign out'
					icon={LogOut}
					trailing={isLeaving && <Spinner />}
					onPress={signOut}
				/>
				<ListRow
					title='Delete account'
					icon={Trash}
					tone='danger'
					onPress={deleteAccount}
				/>
			</Card>
		</Section>
	)
}
