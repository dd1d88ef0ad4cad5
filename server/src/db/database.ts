import { DrizzleQueryError } from 'drizzle-orm'
import { type NodePgQueryResultHKT, drizzle } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import pg from 'pg'

import type { Log } from '../log'
import type { Settings } from '../settings'

export const connectionOptions = (url: string) => ({
	connectionString: url,
	connectionTimeoutMillis: 15_000,
	keepAlive: true
})

export function openDatabase(settings: Settings, log: Log) {
	const pool = new pg.Pool({
		...connectionOptions(settings.DATABASE_URL),
		max: settings.DATABASE_CONNECTIONS,
		query_timeout: 30_000,
		// Frees the locks of a server that vanished without closing its connections.
		idle_in_transaction_session_timeout: 60_000
	})
	pool.on('error', err => log.warn({ err }, 'Lost a database connection'))
	// A connection in use reports its loss through its next query.
	pool.on('connect', client => client.on('error', () => {}))
	return drizzle(pool)
}

export type Database = ReturnType<typeof openDatabase>

/** The database or a transaction. */
export type Queries = PgDatabase<NodePgQueryResultHKT>

export type Transaction = Queries & {
	/** For events and clean-up, which must not happen if the transaction fails. */
	afterCommit(step: () => unknown): void
}

async function transactOnce<T>(
	db: Database,
	work: (tx: Transaction) => Promise<T>
): Promise<T> {
	const steps: (() => unknown)[] = []
	const afterCommit = (step: () => unknown) => void steps.push(step)
	// Given the pool, Drizzle never returns a connection whose BEGIN failed.
	const client = await db.$client.connect()
	const result = await drizzle(client)
		.transaction(tx => work(Object.assign(tx, { afterCommit })))
		.catch((error: unknown) => {
			client.release(error instanceof DrizzleQueryError)
			throw error
		})
	client.release()
	for (const step of steps) await step()
	return result
}

const DEADLOCK = '40P01'
const TRIES = 3

const isDeadlock = (error: unknown) =>
	error instanceof DrizzleQueryError &&
	error.cause instanceof pg.DatabaseError &&
	error.cause.code === DEADLOCK

/**
 * `work` runs again if PostgreSQL ends it to break a deadlock. Inside it, query only
 * through `tx`: waiting for a second connection can exhaust the pool.
 */
export async function transact<T>(
	db: Database,
	work: (tx: Transaction) => Promise<T>
): Promise<T> {
	for (let tries = 1; ; tries++) {
		try {
			return await transactOnce(db, work)
		} catch (error) {
			if (!isDeadlock(error) || tries === TRIES) throw error
		}
	}
}
