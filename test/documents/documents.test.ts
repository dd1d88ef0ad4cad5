import { LIMITS, routes } from '@waxfold/protocol'
import { unzipSync } from 'fflate'
import { createHash } from 'node:crypto'
import { request } from 'node:http'
import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'
import { PDFDocument } from 'pdf-lib'
import { describe, expect, it } from 'vitest'

import { fromUtf8, sourceOf, toUtf8 } from '@/libs/bytes'
import { selectOwnDocuments } from '@/store/documents/documents.selectors'

import { signIn, signUp } from '../support/client'
import {
	addVersion,
	backUpDocuments,
	blobKeysOf,
	cachedFilesOf,
	documentOf,
	errorsOf,
	noise,
	queueDocument,
	queueVersion,
	revoke,
	sameBytes,
	shareWith,
	storeDocument,
	textOf
} from '../support/documents'
import { fileOf } from '../support/memory-device'
import { setStage } from '../support/stage'
import { resetKeys, settle } from '../support/threads'

const { server, people } = await setStage({ QUOTA_MB: 60 })

const MB = 1024 * 1024
const titlesOf = client =>
	selectOwnDocuments(client.state).map(({ title }) => title)
const isUpload = ({ method, path }) =>
	method === 'POST' && path.endsWith('/versions')
const isWrite = ({ method, path }) => method === 'POST' && path === '/documents'
const countOf = (client, ending) =>
	client.wire.requests.filter(line => line.endsWith(ending)).length

async function importFiles(client, ...files) {
	client.hands.toPick.push(...files)
	const imported = await client.session.imports.pick()
	await client.drained()
	return imported
}

