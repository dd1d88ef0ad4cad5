import { getAdapter } from 'axios'

import { cryptoProvider } from './crypto/crypto'
import { biometrics } from './device/biometrics.web'
import { clipboard } from './device/clipboard'
import { createInstanceGuard } from './device/instance.web'
import { links } from './device/links.web'
import { notifier } from './device/notifier.web'
import { presence } from './device/presence'
import { screenGuard } from './device/screen-guard.web'
import { exporter } from './files/exporter.web'
import { createIncomingFiles } from './files/incoming.web'
import { filePicker } from './files/picker.web'
import { connectivity } from './network/connectivity.web'
import { homeServer } from './network/home-server.web'
import { openSocket } from './network/socket'
import { transfer } from './network/transfer.web'
import type { Platform } from './platform.interface'
import { blobs } from './storage/blobs.web'
import { deviceKey } from './storage/device-key.web'
import { createRecords } from './storage/records.web'

/** Each import is the phone's `x.ts` or, in a browser, `x.web.ts`. */
export const createPlatform = (): Platform => ({
	crypto: cryptoProvider,
	deviceKey,
	records: createRecords(),
	blobs,
	http: getAdapter('xhr'),
	transfer,
	openSocket,
	connectivity,
	homeServer,
	filePicker,
	incomingFiles: createIncomingFiles(),
	exporter,
	presence,
	instance: createInstanceGuard(),
	biometrics,
	clipboard,
	notifier,
	screenGuard,
	links,
	imaging: { thumbnail: async () => null }
})
