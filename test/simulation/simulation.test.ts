import { it, onTestFailed, onTestFinished } from 'vitest'

import { stopClients } from '../support/client'
import { startServer } from '../support/server'
import { createWorld } from './world'

/**
 * Each part exports `createPart(world)`, which gives its `actions`, as
 * `{ name: [weight, device => work] }`, and a `check` to run at rest.
 */
const PARTS = Object.values(import.meta.glob('./*.part.ts', { eager: true }))
/** The seed fixes the draws. How the devices' requests interleave is left to chance. */
const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2').split(',').map(Number)
const STEPS = 300

it.each(SEEDS)(
	'ends in agreement after random use and faults, with seed %i',
	{ timeout: 600_000 },
	async seed => {
		const server = await startServer({ RATE_LIMIT_FACTOR: 1000 })
		const story = []
		server.showErrors = false
		onTestFailed(() => console.error(story.join(', ')))
		onTestFinished(() => stopClients().then(server.stop))

		const world = await createWorld(server, seed)
		const parts = []
		for (const { createPart } of PARTS) parts.push(await createPart(world))
		const actions = parts
			.flatMap(part => Object.entries(part.actions))
			.flatMap(([name, [weight, act]]) =>
				Array(weight).fill({ name, act })
			)

		for (let step = 0; step < STEPS; step++) {
			const device = world.pick(world.devices)
			const { name, act } = world.pick(actions)
			story.push(`${device.me.display_name} ${name}`)
			await act(device)
			// Lets some, and never all, of the work under way get ahead.
			for (let turns = world.below(6); turns > 0; turns--)
				await server.db.execute('select 1')
		}

		await world.comeToRest()
		for (const part of parts) await part.check()
	}
)
