import { once } from 'node:events'
import { readFile, readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

import { buildOpenApi } from './build-openapi'
import { buildServer, writeJson } from './build-server'
import { buildServiceWorker } from './build-service-worker'
import { ROOT, spawnExpo } from './expo-cli'

const DIST = join(ROOT, 'dist')
const WEB = join(DIST, 'web')
const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf|wasm|webmanifest)$/
/** The two higher qualities are many times slower. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }

async function exportWeb() {
	const expo = spawnExpo(
		['export', '--platform', 'web', '--output-dir', WEB],
		'inherit'
	)
	const [status] = await once(expo, 'exit')
	if (status !== 0) throw new Error('The web export failed')
}

async function compress(path: string) {
	const bytes = await readFile(path)
	await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }))
	await writeFile(
		`${path}.br`,
		await promisify(brotliCompress)(bytes, BROTLI)
	)
}

async function main() {
	await rm(DIST, { recursive: true, force: true })
	await buildServer(DIST)
	await exportWeb()
	await buildServiceWorker(WEB)
	await writeJson(join(WEB, 'openapi.json'), await buildOpenApi())
	const files = await readdir(WEB, { recursive: true })
	await Promise.all(
		files
			.filter(file => COMPRESSIBLE.test(file))
			.map(file => compress(join(WEB, file)))
	)
	console.log(`Built ${DIST}`)
}

void main()
