import type { Page } from '@playwright/test'
import { build } from 'esbuild'

async function bundle(entry: string) {
	const { outputFiles } = await build({
		entryPoints: [entry],
		bundle: true,
		globalName: 'entry',
		minify: true,
		write: false
	})
	return { contentType: 'text/javascript', body: outputFiles[0]!.text }
}

/** Loads a module as the global `entry` of an empty page, where it can start the darkroom's workers. */
export async function openDarkroomPage(page: Page, entry: string) {
	const files: Record<string, { contentType: string; body: string }> = {
		'/': {
			contentType: 'text/html',
			body: '<script src="entry"></script>'
		},
		'/entry': await bundle(entry),
		'/canvas/darkroom-worker': await bundle(
			'app/platform/imaging/canvas/darkroom-worker.ts'
		)
	}
	await page.route('**', route =>
		route.fulfill(files[new URL(route.request().url()).pathname])
	)
	await page.goto('http://localhost/')
}
