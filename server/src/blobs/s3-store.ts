import { NoSuchKey, S3 } from '@aws-sdk/client-s3'
import type { Readable } from 'node:stream'

import type { Settings } from '../settings'
import type { BlobStore } from './blob-store.interface'

type S3Settings = Pick<Settings, Extract<keyof Settings, `S3_${string}`>>

export function createS3Store({
	S3_BUCKET: Bucket,
	S3_ENDPOINT: endpoint,
	S3_REGION: region,
	S3_ACCESS_KEY_ID: accessKeyId = '',
	S3_SECRET_ACCESS_KEY: secretAccessKey = ''
}: S3Settings): BlobStore {
	const s3 = new S3({
		endpoint,
		region,
		credentials: { accessKeyId, secretAccessKey },
		forcePathStyle: endpoint !== undefined,
		// Many compatible stores lack the SDK's trailing checksums.
		requestChecksumCalculation: 'WHEN_REQUIRED',
		responseChecksumValidation: 'WHEN_REQUIRED',
		requestHandler: {
			connectionTimeout: 10_000,
			socketTimeout: 120_000,
			// Each transfer holds a connection for as long as its slow client takes.
			httpAgent: { maxSockets: Infinity },
			httpsAgent: { maxSockets: Infinity }
		}
	})

	return {
		async write(Key, { size, stream }) {
			// The SDK would go on waiting for the rest of a body that has failed.
			const failure = new AbortController()
			stream.on('error', error => failure.abort(error))
			await s3.putObject(
				{ Bucket, Key, Body: stream, ContentLength: size },
				{ abortSignal: failure.signal }
			)
		},

		async read(Key) {
			try {
				const { Body, ContentLength } = await s3.getObject({
					Bucket,
					Key
				})
				return { size: ContentLength ?? 0, stream: Body as Readable }
			} catch (error) {
				if (error instanceof NoSuchKey) return null
				throw error
			}
		},

		remove: async Key => void (await s3.deleteObject({ Bucket, Key })),
		check: async () => void (await s3.headBucket({ Bucket }))
	}
}
