import type { Services } from '../services'
import { createAccountsModule } from './accounts/accounts.module'
import { createContactsModule } from './contacts/contacts.module'
import { createDocumentsModule } from './documents/documents.module'
import { createThreadsModule } from './threads/threads.module'

/** The modules that hold something of an account. */
export const createAreas = (services: Services) => [
	createDocumentsModule(services),
	createThreadsModule(services),
	createContactsModule(services)
]

export function createModules(services: Services) {
	const areas = createAreas(services)
	return [createAccountsModule(services, areas), ...areas]
}
