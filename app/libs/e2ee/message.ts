import {
	type Context,
	type NewMessage,
	type StoredMessage,
	countSchema
} from '@waxfold/protocol'
import { z } from 'zod'

import { fromBase64, toBase64, toJsonBytes } from '../bytes'
import { type CryptoService, IV_BYTES } from './crypto.service'
import { seal, sign, unseal, verify } from './envelope'
import { type Epoch, epochAt } from './epoch'
import type { Identity } from './identity'
import { IntegrityError, checked, parseRecord } from './integrity'
import { publicIdentity } from './public-identity'

const contentSchema = z.object({
	/** The last number that the sender had seen. A replay's original lies after it. */
	seen: countSchema,
	body: z.looseObject({ type: z.string() })
})

export type MessageContent = z.infer<typeof contentSchema>

type Header = Pick<StoredMessage, 'sender_id' | 'client_id' | 'silent'>

const contextOf = (epoch: Epoch, header: Header): Context => [
	'message',
	epoch.thread_id,
	epoch.hash,
	header.sender_id,
	header.client_id,
	Number(header.silent)
]

const keys = new WeakMap<Epoch, Promise<CryptoKey>>()

function keyOf(crypto: CryptoService, epoch: Epoch) {
	if (!epoch.key) throw new IntegrityError('The epoch has no key for us')
	const key = keys.get(epoch) ?? crypto.aesKey(fromBase64(epoch.key))
	keys.set(epoch, key)
	return key
}

export async function sealMessage(
	crypto: CryptoService,
	sender: Identity,
	epoch: Epoch,
	header: Omit<Header, 'sender_id'>,
	content: MessageContent
): Promise<NewMessage> {
	const context = contextOf(epoch, { ...header, sender_id: sender.userId })
	const sealed = await seal(
		crypto,
		await keyOf(crypto, epoch),
		context,
		await sign(crypto, sender, context, toJsonBytes(content))
	)
	return {
		...header,
		key_epoch: epoch.number,
		iv: toBase64(sealed.subarray(0, IV_BYTES)),
		ciphertext: toBase64(sealed.subarray(IV_BYTES))
	}
}

/** Throws an IntegrityError unless a member of the epoch that its number falls into wrote it there. */
export async function openMessage(
	crypto: CryptoService,
	chain: readonly Epoch[],
	stored: StoredMessage
) {
	const epoch = epochAt(chain, stored.number)
	const sender = epoch?.members.find(({ id }) => id === stored.sender_id)
	if (!epoch || !sender || epoch.number !== stored.key_epoch)
		throw new IntegrityError('The message lies outside its epoch')
	const context = contextOf(epoch, stored)
	// The IV is a whole number of base64 groups, so the two texts join.
	const sealed = await checked('message', async () =>
		fromBase64(stored.iv + (stored.ciphertext ?? ''))
	)
	const content = parseRecord(
		contentSchema,
		await verify(
			crypto,
			await publicIdentity(crypto, sender),
			context,
			await unseal(crypto, await keyOf(crypto, epoch), context, sealed)
		)
	)
	if (content.seen >= stored.number)
		throw new IntegrityError('The message was moved back')
	return { ...content, fingerprint: sender.fingerprint }
}
