import { execFile } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { expect, onTestFinished, test } from 'vitest'

import {
	opensWhole,
	queueRandomDocument,
	queueShare
} from '../server/random-documents'
import { befriend, signIn, signUp } from '../support/client'
import { DIST } from '../support/production'
import { scratchFolder } from '../support/scratch-folder'
import { directThread, say, settle, textsOf } from '../support/threads'
import { createSite, startCluster, startProxy } from './cluster'

/** Runs the first shell block under a heading of the hosting guide. */
async function followGuide(heading, settings) {
	const guide = await readFile(
		join(__dirname, '../../docs/hosting.md'),
		'utf8'
	)
	const [, script] = /```sh\n(.+?)```/s.exec(guide.split(`# ${heading}\n`)[1])
	await promisify(execFile)('sh', ['-ec', script], {
		cwd: DIST,
		env: { ...process.env, ...settings }
	})
}

test('a backup opens on a new device, and a device that had seen newer data says so and carries on', async () => {
	const BACKUP = await scratchFolder(onTestFinished)
	const lost = await startCluster()
	const [ann, bob] = [await signUp(lost, 'Ann'), await signUp(lost, 'Bob')]
	await befriend(ann, bob)
	const threadId = await directThread(ann, bob)
	const lease = await queueRandomDocument(ann, 'Lease', 600_000)
	await queueShare(ann, lease, threadId)
	await say(ann, threadId, 'Before the backup')
	const saved = await textsOf(ann, threadId)
	await followGuide('Backing up', { ...lost.env, BACKUP })

	const will = await queueRandomDocument(ann, 'Will')
	await say(ann, threadId, 'After the backup')
	await settle(ann, bob)
	await Promise.all([lost.proxy, ...lost.servers].map(part => part.stop()))

	const site = await createSite({ TOKEN_SECRET: lost.env.TOKEN_SECRET })
	await followGuide('Restoring', { ...site.env, BACKUP })
	const restored = await startCluster(site)
	const bobsNewDevice = await signIn(restored, bob.login)
	expect(await textsOf(bobsNewDevice, threadId)).toEqual(saved)
	expect(await opensWhole(bobsNewDevice, lease)).toBe(true)

	await startProxy(restored.servers, { port: lost.proxy.port })
	await ann.until(state => state.sync.diverged)
	expect((await ann.session.sync.goOn()).join(' ')).toContain('“Will”')
	await ann.drained()
	await ann.session.outbox.retry(ann.state.outbox.items[0].client_id)
	await say(ann, threadId, 'After the restore')

	await expect
		.poll(() => textsOf(bobsNewDevice, threadId))
		.toEqual([...saved, 'After the restore'])
	expect(await opensWhole(await signIn(restored, ann.login), will)).toBe(true)
})
