import type { Login } from '../../../dev/logins'
import { startClient } from '../../support/client'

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

/** Gives the account new keys, as after a lost passphrase. */
export async function resetKeys(server, login: Login) {
	const client = await startClient(server)
	await client.account.signIn({ ...login, server: server.url })
	await client.account.mailKeyResetCode(login.password)
	await client.account.resetKeys({
		...login,
		code: await server.codeFor(login.email)
	})
	return client
}
