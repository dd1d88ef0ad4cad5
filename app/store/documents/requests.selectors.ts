import { createSelector } from '@reduxjs/toolkit'

import type { RootState } from '../store'
import {
	selectCircle,
	selectDocumentMessages,
	selectQueuedMessages
} from '../threads/threads.selectors'
import type { AnswerDraft } from './answer-drafts.slice'
import { isSharedThrough, selectDocument } from './documents.selectors'

export interface RequestLine {
	name: string
	/** Null while it is owed, and empty if it is not applicable. */
	documentIds: string[] | null
}

/** One checklist in one thread. */
export interface RequestView {
	requestId: string
	threadId: string
	requesterId: string
	/** Whether this user asked. */
	own: boolean
	createdAt: string
	note: string
	lines: RequestLine[]
}

export const requestKey = (threadId: string, requestId: string) =>
	`${threadId}/${requestId}`

const selectByKey = createSelector(
	[selectDocumentMessages, selectQueuedMessages, selectCircle],
	(stored, queued, { me }) => {
		const messages = [
			...[...stored].sort((a, b) => a.number - b.number),
			...queued
				.filter(item => item.state === 'pending')
				.map(({ payload, created_at }) => ({
					...payload,
					created_at,
					sender_id: me.id
				}))
		]
		const requests = new Map<string, RequestView>()
		for (const { thread_id, sender_id, created_at, body } of messages) {
			if (
				body.type === 'request' &&
				!requests.has(requestKey(thread_id, body.request_id))
			)
				requests.set(requestKey(thread_id, body.request_id), {
					requestId: body.request_id,
					threadId: thread_id,
					requesterId: sender_id,
					own: sender_id === me.id,
					createdAt: created_at,
					note: body.note,
					lines: body.lines.map(name => ({ name, documentIds: null }))
				})
			if (!('answer' in body) || !body.answer) continue
			const request = requests.get(
				requestKey(thread_id, body.answer.request_id)
			)
			if (!request || request.requesterId === sender_id) continue
			for (const { line: index, document_ids } of body.answer.lines) {
				const line = request.lines[index]
				if (line)
					line.documentIds = [
						...new Set([
							...(line.documentIds ?? []),
							...document_ids
						])
					]
			}
		}
		return requests
	}
)

export const selectRequest = (
	state: RootState,
	threadId: string,
	requestId: string
) => selectByKey(state).get(requestKey(threadId, requestId))

export const selectAnswerDraft = (
	state: RootState,
	threadId: string,
	requestId: string
) => state.answerDrafts[requestKey(threadId, requestId)]

/** A draft's lines as they are sent, less any document that has since been deleted. */
export const linesOf = (draft: AnswerDraft, held: { id: string }[]) =>
	Object.entries(draft).flatMap(([line, ids]) => {
		const document_ids = ids.filter(id => held.some(kept => kept.id === id))
		const isLost = ids.length > 0 && document_ids.length === 0
		return isLost ? [] : { line: Number(line), document_ids }
	})

/** Those sent and those received, newest first. */
export const selectRequests = createSelector([selectByKey], requests =>
	[...requests.values()].sort((a, b) =>
		b.createdAt.localeCompare(a.createdAt)
	)
)

/** Those that the user has yet to answer in full. */
export const selectOwedRequests = createSelector([selectRequests], requests =>
	requests.filter(({ own, lines }) => !own && owedOf(lines).length > 0)
)

/** The answers that are still shared with this user through the request's thread. */
export const selectReceivedFor = (
	state: RootState,
	{ lines, threadId }: RequestView
) =>
	[...new Set(lines.flatMap(line => line.documentIds ?? []))]
		.flatMap(id => selectDocument(state, id) ?? [])
		.filter(
			document => !document.own && isSharedThrough(document, threadId)
		)

export const owedOf = (lines: RequestLine[]) =>
	lines.filter(line => !line.documentIds)

/** The lines that a document answers, where its title does not say so already. */
export const purposeOf = (
	{ id, title }: { id: string; title: string },
	lines: RequestLine[]
) =>
	lines
		.filter(line => line.documentIds?.includes(id))
		.map(line => line.name)
		.filter(name => !title.toLowerCase().includes(name.toLowerCase()))
		.join(', ')

/** "2 of 5 received", and how many of the rest are not applicable. */
export function progressOf(lines: RequestLine[]) {
	const received = lines.filter(line => line.documentIds?.length).length
	const waived = lines.length - received - owedOf(lines).length
	return `${received} of ${lines.length} received${waived ? ` · ${waived} not applicable` : ''}`
}
