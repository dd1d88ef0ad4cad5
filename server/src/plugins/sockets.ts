import websocket from '@fastify/websocket'
import { SOCKET_PATH } from '@waxfold/protocol'
import type { FastifyPluginAsync } from 'fastify'

import { createHub } from '../events/hub'
import { openLink } from '../events/link'
import { RATES } from '../limits/rates.data'
import type { ServerModule } from '../modules/module.interface'
import type { Services } from '../services'

const MAX_FRAME_BYTES = 4096

export const sockets: FastifyPluginAsync<{
	services: Services
	modules: ServerModule[]
}> = async (app, { services, modules }) => {
	const hub = createHub(services.events)

	await app.register(websocket, {
		options: { maxPayload: MAX_FRAME_BYTES },
		// The library has already begun to close the socket, with the fitting code.
		errorHandler: err =>
			app.log.debug({ err }, 'A socket broke the protocol'),
		// A sleeping phone would never answer a closing handshake.
		async preClose() {
			for (const socket of app.websocketServer.clients) socket.terminate()
		}
	})

	app.get(
		SOCKET_PATH,
		{
			websocket: true,
			onRequest: ({ network }) =>
				services.limits.take(RATES.socketsPerNetwork, network)
		},
		socket => openLink(socket, hub, services, modules)
	)
}
