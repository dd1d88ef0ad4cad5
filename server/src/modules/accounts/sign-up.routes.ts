import { routes } from '@waxfold/protocol'
import type { FastifyInstance } from 'fastify'
import { randomUUID } from 'node:crypto'

import { transact } from '../../db/database'
import { serve } from '../../plugins/serve'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import { createInvitations } from '../contacts/invitations.service'
import { accountLetters } from './account-letters'
import { findAccount, insertAccount } from './accounts.repository'
import { createCodes } from './codes.service'
import { requireUsable } from './identity'
import { createOneTimeSecrets } from './one-time-secrets'
import { hashPassword } from './passwords.service'

const spentTicket = () =>
	new Refusal(
		'wrong_code',
		'This sign-up has expired or is already done. Sign in, or ask for a new code.'
	)

export function signUpRoutes(app: FastifyInstance, services: Services) {
	const { db, settings, signIns } = services
	const letters = accountLetters(settings.PUBLIC_URL)
	const codes = createCodes(services)
	const secrets = createOneTimeSecrets(services)
	const invitations = createInvitations(services)

	serve(app, routes.serverInfo, () => ({
		product: 'waxfold' as const,
		signup: settings.SIGNUP.mode
	}))

	serve(
		app,
		routes.mailSignUpCode,
		async ({ body: { email }, request: { network } }) => {
			await invitations.requireAdmitted(email)
			const taken = await findAccount(db, email)
			await codes.mail(
				'sign_up',
				{ email, network },
				taken ? letters.alreadyRegistered : letters.signUpCode
			)
		}
	)

	serve(app, routes.checkSignUpCode, ({ body, request: { network } }) =>
		codes.redeem('sign_up', { ...body, network }, async tx => {
			const user_id = randomUUID()
			const ticket = `${user_id}.${randomUUID()}`
			await secrets.keep('ticket', body.email, ticket, tx)
			return { ticket, user_id }
		})
	)

	serve(app, routes.signUp, ({ body }) => {
		const { ticket, email, display_name, password, identity } = body
		const [id = ''] = ticket.split('.')
		requireUsable(identity)
		return transact(db, async tx => {
			if (!(await secrets.spend(tx, 'ticket', email, ticket)))
				throw spentTicket()
			const password_hash = await hashPassword(password)
			const user = await insertAccount(
				tx,
				{ id, email, display_name, password_hash },
				identity
			)
			if (!user) throw spentTicket()
			await invitations.welcome(tx, user)
			return { ...(await signIns.start(tx, id, 'full')), user }
		})
	})
}
