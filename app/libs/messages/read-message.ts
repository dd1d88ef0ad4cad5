import type { StoredMessage } from '@waxfold/protocol'

import { type Body, bodySchema } from '@/schemas/message.schema'

import type { CryptoService } from '../e2ee/crypto.service'
import { type Epoch, epochAt, lists } from '../e2ee/epoch'
import { IntegrityError, checked } from '../e2ee/integrity'
import { openMessage } from '../e2ee/message'
import type { KeyedPerson } from '../e2ee/trust'
import { absent, messageIdOf } from './entries'
import type { Absence, Message } from './message.interface'

export interface Reading {
	number: number
	/** A replay's original would be numbered above this. */
	seen: number
	/** Null for one that is dropped without a trace. */
	message: Message<Body | Absence> | null
}

async function parseBody(body: { type: string }) {
	const isKnown = bodySchema.options.some(
		option => option.shape.type.value === body.type
	)
	if (isKnown) return bodySchema.safeParse(body).data ?? absent('damaged')
	// As text, because no schema limits its depth, and saving the store recurses.
	const original = await checked('message', async () => JSON.stringify(body))
	return { ...absent('unknown'), original }
}

/** What the device keeps of a stored message. Bad bytes never throw, so one cannot stop a thread. */
export async function readMessage(
	crypto: CryptoService,
	me: KeyedPerson,
	chain: readonly Epoch[],
	stored: StoredMessage
): Promise<Reading> {
	const { number, sender_id, client_id, created_at } = stored
	const header = {
		id: messageIdOf(stored),
		number,
		sender_id,
		client_id,
		created_at
	}
	const dropped = { number, seen: number, message: null }
	const unopened = (reason: Absence['reason']) =>
		stored.silent
			? dropped
			: {
					...dropped,
					message: {
						...header,
						fingerprint: null,
						body: absent(reason)
					}
				}

	const epoch = epochAt(chain, number)
	if (
		epoch?.number !== stored.key_epoch ||
		!epoch.members.some(({ id }) => id === me.id)
	)
		return dropped
	if (!lists(epoch, me)) return unopened('reset')
	if (stored.ciphertext === null) return unopened('missing')
	try {
		const { seen, body, fingerprint } = await openMessage(
			crypto,
			chain,
			stored
		)
		return {
			number,
			seen,
			message: { ...header, fingerprint, body: await parseBody(body) }
		}
	} catch (error) {
		if (error instanceof IntegrityError) return unopened('damaged')
		throw error
	}
}