describe('import and export', () => {
	it.each([
		['empty', 0],
		['Résumé 履歴書.v2.docx', 1],
		['.profile', 262_144],
		['backup.tar.gz', 262_145],
		[`${'long '.repeat(40)}name.bin`, 3 * MB]
	])('gives “%s” back as it came, on another device', async (name, size) => {
		const [a] = await people('Ann')
		const bytes = noise(size)
		const { documentIds } = await importFiles(a, fileOf(name, bytes))
		const other = await signIn(server, a.login)
		await other.session.exports.file(documentIds[0])
		const [file] = other.hands.exported
		expect(file.name).toBe(name)
		expect(sameBytes(file.bytes, bytes)).toBe(true)
	})

	it('stores exactly 50 MB, refuses one byte more before encrypting, and goes on with the rest', async () => {
		const [a] = await people('Ann')
		const full = noise(LIMITS.fileBytes)
		const { documentIds, problems } = await importFiles(
			a,
			{
				...fileOf('over.bin', full),
				size: LIMITS.fileBytes + 1,
				read: expect.unreachable
			},
			{
				...fileOf('cloud.pdf', full),
				read: () => Promise.reject(new Error('not downloaded'))
			},
			fileOf('full.bin', full)
		)
		expect(problems).toEqual([
			'“over.bin” is too large. A file can be at most 50 MB.',
			expect.stringMatching(
				/^“cloud.pdf” was not imported.*not downloaded/
			)
		])
		expect(countOf(a, '/versions')).toBe(1)
		a.disk.blobs.clear()
		expect(
			sameBytes(await a.session.files.read(documentIds[0]), full)
		).toBe(true)
		const [row] = await server.sql(
			'select * from document_versions where document_id = $1',
			documentIds
		)
		expect(row.sha256).toBe(
			createHash('sha256')
				.update(await server.blobs.read(row.blob_key))
				.digest('hex')
		)

		const id = await storeDocument(a, 'One too many', noise(11 * MB))
		expect(errorsOf(a)).toEqual([
			expect.stringContaining('60 MB of storage')
		])
		await a.session.documents.remove(documentIds)
		await a.drained()
		await a.session.outbox.retry(a.state.outbox.items[0].client_id)
		await a.drained()
		expect(documentOf(a, id).stored).toBe(true)
	})

	it('takes the type from the content, and seals the thumbnail', async () => {
		const jpeg = noise(5000)
		const a = await signUp(server, 'Ann')
		a.platform.imaging.thumbnail = async () => ({ jpeg, pages: 3 })
		const {
			documentIds: [pdf, page]
		} = await importFiles(
			a,
			fileOf('scan.jpg', toUtf8('%PDF-1.7'), 'image/jpeg'),
			fileOf('page.png', toUtf8('<script>'), 'image/png')
		)
		const other = await signIn(server, a.login)
		const { current } = documentOf(other, pdf)
		expect(current).toMatchObject({ type: 'application/pdf', pages: 3 })
		expect(await other.session.files.thumbnail(pdf, current)).toEqual(jpeg)
		expect(documentOf(other, page).current).toMatchObject({
			type: 'application/octet-stream',
			thumbnail: null
		})
	})

	it('imports files that were shared in earlier, unless a screen claims them', async () => {
		const [a] = await people('Ann')
		const claimed = []
		a.hands.shareIn(fileOf('waiting.txt', noise(9)))
		a.session.imports.watchIncoming(() => {})
		await expect.poll(() => titlesOf(a)).toEqual(['waiting'])
		const release = a.session.imports.claimIncoming(batch =>
			claimed.push(batch.files[0].name)
		)
		a.hands.shareIn(fileOf('page.jpg', noise(9)))
		await expect.poll(() => claimed).toEqual(['page.jpg'])
		release()
		a.hands.shareIn(fileOf('later.txt', noise(9)))
		await expect.poll(() => titlesOf(a)).toEqual(['later', 'waiting'])
	})

	it('leaves nothing of an import that is cancelled', async () => {
		const [a] = await people('Ann')
		const file = fileOf('big.bin', noise(9 * MB))
		const read = (offset, length) => {
			if (offset > 0)
				a.session.tasks.cancel(Object.keys(a.state.tasks)[0])
			return file.read(offset, length)
		}
		expect(await importFiles(a, { ...file, read }, file)).toEqual({
			documentIds: [],
			problems: []
		})
		expect([titlesOf(a), a.disk.blobs.size, a.state.tasks]).toEqual([
			[],
			0,
			{}
		])
	})

	it('packs a ZIP under names that work anywhere, and names the damaged file', async () => {
		const [a] = await people('Ann')
		const ids = []
		for (const title of ['Lease', 'lease', '../etc: a/b?', 'CON', 'Broken'])
			ids.push(await storeDocument(a, title))
		await server.blobs.write(
			(await blobKeysOf(server, ids[4]))[0],
			noise(22)
		)
		a.disk.blobs.clear()
		expect(await a.session.exports.zip(ids, 'From Ann')).toEqual([
			'“Broken” was left out. This file is damaged or was altered'
		])
		const [{ name, bytes }] = a.hands.exported
		expect(name).toBe('From Ann.zip')
		expect(
			Object.entries(unzipSync(bytes)).map(([file, content]) => [
				file,
				fromUtf8(content)
			])
		).toEqual([
			['Lease.txt', 'Lease'],
			['lease (2).txt', 'lease'],
			['.._etc_ a_b_.txt', '../etc: a/b?'],
			['_CON.txt', 'CON']
		])
	})

	it('holds one file at a time in memory while it packs a ZIP', async () => {
		setFlagsFromString('--expose-gc')
		const [a] = await people('Ann')
		const ids = []
		for (const title of 'abcde')
			ids.push(await storeDocument(a, title, noise(MB)))
		const { takeOut } = a.session.files
		const opened = []
		const held = []
		a.session.files.takeOut = async (...call) => {
			const file = await takeOut(...call)
			opened.push(new WeakRef(file.chunks[0].buffer))
			runInNewContext('gc()')
			held.push(opened.filter(ref => ref.deref()).length)
			return file
		}
		let written = 0
		a.platform.exporter.save = async ({ chunks }) => {
			for await (const chunk of chunks) written += chunk.length
		}
		await a.session.exports.zip(ids, 'All')
		expect(written).toBeGreaterThan(5 * MB)
		expect(held).toEqual([1, 1, 1, 1, 1])
	})

	it('combines PDFs in the chosen order', async () => {
		const [a] = await people('Ann')
		const ids = []
		for (const width of [100, 200]) {
			const pdf = await PDFDocument.create()
			pdf.addPage([width, 300])
			ids.unshift(
				await storeDocument(a, `Part ${width}`, await pdf.save())
			)
		}
		const id = await a.session.exports.combine(ids, 'Both')
		const combined = await PDFDocument.load(await a.session.files.read(id))
		expect(combined.getPages().map(page => page.getWidth())).toEqual([
			200, 100
		])
		expect(documentOf(a, id).current.file_name).toBe('Both.pdf')
	})
})

