import {
	type ClientFrame,
	HEARTBEAT_MS,
	SOCKET_PATH,
	SOCKET_UNAUTHORIZED,
	type ServerEvent,
	serverEventSchema
} from '@waxfold/protocol'

import type { OpenSocket, Socket } from '@/platform/network/network.interface'
import { backoffMs } from '@/utils/backoff'
import { createEmitter } from '@/utils/emitter'

import type { Api } from '../api/client.api'
import { lifetimeMs } from '../api/tokens.api'

/** The share of a token's life after which the socket is given a new one. */
const RENEW_AT = 0.75

function parseEvent(text: string) {
	try {
		return serverEventSchema.parse(JSON.parse(text))
	} catch {
		// A newer server may send events that this app does not know.
		return null
	}
}

/** Keeps one authenticated socket open. */
export function createRealtime(
	openSocket: OpenSocket,
	{ serverUrl, tokens }: Pick<Api, 'serverUrl' | 'tokens'>
) {
	const url = serverUrl.replace(/^http/, 'ws') + SOCKET_PATH
	const events = createEmitter<ServerEvent>()
	const drops = createEmitter()
	let link: { socket: Socket; ready: boolean; hangUp(): void } | null = null
	let reconnect: ReturnType<typeof setTimeout> | undefined
	let failures = 0

	function disconnect() {
		clearTimeout(reconnect)
		link?.hangUp()
		link = null
	}

	function connect() {
		disconnect()
		let live = true
		let heard = true
		let token = tokens.access()
		let renewal: ReturnType<typeof setTimeout> | undefined
		const say = (frame: ClientFrame) => socket.send(JSON.stringify(frame))

		function authenticate(next: string) {
			if (!live) return
			token = next
			say({ type: 'auth', token })
			renewal = setTimeout(
				() =>
					void tokens.replace(token).then(authenticate, () => drop()),
				RENEW_AT * lifetimeMs(token)
			)
		}

		function drop(code?: number) {
			if (!live) return
			disconnect()
			reconnect = setTimeout(connect, backoffMs(++failures))
			// A failed refresh shows as a drop: the requests that follow find out why.
			if (code === SOCKET_UNAUTHORIZED)
				tokens.replace(token).catch(() => drops.emit())
			else drops.emit()
		}

		const socket = openSocket(url, {
			onOpen: () => authenticate(tokens.access()),
			onClose: drop,
			onText(text) {
				heard = true
				const event = parseEvent(text)
				if (!live || !link || !event) return
				if (event.type === 'ready') {
					link.ready = true
					failures = 0
				}
				events.emit(event)
			}
		})

		const heartbeat = setInterval(() => {
			if (!heard || !link?.ready) return drop()
			heard = false
			say({ type: 'ping' })
		}, HEARTBEAT_MS)

		link = {
			socket,
			ready: false,
			hangUp() {
				live = false
				clearInterval(heartbeat)
				clearTimeout(renewal)
				socket.close()
			}
		}
	}

	return {
		/** Opens a new socket now, in place of any other. */
		connect,
		disconnect,
		onDrop: drops.subscribe,

		on<Type extends ServerEvent['type']>(
			type: Type,
			listener: (event: Extract<ServerEvent, { type: Type }>) => void
		) {
			return events.subscribe(event => {
				if (event.type === type)
					listener(event as Extract<ServerEvent, { type: Type }>)
			})
		},

		/** For hints such as typing, which are dropped while the socket is down. */
		send(frame: ClientFrame) {
			if (link?.ready) link.socket.send(JSON.stringify(frame))
		}
	}
}
