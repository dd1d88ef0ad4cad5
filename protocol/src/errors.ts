import { z } from 'zod'

/** Each error code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
	invalid: 400,
	wrong_code: 400,
	unauthorized: 401,
	wrong_password: 401,
	forbidden: 403,
	revoked: 403,
	blocked: 403,
	not_member: 403,
	suspended: 403,
	signup_closed: 403,
	over_quota: 403,
	not_found: 404,
	/** Only ever "this client_id is already stored". `stored` holds the item. */
	duplicate: 409,
	/** A lost compare-and-set: reload, and apply the change again. */
	stale: 412,
	too_large: 413,
	rate_limited: 429,
	internal: 500,
	unavailable: 503
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const errorReplySchema = z.object({
	code: z.string(),
	/** Plain words that the app may show as they are. */
	message: z.string(),
	stored: z.unknown().optional()
})

export type ErrorReply = z.infer<typeof errorReplySchema>
