import { z } from 'zod'

import { countSchema, idParamsSchema, idSchema } from './fields.schema'
import type { Route } from './route'
import {
	MAX_EPOCH_BYTES,
	MAX_MESSAGE_BYTES,
	newMessageSchema,
	signedEpochSchema,
	storedMessageSchema,
	threadPositionSchema,
	threadUpdateSchema
} from './threads.schema'

const MAX_POSITIONS = 20_000
const POSITION_BYTES = 100

const countQuerySchema = z.coerce.number().pipe(countSchema).default(0)

export const threadRoutes = {
	syncThreads: {
		method: 'POST',
		path: '/threads/sync',
		access: 'user',
		summary:
			'List all threads, each with what came after its given position',
		body: z.object({
			positions: z.array(threadPositionSchema).max(MAX_POSITIONS)
		}),
		reply: z.object({
			threads: z.array(threadUpdateSchema),
			/** The groups that the user has left or been removed from. */
			ended: z.array(idSchema)
		}),
		bodyLimit: MAX_POSITIONS * POSITION_BYTES
	},
	getThread: {
		method: 'GET',
		path: '/threads/:id',
		access: 'user',
		summary: 'Read one thread, with what came after the given position',
		params: idParamsSchema,
		query: z.object({ epoch: countQuerySchema, number: countQuerySchema }),
		reply: threadUpdateSchema
	},
	setThreadOptions: {
		method: 'PATCH',
		path: '/threads/:id',
		access: 'user',
		summary: 'Mute a thread, or accept it as a request',
		params: idParamsSchema,
		body: z.union([
			z.object({ muted: z.boolean() }),
			z.object({ accepted: z.literal(true) })
		])
	},
	postEpoch: {
		method: 'POST',
		path: '/threads/:id/epochs',
		access: 'user',
		summary:
			'Start a thread, or its next epoch. A 412 for outdated keys has the current people in `stored`',
		params: idParamsSchema,
		body: z.object({ record: signedEpochSchema }),
		bodyLimit: 2 * MAX_EPOCH_BYTES
	},
	leaveThread: {
		method: 'POST',
		path: '/threads/:id/leave',
		access: 'user',
		summary: 'Leave a group',
		params: idParamsSchema
	},
	listMessages: {
		method: 'GET',
		path: '/threads/:id/messages',
		access: 'user',
		summary:
			'Read those of the 100 messages after a number that were written to the user',
		params: idParamsSchema,
		query: z.object({ after: countQuerySchema }),
		reply: z.object({ messages: z.array(storedMessageSchema) })
	},
	sendMessage: {
		method: 'POST',
		path: '/threads/:id/messages',
		access: 'user',
		summary: 'Add a message under the next number',
		params: idParamsSchema,
		body: newMessageSchema,
		reply: storedMessageSchema,
		bodyLimit: 2 * MAX_MESSAGE_BYTES
	},
	markRead: {
		method: 'PUT',
		path: '/threads/:id/read',
		access: 'user',
		summary: 'Move the read mark forward',
		params: idParamsSchema,
		body: z.object({ number: countSchema })
	}
} as const satisfies Record<string, Route>
