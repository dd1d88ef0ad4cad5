import type { Terms } from '@waxfold/protocol'

import type { KeyedPerson } from '@/libs/e2ee/trust'
import {
	type Answer,
	type RequestBody,
	noteSchema,
	requestLinesSchema
} from '@/schemas/share-body.schema'
import { answerDraftsSlice } from '@/store/documents/answer-drafts.slice'
import { requestKey } from '@/store/documents/requests.selectors'
import { UserError } from '@/utils/user-error'

import type { Core } from '../session/core.service'
import type { ThreadServices } from '../threads/threads.module'
import type { Shares } from './shares.service'

const { chosen, sent } = answerDraftsSlice.actions

/** To the server, a request is a message and its answer is a share. */
export const createRequests = (
	{ crypto, store }: Core,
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

	/** Keeps a line of an answer on this device until it is sent. Without `ids`, clears it. */
	choose(threadId: string, requestId: string, line: number, ids?: string[]) {
		store.dispatch(
			chosen({ key: requestKey(threadId, requestId), line, ids })
		)
	},

	async answer(threadId: string, answer: Answer, terms: Terms) {
		const documentIds = answer.lines.flatMap(line => line.document_ids)
		if (documentIds.length)
			await shares.send({ documentIds, to: [threadId], terms, answer })
		else await threads.send(threadId, { type: 'answer', answer })
		store.dispatch(sent(requestKey(threadId, answer.request_id)))
	}
})
