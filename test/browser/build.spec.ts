import { expect, test } from '@playwright/test'
import { routes } from '@waxfold/protocol'
import { cp, mkdir, readFile, symlink } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { withDatabase } from '../../dev/database'
import { createAccount } from '../support/api'
import { DIST, launch, runAdmin } from '../support/production'
import { scratchFolder } from '../support/scratch-folder'
import { createSurroundings } from '../support/surroundings'

const cleanUps = []
let server

/** A copy of the build outside the checkout, which can import only what its own package.json lists. */
async function install() {
	const folder = await scratchFolder(remove => cleanUps.push(remove))
	await cp(DIST, folder, { recursive: true })
	const { dependencies } = JSON.parse(
		await readFile(join(folder, 'package.json'), 'utf8')
	)
	for (const name of Object.keys(dependencies)) {
		const link = join(folder, 'node_modules', name)
		await mkdir(dirname(link), { recursive: true })
		await symlink(join(DIST, '../node_modules', name), link, 'junction')
	}
	return folder
}

test.beforeAll(async () => {
	server = await createSurroundings()
	cleanUps.push(server.remove)
	cleanUps.push((await launch(server.env, [], await install())).stop)
})

test.afterAll(async () => {
	while (cleanUps.length) await cleanUps.pop()()
})

test('the build signs people up outside the checkout', async () => {
	const { email } = await createAccount(server)
	expect(await runAdmin(server.env, 'users')).toContain(email)
	await expect(runAdmin(server.env, 'delete', email)).rejects.toThrow('--yes')
})

test('a missing or wrong setting stops the start by name', async () => {
	const start = change => launch({ ...server.env, PORT: '0', ...change })
	await expect(start({ SMTP_URL: '' })).rejects.toThrow('SMTP_URL is not set')
	await expect(
		start({
			DATABASE_URL: withDatabase(server.env.DATABASE_URL, 'never_created')
		})
	).rejects.toThrow('DATABASE_URL')
	await expect(start({ BLOB_DIR: __filename })).rejects.toThrow('BLOB_DIR')
	expect(await runAdmin({}, '--help')).toContain('suspend')
})

test('the page has a strict policy and is always revalidated, and its hashed files are compressed and cached', async ({
	request
}) => {
	const page = await request.get(`${server.url}/app/any/deep/link`)
	expect(page.headers()).toMatchObject({
		'cache-control': 'no-cache',
		'content-security-policy': expect.stringMatching(
			/^default-src 'none';script-src 'self';.*connect-src 'self';/
		)
	})
	const [, script] = /<script src="(.+?)"/.exec(await page.text())
	for (const encoding of ['br', 'gzip']) {
		const file = await request.get(server.url + script, {
			headers: { 'accept-encoding': encoding }
		})
		expect(file.headers()).toMatchObject({
			'content-encoding': encoding,
			'cache-control': 'public, max-age=31536000, immutable'
		})
	}
	for (const path of [
		'/_expo/static/js/web/gone.js',
		'/main.js',
		'/..%2fmain.js'
	])
		expect((await request.get(server.url + path)).status()).toBe(404)
})

test('the OpenAPI file describes every route', async ({ request }) => {
	const { paths } = await (
		await request.get(`${server.url}/openapi.json`)
	).json()
	const operations = Object.values(paths).flatMap(methods =>
		Object.values(methods)
	)
	expect(operations.map(operation => operation.operationId).sort()).toEqual(
		Object.keys(routes).sort()
	)
	expect(
		paths['/auth/signin'].post.requestBody.content['application/json']
			.schema.required
	).toEqual(['email', 'password'])
})
