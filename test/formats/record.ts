import { execFileSync } from 'node:child_process'
import { cpSync, mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { toBase64 } from '@/libs/bytes'
import { selectDraftPages } from '@/store/scan/scan.selectors'

import { loginFor } from '../../dev/logins'
import { version } from '../../package.json'
import { befriend, signUp, stopClients } from '../support/client'
import {
	DOWNLOAD,
	VIEW,
	addVersion,
	queueDocument,
	shareWith,
	storeDocument
} from '../support/documents'
import { photoOf } from '../support/memory-imaging'
import { startServer } from '../support/server'
import {
	group,
	messageWith,
	removeMember,
	say,
	settle
} from '../support/threads'
import { LONG_LEASE, RELEASES } from './release'

/** Writes one of everything, and resolves to Ann's device with unsent work on it. */
async function writeEverything(server) {
	const [ann, bob, cy] = await Promise.all(
		['Ann', 'Bob', 'Cy'].map(name =>
			signUp(server, name, { login: loginFor(name) })
		)
	)
	const { contacts, documents, requests, scan, shares, threads } = ann.session
	await befriend(ann, bob, cy)
	await contacts.setVerified(bob.me, true)

	const photo = photoOf('page')
	const thumbnail = { jpeg: await photo.read(0, photo.size) }
	const lease = await storeDocument(ann, 'Lease', 'A first draft', {
		thumbnail
	})
	const direct = await shareWith(ann, bob, [lease], DOWNLOAD)
	await addVersion(ann, lease, LONG_LEASE)
	await requests.send([bob.me], ['Passport', 'Payslip'])

	const family = await group(ann, [bob, cy], 'Family')
	await say(ann, family, 'Friday at ten', 'Wrong group')
	const friday = await messageWith(ann, family, 'Friday at ten')
	await threads.edit(family, friday, 'Friday at eleven')
	await threads.pin(family, friday, true)
	await threads.deleteForEveryone(family, [
		await messageWith(ann, family, 'Wrong group')
	])
	await removeMember(ann, family, cy)
	await bob.session.threads.react(family, friday, '👍')
	await say(bob, family, 'Bis dann, 再见')
	await settle(ann, bob)

	ann.wire.setOnline(false)
	await threads.say(family, 'Written on the train')
	await documents.rename(lease, 'Signed lease')
	const receipt = await queueDocument(ann, 'Receipt')
	await shares.send({ documentIds: [receipt], to: [direct], terms: VIEW })
	threads.saveDraft(direct, { text: 'Half a thought' })
	scan.setTitle('new', 'Passport')
	await scan.add([photo], { draft: 'new' })
	await ann.until(state => selectDraftPages(state, 'new')[0].scan?.print)
	await stopClients()
	return ann.disk
}

/** Plain SQL that needs no psql to load. */
const dump = databaseUrl =>
	execFileSync(
		'pg_dump',
		['--column-inserts', '--no-owner', '--no-privileges', databaseUrl],
		{ encoding: 'utf8' }
	)
		.replace(/^(\\(un)?restrict .*|--( .*)?)\n/gm, '')
		.replace(/\n{3,}/g, '\n\n')

const encode = files =>
	Object.fromEntries(
		[...files].map(([name, bytes]) => [name, toBase64(bytes)])
	)

async function record(folder) {
	// This fails for a release that is recorded already, whose files must never change.
	mkdirSync(folder)
	const server = await startServer()
	try {
		const { deviceKey, records, blobs } = await writeEverything(server)
		const device = {
			device_key: toBase64(deviceKey),
			records: encode(records),
			blobs: encode(blobs)
		}
		writeFileSync(
			join(folder, 'device.json'),
			`${JSON.stringify(device, null, '\t')}\n`
		)
		writeFileSync(
			join(folder, 'database.sql'),
			dump(server.env.DATABASE_URL)
		)
		cpSync(server.blobs.dir, join(folder, 'blobs'), { recursive: true })
	} finally {
		await stopClients()
		await server.stop()
	}
}

record(join(RELEASES, version))
