import { type DestinationStream, type Logger, pino } from 'pino'

export type Log = Logger

export const rootCause = (error: unknown): NodeJS.ErrnoException => {
	if (error instanceof AggregateError) return rootCause(error.errors[0])
	if (!(error instanceof Error)) return new Error(String(error))
	return error.cause ? rootCause(error.cause) : error
}

/** A failed query's wrapper and details quote its values, so neither is logged. */
function withoutValues(error: unknown) {
	const { name, code, message, stack } = rootCause(error)
	return { type: name, code, message, stack }
}

export const createLog = (level: string, output?: DestinationStream): Log =>
	pino({ level, serializers: { err: withoutValues } }, output)
