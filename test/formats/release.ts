import { cpSync, readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'

import { fromBase64 } from '@/libs/bytes'
import { createCryptoService } from '@/libs/e2ee/crypto.service'
import { createCache } from '@/services/cache/cache.service'

import { createDisk, memoryStorage } from '../support/memory-storage'

export const RELEASES = join(__dirname, 'releases')

/** Long enough for two chunks. */
export const LONG_LEASE = 'The tenant keeps the garden. '.repeat(9100)

export const releaseNames = () => readdirSync(RELEASES)

const read = (release, file) =>
	readFileSync(join(RELEASES, release, file), 'utf8')

/** Puts a release's database and blobs in place of the server's, and starts it on them. */
export async function restoreServer(server, release) {
	await server.halt()
	await server.sql(
		'drop schema public, drizzle cascade; create schema public'
	)
	await server.sql(read(release, 'database.sql'))
	cpSync(join(RELEASES, release, 'blobs'), server.blobs.dir, {
		recursive: true
	})
	await server.restart()
}

/** A release's device as it was left, but for the server's address. */
export async function restoreDisk(server, release) {
	const { device_key, records, blobs } = JSON.parse(
		read(release, 'device.json')
	)
	const decode = files =>
		new Map(
			Object.entries(files).map(([name, text]) => [
				name,
				fromBase64(text)
			])
		)
	const disk = {
		...createDisk(),
		deviceKey: fromBase64(device_key),
		records: decode(records),
		blobs: decode(blobs)
	}
	const storage = memoryStorage(disk)
	const cache = createCache(
		createCryptoService(crypto),
		storage.records,
		await storage.deviceKey.get()
	)
	await cache.write({
		device: { ...(await cache.read('device')), server_url: server.url }
	})
	return disk
}
