import { routes } from '@waxfold/protocol'
import { randomBytes } from 'node:crypto'
import { expect, test } from 'vitest'

import { drain } from '../../server/src/drain'
import {
	beginUpload,
	createAccount,
	openSocket,
	request,
	signUpBody
} from '../support/api'
import { serverForTest } from './use-server'

test('a shutdown takes nothing new, and lets an upload under way finish', async () => {
	const server = await serverForTest()
	const { access_token } = await createAccount(server)
	const socket = await openSocket(server, access_token)
	const { stream, status } = beginUpload(server, access_token, 2000)
	stream.write(randomBytes(1000))
	await expect.poll(server.blobs.keys).toHaveLength(1)

	const drained = drain(server.app, 3600)
	await socket.closed
	await expect
		.poll(() => fetch(`${server.url}/ready`).catch(() => 'refused'))
		.toBe('refused')
	stream.end(randomBytes(1000))
	expect(await status).toBe(204)
	await drained
})

test('a failed query is logged without its values, and answered without its cause', async () => {
	const server = await serverForTest()
	server.showErrors = false
	const body = await signUpBody(server)
	await server.sql('alter table users add constraint broken check (false)')
	expect(await request(server, routes.signUp, { body })).toMatchObject({
		status: 500,
		body: { message: 'The server ran into a fault. Try again.' }
	})

	const logged = server.logs.join()
	expect(logged).toContain('broken')
	for (const secret of [
		body.email,
		body.ticket,
		body.password,
		body.identity.wrapped_private_key,
		'$argon2'
	])
		expect(logged).not.toContain(secret)
})
