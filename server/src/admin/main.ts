import { join } from 'node:path'

import { createLog } from '../log'
import { readSettings } from '../settings'
import { exitWith, startUp } from '../start-up'
import { createAdmin } from './admin.service'
import { createProgram } from './program'

const program = createProgram(async command => {
	const services = await startUp(
		readSettings(process.env),
		createLog('warn', process.stderr),
		join(import.meta.dirname, 'migrations'),
		'admin'
	)
	await command(createAdmin(services)).finally(services.close)
})

program.parseAsync().catch(exitWith)
