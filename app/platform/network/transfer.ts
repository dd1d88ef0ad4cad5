import { File } from 'expo-file-system'

import { blobFile, storeBlob } from '../storage/blobs'
import { fileGone, storageFull } from '../storage/storage-errors'
import type { BlobTransfer, TransferRequest } from './network.interface'
import { watched } from './stall'

/** A background session waits silently while the phone is offline. */
const sessionType = 'foreground'

const downloadTo = (file: File, request: TransferRequest) =>
	watched(request, ({ signal, progress }) =>
		File.createDownloadTask(request.url, file, {
			headers: request.headers,
			sessionType,
			signal,
			onProgress: ({ bytesWritten, totalBytes }) =>
				progress(bytesWritten, totalBytes)
		}).downloadAsync()
	)

export const transfer: BlobTransfer = {
	async upload(name, request) {
		const file = blobFile(name)
		if (!file.exists) throw fileGone()
		const { status, body } = await watched(
			request,
			({ signal, progress }) =>
				file.upload(request.url, {
					headers: {
						...request.headers,
						'Content-Type': 'application/octet-stream'
					},
					sessionType,
					signal,
					onProgress: ({ bytesSent, totalBytes }) =>
						progress(bytesSent, totalBytes)
				})
		)
		return { status, body }
	},

	async download(name, request) {
		try {
			await storeBlob(name, draft => downloadTo(draft, request))
			return { status: 200, body: '' }
		} catch (error) {
			// The library tells these apart only in its message.
			const status = /\bHTTP (\d{3})\b/.exec(String(error))?.[1]
			if (status) return { status: Number(status), body: '' }
			if (/ENOSPC|(no|enough|out of) space/i.test(String(error)))
				throw storageFull(error)
			throw error
		}
	}
}
