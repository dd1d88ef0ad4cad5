import type { Pins } from '../contacts/pins.service'
import type { Core } from '../session/core.service'
import { createRequests } from '../sharing/requests.service'
import { createShares } from '../sharing/shares.service'
import type { ThreadServices } from '../threads/threads.module'
import { createCatalogue } from './catalogue.service'
import { createDocuments } from './documents.service'
import { createExports } from './exports.service'
import { createFileCache } from './file-cache'
import { createFiles } from './files.service'
import { createImports } from './imports.service'
import { createTasks } from './tasks.service'
import { createUploads } from './uploads.service'
import { createWriter } from './writer.service'

export function createDocumentServices(
	core: Core,
	pins: Pins,
	messaging: ThreadServices
) {
	const cache = createFileCache(core)
	const tasks = createTasks(core)
	const catalogue = createCatalogue(core, pins, cache)
	const writer = createWriter(core, catalogue, messaging)
	const uploads = createUploads(core, writer, cache)
	const files = createFiles(core, catalogue, cache)
	const exporting = createExports(core, files, uploads, tasks)
	const shares = createShares(core, messaging, writer, exporting)
	core.sync.inBackground(cache.trim())
	core.sync.inBackground(core.platform.filePicker.sweep())

	return {
		tasks,
		uploads,
		files,
		shares,
		documents: createDocuments(core, catalogue, writer),
		imports: createImports(core, uploads, tasks),
		exports: exporting,
		requests: createRequests(core, messaging, shares)
	}
}

export type DocumentServices = ReturnType<typeof createDocumentServices>
