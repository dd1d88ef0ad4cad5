import type { Route, RouteInput, RouteReply } from '@waxfold/protocol'
import type { FastifyInstance, FastifyRequest } from 'fastify'

import type { ByteStream } from '../blobs/blob-store.interface'
import type { Caller } from '../modules/sign-ins/sign-ins.service'
import { Refusal } from '../refusal'

type Call<R extends Route> = RouteInput<R> & {
	request: FastifyRequest
	caller: R['access'] extends 'public' ? null : Caller
	upload: R extends { binary: 'request' } ? ByteStream : null
}

type Answer<R extends Route> = R extends { binary: 'reply' }
	? ByteStream
	: R extends { reply: object }
		? RouteReply<R>
		: unknown

function uploadOf({ headers, raw, routeOptions }: FastifyRequest): ByteStream {
	const size = Number(headers['content-length'])
	if (headers['content-type'] !== 'application/octet-stream' || isNaN(size))
		throw new Refusal(
			'invalid',
			'Send the file as application/octet-stream, with its Content-Length.'
		)
	if (size > routeOptions.bodyLimit)
		throw new Refusal(
			'too_large',
			'This file is larger than the server accepts.'
		)
	return { size, stream: raw }
}

export const requestSchemas = (route: Route) => ({
	...(route.params && { params: route.params }),
	...(route.query && { querystring: route.query }),
	...(route.body && { body: route.body })
})

/** Registers one of the protocol's routes, with its access rule and its schemas. */
export function serve<R extends Route>(
	app: FastifyInstance,
	route: R,
	handler: (call: Call<R>) => Answer<R> | Promise<Answer<R>>
) {
	app.route({
		method: route.method,
		url: route.path,
		bodyLimit: route.bodyLimit,
		exposeHeadRoute: false,
		onRequest: route.access === 'public' ? [] : app.admit(route.access),
		schema: {
			...requestSchemas(route),
			...(route.reply && { response: { 200: route.reply } })
		},

		async handler(request, reply) {
			const { params, query, body, caller } = request
			const upload = route.binary === 'request' ? uploadOf(request) : null
			const call = { params, query, body, caller, upload, request }
			const answer = await handler(call as Call<R>)
			reply.header('cache-control', 'no-store')
			if (route.reply) return answer
			if (route.binary !== 'reply') return reply.status(204).send()
			const { size, stream } = answer as ByteStream
			return reply
				.type('application/octet-stream')
				.header('x-content-type-options', 'nosniff')
				.header('content-length', size)
				.send(stream)
		}
	})
}