describe('versions and changes', () => {
	it('works offline, survives a restart, and makes one document of a repeated save', async () => {
		const [a] = await people('Ann')
		a.wire.setOnline(false)
		const id = crypto.randomUUID()
		const first = {
			documentId: id,
			versionId: crypto.randomUUID(),
			title: 'Draft',
			fileName: 'a.txt',
			file: sourceOf(toUtf8('one'))
		}
		await Promise.all([
			a.session.uploads.save(first),
			a.session.uploads.save(first)
		])
		await queueVersion(a, id, 'two')
		await a.session.documents.rename(id, '  Lease\n')
		await a.restart()
		expect([titlesOf(a), await textOf(a, id)]).toEqual([['Lease'], 'two'])
		a.wire.setOnline(true)
		await a.drained()
		await a.session.uploads.save(first)

		const other = await signIn(server, a.login)
		expect(documentOf(other, id)).toMatchObject({
			title: 'Lease',
			current: { number: 2 }
		})
		expect([
			await textOf(other, id, 1),
			await textOf(other, id, 2),
			errorsOf(a)
		]).toEqual(['one', 'two', []])
	})

	it('loses no write of two devices that change one document at once', async () => {
		const [a] = await people('Ann')
		const id = await storeDocument(a, 'Lease', 'first')
		const b = await signIn(server, a.login)
		for (const [name, device] of Object.entries({ a, b })) {
			device.wire.setOnline(false)
			device.wire.interceptEvent = () => null
			for (const number of [1, 2, 3])
				await queueVersion(device, id, name + number)
		}
		await b.session.documents.rename(id, 'Signed lease')
		for (const device of [a, b]) device.wire.setOnline(true)
		await settle(a, b)
		const texts = await Promise.all(
			[1, 2, 3, 4, 5, 6, 7].map(number => textOf(a, id, number))
		)
		expect(texts.sort()).toEqual([
			'a1',
			'a2',
			'a3',
			'b1',
			'b2',
			'b3',
			'first'
		])
		expect(titlesOf(a)).toEqual(['Signed lease'])
		expect(a.state.sync.diverged || b.state.sync.diverged).toBe(false)
	})

	it('stores a version once when the reply to its commit is lost', async () => {
		const [a] = await people('Ann')
		const id = await storeDocument(a, 'Lease')
		const statuses = []
		a.wire.interceptEvent = () => null
		a.wire.intercept = async (call, next) => {
			const reply = await next()
			return isWrite(call) && statuses.push(reply.status) === 1
				? { status: 500, body: '' }
				: reply
		}
		await addVersion(a, id, 'two')
		expect([
			statuses[0],
			errorsOf(a),
			documentOf(a, id).versions.length
		]).toEqual([204, [], 2])
		expect(await blobKeysOf(server, id)).toHaveLength(2)
	})

	it('gives one whole version after a 40 MB upload is cut off and both sides restart', async () => {
		const [a] = await people('Ann')
		const id = await storeDocument(a, 'Scan', 'old')
		const before = await server.blobs.keys()
		const newBlobs = async () =>
			(await server.blobs.keys()).filter(key => !before.includes(key))
		const bytes = noise(40 * MB)
		a.wire.intercept = (call, next) =>
			isUpload(call)
				? new Promise((_resolve, reject) => {
						const headers = {
							...call.headers,
							'Content-Length': call.body.length
						}
						request(call.url, { method: 'POST', headers })
							.on('error', reject)
							.write(call.body.subarray(0, 20 * MB))
					})
				: next()
		await queueVersion(a, id, bytes)
		await expect.poll(newBlobs).toHaveLength(1)
		expect(await textOf(await signIn(server, a.login), id)).toBe('old')

		a.wire.intercept = null
		server.showErrors = false
		await a.services.stop()
		await server.restart()
		await a.restart()
		await a.drained()
		await server.sql(
			'update blobs set expires_at = now() where expires_at is not null'
		)
		await server.sweep()
		server.showErrors = true

		a.disk.blobs.clear()
		expect(documentOf(a, id).versions).toHaveLength(2)
		expect(sameBytes(await a.session.files.read(id), bytes)).toBe(true)
		expect(await newBlobs()).toEqual(
			(await blobKeysOf(server, id)).slice(1)
		)
	})

	it('uploads again if the server has swept the staged file', async () => {
		const [a] = await people('Ann')
		a.wire.intercept = async (call, next) => {
			if (isWrite(call) && countOf(a, '/versions') === 1) {
				await server.sql(
					"update blobs set expires_at = 'epoch' where expires_at is not null"
				)
				await server.sweep()
			}
			return next()
		}
		const id = await storeDocument(a, 'Lease')
		expect([countOf(a, '/versions'), documentOf(a, id).stored]).toEqual([
			2,
			true
		])
	})

	it('names a proxy’s 1 MB limit, and keeps the file for Retry', async () => {
		const [a] = await people('Ann')
		const bytes = noise(5 * MB)
		a.wire.intercept = (call, next) =>
			call.body?.length > MB
				? {
						status: 413,
						body: toUtf8(
							'<html>413 Request Entity Too Large</html>'
						)
					}
				: next()
		const id = await storeDocument(a, 'Scan', bytes)
		expect(errorsOf(a)).toEqual([
			expect.stringContaining('limit on the server’s side')
		])
		a.wire.intercept = null
		await a.restart()
		await a.session.outbox.retry(a.state.outbox.items[0].client_id)
		await a.drained()
		expect(
			sameBytes(
				await (await signIn(server, a.login)).session.files.read(id),
				bytes
			)
		).toBe(true)
	})

	it('deletes every version, key and copy', async () => {
		const [a, b] = await people('Ann', 'Bob')
		const id = await storeDocument(a, 'Lease')
		await addVersion(a, id, 'two')
		await shareWith(a, b, [id])
		const other = await signIn(server, a.login)
		await Promise.all([textOf(b, id), textOf(other, id)])
		const keys = await blobKeysOf(server, id)
		await a.session.documents.remove([id])
		await settle(a, b, other)
		for (const client of [a, b, other])
			expect([
				documentOf(client, id),
				cachedFilesOf(client, id),
				client.state.sync.diverged
			]).toEqual([undefined, [], false])
		expect(
			(await server.blobs.keys()).filter(key => keys.includes(key))
		).toEqual([])
		expect(
			await server.sql(
				'select 1 from document_keys where document_id = $1',
				[id]
			)
		).toEqual([])
	})

	it('keeps a queued version of a document that another device has deleted', async () => {
		const [a] = await people('Ann')
		const id = await storeDocument(a, 'Lease')
		const other = await signIn(server, a.login)
		other.wire.setOnline(false)
		await queueVersion(other, id, 'signed')
		await a.session.documents.remove([id])
		await a.drained()
		other.wire.setOnline(true)
		await other.drained()
		expect([errorsOf(other), await textOf(other, id)]).toEqual([
			['This document has been deleted.'],
			'signed'
		])
	})

	it('lets documents from before a key reset be revoked and deleted, while holders still read them', async () => {
		const [old, b, c] = await people('Ann', 'Bob', 'Cy')
		const id = await storeDocument(old, 'Lease')
		await shareWith(old, b, [id])
		await shareWith(old, c, [id])
		const a = await resetKeys(server, old)
		await settle(a)
		expect(titlesOf(a)).toEqual(['From before your key reset'])
		await revoke(a, id, b)
		await expect(textOf(b, id)).rejects.toThrow('No longer shared')
		expect(await textOf(await signIn(server, c.login), id)).toBe('Lease')
		await a.session.documents.remove([id])
		await settle(a, c)
		expect([titlesOf(a), documentOf(c, id)]).toEqual([[], undefined])
	})
})

