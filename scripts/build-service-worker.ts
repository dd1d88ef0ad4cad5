import { build } from 'esbuild'
import { createHash } from 'node:crypto'
import { readFileSync, readdirSync, statSync } from 'node:fs'
import { join, sep } from 'node:path'

const PAGE = 'index.html'
const KEPT = /^(_expo|assets|favicon)/
const COMPRESSED_TWIN = /\.(br|gz)$/

/** Writes `sw.js` beside an exported web client. */
export async function buildServiceWorker(webDir: string) {
	const paths = readdirSync(webDir, {
		recursive: true,
		encoding: 'utf8'
	}).filter(
		path =>
			KEPT.test(path) &&
			!COMPRESSED_TWIN.test(path) &&
			statSync(join(webDir, path)).isFile()
	)
	const files = [...paths, PAGE].map(path => ({
		url: `/${path.replaceAll(sep, '/')}`,
		// A name with a hash in it needs no revision, and may come from the browser's own cache.
		revision: /[0-9a-f]{32}/.test(path)
			? null
			: createHash('sha256')
					.update(readFileSync(join(webDir, path)))
					.digest('hex')
	}))
	await build({
		entryPoints: ['app/platform/network/service-worker.ts'],
		outfile: join(webDir, 'sw.js'),
		bundle: true,
		minify: true,
		define: { FILES: JSON.stringify(files) }
	})
}
