import { LIMITS, countSchema, lineSchema, textLength } from '@waxfold/protocol'
import { z } from 'zod'

import { shareBodySchemas } from './share-body.schema'

export const groupNameSchema = lineSchema('group name', LIMITS.nameLength)

/** The user counts as one. */
export const groupSizeSchema = z
	.number()
	.min(LIMITS.minGroupMembers, 'Choose at least one person')
	.max(
		LIMITS.groupMembers,
		`A group can have at most ${LIMITS.groupMembers} members`
	)

export const messageTextSchema = z
	.string()
	.trim()
	.min(1, 'Type a message')
	.refine(
		text => textLength(text) <= LIMITS.messageLength,
		`A message can have at most ${LIMITS.messageLength} characters`
	)

/** The id says which message is meant. The number only says where to look for it. */
const referenceSchema = z.object({
	id: z.string().max(80),
	number: countSchema
})

/** Bodies that change an earlier message, and are sent as silent. */
const effectSchemas = [
	z.object({
		type: z.literal('edit'),
		target: referenceSchema,
		text: messageTextSchema
	}),
	z.object({ type: z.literal('delete'), target: referenceSchema }),
	z.object({
		type: z.literal('react'),
		target: referenceSchema,
		/** Each member has one reaction to a message. Null takes it back. */
		emoji: z.string().min(1).max(16).nullable()
	}),
	z.object({
		type: z.literal('pin'),
		target: referenceSchema,
		pinned: z.boolean()
	})
] as const

export const bodySchema = z.discriminatedUnion('type', [
	z.object({
		type: z.literal('text'),
		text: messageTextSchema,
		reply_to: referenceSchema.optional(),
		forwarded: z.boolean().optional()
	}),
	...effectSchemas,
	...shareBodySchemas
])

export type Reference = z.infer<typeof referenceSchema>
export type Body = z.infer<typeof bodySchema>
export type EffectBody = z.infer<(typeof effectSchemas)[number]>

export const isEffect = (body: { type: string }): body is EffectBody =>
	effectSchemas.some(schema => schema.shape.type.value === body.type)
