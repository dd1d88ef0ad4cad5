import {
	type Route,
	type RouteInput,
	type RouteReply,
	routes
} from '@waxfold/protocol'
import axios from 'axios'

import type { Platform } from '@/platform/platform.interface'
import { createEmitter } from '@/utils/emitter'
import { UserError } from '@/utils/user-error'

import { ApiError, OfflineError } from './error.api'
import { type Credentials, createTokenKeeper } from './tokens.api'
import { transferAdapter } from './transfer.api'

const TIMEOUT_MS = 30_000
/** For routes with a raised body limit, whose requests can take minutes on a slow line. */
const LARGE_TIMEOUT_MS = 300_000
const BEARER = 'Bearer '

type Transport = Pick<Platform, 'http' | 'transfer'>

interface CallOptions {
	signal?: AbortSignal
	/** For a binary route: the name in `BlobFiles` to send, or to store the reply under. */
	file?: string
	onProgress?: (fraction: number) => void
	/** For a request that itself ends the sign-in, which the socket may report first. */
	outlivesSession?: boolean
}

interface Parts {
	params?: Record<string, string | number>
	query?: object
	body?: object
}

function connect({ http, transfer }: Transport, serverUrl: string) {
	const client = axios.create({
		baseURL: serverUrl,
		adapter: http,
		validateStatus: null
	})
	const reach = createEmitter<boolean>()
	const underWay = new Set<() => void>()
	let closed = false

	async function send(
		route: Route,
		parts: Parts,
		{ signal, file, onProgress, outlivesSession }: CallOptions
	) {
		const request = new AbortController()
		const abort = () => request.abort()
		if (!outlivesSession) underWay.add(abort)
		signal?.addEventListener('abort', abort)
		if (closed || signal?.aborted) abort()
		const move =
			route.binary === 'request' ? transfer.upload : transfer.download
		try {
			const reply = await client.request<unknown>({
				method: route.method,
				url: route.path.replace(/:(\w+)/g, (_, name: string) =>
					encodeURIComponent(String(parts.params?.[name]))
				),
				params: parts.query,
				data: parts.body,
				headers: {
					'Content-Type': parts.body ? 'application/json' : false
				},
				timeout: route.bodyLimit ? LARGE_TIMEOUT_MS : TIMEOUT_MS,
				signal: request.signal,
				adapter: file
					? transferAdapter(move, file, {
							signal: request.signal,
							onProgress
						})
					: http
			})
			reach.emit(![502, 503, 504].includes(reply.status))
			return reply
		} catch (error) {
			if (error instanceof UserError) throw error
			if (!request.signal.aborted) reach.emit(false)
			throw new OfflineError(error)
		} finally {
			underWay.delete(abort)
			signal?.removeEventListener('abort', abort)
		}
	}

	const api = {
		serverUrl,
		/** Whether each request reached a working server. */
		onReach: reach.subscribe,

		async call<R extends Route>(
			route: R,
			input: RouteInput<R>,
			options: CallOptions = {}
		): Promise<RouteReply<R>> {
			const { status, data, headers } = await send(
				route,
				input as Parts,
				options
			)
			if (status >= 300)
				throw new ApiError(status, data, headers['retry-after'])
			const reply = route.reply?.safeParse(data)
			// A captive portal answers 200 to anything, and that must not count as stored.
			const genuine = reply
				? reply.success
				: route.binary === 'reply' || status === 204
			if (!genuine) throw new OfflineError(reply?.error)
			return reply?.data as RouteReply<R>
		},

		close() {
			closed = true
			underWay.forEach(abort => abort())
		}
	}
	return { client, api }
}

/** For the routes that need no sign-in. */
export const createPublicApi = (transport: Transport, serverUrl: string) =>
	connect(transport, serverUrl).api

export function createApi(
	transport: Transport,
	serverUrl: string,
	credentials: Credentials
) {
	const { client, api } = connect(transport, serverUrl)
	const anonymous = connect(transport, serverUrl)
	const tokens = createTokenKeeper(credentials, refresh_token =>
		anonymous.api.call(routes.refresh, { body: { refresh_token } })
	)

	client.interceptors.request.use(config => {
		config.headers.Authorization = BEARER + tokens.access()
		return config
	})
	client.interceptors.response.use(async reply => {
		if (reply.status !== 401) return reply
		const { headers } = reply.config
		const spent = String(headers.Authorization).slice(BEARER.length)
		headers.Authorization = BEARER + (await tokens.replace(spent))
		// This client has no interceptors, so there is only one retry.
		return anonymous.client.request(reply.config)
	})

	return {
		...api,
		tokens,
		close() {
			api.close()
			anonymous.api.close()
		}
	}
}

export type Api = ReturnType<typeof createApi>
