import type { RouteTable } from './navigation.interface'

export type AccountParams = {
	Contacts: undefined
	Fingerprint: { id: string }
	Settings: undefined
}

export const accountScreens: RouteTable<AccountParams> = {
	Contacts: { path: 'contacts', component: () => null, coversList: true },
	Fingerprint: { path: 'contacts/:id', component: () => null },
	Settings: { path: 'settings', component: () => null, coversList: true }
}
