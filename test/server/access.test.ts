import { SOCKET_PATH, routes } from '@waxfold/protocol'
import { describe, expect, test } from 'vitest'

import { buildApp } from '../../server/src/app'
import { request } from '../support/api'
import { setScene } from './access/scene'
import { ACCESS, validInput } from './access/table'
import { rememberState } from './stored-state'
import { serverForFile } from './use-server'

/** These serve no stored data. The socket's own check is tested with it. */
const OUTSIDE_THE_API = ['/health', '/ready', SOCKET_PATH]

const server = await serverForFile()
const scene = await setScene(server)

test('the table holds every route that the server registers', async () => {
	const registered = []
	const app = buildApp(server.services).addHook(
		'onRoute',
		({ method, url }) => {
			if (!OUTSIDE_THE_API.includes(url))
				registered.push(`${method} ${url}`)
		}
	)
	await app.ready()
	await app.close()
	expect(registered.sort()).toEqual(
		Object.keys(ACCESS)
			.map(name => `${routes[name].method} ${routes[name].path}`)
			.sort()
	)
})

describe.each(Object.entries(ACCESS))('%s', (name, [answers]) => {
	test.each(Object.entries(answers))('%s: %s', async (role, answer) => {
		const input = await validInput(name, scene, role)
		const tryOut = await rememberState(server)
		const { status, body, changed } = await tryOut(() =>
			request(server, routes[name], input)
		)

		expect(status < 300 ? 'ok' : body.code).toBe(answer)
		if (answer !== 'ok') expect(changed).toEqual([])
		if (role === 'stranger')
			for (const id of [
				scene.owner.me.id,
				scene.threadId,
				scene.documentId
			])
				expect(JSON.stringify(body)).not.toContain(id)
	})
})
