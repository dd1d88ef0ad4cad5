import { and, eq, gt, lt, sql } from 'drizzle-orm'
import { createHmac } from 'node:crypto'

import { now, secondsFromNow } from '../../db/columns'
import type { Queries } from '../../db/database'
import type { Services } from '../../services'
import { oneTimeSecrets as secrets } from './accounts.tables'

export type Purpose = typeof secrets.$inferSelect.purpose

export const SECRET_MINUTES = 30
const TRIES = 5

const isLive = (purpose: Purpose, subject: string) =>
	and(
		eq(secrets.purpose, purpose),
		eq(secrets.subject, subject),
		gt(secrets.expires_at, now)
	)

export function createOneTimeSecrets({ db, settings }: Services) {
	// Keyed, because a plain hash of six digits hides nothing.
	const hashOf = (...parts: string[]) =>
		createHmac('sha256', settings.TOKEN_SECRET)
			.update(JSON.stringify(parts))
			.digest('hex')

	return {
		/** Replaces the subject's earlier secret of this purpose. */
		async keep(
			purpose: Purpose,
			subject: string,
			secret: string,
			tx: Queries = db
		) {
			const fresh = {
				hash: hashOf(purpose, subject, secret),
				tries: 0,
				expires_at: secondsFromNow(60 * SECRET_MINUTES)
			}
			await tx
				.insert(secrets)
				.values({ purpose, subject, ...fresh })
				.onConflictDoUpdate({
					target: [secrets.purpose, secrets.subject],
					set: fresh
				})
			return secret
		},

		/** False once the secret has been tried too often. */
		async countTry(purpose: Purpose, subject: string) {
			const { rowCount } = await db
				.update(secrets)
				.set({ tries: sql`${secrets.tries} + 1` })
				.where(and(isLive(purpose, subject), lt(secrets.tries, TRIES)))
			return rowCount === 1
		},

		/** True at most once, for the right secret. */
		async spend(
			tx: Queries,
			purpose: Purpose,
			subject: string,
			secret: string
		) {
			const { rowCount } = await tx
				.delete(secrets)
				.where(
					and(
						isLive(purpose, subject),
						eq(secrets.hash, hashOf(purpose, subject, secret))
					)
				)
			return rowCount === 1
		},

		sweep: async () => db.delete(secrets).where(lt(secrets.expires_at, now))
	}
}
