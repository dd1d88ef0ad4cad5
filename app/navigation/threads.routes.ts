import MessageCircle from 'lucide-react-native/icons/message-circle'

import type { RouteTable, TabData } from './navigation.interface'

export type ThreadParams = {
	Thread: { id: string }
	NewGroup: undefined
}

export const threadScreens: RouteTable<ThreadParams> = {
	Thread: { path: 'messages/:id', component: () => null },
	NewGroup: { path: 'messages/new-group', component: () => null }
}

export const messagesTab: TabData = {
	name: 'Messages',
	path: 'messages',
	icon: MessageCircle,
	List: () => null,
	idle: {
		title: 'No conversation open',
		message: 'Only the people in a conversation can read it.'
	}
}
