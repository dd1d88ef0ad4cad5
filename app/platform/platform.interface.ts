import type { CryptoProvider } from '@/libs/e2ee/crypto.service'

import type {
	AppPresence,
	Biometrics,
	Clipboard,
	InstanceGuard,
	Notifier,
	ScreenGuard,
	SystemLinks
} from './device/device.interface'
import type {
	FileExporter,
	FilePicker,
	IncomingFiles
} from './files/files.interface'
import type { Imaging } from './imaging/imaging.interface'
import type {
	BlobTransfer,
	Connectivity,
	HomeServer,
	HttpAdapter,
	OpenSocket
} from './network/network.interface'
import type {
	BlobFiles,
	DeviceKey,
	RecordStore
} from './storage/storage.interface'

/** Every device ability. The entry hands in the phone's or the browser's. */
export interface Platform {
	crypto: CryptoProvider
	deviceKey: DeviceKey
	records: RecordStore
	blobs: BlobFiles
	http: HttpAdapter
	transfer: BlobTransfer
	openSocket: OpenSocket
	connectivity: Connectivity
	homeServer: HomeServer
	filePicker: FilePicker
	incomingFiles: IncomingFiles
	exporter: FileExporter
	presence: AppPresence
	instance: InstanceGuard
	biometrics: Biometrics
	clipboard: Clipboard
	notifier: Notifier
	screenGuard: ScreenGuard
	links: SystemLinks
	imaging: Imaging
}
