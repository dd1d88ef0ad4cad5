import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { View } from 'react-native'

import { CountBadge } from '@/components/ui/badge/CountBadge'
import { Icon } from '@/components/ui/icon/Icon'
import { Text } from '@/components/ui/text/Text'
import { Touchable } from '@/components/ui/touchable/Touchable'
import { arrowKeysAmong } from '@/components/ui/touchable/browser-events'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'

import { selectOwedRequests } from '@/store/documents/requests.selectors'

interface ShelfProps {
	name: string
	count?: number
	counted?: string
	/** Missing for the one that opens a screen. */
	chosen?: boolean
	onPress: () => void
}

function Shelf({ name, count = 0, counted, chosen, onPress }: ShelfProps) {
	const isLink = chosen === undefined
	return (
		<Touchable
			role={isLink ? 'button' : 'radio'}
			aria-label={count ? `${name} · ${count} ${counted}` : name}
			aria-checked={chosen}
			className='min-h-11 flex-row items-center gap-1 rounded-xl bg-raised/0 px-2 web:hover:bg-raised/50'
			onPress={onPress}
		>
			<Text
				variant='label'
				tone={chosen ? 'ink' : 'soft'}
				className='text-[14px]'
			>
				{name}
			</Text>
			<CountBadge count={count} of={counted} />
			{isLink && !count && <Icon icon={ChevronRight} size={16} />}
			{chosen && (
				<View className='absolute inset-x-2 bottom-1 h-0.5 rounded-full bg-link' />
			)}
		</Touchable>
	)
}

interface ShelvesProps {
	showsShared: boolean
	newCount: number
	onChange: (showsShared: boolean) => void
}

export function Shelves({ showsShared, newCount, onChange }: ShelvesProps) {
	const { open } = useAppNavigation()
	const owed = useAppSelector(state => selectOwedRequests(state).length)
	return (
		<View className='-mt-1.5 mb-1.5 flex-row flex-wrap justify-between px-2'>
			<View
				role='radiogroup'
				aria-label='Show'
				className='flex-row'
				{...arrowKeysAmong('radio')}
			>
				<Shelf
					name='Mine'
					chosen={!showsShared}
					onPress={() => onChange(false)}
				/>
				<Shelf
					name='Shared with me'
					count={newCount}
					counted='new'
					chosen={showsShared}
					onPress={() => onChange(true)}
				/>
			</View>
			<Shelf
				name='Requests'
				count={owed}
				counted='to answer'
				onPress={() => open('Requests')}
			/>
		</View>
	)
}
