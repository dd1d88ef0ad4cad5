import UserPlus from 'lucide-react-native/icons/user-plus'

import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { PeoplePicker } from '@/components/ui/picker/PeoplePicker'
import type { PersonOption } from '@/components/ui/picker/picker.interface'
import { useAppNavigation } from '@/hooks/useAppNavigation'

interface RecipientsProps {
	options: PersonOption[]
	selected: string[]
	onChange: (selected: string[]) => void
}

export function Recipients(picker: RecipientsProps) {
	const { open } = useAppNavigation()
	return (
		<Section title='To'>
			{picker.options.length > 0 ? (
				<PeoplePicker {...picker} />
			) : (
				<Card>
					<ListRow
						title='Add contact'
						subtitle='You have no contacts yet'
						icon={UserPlus}
						tone='link'
						chevron
						onPress={() => open('Contacts')}
					/>
				</Card>
			)}
		</Section>
	)
}
