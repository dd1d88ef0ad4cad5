import fc from 'fast-check'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from 'vitest'

import { sample } from '../server/mutations'
import {
	opensWhole,
	queueRandomDocument,
	queueShare
} from '../server/random-documents'
import { befriend, signIn, signUp } from '../support/client'
import { documentOf } from '../support/documents'
import { group, messagesOf } from '../support/threads'
import { startCluster, store } from './cluster'

const KILLS = 20
const TIMEOUT_MS = 600_000

/** Strikes during the client's next request that ends in `path`, and resolves once that request is over. */
function strikeDuring(client, path, delayMs, strike) {
	return new Promise(resolve => {
		client.wire.intercept = (request, next) => {
			const reply = next()
			if (request.method === 'POST' && request.path.endsWith(path)) {
				client.wire.intercept = null
				resolve(
					Promise.allSettled([reply, sleep(delayMs).then(strike)])
				)
			}
			return reply
		}
	})
}

const labelsOf = async (client, threadId) =>
	(await messagesOf(client, threadId)).map(
		({ body }) => body.text ?? body.documents[0].title
	)

test(
	`nothing is lost or doubled by ${KILLS} kills and by cuts to the database and the store`,
	async () => {
		const cluster = await startCluster()
		const clients = await Promise.all(
			['Ann', 'Bob', 'Cy'].map(name => signUp(cluster, name))
		)
		const [ann, ...others] = clients
		await befriend(ann, ...others)
		const threadId = await group(ann, others)
		const queued = new Map(clients.map(client => [client, []]))
		const documents = []

		async function queueWork(client, round) {
			const [text, title] = ['text', 'file'].map(
				kind => `${client.login.name} ${kind} ${round}`
			)
			await client.session.threads.say(threadId, text)
			const document = await queueRandomDocument(client, title, 1_500_000)
			await queueShare(client, document, threadId)
			queued.get(client).push(text, title)
			documents.push(document)
		}

		const kill = server => ({
			strike: () => server.stop('SIGKILL'),
			mend: server.start
		})
		const cut = line => ({ strike: line.cut, mend: line.mend })
		const faults = Array.from({ length: KILLS / 2 }, (_, turn) => [
			...cluster.servers.map(kill),
			cut(turn % 2 ? cluster.lines.store : cluster.lines.database)
		]).flat()
		const moments = sample(
			fc.tuple(
				fc.constantFrom(
					'/messages',
					'/versions',
					'/documents',
					'/shares'
				),
				fc.nat(15)
			),
			faults.length
		)

		for (const [round, { strike, mend }] of faults.entries()) {
			await Promise.all([
				strikeDuring(ann, ...moments[round], strike),
				...clients.map(client => queueWork(client, round))
			])
			await mend()
		}

		expect(cluster.logs.join()).toContain('A request failed')

		for (const client of clients) {
			await client.drained()
			expect(client.state.outbox.items).toEqual([])
			expect(client.state.sync.diverged).toBe(false)
		}

		const newDevice = await signIn(cluster, ann.login)
		const stored = await labelsOf(newDevice, threadId)
		expect(await cluster.sql('select from messages')).toHaveLength(
			2 * documents.length
		)
		for (const [client, labels] of queued) {
			expect(
				stored.filter(label => label.startsWith(client.login.name))
			).toEqual(labels)
			await expect.poll(() => labelsOf(client, threadId)).toEqual(stored)
		}
		for (const document of documents) {
			expect(await opensWhole(newDevice, document), document.title).toBe(
				true
			)
			expect(documentOf(newDevice, document.id).versions).toHaveLength(1)
		}

		// A day later, both servers' sweeps have left exactly one blob for each document.
		await cluster.sql(
			`update blobs set expires_at = expires_at - interval '25 hours'`
		)
		await expect
			.poll(() => store.keysIn(cluster.env.S3_BUCKET))
			.toHaveLength(documents.length)
		expect(await cluster.admin('verify')).toBe(
			`Blobs verified: ${documents.length}\n`
		)
		expect(
			await Promise.all(cluster.servers.map(server => server.stop()))
		).toEqual([0, 0])
	},
	TIMEOUT_MS
)
