import { once } from 'node:events'
import { join } from 'node:path'

import { buildApp } from './app'
import { drain } from './drain'
import { createLog } from './log'
import { webClient } from './plugins/web-client'
import { readSettings } from './settings'
import { exitWith, startUp } from './start-up'

async function main() {
	const settings = readSettings(process.env)
	const log = createLog(settings.LOG_LEVEL)
	const services = await startUp(
		settings,
		log,
		join(import.meta.dirname, 'migrations')
	)
	const app = buildApp(services)
	app.register(webClient, { root: join(import.meta.dirname, 'web') })
	await app.listen({ host: settings.HOST, port: settings.PORT })

	await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')])
	log.info('Draining')
	await drain(app, settings.DRAIN_SECONDS)
	await services.close()
	log.info('Stopped')
}

main().catch(exitWith)
