import { build } from 'esbuild'
import { cp, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { engines, name, version } from '../package.json'
import server from '../server/package.json'
import { ROOT } from './expo-cli'

const libraries = Object.keys(server.dependencies).filter(
	library => !library.startsWith('@waxfold/')
)

/** The versions that the tests ran with. */
async function lockedVersions() {
	const { packages }: { packages: Record<string, { version: string }> } =
		JSON.parse(await readFile(join(ROOT, 'package-lock.json'), 'utf8'))
	return Object.fromEntries(
		libraries.map(library => [
			library,
			(
				packages[`server/node_modules/${library}`] ??
				packages[`node_modules/${library}`]
			)?.version
		])
	)
}

export async function buildServer(outdir: string) {
	await build({
		absWorkingDir: ROOT,
		entryPoints: {
			main: 'server/src/main.ts',
			admin: 'server/src/admin/main.ts'
		},
		outdir,
		bundle: true,
		platform: 'node',
		format: 'esm',
		target: 'node20',
		external: libraries
	})
	await cp(join(ROOT, 'server/migrations'), join(outdir, 'migrations'), {
		recursive: true
	})
	const manifest = {
		name,
		version,
		private: true,
		type: 'module',
		engines,
		scripts: { start: 'node main.js', admin: 'node admin.js' },
		dependencies: await lockedVersions()
	}
	await writeFile(
		join(outdir, 'package.json'),
		JSON.stringify(manifest, null, '\t')
	)
}
