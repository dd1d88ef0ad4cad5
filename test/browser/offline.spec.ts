import type { Page } from '@playwright/test'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { buffer } from 'node:stream/consumers'
import sharp from 'sharp'

import { previewPage } from './support/documents'
import { test as base, expect } from './support/fixtures'
import { openNewPdf, startPdf } from './support/scanning'
import { heading, signIn, submit } from './support/steps'

const scriptsAt = (version: number) => `/_expo/version-${version}/`

/**
 * A proxy before the server. Raising `version` moves every script to a new
 * address and gives the page a new revision, as an upgrade does. It lets the
 * browser's own cache keep nothing.
 */
async function startProxy(serverUrl: string) {
	const listener = createServer(async (request, response) => {
		if (proxy.state === 'unreachable') return response.destroy()
		if (proxy.state === 'server down') return response.writeHead(502).end()
		const scripts = scriptsAt(proxy.version)
		const sent = await buffer(request).catch(() => [])
		const reply = await fetch(
			serverUrl + request.url.replace(scripts, '/_expo/static/'),
			{
				method: request.method,
				headers: request.headers,
				body: sent.length ? sent : undefined
			}
		)
		const headers = ['content-type', 'content-security-policy'].map(
			name => [name, reply.headers.get(name) ?? '']
		)
		const body = Buffer.from(await reply.arrayBuffer())
			.toString('latin1')
			.replaceAll('/_expo/static/', scripts)
			.replaceAll('revision:"', `revision:"${proxy.version}`)
		response
			.writeHead(reply.status, [
				...headers,
				['cache-control', 'no-store']
			])
			.end(body, 'latin1')
	})
	listener.on('upgrade', (_request, socket) => socket.destroy())
	await once(listener.listen(0, '127.0.0.1'), 'listening')
	const proxy = {
		url: `http://127.0.0.1:${listener.address().port}`,
		state: 'up',
		version: 1,
		stop: () => listener.close().closeAllConnections()
	}
	return proxy
}

const test = base.extend({
	/** With `page` signed in through it, and the web client stored. */
	async front({ server, origins, page, newClient }, provide) {
		const proxy = await startProxy(server.url)
		origins.push(proxy.url)
		await signIn(page, (await newClient('Ann')).login, `${proxy.url}/app`)
		await page.waitForFunction(() => navigator.serviceWorker.controller)
		await provide(proxy)
		proxy.stop()
	}
})

const expectVersion = (page: Page, version: number) =>
	expect(
		page.locator(`script[src^="${scriptsAt(version)}"]`).first()
	).toBeAttached()

test('the app starts offline, makes a PDF from a photo and shows it', async ({
	page,
	front
}) => {
	front.state = 'unreachable'
	await page.goto(front.url)
	const photo = sharp({
		create: { width: 600, height: 800, channels: 3, background: 'ivory' }
	})
	await startPdf(page, [await photo.jpeg().toBuffer()])
	await submit(page, { Title: 'Receipt' }, 'Save')
	await expect(previewPage(page, 1)).toBeVisible()
})

test('the app starts while the proxy has no server behind it', async ({
	page,
	front
}) => {
	front.state = 'server down'
	await page.goto(`${front.url}/app/settings`)
	await expect(heading(page, 'Settings')).toBeVisible()
})

test('after an upgrade an open tab keeps working, and one reload brings the new version for good', async ({
	page,
	front
}) => {
	front.version = 2
	await page.evaluate(
		async () => void (await (await navigator.serviceWorker.ready).update())
	)
	await expect
		.poll(() =>
			page.evaluate(
				async () => (await navigator.serviceWorker.ready).waiting?.state
			)
		)
		.toBe('installed')

	await openNewPdf(page)
	await expectVersion(page, 1)

	await page.reload()
	await expectVersion(page, 2)

	front.state = 'unreachable'
	await page.goto(`${front.url}/app/settings`)
	await expect(heading(page, 'Settings')).toBeVisible()
	await expectVersion(page, 2)
})
