import { type ErrorCode, errorReplySchema } from '@waxfold/protocol'
import { ZodError } from 'zod'

import { IntegrityError } from '@/libs/e2ee/integrity'
import { UserError } from '@/utils/user-error'

/** No whole reply came, so the request may or may not have taken effect. */
export class OfflineError extends UserError {
	override name = 'OfflineError'

	constructor(cause?: unknown) {
		super('Cannot reach the server. Check your connection and try again.', {
			cause
		})
	}
}

/** For a reply that did not come from Waxfold itself, such as a proxy's. */
function wordStatus(status: number) {
	if (status === 413)
		return 'A size limit on the server’s side refused this upload. Ask its administrator to raise the limit, then retry.'
	if (status >= 500)
		return 'The server is not available right now. Try again in a moment.'
	return `The server gave an unexpected answer (HTTP ${status}). Check its address, or try again.`
}

export class ApiError extends UserError {
	override name = 'ApiError'
	readonly status: number
	/** Missing when the reply is not the Waxfold server's own. */
	readonly code?: string
	/** With `duplicate`, the item that is already stored. Check that it is ours. */
	readonly stored?: unknown
	readonly retryAfterMs: number

	constructor(status: number, body: unknown, retryAfter?: unknown) {
		const reply = errorReplySchema.safeParse(body).data
		super(reply?.message ?? wordStatus(status))
		this.status = status
		this.code = reply?.code
		this.stored = reply?.stored
		this.retryAfterMs = 1000 * (Number(retryAfter) || 0)
	}
}

export const hasCode = (
	error: unknown,
	...codes: ErrorCode[]
): error is ApiError & { code: ErrorCode } =>
	error instanceof ApiError && codes.some(code => code === error.code)

/** Whether the same request may succeed later with no change. */
export const isPassing = (error: unknown) =>
	error instanceof OfflineError ||
	(error instanceof ApiError &&
		(error.status >= 500 || [401, 408, 429].includes(error.status)))

/** The one place that turns a failure into words for the user. */
export function describeError(error: unknown): string {
	if (error instanceof UserError) return error.message
	if (error instanceof IntegrityError)
		return 'This file is damaged or was altered'
	if (error instanceof ZodError && error.issues[0])
		return error.issues[0].message
	const detail =
		error instanceof Error ? ` (${error.message || error.name})` : ''
	return `Something went wrong${detail}. Try again.`
}
