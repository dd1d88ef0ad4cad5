import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const project = (name: string, include: string[], exclude: string[] = []) => ({
	extends: true as const,
	test: { name, include, exclude }
})

export default defineConfig({
	resolve: { alias: { '@': fileURLToPath(new URL('app', import.meta.url)) } },
	test: {
		testTimeout: 120_000,
		hookTimeout: 120_000,
		expect: { poll: { timeout: 30_000, interval: 25 } },
		projects: [
			project(
				'node',
				['{app,viewer,protocol/src,server/src,test}/**/*.test.ts'],
				['test/{cluster,phone,tools}/**']
			),
			project('cluster', ['test/cluster/**/*.test.ts']),
			project('tools', ['test/tools/**/*.test.ts'])
		]
	}
})
