import { Contact } from '@/components/screens/contacts/Contact'
import { Contacts } from '@/components/screens/contacts/Contacts'
import { ChangePassphrase } from '@/components/screens/passphrase/ChangePassphrase'
import { BlockedPeople } from '@/components/screens/settings/BlockedPeople'
import { Settings } from '@/components/screens/settings/Settings'

import type { RouteTable } from './navigation.interface'

export type AccountParams = {
	Contacts: undefined
	Fingerprint: { id: string }
	Settings: undefined
	ChangePassphrase: undefined
	BlockedPeople: undefined
}

export const accountScreens: RouteTable<AccountParams> = {
	Contacts: { path: 'contacts', component: Contacts, coversList: true },
	Fingerprint: { path: 'contacts/:id', component: Contact },
	Settings: { path: 'settings', component: Settings, coversList: true },
	ChangePassphrase: {
		path: 'settings/passphrase',
		component: ChangePassphrase
	},
	BlockedPeople: { path: 'settings/blocked', component: BlockedPeople }
}
