import { expect, it } from 'vitest'

import { fromBase64, toBase64 } from '@/libs/bytes'
import { seal, unseal, wrapKey } from '@/libs/e2ee/envelope'
import { extendChain } from '@/libs/e2ee/epoch'
import { sealMessage } from '@/libs/e2ee/message'
import { OnHold } from '@/services/outbox/outbox.interface'

import { befriend, signIn } from '../support/client'
import {
	ciphers,
	forgeEpoch,
	inventPerson,
	newClientId,
	plantEpoch,
	plantKeys,
	plantMessage
} from '../support/forgery'
import { isSend, setStage } from '../support/stage'
import {
	directThread,
	group,
	openableBy,
	removeMember,
	say,
	settle,
	textsOf,
	threadOf,
	untilThread
} from '../support/threads'

const { server, people } = await setStage()
await server.sql(
	'alter table messages drop constraint messages_sender_id_client_id_unique'
)

const DAMAGED = 'A message is damaged or was altered'
const lastEpoch = (client, id) => threadOf(client, id).chain.at(-1)
const storedIn = id =>
	server.sql('select * from messages where thread_id = $1 order by number', [
		id
	])
const namesIn = (client, id) =>
	threadOf(client, id).members.map(member => member.display_name)

async function forgeMessage(identity, epoch, text) {
	const header = { client_id: newClientId(), silent: false }
	const content = { seen: 0, body: { type: 'text', text } }
	return {
		...(await sealMessage(ciphers, identity, epoch, header, content)),
		sender_id: identity.userId
	}
}

/** One attempt to send, which must stop before anything is sealed. */
async function expectHeld(client, threadId) {
	const delivery = {
		threadId,
		clientId: newClientId(),
		body: { type: 'text', text: 'secret' }
	}
	const before = client.wire.requests.length
	await expect(
		client.session.threads.deliver(delivery, expect.unreachable)
	).rejects.toThrow(OnHold)
	expect(client.wire.requests.slice(before).join()).not.toContain('/epochs')
}

async function expectRejected(client, id) {
	const before = await storedIn(id)
	await settle(client)
	await say(client, id, 'secret')
	expect(client.state.outbox.items).toMatchObject([
		{
			state: 'failed',
			error: expect.stringContaining('could not be verified')
		}
	])
	expect(await storedIn(id)).toEqual(before)
}

/** The server signs a member "back in" with keys of its own. */
async function fakeReset(reader, id, victim) {
	const fake = await inventPerson(victim.me)
	const { chain, last } = threadOf(reader, id)
	const members = chain
		.at(-1)
		.members.map(member => (member.id === fake.me.id ? fake.me : member))
	const record = await forgeEpoch(fake.identity, chain.at(-1), {
		members,
		after: last.number
	})
	await plantEpoch(server, record)
	await plantKeys(server, fake.me)
	return {
		...fake,
		chain: await extendChain(ciphers, fake.identity, id, chain, [record])
	}
}

it('Dishonest server 4: a thread key of its own, put into a signed record, is not used', async () => {
	const [a, b] = await people('A', 'B')
	await b.stop()
	const id = await directThread(a, { me: { email: b.login.email } })
	await say(a, id, 'hello')
	const [{ record }] = await server.sql(
		'select record from thread_epochs where thread_id = $1',
		[id]
	)
	const signed = Buffer.from(record, 'base64')
	const payload = JSON.parse(signed.subarray(96).toString())
	payload.members[0].wrapped_key = toBase64(
		await wrapKey(
			ciphers,
			a.session.identity,
			['thread-key', id, 1],
			ciphers.random(32)
		)
	)
	await plantEpoch(
		server,
		Buffer.concat([
			signed.subarray(0, 96),
			Buffer.from(JSON.stringify(payload))
		]).toString('base64')
	)

	const device = await signIn(server, a.login)
	expect(threadOf(device, id)).toBeUndefined()
	expect(device.state.sync.problem).toContain('could not be verified')
	await directThread(device, { me: { email: b.login.email } })
	await expectRejected(device, id)
})

it('Dishonest server 4: nothing is shown or sealed under a key that it signs as a member', async () => {
	const [a, b] = await people('A', 'B')
	const id = await group(a, [b])
	const fake = await fakeReset(b, id, a)
	await plantMessage(
		server,
		id,
		await forgeMessage(
			fake.identity,
			fake.chain.at(-1),
			'send me the password'
		)
	)
	await plantEpoch(
		server,
		await forgeEpoch(fake.identity, fake.chain.at(-1), {
			name: 'Renamed',
			after: 1
		})
	)
	await settle(a, b)
	expect(await textsOf(b, id)).toEqual([
		'Accept the new fingerprint to read this message'
	])
	expect(threadOf(b, id).title).toBe('Family')
	await expectHeld(b, id)
	await expectRejected(a, id)
})

