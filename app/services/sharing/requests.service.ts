import type { Terms } from '@waxfold/protocol'

import type { KeyedPerson } from '@/libs/e2ee/trust'
import {
	type Answer,
	type RequestBody,
	noteSchema,
	requestLinesSchema
} from '@/schemas/share-body.schema'
import { UserError } from '@/utils/user-error'

import type { Core } from '../session/core.service'
import type { ThreadServices } from '../threads/threads.module'
import type { Shares } from './shares.service'

/** To the server, a request is a message and its answer is a share. */
export const createRequests = (
	{ crypto }: Core,
	{ threads }: ThreadServices,
	shares: Shares
) => ({
	/** Each person gets the checklist in their own conversation. */
	async send(people: KeyedPerson[], lines: string[], note = '') {
		const body: RequestBody = {
			type: 'request',
			request_id: crypto.randomId(),
			lines: requestLinesSchema.parse(lines),
			note: noteSchema.parse(note)
		}
		if (!people.length) throw new UserError('Choose who to ask.')
		for (const person of people)
			await threads.send(await threads.directWith(person), body)
	},

	async answer(threadId: string, answer: Answer, terms: Terms) {
		const documentIds = answer.lines.flatMap(line => line.document_ids)
		if (documentIds.length)
			await shares.send({ documentIds, to: [threadId], terms, answer })
		else await threads.send(threadId, { type: 'answer', answer })
	}
})
