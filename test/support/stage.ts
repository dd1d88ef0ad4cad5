import { afterAll, afterEach } from 'vitest'

import { signUp, stopClients } from './client'
import { startServer } from './server'

/** One server for a test file, whose clients stop after each test. */
export async function setStage(settings = {}) {
	const server = await startServer({ RATE_LIMIT_FACTOR: 100, ...settings })
	afterEach(stopClients)
	afterAll(() => server.stop())
	return {
		server,
		people: (...names) =>
			Promise.all(names.map(name => signUp(server, name)))
	}
}

export const isSend = ({ method, path }) =>
	method === 'POST' && path.endsWith('/messages')
