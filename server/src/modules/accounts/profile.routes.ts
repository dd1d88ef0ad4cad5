import { routes } from '@waxfold/protocol'
import type { FastifyInstance } from 'fastify'

import { serve } from '../../plugins/serve'
import type { Services } from '../../services'
import type { ServerModule } from '../module.interface'
import { getAccount, updateAccount } from './accounts.repository'
import { deleteAccount } from './delete-account'
import { createPasswords } from './passwords.service'

export function profileRoutes(
	app: FastifyInstance,
	services: Services,
	areas: ServerModule[]
) {
	const { db, events, storage } = services
	const passwords = createPasswords(services)

	const profileOf = async (userId: string) => ({
		...(await getAccount(db, userId)),
		used_bytes: await storage.usedBytes(userId),
		quota_bytes: storage.quotaBytes
	})

	serve(app, routes.getProfile, ({ caller }) => profileOf(caller.userId))

	serve(app, routes.setOptions, async ({ body, caller: { userId } }) => {
		if (Object.keys(body).length) {
			await updateAccount(db, userId, body)
			events.publish([userId], { type: 'account.changed' })
		}
		return profileOf(userId)
	})

	serve(app, routes.deleteAccount, async ({ body, caller, request }) => {
		await passwords.requireOwn(
			caller.userId,
			body.password,
			request.network
		)
		await deleteAccount(services, areas, caller.userId)
	})
}
