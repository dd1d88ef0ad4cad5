import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** An empty folder, which `hook` (such as `afterAll`) removes. */
export async function scratchFolder(hook) {
	const dir = await mkdtemp(join(tmpdir(), 'waxfold-'))
	hook(() => rm(dir, { recursive: true, force: true }))
	return dir
}
