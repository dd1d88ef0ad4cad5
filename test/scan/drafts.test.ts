import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest'

import { toUtf8 } from '@/libs/bytes'
import { selectDocument } from '@/store/documents/documents.selectors'
import { selectDraftPages } from '@/store/scan/scan.selectors'

import { signIn, signUp, startClient, stopClients } from '../support/client'
import { fileOf } from '../support/memory-device'
import { photoOf } from '../support/memory-imaging'
import { pagesOf, quarters } from '../support/pictures'
import { startServer } from '../support/server'

const NEW = { draft: 'new' }
let server

beforeAll(async () => void (server = await startServer()))
afterEach(stopClients)
afterAll(() => server.stop())

const numbered = count => Array.from({ length: count }, (_, at) => `p${at + 1}`)
const pagesIn = (client, draft = 'new') => selectDraftPages(client.state, draft)
const namesIn = (client, draft) =>
	pagesIn(client, draft).map(page => page.file_name)
const draftFiles = ({ disk }) =>
	[...disk.blobs.keys()].filter(name => name.startsWith('scan.'))

async function add(client, names, destination = NEW) {
	await client.session.scan.add(names.map(photoOf), destination)
	await client.until(() =>
		pagesIn(client, destination.draft).every(page => page.scan)
	)
}

async function withDraft(names) {
	const client = await signUp(server, 'Ada')
	client.session.scan.setTitle('new', 'Lease')
	await add(client, names)
	return client
}

/** What the stand-in darkroom noted on each page of a document. */
async function notesOn(client, id, versionId) {
	const pages = await pagesOf(await client.session.files.read(id, versionId))
	return pages.map(
		({ jpeg }) => /<\w+>\(.*\)$/.exec(jpeg.toString('latin1'))[0]
	)
}

const copyOf = disk => ({
	...disk,
	records: new Map(disk.records),
	blobs: new Map(disk.blobs)
})

async function documentCount(client) {
	await client.drained()
	const rows = await server.sql(
		'select id from documents where owner_id = $1',
		[client.me.id]
	)
	return rows.length
}

test('thirty pages and an edit survive a kill, and two taps on Save make one document', async () => {
	const killed = await withDraft(numbered(30))
	killed.session.scan.rotate(pagesIn(killed)[1].id)
	await killed.session.flush()
	const disk = copyOf(killed.disk)
	await killed.stop()

	const ada = await startClient(server, { disk })
	expect(namesIn(ada)).toEqual(numbered(30))
	const [id, again] = await Promise.all([
		ada.session.scan.save({}),
		ada.session.scan.save({})
	])

	expect(again).toBe(id)
	expect(await documentCount(ada)).toBe(1)
	expect(await notesOn(ada, id)).toEqual(
		numbered(30).map(
			name => `<${name}>(colour ${Number(name === 'p2')} standard)`
		)
	)
	expect([pagesIn(ada), draftFiles(ada)]).toEqual([[], []])
})

test('a kill between queueing the PDF and clearing the draft makes no second document', async () => {
	const killed = await withDraft(['one'])
	const { uploads } = killed.session
	const { save } = uploads
	let disk
	vi.spyOn(uploads, 'save').mockImplementation(async (...version) => {
		await save(...version)
		disk = copyOf(killed.disk)
	})
	const id = await killed.session.scan.save({})
	await killed.stop()

	const ada = await startClient(server, { disk })
	expect(await ada.session.scan.save({})).toBe(id)
	expect(await documentCount(ada)).toBe(1)
})

test('a draft is unreadable in storage, and its plain copies are released', async () => {
	const ada = await withDraft([])
	const photo = photoOf('passport')
	ada.platform.imaging.hands.toPick.push(photo)
	await ada.session.scan.pick(NEW)
	await ada.until(() => pagesIn(ada)[0].scan)
	await ada.session.flush()

	const stored = Buffer.concat([
		...ada.disk.records.values(),
		...ada.disk.blobs.values()
	])
	expect(draftFiles(ada)).toHaveLength(2)
	expect(stored.toString('latin1')).not.toMatch(/passport|Lease/)
	expect(photo.released).toBe(true)
})

test('Save works offline, waits for photos on their way in, and uses the newest settings', async () => {
	const ada = await withDraft(['one'])
	const { scan } = ada.session
	ada.wire.setOnline(false)
	scan.setFilter([pagesIn(ada)[0].id], 'grey')
	scan.configure({ quality: 'small' })
	const [, id] = await Promise.all([
		scan.add([photoOf('two')], NEW),
		scan.save({})
	])
	ada.wire.setOnline(true)
	await ada.drained()

	const other = await signIn(server, ada.login)
	expect(await notesOn(other, id)).toEqual([
		'<one>(grey 0 small)',
		'<two>(colour 0 small)'
	])
	expect(selectDocument(other.state, id)).toMatchObject({
		title: 'Lease',
		current: { pages: 2 }
	})
})

