import swagger from '@fastify/swagger'
import { type Route, errorReplySchema, routes } from '@waxfold/protocol'
import Fastify from 'fastify'
import {
	jsonSchemaTransform,
	serializerCompiler,
	validatorCompiler
} from 'fastify-type-provider-zod'
import { z } from 'zod'

import { version } from '../package.json'
import { requestSchemas } from '../server/src/plugins/serve'

const OCTETS = 'application/octet-stream'
const ciphertext = z.string().meta({ format: 'binary' })

function successOf({ reply, binary }: Route) {
	if (binary === 'reply')
		return { 200: { content: { [OCTETS]: { schema: ciphertext } } } }
	return reply ? { 200: reply } : { 204: z.null() }
}

/** The OpenAPI description of the protocol's routes. */
export async function buildOpenApi() {
	const app = Fastify()
		.setValidatorCompiler(validatorCompiler)
		.setSerializerCompiler(serializerCompiler)
	await app.register(swagger, {
		transform: jsonSchemaTransform,
		openapi: {
			openapi: '3.1.0',
			info: { title: 'Waxfold', version },
			components: {
				securitySchemes: {
					accessToken: { type: 'http', scheme: 'bearer' }
				}
			}
		}
	})
	for (const [operationId, route] of Object.entries<Route>(routes))
		app.route({
			method: route.method,
			url: route.path,
			handler() {},
			schema: {
				operationId,
				summary: route.summary,
				security:
					route.access === 'public' ? [] : [{ accessToken: [] }],
				...requestSchemas(route),
				...(route.binary === 'request' && {
					consumes: [OCTETS],
					body: ciphertext
				}),
				response: { ...successOf(route), default: errorReplySchema }
			}
		})
	await app.ready()
	return app.swagger()
}
