import { afterAll, onTestFinished } from 'vitest'

import { stopClients } from '../support/client'
import { startServer } from '../support/server'

const stoppedBy = hook => async (settings?) => {
	const server = await startServer(settings)
	hook(async () => {
		await stopClients()
		await server.stop()
	})
	return server
}

export const serverForFile = stoppedBy(afterAll)
export const serverForTest = stoppedBy(onTestFinished)

/** One more server on the same database, blobs and mail. */
export function peerOf(server, settings = {}) {
	const { PORT: _own, ...shared } = server.env
	return serverForTest({ ...shared, ...settings })
}

export const refusal = code => ({ body: { code } })
