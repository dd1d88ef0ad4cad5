import { z } from 'zod'

import { accountEventSchemas } from './accounts.schema'
import { documentEventSchemas } from './documents.schema'
import { threadEventSchemas, threadFrameSchemas } from './threads.schema'

export const SOCKET_PATH = '/socket'

/** The close code for a token that is missing, expired or ended. */
export const SOCKET_UNAUTHORIZED = 4401

/** The app pings this often. Either side drops a socket that stays silent for longer than two beats. */
export const HEARTBEAT_MS = 25_000

export const clientFrameSchema = z.discriminatedUnion('type', [
	/** The first frame, and again after each token refresh. */
	z.object({ type: z.literal('auth'), token: z.string().max(2048) }),
	z.object({ type: z.literal('ping') }),
	...threadFrameSchemas
])

export const serverEventSchema = z.discriminatedUnion('type', [
	/** Events flow from here on, so catch up. Sent again if the server may have missed some. */
	z.object({ type: z.literal('ready') }),
	z.object({ type: z.literal('pong') }),
	...accountEventSchemas,
	...documentEventSchemas,
	...threadEventSchemas
])

export type ClientFrame = z.infer<typeof clientFrameSchema>
export type ServerEvent = z.infer<typeof serverEventSchema>
