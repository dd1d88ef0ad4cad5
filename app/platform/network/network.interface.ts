import type { AxiosAdapter } from 'axios'

import type { Subscribe } from '../subscribe.interface'

/** Carries the JSON calls. */
export type HttpAdapter = AxiosAdapter

export interface TransferRequest {
	url: string
	headers: Record<string, string>
	signal?: AbortSignal
	/** From 0 to 1. */
	onProgress?: (fraction: number) => void
}

interface TransferReply {
	status: number
	/** Empty after a download, and where the system does not hand an error's body over. */
	body: string
}

/**
 * Moves a file of `BlobFiles` without reading it into JavaScript. Any HTTP
 * status resolves. A broken connection or an abort rejects.
 */
export interface BlobTransfer {
	/** POSTs the file as `application/octet-stream`. */
	upload(name: string, request: TransferRequest): Promise<TransferReply>
	/** Stores the file only after a whole 200 reply. */
	download(name: string, request: TransferRequest): Promise<TransferReply>
}

interface SocketHandlers {
	onOpen(): void
	onText(text: string): void
	/** Called once, also when the socket never opened. */
	onClose(code: number): void
}

export interface Socket {
	send(text: string): void
	close(): void
}

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket

/** Only a hint: requests are the judge of whether the server can be reached. */
export interface Connectivity {
	onChange: Subscribe<boolean>
}

export interface HomeServer {
	/** The page's origin or the phone build's default server. Empty if it has none. */
	url: string
	/** False on a page served over plain HTTP, where browsers offer no cryptography. */
	secure: boolean
	/** A browser talks only to its own origin, so it opens another server's web client. */
	openOther?: (url: string) => void
	/** A browser downloads the rest of the web client, so that all of it works offline. */
	keepClientOffline?: () => void
}