test('a file that is no image, is too large or is damaged is refused by name, and the rest stay', async () => {
	const ada = await withDraft([])
	const huge = await quarters().png().toBuffer()
	huge.writeUInt32BE(20_000, 16)
	huge.writeUInt32BE(10_001, 20)
	const decode = vi
		.spyOn(ada.platform.imaging, 'scan')
		.mockRejectedValueOnce(new Error('Bad Huffman table'))
	await add(ada, ['torn'])
	await ada.session.scan.add(
		[
			fileOf('notes.jpg', toUtf8('Dear Sir')),
			photoOf('good'),
			fileOf('map.png', huge)
		],
		NEW
	)
	await ada.until(() => pagesIn(ada)[0].scan)

	expect(namesIn(ada)).toEqual(['good'])
	expect(decode).toHaveBeenCalledTimes(2)
	expect(ada.state.scanStatus.problems).toEqual([
		'“torn” was not added. The image is damaged.',
		'“notes.jpg” was not added. It is not a JPEG, PNG, HEIC, WebP, AVIF or GIF image.',
		'“map.png” was not added. It has more than 200 megapixels.'
	])
})

test('a draft takes 200 pages, with only a few photos open at a time', async () => {
	const ada = await withDraft([])
	const { imaging } = ada.platform
	const { scan } = imaging
	let [open, most] = [0, 0]
	vi.spyOn(imaging, 'scan').mockImplementation(async (...job) => {
		most = Math.max(most, ++open)
		await ada.until(state => !state.scanStatus.arriving)
		open--
		return scan(...job)
	})
	await add(ada, numbered(202))

	expect(namesIn(ada)).toEqual(numbered(200))
	expect(ada.state.scanStatus.problems).toEqual([
		expect.stringContaining('at most 200 pages')
	])
	expect(most).toBe(imaging.lanes)
})

test('Undo puts a page back in its place, and a page that stays deleted leaves no file', async () => {
	const ada = await withDraft(['one', 'two', 'three'])
	const undo = ada.session.scan.remove(pagesIn(ada)[1])
	expect(namesIn(ada)).toEqual(['one', 'three'])
	undo()
	expect(namesIn(ada)).toEqual(['one', 'two', 'three'])

	ada.session.scan.remove(pagesIn(ada)[0])
	await ada.restart()
	await expect.poll(() => draftFiles(ada)).toHaveLength(4)
})

test('a retake takes the old page’s place, but only if it can be read', async () => {
	const ada = await withDraft(['one', 'two'])
	const retake = { ...NEW, replaces: pagesIn(ada)[0].id }
	vi.spyOn(ada.platform.imaging, 'scan').mockRejectedValueOnce(
		new Error('Cut short')
	)
	await add(ada, ['torn'], retake)
	expect(namesIn(ada)).toEqual(['one', 'two'])

	const { scan } = ada.session
	const [, id] = await Promise.all([
		scan.add([photoOf('better')], retake),
		scan.save({})
	])
	expect((await notesOn(ada, id)).join().match(/<\w+>/g)).toEqual([
		'<better>',
		'<two>'
	])
})

test('a page that was not found for sure stays whole and marked, also after Cancel', async () => {
	const ada = await withDraft([])
	ada.platform.imaging.hands.verdict = 'unsure'
	await add(ada, ['one'])
	const untouched = {
		unchecked: true,
		edit: { shape: 'whole', filter: 'photo' }
	}
	expect(pagesIn(ada)[0].scan).toMatchObject(untouched)

	const cancel = ada.session.scan.checkpoint('new')
	ada.session.scan.setShape(pagesIn(ada)[0].id, 'auto')
	expect(pagesIn(ada)[0].scan).toMatchObject({
		unchecked: false,
		edit: { filter: 'colour' }
	})
	cancel()
	expect(pagesIn(ada)[0].scan).toMatchObject(untouched)
})

test('the camera opens again until it is closed, and a photo outlives the app behind it', async () => {
	const ada = await withDraft([])
	const { hands, camera } = ada.platform.imaging
	hands.toShoot.push(photoOf('one'), photoOf('two'))
	await ada.session.scan.shoot(camera.take, { draft: 'for:thread' })
	hands.toRecover.push(photoOf('three'))
	await ada.restart()

	await expect
		.poll(() => namesIn(ada, 'for:thread'))
		.toEqual(['one', 'two', 'three'])
	expect(namesIn(ada)).toEqual([])
})

test('a version replaces the pages or follows them, and the older ones still open', async () => {
	const ada = await withDraft(['one'])
	const documentId = await ada.session.scan.save({})
	for (const [name, mode] of [
		['two', 'append'],
		['three', 'replace']
	]) {
		await add(ada, [name], { draft: `version:${documentId}` })
		await ada.session.scan.save({ documentId, mode })
	}

	expect(await documentCount(ada)).toBe(1)
	const { versions } = selectDocument(ada.state, documentId)
	const notes = await Promise.all(
		versions.map(({ id }) => notesOn(ada, documentId, id))
	)
	expect(notes.map(pages => pages.join().match(/<\w+>/g))).toEqual([
		['<one>'],
		['<one>', '<two>'],
		['<three>']
	])
})

test('a save that fails keeps the draft', async () => {
	const ada = await withDraft(['one'])
	vi.spyOn(ada.platform.blobs, 'write').mockRejectedValueOnce(
		new Error('The disk is full')
	)
	await expect(ada.session.scan.save({})).rejects.toThrow('The disk is full')
	expect(await notesOn(ada, await ada.session.scan.save({}))).toHaveLength(1)
})
