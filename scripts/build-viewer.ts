import { type BuildOptions, build } from 'esbuild'
import { createHash } from 'node:crypto'
import { readFileSync, readdirSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'

const OUTPUT = 'app/platform/viewer/viewer.generated.html'
const PDFJS = 'node_modules/pdfjs-dist'

async function bundle(entry: string, options?: BuildOptions) {
	const { outputFiles } = await build({
		entryPoints: [entry],
		bundle: true,
		minify: true,
		target: ['chrome110', 'safari16.4'],
		define: { 'import.meta.url': '"about:blank"' },
		...options,
		write: false
	})
	return outputFiles.map(file => file.text).join('')
}

const filesIn = (folder: string, pattern: RegExp) =>
	readdirSync(join(PDFJS, folder))
		.filter(name => pattern.test(name))
		.map(name => join(PDFJS, folder, name))

const embed = (name: string, content: Buffer) =>
	`<script type="application/octet-stream" id="file:${name}">${content.toString('base64')}</script>`

/** One self-contained page, whose policy lets it run its own script and reach nothing. */
async function buildViewer() {
	const [script, worker, style] = await Promise.all([
		bundle('viewer/main.ts'),
		bundle(`${PDFJS}/legacy/build/pdf.worker.mjs`),
		bundle('viewer/viewer.css', {
			loader: { '.svg': 'dataurl', '.gif': 'dataurl' }
		})
	])
	const data = [
		...filesIn('cmaps', /\.bcmap$/),
		...filesIn('standard_fonts', /\.(pfb|ttf)$/),
		...filesIn('wasm', /^(jbig2|openjpeg)\.wasm$/)
	]
	const hash = createHash('sha256').update(script).digest('base64')
	const policy = [
		"default-src 'none'",
		`script-src 'sha256-${hash}' 'wasm-unsafe-eval'`,
		"style-src 'unsafe-inline'",
		'worker-src blob:',
		'img-src blob: data:',
		'font-src data:',
		"base-uri 'none'",
		"form-action 'none'"
	].join('; ')

	writeFileSync(
		OUTPUT,
		`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Preview</title>
<style>${style}</style>
<div id="stage" role="region" aria-label="Preview"><div id="sheet"></div></div>
${embed('worker.js', Buffer.from(worker))}
${data.map(path => embed(basename(path), readFileSync(path))).join('\n')}
<script>${script}</script>
</html>
`
	)
}

void buildViewer()
