import { getAdapter } from 'axios'

import { cryptoProvider } from './crypto/crypto'
import { biometrics } from './device/biometrics'
import { clipboard } from './device/clipboard'
import { createInstanceGuard } from './device/instance'
import { links } from './device/links'
import { notifier } from './device/notifier'
import { presence } from './device/presence'
import { screenGuard } from './device/screen-guard'
import { exporter } from './files/exporter'
import { createIncomingFiles } from './files/incoming'
import { filePicker } from './files/picker'
import { createImaging } from './imaging/imaging'
import { connectivity } from './network/connectivity'
import { homeServer } from './network/home-server'
import { openSocket } from './network/socket'
import { transfer } from './network/transfer'
import type { Platform } from './platform.interface'
import { blobs } from './storage/blobs'
import { deviceKey } from './storage/device-key'
import { createRecords } from './storage/records'
import { pdfThumbnail } from './viewer/pdf-thumbnail'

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
	imaging: createImaging({ pdfThumbnail })
})
