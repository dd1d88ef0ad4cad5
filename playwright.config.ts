import { defineConfig } from '@playwright/test'

import { chromiumOptions } from './test/support/chromium'

export default defineConfig({
	testDir: 'test/browser',
	timeout: 240_000,
	expect: { timeout: 30_000 },
	workers: 2,
	fullyParallel: true,
	forbidOnly: true,
	reporter: 'list',
	use: {
		viewport: { width: 1280, height: 800 },
		locale: 'en-GB',
		actionTimeout: 30_000,
		screenshot: 'only-on-failure',
		launchOptions: chromiumOptions(
			'--host-resolver-rules=MAP vault.test 127.0.0.1',
			'--use-fake-device-for-media-stream'
		)
	}
})
