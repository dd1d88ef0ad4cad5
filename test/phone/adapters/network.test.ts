import NetInfo from '@react-native-community/netinfo'
import { File, Paths } from 'expo-file-system'

import { toUtf8 } from '@/libs/bytes'
import { connectivity } from '@/platform/network/connectivity'
import { transfer } from '@/platform/network/transfer'
import { blobs } from '@/platform/storage/blobs'

import { emptyDisk, filesUnder } from '../support/phone-disk'

jest.mock('@react-native-community/netinfo', () =>
	jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
)

const request = {
	url: 'https://vault.example.org/blob',
	headers: { Authorization: 'Bearer token' }
}
const never = new Promise(() => {})

/** The system writes part of the file, and then `finish` decides. */
const downloadEnds = finish =>
	jest
		.spyOn(File, 'createDownloadTask')
		.mockImplementation((_url, file, options) => ({
			async downloadAsync() {
				file.write(toUtf8('sealed'))
				return finish(options)
			}
		}))
const downloadFails = message =>
	downloadEnds(() => Promise.reject(new Error(message)))

beforeEach(emptyDisk)
afterEach(() => jest.useRealTimers())

test('NetInfo polls no host, and only a change of network is passed on', () => {
	const [[settings]] = NetInfo.configure.mock.calls
	expect(settings.reachabilityShouldRun()).toBe(false)

	const heard = []
	connectivity.onChange(connected => heard.push(connected))
	const [[report]] = NetInfo.addEventListener.mock.calls
	for (const type of ['wifi', 'wifi', 'cellular', 'none', 'wifi'])
		report({
			type,
			isConnected: type !== 'none',
			isInternetReachable: false
		})
	expect(heard).toEqual([true, false, true])
})

test('an upload runs in the foreground, and a refusal resolves with its body', async () => {
	await blobs.write('one', [toUtf8('sealed')])
	const upload = jest
		.spyOn(File.prototype, 'upload')
		.mockResolvedValue({ status: 413, body: 'Too large', headers: {} })

	expect(await transfer.upload('one', request)).toEqual({
		status: 413,
		body: 'Too large'
	})
	expect(upload.mock.calls[0][1]).toMatchObject({
		sessionType: 'foreground',
		headers: {
			...request.headers,
			'Content-Type': 'application/octet-stream'
		}
	})
})

test('a whole download is stored, with progress', async () => {
	downloadEnds(({ onProgress }) =>
		onProgress({ bytesWritten: 3, totalBytes: 6 })
	)
	const onProgress = jest.fn()
	const reply = await transfer.download('one', { ...request, onProgress })
	expect(reply.status).toBe(200)
	expect(onProgress).toHaveBeenCalledWith(0.5)
	expect(await blobs.list()).toEqual([{ name: 'one', size: 6 }])
})

test.each([
	['Unable to download a file: HTTP 403', 403],
	['Unable to download a file: server returned HTTP 401', 401]
])(
	'“%s” resolves with its status, and stores nothing',
	async (message, status) => {
		downloadFails(message)
		expect(await transfer.download('one', request)).toEqual({
			status,
			body: ''
		})
		expect(filesUnder(Paths.document)).toEqual([])
	}
)

test.each([
	['unexpected end of stream', 'end of stream'],
	['write failed: ENOSPC (No space left on device)', 'Free some storage']
])('“%s” rejects, and leaves no partial file', async (message, words) => {
	downloadFails(message)
	await expect(transfer.download('one', request)).rejects.toThrow(words)
	expect(filesUnder(Paths.document)).toEqual([])
})

test('a cancelled download rejects although the system never answers', async () => {
	downloadEnds(() => never)
	const cancel = new AbortController()
	const download = transfer.download('one', {
		...request,
		signal: cancel.signal
	})
	cancel.abort()
	await expect(download).rejects.toThrow('stopped')
	expect(filesUnder(Paths.document)).toEqual([])
})

test('a slow download goes on, and one that stalls is given up', async () => {
	jest.useFakeTimers()
	let task
	downloadEnds(options => (task = options) && never)
	const outcome = transfer
		.download('one', request)
		.catch(error => error.message)

	for (let bytesWritten = 1; bytesWritten < 5; bytesWritten++) {
		await jest.advanceTimersByTimeAsync(50_000)
		task.onProgress({ bytesWritten, totalBytes: 6 })
	}
	expect(task.signal.aborted).toBe(false)
	await jest.advanceTimersByTimeAsync(60_000)
	expect(task.signal.aborted).toBe(true)
	expect(await outcome).toBe('The transfer stopped')
})
