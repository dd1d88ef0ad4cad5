import { createHash, randomUUID } from 'node:crypto'

import { type Database, type Transaction, transact } from '../../db/database'
import type { Events } from '../../events/events'
import { Refusal } from '../../refusal'
import type { Settings } from '../../settings'
import { cacheCallers } from './caller-cache'
import * as repository from './sign-ins.repository'
import type { SignIn } from './sign-ins.tables'
import { IDLE_SECONDS, createTokens } from './tokens'

export interface Caller {
	userId: string
	signInId: string
	scope: SignIn['scope']
	expiresAt: number
}

export const signInEnded = () =>
	new Refusal('unauthorized', 'Your sign-in has ended. Sign in again.')

export const accountSuspended = () =>
	new Refusal(
		'suspended',
		'This account is suspended. Ask the server’s administrator.'
	)

export function createSignIns(
	settings: Settings,
	db: Database,
	events: Events
) {
	const tokens = createTokens(settings)

	async function check(accessToken: string): Promise<Caller> {
		const claims = await tokens.read('access', accessToken)
		if (!claims) throw signInEnded()
		const [signIn] = await repository.selectSignIn(db, claims.sid)
		if (!signIn || signIn.suspended) throw signInEnded()
		return {
			userId: signIn.user_id,
			signInId: signIn.id,
			scope: signIn.scope,
			expiresAt: 1000 * claims.exp
		}
	}

	async function lock(tx: Transaction, id: string) {
		const [signIn] = await repository.lockSignIn(tx, id)
		if (!signIn) throw signInEnded()
		if (signIn.suspended) throw accountSuspended()
		return signIn
	}

	async function end(
		tx: Transaction,
		userId: string,
		which: repository.Selection = {}
	) {
		await repository.deleteSignIns(tx, userId, which)
		await events.signInsChanged(tx, userId)
	}

	return {
		authenticate: cacheCallers(events, check),
		tokensFor: tokens.issue,
		lock,
		end,

		async start(tx: Transaction, user_id: string, scope: SignIn['scope']) {
			const signIn = { id: randomUUID(), user_id, scope, generation: 0 }
			await repository.insertSignIn(tx, signIn)
			return { ...(await tokens.issue(signIn)), scope }
		},

		/**
		 * A token can be spent again until one of its successors is, so a lost
		 * reply does no harm. Any other old token shows that there are two holders.
		 */
		async refresh(token: string) {
			const claims = await tokens.read('refresh', token)
			if (!claims) throw signInEnded()
			const { sid: id, generation } = claims
			const refresh_hash = createHash('sha256')
				.update(token)
				.digest('hex')
			const next = await transact(db, async tx => {
				const signIn = await lock(tx, id)
				if (
					generation <= signIn.generation &&
					refresh_hash !== signIn.refresh_hash
				)
					return end(tx, signIn.user_id, { id })
				await repository.recordRefresh(tx, id, {
					generation,
					refresh_hash
				})
				return tokens.issue({ ...signIn, generation })
			})
			if (!next) throw signInEnded()
			return next
		},

		/** Gives full access to the sign-ins that were waiting for a password reset. */
		async widen(tx: Transaction, userId: string) {
			await repository.widenSignIns(tx, userId)
			await events.signInsChanged(tx, userId)
		},

		sweep: async () => repository.deleteIdleSignIns(db, IDLE_SECONDS)
	}
}
