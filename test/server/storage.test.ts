import { LIMITS, routes } from '@waxfold/protocol'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { expect, test, vi } from 'vitest'

import { beginUpload, createAccount } from '../support/api'
import { signIn, signUp } from '../support/client'
import { opensWhole, queueRandomDocument } from './random-documents'
import { serverForTest } from './use-server'

function upload(server, { access_token }, size) {
	const { stream, status } = beginUpload(server, access_token, size)
	stream.end(randomBytes(size))
	return status
}

test('a file of exactly 50 MB is stored, and one byte more is refused before encryption', async () => {
	const server = await serverForTest()
	const ann = await signUp(server, 'Ann')
	const sealing = vi.spyOn(ann.platform.blobs, 'write')
	await expect(
		queueRandomDocument(ann, 'Over', LIMITS.fileBytes + 1)
	).rejects.toThrow('50 MB')
	expect(sealing).not.toHaveBeenCalled()

	const document = await queueRandomDocument(ann, 'Exact', LIMITS.fileBytes)
	await ann.drained()
	expect(await opensWhole(await signIn(server, ann.login), document)).toBe(
		true
	)
})

test('a quota holds for uploads at the same moment, and for each user alone', async () => {
	const server = await serverForTest({ QUOTA_MB: 1 })
	const [ann, bob] = [
		await createAccount(server),
		await createAccount(server)
	]
	const statuses = await Promise.all(
		[ann, ann, ann, ann].map(account => upload(server, account, 400_000))
	)
	expect(statuses.sort()).toEqual([204, 204, 403, 403])
	expect(await ann.succeed(routes.getProfile)).toMatchObject({
		used_bytes: 800_000,
		quota_bytes: 1_048_576
	})
	expect(await server.blobs.keys()).toHaveLength(2)
	expect(await upload(server, bob, 1_048_576)).toBe(204)
})

test('a file over the quota is kept on the device, and fits once another is deleted', async () => {
	const server = await serverForTest({ QUOTA_MB: 10 })
	const ann = await signUp(server, 'Ann')
	const first = await queueRandomDocument(ann, 'First', 6_000_000)
	await ann.drained()
	await queueRandomDocument(ann, 'Second', 6_000_000)
	await ann.drained()
	const [failed] = ann.state.outbox.items
	expect(failed.error).toContain('10 MB of storage')

	await ann.session.documents.remove([first.id])
	await ann.drained()
	await ann.session.outbox.retry(failed.client_id)
	await ann.drained()
	expect(ann.state.outbox.items).toEqual([])
	expect(await server.blobs.keys()).toHaveLength(1)
})

test('a disk that fills in mid-upload gives a 503, which the client retries by itself', async () => {
	const server = await serverForTest()
	const ann = await signUp(server, 'Ann')
	const statuses = []
	server.showErrors = false
	vi.spyOn(server.services.blobs, 'write').mockImplementationOnce(
		async (key, { stream }) => {
			for await (const chunk of stream) {
				await server.blobs.write(key, chunk)
				throw Object.assign(new Error('no space left on device'), {
					code: 'ENOSPC'
				})
			}
		}
	)
	ann.wire.intercept = async (request, next) => {
		const reply = await next()
		if (request.path.endsWith('/versions')) statuses.push(reply.status)
		return reply
	}

	const document = await queueRandomDocument(ann, 'Lease', 20_000_000)
	await ann.drained()
	expect(statuses).toEqual([503, 204])
	expect(await server.blobs.keys()).toHaveLength(1)
	expect(await opensWhole(await signIn(server, ann.login), document)).toBe(
		true
	)
})

test('a refused upload is still read to its end, so that a browser gets the answer', async () => {
	const server = await serverForTest()
	server.showErrors = false
	vi.spyOn(server.services.blobs, 'write').mockImplementation(
		async (_key, { stream }) => {
			await once(stream, 'readable')
			throw new Error('The store hung up')
		}
	)
	const { stream, status } = beginUpload(
		server,
		(await createAccount(server)).access_token,
		LIMITS.fileBytes
	)
	await once(stream.end(Buffer.alloc(LIMITS.fileBytes)), 'finish')
	expect(await status).toBe(503)
})

test('an upload that is cut off leaves nothing behind', async () => {
	const server = await serverForTest()
	const { stream, status } = beginUpload(
		server,
		(await createAccount(server)).access_token,
		2000
	)
	stream.write(randomBytes(1000))
	await expect.poll(server.blobs.keys).toHaveLength(1)
	stream.destroy()
	await expect(status).rejects.toThrow()
	await expect.poll(() => server.sql('select from blobs')).toEqual([])
	expect(await server.blobs.keys()).toEqual([])
})

test('sweeps at the same moment take an upload that nothing used for a day, and no other blob', async () => {
	const server = await serverForTest()
	const ann = await signUp(server, 'Ann')
	await queueRandomDocument(ann, 'Lease')
	await ann.drained()
	const used = await server.blobs.keys()
	await upload(server, await createAccount(server), 1000)

	await server.sweep()
	expect(await server.blobs.keys()).toHaveLength(2)
	await server.sql(
		`update blobs set expires_at = expires_at - interval '25 hours'`
	)
	await Promise.all([server.sweep(), server.sweep()])
	expect(await server.blobs.keys()).toEqual(used)
})
