import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { startProgram } from './program'
import { createSurroundings } from './surroundings'

export const DIST = join(__dirname, '../../dist')

/** One process of the production build, with exactly these settings. */
export const launch = (env, logs = [], dist = DIST) =>
	startProgram(process.execPath, [join(dist, 'main.js')], {
		env,
		logs,
		readyUrl: `http://${env.HOST}:${env.PORT}/health`
	})

/** Resolves to what the command printed, and rejects if it fails. */
export async function runAdmin(env, ...args) {
	const { stdout } = await promisify(execFile)(
		process.execPath,
		[join(DIST, 'admin.js'), ...args],
		{ env }
	)
	return stdout
}

/** What `npm run build` made, web client included, in a process of its own. It is used like `startServer`. */
export async function startProductionServer(settings = {}) {
	const surroundings = await createSurroundings({
		DRAIN_SECONDS: 1,
		...settings
	})
	let program = null

	const server = {
		...surroundings,
		logs: [],
		get pid() {
			return program.pid
		},
		admin: (...args) => runAdmin(server.env, ...args),

		/** Goes down, and resolves to the exit status. The data stays. */
		halt: (signal?) => program?.stop(signal),

		/** Comes up at the same address, with these settings changed. */
		async restart(changes = {}) {
			await server.halt()
			server.configure(changes)
			program = await launch(server.env, server.logs)
		},

		async stop() {
			await server.halt()
			await surroundings.remove()
		}
	}
	await server.restart().catch(async error => {
		await surroundings.remove()
		throw error
	})
	return server
}
