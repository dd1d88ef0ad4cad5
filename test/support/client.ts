import { createServices } from '@/services/services'

import { loginFor } from '../../dev/logins'
import { memoryDevice } from './memory-device'
import { nodeNetwork } from './node-network'

const PATIENCE_MS = 60_000
const running = new Set()

/** The real client on one stand-in device, talking to `server.url`. */
export async function startClient(
	server,
	{ disk, online = true, platform: overrides } = {}
) {
	const device = memoryDevice(server.url, disk)
	const network = nodeNetwork(device.platform.blobs)
	network.wire.setOnline(online)
	const platform = { ...device.platform, ...network.platform, ...overrides }

	const client = {
		platform,
		hands: device.hands,
		disk: device.disk,
		wire: network.wire,
		login: null,
		services: createServices(platform),
		get account() {
			return client.services.account
		},
		get gate() {
			return client.services.gate.getState()
		},
		get session() {
			return client.services.session()
		},
		get state() {
			return client.session.store.getState()
		},
		get me() {
			return client.session.me
		},

		/** Resolves to the first truthy value that `select` finds in the store. */
		until: select =>
			new Promise((resolve, reject) => {
				const { store } = client.session
				const timeout = new Error(`Never came true: ${select}`)
				const timer = setTimeout(() => {
					stop()
					const { sync, outbox } = store.getState()
					const queued = outbox.items.map(
						({ kind, state, error }) => ({ kind, state, error })
					)
					reject(
						Object.assign(timeout, {
							cause: JSON.stringify({ sync, queued })
						})
					)
				}, PATIENCE_MS)
				const check = () => {
					const found = select(store.getState())
					if (!found) return
					clearTimeout(timer)
					stop()
					resolve(found)
				}
				const stop = store.subscribe(check)
				check()
			}),

		/** Resolves once nothing in the outbox is pending. Failed items may remain. */
		drained: () =>
			client.until(state =>
				state.outbox.items.every(item => item.state === 'failed')
			),

		/** Quits the app and starts it again from the same disk. */
		async restart() {
			await client.services.stop()
			client.services = createServices(platform)
			await client.services.start()
		},

		async stop() {
			running.delete(client)
			await client.services.stop()
		}
	}

	running.add(client)
	await client.services.start()
	return client
}

export const stopClients = () =>
	Promise.all([...running].map(client => client.stop()))

/** A new account on a new device. `server.codeFor(email)` resolves to the newest mailed code. */
export async function signUp(
	server,
	name,
	{ login = loginFor(name, crypto.randomUUID().slice(0, 8)), ...options } = {}
) {
	const client = await startClient(server, options)
	const input = { ...login, server: server.url }
	client.login = login
	await client.account.mailSignUpCode(input)
	const ticket = await client.account.checkSignUpCode(
		input,
		await server.codeFor(login.email)
	)
	await client.account.signUp(input, ticket, login.passphrase)
	await client.session.sync.catchUp()
	return client
}

/** An existing account on a new device. */
export async function signIn(server, login, options) {
	const client = await startClient(server, options)
	client.login = login
	await client.account.signIn({ ...login, server: server.url })
	await client.account.unlock(login.passphrase)
	await client.session.sync.catchUp()
	return client
}

/** Makes each of the others a contact of `client`, and the other way round. */
export async function befriend(client, ...others) {
	const add = async (from, to) => {
		await from.session.contacts.add(
			await from.session.contacts.find(to.me.email)
		)
		await from.drained()
	}
	await Promise.all(
		others.flatMap(other => [add(client, other), add(other, client)])
	)
}
