import type { onRequestHookHandler } from 'fastify'
import plugin from 'fastify-plugin'

import type { Caller } from '../modules/sign-ins/sign-ins.service'
import { Refusal } from '../refusal'
import type { Services } from '../services'

declare module 'fastify' {
	interface FastifyInstance {
		admit(access: 'keys' | 'user'): onRequestHookHandler
	}
	interface FastifyRequest {
		caller: Caller | null
	}
}

export const authentication = plugin<{ services: Services }>(
	async (app, { services: { signIns } }) => {
		app.decorateRequest('caller', null)
		app.decorate('admit', access => async request => {
			const token = request.headers.authorization?.slice('Bearer '.length)
			request.caller = await signIns.authenticate(token ?? '')
			if (access === 'user' && request.caller.scope !== 'full')
				throw new Refusal(
					'forbidden',
					'Enter your passphrase first, to confirm the new password.'
				)
		})
	}
)
