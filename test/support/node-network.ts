import axios from 'axios'
import { WebSocket } from 'ws'

import { createEmitter } from '@/utils/emitter'

const http = axios.create({
	proxy: false,
	validateStatus: null,
	responseType: 'arraybuffer',
	maxBodyLength: Infinity,
	maxRedirects: 0
})

async function exchange({ method, url, headers, body, signal }) {
	const data =
		body instanceof Uint8Array
			? Buffer.from(body.buffer, body.byteOffset, body.length)
			: body
	const reply = await http.request({
		method,
		url,
		headers: { 'Content-Type': false, ...headers },
		data,
		signal
	})
	const isJson = String(reply.headers['content-type']).includes('json')
	return {
		status: reply.status,
		headers: reply.headers,
		body: isJson
			? JSON.parse(reply.data.toString())
			: new Uint8Array(reply.data)
	}
}

const asText = body =>
	body instanceof Uint8Array
		? Buffer.from(body).toString()
		: JSON.stringify(body ?? '')

/**
 * A real network for a client in Node. Through `wire`, a test cuts the line or
 * stands between client and server:
 *
 *   wire.intercept = async (request, next) => reply
 *   wire.interceptEvent = event => event, another event, or null to drop it
 *
 * A request is { method, url, path, headers, body } and a reply is { status,
 * body }, where a body is parsed JSON or bytes.
 */
export function nodeNetwork(blobs) {
	const connectivity = createEmitter()
	const sockets = new Set()
	let online = true

	const wire = {
		intercept: null,
		interceptEvent: null,
		/** "METHOD /path" of each request made while online. */
		requests: [],
		dropSockets: () => sockets.forEach(socket => socket.terminate()),
		setOnline(next) {
			online = next
			if (!next) wire.dropSockets()
			connectivity.emit(next)
		}
	}

	async function send(outgoing) {
		if (!online) throw new Error('The network is down')
		const request = { ...outgoing, path: new URL(outgoing.url).pathname }
		wire.requests.push(`${request.method} ${request.path}`)
		const reply = await (wire.intercept
			? wire.intercept(request, (changed = request) => exchange(changed))
			: exchange(request))
		if (!online) throw new Error('The network went down')
		return reply
	}

	const platform = {
		connectivity: { onChange: connectivity.subscribe },

		async http(config) {
			const {
				status,
				headers = {},
				body
			} = await send({
				method: config.method.toUpperCase(),
				url: axios.getUri(config),
				headers: config.headers.toJSON(),
				body: config.data && JSON.parse(config.data),
				signal: config.signal
			})
			return {
				status,
				statusText: '',
				headers,
				data: asText(body),
				config
			}
		},

		transfer: {
			async upload(name, { url, headers, signal, onProgress }) {
				const file = await blobs.open(name)
				const { status, body } = await send({
					method: 'POST',
					url,
					signal,
					headers: {
						...headers,
						'Content-Type': 'application/octet-stream'
					},
					body: await file.read(0, file.size)
				})
				onProgress?.(1)
				return { status, body: asText(body) }
			},
			async download(name, { url, headers, signal, onProgress }) {
				const { status, body } = await send({
					method: 'GET',
					url,
					headers,
					signal
				})
				if (status !== 200) return { status, body: asText(body) }
				await blobs.write(name, [body])
				onProgress?.(1)
				return { status, body: '' }
			}
		},

		openSocket(url, { onOpen, onText, onClose }) {
			const socket = new WebSocket(url)
			sockets.add(socket)
			socket.on('open', onOpen)
			socket.on('message', data => {
				const event = JSON.parse(String(data))
				const heard = wire.interceptEvent
					? wire.interceptEvent(event)
					: event
				if (heard) onText(JSON.stringify(heard))
			})
			// Every error is followed by a close.
			socket.on('error', () => {})
			socket.on('close', code => {
				sockets.delete(socket)
				onClose(code)
			})
			if (!online) socket.terminate()
			return {
				send: text => socket.send(text),
				close: () => socket.terminate()
			}
		}
	}

	return { platform, wire }
}
