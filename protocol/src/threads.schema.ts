import { z } from 'zod'

import {
	base64Schema,
	clientIdSchema,
	countSchema,
	idSchema,
	sha256Schema,
	timeSchema
} from './fields.schema'

export * from './epochs.schema'

/** The most messages that one reply holds for one thread. */
export const MESSAGE_PAGE = 100
export const MAX_MESSAGE_BYTES = 131_072
export const MAX_EPOCH_BYTES = 131_072
export const MAX_BLANKS = 1000

export const signedEpochSchema = base64Schema(MAX_EPOCH_BYTES)

const sealedMessageSchema = z.object({
	client_id: clientIdSchema,
	key_epoch: countSchema,
	/** It changes an earlier message, and does not count as unread. */
	silent: z.boolean(),
	iv: z.base64().length(16),
	ciphertext: base64Schema(MAX_MESSAGE_BYTES)
})

export const newMessageSchema = sealedMessageSchema.extend({
	/** With a deletion: the numbers of the sender's own messages to blank. */
	blanks: z.array(countSchema).max(MAX_BLANKS).optional()
})

export const storedMessageSchema = sealedMessageSchema.extend({
	id: idSchema,
	thread_id: idSchema,
	number: countSchema,
	sender_id: idSchema,
	/** Null once blanked. */
	ciphertext: sealedMessageSchema.shape.ciphertext.nullable(),
	created_at: timeSchema
})

/** The last epoch and message that a device has of one thread, or zeros. */
export const threadPositionSchema = z.object({
	id: idSchema,
	epoch: countSchema,
	number: countSchema
})

/** A thread as it stands, with what came after the asking device's position. */
export const threadUpdateSchema = z.object({
	id: idSchema,
	/** One past the last record while a leaver's key has yet to be replaced. */
	key_epoch: countSchema,
	last_number: countSchema,
	/** Who is still in it. `read` is 0 for a member who does not tell. */
	members: z.array(z.object({ id: idSchema, read: countSchema })),
	unread: countSchema,
	muted: z.boolean(),
	/** Who brought the user in, until the user accepts or has them as a contact. */
	invited_by: idSchema.nullable(),
	/** What the server holds at the device's position, so that a rollback shows. */
	anchor: z.object({
		epoch_hash: sha256Schema.nullable(),
		message_id: idSchema.nullable()
	}),
	epochs: z.array(signedEpochSchema),
	/** Every message numbered above `messages_after` that was written to this user. */
	messages_after: countSchema,
	messages: z.array(storedMessageSchema)
})

export const threadEventSchemas = [
	z.object({ type: z.literal('message.new'), message: storedMessageSchema }),
	/** The members changed, or the user's own settings for the thread. */
	z.object({ type: z.literal('member.changed'), thread_id: idSchema }),
	z.object({
		type: z.literal('read'),
		thread_id: idSchema,
		user_id: idSchema,
		number: countSchema
	}),
	z.object({
		type: z.literal('typing'),
		thread_id: idSchema,
		user_id: idSchema
	})
] as const

export const threadFrameSchemas = [
	z.object({ type: z.literal('typing'), thread_id: idSchema })
] as const

export type NewMessage = z.infer<typeof newMessageSchema>
export type StoredMessage = z.infer<typeof storedMessageSchema>
export type ThreadPosition = z.infer<typeof threadPositionSchema>
export type ThreadUpdate = z.infer<typeof threadUpdateSchema>
