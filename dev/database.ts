import { userInfo } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'

export const MIGRATIONS = join(__dirname, '../server/migrations')

/** Where Debian, macOS and containers let a local user in. */
const LOCAL_HOSTS = ['localhost', '/var/run/postgresql', '/tmp']
const NO_SUCH_DATABASE = '3D000'

const nameOf = (url: string) =>
	pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)))

export const withDatabase = (url: string, name: string) =>
	Object.assign(new URL(url), { pathname: `/${name}` }).href

export async function runSql(url: string, text: string, values?: unknown[]) {
	const client = new pg.Client({
		connectionString: url,
		connectionTimeoutMillis: 15_000
	})
	try {
		await client.connect()
		return (await client.query(text, values)).rows
	} finally {
		await client.end()
	}
}

const localUrl = (host: string) =>
	`postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@${encodeURIComponent(host)}/postgres`

/** The address of a database from which others can be created: on `DATABASE_URL`'s server, or the local one. */
export async function findPostgres() {
	const given = process.env.DATABASE_URL
	const candidates = given
		? [given, withDatabase(given, 'postgres')]
		: LOCAL_HOSTS.map(localUrl)
	const reasons: string[] = []
	for (const url of candidates)
		try {
			await runSql(url, 'select')
			return url
		} catch (error) {
			const { message, code } = error as pg.DatabaseError
			reasons.push(message || String(code))
		}
	throw new Error(
		`Cannot reach PostgreSQL (${reasons[0]}).\nStart it, or set its address: DATABASE_URL=postgres://user:password@localhost:5432/waxfold`
	)
}

/** Creates the database that `url` names, unless it exists. */
export async function ensureDatabase(postgres: string, url: string) {
	try {
		await runSql(url, 'select')
	} catch (error) {
		if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw error
		await runSql(postgres, `create database ${nameOf(url)}`)
	}
}

export const dropDatabase = (postgres: string, url: string) =>
	runSql(postgres, `drop database if exists ${nameOf(url)} with (force)`)
