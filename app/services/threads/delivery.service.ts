import {
	MAX_BLANKS,
	type NewMessage,
	type StoredMessage,
	routes,
	storedMessageSchema
} from '@waxfold/protocol'

import { sealMessage } from '@/libs/e2ee/message'
import type { KeyedPerson } from '@/libs/e2ee/trust'
import { messageIdOf, pageOf } from '@/libs/messages/entries'
import { readMessage } from '@/libs/messages/read-message'
import { type Body, isEffect } from '@/schemas/message.schema'
import { messageJob } from '@/store/threads/thread-jobs'
import { UserError } from '@/utils/user-error'

import { hasCode } from '../api/error.api'
import type { Core } from '../session/core.service'
import { type Epochs, whileStale } from './epochs.service'
import type { MessagePages } from './message-pages'
import type { ThreadIntake } from './thread-intake'
import type { ThreadSync } from './thread-sync.service'

interface Delivery {
	threadId: string
	clientId: string
	body: Body
}

type Post = (
	message: NewMessage,
	members: KeyedPerson[]
) => Promise<StoredMessage>

const notOurs = () =>
	new UserError(
		'The server answered with another message, so this one may not have been sent.'
	)

export function createDelivery(
	{ api, crypto, identity, me, outbox }: Core,
	threads: ThreadSync,
	epochs: Epochs,
	intake: ThreadIntake,
	pages: MessagePages
) {
	/** A deletion blanks the message and each of its edits. */
	async function blanksOf({ threadId, body }: Delivery) {
		if (body.type !== 'delete') return undefined
		const { number } = body.target
		const entry = (await pages.read(threadId, pageOf(number)))[number]
		const edits = (entry?.effects ?? []).filter(
			effect => effect.body.type === 'edit'
		)
		return [number, ...edits.map(edit => edit.number)].slice(0, MAX_BLANKS)
	}

	async function takeOwn(
		{ threadId, clientId }: Delivery,
		stored?: StoredMessage
	) {
		const id = messageIdOf({ sender_id: me.id, client_id: clientId })
		if (stored?.thread_id !== threadId || messageIdOf(stored) !== id)
			throw notOurs()
		await threads.take(stored)
		return stored
	}

	/** An earlier attempt sealed it, so only its signature can say that it is ours. */
	async function takeDuplicate(delivery: Delivery, offered: unknown) {
		const stored = await takeOwn(
			delivery,
			storedMessageSchema.safeParse(offered).data
		)
		const { chain } = threads.get(delivery.threadId)
		const { message } = await readMessage(crypto, me, chain, stored)
		if (
			stored.ciphertext !== null &&
			message?.fingerprint !== me.fingerprint
		)
			throw notOurs()
	}

	/** Fails once, so that only the user's Retry sends it. */
	function requireConfirmed({ threadId, clientId }: Delivery) {
		const { unconfirmed } = threads.get(threadId)
		if (!unconfirmed.includes(clientId)) return
		threads.change(threadId, {
			unconfirmed: unconfirmed.filter(id => id !== clientId)
		})
		throw new UserError(
			'Former members are back in this group. Check who is in it, then retry.'
		)
	}

	async function sealAndPost(delivery: Delivery, post: Post) {
		const { threadId, clientId, body } = delivery
		requireConfirmed(delivery)
		const { epoch, thread } = await epochs.current(threadId)
		const seen = thread.last.number
		const message = await sealMessage(
			crypto,
			identity,
			epoch,
			{ client_id: clientId, silent: isEffect(body) },
			{ seen, body }
		)
		try {
			const blanks = await blanksOf(delivery)
			const stored = await post({ ...message, blanks }, thread.members)
			if (stored.ciphertext !== message.ciphertext) throw notOurs()
			// A number that is taken already means that the server has gone back in time.
			if (stored.number <= seen) await threads.reload(threadId)
			await takeOwn(delivery, stored)
		} catch (error) {
			if (!hasCode(error, 'duplicate')) throw error
			await takeDuplicate(delivery, error.stored)
		}
		intake.wasDelivered(clientId)
	}

	/** One attempt to send a body through `post`, sealed for the thread as it stands now. */
	async function deliver(delivery: Delivery, post: Post) {
		if (!intake.wasDelivered(delivery.clientId))
			await epochs.attempt(delivery.threadId, () =>
				sealAndPost(delivery, post)
			)
	}

	outbox.define(messageJob, {
		send: ({ client_id: clientId, payload: { thread_id: id, body } }) =>
			whileStale(() =>
				deliver({ threadId: id, clientId, body }, message =>
					api.call(routes.sendMessage, {
						params: { id },
						body: message
					})
				)
			)
	})

	return deliver
}
