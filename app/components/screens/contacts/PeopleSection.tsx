import UserPlus from 'lucide-react-native/icons/user-plus'
import { View } from 'react-native'

import { Button } from '@/components/ui/button/Button'
import { Section } from '@/components/ui/list/Section'
import { PeoplePicker } from '@/components/ui/picker/PeoplePicker'
import type { PersonOption } from '@/components/ui/picker/picker.interface'

import { cn } from '@/utils/cn'

import { useAddContact } from './useAddContact'

interface PeopleSectionProps {
	title: string
	options: PersonOption[]
	selected: string[]
	onChange: (selected: string[]) => void
	max?: number
	offersAll?: boolean
}

/** Picks people, and adds a missing contact on the spot. */
export function PeopleSection({
	title,
	offersAll,
	...picker
}: PeopleSectionProps) {
	const { options, selected, onChange, max = Infinity } = picker
	const addContact = useAddContact(({ id }) =>
		onChange([...new Set([...selected, id])].slice(0, max))
	)
	const all = options.flatMap(({ id, disabled }) => (disabled ? [] : id))
	const hasAll = all.every(id => selected.includes(id))

	return (
		<Section title={title}>
			{options.length > 0 && <PeoplePicker {...picker} />}
			<View
				className={cn(
					options.length > 0 && '-mb-3 -mt-1 flex-row justify-between'
				)}
			>
				<Button
					label='Add contact'
					icon={UserPlus}
					variant={options.length ? 'link' : 'quiet'}
					compact
					onPress={addContact}
				/>
				{offersAll && all.length > 1 && (
					<Button
						label={hasAll ? 'Select none' : 'Select all'}
						variant='link'
						onPress={() => onChange(hasAll ? [] : all)}
					/>
				)}
			</View>
		</Section>
	)
}
