import { setTimeout as sleep } from 'node:timers/promises'
import pg from 'pg'

import { connectionOptions } from '../db/database'
import type { Log } from '../log'

/** The admin command holds no sockets, so its coming and going concerns nobody. */
export type Role = 'server' | 'admin'

const BEAT_MS = 1000

/** The other servers on this database, by their listening connections. */
export const PEERS = `select pid from pg_stat_get_activity(null)
	where application_name = 'waxfold-server' and pid <> pg_backend_pid()
	and datid = (select oid from pg_database where datname = current_database())`

interface Handlers {
	channels: Record<string, (payload: string) => void>
	onLoss(): void
	/** Notices may have been lost: by this server, or by one that died or was cut off. */
	onGap(): void
}

/** Keeps one LISTEN connection open, for ever. */
export async function openListener(
	url: string,
	role: Role,
	log: Log,
	handlers: Handlers
) {
	const closing = new AbortController()
	let current: pg.Client | null = null
	let knownPeers: string | null = null
	let turn: Promise<unknown> = Promise.resolve()

	function drop(client: pg.Client, err: unknown) {
		void client.end()
		if (client !== current) return
		log.warn({ err }, 'Lost the connection that carries events')
		current = null
		knownPeers = null
		handlers.onLoss()
	}

	function query(client: pg.Client, text: string, values?: string[]) {
		const result = turn.then(() =>
			client.query<{ pid: number }>(text, values)
		)
		turn = result.catch((error: unknown) => drop(client, error))
		return result
	}

	async function connect() {
		const client = new pg.Client({
			...connectionOptions(url),
			query_timeout: 10_000
		})
		client.on('error', error => drop(client, error))
		await client.connect()
		const { rows } = await query(
			client,
			`select pg_backend_pid() as pid, set_config('application_name', $1, false)`,
			[`waxfold-${role}`]
		)
		client.on('notification', ({ channel, processId, payload = '' }) => {
			if (processId !== rows[0]?.pid)
				handlers.channels[channel]?.(payload)
		})
		for (const channel of Object.keys(handlers.channels))
			await query(client, `listen ${channel}`)
		return (current = client)
	}

	async function readPeers() {
		const client = current ?? (await connect())
		const { rows } = await query(client, `${PEERS} order by pid`)
		return rows.map(row => row.pid).join()
	}

	async function watch() {
		const { signal } = closing
		while (await sleep(BEAT_MS, true, { signal }).catch(() => false)) {
			const peers = await readPeers().catch(() => null)
			if (peers !== null && peers !== knownPeers) handlers.onGap()
			knownPeers = peers
		}
	}

	knownPeers = await readPeers()
	const watching = watch()

	return {
		isConnected: () => current !== null,

		/** A failure drops the connection, which every server then sees as a gap. */
		async send(statement: string, payload: string) {
			if (current)
				await query(current, statement, [payload]).catch(() => {})
		},

		async close() {
			closing.abort()
			await watching
			await current?.end()
		}
	}
}
