import {
	LIMITS,
	idSchema,
	lineSchema,
	termsSchema,
	textLength,
	titleSchema
} from '@waxfold/protocol'
import { z } from 'zod'

import { plural } from '@/utils/format'

const MAX_REQUEST_LINES = 50

export const noteSchema = z
	.string()
	.trim()
	.refine(
		note => textLength(note) <= LIMITS.messageLength,
		`A note can have at most ${LIMITS.messageLength} characters`
	)

export const requestLinesSchema = z
	.array(lineSchema('document name', LIMITS.titleLength))
	.min(1, 'Name at least one document')
	.max(MAX_REQUEST_LINES, `Ask for at most ${MAX_REQUEST_LINES} documents`)

/** One name on each line. A pasted list may have bullets or numbers, and empty lines. */
export const requestFormSchema = z.object({
	lines: z
		.string()
		.transform(text =>
			text
				.split(/[\r\n]+/)
				.map(line =>
					line.replace(/^\s*([-*•–]|\d{1,2}[.)])(\s+|$)/, '').trim()
				)
				.filter(Boolean)
		)
		.pipe(requestLinesSchema),
	note: noteSchema
})

/** Lines of a request, by position. A line with no documents is not applicable. */
const answerSchema = z.object({
	request_id: idSchema,
	lines: z
		.array(
			z.object({
				line: z.int().nonnegative(),
				document_ids: z.array(idSchema).max(LIMITS.documentsPerShare)
			})
		)
		.max(MAX_REQUEST_LINES)
})

const shareBodySchema = termsSchema.extend({
	type: z.literal('share'),
	/** The titles of that moment, for when the documents are no longer shared. */
	documents: z
		.array(z.object({ id: idSchema, title: titleSchema }))
		.min(1)
		.max(LIMITS.documentsPerShare),
	note: noteSchema,
	answer: answerSchema.optional()
})

const requestBodySchema = z.object({
	type: z.literal('request'),
	/** The same in each thread that the request went to. */
	request_id: idSchema,
	lines: requestLinesSchema,
	note: noteSchema
})

/** An answer that shares nothing. */
const answerBodySchema = z.object({
	type: z.literal('answer'),
	answer: answerSchema
})

export const shareBodySchemas = [
	shareBodySchema,
	requestBodySchema,
	answerBodySchema
] as const

export type Answer = z.infer<typeof answerSchema>
export type ShareBody = z.infer<typeof shareBodySchema>
export type RequestBody = z.infer<typeof requestBodySchema>
export type CardBody = z.infer<(typeof shareBodySchemas)[number]>

/** One line for the thread list, quotes and the pinned bar. */
export function previewCard(body: CardBody): string {
	switch (body.type) {
		case 'share':
			return `Shared ${plural(body.documents.length, 'document')}`
		case 'request':
			return `Asked for ${plural(body.lines.length, 'document')}`
		case 'answer':
			return `Marked ${plural(body.answer.lines.length, 'document')} as not applicable`
	}
}
