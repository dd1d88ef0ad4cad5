import { File } from 'expo-file-system'
import {
	type ImagePickerAsset,
	getPendingResultAsync,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync
} from 'expo-image-picker'

import type { PickedFile } from '../files/files.interface'
import { CameraDenied } from './camera-denied'
import type { PhotoSources } from './imaging.interface'

function pickedCopy({ uri, fileName, mimeType }: ImagePickerAsset): PickedFile {
	const copy = new File(uri)
	return {
		name: fileName ?? 'Photo',
		type: mimeType ?? '',
		size: copy.size,
		read: async (offset, length) =>
			(await copy.bytes()).subarray(offset, offset + length),
		async release() {
			if (copy.exists) copy.delete()
		}
	}
}

const photosOf = ({ assets }: { assets: ImagePickerAsset[] | null }) =>
	(assets ?? []).map(pickedCopy)

export const photoSources: PhotoSources = {
	camera: {
		kind: 'system',
		async take() {
			if (!(await requestCameraPermissionsAsync()).granted)
				throw new CameraDenied(
					'Allow it in Settings, or choose Photos instead.'
				)
			return photosOf(
				await launchCameraAsync({ mediaTypes: 'images', quality: 0.9 })
			)
		}
	},

	// The system's picker needs no permission.
	pickPhotos: async ({ multiple }) =>
		photosOf(
			await launchImageLibraryAsync({
				mediaTypes: 'images',
				allowsMultipleSelection: multiple,
				orderedSelection: true
			})
		),

	async recoverPhotos() {
		const result = await getPendingResultAsync()
		return result && 'assets' in result ? photosOf(result) : []
	}
}
