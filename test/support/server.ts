import { MIGRATIONS } from '../../dev/database'
import { buildApp } from '../../server/src/app'
import { drain } from '../../server/src/drain'
import { createLog } from '../../server/src/log'
import { readSettings } from '../../server/src/settings'
import { startUp } from '../../server/src/start-up'
import { createSurroundings } from './surroundings'

const ERROR_LEVEL = 50

/** The real API in this process. `settings` are environment variables, such as `{ QUOTA_MB: 1 }`. */
export async function startServer(settings = {}) {
	const surroundings = await createSurroundings({
		LOG_LEVEL: 'debug',
		SWEEP_SECONDS: 86_400,
		...settings
	})

	function write(line) {
		server.logs.push(line)
		if (server.showErrors && JSON.parse(line).level >= ERROR_LEVEL)
			console.error(line)
	}

	const server = {
		...surroundings,
		/** Every line logged so far. */
		logs: [],
		/** Switch it off in a test that makes the server fail on purpose. */
		showErrors: true,
		app: null,
		services: null,
		get db() {
			return server.services.db
		},

		/** Runs every periodic job once. */
		sweep: () => server.app.sweep(),

		/** Goes down, cutting off whatever is under way. The data stays. */
		async halt() {
			const { app, services } = server
			if (!app) return
			server.app = null
			await drain(app, 0)
			await services.close()
		},

		/** Comes up at the same address, with these settings changed. */
		async restart(changes = {}) {
			await server.halt()
			server.configure(changes)
			const settings = readSettings(server.env)
			server.services = await startUp(
				settings,
				createLog(settings.LOG_LEVEL, { write }),
				MIGRATIONS
			)
			server.app = buildApp(server.services)
			await server.app.listen({
				host: settings.HOST,
				port: settings.PORT
			})
		},

		async stop() {
			await server.halt()
			await surroundings.remove()
		}
	}
	await server.restart()
	return server
}
