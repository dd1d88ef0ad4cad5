import { ERROR_STATUS } from '@waxfold/protocol'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import plugin from 'fastify-plugin'

import { rootCause } from '../log'
import { Refusal } from '../refusal'

/** System errors, and PostgreSQL's classes for connections, deadlocks, resources and shutdowns. */
const PASSING_CODE = /^(E[A-Z_]+|(08|40|53|57)...)$/
/** The driver gives these no code. */
const PASSING_MESSAGE = /connect|timeout/i
const DATA_EXCEPTION = /^22...$/
const FOREIGN_KEY_VIOLATION = '23503'

function refusalFor(error: FastifyError): Refusal {
	if (error instanceof Refusal) return error
	if (error.statusCode === 413)
		return new Refusal(
			'too_large',
			'This is larger than the server accepts.'
		)
	if (error.statusCode && error.statusCode < 500)
		return new Refusal('invalid', error.message)

	const { code = '', message } = rootCause(error)
	if (DATA_EXCEPTION.test(code))
		return new Refusal(
			'invalid',
			'A value is out of range, or cannot be stored.'
		)
	if (code === FOREIGN_KEY_VIOLATION)
		return new Refusal('not_found', 'That person or item no longer exists.')
	if (PASSING_CODE.test(code) || PASSING_MESSAGE.test(message))
		return new Refusal(
			'unavailable',
			'The server is not available right now. Try again in a moment.'
		)
	return new Refusal('internal', 'The server ran into a fault. Try again.')
}

export function answerError(
	err: FastifyError,
	request: FastifyRequest,
	reply: FastifyReply
) {
	const { code, message, details } = refusalFor(err)
	const status = ERROR_STATUS[code]
	const route = `${request.method} ${request.routeOptions.url}`
	if (status >= 500 && !request.socket.destroyed)
		request.log.error({ err, route }, 'A request failed')
	else request.log.debug({ code, route }, 'A request was refused')
	if (details.retryAfterSeconds)
		reply.header('retry-after', details.retryAfterSeconds)
	// Browsers read no answer until their whole upload has been taken.
	request.raw.removeAllListeners('readable').resume()
	reply
		.removeHeader('connection')
		.status(status)
		.type('application/json')
		.send({ code, message, stored: details.stored })
}

/** Every failure leaves as `{ code, message }`. */
export const errors = plugin(async app => {
	app.setErrorHandler(answerError)
	app.setNotFoundHandler(() => {
		throw new Refusal('not_found', 'The server has no such route.')
	})
})
