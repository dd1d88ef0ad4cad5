import { expect } from 'vitest'

/** Lets the next write reach the server, or not, and answers it with `fail`. */
function spoilNextWrite({ wire }, arrives, fail) {
	wire.intercept = async (request, next) => {
		if (request.method === 'GET' || request.path.endsWith('/sync'))
			return next()
		wire.intercept = null
		if (arrives) await next()
		return fail()
	}
}

export const createPart = world => ({
	actions: {
		goOffline: [2, device => device.wire.setOnline(false)],
		goOnline: [8, device => device.wire.setOnline(true)],
		dropSocket: [1, device => device.wire.dropSockets()],
		loseReply: [
			3,
			device =>
				spoilNextWrite(device, true, () =>
					Promise.reject(new Error('Lost'))
				)
		],
		failRequest: [
			1,
			device =>
				spoilNextWrite(device, false, () => ({ status: 500, body: {} }))
		],
		restartApp: [3, device => device.restart()],
		restartServer: [1, () => world.server.restart()]
	},

	check() {
		for (const { state } of world.devices)
			expect(state.sync).toMatchObject({ diverged: false, problem: null })
	}
})
