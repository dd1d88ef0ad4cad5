import type { Body, EffectBody } from '@/schemas/message.schema'

/** Stands where a body cannot be shown. */
export interface Absence {
	type: 'absent'
	reason:
		| 'deleted'
		/** Blanked by the server, with no deletion from its author. */
		| 'missing'
		| 'damaged'
		/** Sealed for the identity that the user had before a key reset. */
		| 'reset'
		/** Signed by a key that the user has yet to accept. */
		| 'unaccepted'
		| 'unknown'
	/** The JSON of a body from a later release, kept for it to read. */
	original?: string
}

export type Content = Exclude<Body, EffectBody> | Absence

export interface Message<B = Content> {
	/** `sender_id/client_id`. The signature covers both, unlike the server's id and number. */
	id: string
	number: number
	sender_id: string
	client_id: string
	created_at: string
	/** Of the key that signed it. Null if it was not opened. */
	fingerprint: string | null
	body: B
}

export type Effect = Message<EffectBody>

/** All that belongs under one message number. */
export interface Entry {
	/** Null where the number holds nothing to draw, and missing until it is fetched. */
	message?: Message | null
	/** The later messages that change this one, in order. They may arrive before it does. */
	effects?: Effect[]
}

/** Entries by number. */
export type Page = Record<number, Entry>

export interface Reaction {
	emoji: string
	user_ids: string[]
}

/** A message with its effects applied. */
export interface MessageView extends Message {
	edited: boolean
	pinned: boolean
	reactions: Reaction[]
}
