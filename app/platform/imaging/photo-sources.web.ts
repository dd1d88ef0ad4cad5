import { getDocumentAsync } from 'expo-document-picker'

import { UserError } from '@/utils/user-error'

import { pickedFile } from '../files/blob.web'
import { CameraDenied } from './camera-denied'
import type { PhotoSources } from './imaging.interface'

/** Browsers offer the nearest mode, so this asks for the sharpest. */
const BACK_CAMERA = { facingMode: 'environment', width: 4096, height: 3072 }

function explain(cause: unknown): never {
	const name = cause instanceof Error ? cause.name : ''
	if (name === 'NotAllowedError')
		throw new CameraDenied(
			'Allow it in the site settings beside the address bar, or choose Photos instead.'
		)
	throw new UserError(
		name === 'NotFoundError'
			? 'No camera was found. Connect one, or choose Photos instead.'
			: 'The camera could not start. Close other apps that use it, then try again.',
		{ cause }
	)
}

async function capture(video: HTMLVideoElement) {
	const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight)
	canvas.getContext('2d')?.drawImage(video, 0, 0)
	const type = 'image/jpeg'
	const blob = await canvas.convertToBlob({ type, quality: 0.92 })
	return pickedFile(new File([blob], 'Photo', { type }))
}

export const photoSources: PhotoSources = {
	camera: {
		kind: 'live',
		async open(video, onLost) {
			const stream = await navigator.mediaDevices
				.getUserMedia({ video: BACK_CAMERA })
				.catch(explain)
			const tracks = stream.getTracks()
			const close = () => tracks.forEach(track => track.stop())
			for (const track of tracks) track.onended = onLost
			video.srcObject = stream
			await video.play().catch((cause: unknown) => {
				close()
				explain(cause)
			})
			return { capture: () => capture(video), close }
		}
	},

	async pickPhotos({ multiple }) {
		const { assets, output } = await getDocumentAsync({
			type: ['image/*', '.heic', '.heif'],
			multiple,
			base64: false
		})
		assets?.forEach(({ uri }) => URL.revokeObjectURL(uri))
		return Array.from(output ?? [], pickedFile)
	},

	// A page outlives its file dialog.
	recoverPhotos: async () => []
}
