import { FormScreen } from '@/components/layout/FormScreen'
import { Header } from '@/components/layout/header/Header'
import { Avatar } from '@/components/ui/avatar/Avatar'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { useSession } from '@/hooks/useSession'

import { Fingerprint } from '../fingerprint/Fingerprint'
import { AccountSection } from './AccountSection'
import { MessagesSection } from './MessagesSection'
import { SecuritySection } from './SecuritySection'

export function Settings() {
	const { me } = useSession()
	return (
		<FormScreen header={<Header title='Settings' />} className='gap-5'>
			<Card>
				<ListRow
					title={me.display_name}
					subtitle={me.email}
					wrap
					leading={<Avatar name={me.display_name} size={48} />}
				/>
			</Card>
			<SecuritySection />
			<Section
				title='Your fingerprint'
				note='Your contacts compare it with the one that they see for you.'
			>
				<Card>
					<Fingerprint of={me} />
				</Card>
			</Section>
			<MessagesSection />
			<AccountSection />
		</FormScreen>
	)
}
