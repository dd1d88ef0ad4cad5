import { gzipSync } from 'node:zlib'

import { expect, test } from './support/fixtures'
import { heading, signIn } from './support/steps'

const BUDGET_BYTES = 700_000

// The service worker later fetches the other screens, for use offline.
test.use({ serviceWorkers: 'block' })

test('signing in and reaching Documents loads at most 700 KB of gzipped JavaScript', async ({
	page,
	newClient
}) => {
	const sizes = []
	page.on('response', response => {
		if (response.url().endsWith('.js'))
			sizes.push(response.body().then(script => gzipSync(script).length))
	})
	await signIn(page, (await newClient('Ada')).login)
	await heading(page, 'Documents').waitFor()

	const total = (await Promise.all(sizes)).reduce((sum, size) => sum + size)
	console.log(
		`First load: ${total} bytes of gzipped JavaScript in ${sizes.length} files`
	)
	expect(total).toBeLessThanOrEqual(BUDGET_BYTES)
})
