import {
	type BrowserContextOptions,
	type Page,
	test as base,
	expect
} from '@playwright/test'

import { type Login, loginFor } from '../../../dev/logins'
import { signUp as signUpClient, stopClients } from '../../support/client'
import { startProductionServer } from '../../support/production'
import { signIn } from './steps'
import { watch } from './watch'

export { expect }

export const PHONE = { viewport: { width: 390, height: 800 }, hasTouch: true }

export const newLogin = (name: string) =>
	loginFor(name, crypto.randomUUID().slice(0, 8))

type Client = Awaited<ReturnType<typeof signUpClient>>

interface Fixtures {
	/** Where pages may send requests. A test with a second server adds its address. */
	origins: string[]
	/** Any that are left at the end fail the test. */
	faults: string[]
	/** A blank page in a browser profile of its own. */
	newDevice: (options?: BrowserContextOptions) => Promise<Page>
	/** A new account with no page, only the real client in Node. */
	newClient: (name: string) => Promise<Client>
	/** A new account, open at Documents in `page`. `client` is their second device, for setting data up. */
	newUser: (
		name: string,
		options?: BrowserContextOptions
	) => Promise<{ page: Page; client: Client; login: Login }>
}

export const test = base.extend<
	Fixtures,
	{ server: Awaited<ReturnType<typeof startProductionServer>> }
>({
	server: [
		async ({ browserName: _ }, provide) => {
			const server = await startProductionServer({
				RATE_LIMIT_FACTOR: 1000
			})
			await provide(server)
			await server.stop()
		},
		{ scope: 'worker' }
	],

	baseURL: ({ server }, provide) => provide(server.url),
	origins: ({ server }, provide) => provide([server.url]),

	async faults({ server: _ }, provide) {
		const faults = []
		await provide(faults)
		expect(
			faults,
			'The console stays clean, and requests stay at home'
		).toEqual([])
	},

	async context({ context, origins, faults }, provide) {
		await watch(context, origins, faults)
		await provide(context)
	},

	async newDevice({ browser, origins, faults }, provide) {
		const contexts = []
		await provide(async options => {
			const context = await browser.newContext(options)
			contexts.push(context)
			await watch(context, origins, faults)
			return context.newPage()
		})
		await Promise.all(contexts.map(context => context.close()))
	},

	async newClient({ server }, provide) {
		await provide(name => signUpClient(server, name))
		await stopClients()
	},

	newUser: ({ newClient, newDevice }, provide) =>
		provide(async (name, options) => {
			const [client, page] = await Promise.all([
				newClient(name),
				newDevice(options)
			])
			await signIn(page, client.login)
			return { page, client, login: client.login }
		})
})
