import { LIMITS } from '@waxfold/protocol'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'
import { Linking, Platform } from 'react-native'

import { fromUtf8, toUtf8 } from '@/libs/bytes'
import { exporter } from '@/platform/files/exporter'
import { createIncomingFiles } from '@/platform/files/incoming'
import { filePicker } from '@/platform/files/picker'

import { emptyDisk, filesUnder, outsideFile } from '../support/phone-disk'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({
	shareAsync: jest.fn(),
	getSharedPayloads: jest.fn(),
	getResolvedSharedPayloadsAsync: jest.fn(),
	clearSharedPayloads: jest.fn()
}))

const textOf = async file => fromUtf8(await file.read(0, file.size))

beforeEach(() => {
	emptyDisk()
	jest.clearAllMocks()
})
afterEach(() => jest.useRealTimers())

describe('the picker', () => {
	function pick(...assets) {
		getDocumentAsync.mockResolvedValue({
			assets: assets.length ? assets : null
		})
		return filePicker.pick({ multiple: true })
	}

	test('measures a file of unknown size, and never deletes an original', async () => {
		const given = outsideFile('lease', toUtf8('the lease'))
		const { files } = await pick({ uri: given.uri, name: 'Lease.pdf' })

		expect(files).toMatchObject([{ name: 'Lease.pdf', size: 9 }])
		expect(given.exists).toBe(Platform.OS === 'android')
		await filePicker.sweep()
		expect(await textOf(files[0])).toBe('the lease')
		await files[0].release()
		expect(filesUnder(Paths.cache)).toEqual([])
	})

	test('does not copy a file that is known to be too large', async () => {
		const { uri } = outsideFile('film', toUtf8('frames'))
		const size = LIMITS.fileBytes + 1
		const { files } = await pick({ uri, name: 'Film.mov', size })
		expect(files[0].size).toBe(size)
		expect(filesUnder(Paths.cache)).toEqual([])
	})

	test('names a file that cannot be read, and keeps the others', async () => {
		const { files, problems } = await pick(
			{ uri: new File(Paths.bundle, 'gone').uri, name: 'Cloud.pdf' },
			{ uri: outsideFile('here', toUtf8('here')).uri, name: 'Here.pdf' }
		)
		expect(files).toMatchObject([{ name: 'Here.pdf' }])
		expect(problems).toEqual([expect.stringContaining('“Cloud.pdf”')])
	})

	test('gives an empty batch on a cancel', async () => {
		expect(await pick()).toEqual({ files: [], problems: [] })
	})
})

describe('the share sheet', () => {
	/** The app is started by a share. */
	function startWith(...payloads) {
		Linking.getInitialURL.mockResolvedValue('waxfold://expo-sharing')
		Sharing.getSharedPayloads.mockImplementation(() => [...payloads])
		Sharing.clearSharedPayloads.mockImplementation(() => payloads.splice(0))
		Sharing.getResolvedSharedPayloadsAsync.mockImplementation(async () =>
			payloads.map(({ value }) => ({
				contentUri: value,
				originalName: new File(value).name,
				contentSize: null
			}))
		)
		return createIncomingFiles()
	}
	const shared = ({ uri }) => ({ shareType: 'file', value: uri })

	test('hands each file over once', async () => {
		const incoming = startWith(
			shared(outsideFile('My scan.pdf', toUtf8('scan')))
		)
		const [first, second] = await Promise.all([
			incoming.take(),
			incoming.take()
		])

		expect(first.files).toMatchObject([{ name: 'My scan.pdf' }])
		expect(await textOf(first.files[0])).toBe('scan')
		expect(second).toEqual({ files: [], problems: [] })
		expect(Sharing.clearSharedPayloads).toHaveBeenCalledTimes(1)
	})

	test('never resolves a link, which would request it', async () => {
		const incoming = startWith({
			shareType: 'url',
			value: 'https://example.org'
		})
		expect((await incoming.take()).problems).toEqual([
			expect.stringContaining('not links or text')
		])
		expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled()
	})

	test('names a file whose copy failed silently', async () => {
		const incoming = startWith(shared(new File(Paths.bundle, 'Lost.pdf')))
		expect(await incoming.take()).toEqual({
			files: [],
			problems: [expect.stringContaining('“Lost.pdf”')]
		})
	})

	test('explains a share that Android emptied', async () => {
		expect((await startWith().take()).problems).toEqual(
			Platform.select({
				android: [expect.stringContaining('no file')],
				ios: []
			})
		)
	})
})

describe('an export', () => {
	test('stays for the receiving app to read, and then goes', async () => {
		jest.useFakeTimers()
		await exporter.save({
			name: 'Tax [2026].pdf',
			type: 'application/pdf',
			chunks: [toUtf8('one '), toUtf8('two')]
		})
		const file = new File(Sharing.shareAsync.mock.calls[0][0])
		expect(file.name).toBe('Tax [2026].pdf')
		expect(filesUnder(Paths.cache)).toHaveLength(1)
		jest.runOnlyPendingTimers()
		expect(filesUnder(Paths.cache)).toEqual([])
	})

	test('hands nothing out when the file turns out damaged', async () => {
		async function* damaged() {
			yield toUtf8('plain text')
			throw new Error('Damaged')
		}
		await expect(
			exporter.save({
				name: 'a.pdf',
				type: 'application/pdf',
				chunks: damaged()
			})
		).rejects.toThrow('Damaged')
		expect(Sharing.shareAsync).not.toHaveBeenCalled()
		expect(filesUnder(Paths.cache)).toEqual([])
	})
})
