import type { ServerEvent } from '@waxfold/protocol'
import { sql } from 'drizzle-orm'
import { EventEmitter } from 'node:events'

import type { Transaction } from '../db/database'
import type { Log } from '../log'
import { PEERS, type Role, openListener } from './listener'

const EVENTS = 'waxfold_events'
const SIGN_INS = 'waxfold_sign_ins'
const BATCH_MS = 20
const PART_BYTES = 7900

// A notice holds under 8,000 bytes. Those of one statement arrive together and
// in order, but equal ones are merged, so each part starts with its offset.
const NOTIFY_PEERS = `
	select pg_notify('${EVENTS}', at || ' ' || substr($1, at, ${PART_BYTES}))
	from generate_series(1, octet_length($1::text), ${PART_BYTES}) as at
	where exists (${PEERS})`

const toAscii = (json: string) =>
	json.replace(
		/[\u0080-\uffff]/g,
		unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`
	)

interface Heard {
	event: [userIds: readonly string[], json: string, exceptSignInId?: string]
	signInsChanged: [userId: string]
	loss: []
	gap: []
}

/** Carries events to this server's sockets at once, and to other servers in batches. */
export async function openEvents(databaseUrl: string, role: Role, log: Log) {
	const heard = new EventEmitter<Heard>()
	let timer: NodeJS.Timeout | undefined
	let outgoing = ''
	let incoming = ''

	function receive(part: string) {
		const lines = (incoming + part.slice(part.indexOf(' ') + 1)).split('\n')
		incoming = lines.pop() ?? ''
		for (const line of lines) {
			const [userIds = '', json = ''] = line.split('\t')
			heard.emit('event', userIds.split(','), json)
		}
	}

	const listener = await openListener(databaseUrl, role, log, {
		channels: {
			[EVENTS]: receive,
			[SIGN_INS]: userId => heard.emit('signInsChanged', userId)
		},
		onLoss() {
			incoming = ''
			heard.emit('loss')
		},
		onGap: () => heard.emit('gap')
	})

	async function flush() {
		const batch = outgoing
		clearTimeout(timer)
		timer = undefined
		outgoing = ''
		if (batch) await listener.send(NOTIFY_PEERS, toAscii(batch))
	}

	return {
		heard,
		isConnected: listener.isConnected,

		/** To every device of these users, less one that has it from this server's reply. Call it after the commit. */
		publish(
			userIds: readonly string[],
			event: ServerEvent,
			exceptSignInId?: string
		) {
			const json = JSON.stringify(event)
			heard.emit('event', userIds, json, exceptSignInId)
			outgoing += `${userIds.join()}\t${json}\n`
			timer ??= setTimeout(flush, BATCH_MS)
		},

		/** Makes every server check this user's tokens afresh. It commits with the change, so a crash cannot lose it. */
		async signInsChanged(tx: Transaction, userId: string) {
			await tx.execute(sql`select pg_notify(${SIGN_INS}, ${userId})`)
			tx.afterCommit(() => heard.emit('signInsChanged', userId))
		},

		async close() {
			await flush()
			await listener.close()
		}
	}
}

export type Events = Awaited<ReturnType<typeof openEvents>>
