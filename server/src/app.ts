import Fastify, { type FastifyBaseLogger, LogController } from 'fastify'

import { createModules } from './modules/modules'
import { authentication } from './plugins/authentication'
import { bodies } from './plugins/bodies'
import { answerError, errors } from './plugins/errors'
import { health } from './plugins/health'
import { network } from './plugins/network'
import { sockets } from './plugins/sockets'
import { sweeps } from './plugins/sweeps'
import type { Services } from './services'

/** The API, not yet listening. An entry point adds the web client. */
export function buildApp(services: Services) {
	const log: FastifyBaseLogger = services.log
	const app = Fastify({
		loggerInstance: log,
		// Two log lines and a logger for each request cost more than storing a message.
		logController: new LogController({ disableRequestLogging: true }),
		childLoggerFactory: parent => parent,
		trustProxy: services.settings.TRUST_PROXY,
		connectionTimeout: 120_000,
		frameworkErrors: answerError
	})
	const modules = createModules(services)

	app.register(errors)
	app.register(network)
	app.register(authentication, { services })
	app.register(sweeps, { services, modules })
	app.register(health, { services })
	app.register(sockets, { services, modules })
	app.register(async api => {
		await api.register(bodies)
		for (const module of modules) module.routes(api)
	})
	return app
}
