import { errorReplySchema, routes } from '@waxfold/protocol'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { openSocket, request, signUpBody, succeed } from '../support/api'
import { setScene } from './access/scene'
import { validInput } from './access/table'
import { mutationsOf, sample } from './mutations'
import { rememberState } from './stored-state'
import { serverForFile } from './use-server'

const DEFAULT_BODY_LIMIT = 1_048_576
const NOT_JSON = [
	'',
	'{',
	'null',
	'"text"',
	'[]',
	'{"__proto__":{"a":1}}',
	'1e999',
	'['.repeat(50_000) + ']'.repeat(50_000)
]

const server = await serverForFile({ RATE_LIMIT_FACTOR: 1000 })
const scene = await setScene(server)
const { owner, viewer, stranger, threadId, documentId, versionId } = scene
const knownIds = [
	owner.me.id,
	viewer.me.id,
	stranger.me.id,
	threadId,
	documentId,
	versionId
]

const asText = values =>
	Object.fromEntries(
		Object.entries(values).map(([name, value]) => [
			name,
			typeof value === 'string' ? value : JSON.stringify(value)
		])
	)

function changesTo({ params, query, body }, { method }) {
	const bodies = [
		...mutationsOf(body, knownIds).map(body => ({ body })),
		...NOT_JSON.map(body => ({ body })),
		{ body: undefined },
		{ body: Buffer.from('bytes') },
		{ body: 'text', headers: { 'content-type': 'text/plain' } },
		{
			body: Buffer.from([0x22, 0xff, 0x22]),
			headers: { 'content-type': 'application/json' }
		}
	]
	return [
		...mutationsOf(params, knownIds).map(params => ({
			params: asText(params)
		})),
		...mutationsOf(query, knownIds).map(query => ({
			query: asText(query)
		})),
		...(method === 'GET' ? [] : bodies)
	]
}

describe.each(Object.entries(routes))('%s', (name, route) => {
	test('serves a changed request, or refuses it with a 4xx in words and changes nothing', async () => {
		const input = await validInput(name, scene)
		const tryOut = await rememberState(server)
		for (const change of changesTo(input, route)) {
			const { status, body, changed } = await tryOut(() =>
				request(server, route, { ...input, ...change })
			)
			const sent = JSON.stringify(change).replace(/[^"]{60,}/g, '…')
			expect(status, sent).toBeLessThan(500)
			if (status < 300) continue
			expect(
				errorReplySchema.safeParse(body).data?.message,
				sent
			).toBeTruthy()
			expect(changed, sent).toEqual([])
		}
		expect(
			(await tryOut(() => request(server, route, input))).status
		).toBeLessThan(300)
	})

	if (route.method !== 'GET')
		test('refuses one byte too many with 413', async () => {
			const input = await validInput(name, scene)
			const bytes = Buffer.alloc(
				(route.bodyLimit ?? DEFAULT_BODY_LIMIT) + 1,
				' '
			)
			const tryOut = await rememberState(server)
			const body = route.binary ? bytes : String(bytes)
			expect(
				await tryOut(() => request(server, route, { ...input, body }))
			).toMatchObject({
				status: 413,
				body: { code: 'too_large' },
				changed: []
			})
		})
})

test.each([
	[{ email: 'nobody' }, /^email: Enter an e-mail address/],
	[{ identity: {} }, /^identity\.public_key: /],
	[{ display_name: 'x'.repeat(81) }, /at most 80 characters/],
	[{ display_name: 'a\0b' }, /NUL/],
	[{ display_name: '\\\ud83d' }, /surrogate/]
])('the refusal of %j names the cause', async (change, cause) => {
	const body = { ...(await signUpBody(server)), ...change }
	expect(
		(await request(server, routes.signUp, { body })).body.message
	).toMatch(cause)
})

test.each([
	[15_000_000, 0, /too many values/],
	[400_000, 45_000_000, /schema/]
])(
	'%i empty objects and %i spaces are refused in a few words',
	async (objects, spaces, cause) => {
		const body = `{"writes":[${'{},'.repeat(objects)}{}]${' '.repeat(spaces)}}`
		const token = owner.session.api.tokens.access()
		expect(
			(await request(server, routes.writeDocuments, { token, body })).body
				.message
		).toMatch(cause)
	}
)

test('text that only looks unstorable is stored as it is', async () => {
	const name = '\\u0000 <b>"O\'Neil"</b> 😀'
	const body = JSON.stringify({
		...(await signUpBody(server)),
		display_name: name
	}).replace('😀', '\\uD83D\\uDE00')
	expect(
		(await succeed(server, routes.signUp, { body })).user.display_name
	).toBe(name)
})

/** A token with its signature in the one spelling that the server writes. */
const canonical = token =>
	typeof token === 'string' &&
	token.replace(/[^.]*$/, signature =>
		Buffer.from(signature, 'base64url').toString('base64url')
	)

test('a malformed or oversized frame at worst closes its own socket', async () => {
	const token = owner.session.api.tokens.access()
	const valid = [
		{ type: 'auth', token },
		{ type: 'typing', thread_id: threadId }
	]
	const frames = [
		...valid
			.flatMap(frame => mutationsOf(frame, knownIds))
			// The token is random, so a near miss of it is now and then the token itself.
			.filter(frame => canonical(frame.token) !== token)
			.map(frame => JSON.stringify(frame)),
		...NOT_JSON,
		...sample(fc.uint8Array(), 10)
	]
	const bystander = await openSocket(server, token)
	const outcomes = new Set()
	for (const frame of frames)
		for (const socket of [
			await openSocket(server),
			await openSocket(server, token)
		]) {
			socket.socket.send(frame, { binary: false })
			socket.say({ type: 'ping' })
			outcomes.add(String(await socket.answered()))
			socket.socket.terminate()
			bystander.say({ type: 'ping' })
			await bystander.answered()
		}
	// Not UTF-8, not a frame, too large, not signed in, or harmless.
	expect([...outcomes].sort()).toEqual([
		'1007',
		'1008',
		'1009',
		'4401',
		'{"type":"pong"}'
	])
	expect(bystander.events).toHaveLength(1 + 2 * frames.length)
})
