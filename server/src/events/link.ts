import type { WebSocket } from '@fastify/websocket'
import {
	HEARTBEAT_MS,
	SOCKET_UNAUTHORIZED,
	type ServerEvent,
	clientFrameSchema
} from '@waxfold/protocol'

import { RATES } from '../limits/rates.data'
import type { ServerModule } from '../modules/module.interface'
import type { Caller } from '../modules/sign-ins/sign-ins.service'
import { Refusal } from '../refusal'
import type { Services } from '../services'
import type { Hub, Link } from './hub'

const SOCKETS_PER_USER = 50
const MAX_WAITING_FRAMES = 200
/** A device that reads this slowly is better off reconnecting and catching up. */
const MAX_UNSENT_BYTES = 4_000_000
const POLICY_VIOLATION = 1008
const TRY_AGAIN_LATER = 1013

function parseFrame(text: string) {
	try {
		return clientFrameSchema.parse(JSON.parse(text))
	} catch {
		return null
	}
}

/** Serves one socket, from its first frame to its end. */
export function openLink(
	socket: WebSocket,
	hub: Hub,
	{ signIns, limits, log }: Services,
	modules: ServerModule[]
) {
	const silence = setTimeout(() => socket.terminate(), 2.5 * HEARTBEAT_MS)
	let expiry = setTimeout(signOut, HEARTBEAT_MS)
	let catchingUp: NodeJS.Timeout | undefined
	let signedIn: { token: string; caller: Caller } | null = null
	let turn = Promise.resolve()
	let waiting = 0

	const isOpen = () => socket.readyState === socket.OPEN
	const say = (event: ServerEvent) => link.send(JSON.stringify(event))
	const recheck = async () => signIns.authenticate(signedIn?.token ?? '')

	const link: Link = {
		signInId: () => signedIn?.caller.signInId,
		send: json =>
			socket.bufferedAmount > MAX_UNSENT_BYTES
				? socket.terminate()
				: socket.send(json),
		recheck: () => inTurn(recheck),
		catchUp(afterMs) {
			catchingUp ??= setTimeout(() => inTurn(greet), afterMs)
		}
	}

	function signOut() {
		socket.close(SOCKET_UNAUTHORIZED, 'Not signed in')
	}

	function fail(err: unknown) {
		if (!(err instanceof Refusal)) {
			log.error({ err }, 'A socket failed')
			socket.close(TRY_AGAIN_LATER)
		} else if (err.code === 'unauthorized') signOut()
		else if (err.code === 'rate_limited')
			socket.close(TRY_AGAIN_LATER, err.message)
	}

	function inTurn(step: () => Promise<unknown>) {
		if (++waiting > MAX_WAITING_FRAMES) return socket.terminate()
		turn = turn.then(async () => {
			if (isOpen()) await step().catch(fail)
			waiting--
		})
	}

	async function greet() {
		catchingUp = undefined
		await recheck()
		say({ type: 'ready' })
	}

	async function signIn(token: string) {
		const caller = await signIns.authenticate(token)
		const before = signedIn?.caller.userId
		if (
			!isOpen() ||
			caller.scope !== 'full' ||
			(before && before !== caller.userId)
		)
			return signOut()
		signedIn = { token, caller }
		clearTimeout(expiry)
		expiry = setTimeout(signOut, caller.expiresAt - Date.now())
		if (before) return
		if (hub.countOf(caller.userId) >= limits.scaled(SOCKETS_PER_USER))
			throw new Refusal('rate_limited', 'Too many open sockets')
		hub.add(caller.userId, link)
		await greet()
	}

	async function hear(text: string) {
		const frame = parseFrame(text)
		if (signedIn)
			await limits.take(RATES.framesPerSignIn, signedIn.caller.signInId)
		if (frame?.type === 'auth') return signIn(frame.token)
		if (!signedIn) return signOut()
		if (!frame) return socket.close(POLICY_VIOLATION, 'Malformed frame')
		if (frame.type === 'ping') return say({ type: 'pong' })
		for (const module of modules)
			await module.onFrame?.(signedIn.caller, frame)
	}

	socket.on('message', (data: Buffer) => {
		silence.refresh()
		inTurn(() => hear(data.toString()))
	})
	socket.on('close', () => {
		for (const timer of [silence, expiry, catchingUp]) clearTimeout(timer)
		if (signedIn) hub.remove(signedIn.caller.userId, link)
	})
}
