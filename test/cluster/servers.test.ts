import { LIMITS } from '@waxfold/protocol'
import { expect, test } from 'vitest'

import {
	opensWhole,
	queueRandomDocument,
	queueShare
} from '../server/random-documents'
import { befriend, signIn, signUp } from '../support/client'
import { directThread, say, textsOf } from '../support/threads'
import { startCluster, startProxy } from './cluster'

test('a message and a share sent through one server arrive live through the other', async () => {
	const { servers } = await startCluster()
	const [ann, bob] = [
		await signUp(servers[0], 'Ann'),
		await signUp(servers[1], 'Bob')
	]
	const heard = []
	bob.wire.interceptEvent = event => {
		heard.push(event.type)
		return event
	}
	await befriend(ann, bob)
	await bob.restart()
	await expect.poll(() => heard).toContain('ready')

	const threadId = await directThread(ann, bob)
	await say(ann, threadId, 'Hello')
	await expect.poll(() => heard).toContain('message.new')
	await expect.poll(() => textsOf(bob, threadId)).toEqual(['Hello'])

	const document = await queueRandomDocument(ann, 'Lease')
	await queueShare(ann, document, threadId)
	await expect.poll(() => heard).toContain('share.new')
	expect(await opensWhole(bob, document)).toBe(true)
})

test('suspending signs a user out on both servers', async () => {
	const { servers, admin } = await startCluster()
	const ann = await signUp(servers[0], 'Ann')
	const devices = [ann, await signIn(servers[1], ann.login)]
	await admin('suspend', ann.login.email)
	for (const device of devices)
		await expect.poll(() => device.gate.notice).toContain('suspended')
})

test('a file of exactly 50 MB passes through the documented proxy into the store', async () => {
	const cluster = await startCluster()
	const ann = await signUp(cluster, 'Ann')
	const document = await queueRandomDocument(ann, 'Scans', LIMITS.fileBytes)
	await ann.drained()
	expect(await opensWhole(await signIn(cluster, ann.login), document)).toBe(
		true
	)
})

test('a proxy that caps bodies at 1 MB: the message names a limit on the server’s side, and the file is kept for retry', async () => {
	const cluster = await startCluster()
	const capped = await startProxy(cluster.servers, {
		edit: config => config.replace(/(client_max_body_size) \w+/, '$1 1m')
	})
	const ann = await signUp({ ...cluster, url: capped.url }, 'Ann')
	const document = await queueRandomDocument(ann, 'Scans', 5_000_000)
	await ann.drained()
	const [failed] = ann.state.outbox.items
	expect(failed.error).toContain('limit on the server’s side')

	await capped.stop()
	await startProxy(cluster.servers, { port: capped.port })
	await ann.restart()
	await ann.session.outbox.retry(failed.client_id)
	await ann.drained()
	expect(await opensWhole(await signIn(cluster, ann.login), document)).toBe(
		true
	)
})
