import { SOCKET_UNAUTHORIZED, routes, sealedSize } from '@waxfold/protocol'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'

import { createAdmin } from '../../server/src/admin/admin.service'
import { createProgram } from '../../server/src/admin/program'
import { createAccount, openSocket } from '../support/api'
import { signIn, signUp } from '../support/client'
import { scratchFolder } from '../support/scratch-folder'
import { opensWhole, queueRandomDocument } from './random-documents'
import { peerOf, serverForTest } from './use-server'

/** Like the real command, it shares nothing with the server but its database and blobs. */
async function startWithAdmin() {
	const server = await serverForTest()
	const { services } = await peerOf(server)
	async function admin(...args) {
		const lines = []
		await createProgram(
			command => command(createAdmin(services)),
			line => lines.push(line)
		)
			.parseAsync(args, { from: 'user' })
			.catch(error => lines.push(`Failed: ${error.message}`))
		return lines.join('\n')
	}
	return { server, admin }
}

async function userWithDocuments(server, ...titles) {
	const client = await signUp(server, 'Ann Lee')
	const documents = await Promise.all(
		titles.map(title => queueRandomDocument(client, title, 300_000))
	)
	await client.drained()
	return { client, documents, email: client.login.email }
}

test('users lists each user with their own usage', async () => {
	const { server, admin } = await startWithAdmin()
	const { email } = await userWithDocuments(server, 'Lease', 'Will')
	await (await createAccount(server, 'zoe@example.org')).signIn()
	expect(JSON.parse(await admin('users', '--json'))).toMatchObject([
		{ email, used_bytes: 2 * sealedSize(300_000), sign_ins: 1 },
		{ email: 'zoe@example.org', used_bytes: 0, sign_ins: 2 }
	])
	expect(await admin('users')).toMatch(
		/example.org +active +0.6 +1 +[\d-]{10} +Ann Lee/
	)
})

test('suspend shuts a user out at once and says why, and restore lets them back to their data', async () => {
	const { server, admin } = await startWithAdmin()
	const { client, documents, email } = await userWithDocuments(
		server,
		'Lease'
	)
	expect(await admin('suspend', ` ${email.toUpperCase()}`)).toBe(
		`Suspended ${email}`
	)
	await expect
		.poll(() => client.gate)
		.toMatchObject({
			phase: 'signedOut',
			notice: expect.stringContaining('suspended')
		})
	await expect(signIn(server, client.login)).rejects.toThrow('suspended')

	await admin('restore', email)
	expect(
		await opensWhole(await signIn(server, client.login), documents[0])
	).toBe(true)
})

test('sign-out ends the user’s sign-ins and sockets, and nobody else’s', async () => {
	const { server, admin } = await startWithAdmin()
	const [ann, bob] = [
		await createAccount(server),
		await createAccount(server)
	]
	const socket = await openSocket(server, ann.access_token)
	await admin('sign-out', ann.email)
	expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED)
	const replies = await Promise.all(
		[ann, bob, await ann.signIn()].map(device =>
			device.request(routes.getProfile)
		)
	)
	expect(replies.map(reply => reply.status)).toEqual([401, 200, 200])
})

test('delete removes the user with their blobs', async () => {
	const { server, admin } = await startWithAdmin()
	const { email } = await userWithDocuments(server, 'Lease')
	await admin('delete', email, '--yes')
	expect(await server.blobs.keys()).toEqual([])
	expect(await admin('delete', email, '--yes')).toBe(
		`Failed: ${email} has no account.`
	)
})

test('verify names each missing or damaged blob, and a backup mends them', async () => {
	const { server, admin } = await startWithAdmin()
	const { email } = await userWithDocuments(server, 'Lease', 'Will', 'Deed')
	const backup = await scratchFolder(onTestFinished)
	expect(await admin('save-blobs', backup)).toBe('Blobs saved: 3')

	const [missing, damaged] = await server.blobs.keys()
	await rm(join(server.blobs.dir, missing))
	await server.blobs.write(
		damaged,
		(await server.blobs.read(damaged)).reverse()
	)
	expect((await admin('verify')).split('\n').sort()).toEqual([
		'Failed: Blobs missing or damaged: 2 of 3',
		`damaged  ${damaged}  ${email}`,
		`missing  ${missing}  ${email}`
	])
	expect(await admin('save-blobs', join(backup, 'new'))).toContain('Failed')

	await admin('save-blobs', backup)
	await admin('load-blobs', backup)
	expect(await admin('verify')).toBe('Blobs verified: 3')
})
