import MessageCircle from 'lucide-react-native/icons/message-circle'

import { MessageAlerts } from '@/components/screens/messages/MessageAlerts'
import { Messages } from '@/components/screens/messages/Messages'

import { selectUnreadCount } from '@/store/threads/threads.selectors'

import { lazyScreen } from './lazy-screen'
import type { RouteTable, TabData } from './navigation.interface'

export type ThreadParams = {
	/** `at` is the number of a message to jump to. */
	Thread: { id: string; at?: number }
	ThreadInfo: { id: string }
	AddMembers: { id: string }
	NewConversation: undefined
	NewGroup: undefined
}

export const threadScreens: RouteTable<ThreadParams> = {
	Thread: {
		path: 'messages/:id',
		parse: { at: Number },
		component: lazyScreen(
			async () =>
				(await import('@/components/screens/thread/Thread')).Thread
		)
	},
	ThreadInfo: {
		path: 'messages/:id/info',
		component: lazyScreen(
			async () =>
				(await import('@/components/screens/thread-info/ThreadInfo'))
					.ThreadInfo
		)
	},
	AddMembers: {
		path: 'messages/:id/add',
		component: lazyScreen(
			async () =>
				(await import('@/components/screens/thread-info/AddMembers'))
					.AddMembers
		)
	},
	NewConversation: {
		path: 'messages/new',
		component: lazyScreen(
			async () =>
				(
					await import('@/components/screens/new-thread/NewConversation')
				).NewConversation
		)
	},
	NewGroup: {
		path: 'messages/new-group',
		component: lazyScreen(
			async () =>
				(await import('@/components/screens/new-thread/NewGroup'))
					.NewGroup
		)
	}
}

export const messagesTab: TabData = {
	name: 'Messages',
	path: 'messages',
	icon: MessageCircle,
	List: Messages,
	Companion: MessageAlerts,
	selectBadge: selectUnreadCount,
	idle: {
		title: 'No conversation open',
		message: 'Only the people in a conversation can read it.'
	}
}
