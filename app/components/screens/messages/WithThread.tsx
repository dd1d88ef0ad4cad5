import MessageCircleOff from 'lucide-react-native/icons/message-circle-off'
import type { ReactNode } from 'react'

import { Screen } from '@/components/layout/Screen'
import { Header } from '@/components/layout/header/Header'
import { EmptyState } from '@/components/ui/state/EmptyState'
import { LoadingState } from '@/components/ui/state/LoadingState'
import { useAppSelector } from '@/hooks/useAppSelector'

import {
	type ThreadView,
	selectThread
} from '@/store/threads/threads.selectors'

interface WithThreadProps {
	id: string
	children: (thread: ThreadView) => ReactNode
}

/** For a screen whose address names a thread, which this device may not have. */
export function WithThread({ id, children }: WithThreadProps) {
	const thread = useAppSelector(state => selectThread(state, id))
	const { settled, online } = useAppSelector(state => state.sync)
	if (thread) return children(thread)
	return (
		<Screen>
			<Header title='Conversation' />
			{settled ? (
				<EmptyState
					icon={MessageCircleOff}
					tone='soft'
					title='Conversation not found'
					message={
						online
							? 'You are not a member of it, or its address is wrong.'
							: 'It is not on this device. Try again when you are online.'
					}
				/>
			) : (
				<LoadingState />
			)}
		</Screen>
	)
}
