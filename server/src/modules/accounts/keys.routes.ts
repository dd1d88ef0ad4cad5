import { routes } from '@waxfold/protocol'
import type { FastifyInstance } from 'fastify'

import { transact } from '../../db/database'
import { serve } from '../../plugins/serve'
import { Refusal } from '../../refusal'
import type { Services } from '../../services'
import type { ServerModule } from '../module.interface'
import { accountLetters } from './account-letters'
import * as accounts from './accounts.repository'
import { createCodes } from './codes.service'
import { createChallenges, requireOpenable, requireUsable } from './identity'
import { createPasswords } from './passwords.service'

const changedElsewhere = (what: string) =>
	new Refusal(
		'stale',
		`Your ${what} was changed on another device. Try again.`
	)

/** The sealed secrets, the pin list, and replacing both after a lost passphrase. */
export function keyRoutes(
	app: FastifyInstance,
	services: Services,
	areas: ServerModule[]
) {
	const { db, events, settings, signIns } = services
	const letters = accountLetters(settings.PUBLIC_URL)
	const challenges = createChallenges(services)
	const codes = createCodes(services)
	const passwords = createPasswords(services)

	serve(app, routes.getChallenge, async ({ caller }) => ({
		challenge: await challenges.issue(caller)
	}))

	serve(app, routes.getKeys, async ({ caller }) => {
		const account = await accounts.getAccount(db, caller.userId)
		return { ...account, revision: account.keys_revision }
	})

	serve(app, routes.resealKeys, async ({ body, caller, request }) => {
		const { revision, password, proof, ...sealed } = body
		requireOpenable(sealed)
		await passwords.requireOwn(caller.userId, password, request.network)
		await transact(db, async tx => {
			const account = await challenges.requireProof(tx, caller, proof)
			if (revision !== account.keys_revision + 1)
				throw changedElsewhere('passphrase')
			await accounts.updateAccount(tx, account.id, {
				...sealed,
				keys_revision: revision
			})
		})
		events.publish([caller.userId], { type: 'account.changed' })
	})

	serve(app, routes.getPins, async ({ caller }) => {
		const pins = await accounts.findPins(db, caller.userId)
		if (!pins)
			throw new Refusal('not_found', 'This account has no pin list.')
		return pins
	})

	serve(app, routes.putPins, async ({ body, caller }) => {
		await transact(db, async tx => {
			// A key reset restarts the revisions, so a request from before it could match.
			await accounts.lockAccount(tx, caller.userId)
			await signIns.lock(tx, caller.signInId)
			if (!(await accounts.advancePins(tx, caller.userId, body)))
				throw changedElsewhere('list of trusted fingerprints')
		})
		events.publish([caller.userId], { type: 'contacts.changed' })
	})

	serve(
		app,
		routes.mailKeyResetCode,
		async ({ body, request: { network } }) => {
			await passwords.requireConfirmed({ ...body, network })
			await codes.mail(
				'key_reset',
				{ ...body, network },
				letters.keyResetCode
			)
		}
	)

	serve(app, routes.resetKeys, async ({ body, request: { network } }) => {
		requireUsable(body.identity)
		const { id } = await passwords.requireConfirmed({ ...body, network })
		return codes.redeem('key_reset', { ...body, network }, async tx => {
			const user = await accounts.lockAccount(tx, id)
			await accounts.replaceIdentity(tx, user, body.identity)
			await passwords.cancelReset(tx, id)
			await signIns.end(tx, id)
			for (const area of areas) await area.afterKeysReset?.(tx, id)
			return { ...(await signIns.start(tx, id, 'full')), user }
		})
	})
}
