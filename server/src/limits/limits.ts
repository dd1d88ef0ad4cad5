import { getTableName, lt } from 'drizzle-orm'
import {
	type RateLimiterAbstract,
	RateLimiterMemory,
	RateLimiterPostgres,
	RateLimiterRes
} from 'rate-limiter-flexible'

import type { Database } from '../db/database'
import { Refusal } from '../refusal'
import type { Settings } from '../settings'
import { rateLimits } from './limits.tables'

export interface Rate {
	name: string
	count: number
	seconds: number
	/** Completes "Too many …". */
	what: string
	/** Counted in the database, so that it holds across servers and restarts. */
	shared?: boolean
}

function tooMany({ what }: Rate, waitMs: number) {
	const minutes = Math.ceil(waitMs / 60_000)
	const wait =
		minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minutes`
	return new Refusal(
		'rate_limited',
		`Too many ${what}. Try again in ${minutes > 1 ? wait : 'a minute'}.`,
		{ retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)) }
	)
}

export function createLimits({ RATE_LIMIT_FACTOR }: Settings, db: Database) {
	const limiters = new Map<string, RateLimiterAbstract>()
	const scaled = (count: number) => Math.ceil(count * RATE_LIMIT_FACTOR)

	function createLimiter({ name, count, seconds, shared }: Rate) {
		const rule = {
			keyPrefix: name,
			points: scaled(count),
			duration: seconds
		}
		const limiter = shared
			? new RateLimiterPostgres({
					...rule,
					storeClient: db.$client,
					storeType: 'pool',
					tableName: getTableName(rateLimits),
					tableCreated: true,
					clearExpiredByTimeout: false
				})
			: new RateLimiterMemory(rule)
		limiters.set(name, limiter)
		return limiter
	}

	const limiterOf = (rate: Rate) =>
		limiters.get(rate.name) ?? createLimiter(rate)

	/** Counts one use by `who`, and refuses with 429 once there are too many. */
	async function take(rate: Rate, who: string) {
		try {
			await limiterOf(rate).consume(who)
		} catch (error) {
			throw error instanceof RateLimiterRes
				? tooMany(rate, error.msBeforeNext)
				: error
		}
	}

	return {
		scaled,
		take,

		/** Limits failed attempts. Each is counted first, so that parallel ones cannot slip past. */
		async onFailures<T>(
			rates: readonly (readonly [rate: Rate, who: string])[],
			attempt: () => Promise<T>
		) {
			for (const [rate, who] of rates) await take(rate, who)
			const result = await attempt()
			for (const [rate, who] of rates) await limiterOf(rate).reward(who)
			return result
		},

		sweep: async () =>
			db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()))
	}
}
