import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text/Text'
import { useAppSelector } from '@/hooks/useAppSelector'

import type { CardBody } from '@/schemas/share-body.schema'
import { selectRequest } from '@/store/documents/requests.selectors'

import { Checklist } from '../requests/Checklist'
import { RequestCard } from '../requests/RequestCard'
import { ShareCard } from './ShareCard'
import { cardLook } from './card-look'
import type { CardProps } from './card.interface'

/** The inside of a bubble that holds a share, a request or an answer. Its child is the message's time. */
export function DocumentCard({
	message: { sender_id, body },
	children,
	...card
}: PropsWithChildren<CardProps<CardBody>>) {
	const answer = 'answer' in body ? body.answer : undefined
	const asked = useAppSelector(
		state =>
			answer &&
			selectRequest(state, card.threadId, answer.request_id)?.lines
	)
	const answered = (answer?.lines ?? []).map(({ line, document_ids }) => ({
		name: asked?.[line]?.name ?? `Requested document ${line + 1}`,
		documentIds: document_ids
	}))
	const { text } = cardLook(card.own)

	return (
		<View className='w-[272px] max-w-full gap-1.5 pt-1'>
			{'note' in body && body.note !== '' && (
				<Text tone={text}>{body.note}</Text>
			)}
			{answer && (
				<Text tone={text} className='font-semibold'>
					Answer to the request
				</Text>
			)}
			<Checklist
				lines={answered.filter(line => !line.documentIds.length)}
				own={card.own}
			/>
			{body.type === 'request' && (
				<RequestCard {...card} message={{ sender_id, body }} />
			)}
			{body.type === 'share' ? (
				<ShareCard
					{...card}
					message={{ sender_id, body }}
					answered={answered}
				>
					{children}
				</ShareCard>
			) : (
				<View className='self-end'>{children}</View>
			)}
		</View>
	)
}
