import type { Body } from '@/schemas/message.schema'

export interface CardProps<Body> {
	threadId: string
	message: { sender_id: string; body: Body }
	own: boolean
	/** The server does not have it yet. */
	pending: boolean
}
