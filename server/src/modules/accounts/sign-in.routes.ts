import { routes } from '@waxfold/protocol'
import type { FastifyInstance } from 'fastify'

import { secondsFromNow } from '../../db/columns'
import { transact } from '../../db/database'
import { serve } from '../../plugins/serve'
import type { Services } from '../../services'
import { accountLetters } from './account-letters'
import { findAccount, updateAccount } from './accounts.repository'
import { createCodes } from './codes.service'
import { createChallenges } from './identity'
import {
	RESET_WAIT_DAYS,
	createPasswords,
	hashPassword
} from './passwords.service'

/** Signing in and out, and the way back from a forgotten password. */
export function signInRoutes(app: FastifyInstance, services: Services) {
	const { db, events, settings, signIns } = services
	const letters = accountLetters(settings.PUBLIC_URL)
	const challenges = createChallenges(services)
	const codes = createCodes(services)
	const passwords = createPasswords(services)

	serve(app, routes.signIn, ({ body, request: { network } }) =>
		passwords.signIn({ ...body, network })
	)

	serve(app, routes.refresh, ({ body }) =>
		signIns.refresh(body.refresh_token)
	)

	serve(app, routes.signOut, ({ caller }) =>
		transact(db, tx =>
			signIns.end(tx, caller.userId, { id: caller.signInId })
		)
	)

	serve(
		app,
		routes.mailPasswordCode,
		async ({ body: { email }, request: { network } }) => {
			const known = await findAccount(db, email)
			await codes.mail(
				'password',
				{ email, network },
				known ? letters.passwordCode : letters.notRegistered
			)
		}
	)

	serve(app, routes.resetPassword, ({ body, request: { network } }) =>
		codes.redeem('password', { ...body, network }, async tx => {
			const account = await findAccount(tx, body.email)
			if (!account) return
			await updateAccount(tx, account.id, {
				pending_password_hash: await hashPassword(body.password),
				password_reset_at: secondsFromNow(RESET_WAIT_DAYS * 86_400)
			})
			// A sign-in from an earlier reset must not confirm this one's password.
			await signIns.end(tx, account.id, { scope: 'keys' })
			tx.afterCommit(() =>
				events.publish([account.id], { type: 'account.changed' })
			)
		})
	)

	serve(app, routes.confirmPasswordReset, ({ body, caller }) =>
		transact(db, async tx => {
			const account = await challenges.requireProof(tx, caller, body)
			const signIn = await signIns.lock(tx, caller.signInId)
			if (signIn.scope === 'keys') {
				await signIns.end(tx, account.id, { except: signIn.id })
				await passwords.completeReset(tx, account)
			}
			return signIns.tokensFor(signIn)
		})
	)

	serve(app, routes.cancelPasswordReset, ({ caller }) =>
		transact(db, tx => passwords.cancelReset(tx, caller.userId))
	)
}
