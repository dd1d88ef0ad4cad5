import Files from 'lucide-react-native/icons/files'

import { Documents } from '@/components/screens/documents/Documents'
import { DocumentsCompanion } from '@/components/screens/documents/DocumentsCompanion'

import { lazyScreen } from './lazy-screen'
import type { RouteTable, TabData } from './navigation.interface'

export type DocumentParams = {
	Document: { id: string }
	/** The documents' ids joined with commas, and a person's or a group's id. */
	Share: { documents?: string; to?: string } | undefined
	Requests: undefined
	NewRequest: { to?: string } | undefined
	FillRequest: { id: string; threadId: string }
}

export const documentScreens: RouteTable<DocumentParams> = {
	Document: {
		path: 'documents/:id',
		component: lazyScreen(
			async () =>
				(await import('@/components/screens/document/DocumentScreen'))
					.DocumentScreen
		)
	},
	Share: {
		path: 'documents/share',
		component: lazyScreen(
			async () =>
				(await import('@/components/screens/share/ShareScreen'))
					.ShareScreen
		)
	},
	Requests: {
		path: 'documents/requests',
		component: lazyScreen(
			async () =>
				(await import('@/components/screens/requests/Requests'))
					.Requests
		)
	},
	NewRequest: {
		path: 'documents/requests/new',
		component: lazyScreen(
			async () =>
				(await import('@/components/screens/requests/NewRequest'))
					.NewRequest
		)
	},
	FillRequest: {
		path: 'messages/:threadId/requests/:id',
		component: lazyScreen(
			async () =>
				(await import('@/components/screens/requests/FillRequest'))
					.FillRequest
		)
	}
}

export const documentsTab: TabData = {
	name: 'Documents',
	path: 'documents',
	icon: Files,
	List: Documents,
	Companion: DocumentsCompanion,
	idle: {
		title: 'No document open',
		message: 'Choose one from the list to read or share it.'
	}
}
