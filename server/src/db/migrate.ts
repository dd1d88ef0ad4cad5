import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'

import { connectionOptions } from './database'

/** Servers that start together take turns. The lock ends with the connection. */
export async function applyMigrations(url: string, migrationsFolder: string) {
	const client = new pg.Client(connectionOptions(url))
	// The query under way reports a lost connection.
	client.on('error', () => {})
	await client.connect()
	try {
		await client.query(`select pg_advisory_lock(hashtext('migrations'))`)
		await migrate(drizzle(client), { migrationsFolder })
	} finally {
		await client.end()
	}
}
