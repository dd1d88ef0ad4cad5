import X from 'lucide-react-native/icons/x'

import { IconButton } from '@/components/ui/button/IconButton'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import type { KeyedPerson } from '@/libs/e2ee/trust'

import { Fingerprint } from '../fingerprint/Fingerprint'

/** Shows the fingerprint of whoever was just added. */
export function NewContact({
	person,
	onDismiss
}: {
	person: KeyedPerson
	onDismiss: () => void
}) {
	const { open } = useAppNavigation()
	return (
		<Card>
			<ListRow
				title='Contact added'
				subtitle={`Compare this fingerprint with ${person.display_name} to be sure that it is them.`}
				wrap
				actions={
					<IconButton
						label='Dismiss'
						icon={X}
						size={18}
						onPress={onDismiss}
					/>
				}
				onPress={() => open('Fingerprint', { id: person.id })}
			/>
			<Fingerprint of={person} />
		</Card>
	)
}
