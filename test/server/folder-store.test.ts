import { join } from 'node:path'
import { afterAll } from 'vitest'

import { createFolderStore } from '../../server/src/blobs/folder-store'
import { scratchFolder } from '../support/scratch-folder'
import { blobStoreContract } from './blob-store.contract'

blobStoreContract(
	createFolderStore(await scratchFolder(afterAll)),
	createFolderStore(join(__filename, 'under-a-file'))
)