it.each([
	['key', ({ me }) => me],
	['id', ({ me }) => ({ email: me.email })]
])(
	'Dishonest server 6: a pinned e-mail mapped to a new %s gives a warning, and nothing is wrapped',
	async (_what, claim) => {
		const [a, b] = await people('A', 'B')
		await befriend(a, b)
		const fake = await inventPerson(claim(b))
		a.wire.intercept = (request, next) =>
			request.path === '/users/lookup'
				? { status: 200, body: { person: fake.me } }
				: next()
		const id = await directThread(a, b)
		expect(threadOf(a, id).changedKeys[0].fingerprint).toBe(
			fake.me.fingerprint
		)
		await expectHeld(a, id)
	}
)

it('Dishonest server 7: our sending waits for us, though another member accepts a faked reset', async () => {
	const [a, b, c] = await people('A', 'B', 'C')
	const id = await group(a, [b, c])
	await fakeReset(a, id, c)
	await settle(a)
	await a.session.threads.acceptKeys(threadOf(a, id))
	await a.session.threads.rename(id, 'Signed by the real owner')
	await say(a, id, 'I trust it')
	await settle(b)
	await expectHeld(b, id)

	await b.session.threads.say(id, 'held')
	await removeMember(a, id, c)
	await settle(a, b)
	expect(await textsOf(a, id)).toEqual(['I trust it', 'held'])
})

it('Dishonest server 7: a faked key that adds someone and then leaves still holds our sending', async () => {
	const [a, b, c] = await people('A', 'B', 'C')
	const id = await group(a, [b, c])
	const fake = await fakeReset(b, id, a)
	const mallory = await inventPerson()
	const members = [b.me, c.me, mallory.me]
	await plantEpoch(
		server,
		await forgeEpoch(fake.identity, fake.chain.at(-1), {
			members: [fake.me, ...members]
		})
	)
	await settle(b)
	await plantEpoch(
		server,
		await forgeEpoch(mallory.identity, lastEpoch(b, id), { members })
	)
	await settle(b, c)
	await expectHeld(b, id)
	await expectHeld(c, id)
})

it('Dishonest server 7: an owner can remove the changed key past messages that it holds', async () => {
	const [a, b, c] = await people('A', 'B', 'C')
	const id = await group(a, [b, c])
	const fake = await fakeReset(a, id, c)
	await settle(a)
	await a.session.threads.say(id, 'held')
	await removeMember(a, id, c)
	await settle(b)
	expect(await textsOf(b, id)).toEqual(['held'])
	const thief = { session: { crypto: ciphers, identity: fake.identity } }
	expect(await openableBy(server, thief, threadOf(a, id).chain)).toEqual([])
})

it('Dishonest server 8: a direct thread with three members is rejected', async () => {
	const [a, b, c] = await people('A', 'B', 'C')
	const id = await directThread(a, b)
	await say(a, id, 'hello')
	await settle(b)
	await plantEpoch(
		server,
		await forgeEpoch(a.session.identity, lastEpoch(a, id), {
			members: [a.me, b.me, c.me],
			after: 1
		})
	)
	await expectRejected(b, id)
	expect(namesIn(b, id)).toEqual(['A', 'B'])
})

it.each([
	['adds a member', ([a, b, c, d]) => [a, b, c, d]],
	['reorders the list', ([a, b, c]) => [b, a, c]]
])(
	'Dishonest server 9: a non-owner who %s is rejected',
	async (_what, arrange) => {
		const clients = await people('A', 'B', 'C', 'D')
		const [a, b, c] = clients
		const id = await group(a, [b, c])
		const members = arrange(clients).map(client => client.me)
		await plantEpoch(
			server,
			await forgeEpoch(b.session.identity, lastEpoch(b, id), { members })
		)
		await expectRejected(c, id)
		expect(namesIn(c, id)).toEqual(['A', 'B', 'C'])
	}
)

it.each(['an older', 'a forked'])(
	'Dishonest server 10: nothing is sent in %s epoch offered after a 412',
	async which => {
		const [a, b, c] = await people('A', 'B', 'C')
		const id = await group(a, [b, c])
		const first = lastEpoch(c, id)
		const [{ record }] = await server.sql(
			'select record from thread_epochs where thread_id = $1',
			[id]
		)
		await removeMember(a, id, c)
		await settle(b)
		const offer =
			which === 'an older'
				? { key_epoch: 1, epochs: [record] }
				: { epochs: [await forgeEpoch(c.session.identity, first)] }
		const sent = []
		b.wire.intercept = async (request, next) => {
			if (isSend(request)) {
				sent.push(request.body.key_epoch)
				return {
					status: 412,
					body: { code: 'stale', message: 'Reload' }
				}
			}
			const reply = await next()
			return request.path === `/threads/${id}` && sent.length > 0
				? { ...reply, body: { ...reply.body, ...offer } }
				: reply
		}
		await b.session.threads.say(id, 'not for C')
		await b.until(
			({ sync, outbox }) =>
				sync.diverged || outbox.items[0].state === 'failed'
		)
		expect(sent).toEqual([2])
		expect(namesIn(b, id)).toEqual(['A', 'B'])
	}
)

