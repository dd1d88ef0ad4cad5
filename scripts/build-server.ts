import { build } from 'esbuild'
import { cp, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { engines, name, version } from '../package.json'
import server from '../server/package.json'
import { ROOT } from './expo-cli'

interface Lockfile {
	packages: Record<string, { version: string; link?: boolean }>
}

const libraries = Object.keys(server.dependencies).filter(
	library => !library.startsWith('@waxfold/')
)

export const writeJson = (path: string, value: unknown) =>
	writeFile(path, JSON.stringify(value, null, '\t'))

/** With these, `npm install` takes the versions that were tested, and drops the app's packages from the lock. */
async function writePackageFiles(outdir: string) {
	const lock: Lockfile = JSON.parse(
		await readFile(join(ROOT, 'package-lock.json'), 'utf8')
	)
	const packages = Object.entries(lock.packages).filter(
		([path, { link }]) => path.startsWith('node_modules/') && !link
	)
	await writeJson(join(outdir, 'package-lock.json'), {
		...lock,
		packages: Object.fromEntries(packages)
	})
	await writeJson(join(outdir, 'package.json'), {
		name,
		version,
		private: true,
		type: 'module',
		engines,
		scripts: { start: 'node main.js', admin: 'node admin.js' },
		dependencies: Object.fromEntries(
			libraries.map(library => [
				library,
				lock.packages[`node_modules/${library}`]?.version
			])
		)
	})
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
	await writePackageFiles(outdir)
}
