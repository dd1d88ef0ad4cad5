import { useState } from 'react'
import { View } from 'react-native'

import { matcherFor } from '@/utils/matcher'

import { Avatar } from '../avatar/Avatar'
import { Button } from '../button/Button'
import { SearchField } from '../field/SearchField'
import { Card } from '../list/Card'
import { ListRow } from '../list/ListRow'
import { Text } from '../text/Text'
import type { PersonOption } from './picker.interface'

const SEARCH_FROM = 6
const PAGE = 20

interface PeoplePickerProps {
	options: readonly PersonOption[]
	selected: readonly string[]
	onChange: (selected: string[]) => void
	max?: number
}

export function PeoplePicker({
	options,
	selected,
	onChange,
	max = Infinity
}: PeoplePickerProps) {
	const [query, setQuery] = useState('')
	const [limit, setLimit] = useState(PAGE)
	const matches = matcherFor(query)
	const found = options.filter(({ name, email = '' }) =>
		matches(`${name} ${email}`)
	)
	// Whoever is ticked stays in sight, however far down the list they are.
	const shown = found.filter(
		({ id }, index) => index < limit || selected.includes(id)
	)

	function detailOf({ id, name, email, detail }: PersonOption) {
		const hasNamesake = options.some(
			other => other.name === name && other.id !== id
		)
		return email && hasNamesake ? `${email} · ${detail}` : detail
	}

	return (
		<View className='gap-3'>
			{options.length >= SEARCH_FROM && (
				<SearchField
					label='Search by name'
					value={query}
					onChangeText={setQuery}
				/>
			)}
			<Card>
				{shown.map(option => {
					const { id, name, tone, disabled } = option
					const checked = selected.includes(id)
					return (
						<ListRow
							key={id}
							title={name}
							subtitle={detailOf(option)}
							subtitleTone={tone}
							leading={<Avatar name={name} />}
							checked={checked}
							disabled={
								!checked && (disabled || selected.length >= max)
							}
							onPress={() =>
								onChange(
									checked
										? selected.filter(other => other !== id)
										: [...selected, id]
								)
							}
						/>
					)
				})}
			</Card>
			{shown.length < found.length && (
				<Button
					label='Show more'
					variant='link'
					onPress={() => setLimit(limit + PAGE)}
				/>
			)}
			{query !== '' && found.length === 0 && (
				<Text role='status' tone='soft' className='text-center'>
					Nobody matches. Try another name.
				</Text>
			)}
		</View>
	)
}
