import type { ErrorCode } from '@waxfold/protocol'

interface Details extends ErrorOptions {
	/** With `duplicate`, the item that is already stored. */
	stored?: unknown
	retryAfterSeconds?: number
}

/** An answer for the caller. The app shows its message as it is. */
export class Refusal extends Error {
	override name = 'Refusal'

	constructor(
		readonly code: ErrorCode,
		message: string,
		readonly details: Details = {}
	) {
		super(message, details)
	}
}
