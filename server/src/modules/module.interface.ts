import type { ClientFrame } from '@waxfold/protocol'
import type { FastifyInstance } from 'fastify'

import type { Transaction } from '../db/database'
import type { Caller } from './sign-ins/sign-ins.service'

/** One area of the server. */
export interface ServerModule {
	routes(app: FastifyInstance): void
	/** Periodic jobs by name. Several servers may run one at the same moment. */
	sweeps?: Record<string, () => Promise<unknown>>
	/** A valid frame from a signed-in socket. A refusal drops it silently. */
	onFrame?(
		caller: Caller,
		frame: Exclude<ClientFrame, { type: 'auth' | 'ping' }>
	): unknown
	/** The user's row still exists. Documents are asked before threads. */
	beforeAccountDeleted?(tx: Transaction, userId: string): Promise<unknown>
	/** The user's row already holds the new keys. */
	afterKeysReset?(tx: Transaction, userId: string): Promise<unknown>
}