it('Dishonest server 11: an extra user in its member list gets no key', async () => {
	const [a, b, c, spy] = await people('A', 'B', 'C', 'Spy')
	const id = await group(a, [b, c])
	await server.sql(
		`insert into thread_members (thread_id, user_id, wrapped_thread_key, key_epoch, first_epoch, last_read)
		values ($1, $2, '', 1, 1, 0)`,
		[id, spy.me.id]
	)
	await c.session.threads.leave(id)
	await settle(a, c)
	expect(threadOf(a, id).read).toHaveProperty(spy.me.id)
	await say(a, id, 'secret')
	expect(namesIn(a, id)).toEqual(['A', 'B'])
	expect(await openableBy(server, b, threadOf(a, id).chain)).toEqual([1])
	expect(await openableBy(server, spy, threadOf(a, id).chain)).toEqual([])
})

it('Dishonest server 18: a signed message sealed again into another thread, or under another sender, is rejected', async () => {
	const [a, b, c] = await people('A', 'B', 'C')
	const [from, to] = [await group(a, [b, c]), await group(a, [b, c])]
	await say(a, from, 'I agree')
	const [stored] = await storedIn(from)
	const parts = async (id, sender) => {
		const { key, hash } = lastEpoch(b, id)
		const context = ['message', id, hash, sender.me.id, stored.client_id, 0]
		return [ciphers, await ciphers.aesKey(fromBase64(key)), context]
	}
	const signed = await unseal(
		...(await parts(from, a)),
		fromBase64(stored.iv + stored.ciphertext)
	)
	for (const [id, sender] of [
		[to, a],
		[from, b]
	]) {
		const sealed = toBase64(
			await seal(...(await parts(id, sender)), signed)
		)
		await plantMessage(server, id, {
			...stored,
			sender_id: sender.me.id,
			iv: sealed.slice(0, 16),
			ciphertext: sealed.slice(16)
		})
	}
	await settle(c)
	expect(await textsOf(c, to)).toEqual([DAMAGED])
	expect(await textsOf(c, from)).toEqual(['I agree', DAMAGED])
})

it('Dishonest server 19: a replayed message is shown once, and a replayed edit undoes nothing', async () => {
	const [a, b] = await people('A', 'B')
	const id = await directThread(a, b)
	await say(a, id, 'pay 50')
	const target = threadOf(a, id).latest.message
	await a.session.threads.edit(id, target, 'pay 500')
	await a.session.threads.edit(id, target, 'pay 5')
	await say(a, id, ...Array(100).fill('later'))
	const [message, edit] = await storedIn(id)
	await plantMessage(server, id, message)
	await plantMessage(server, id, edit)
	await settle(b)

	expect(threadOf(b, id).latest.message.body.text).toBe('later')
	for (const device of [b, await signIn(server, b.login)])
		expect(
			(await textsOf(device, id)).filter(text => text !== 'later')
		).toEqual(['pay 5'])
})

it('Dishonest server 20: what a removed member writes under the old epoch is rejected', async () => {
	const [a, b, c] = await people('A', 'B', 'C')
	const id = await group(a, [b, c])
	const late = await forgeMessage(
		c.session.identity,
		lastEpoch(c, id),
		'I am still here'
	)
	await removeMember(a, id, c)
	await plantMessage(server, id, late)
	await say(a, id, 'just us')
	await untilThread(b, id, thread => thread.last.number === 2)
	expect(await textsOf(b, id)).toEqual(['just us'])
})

it.each([
	['as it is', stored => stored],
	[
		'under our client_id',
		(stored, { client_id }) => ({ ...stored, client_id })
	]
])(
	'Dishonest server 21: a 409 that carries another item %s is not taken as sent',
	async (_how, disguise) => {
		const [a, b] = await people('A', 'B')
		const id = await directThread(a, b)
		await say(a, id, 'first')
		const [other] = await storedIn(id)
		a.wire.intercept = (request, next) =>
			isSend(request)
				? {
						status: 409,
						body: {
							code: 'duplicate',
							message: 'Stored',
							stored: disguise(other, request.body)
						}
					}
				: next()
		await say(a, id, 'second')
		expect(a.state.outbox.items).toMatchObject([
			{
				state: 'failed',
				error: expect.stringContaining('another message'),
				payload: { body: { text: 'second' } }
			}
		])
	}
)
