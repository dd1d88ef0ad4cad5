import { S3 } from '@aws-sdk/client-s3'
import { randomBytes } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { vi } from 'vitest'

import { freePort } from '../../dev/free-port'
import { startProgram } from '../support/program'

const PORTS = ['master', 'volume', 'filer', 's3'].flatMap(part => [
	`${part}.port`,
	`${part}.port.grpc`
])

/** An S3 store on loopback, which keeps its data in `dir`. */
export async function startSeaweedFs(dir) {
	const [accessKey, secretKey] = [10, 20].map(bytes =>
		randomBytes(bytes).toString('hex')
	)
	const identity = {
		name: 'waxfold',
		credentials: [{ accessKey, secretKey }],
		actions: ['Admin']
	}
	await writeFile(
		join(dir, 's3.json'),
		JSON.stringify({ identities: [identity] })
	)

	const options = {
		dir,
		ip: '127.0.0.1',
		'master.telemetry': false,
		'master.peers': 'none',
		'master.volumeSizeLimitMB': 256,
		'volume.max': 100,
		'volume.minFreeSpace': 0,
		'filer.localSocket': join(dir, 'filer.sock'),
		s3: true,
		's3.config': join(dir, 's3.json'),
		's3.localSocket': join(dir, 's3.sock'),
		's3.port.iceberg': 0
	}
	for (const name of PORTS) options[name] = await freePort()
	const endpoint = `http://127.0.0.1:${options['s3.port']}`
	const program = await startProgram(
		process.env.WEED_PATH ?? 'weed',
		[
			'server',
			...Object.entries(options).map(
				([name, value]) => `-${name}=${value}`
			)
		],
		{ cwd: dir, env: { TMPDIR: dir }, readyUrl: endpoint }
	)
	const s3 = new S3({
		endpoint,
		region: 'us-east-1',
		forcePathStyle: true,
		credentials: { accessKeyId: accessKey, secretAccessKey: secretKey }
	})

	return {
		stop: () => program.stop('SIGKILL'),

		/** Resolves to the server settings that name a new, empty bucket. */
		async createBucket() {
			const Bucket = `waxfold-${randomBytes(4).toString('hex')}`
			await vi.waitFor(() => s3.createBucket({ Bucket }), 60_000)
			return {
				S3_ENDPOINT: endpoint,
				S3_BUCKET: Bucket,
				S3_REGION: 'us-east-1',
				S3_ACCESS_KEY_ID: accessKey,
				S3_SECRET_ACCESS_KEY: secretKey
			}
		},

		async keysIn(Bucket) {
			const { Contents = [] } = await s3.listObjectsV2({ Bucket })
			return Contents.map(object => object.Key)
		}
	}
}
