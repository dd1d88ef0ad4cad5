import { routes } from '@waxfold/protocol'
import pLimit from 'p-limit'

import { fromBase64 } from '@/libs/bytes'
import { claimsOf, unwrapKey } from '@/libs/e2ee/envelope'
import { openMessage, sealMessage } from '@/libs/e2ee/message'
import { previewOf } from '@/libs/messages/entries'
import { selectMessages } from '@/store/threads/messages.selectors'
import { selectThread } from '@/store/threads/threads.selectors'

import { startClient } from './client'
import { newClientId } from './forgery'

export const threadOf = (client, id) => selectThread(client.state, id)

/** Resolves to the client's view of a thread, once it passes `check`. */
export const untilThread = (client, id, check = _thread => true) =>
	client.until(state => {
		const thread = selectThread(state, id)
		return thread && check(thread) && thread
	})

const lookUp = (client, other) => client.session.contacts.find(other.me.email)

/** Sends all that is queued, then brings each client level with the server. */
export async function settle(...clients) {
	await Promise.all(clients.map(client => client.drained()))
	await Promise.all(clients.map(client => client.session.sync.catchUp()))
}

export const directThread = async (client, other) =>
	client.session.threads.directWith(await lookUp(client, other))

export async function group(owner, others, name = 'Family') {
	const people = await Promise.all(others.map(other => lookUp(owner, other)))
	const id = await owner.session.threads.createGroup(name, people)
	await settle(owner, ...others)
	return id
}

export async function addMember(owner, id, other) {
	await owner.session.threads.addMembers(id, [await lookUp(owner, other)])
	await owner.drained()
}

export async function removeMember(owner, id, other) {
	await owner.session.threads.removeMember(id, other.me.id)
	await owner.drained()
}

export async function say(client, id, ...texts) {
	for (const text of texts) await client.session.threads.say(id, text)
	await client.drained()
}

/** The whole history as the thread's screen would list it, with what is queued. */
export async function messagesOf(client, id) {
	const close = client.session.history.open(id)
	await client.session.history.listFrom(id, 1)
	const messages = selectMessages(client.state, id)
	close()
	return messages
}

export const textsOf = async (client, id) =>
	(await messagesOf(client, id)).map(({ body }) => previewOf(body))

export const messageWith = async (client, id, text) =>
	(await messagesOf(client, id)).find(({ body }) => previewOf(body) === text)

export const fetchThread = (client, id) =>
	client.session.api.call(routes.getThread, {
		params: { id },
		query: { epoch: 0, number: 0 }
	})

const succeeded = async attempts =>
	(await Promise.allSettled(attempts)).flatMap(result =>
		result.status === 'fulfilled' ? [result.value] : []
	)

/**
 * The numbers of the stored messages that `client` could open with the whole
 * database in hand: it tries its private key on every wrapped key, and each key
 * that it gets on every message. `chain` is any member's copy of the epochs.
 */
export async function openableBy(server, client, chain) {
	const { crypto, identity } = client.session
	const id = chain[0].thread_id
	const rows = await server.sql(
		'select record from thread_epochs where thread_id = $1',
		[id]
	)
	const keys = await succeeded(
		rows
			.map(({ record }) =>
				JSON.parse(
					Buffer.from(claimsOf(fromBase64(record)).payload).toString()
				)
			)
			.flatMap(({ number, members }) =>
				members.map(({ wrapped_key }) =>
					unwrapKey(
						crypto,
						identity,
						['thread-key', id, number],
						fromBase64(wrapped_key)
					)
				)
			)
	)
	const messages = await server.sql(
		'select * from messages where thread_id = $1 order by number',
		[id]
	)
	const chains = keys.map(key =>
		chain.map(epoch => ({
			...epoch,
			key: Buffer.from(key).toString('base64')
		}))
	)
	return succeeded(
		messages.flatMap(message =>
			chains.map(keyed =>
				openMessage(crypto, keyed, message).then(() => message.number)
			)
		)
	)
}

/** Resets an account's keys on a new device, as after a lost passphrase. */
export async function resetKeys(server, old) {
	const { login } = old
	await old.stop()
	const client = await startClient(server)
	client.login = login
	await client.account.signIn({ ...login, server: server.url })
	await client.account.mailKeyResetCode(login.password)
	await client.account.resetKeys({
		...login,
		code: await server.codeFor(login.email)
	})
	await client.session.sync.catchUp()
	return client
}

/** Sends any body past the outbox, as a changed or a newer app might. */
export async function sendRaw(client, id, body, clear = {}) {
	const { chain, last } = threadOf(client, id)
	const { api, crypto, identity } = client.session
	const header = { client_id: newClientId(), silent: false }
	const message = await sealMessage(crypto, identity, chain.at(-1), header, {
		seen: last.number,
		body
	})
	return api.call(routes.sendMessage, {
		params: { id },
		body: { ...message, ...clear }
	})
}

/** Quickly adds many messages, in no set order. */
export const fill = (client, id, count, textOf = _index => 'filler') =>
	pLimit(32).map(Array(count).keys(), index =>
		sendRaw(client, id, { type: 'text', text: textOf(index) })
	)