describe('the device’s copy', () => {
	it('opens a file again without downloading it, also offline, and mends a damaged copy', async () => {
		const [a, b] = await people('Ann', 'Bob')
		const [opened, unopened] = [
			await storeDocument(a, 'Lease'),
			await storeDocument(a, 'Will')
		]
		await shareWith(a, b, [opened, unopened])
		await textOf(b, opened)
		await textOf(b, opened)
		expect([
			countOf(b, '/blob'),
			countOf(b, `GET /documents/${opened}`)
		]).toEqual([1, 2])
		b.disk.blobs.get(cachedFilesOf(b, opened)[0])[0] ^= 1
		expect(await textOf(b, opened)).toBe('Lease')
		b.wire.setOnline(false)
		await b.restart()
		expect(await textOf(b, opened)).toBe('Lease')
		await expect(textOf(b, unopened)).rejects.toThrow(
			'not on this device yet'
		)
	})

	it('evicts the longest unused file above its cap, and never unsent work or a draft', async () => {
		const [a] = await people('Ann')
		const [old, recent] = [
			await storeDocument(a, 'Old'),
			await storeDocument(a, 'Recent')
		]
		a.wire.setOnline(false)
		const unsent = await queueDocument(a, 'Unsent')
		await textOf(a, recent)
		a.disk.blobs.set('other.file', noise(1))
		const { list } = a.platform.blobs
		a.platform.blobs.list = async () =>
			(await list()).map(file => ({ ...file, size: 240_000_000 }))
		await a.restart()
		await expect.poll(() => cachedFilesOf(a, old)).toEqual([])
		expect([
			await textOf(a, recent),
			await textOf(a, unsent),
			a.disk.blobs.has('other.file')
		]).toEqual(['Recent', 'Unsent', true])
	})

	it('shows the newest rows first on a new device, and misses nothing that commits meanwhile', async () => {
		const [a] = await people('Ann')
		const ids = []
		for (let number = 0; number < 60; number++)
			ids.push(await storeDocument(a, `Paper ${number}`))
		const head = (
			await a.session.api.call(routes.listDocuments, {
				query: { after: 0, limit: 1 }
			})
		).documents
		expect(head.map(({ id }) => id)).toEqual(ids.slice(-1))
		const [b, c] = await Promise.all([
			signIn(server, a.login),
			signIn(server, a.login),
			...ids
				.slice(0, 30)
				.map(id => a.session.documents.rename(id, 'Renamed'))
		])
		await Promise.all(
			ids
				.slice(30)
				.map((id, index) =>
					[a, b][index % 2].session.documents.rename(id, 'Renamed')
				)
		)
		await expect.poll(() => titlesOf(c)).toEqual(Array(60).fill('Renamed'))
	})

	it('notices a restored backup, names what came undone, and offers to upload again', async () => {
		const [a, b] = await people('Ann', 'Bob')
		const lease = await storeDocument(a, 'Lease')
		await shareWith(a, b, [lease])
		const restore = await backUpDocuments(server)
		await revoke(a, lease, b)
		const will = await storeDocument(a, 'Will')
		await settle(a)
		a.wire.setOnline(false)
		await restore()
		const fresh = await signIn(server, a.login)
		for (const title of ['x', 'y', 'z']) await storeDocument(fresh, title)

		a.wire.setOnline(true)
		await a.until(state => state.sync.diverged)
		expect(await a.session.sync.goOn()).toEqual([
			'Bob can open “Lease” again. Revoke it again to end that.',
			'Only this device still has 1 version of “Will”. Choose Retry under Documents to upload again.'
		])
		await a.drained()
		expect(await blobKeysOf(server, will)).toEqual([])
		await a.session.outbox.retry(a.state.outbox.items[0].client_id)
		await settle(a, fresh)
		expect(await textOf(fresh, will)).toBe('Will')
	})
})

it('sends nothing that was queued to a holder whom a restored backup brought back', async () => {
	const [a, b] = await people('Ann', 'Bob')
	const lease = await storeDocument(a, 'Lease')
	await shareWith(a, b, [lease])
	const restore = await backUpDocuments(server)
	await revoke(a, lease, b)
	a.wire.setOnline(false)
	await queueVersion(a, lease, 'Not for Bob')
	await a.session.documents.rename(lease, 'Notice to quit')
	await restore()

	a.wire.setOnline(true)
	await a.until(state => state.sync.diverged)
	await a.session.sync.goOn()
	await a.drained()
	const bob = await signIn(server, b.login)
	expect(await textOf(bob, lease)).toBe('Lease')
	expect(documentOf(bob, lease).title).toBe('Lease')

	await revoke(a, lease, b)
	for (const { client_id } of a.state.outbox.items)
		await a.session.outbox.retry(client_id)
	await a.drained()
	expect(errorsOf(a)).toEqual([])
	expect(await blobKeysOf(server, lease)).toHaveLength(2)
})
