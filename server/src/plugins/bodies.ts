import plugin from 'fastify-plugin'
import { z } from 'zod'

import { Refusal } from '../refusal'
import { faultOfJson } from './json-faults'

/** Naming a fault means listing them all, which in a larger body could exhaust the memory. */
const EXPLAINED_LENGTH = 2_000_000

const invalid = (message: string) => new Refusal('invalid', message)

/** Reads requests and writes replies by their zod schemas. */
export const bodies = plugin(async app => {
	const parseJson = app.getDefaultJsonParser('error', 'error')

	app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
		const compiled = z.compile(schema)
		return input => {
			const { data, error } = compiled.safeParse(input)
			const issue = error?.issues[0]
			return issue
				? {
						error: invalid(
							`${issue.path.join('.') || httpPart}: ${issue.message}`
						)
					}
				: { value: data }
		}
	})

	// Parsing drops whatever the schema does not name, so a whole row cannot leak.
	app.setSerializerCompiler<z.ZodType>(({ schema }) => {
		const compiled = z.compile(schema)
		return reply => JSON.stringify(compiled.parse(reply))
	})

	app.removeAllContentTypeParsers()
	// An upload stays unread until its handler streams it.
	app.addContentTypeParser(
		'application/octet-stream',
		(_request, _body, done) => done(null)
	)
	app.addContentTypeParser<string>(
		'application/json',
		{ parseAs: 'string' },
		(request, text, done) => {
			const fault = faultOfJson(text)
			if (fault) return done(invalid(fault))
			void parseJson(request, text, (error, body: unknown) => {
				const schema =
					text.length > EXPLAINED_LENGTH &&
					request.routeOptions.schema?.body
				if (
					!error &&
					schema instanceof z.ZodType &&
					!z.validate(schema, body)
				)
					done(
						invalid('The body does not follow this route’s schema.')
					)
				else done(error, body)
			})
		}
	)
})
