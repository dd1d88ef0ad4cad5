import type { Page } from '@playwright/test'

import type { Login } from '../../../dev/logins'
import { befriend, startClient } from '../../support/client'
import { button } from './steps'

/** What someone with the account's mailbox can do, on a device of their own. */
export async function resetPassword(server, { email }: Login) {
	const { account } = await startClient(server)
	const address = { server: server.url, email }
	await account.mailPasswordCode(address)
	await account.resetPassword({
		...address,
		code: await server.codeFor(email),
		password: crypto.randomUUID()
	})
}

/** Lets the page see a new contact, then puts the user's pin list back as a restored backup would. */
export async function rollBack(
	server,
	{ page, client }: { page: Page; client },
	other
) {
	const [old] = await server.sql(
		'select * from pin_lists where user_id = $1',
		[client.me.id]
	)
	await befriend(client, other)
	await button(page, 'Contacts').click()
	await button(page, 'Message').waitFor()
	await server.halt()
	await server.sql(
		'update pin_lists set revision = $2, sealed = $3 where user_id = $1',
		[old.user_id, old.revision, old.sealed]
	)
	await server.restart()
}
