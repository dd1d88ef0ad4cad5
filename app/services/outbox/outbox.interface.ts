import type { OutboxItem } from '@/store/outbox/outbox.slice'

export interface Attempt<Payload> {
	/** Aborted when the item is discarded. */
	signal: AbortSignal
	onProgress(fraction: number): void
	/** Stores a new payload, so that a later attempt can skip what is done. */
	amend(payload: Payload): Promise<void>
}

export interface Sender<Payload> {
	/**
	 * May run many times for one item, so it sends the item's client_id. A passing
	 * failure is tried again with backoff. Any other marks the item as failed.
	 */
	send(item: OutboxItem<Payload>, attempt: Attempt<Payload>): Promise<void>
	/** Frees what a discarded item held. */
	discard?(item: OutboxItem<Payload>): Promise<void>
	/** How many items of this kind may be under way at once. */
	concurrency?: number
	/** For a kind that no screen lists: a failure is reported, and the item dropped. */
	unlisted?: boolean
}

/** Keeps an item pending until `outbox.wake()`, while it waits for the user's decision. */
export class OnHold extends Error {
	override name = 'OnHold'
}
