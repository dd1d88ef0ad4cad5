import type { z } from 'zod'

/** One REST call. The server registers it and the app calls it from this one record. */
export interface Route {
	method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
	path: string
	summary: string
	/** `keys` also admits a sign-in whose password reset is not yet confirmed. */
	access: 'public' | 'keys' | 'user'
	params?: z.ZodType
	query?: z.ZodType
	body?: z.ZodType
	/** A route with no reply answers 204. */
	reply?: z.ZodType
	/** The side that is raw ciphertext in place of JSON. */
	binary?: 'request' | 'reply'
	/** The largest request body in bytes, where it is not the server's default. */
	bodyLimit?: number
}

type Part = 'params' | 'query' | 'body'

export type RouteInput<R extends Route> = {
	[P in Part & keyof R]: z.output<R[P]>
}

export type RouteReply<R extends Route> = R extends { reply: z.ZodType }
	? z.output<R['reply']>
	: void
