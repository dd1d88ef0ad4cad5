export interface CardProps<Content> {
	threadId: string
	message: { sender_id: string; body: Content }
	own: boolean
	/** The server does not have it yet. */
	pending: boolean
}
