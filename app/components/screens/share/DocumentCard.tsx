import { View } from 'react-native'

import { Text } from '@/components/ui/text/Text'

import type { CardBody } from '@/schemas/share-body.schema'

import { AnswerLines } from '../requests/AnswerLines'
import { RequestCard } from '../requests/RequestCard'
import { ShareCard } from './ShareCard'
import { cardLook } from './card-look'
import type { CardProps } from './card.interface'

/** The inside of a bubble that holds a share, a request or an answer. */
export function DocumentCard({
	message: { sender_id, body },
	...card
}: CardProps<CardBody>) {
	return (
		<View className='w-[272px] max-w-full gap-1.5 py-1'>
			{'note' in body && body.note !== '' && (
				<Text tone={cardLook(card.own).text}>{body.note}</Text>
			)}
			{'answer' in body && body.answer && (
				<AnswerLines {...card} answer={body.answer} />
			)}
			{body.type === 'share' && (
				<ShareCard {...card} message={{ sender_id, body }} />
			)}
			{body.type === 'request' && (
				<RequestCard {...card} message={{ sender_id, body }} />
			)}
		</View>
	)
}
