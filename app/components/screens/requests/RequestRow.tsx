import { Avatar } from '@/components/ui/avatar/Avatar'
import { ListRow } from '@/components/ui/list/ListRow'
import { ProgressBar } from '@/components/ui/progress/ProgressBar'
import { Text } from '@/components/ui/text/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'

import {
	type RequestView,
	owedOf,
	progressOf
} from '@/store/documents/requests.selectors'
import { selectThread } from '@/store/threads/threads.selectors'

export function RequestRow({ request }: { request: RequestView }) {
	const { open, show } = useAppNavigation()
	const { requestId, threadId, lines, own } = request
	const name = useAppSelector(
		state => selectThread(state, threadId)?.title ?? 'Conversation'
	)
	const owed = owedOf(lines).map(line => line.name)

	return (
		<ListRow
			title={name}
			subtitle={progressOf(lines)}
			subtitleTone={owed.length ? 'soft' : 'ok'}
			leading={<Avatar name={name} />}
			chevron
			onPress={() =>
				own
					? show('Messages', 'Thread', { id: threadId })
					: open('FillRequest', { id: requestId, threadId })
			}
		>
			{owed.length > 0 && (
				<>
					<ProgressBar
						label='Answered'
						value={1 - owed.length / lines.length}
						className='my-1.5'
					/>
					<Text variant='caption' tone='soft' numberOfLines={3}>
						Still owed: {owed.join(', ')}
					</Text>
				</>
			)}
		</ListRow>
	)
}
