import plugin from 'fastify-plugin'

import type { ServerModule } from '../modules/module.interface'
import type { Services } from '../services'

declare module 'fastify' {
	interface FastifyInstance {
		/** Runs every periodic job once. */
		sweep(): Promise<void>
	}
}

export const sweeps = plugin<{ services: Services; modules: ServerModule[] }>(
	async (app, { services: { settings, storage, limits }, modules }) => {
		const jobs = [
			...modules.map(module => module.sweeps ?? {}),
			{ 'rate limits': limits.sweep, 'unused blobs': storage.sweep }
		].flatMap(named => Object.entries(named))
		let timer: NodeJS.Timeout | undefined
		let running: Promise<unknown> | null = null

		app.decorate('sweep', async () => {
			for (const [sweep, job] of jobs)
				await job().catch((err: unknown) =>
					app.log.error({ err, sweep }, 'A sweep failed')
				)
		})

		app.addHook('onListen', async () => {
			timer = setInterval(() => {
				running ??= app.sweep().finally(() => (running = null))
			}, 1000 * settings.SWEEP_SECONDS)
		})
		app.addHook('onClose', async () => {
			clearInterval(timer)
			await running
		})
	}
)
