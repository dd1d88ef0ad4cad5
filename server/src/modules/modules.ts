import type { Services } from '../services'
import { createAccountsModule } from './accounts/accounts.module'
import { createContactsModule } from './contacts/contacts.module'
import { createDocumentsModule } from './documents/documents.module'
import { createThreadsModule } from './threads/threads.module'

export function createModules(services: Services) {
	const areas = [
		createDocumentsModule(services),
		createThreadsModule(services),
		createContactsModule(services)
	]
	return [createAccountsModule(services, areas), ...areas]
}
