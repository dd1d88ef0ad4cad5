import Files from 'lucide-react-native/icons/files'

import type { RouteTable, TabData } from './navigation.interface'

export type DocumentParams = {
	Document: { id: string }
}

export const documentScreens: RouteTable<DocumentParams> = {
	Document: { path: 'documents/:id', component: () => null }
}

export const documentsTab: TabData = {
	name: 'Documents',
	path: 'documents',
	icon: Files,
	List: () => null,
	idle: {
		title: 'No document open',
		message: 'Choose one from the list to read or share it.'
	}
}
