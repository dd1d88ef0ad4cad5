import { KDF, SOCKET_PATH, encodeContext, routes } from '@waxfold/protocol'
import { generateKeyPairSync, randomBytes, randomUUID, sign } from 'node:crypto'
import { once } from 'node:events'
import http from 'node:http'
import { WebSocket } from 'ws'

// The API with no client in between, for what a real client would never send.

export const randomBase64 = bytes => randomBytes(bytes).toString('base64')
export const randomEmail = (domain = 'example.org') =>
	`${randomBytes(5).toString('hex')}@${domain}`

export const pathOf = (route, { params = {}, query = undefined } = {}) =>
	route.path.replace(/:(\w+)/g, (_, name) =>
		encodeURIComponent(String(params[name]).toWellFormed())
	) + (query ? `?${new URLSearchParams(query)}` : '')

/** A body of bytes goes as a file, a string as it is, and anything else as JSON. */
export async function request(server, route, input = {}) {
	const { body, token, headers } = input
	const isFile = body instanceof Uint8Array
	const reply = await fetch(server.url + pathOf(route, input), {
		method: route.method,
		headers: {
			...(token && { authorization: `Bearer ${token}` }),
			...(body !== undefined && {
				'content-type': isFile
					? 'application/octet-stream'
					: 'application/json'
			}),
			...headers
		},
		body: isFile || typeof body === 'string' ? body : JSON.stringify(body)
	})
	return {
		status: reply.status,
		headers: reply.headers,
		body: reply.headers.get('content-type')?.includes('json')
			? await reply.json()
			: Buffer.from(await reply.arrayBuffer())
	}
}

/** Resolves to the body, and rejects on a refusal. */
export async function succeed(server, route, input?) {
	const { status, body } = await request(server, route, input)
	if (status >= 300)
		throw new Error(`${route.path}: ${status} ${body.message}`)
	return body
}

/** Starts an upload whose bytes the caller writes to `stream`. */
export function beginUpload(server, token, size) {
	const path = pathOf(routes.uploadVersion, {
		params: { id: randomUUID() },
		query: { version_id: randomUUID() }
	})
	const stream = http.request(server.url + path, {
		method: 'POST',
		headers: {
			authorization: `Bearer ${token}`,
			'content-type': 'application/octet-stream',
			'content-length': size
		}
	})
	return {
		stream,
		status: once(stream, 'response').then(
			([reply]) => reply.resume().statusCode
		)
	}
}

let rsaKey

/** Keys that the server accepts. Its sealed parts are only noise. */
export function newIdentity() {
	rsaKey ??= generateKeyPairSync('rsa', { modulusLength: 2048 }).publicKey
	const { publicKey, privateKey } = generateKeyPairSync('ed25519')
	return {
		privateKey,
		identity: {
			public_key: rsaKey.export({ type: 'spki', format: 'pem' }),
			signing_key: publicKey
				.export({ type: 'spki', format: 'der' })
				.subarray(-32)
				.toString('base64'),
			wrapped_private_key: randomBase64(64),
			kdf_salt: randomBase64(KDF.saltBytes),
			kdf_iterations: KDF.iterations,
			pins: randomBase64(32)
		}
	}
}

function signedInDevice(server, login, signedIn) {
	const device = {
		...login,
		...signedIn,
		id: signedIn.user.id,
		request: (route, input = {}) =>
			request(server, route, { token: device.access_token, ...input }),
		succeed: (route, input = {}) =>
			succeed(server, route, { token: device.access_token, ...input }),

		/** The same account on one more device. */
		signIn: async (password = login.password) =>
			signedInDevice(
				server,
				login,
				await succeed(server, routes.signIn, {
					body: { email: login.email, password }
				})
			),

		async prove(key = login.privateKey) {
			const { challenge } = await device.succeed(routes.getChallenge)
			const signed = encodeContext(['challenge', device.id, challenge])
			return {
				challenge,
				signature: sign(null, signed, key).toString('base64')
			}
		}
	}
	return device
}

/** Calls a route that mails a code, and resolves to the code. */
export async function mailedCode(server, route, body) {
	await succeed(server, route, { body })
	return server.codeFor(body.email)
}

/** The body of a valid sign-up. */
export async function signUpBody(
	server,
	email = randomEmail(),
	identity = newIdentity().identity
) {
	const code = await mailedCode(server, routes.mailSignUpCode, { email })
	const { ticket } = await succeed(server, routes.checkSignUpCode, {
		body: { email, code }
	})
	return {
		ticket,
		email,
		display_name: 'Someone',
		password: randomBase64(32),
		identity
	}
}

/** Far cheaper than a real client, because it derives and seals nothing. */
export async function createAccount(server, email = randomEmail()) {
	const keys = newIdentity()
	const body = await signUpBody(server, email, keys.identity)
	return signedInDevice(
		server,
		{ email, password: body.password, ...keys },
		await succeed(server, routes.signUp, { body })
	)
}

/** With a token, it resolves once the server has answered the first frame. */
export async function openSocket(server, token?) {
	const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH)
	const events = []
	const closed = new Promise(resolve => socket.on('close', resolve))
	const say = frame => socket.send(JSON.stringify(frame))
	socket.on('message', data => events.push(JSON.parse(data)))
	await once(socket, 'open')
	// Every error is followed by a close.
	socket.on('error', () => {})
	const answered = () =>
		Promise.race([
			new Promise(resolve => socket.once('message', resolve)),
			closed
		])
	if (token !== undefined) {
		say({ type: 'auth', token })
		await answered()
	}
	return {
		socket,
		events,
		closed,
		say,
		answered,
		types: () => events.map(event => event.type)
	}
}
