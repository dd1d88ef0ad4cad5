import Pin from 'lucide-react-native/icons/pin'
import { useEffect, useState } from 'react'

import { Icon } from '@/components/ui/icon/Icon'
import { Text } from '@/components/ui/text/Text'
import { Touchable } from '@/components/ui/touchable/Touchable'
import { useAppSelector } from '@/hooks/useAppSelector'
import { useSession } from '@/hooks/useSession'

import { previewOf } from '@/libs/messages/entries'
import { selectPinned } from '@/store/threads/messages.selectors'
import type { ThreadView } from '@/store/threads/threads.selectors'

import { useThreadControls } from './thread.context'

/** Shows the newest pin. A press goes to it, and brings up the one before. */
export function PinnedBar({
	thread: { id, pinned: numbers }
}: {
	thread: ThreadView
}) {
	const { history, sync } = useSession()
	const { jumpTo } = useThreadControls()
	const pinned = useAppSelector(state => selectPinned(state, id))
	const [presses, setPresses] = useState(0)
	const place = presses % pinned.length
	const message = pinned[place]

	useEffect(() => {
		for (const number of numbers)
			history.peek(id, number).catch(sync.report)
	}, [history, id, numbers, sync])

	if (!message) return null
	const text = previewOf(message.body)
	return (
		<Touchable
			aria-label={`Pinned: ${text}`}
			className='min-h-11 flex-row items-center gap-3 border-b border-line bg-surface px-4 web:hover:bg-raised'
			onPress={() => {
				jumpTo(message.number)
				setPresses(presses + 1)
			}}
		>
			<Icon icon={Pin} tone='link' size={16} />
			<Text
				variant='caption'
				numberOfLines={1}
				className='flex-1 text-left'
			>
				{text}
			</Text>
			{pinned.length > 1 && (
				<Text
					variant='tiny'
					tone='soft'
				>{`${place + 1} of ${pinned.length}`}</Text>
			)}
		</Touchable>
	)
}
