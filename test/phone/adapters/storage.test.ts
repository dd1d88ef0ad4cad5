import { Directory, File, Paths } from 'expo-file-system'

import { toUtf8 } from '@/libs/bytes'
import { blobs } from '@/platform/storage/blobs'
import { createRecords } from '@/platform/storage/records'

import { emptyDisk, filesUnder, fillDisk } from '../support/phone-disk'

beforeEach(emptyDisk)
afterEach(() => jest.restoreAllMocks())

const batch = changes =>
	new Map(
		Object.entries(changes).map(([name, text]) => [
			name,
			text && toUtf8(text)
		])
	)

async function contents(records) {
	const found = {}
	for (const name of await records.names(''))
		found[name] = Buffer.from(await records.read(name)).toString()
	return found
}

/** Lets `steps` changes to the disk through, and stops the app at the next. */
function killAfter(steps) {
	const changes = [
		[File, ['create', 'open', 'moveSync', 'delete']],
		[Directory, ['create', 'delete']]
	]
	for (const [{ prototype }, methods] of changes)
		for (const method of methods) {
			const real = prototype[method]
			jest.spyOn(prototype, method).mockImplementation(function (
				...args
			) {
				if (steps-- <= 0) throw new Error('Killed')
				return real.apply(this, args)
			})
		}
}

describe('records', () => {
	test('any printable name is kept apart from every other, also after a restart', async () => {
		const names = ['a', 'A', '_41', '..', 'a/b', 'persist:root', '%2F ?#[]']
		const stored = Object.fromEntries(
			names.map(name => [name, `in ${name}`])
		)
		await createRecords().write(batch(stored))

		const restarted = createRecords()
		expect(await contents(restarted)).toEqual(stored)
		expect(await restarted.names('a')).toEqual(['a', 'a/b'])
		expect(await restarted.read('missing')).toBeNull()
	})

	test('a batch is all or nothing, wherever the app is killed', async () => {
		const before = { kept: 'old', changed: 'old', deleted: 'old' }
		const after = { kept: 'old', changed: 'new', added: 'new' }
		const outcomes = []

		for (let steps = 0, killed = true; killed; steps++) {
			emptyDisk()
			const records = createRecords()
			await records.write(batch(before))
			killAfter(steps)
			killed = await records
				.write(batch({ changed: 'new', deleted: null, added: 'new' }))
				.then(
					() => false,
					() => true
				)
			jest.restoreAllMocks()
			outcomes.push(await contents(createRecords()))
			expect([before, after]).toContainEqual(outcomes.at(-1))
			expect(await contents(records)).toEqual(outcomes.at(-1))
		}
		expect(outcomes[0]).toEqual(before)
		expect(outcomes.at(-3)).toEqual(after)
	})

	test('a failed read rejects, and is not taken for a missing record', async () => {
		const records = createRecords()
		await records.write(batch({ outbox: 'unsent' }))
		jest.spyOn(File.prototype, 'bytesSync').mockImplementation(() => {
			throw new Error('The file is protected')
		})
		await expect(records.read('outbox')).rejects.toThrow('protected')
	})

	test('clearing leaves no file', async () => {
		const records = createRecords()
		await records.write(batch({ tokens: 'secret' }))
		await records.clear()
		expect(filesUnder(Paths.document)).toEqual([])
		expect(await records.names('')).toEqual([])
	})
})

describe('blobs', () => {
	test('a file is listed and read back in parts', async () => {
		expect(await blobs.write('one', [toUtf8('abc'), toUtf8('defg')])).toBe(
			7
		)
		expect(await blobs.list()).toEqual([{ name: 'one', size: 7 }])
		const file = await blobs.open('one')
		expect([...(await file.read(5, 10))]).toEqual([...toUtf8('fg')])
	})

	test('a write that fails halfway keeps the old file and leaves no other', async () => {
		await blobs.write('one', [toUtf8('old')])
		async function* cutOff() {
			yield toUtf8('half of the new')
			throw new Error('Cancelled')
		}
		await expect(blobs.write('one', cutOff())).rejects.toThrow('Cancelled')
		expect(await blobs.list()).toEqual([{ name: 'one', size: 3 }])
		expect(filesUnder(Paths.document)).toHaveLength(1)
	})

	test('a full disk is named', async () => {
		fillDisk()
		await expect(blobs.write('one', [toUtf8('abc')])).rejects.toThrow(
			'Free some storage'
		)
	})

	test('a missing file opens as null and is removed without an error', async () => {
		expect(await blobs.open('missing')).toBeNull()
		await expect(blobs.remove('missing')).resolves.toBeUndefined()
	})
})

test('records and blobs are found where the first release put them', async () => {
	for (const path of [
		'records/current/state_2fmessage_44rafts',
		'blobs/scan.1'
	]) {
		const file = new File(Paths.document, path)
		file.create({ intermediates: true })
		file.write('kept')
	}
	expect(await contents(createRecords())).toEqual({
		'state/messageDrafts': 'kept'
	})
	expect(await blobs.list()).toEqual([{ name: 'scan.1', size: 4 }])
})
