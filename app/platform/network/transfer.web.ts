import { loadBlob, storeBlob } from '../storage/blobs.web'
import { fileGone, storageFull } from '../storage/storage-errors'
import type { BlobTransfer, TransferRequest } from './network.interface'
import { watched } from './stall'

/** Through XMLHttpRequest, because fetch reports no upload progress. */
const exchange = (request: TransferRequest, body?: Blob) =>
	watched(
		request,
		({ signal, progress }) =>
			new Promise<{ status: number; reply: Blob | null }>(
				(resolve, reject) => {
					const xhr = new XMLHttpRequest()
					xhr.open(body ? 'POST' : 'GET', request.url)
					xhr.responseType = 'blob'
					for (const [name, value] of Object.entries(request.headers))
						xhr.setRequestHeader(name, value)
					if (body)
						xhr.setRequestHeader(
							'Content-Type',
							'application/octet-stream'
						)
					const moving = body ? xhr.upload : xhr
					moving.onprogress = event =>
						progress(event.loaded, event.total)
					xhr.onload = () =>
						resolve({ status: xhr.status, reply: xhr.response })
					xhr.onerror = () =>
						reject(new Error('The connection broke'))
					signal.addEventListener('abort', () => xhr.abort())
					xhr.send(body)
				}
			)
	)

const textOf = async (reply: Blob | null) => (await reply?.text()) ?? ''

export const transfer: BlobTransfer = {
	async upload(name, request) {
		const file = await loadBlob(name)
		if (!file) throw fileGone()
		const { status, reply } = await exchange(request, file)
		return { status, body: await textOf(reply) }
	},

	async download(name, request) {
		const { status, reply } = await exchange(request)
		if (status !== 200) return { status, body: await textOf(reply) }
		// A browser with no room for a reply hands over none.
		if (!reply) throw storageFull()
		await storeBlob(name, reply)
		return { status, body: '' }
	}
}
