import UserPlus from 'lucide-react-native/icons/user-plus'

import { Button } from '@/components/ui/button/Button'
import { Section } from '@/components/ui/list/Section'
import { PeoplePicker } from '@/components/ui/picker/PeoplePicker'
import type { PersonOption } from '@/components/ui/picker/picker.interface'

import { cn } from '@/utils/cn'

import { useAddContact } from '../contacts/useAddContact'

interface RecipientsProps {
	options: PersonOption[]
	selected: string[]
	onChange: (selected: string[]) => void
}

export function Recipients({ options, selected, onChange }: RecipientsProps) {
	const addContact = useAddContact(({ id }) =>
		onChange([...new Set([...selected, id])])
	)
	return (
		<Section title='To'>
			{options.length > 0 && (
				<PeoplePicker
					options={options}
					selected={selected}
					onChange={onChange}
				/>
			)}
			<Button
				label='Add contact'
				icon={UserPlus}
				variant={options.length ? 'link' : 'quiet'}
				compact
				className={cn(options.length > 0 && '-mb-3 -mt-1 self-start')}
				onPress={addContact}
			/>
		</Section>
	)
}
