import fc from 'fast-check'

import { befriend, signIn, signUp } from '../support/client'

const NAMES = ['Ada', 'Ben', 'Cleo', 'Dev', 'Eve']
const WITH_TWO_DEVICES = 2
const MOST_DRAWS = 20_000

/** Real clients, who are all each other's contacts, and choices that follow from one seed. */
export async function createWorld(server, seed) {
	const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: MOST_DRAWS })
	const users = await Promise.all(NAMES.map(name => signUp(server, name)))
	for (const [index, user] of users.entries())
		await befriend(user, ...users.slice(index + 1))
	const seconds = await Promise.all(
		users.slice(0, WITH_TWO_DEVICES).map(user => signIn(server, user.login))
	)
	const below = limit => draws.pop() % limit

	const world = {
		server,
		/** Each user's first device. */
		users,
		/** The first two users have two each. */
		devices: [...users, ...seconds],
		below,
		/** Undefined if there are none. */
		pick: items => items[below(items.length)],

		/** Mends every connection, and waits until nothing more is sent or changes. */
		async comeToRest() {
			for (const { wire } of world.devices) {
				wire.intercept = wire.interceptEvent = null
				wire.setOnline(true)
			}
			const isBusy = ({ state }) =>
				state.outbox.items.some(item => item.state === 'pending')
			do {
				await Promise.all(world.devices.map(device => device.drained()))
				await Promise.all(
					world.devices.map(device => device.session.sync.catchUp())
				)
			} while (world.devices.some(isBusy))
		}
	}
	return world
}
