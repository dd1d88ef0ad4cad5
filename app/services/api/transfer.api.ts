import type { AxiosAdapter } from 'axios'

import type {
	BlobTransfer,
	TransferRequest
} from '@/platform/network/network.interface'

/** Sends a file transfer through axios, so that it gets the same refresh and errors as any call. */
export const transferAdapter =
	(
		move: BlobTransfer['upload' | 'download'],
		file: string,
		options: Pick<TransferRequest, 'signal' | 'onProgress'>
	): AxiosAdapter =>
	async config => {
		const query = new URLSearchParams(config.params).toString()
		const { status, body } = await move(file, {
			...options,
			url: `${config.baseURL}${config.url}${query && `?${query}`}`,
			headers: { Authorization: String(config.headers.Authorization) }
		})
		return { status, statusText: '', data: body, headers: {}, config }
	}
