import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'
import { expect, it, onTestFinished } from 'vitest'

import { signIn, signUp } from '../support/client'
import {
	DOWNLOAD,
	documentOf,
	noise,
	queueDocument,
	storeDocument
} from '../support/documents'
import { setStage } from '../support/stage'
import { group, say, settle, textsOf } from '../support/threads'

const { server } = await setStage()

/** Stands in the line to the server, and keeps every byte that passes in each direction. */
async function tapLine() {
	const streams = []
	const tap = createServer(near => {
		const far = connect(Number(server.env.PORT), '127.0.0.1')
		for (const side of [near, far]) {
			const chunks = []
			streams.push(chunks)
			side.on('data', chunk => chunks.push(chunk))
		}
		pipeline(near, far, near, () => {})
	})
	await once(tap.listen(0, '127.0.0.1'), 'listening')
	onTestFinished(() => void tap.close())
	return {
		url: `http://127.0.0.1:${tap.address().port}`,
		traffic: () => streams.flat()
	}
}

async function dumpDatabase() {
	const tables = await server.sql(
		"select tablename from pg_tables where schemaname = 'public'"
	)
	const rows = []
	for (const { tablename } of tables)
		rows.push(
			...(await server.sql(`select t::text as row from ${tablename} t`))
		)
	return rows.map(({ row }) => row)
}

/** As bytes, in hex, and in base64 from each of its three alignments. */
function disguisesOf(secret) {
	const bytes = Buffer.from(secret)
	return [
		bytes,
		bytes.toString('hex'),
		...[0, 1, 2].map(skip =>
			bytes.subarray(skip).toString('base64').slice(0, -4)
		)
	]
}

const storageOf = ({ disk }) => [...disk.records, ...disk.blobs].flat()

it('Dishonest server 22: no planted secret is in the traffic, the database, the blobs, the logs or a device’s storage', async () => {
	const tap = await tapLine()
	const tapped = { ...server, url: tap.url }
	const [a, b] = await Promise.all([
		signUp(tapped, 'Ann'),
		signUp(tapped, 'Bob')
	])
	const secrets = {
		password: a.login.password,
		passphrase: a.login.passphrase,
		type: 'application/pdf'
	}
	const plant = (
		name,
		secret: unknown = `planted-${name}-${crypto.randomUUID()}`
	) => (secrets[name] = secret)

	const family = await group(a, [b], plant('group'))
	await say(a, family, plant('text'))
	const content = `%PDF-1.7 ${plant('content')}`
	const id = await storeDocument(a, plant('title'), content, {
		fileName: plant('file'),
		thumbnail: { jpeg: plant('thumbnail', noise(64)) }
	})
	await a.session.documents.rename(id, plant('rename'))
	await a.session.shares.send({
		documentIds: [id],
		to: [family],
		terms: DOWNLOAD,
		note: plant('note')
	})
	await a.session.requests.send([b.me], [plant('request')])
	await settle(a, b)
	const laptop = await signIn(tapped, a.login)
	for (const reader of [b, laptop]) {
		await reader.session.files.read(id)
		await reader.session.files.thumbnail(id, documentOf(reader, id).current)
		expect(await textsOf(reader, family)).toContain(secrets.text)
	}
	const { blob } = documentOf(a, id).current
	plant('hash', createHash('sha256').update(content).digest())
	plant('chunked hash', Buffer.from(blob.hash, 'hex'))
	plant('blob key', Buffer.from(blob.key, 'base64'))

	a.wire.setOnline(false)
	await queueDocument(a, plant('unsent-title'), plant('unsent-content'))
	await a.session.threads.say(family, plant('unsent-text'))
	await Promise.all([a, b, laptop].map(client => client.session.flush()))

	const places = {
		traffic: tap.traffic(),
		database: await dumpDatabase(),
		blobs: await Promise.all(
			(await server.blobs.keys()).map(server.blobs.read)
		),
		logs: server.logs,
		mail: server.mail.map(mail => JSON.stringify(mail)),
		devices: [a, b, laptop].flatMap(storageOf)
	}
	const placesHolding = secret =>
		Object.keys(places).filter(place => {
			const all = Buffer.concat(
				places[place].map(part => Buffer.from(part))
			)
			return disguisesOf(secret).some(disguise => all.includes(disguise))
		})

	// The search does find what is not secret.
	expect(placesHolding(id)).toEqual(
		expect.arrayContaining(['traffic', 'database', 'devices'])
	)
	for (const [name, secret] of Object.entries(secrets))
		expect(placesHolding(secret), name).toEqual([])
})
