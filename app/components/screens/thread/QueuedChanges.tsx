import { Banner } from '@/components/ui/banner/Banner'
import { useAppSelector } from '@/hooks/useAppSelector'

import type { PinList } from '@/libs/e2ee/pins'
import { joinNames } from '@/libs/messages/notices'
import { isEffect } from '@/schemas/message.schema'
import { selectPins } from '@/store/contacts/contacts.selectors'
import { type GroupChange, groupJob } from '@/store/threads/thread-jobs'
import {
	selectQueuedMessages,
	selectThread
} from '@/store/threads/threads.selectors'

import { RetryButtons } from './RetryButtons'

const EFFECT_WORDS = {
	edit: 'An edit',
	delete: 'A deletion',
	react: 'A reaction',
	pin: 'A pin'
}

function wordChange({ add, remove, name }: GroupChange, pins: PinList) {
	if (add)
		return `Adding ${joinNames(add.map(person => person.display_name))}`
	if (remove) return `Removing ${pins[remove]?.display_name ?? 'a member'}`
	return name ? `Renaming the group to “${name}”` : 'Creating the group'
}

/** What is queued for a thread and has no bubble: changes to the group, and effects that failed. */
export function QueuedChanges({
	threadId,
	bar
}: {
	threadId: string
	bar?: boolean
}) {
	const pins = useAppSelector(selectPins)
	const isWaiting = useAppSelector(
		state =>
			!state.sync.online ||
			selectThread(state, threadId)?.changedKeys.length !== 0
	)
	const changes = useAppSelector(groupJob.select)
		.filter(item => isWaiting || item.state === 'failed')
		.map(item => ({ item, what: wordChange(item.payload, pins) }))
	const effects = useAppSelector(selectQueuedMessages).flatMap(item =>
		isEffect(item.payload.body) && item.state === 'failed'
			? { item, what: EFFECT_WORDS[item.payload.body.type] }
			: []
	)

	return [...changes, ...effects]
		.filter(({ item }) => item.payload.thread_id === threadId)
		.map(({ item: { client_id, error }, what }) => (
			<Banner
				key={client_id}
				bar={bar}
				tone={error ? 'danger' : 'soft'}
				message={
					error ? `${what} failed. ${error}` : `${what} is pending.`
				}
			>
				{error && <RetryButtons clientId={client_id} />}
			</Banner>
		))
}
