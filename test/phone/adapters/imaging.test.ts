import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import * as Picker from 'expo-image-picker'

import { CameraDenied } from '@/platform/imaging/camera-denied'
import { createDeveloper } from '@/platform/imaging/developer'
import { photoSources } from '@/platform/imaging/photo-sources'
import { uprightCopy } from '@/platform/imaging/skia/upright-copy'

import { photoOf } from '../../support/memory-imaging'
import { emptyDisk, filesUnder } from '../support/phone-disk'

jest.mock('expo-image-picker', () => ({
	getPendingResultAsync: jest.fn(),
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn()
}))
jest.mock('expo-image-manipulator', () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: 'jpeg', PNG: 'png' }
}))

function cached(folder, name) {
	const file = new File(Paths.cache, folder, name)
	file.create({ intermediates: true })
	file.write(Uint8Array.of(1, 2, 3))
	return { uri: file.uri }
}

function decodeTo(renderAsync) {
	const context = { renderAsync, resize: jest.fn(), release: jest.fn() }
	ImageManipulator.manipulate.mockReturnValue(context)
	return context
}

const jpeg = () => photoOf('one').read(0, Infinity)

beforeEach(() => {
	emptyDisk()
	jest.clearAllMocks()
})

test('a denied camera is never opened', async () => {
	Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
	await expect(photoSources.camera.take()).rejects.toThrow(CameraDenied)
	expect(Picker.launchCameraAsync).not.toHaveBeenCalled()
})

test('a cancelled camera, and one that failed behind a closed app, give no photo', async () => {
	Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
	Picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null })
	Picker.getPendingResultAsync.mockResolvedValue({
		code: 'ERR',
		message: 'Failed'
	})
	expect(await photoSources.camera.take()).toEqual([])
	expect(await photoSources.recoverPhotos()).toEqual([])
})

test('a picked photo needs no name or size, and its copy goes on release', async () => {
	Picker.launchImageLibraryAsync.mockResolvedValue({
		assets: [cached('ImagePicker', 'a.heic')]
	})
	const [photo] = await photoSources.pickPhotos({ multiple: true })
	expect(photo.name).toBe('Photo')
	expect([...(await photo.read(0, photo.size))]).toEqual([1, 2, 3])
	await photo.release()
	expect(filesUnder(Paths.cache)).toEqual([])
})

test('a sweep takes the copies that a kill left behind', async () => {
	cached('ImagePicker', 'a.jpg')
	cached('ImageManipulator', 'b.jpg')
	await createDeveloper().sweep()
	expect(filesUnder(Paths.cache)).toEqual([])
})

test('a large photo is shrunk in halves, and leaves no plain file', async () => {
	const context = decodeTo(async () => ({
		width: 6000,
		height: 8000,
		release() {},
		saveAsync: async () => cached('ImageManipulator', 'saved.jpg')
	}))
	expect([...(await uprightCopy(await jpeg(), 1500))]).toEqual([1, 2, 3])
	expect(context.resize.mock.calls.map(([{ height }]) => height)).toEqual([
		4000, 2000
	])
	expect(filesUnder(Paths.cache)).toEqual([])
})

test('nor does a photo that the system cannot decode', async () => {
	const context = decodeTo(() =>
		Promise.reject(new Error('Loading bitmap failed'))
	)
	await expect(uprightCopy(await jpeg())).rejects.toThrow(
		'Loading bitmap failed'
	)
	expect(context.release).toHaveBeenCalled()
	expect(filesUnder(Paths.cache)).toEqual([])
})
