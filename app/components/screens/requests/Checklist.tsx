import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleMinus from 'lucide-react-native/icons/circle-minus'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon/Icon'
import { Text } from '@/components/ui/text/Text'

import type { RequestLine } from '@/store/documents/requests.selectors'

import { cardLook } from '../share/card-look'

export function stateOf({ documentIds }: RequestLine) {
	if (!documentIds)
		return { icon: Circle, words: 'Still owed', tone: 'soft' } as const
	return documentIds.length
		? ({ icon: CircleCheck, words: 'Received', tone: 'ok' } as const)
		: ({
				icon: CircleMinus,
				words: 'Not applicable',
				tone: 'soft'
			} as const)
}

/** A request's lines inside a card. */
export function Checklist({
	lines,
	own
}: {
	lines: RequestLine[]
	own: boolean
}) {
	const look = cardLook(own)
	return lines.map((line, index) => {
		const { icon, words, tone } = stateOf(line)
		return (
			<View key={index} className='flex-row gap-2'>
				<View
					accessible
					role='img'
					aria-label={words}
					className='pt-0.5'
				>
					<Icon icon={icon} tone={own ? 'white' : tone} size={17} />
				</View>
				<Text tone={look.text} className='flex-1'>
					{line.name}
					{line.documentIds?.length === 0 && (
						<Text variant='caption' tone={look.detail}>
							{' · not applicable'}
						</Text>
					)}
				</Text>
			</View>
		)
	})
}
