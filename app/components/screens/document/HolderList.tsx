import { Avatar } from '@/components/ui/avatar/Avatar'
import { Card } from '@/components/ui/list/Card'
import { ListRow } from '@/components/ui/list/ListRow'
import { Section } from '@/components/ui/list/Section'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useAppSelector'

import { selectPins } from '@/store/contacts/contacts.selectors'
import { type QueuedShare, shareJob } from '@/store/documents/document-jobs'
import type { DocumentView, HolderView } from '@/store/documents/document-view'
import type { OutboxItem } from '@/store/outbox/outbox.slice'
import { selectThread } from '@/store/threads/threads.selectors'

import { HolderRow } from './HolderRow'

export function HolderList({ document }: { document: DocumentView }) {
	const pins = useAppSelector(selectPins)
	const queued = useAppSelector(shareJob.select).filter(({ payload }) =>
		payload.body.documents.some(({ id }) => id === document.id)
	)
	const nameOf = ({ user_id }: HolderView) =>
		pins[user_id]?.display_name ?? 'Unknown person'
	const holders = [...document.holders].sort((a, b) =>
		nameOf(a).localeCompare(nameOf(b))
	)

	return (
		<Section
			title='Shared with'
			note={
				holders.length + queued.length
					? undefined
					: 'Nobody. Only you can open this document.'
			}
		>
			<Card>
				{holders.map(holder => (
					<HolderRow
						key={holder.user_id}
						document={document}
						holder={holder}
						name={nameOf(holder)}
					/>
				))}
				{queued.map(item => (
					<QueuedShareRow key={item.client_id} item={item} />
				))}
			</Card>
		</Section>
	)
}

function QueuedShareRow({
	item: { payload, error }
}: {
	item: OutboxItem<QueuedShare>
}) {
	const { show } = useAppNavigation()
	const thread = useAppSelector(state =>
		selectThread(state, payload.thread_id)
	)
	const title = thread?.title ?? 'Conversation'
	const wait = thread?.changedKeys.length
		? 'Accept the new fingerprint'
		: 'Waiting to send'
	return (
		<ListRow
			title={title}
			subtitle={error ? 'Not sent' : wait}
			subtitleTone={error ? 'danger' : 'soft'}
			leading={<Avatar name={title} size={32} />}
			chevron
			onPress={() =>
				show('Messages', 'Thread', { id: payload.thread_id })
			}
		/>
	)
}
