import { previewOf } from '@/libs/messages/entries'
import type { Notice } from '@/libs/messages/notices'
import type { ShownMessage } from '@/store/threads/messages.selectors'
import { formatDay } from '@/utils/format'

interface MessageItem {
	kind: 'message'
	key: string
	message: ShownMessage
	/** Whether it starts a run of bubbles from one sender. */
	first: boolean
}

export type TimelineItem =
	MessageItem | { kind: 'line' | 'unread'; key: string; text: string }

interface Timeline {
	userId: string
	/** The messages are those numbered above this. */
	after: number
	messages: ShownMessage[]
	notices: Notice[]
	unread: { after: number; count: number }
	hasOlder: boolean
}

const RUN_MS = 5 * 60_000

/** Nobody is known to have written these, so they get a line and no bubble. */
const isUnsigned = ({ body }: ShownMessage) =>
	body.type === 'absent' &&
	['missing', 'damaged', 'reset'].includes(body.reason)

const continues = (before: ShownMessage, message: ShownMessage) =>
	before.sender_id === message.sender_id &&
	Date.parse(message.created_at) - Date.parse(before.created_at) < RUN_MS

/** Puts days, the group's changes and the unread divider between the messages. */
export function timelineOf({
	userId,
	after,
	messages,
	notices,
	unread,
	hasOlder
}: Timeline) {
	const items: TimelineItem[] = []
	const waiting = notices.filter(notice => notice.after >= after)
	const listsFirstUnread = !hasOlder || after <= unread.after
	const firstUnread =
		unread.count > 0 &&
		listsFirstUnread &&
		messages.find(
			({ number, sender_id }) =>
				number > unread.after && sender_id !== userId
		)
	// The first day's line waits for older history, or it would move as that comes in.
	let day = hasOlder ? null : ''

	function markDay(key: string, moment: string) {
		const next = new Date(moment).toDateString()
		if (day !== null && day !== next)
			items.push({
				kind: 'line',
				key: `day/${key}`,
				text: formatDay(moment)
			})
		day = next
	}

	function addNoticesBefore(number: number) {
		while (waiting[0] && waiting[0].after < number) {
			const { key, text, created_at } = waiting[0]
			markDay(key, created_at)
			items.push({ kind: 'line', key, text })
			waiting.shift()
		}
	}

	function addMessage(message: ShownMessage) {
		const before = items.at(-1)
		if (isUnsigned(message)) {
			const text = previewOf(message.body)
			// One line stands for a whole run, under the key of its last message.
			if (before?.kind === 'line' && before.text === text) items.pop()
			return items.push({ kind: 'line', key: message.id, text })
		}
		const joins =
			before?.kind === 'message' && continues(before.message, message)
		items.push({ kind: 'message', key: message.id, message, first: !joins })
	}

	for (const message of messages) {
		addNoticesBefore(message.number)
		markDay(message.id, message.created_at)
		if (message === firstUnread)
			items.push({
				kind: 'unread',
				key: 'unread',
				text: `${unread.count} unread`
			})
		addMessage(message)
	}
	addNoticesBefore(Infinity)
	return items
}
