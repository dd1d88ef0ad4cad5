import { createHash } from 'node:crypto'

import { createCryptoService } from '@/libs/e2ee/crypto.service'
import { signEpoch } from '@/libs/e2ee/epoch'
import { generateSecrets, loadIdentity } from '@/libs/e2ee/identity'
import { selfOf } from '@/libs/e2ee/trust'

export const ciphers = createCryptoService(globalThis.crypto)

export const newClientId = () =>
	`c${crypto.randomUUID().replaceAll('-', '').slice(0, 23)}`

/** Fresh keys that claim to be this user's, or those of someone new. */
export async function inventPerson(user = {}) {
	const id = crypto.randomUUID()
	const claimed = {
		id,
		email: `${id}@example.org`,
		display_name: 'Mallory',
		...user
	}
	const identity = await loadIdentity(
		ciphers,
		await generateSecrets(ciphers, claimed.id)
	)
	return { identity, me: selfOf(claimed, identity) }
}

/** A signed record that follows `before` and differs from it by `changes`. */
export const forgeEpoch = (identity, before, changes = {}) =>
	signEpoch(ciphers, identity, {
		...before,
		number: before.number + 1,
		previous: before.hash,
		client_id: null,
		removed: [],
		...changes
	})

/** Puts a record into the database, past every check of the server. */
export async function plantEpoch(server, record) {
	const signed = Buffer.from(record, 'base64')
	const { thread_id, number, after, members } = JSON.parse(
		signed.subarray(96).toString()
	)
	const hash = createHash('sha256').update(signed).digest('hex')
	await server.sql(
		`with moved as (update threads set last_epoch = $2, key_epoch = $2 where id = $1)
		insert into thread_epochs values ($1, $2, $3, $4, $5, $6)
		on conflict (thread_id, number) do update set hash = $3, member_ids = $5, record = $6`,
		[thread_id, number, hash, after, members.map(({ id }) => id), record]
	)
}

/** Puts a message into the database under the thread's next number. */
export const plantMessage = (server, threadId, message) =>
	server.sql(
		`with thread as (update threads set last_number = last_number + 1 where id = $1 returning last_number)
		insert into messages (thread_id, number, sender_id, client_id, key_epoch, silent, iv, ciphertext)
		select $1, last_number, $2, $3, $4, $5, $6, $7 from thread`,
		[
			threadId,
			message.sender_id,
			message.client_id,
			message.key_epoch,
			message.silent,
			message.iv,
			message.ciphertext
		]
	)

export const plantKeys = (server, { id, public_key, signing_key }) =>
	server.sql(
		'update users set public_key = $2, signing_key = $3 where id = $1',
		[id, public_key, signing_key]
	)
