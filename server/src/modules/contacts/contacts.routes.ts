import { routes } from '@waxfold/protocol'
import type { FastifyInstance } from 'fastify'

import { type Queries, transact } from '../../db/database'
import { RATES } from '../../limits/rates.data'
import { serve } from '../../plugins/serve'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import { findAccount, lockAccount } from '../accounts/accounts.repository'
import type { Caller } from '../sign-ins/sign-ins.service'
import {
	deleteBlock,
	deleteContact,
	listBlocked,
	listContacts,
	putBlock,
	putContact
} from './contacts.repository'
import { createInvitations } from './invitations.service'

type Step = (db: Queries, ownerId: string, personId: string) => Promise<unknown>

export function contactRoutes(app: FastifyInstance, services: Services) {
	const { db, events, limits } = services
	const invitations = createInvitations(services)

	async function relate(
		{
			caller: { userId },
			params
		}: { caller: Caller; params: { id: string } },
		...steps: Step[]
	) {
		if (params.id === userId)
			throw new Refusal('invalid', 'That is your own account.')
		await transact(db, async tx => {
			await lockAccount(tx, userId)
			for (const step of steps) await step(tx, userId, params.id)
		})
		events.publish([userId], { type: 'contacts.changed' })
	}

	serve(app, routes.findPerson, async ({ body, caller }) => {
		await limits.take(RATES.lookUpsPerUser, caller.userId)
		return { person: (await findAccount(db, body.email)) ?? null }
	})

	serve(app, routes.listContacts, async ({ caller }) => ({
		contacts: await listContacts(db, caller.userId),
		blocked: await listBlocked(db, caller.userId)
	}))

	serve(app, routes.putContact, call =>
		relate(call, deleteBlock, (...pair) =>
			putContact(...pair, call.body.fingerprint_verified)
		)
	)
	serve(app, routes.removeContact, call => relate(call, deleteContact))
	serve(app, routes.block, call => relate(call, deleteContact, putBlock))
	serve(app, routes.unblock, call => relate(call, deleteBlock))

	serve(app, routes.invite, ({ body, caller }) =>
		invitations.invite(caller.userId, body.email)
	)
}
