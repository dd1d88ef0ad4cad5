import { rm } from 'node:fs/promises'
import { join } from 'node:path'

/** These count failed tries, so a refusal may change them. */
const COUNTERS = ['rate_limits', 'one_time_secrets']

/** Notes every row and blob, to tell later whether any has changed and to put them back. */
export async function rememberState(server) {
	const query = async (text, values?) =>
		(await server.db.$client.query(text, values)).rows
	const tables = (
		await query(
			`select tablename from pg_tables where schemaname = 'public'`
		)
	).map(row => row.tablename)
	const readTables = async () =>
		(
			await query(
				`select ${tables.map(name => `(select json_agg(t order by t::text)::text from ${name} t) as ${name}`)}`
			)
		)[0]

	const rows = await readTables()
	const keys = await server.blobs.keys()
	const blobs = await Promise.all(keys.map(key => server.blobs.read(key)))

	async function changes() {
		const now = await readTables()
		const changed = tables.filter(name => now[name] !== rows[name])
		return String(await server.blobs.keys()) === String(keys)
			? changed
			: [...changed, 'the blob store']
	}

	async function restore() {
		await query(
			`with ${tables.map((name, at) => `t${at} as (delete from ${name})`)} select`
		)
		// In one statement, references are checked only at its end.
		await query(
			`with ${tables.map((name, at) => `t${at} as (insert into ${name} select * from json_populate_recordset(null::${name}, $${at + 1}))`)} select`,
			tables.map(name => rows[name])
		)
		for (const key of await server.blobs.keys())
			await rm(join(server.blobs.dir, key))
		await Promise.all(
			keys.map((key, at) => server.blobs.write(key, blobs[at]))
		)
	}

	/** Makes one request and undoes it. `changed` names what it had changed. */
	return async function tryOut(send) {
		const reply = await send()
		const changed = await changes()
		if (changed.length) await restore()
		return {
			...reply,
			changed: changed.filter(name => !COUNTERS.includes(name))
		}
	}
}
