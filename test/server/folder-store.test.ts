import { join } from 'node:path'
import { afterAll } from 'vitest'

import { createFolderStore } from '../../server/src/blobs/folder-store'
import { scratchFolder } from '../support/scratch-folder'
import { blobStoreContract } from './blob-store.contract'

const folder = await scratchFolder(afterAll)

blobStoreContract(() =>
	[folder, join(__filename, 'under-a-file')].map(createFolderStore)
)
