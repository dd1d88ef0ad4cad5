import type { FastifyInstance } from 'fastify'

/** Takes no new requests, and gives those under way `seconds` to finish. */
export async function drain(app: FastifyInstance, seconds: number) {
	// Node closes only the connections that are idle at the moment of closing.
	const reaper = setInterval(() => app.server.closeIdleConnections(), 100)
	const deadline = setTimeout(
		() => app.server.closeAllConnections(),
		1000 * seconds
	)
	await app.close()
	clearInterval(reaper)
	clearTimeout(deadline)
}
