import { View } from 'react-native'

import { Spinner } from '@/components/ui/progress/Spinner'
import { Text } from '@/components/ui/text/Text'

import type { ThreadHistory } from '../useHistory'

export function TimelineLine({
	text,
	ruled
}: {
	text: string
	ruled?: boolean
}) {
	const rule = ruled && <View className='h-px flex-1 bg-line' />
	return (
		<View className='flex-row items-center justify-center gap-3 px-4 pt-2.5'>
			{rule}
			<Text
				variant={ruled ? 'caption' : 'tiny'}
				tone={ruled ? 'link' : 'soft'}
				className='shrink text-center'
			>
				{text}
			</Text>
			{rule}
		</View>
	)
}

/** Always the same height, so that the list does not move when it changes. */
export function ListStart({ history }: { history: ThreadHistory }) {
	return (
		<View className='h-10 justify-end'>
			{history.hasOlder &&
				(history.isOlderInReach ? (
					<Spinner label='Loading older messages' />
				) : (
					<TimelineLine text='Older messages load when you are online' />
				))}
		</View>
	)
}
