import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import FilePlus from 'lucide-react-native/icons/file-plus'
import { View } from 'react-native'

import { Text } from '@/components/ui/text/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'

import type { RequestBody } from '@/schemas/share-body.schema'
import {
	owedOf,
	progressOf,
	selectRequest
} from '@/store/documents/requests.selectors'

import { CardButton } from '../share/CardButton'
import { cardLook } from '../share/card-look'
import type { CardProps } from '../share/card.interface'
import { Checklist } from './Checklist'

export function RequestCard({
	threadId,
	message: { body },
	own
}: CardProps<RequestBody>) {
	const { open } = useAppNavigation()
	const request = useAppSelector(state =>
		selectRequest(state, threadId, body.request_id)
	)
	const lines =
		request?.lines ?? body.lines.map(name => ({ name, documentIds: null }))
	const look = cardLook(own)

	return (
		<>
			<View>
				<Text tone={look.text} className='font-semibold'>
					Document request
				</Text>
				<Text variant='caption' tone={look.detail}>
					{progressOf(lines)}
				</Text>
			</View>
			<Checklist lines={lines} own={own} />
			{own ? (
				<CardButton
					own
					label='All requests'
					icon={ClipboardList}
					onPress={() => open('Requests')}
				/>
			) : (
				<CardButton
					own={false}
					label={owedOf(lines).length ? 'Fill in' : 'Send more'}
					icon={FilePlus}
					onPress={() =>
						open('FillRequest', { id: body.request_id, threadId })
					}
				/>
			)}
		</>
	)
}
