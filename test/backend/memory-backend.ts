import { ERROR_STATUS, routes } from '@waxfold/protocol'
import { jwtDecode } from 'jwt-decode'
import { EventEmitter } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'

import { createEmitter } from '@/utils/emitter'

import { createDisk, memoryStorage } from '../support/memory-storage'
import { nodeNetwork } from '../support/node-network'
import { accountRecords } from './account-records'
import { documentRecords } from './document-records'
import { Refusal } from './refusal'
import { threadRecords } from './thread-records'

const FAULTS = {
	401: new Refusal('unauthorized', 'Your sign-in has ended. Sign in again.'),
	403: new Refusal('revoked', 'No longer shared'),
	413: new Refusal('too_large', 'That is too large for this server.'),
	500: new Refusal('internal', 'The server had a problem. Try again.')
}

function findRoute({ method, path }) {
	for (const [name, route] of Object.entries(routes)) {
		const pattern = route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')
		const match = route.method === method && path.match(`^${pattern}$`)
		if (match) return { name, route, params: { ...match.groups } }
	}
}

/**
 * The server's REST calls and socket, for tests of the screens. It stores and
 * returns records. Who may do what is left to the real server.
 */
export function memoryBackend() {
	const events = new EventEmitter()
	const publish = (userIds, event) =>
		userIds.forEach(id => events.emit(id, event))
	const accounts = accountRecords(publish)
	const threads = threadRecords(accounts, publish)
	const handlers = {
		...accounts.handlers,
		...threads.handlers,
		...documentRecords(accounts, threads, publish)
	}
	const connectivity = createEmitter()
	const faults = new Map()
	let online = true

	function handle(request) {
		const { name, route, params } = findRoute(request)
		if (!handlers[name])
			throw new Refusal(
				'not_found',
				`The in-memory backend has no ${name}`
			)
		const token = request.headers.Authorization?.replace('Bearer ', '')
		const call = {
			params,
			me: token && jwtDecode(token).sub,
			body: route.body?.parse(request.body) ?? request.body,
			query: route.query?.parse(
				Object.fromEntries(new URL(request.url).searchParams)
			)
		}
		backend.calls.push(name)
		const fault = faults.get(name)?.shift()
		// As if an earlier try had been stored, and its reply lost.
		if (fault === 409) handlers[name](call)
		else if (fault) throw FAULTS[fault]

		const reply = handlers[name](call)
		if (route.reply) return { status: 200, body: route.reply.parse(reply) }
		return route.binary === 'reply'
			? { status: 200, body: reply }
			: { status: 204 }
	}

	async function answer(request) {
		await sleep(backend.delayMs)
		if (!online || request.signal?.aborted) throw new Error('No reply came')
		try {
			return handle(request)
		} catch (error) {
			if (!(error instanceof Refusal)) throw error
			const { code, message, stored } = error
			return {
				status: ERROR_STATUS[code],
				body: { code, message, stored }
			}
		}
	}

	function openSocket(_url, { onOpen, onText, onClose }) {
		let userId
		const tell = event => sleep().then(() => onText(JSON.stringify(event)))
		const close = () => {
			stopWatching()
			if (userId) events.off(userId, tell)
			onClose(1006)
		}
		const stopWatching = connectivity.subscribe(up => up || close())
		sleep().then(() => (online ? onOpen() : close()))
		return {
			close,
			send(text) {
				const frame = JSON.parse(text)
				if (frame.type === 'ping') tell({ type: 'pong' })
				if (frame.type !== 'auth' || userId) return
				userId = jwtDecode(frame.token).sub
				events.on(userId, tell)
				tell({ type: 'ready' })
			}
		}
	}

	const backend = {
		url: 'https://vault.example.org',
		codeFor: accounts.codeFor,
		delayMs: 0,
		/** The name of each route that was reached. */
		calls: [],
		setOnline(next) {
			online = next
			connectivity.emit(next)
		},
		/** Answers the route's next calls with 401, 403, 409, 413 or 500. */
		failNext: (name, ...statuses) => void faults.set(name, statuses),

		/** A new device's disk, and the part of its platform that leads here. */
		connect() {
			const disk = createDisk()
			const { platform, wire } = nodeNetwork(memoryStorage(disk).blobs)
			wire.intercept = answer
			const onChange = connectivity.subscribe
			return {
				disk,
				platform: {
					...platform,
					openSocket,
					connectivity: { onChange }
				}
			}
		}
	}
	return backend
}
