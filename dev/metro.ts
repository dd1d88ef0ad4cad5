import proxy from '@fastify/http-proxy'
import type { FastifyPluginAsync } from 'fastify'
import { connect } from 'node:net'
import { createInterface } from 'node:readline'
import { pipeline } from 'node:stream'

import { spawnExpo } from '../scripts/expo-cli'
import { APP_PATH, ownPolicyOf } from '../server/src/plugins/web-client'
import { freePort } from './free-port'

const METRO_SOCKETS = ['/hot', '/message']

/** Resolves to Metro's port once it listens. Metro ends with this process, and the other way round. */
export async function startMetro() {
	const port = await freePort()
	const metro = spawnExpo(
		['start', '--localhost', '--port', String(port)],
		['ignore', 'pipe', 'inherit']
	)
	process.on('exit', () => metro.kill())
	metro.on('exit', status => process.exit(status ?? 0))
	await new Promise(listening =>
		createInterface(metro.stdout!).on('line', line =>
			// Metro's own address is held back: the app does not work there.
			line.includes(`:${port}`) ? listening(line) : console.log(line)
		)
	)
	return port
}

/** Serves the web client from Metro, at the API's own address. */
export const metroProxy: FastifyPluginAsync<{ port: number }> = async (
	app,
	{ port }
) => {
	app.get('/', (_request, reply) => reply.redirect(APP_PATH))

	app.addHook('onSend', async (request, reply) => {
		const policy = ownPolicyOf(request.url)
		if (policy) reply.header('content-security-policy', policy)
	})

	await app.register(proxy, {
		upstream: `http://localhost:${port}`,
		routes: ['/*'],
		// The first bundle can take minutes.
		undici: { headersTimeout: 0, bodyTimeout: 0 },
		preHandler: async request => void request.socket.setTimeout(0),
		replyOptions: {
			rewriteRequestHeaders: (request, headers) => ({
				...headers,
				host: request.headers.host
			})
		}
	})

	// The proxy's own WebSocket support would also claim the API's socket.
	for (const path of METRO_SOCKETS)
		app.get(path, ({ headers, socket, url }, reply) => {
			reply.hijack()
			const lines = Object.entries(headers).map(
				([name, value]) => `${name}: ${value}`
			)
			const metro = connect(port, 'localhost')
			metro.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'))
			pipeline(socket.setTimeout(0), metro, socket, () => {})
		})
}
