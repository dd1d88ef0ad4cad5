import plugin from 'fastify-plugin'
import { validatorCompiler } from 'fastify-type-provider-zod'
import type { z } from 'zod'

import { Refusal } from '../refusal'

const HARMLESS_ESCAPE = /\\\\|\\ud[89ab]..\\ud[c-f]../gi
const NUL_OR_SURROGATE = /\\u(0000|d[89a-f])/i

/** JSON can only carry what PostgreSQL cannot store as an escape. */
const isStorable = (json: string) =>
	!json.includes('\\u') ||
	!NUL_OR_SURROGATE.test(json.replace(HARMLESS_ESCAPE, ' '))

/** Reads requests and writes replies by their zod schemas. */
export const bodies = plugin(async app => {
	const parseJson = app.getDefaultJsonParser('error', 'error')

	app.setValidatorCompiler(validatorCompiler)
	// Parsing drops whatever the schema does not name, so a whole row cannot leak.
	app.setSerializerCompiler<z.ZodType>(
		({ schema }) =>
			reply =>
				JSON.stringify(schema.parse(reply))
	)

	app.removeAllContentTypeParsers()
	// An upload stays unread until its handler streams it.
	app.addContentTypeParser(
		'application/octet-stream',
		(_request, _body, done) => done(null)
	)
	app.addContentTypeParser<string>(
		'application/json',
		{ parseAs: 'string' },
		(request, text, done) =>
			void parseJson(request, text, (error, body: unknown) => {
				if (!error && !isStorable(text))
					done(
						new Refusal(
							'invalid',
							'Text cannot hold a NUL character or half of a surrogate pair.'
						)
					)
				else done(error, body)
			})
	)
})
